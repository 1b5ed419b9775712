package dispatch_test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const (
	ambulance = api.VehicleTypeAmbulance
	taxi      = api.VehicleTypeTaxi
)

// rideBooking is a booking with its parties and its first ride.
type rideBooking struct {
	client    *apitest.User
	provider  *apitest.Provider
	bookingID uuid.UUID
	path      string
	rideID    uuid.UUID
}

func (b rideBooking) getBooking() api.Booking { return b.client.GetBooking(b.bookingID) }

func (b rideBooking) getRide() api.Ride { return *b.getBooking().Ride }

func (b rideBooking) retryRide() api.Booking {
	return apitest.Decode[api.Booking](b.client.Post(b.path+"/retry", nil))
}

func buildPlace(distanceKm float64) api.Place {
	position := apitest.GetPositionAtKm(distanceKm)
	return api.Place{Lat: position.Lat, Lng: position.Lng, Text: "Behind the school", Area: new("Bole, Addis Ababa")}
}

func createRideBooking(server *apitest.Server, provider *apitest.Provider, input api.BookingInput) rideBooking {
	client := server.CreateUser(api.RoleClient)
	if provider != nil {
		input.ProviderID = &provider.ProviderID
	}
	booking := client.CreateBooking(input)
	return rideBooking{
		client: client, provider: provider,
		bookingID: booking.ID, path: apitest.FormatBookingPath(booking.ID), rideID: lo.FromPtr(booking.Ride).ID,
	}
}

// buildAmbulanceInput requests a ride from DefaultPosition to a hospital 4 km away.
func buildAmbulanceInput() api.BookingInput {
	hospital := buildPlace(4)
	return api.BookingInput{
		Kind: api.BookingKindAmbulance, Pickup: new(buildPlace(0)),
		Destination:      &api.Destination{Text: "Zewditu Hospital", Lat: &hospital.Lat, Lng: &hospital.Lng},
		PatientCondition: new("Labour"), ContactPhone: new("0911234567"),
	}
}

func requestAmbulance(server *apitest.Server) rideBooking {
	return createRideBooking(server, nil, buildAmbulanceInput())
}

// startAmbulanceJob returns a request that an independent driver has taken as far as state.
func startAmbulanceJob(server *apitest.Server, state api.RideState) (rideBooking, *apitest.Driver) {
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)
	driver.DriveUntil(request.rideID, state)
	return request, driver
}

// submitDelivery orders goods of ETB 200 to an address 4 km from the pharmacy.
func submitDelivery(server *apitest.Server) rideBooking {
	pharmacy := server.CreateProvider(api.CategoryPharmacy)
	drug := pharmacy.CreateDrug("Paracetamol 500 mg", 100, 10)
	return createRideBooking(server, pharmacy, api.BookingInput{
		Kind: api.BookingKindOrder, Fulfilment: new(api.FulfilmentDelivery), Address: new(buildPlace(4)),
		Lines: &[]api.OrderLineInput{{ItemID: drug.ID, Qty: 2}},
	})
}

func acceptBooking(request rideBooking) rideBooking {
	accepted := apitest.Decode[api.Booking](request.provider.PatchBookingState(request.bookingID, api.BookingStateAccepted))
	request.rideID = lo.FromPtr(accepted.Ride).ID
	return request
}

// startDeliveryJob returns an accepted order that a taxi driver has taken as far as state.
func startDeliveryJob(server *apitest.Server, state api.RideState) (rideBooking, *apitest.Driver) {
	driver := server.CreateOnlineDriver(taxi, 1)
	order := acceptBooking(submitDelivery(server))
	driver.DriveUntil(order.rideID, state)
	return order, driver
}

func listNotificationTypes(user *apitest.User) []api.NotificationType {
	entries := user.GetInbox().Items
	return lo.Map(entries, func(entry api.Notification, _ int) api.NotificationType { return entry.Type })
}
