package httpapi_test

import (
	"net/http"
	"time"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

var dispatchSamples = map[string]sampleBuilder{
	"getAmbulanceAvailability": addQuery(fixture.callAsClient, positionQuery),
	"createRide":               fixture.buildPassengerRide,
	"previewRide":              fixture.buildPassengerRide,
	"retryRide":                fixture.failDelivery,
	"switchToPickup":           fixture.failDelivery,
	"changeRideState":          addBody(fixture.offerRide, object{"state": "assigned", "reason": "On my way"}),
	"declineOffer":             fixture.offerRide,
	"listOffers":               fixture.offerRide,
	"listJobs":                 addQuery(fixture.callAsDriver, "tab=past"),
	"getMyDriver":              fixture.callAsDriver,
	"saveMyDriver":             fixture.buildDriverApplication,
	"getPresence":              fixture.callAsDriver,
	"savePresence":             addBody(fixture.callAsDriver, object{"isOnline": true, "lat": 9.02, "lng": 38.75}),
	"requestFleetLink": func(f fixture) sample {
		return f.callAsDriver().withBody(api.FleetLinkRequest{ProviderID: f.CreateProvider(api.CategoryTaxi).ProviderID})
	},
	"leaveFleet":         fixture.callAsDriver,
	"listFleetDrivers":   fixture.requestFleetLink,
	"confirmFleetDriver": fixture.requestFleetLink,
	"removeFleetDriver":  fixture.requestFleetLink,
}

func (f fixture) buildPassengerRide() sample {
	pickupTime := f.Clock.Now().Add(time.Hour)
	return f.acceptPickupOrder().withBody(api.RideInput{Purpose: api.RidePurposeOutbound, Place: place, ScheduledAt: &pickupTime})
}

func (f fixture) failDelivery() sample {
	request := f.createOrder(api.FulfilmentDelivery, api.BookingStateAccepted)
	f.AdvanceTime(11 * time.Minute) // A taxi search lasts 10 min.
	return request
}

func (f fixture) buildAmbulanceRequest() sample {
	return f.callAsClient().withBody(api.BookingInput{
		Kind: api.BookingKindAmbulance, Pickup: &place, PatientCondition: new("Labour"), ContactPhone: new("0911234567"),
		Destination: &api.Destination{Text: "Zewditu Hospital", Lat: new(9.05), Lng: new(38.75)},
	})
}

// offerRide refers to an ambulance ride as the driver who holds its offer.
func (f fixture) offerRide() sample {
	f.Clock.Advance(2 * time.Minute) // The positions of earlier samples' drivers become too old for offers.
	driver, request := f.CreateOnlineDriver(api.VehicleTypeAmbulance, 1), f.buildAmbulanceRequest()
	booking := apitest.Decode[api.Booking](request.caller.Post("/bookings", request.body))
	return sample{caller: driver.Client, id: booking.Ride.ID}
}

func (f fixture) buildDriverApplication() sample {
	applicant := f.CreateUser(api.RoleDriver)
	return sample{caller: applicant.Client, body: object{
		"type": "taxi", "licenseNo": "DL-2002", "licensePhotoUrl": applicant.UploadPhoto(api.UploadPurposeLicense),
		"vehicleDescription": "White Corolla", "plateNumber": "AA 3-55012", "city": "Addis Ababa", "lat": 9.02, "lng": 38.75,
	}}
}

// requestFleetLink refers to a driver as the operator that the driver has asked to join.
func (f fixture) requestFleetLink() sample {
	operator, driver := f.CreateProvider(api.CategoryTaxi), f.CreateDriver(api.VehicleTypeTaxi)
	driver.Put("/me/driver/fleet-link", api.FleetLinkRequest{ProviderID: operator.ProviderID}).RequireStatus(http.StatusOK)
	return sample{caller: operator.Client, id: driver.DriverID}
}
