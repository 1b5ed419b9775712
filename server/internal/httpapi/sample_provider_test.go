package httpapi_test

import (
	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const positionQuery = "lat=9.02&lng=38.75"

var (
	scheduleBody = object{"name": "Dr. Almaz", "instantConfirmation": true}
	itemBody     = object{
		"name": "Amoxil 500 mg", "genericName": "Amoxicillin", "packSize": "10", "kind": "drug",
		"price": "120.50", "unit": "box", "stock": 5,
	}

	buildSchedule  = addBody(fixture.callAsClinic, scheduleBody)
	createSchedule = createRecord(buildSchedule, "/me/provider/schedules")
	buildItem      = addBody(fixture.callAsPharmacy, itemBody)
	createItem     = createRecord(buildItem, "/me/provider/catalog")
)

var providerSamples = map[string]sampleBuilder{
	"searchProviders":     addQuery(fixture.buildClinicSample, "q=consultation&"+positionQuery),
	"searchDrugs":         addQuery(createItem, "q=amoxicillin&"+positionQuery),
	"getProvider":         fixture.buildClinicSample,
	"listSlots":           addQuery(fixture.buildClinicSample, "fromDate=2027-01-11&toDate=2027-01-17"),
	"listProviderCatalog": addQuery(fixture.buildClinicSample, "q=consultation"),
	"listProviderReviews": fixture.buildClinicSample,
	"listFavorites":       fixture.callAsClient,
	"addFavorite":         fixture.buildClinicSample,
	"removeFavorite":      fixture.buildClinicSample,

	"getMyProvider":        fixture.callAsClinic,
	"saveMyProvider":       fixture.buildProviderApplication,
	"getProviderDashboard": fixture.callAsClinic,

	"listSchedules":    fixture.callAsClinic,
	"createSchedule":   buildSchedule,
	"updateSchedule":   addBody(createSchedule, scheduleBody),
	"deleteSchedule":   createSchedule,
	"saveHours":        addBody(fixture.callAsClinic, api.HoursInput{Hours: apitest.NewDailyHours("09:00", "17:00", 30)}),
	"listBlockedTimes": fixture.callAsClinic,
	"createBlockedTime": addBody(fixture.callAsClinic,
		object{"start": apitest.GetLocalTime(1, "09:00"), "end": apitest.GetLocalTime(1, "12:00"), "reason": "Training"}),
	"deleteBlockedTime": fixture.createBlockedTime,

	"listMyCatalog":     addQuery(createItem, "q=amoxicillin"),
	"createCatalogItem": buildItem,
	"updateCatalogItem": addBody(createItem, itemBody),
	"deleteCatalogItem": createItem,
	"exportCatalog":     createItem,
	"importCatalog": addBody(fixture.callAsPharmacy, form{
		fileName: "stock.csv", content: "Name,Price,Stock\nAmoxil 500 mg,120.50,5\n",
		fields: map[string]string{"dryRun": "false", "columnMapping": `{"name":[0],"price":1,"stock":2}`},
	}),
	"updateCatalogItems": func(f fixture) sample {
		request := createItem(f)
		return request.withBody(api.CatalogBulkUpdate{ItemIds: []uuid.UUID{request.id}, PrescriptionOnly: true})
	},
}

// buildClinicSample refers to a bookable clinic as a client.
func (f fixture) buildClinicSample() sample {
	return sample{caller: f.callAsClient().caller, id: f.CreateBookableProvider(api.CategoryClinic).ProviderID}
}

func (f fixture) buildProviderApplication() sample {
	applicant := f.CreateUser(api.RoleProvider)
	return sample{caller: applicant.Client, body: object{
		"category": "clinic", "name": "Bole Clinic", "licenseNo": "LIC-2002", "lat": 9.02, "lng": 38.75,
		"licensePhotoUrl": applicant.UploadPhoto(api.UploadPurposeLicense), "city": "Addis Ababa", "addressText": "Bole Road",
		"phone": applicant.Phone, "homeService": false, "description": "Family practice", "specialties": []string{"pediatrics"},
	}}
}

func (f fixture) createBlockedTime() sample {
	clinic := f.CreateProvider(api.CategoryClinic)
	result := clinic.BlockTime(apitest.GetLocalTime(1, "09:00"), apitest.GetLocalTime(1, "12:00"))
	return sample{caller: clinic.Client, id: result.BlockedTime.ID}
}
