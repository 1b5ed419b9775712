package dispatch_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestAmbulance_WithoutACandidateFailsWithRetryAndTheNearestOperatorsPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateProvider(api.CategoryAmbulance, apitest.WithPosition(11.6, 37.4))
	server.CreateProvider(api.CategoryAmbulance, apitest.WithStatus(api.VerificationStatusPending))
	nearest := server.CreateProvider(api.CategoryAmbulance, apitest.WithPosition(8.5, 39.3))

	response := server.CreateUser(api.RoleClient).Post("/bookings", buildAmbulanceInput())

	response.RequireStatus(http.StatusCreated)
	booking := apitest.Decode[api.Booking](response)
	assert.Equal(t, api.RideStateFailed, booking.Ride.State)
	assert.Equal(t, &nearest.Phone, booking.Ride.ProviderPhone)
	assert.Contains(t, booking.AllowedActions, api.BookingActionRetryRide)
}

func TestAmbulance_RejectsIncompleteInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	editByField := map[string]func(*api.BookingInput){
		"pickup":          func(input *api.BookingInput) { input.Pickup = nil },
		"pickup.text":     func(input *api.BookingInput) { input.Pickup.Text, input.Pickup.IsApproximate = " ", new(true) },
		"destination.lng": func(input *api.BookingInput) { input.Destination.Lng = nil },
		"contactPhone":    func(input *api.BookingInput) { input.ContactPhone = new("0911234") },
	}
	for expectedField, edit := range editByField {
		input := buildAmbulanceInput()
		edit(&input)

		response := client.Post("/bookings", input)

		response.RequireStatus(http.StatusBadRequest)
		assert.Contains(t, string(response.Body), fmt.Sprintf(`"field":%q`, expectedField))
	}
}

func TestAmbulance_ContactPhoneDefaultsToTheClients(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := createTrip(server, nil, api.BookingInput{Kind: api.BookingKindAmbulance, Pickup: new(buildPlace(0))})

	assert.Equal(t, request.client.Phone, request.getBooking().Ambulance.ContactPhone)
}

func TestAmbulance_DriversAcceptMakesItsOperatorTheProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateProvider(api.CategoryAmbulance)
	driver := server.CreateOnlineDriver(ambulance, 1)
	driver.JoinFleet(operator)
	request := requestAmbulance(server)
	require.Nil(t, request.getBooking().ProviderID)

	driver.DriveUntil(request.rideID, api.RideStateAssigned)

	booking := apitest.Decode[api.Booking](operator.Get(request.path))
	assert.Equal(t, api.BookingStateAccepted, booking.State)
	assert.Equal(t, &operator.ProviderID, booking.ProviderID)
}

func TestAmbulance_DriversStepsMoveTheBookingToCompleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, _ := startAmbulanceJob(server, api.RideStateDelivered)

	states := lo.Map(request.getBooking().Timeline, func(event api.TimelineEvent, _ int) api.BookingState { return event.State })

	assert.Equal(t, []api.BookingState{"requested", "accepted", "in_progress", "completed"}, states)
}

func TestAmbulance_OperatorCannotAcceptInPlaceOfADriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateProvider(api.CategoryAmbulance)
	request := createTrip(server, operator, buildAmbulanceInput())

	request.setBookingState(operator.User, api.BookingStateAccepted).RequireError(http.StatusConflict, "invalid_transition")
}

func TestAmbulance_WithoutADestinationPinIsPricedAtDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	input := buildAmbulanceInput()
	input.Destination = &api.Destination{Text: "Nearest hospital"}
	request := createTrip(server, nil, input)
	driver.DriveUntil(request.rideID, api.RideStatePickedUp)
	require.Nil(t, request.getRide().Fare)

	driver.GoOnline(6)
	driver.SetRideState(request.rideID, api.RideStateDelivered).RequireStatus(http.StatusOK)

	assert.Equal(t, "140", request.getRide().Fare.String())
	assert.Equal(t, "140", request.getBooking().Total.String())
}

