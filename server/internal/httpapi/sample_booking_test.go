package httpapi_test

import (
	"net/http"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

var (
	place      = api.Place{Lat: 9.03, Lng: 38.76, Text: "Behind the school", Area: new("Bole")}
	reviewBody = object{"stars": 4, "text": "Quick service"}
	quoteBody  = object{"amount": "250000", "details": "Surgery and hotel", "validUntil": "2027-02-01"}
)

var bookingSamples = map[string]sampleBuilder{
	"createBooking":           fixture.buildAppointment,
	"previewBooking":          fixture.buildDeliveryOrder,
	"listBookings":            addQuery(fixture.createAppointment, "tab=upcoming"),
	"getBooking":              fixture.createAppointment,
	"updateBooking":           addBody(fixture.createAppointment, object{"notes": "Second visit"}),
	"changeBookingState":      addBody(fixture.createAppointment, object{"state": "cancelled", "reason": "Travelling"}),
	"removeBooking":           fixture.completeOrder,
	"rescheduleBooking":       addBody(fixture.createAppointment, api.SlotChange{SlotStart: apitest.GetLocalTime(2, "10:00")}),
	"enableEarlierSlotAlert":  fixture.createAppointment,
	"disableEarlierSlotAlert": fixture.createAppointment,
	"listMessages":            fixture.createAppointment,
	"sendMessage":             addBody(fixture.createAppointment, object{"text": "Should I fast?"}),
	"markMessagesRead":        fixture.createAppointment,
	"createReview":            addBody(fixture.completeOrder, reviewBody),
	"updateReview":            addBody(fixture.createReview, reviewBody),
	"deleteReview":            fixture.createReview,
	"listMyReviews":           fixture.createReview,
	"sendQuote": func(f fixture) sample {
		request := f.CreateConversation(f.CreateUser(api.RoleClient), api.BookingInput{})
		return sample{caller: request.Provider.Client, id: request.BookingID, body: quoteBody}
	},
	"confirmQuote": func(f fixture) sample {
		request := f.CreateConversation(f.CreateUser(api.RoleClient), api.BookingInput{})
		request.Provider.Put(apitest.FormatBookingPath(request.BookingID)+"/quote", quoteBody).RequireStatus(http.StatusOK)
		return sample{caller: request.Client.Client, id: request.BookingID, body: object{"revision": 1}}
	},
}

// buildAppointment books for the caller's family member.
func (f fixture) buildAppointment() sample {
	patient := createRecord(buildFamilyMember, "/me/family-members")(f)
	clinic := f.CreateBookableProvider(api.CategoryClinic)
	return patient.withBody(object{
		"kind": "appointment", "providerId": clinic.ProviderID, "serviceId": clinic.Service.ID,
		"slotStart": apitest.GetLocalTime(1, "10:00"), "patientId": patient.id, "notes": "First visit", "expectedTotal": "600",
	})
}

func (f fixture) createAppointment() sample {
	client, booking := f.CreateBookableProvider(api.CategoryClinic).BookNewClient(1, "10:00")
	return sample{caller: client.Client, id: booking.ID}
}

func (f fixture) buildTourismRequest() sample {
	return f.callAsClient().withBody(object{
		"kind": "tourism", "providerId": f.CreateProvider(api.CategoryTourism).ProviderID, "destinationFacility": "Bangkok Hospital",
		"treatment": "Knee replacement", "travelStartDate": "2027-03-01", "travelEndDate": "2027-03-20", "partySize": 2,
	})
}

// buildOrderInput orders a drug so expensive that the largest qty overflows a total.
func buildOrderInput(pharmacy *apitest.Provider, fulfilment api.Fulfilment) api.BookingInput {
	drug := pharmacy.CreateDrug("Rituximab 500 mg", 200_000, 100_000)
	return api.BookingInput{
		Kind: api.BookingKindOrder, ProviderID: &pharmacy.ProviderID, Fulfilment: &fulfilment, Address: &place,
		Lines: &[]api.OrderLineInput{{ItemID: drug.ID, Qty: 1}},
	}
}

func (f fixture) buildDeliveryOrder() sample {
	return f.callAsClient().withBody(buildOrderInput(f.CreateProvider(api.CategoryPharmacy), api.FulfilmentDelivery))
}

// createOrder refers to an order as its client, after the pharmacy has taken it through states.
func (f fixture) createOrder(fulfilment api.Fulfilment, states ...api.BookingState) sample {
	pharmacy, request := f.CreateProvider(api.CategoryPharmacy), f.callAsClient()
	request.id = request.caller.CreateBooking(buildOrderInput(pharmacy, fulfilment)).ID
	pharmacy.AdvanceBooking(request.id, states...)
	return request
}

func (f fixture) acceptPickupOrder() sample {
	return f.createOrder(api.FulfilmentPickup, api.BookingStateAccepted)
}

func (f fixture) completeOrder() sample {
	return f.createOrder(api.FulfilmentPickup, api.BookingStateAccepted, api.BookingStateInProgress, api.BookingStateCompleted)
}

func (f fixture) createReview() sample {
	request := f.completeOrder()
	request.caller.Post(apitest.FormatBookingPath(request.id)+"/review", reviewBody).RequireStatus(http.StatusCreated)
	return request
}
