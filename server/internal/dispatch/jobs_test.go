package dispatch_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestJob_ShowsContactAddressAndConditionWhileActive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStateAssigned)

	job := driver.ListJobs(api.JobTabActive)[0]

	assert.Equal(t, &api.Contact{Name: request.client.FullName, Phone: "+251911234567"}, job.Contact)
	assert.Equal(t, "Behind the school", job.Pickup.Text)
	assert.Equal(t, new("Labour"), job.PatientCondition)
}

func TestJob_KeepsOnlyAreasAndTheFareInHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, driver := startAmbulanceJob(server, api.RideStateDelivered)

	job := driver.ListJobs(api.JobTabPast)[0]

	assert.Equal(t, "110", job.Fare.String())
	assert.Nil(t, job.Contact)
	assert.Nil(t, job.Pickup)
	assert.Nil(t, job.Drop)
	assert.Nil(t, job.PatientCondition)
}

func TestJob_HistoryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	older, driver := startAmbulanceJob(server, api.RideStateDelivered)
	newer := requestAmbulance(server)
	driver.DriveUntil(newer.rideID, api.RideStateDelivered)

	firstPage := apitest.Decode[api.JobPage](driver.Get("/me/driver/jobs?tab=past&limit=1"))
	secondPage := apitest.Decode[api.JobPage](driver.Get("/me/driver/jobs?tab=past&limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, newer.rideID, firstPage.Items[0].RideID)
	assert.Equal(t, older.rideID, secondPage.Items[0].RideID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestJob_IndependentAmbulanceDriverGetsNoAccessToTheBooking(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStateDelivered)

	driver.Get(request.path).RequireStatus(http.StatusForbidden)
}

func TestJob_IndependentAmbulanceDriverGetsNoBookingNotification(t *testing.T) {
	t.Parallel()
	_, driver := startAmbulanceJob(apitest.NewServer(t), api.RideStateDelivered)

	assert.Empty(t, listNotificationTypes(driver.User))
}

func TestJob_RepeatedStepsChangeNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)

	for _, state := range []api.RideState{"assigned", "assigned", "arrived", "arrived", "picked_up", "picked_up", "delivered", "delivered"} {
		driver.SetRideState(request.rideID, state).RequireStatus(http.StatusOK)
	}

	assert.Len(t, request.getBooking().Timeline, 4)
	expected := []api.NotificationType{"ride_assigned", "ride_arrived", "booking_started", "booking_completed"}
	assert.ElementsMatch(t, expected, listNotificationTypes(request.client))
}

func TestJob_RepeatedWithdrawalKeepsTheNextDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, first := startAmbulanceJob(server, api.RideStateAssigned)
	second := server.CreateOnlineDriver(ambulance, 5)
	first.SetRideState(request.rideID, api.RideStateSearching).RequireStatus(http.StatusOK)
	second.DriveUntil(request.rideID, api.RideStateAssigned)

	first.SetRideState(request.rideID, api.RideStateSearching).RequireStatus(http.StatusOK)

	assert.Equal(t, &second.DriverID, request.getRide().DriverID)
}

func TestJob_RepeatedWithdrawalOmitsTheNextDriversPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, first := startAmbulanceJob(server, api.RideStateAssigned)
	second := server.CreateOnlineDriver(ambulance, 5)
	first.SetRideState(request.rideID, api.RideStateSearching).RequireStatus(http.StatusOK)
	second.DriveUntil(request.rideID, api.RideStateAssigned)

	result := apitest.Decode[api.RideUpdatedEvent](first.SetRideState(request.rideID, api.RideStateSearching))

	assert.Nil(t, result.DriverLat)
}

func TestJob_SkippedStepConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStateAssigned)

	driver.SetRideState(request.rideID, api.RideStateDelivered).RequireError(http.StatusConflict, "invalid_transition")
}

func TestJob_IsNotFoundForThirdParties(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, _ := startAmbulanceJob(server, api.RideStateAssigned)

	server.CreateDriver(ambulance).SetRideState(request.rideID, api.RideStateArrived).RequireStatus(http.StatusNotFound)
	server.CreateUser(api.RoleClient).SetRideState(request.rideID, api.RideStateCancelled).RequireStatus(http.StatusNotFound)
	server.CreateUser(api.RoleAdmin).SetRideState(request.rideID, api.RideStateCancelled).RequireStatus(http.StatusNotFound)
}

func TestJob_ClientCannotTakeADriversStep(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, _ := startAmbulanceJob(server, api.RideStatePickedUp)

	request.client.SetRideState(request.rideID, api.RideStateDelivered).RequireStatus(http.StatusForbidden)
}

func TestJob_ReportedFailureTakesTheDriverOffline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStatePickedUp)

	driver.SetRideState(request.rideID, api.RideStateFailed).RequireStatus(http.StatusOK)

	assert.False(t, apitest.Decode[api.Presence](driver.Get("/me/driver/presence")).IsOnline)
}

func TestJob_ClientReplacesADriverAfter3MinutesWithoutAPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, stale := startAmbulanceJob(server, api.RideStateAssigned)
	server.AdvanceTime(3 * time.Minute)
	replacement := server.CreateOnlineDriver(ambulance, 5)

	request.client.SetRideState(request.rideID, api.RideStateSearching).RequireStatus(http.StatusOK)

	assert.Empty(t, stale.ListJobs(api.JobTabActive))
	assert.Len(t, replacement.ListOffers(), 1)
}

func TestJob_ClientCannotReplaceADriverWhoSendsPositions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, _ := startAmbulanceJob(server, api.RideStateAssigned)

	request.client.SetRideState(request.rideID, api.RideStateSearching).RequireError(http.StatusConflict, "action_not_allowed")
}

func TestJob_DriversPhoneIsHiddenAfterTheRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, _ := startAmbulanceJob(server, api.RideStateDelivered)

	assert.Nil(t, request.getRide().Driver.Phone)
}