func TestAmbulance_WithdrawalReturnsTheBookingToRequestedWithoutAProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, first := startAmbulanceJob(server, api.RideStateArrived)
	server.AdvanceTime(10 * time.Minute)
	second := server.CreateOnlineDriver(ambulance, 5)

	first.SetRideState(request.rideID, api.RideStateSearching).RequireStatus(http.StatusOK)

	booking := request.getBooking()
	assert.Equal(t, api.BookingStateRequested, booking.State)
	assert.Nil(t, booking.ProviderID)
	assert.Equal(t, server.Clock.Now().Add(5*time.Minute), *booking.ExpiresAt)
	assert.Len(t, second.ListOffers(), 1)
}

func TestAmbulance_RetryAfterABreakdownStartsWhereTheVehicleStopped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, broken := startAmbulanceJob(server, api.RideStatePickedUp)
	broken.GoOnline(2)
	broken.SetRideState(request.rideID, api.RideStateFailed).RequireStatus(http.StatusOK)

	assert.InDelta(t, apitest.GetPositionAtKm(2).Lat, request.retry().Ride.PickupLat, 1e-9)
}

func TestAmbulance_ExpiryAfter5MinutesCancelsTheBookingAndFailsItsRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	drivers := lo.Times(6, func(int) *apitest.Driver { return server.CreateOnlineDriver(ambulance, 1) })
	request := requestAmbulance(server)

	for range 5 {
		require.Equal(t, api.RideStateSearching, request.getRide().State)
		for _, driver := range drivers {
			driver.GoOnline(1)
		}
		server.AdvanceTime(time.Minute)
	}

	booking := request.getBooking()
	assert.Equal(t, api.BookingStateCancelled, booking.State)
	assert.Equal(t, new(api.RideFailureExpired), booking.Ride.Failure)
}

func TestAmbulance_RetryOffersANewRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	driver := server.CreateOnlineDriver(ambulance, 1)

	booking := request.retry()

	assert.NotEqual(t, request.rideID, booking.Ride.ID)
	assert.Len(t, driver.ListOffers(), 1)
}

func TestAmbulance_RetryRestartsThe5Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	server.AdvanceTime(4 * time.Minute)

	booking := request.retry()

	assert.Equal(t, server.Clock.Now().Add(5*time.Minute), *booking.ExpiresAt)
}

func TestAmbulance_RetryWithTheSameKeyReturnsTheFirstRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	server.CreateOnlineDriver(ambulance, 1)
	request.client.Client = request.client.WithHeader("Idempotency-Key", uuid.NewString())

	first, second := request.retry(), request.retry()

	assert.Equal(t, first.Ride.ID, second.Ride.ID)
}

func TestAmbulance_RetryAfterExpiryCreatesOneNewBookingWithTheSameDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	server.AdvanceTime(5 * time.Minute)
	expired := request.getBooking()

	successor := request.retry()

	assert.NotEqual(t, expired.ID, successor.ID)
	assert.Equal(t, expired.Ambulance, successor.Ambulance)
	assert.Equal(t, successor.ID, request.retry().ID)
}

func TestAmbulance_RejectionByTheOperatorLeavesRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateProvider(api.CategoryAmbulance)
	server.CreateOnlineDriver(ambulance, 1).JoinFleet(operator)
	request := createTrip(server, operator, buildAmbulanceInput())

	request.setBookingState(operator.User, api.BookingStateRejected).RequireStatus(http.StatusOK)

	assert.Contains(t, request.getBooking().AllowedActions, api.BookingActionRetryRide)
}

func TestAmbulance_CancellationByTheClientLeavesNoRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)

	request.setBookingState(request.client, api.BookingStateCancelled).RequireStatus(http.StatusOK)

	request.client.Post(request.path+"/retry", nil).RequireError(http.StatusConflict, "action_not_allowed")
}
