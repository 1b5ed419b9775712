package dispatch_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestPresence_CountsAPositionFor90Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	presence := server.CreateDriver(taxi).GoOnline(1)

	assert.Equal(t, api.Presence{IsOnline: true, OnlineUntil: new(apitest.StartTime.Add(90 * time.Second)), ServerTime: apitest.StartTime}, presence)
}

func TestPresence_GoingOnlineNeedsAPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	response := server.CreateDriver(taxi).Put("/me/driver/presence", api.PresenceInput{IsOnline: true})

	response.RequireError(http.StatusBadRequest, "required")
}

func TestPresence_LatePositionDoesNotTurnTheSwitchOn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(taxi, 1)
	driver.GoOffline()

	input := api.PresenceInput{IsOnline: true, IsPositionOnly: new(true), Lat: new(9.0), Lng: new(38.7)}

	assert.False(t, apitest.Decode[api.Presence](driver.Put("/me/driver/presence", input)).IsOnline)
}

func TestPresence_GoingOfflineKeepsTheJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, driver := startAmbulanceJob(server, api.RideStateAssigned)

	driver.GoOffline()

	assert.Len(t, driver.ListJobs(api.JobTabActive), 1)
}

func TestPosition_ReachesTheClientTheSellerAndTheOperator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, driver := startDeliveryJob(server, api.RideStatePickedUp)
	operator := server.CreateProvider(api.CategoryTaxi)
	driver.JoinFleet(operator)
	sockets := []*apitest.Socket{order.client.OpenSocket(), order.provider.OpenSocket(), operator.OpenSocket()}

	driver.GoOnline(2.5)

	for _, socket := range sockets {
		event := apitest.WaitForEvent[api.RideUpdatedEvent](socket, api.EventTypeRideUpdated)
		assert.Equal(t, new(apitest.GetPositionAtKm(2.5).Lat), event.DriverLat)
	}
}

func TestPosition_HasTheDistanceToTheDropAfterPickup(t *testing.T) {
	t.Parallel()
	order, driver := startDeliveryJob(apitest.NewServer(t), api.RideStatePickedUp)
	socket := order.client.OpenSocket()

	driver.GoOnline(2.5)

	assert.Equal(t, new(1.5), apitest.WaitForEvent[api.RideUpdatedEvent](socket, api.EventTypeRideUpdated).DriverDistanceKm)
}

func TestPosition_IsNotSentDuringAnOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)
	request := requestAmbulance(server)
	socket := request.client.OpenSocket()

	driver.GoOnline(2)
	driver.DriveUntil(request.rideID, api.RideStateAssigned)

	firstEvent := apitest.WaitForEvent[api.RideUpdatedEvent](socket, api.EventTypeRideUpdated)
	assert.Equal(t, api.RideStateAssigned, firstEvent.State)
}

func TestPosition_IsHiddenAfterTheRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, _ := startAmbulanceJob(server, api.RideStateDelivered)

	assert.Nil(t, request.getRide().DriverLat)
}
