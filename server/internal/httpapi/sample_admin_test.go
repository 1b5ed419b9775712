package httpapi_test

import (
	"github.com/google/uuid"

	"wanza.et/server/api"
)

var (
	suspensionBody = object{"status": "suspended", "reason": "Overcharging"}
	createReport   = createRecord(fixture.buildReport, "/reports")
)

var adminSamples = map[string]sampleBuilder{
	"createReport":             fixture.buildReport,
	"listMyReports":            fixture.callAsClient,
	"updateReport":             addBody(createReport, object{"reason": "Charged twice"}),
	"deleteReport":             createReport,
	"listProviderApplications": fixture.callAsAdmin,
	"listDriverApplications":   fixture.callAsAdmin,
	"listReports":              fixture.callAsAdmin,
	"searchUsers":              addQuery(fixture.callAsAdmin, "q=tesfaye"),
	"listAuditEntries":         fixture.callAsAdmin,
	"getFareSettings":          fixture.callAsAdmin,
	"saveFareSettings":         addBody(fixture.callAsAdmin, object{"baseFare": "100", "perKmRate": "20"}),
	"setProviderStatus": func(f fixture) sample {
		return f.buildModeration(f.CreateProvider(api.CategoryClinic).ProviderID, suspensionBody)
	},
	"setDriverStatus": func(f fixture) sample {
		return f.buildModeration(f.CreateDriver(api.VehicleTypeTaxi).DriverID, suspensionBody)
	},
	"setUserStatus": func(f fixture) sample {
		return f.buildModeration(f.CreateUser(api.RoleClient).UserID, suspensionBody)
	},
	"releasePhone": func(f fixture) sample {
		return f.buildModeration(f.CreateUser(api.RoleClient).UserID, object{"reason": "The number has a new owner"})
	},
	"setReportStatus": func(f fixture) sample {
		return f.buildModeration(createReport(f).id, object{"status": "closed"})
	},
}

func (f fixture) buildReport() sample {
	return f.callAsClient().withBody(object{"providerId": f.CreateProvider(api.CategoryClinic).ProviderID, "reason": "Overcharging"})
}

func (f fixture) buildModeration(id uuid.UUID, body object) sample {
	return sample{caller: f.callAsAdmin().caller, id: id, body: body}
}
