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

func TestAmbulance_WithoutACandidateIsCreatedWithAFailedRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.CreateUser(api.RoleClient).Post("/bookings", buildAmbulanceInput())

	response.RequireStatus(http.StatusCreated)
	assert.Equal(t, api.RideStateFailed, apitest.Decode[api.Booking](response).Ride.State)
}

func TestAmbulance_WithoutACandidateAllowsRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Contains(t, requestAmbulance(server).getBooking().AllowedActions, api.BookingActionRetryRide)
}

func TestAmbulance_WithoutACandidateHasTheNearestVerifiedOperatorsPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateProvider(api.CategoryAmbulance, apitest.WithPosition(11.6, 37.4))
	server.CreateProvider(api.CategoryAmbulance, apitest.WithStatus(api.VerificationStatusPending))
	nearest := server.CreateProvider(api.CategoryAmbulance, apitest.WithPosition(8.5, 39.3))

	assert.Equal(t, &nearest.Phone, requestAmbulance(server).getRide().ProviderPhone)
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
	request := createRideBooking(server, nil, api.BookingInput{Kind: api.BookingKindAmbulance, Pickup: new(buildPlace(0))})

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

	assert.Equal(t, &operator.ProviderID, operator.GetBooking(request.bookingID).ProviderID)
}

func TestAmbulance_DriversAcceptAcceptsTheBooking(t *testing.T) {
	t.Parallel()
	request, _ := startAmbulanceJob(apitest.NewServer(t), api.RideStateAssigned)

	assert.Equal(t, api.BookingStateAccepted, request.getBooking().State)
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
	request := createRideBooking(server, operator, buildAmbulanceInput())

	operator.PatchBookingState(request.bookingID, api.BookingStateAccepted).RequireError(http.StatusConflict, "invalid_transition")
}

func TestAmbulance_WithoutADestinationPinIsPricedAtDelivery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	input := buildAmbulanceInput()
	input.Destination = &api.Destination{Text: "Nearest hospital"}
	request := createRideBooking(server, nil, input)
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
	request, driver := startAmbulanceJob(server, api.RideStateArrived)
	server.CreateOnlineDriver(ambulance, 5)

	driver.SetRideState(request.rideID, api.RideStateSearching).RequireStatus(http.StatusOK)

	booking := request.getBooking()
	assert.Equal(t, api.BookingStateRequested, booking.State)
	assert.Nil(t, booking.ProviderID)
}

func TestAmbulance_WithdrawalRestartsThe5Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStateArrived)
	server.AdvanceTime(10 * time.Minute)

	driver.SetRideState(request.rideID, api.RideStateSearching).RequireStatus(http.StatusOK)

	assert.Equal(t, server.Clock.Now().Add(5*time.Minute), *request.getBooking().ExpiresAt)
}

func TestAmbulance_LateWithdrawalOffersTheRideToTheNextDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStateArrived)
	server.AdvanceTime(10 * time.Minute)
	nextDriver := server.CreateOnlineDriver(ambulance, 5)

	driver.SetRideState(request.rideID, api.RideStateSearching).RequireStatus(http.StatusOK)

	assert.Len(t, nextDriver.ListOffers(), 1)
}

func TestAmbulance_RetryAfterABreakdownStartsWhereTheVehicleStopped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStatePickedUp)
	driver.GoOnline(2)
	driver.SetRideState(request.rideID, api.RideStateFailed).RequireStatus(http.StatusOK)

	assert.InDelta(t, apitest.GetPositionAtKm(2).Lat, request.retryRide().Ride.PickupLat, 1e-9)
}

// expireAmbulanceRequest returns a request whose offers went unanswered for 5 min, with a candidate left.
func expireAmbulanceRequest(t *testing.T) rideBooking {
	t.Helper()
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
	return request
}

func TestAmbulance_ExpiryAfter5MinutesCancelsTheBooking(t *testing.T) {
	t.Parallel()

	assert.Equal(t, api.BookingStateCancelled, expireAmbulanceRequest(t).getBooking().State)
}

func TestAmbulance_ExpiryAfter5MinutesFailsTheRide(t *testing.T) {
	t.Parallel()

	assert.Equal(t, new(api.RideFailureExpired), expireAmbulanceRequest(t).getRide().Failure)
}

func TestAmbulance_RetryOffersANewRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	driver := server.CreateOnlineDriver(ambulance, 1)

	booking := request.retryRide()

	assert.NotEqual(t, request.rideID, booking.Ride.ID)
	assert.Len(t, driver.ListOffers(), 1)
}

func TestAmbulance_RetryRestartsThe5Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	server.AdvanceTime(4 * time.Minute)

	booking := request.retryRide()

	assert.Equal(t, server.Clock.Now().Add(5*time.Minute), *booking.ExpiresAt)
}

func TestAmbulance_RetryWithTheSameKeyReturnsTheFirstRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	server.CreateOnlineDriver(ambulance, 1)
	request.client.Client = request.client.WithHeader("Idempotency-Key", uuid.NewString())

	first, second := request.retryRide(), request.retryRide()

	assert.Equal(t, first.Ride.ID, second.Ride.ID)
}

func TestAmbulance_RetryAfterExpiryCreatesANewBookingWithTheSameDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	server.AdvanceTime(5 * time.Minute)
	expired := request.getBooking()

	successor := request.retryRide()

	assert.NotEqual(t, expired.ID, successor.ID)
	assert.Equal(t, expired.Ambulance, successor.Ambulance)
}

func TestAmbulance_RepeatedRetryAfterExpiryReturnsOneBooking(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)
	server.AdvanceTime(5 * time.Minute)

	first, second := request.retryRide(), request.retryRide()

	assert.Equal(t, first.ID, second.ID)
}

func TestAmbulance_RejectionByTheOperatorLeavesRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateProvider(api.CategoryAmbulance)
	server.CreateOnlineDriver(ambulance, 1).JoinFleet(operator)
	request := createRideBooking(server, operator, buildAmbulanceInput())

	operator.AdvanceBooking(request.bookingID, api.BookingStateRejected)

	assert.Contains(t, request.getBooking().AllowedActions, api.BookingActionRetryRide)
}

func TestAmbulance_CancellationByTheClientLeavesNoRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := requestAmbulance(server)

	request.client.AdvanceBooking(request.bookingID, api.BookingStateCancelled)

	request.client.Post(request.path+"/retry", nil).RequireError(http.StatusConflict, "action_not_allowed")
}
