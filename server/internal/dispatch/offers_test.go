package dispatch_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestOffer_ReachesTheDriversSocketWithItsDeadline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.CreateOnlineDriver(ambulance, 1).OpenSocket()

	request := requestAmbulance(server)

	expected := api.JobOfferedEvent{RideID: request.rideID, ExpiresAt: apitest.StartTime.Add(time.Minute)}
	assert.Equal(t, expected, apitest.WaitForEvent[api.JobOfferedEvent](socket, api.EventTypeJobOffered))
}

func TestOffer_ShowsAreasAndAmountsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(taxi, 1)
	order := acceptBooking(submitDelivery(server))

	expected := fmt.Sprintf(`{"nextCursor": null, "serverTime": "2027-01-11T05:00:00Z", "items": [{
		"rideId": %q, "purpose": "delivery", "pickupArea": "Addis Ababa", "dropArea": "Bole, Addis Ababa", "pickupDistanceKm": 1,
		"distanceKm": 4, "fare": "110", "amountToCollect": "310", "expiresAt": "2027-01-11T05:01:00Z"}]}`, order.rideID)
	assert.JSONEq(t, expected, string(driver.Get("/me/driver/offers").Body))
}

func TestOffer_CanBeAcceptedAt59Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)

	server.AdvanceTime(59 * time.Second)

	driver.SetRideState(request.rideID, api.RideStateAssigned).RequireStatus(http.StatusOK)
}

func TestOffer_HasMovedToTheNextDriverAt61Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateOnlineDriver(ambulance, 1), server.CreateOnlineDriver(ambulance, 5)
	requestAmbulance(server)

	server.AdvanceTime(61 * time.Second)

	assert.Empty(t, first.ListOffers())
	assert.Len(t, second.ListOffers(), 1)
}

func TestOffer_AcceptConflictsAfterItMovedToTheNextDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.CreateOnlineDriver(ambulance, 1)
	server.CreateOnlineDriver(ambulance, 5)
	request := requestAmbulance(server)

	server.AdvanceTime(61 * time.Second)

	first.SetRideState(request.rideID, api.RideStateAssigned).RequireError(http.StatusConflict, "offer_expired")
}

func TestOffer_CannotBeAcceptedLateBeforeItsTimerHasRun(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)

	server.Clock.Advance(time.Minute)

	driver.SetRideState(request.rideID, api.RideStateAssigned).RequireError(http.StatusConflict, "offer_expired")
}

func TestOffer_MovesOnWhenItsAsynqTaskFires(t *testing.T) {
	t.Parallel()
	// asynq follows the real clock, so the offer's deadline must be the real present.
	server := apitest.NewServerWithConfig(t, apitest.NewConfig(t), clockwork.NewFakeClockAt(time.Now().Add(-time.Minute)))
	for index := range server.App.Jobs {
		server.App.Jobs[index].SweepInterval = time.Hour
	}
	server.CreateOnlineDriver(ambulance, 1)
	secondSocket := server.CreateOnlineDriver(ambulance, 5).OpenSocket()
	request := requestAmbulance(server)

	server.Clock.Advance(61 * time.Second)
	server.StartWorkers()

	assert.Equal(t, request.rideID, apitest.WaitForEvent[api.JobOfferedEvent](secondSocket, api.EventTypeJobOffered).RideID)
}

func TestOffer_DeclineAsksTheNextDriverAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateOnlineDriver(ambulance, 1), server.CreateOnlineDriver(ambulance, 5)
	request := requestAmbulance(server)

	declineOffer(first, request)

	assert.Empty(t, first.ListOffers())
	assert.Len(t, second.ListOffers(), 1)
}

func TestOffer_RepeatedDeclineLeavesTheNextDriversOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateOnlineDriver(ambulance, 1), server.CreateOnlineDriver(ambulance, 5)
	request := requestAmbulance(server)

	declineOffer(first, request)
	declineOffer(first, request)

	assert.Len(t, second.ListOffers(), 1)
}

func TestOffer_DeclineOfTheLastAmbulanceFailsTheRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)
	socket := request.client.OpenSocket()

	declineOffer(driver, request)

	assert.Equal(t, api.RideStateFailed, apitest.WaitForEvent[api.RideUpdatedEvent](socket, api.EventTypeRideUpdated).State)
}

func TestOffer_DeclineOfTheLastAmbulanceNotifiesTheClient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)

	declineOffer(driver, request)

	assert.Contains(t, listNotificationTypes(request.client), api.NotificationTypeRideFailed)
}

func TestOffer_MovesOnWhenItsDriverGoesOffline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateOnlineDriver(ambulance, 1), server.CreateOnlineDriver(ambulance, 5)
	requestAmbulance(server)

	first.GoOffline()

	assert.Len(t, second.ListOffers(), 1)
}

func TestOffer_EndsWhenTheClientCancels(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)

	request.client.AdvanceBooking(request.bookingID, api.BookingStateCancelled)

	assert.Empty(t, driver.ListOffers())
}

func TestOffer_CancellationReachesTheDriversSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)
	socket := driver.OpenSocket()

	request.client.AdvanceBooking(request.bookingID, api.BookingStateCancelled)

	assert.Equal(t, request.rideID, apitest.WaitForEvent[api.JobUpdatedEvent](socket, api.EventTypeJobUpdated).RideID)
}

func declineOffer(driver *apitest.Driver, request rideBooking) {
	driver.Post("/rides/"+request.rideID.String()+"/decline", nil).RequireStatus(http.StatusNoContent)
}
