package dispatch_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestPassengerRide_PreviewShowsTheFare(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit := acceptBooking(submitAppointment(server))

	estimate := apitest.Decode[api.RideEstimate](visit.client.Post(visit.path+"/rides/preview", buildRideInput(api.RidePurposeOutbound)))

	assert.Equal(t, "110", estimate.Fare.String())
}

func TestPassengerRide_NeedsAnAcceptedBooking(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit := submitAppointment(server)

	requestRide(visit, buildRideInput(api.RidePurposeOutbound)).RequireError(http.StatusConflict, "action_not_allowed")
}

func TestPassengerRide_ChangesNeitherTheBookingsStateNorItsTotal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit, _ := startPassengerJob(server, api.RideStateDelivered)

	booking := visit.getBooking()
	assert.Equal(t, api.BookingStateAccepted, booking.State)
	assert.Equal(t, "600", booking.Total.String())
}

func TestPassengerRide_RequestWithTheSameKeyReturnsTheFirstRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit := acceptBooking(submitAppointment(server))
	visit.client.Client = visit.client.WithHeader("Idempotency-Key", uuid.NewString())

	first := apitest.Decode[api.Ride](requestRide(visit, buildRideInput(api.RidePurposeOutbound)))
	second := apitest.Decode[api.Ride](requestRide(visit, buildRideInput(api.RidePurposeOutbound)))

	assert.Equal(t, first.ID, second.ID)
}

func TestPassengerRide_SecondOpenRideConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit, _ := startPassengerJob(server, api.RideStateAssigned)

	requestRide(visit, buildRideInput(api.RidePurposeOutbound)).RequireError(http.StatusConflict, "action_not_allowed")
}

func TestPassengerRide_ScheduledSearchStarts20MinutesBeforePickup(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := buildRideInput(api.RidePurposeOutbound)
	input.ScheduledAt = new(apitest.StartTime.Add(2 * time.Hour))
	driver := server.CreateOnlineDriver(taxi, 3)
	requestRide(acceptBooking(submitAppointment(server)), input).RequireStatus(http.StatusCreated)
	server.Clock.Advance(99 * time.Minute)
	driver.GoOnline(3)

	server.AdvanceTime(59 * time.Second)
	require.Empty(t, driver.ListOffers())
	server.AdvanceTime(time.Second)

	assert.Len(t, driver.ListOffers(), 1)
}

func TestPassengerRide_HasSearchStartsAtOnlyUntilItsSearchStarts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := buildRideInput(api.RidePurposeOutbound)
	input.ScheduledAt = new(apitest.StartTime.Add(30 * time.Minute))
	visit := acceptBooking(submitAppointment(server))
	requestRide(visit, input).RequireStatus(http.StatusCreated)
	require.NotNil(t, visit.getRide().SearchStartsAt)

	server.AdvanceTime(10 * time.Minute)

	assert.Nil(t, visit.getRide().SearchStartsAt)
}

func TestPassengerRide_RejectsAPickupTimeInThePastOrAfterTheAppointment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit := acceptBooking(submitAppointment(server))

	for _, clock := range []string{"07:00", "16:00"} {
		input := buildRideInput(api.RidePurposeOutbound)
		input.ScheduledAt = new(apitest.GetLocalTime(0, clock))
		requestRide(visit, input).RequireError(http.StatusBadRequest, "ride_time_invalid")
	}
}

func TestPassengerRide_ClientCancelsItBeforePickup(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit, driver := startPassengerJob(server, api.RideStateArrived)

	visit.client.SetRideState(visit.rideID, api.RideStateCancelled).RequireStatus(http.StatusOK)

	assert.Empty(t, driver.ListJobs(api.JobTabActive))
}

func TestPassengerRide_RetryRepeatsASearchThatFoundNoDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit := acceptBooking(submitAppointment(server))
	requestRide(visit, buildRideInput(api.RidePurposeOutbound)).RequireStatus(http.StatusCreated)
	server.AdvanceTime(10 * time.Minute)
	driver := server.CreateOnlineDriver(taxi, 3)

	visit.retryRide()

	assert.Len(t, driver.ListOffers(), 1)
}

func TestPassengerRide_IsCancelledWithItsBooking(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit, _ := startPassengerJob(server, api.RideStateAssigned)

	visit.client.AdvanceBooking(visit.bookingID, api.BookingStateCancelled)

	assert.Equal(t, api.RideStateCancelled, visit.getRide().State)
}

func TestPassengerRide_IsCancelledWhenItsBookingIsRescheduled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit, _ := startPassengerJob(server, api.RideStateAssigned)

	visit.client.PatchBookingSlot(visit.getBooking().ID, 1, "11:00").RequireStatus(http.StatusOK)

	assert.Equal(t, api.RideStateCancelled, visit.getRide().State)
}

func TestPassengerRide_ContinuesAfterPickupWhenItsBookingIsCancelled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit, driver := startPassengerJob(server, api.RideStatePickedUp)

	visit.client.AdvanceBooking(visit.bookingID, api.BookingStateCancelled)

	driver.SetRideState(visit.rideID, api.RideStateDelivered).RequireStatus(http.StatusOK)
}

func TestReturnRide_StartsAtTheProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit := completeAppointment(server)

	ride := apitest.Decode[api.Ride](requestRide(visit, buildRideInput(api.RidePurposeReturn)))

	assert.Contains(t, ride.PickupText, visit.provider.Name)
}

func TestReturnRide_IsAllowed12HoursAfterCompletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit := completeAppointment(server)
	server.AdvanceTime(12 * time.Hour)

	requestRide(visit, buildRideInput(api.RidePurposeReturn)).RequireStatus(http.StatusCreated)
}

func TestReturnRide_ConflictsMoreThan12HoursAfterCompletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visit := completeAppointment(server)
	server.AdvanceTime(12*time.Hour + time.Second)

	requestRide(visit, buildRideInput(api.RidePurposeReturn)).RequireError(http.StatusConflict, "action_not_allowed")
}

// submitAppointment books a visit of ETB 600 at 14:00, six hours ahead.
func submitAppointment(server *apitest.Server) rideBooking {
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	return createRideBooking(server, doctor.Provider, doctor.NewAppointmentInput(0, "14:00"))
}

func completeAppointment(server *apitest.Server) rideBooking {
	visit := acceptBooking(submitAppointment(server))
	visit.provider.AdvanceBooking(visit.bookingID, api.BookingStateInProgress, api.BookingStateCompleted)
	return visit
}

func buildRideInput(purpose api.RidePurpose) api.RideInput {
	return api.RideInput{Purpose: purpose, Place: buildPlace(4)}
}

func requestRide(visit rideBooking, input api.RideInput) *apitest.Response {
	return visit.client.Post(visit.path+"/rides", input)
}

func startPassengerJob(server *apitest.Server, state api.RideState) (rideBooking, *apitest.Driver) {
	driver := server.CreateOnlineDriver(taxi, 3)
	visit := acceptBooking(submitAppointment(server))
	visit.rideID = apitest.Decode[api.Ride](requestRide(visit, buildRideInput(api.RidePurposeOutbound))).ID
	driver.DriveUntil(visit.rideID, state)
	return visit, driver
}
