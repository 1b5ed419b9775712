package faulttest_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/config"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
	// pastOfferTimeout ends an offer's 60 s while the drivers' positions are still under 90 s old.
	pastOfferTimeout = 61 * time.Second
)

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval, "timeout waiting until %s", description)
}

// startInstance returns an in-process server whose workers run.
func startInstance(t *testing.T, settings config.Config) *apitest.Server {
	t.Helper()
	server := apitest.NewServerWithConfig(t, settings, clockwork.NewFakeClockAt(apitest.StartTime))
	server.StartWorkers()
	return server
}

// startInstanceWithoutSweep returns a server on which only Redis can trigger a job or close a socket.
func startInstanceWithoutSweep(t *testing.T, settings config.Config) *apitest.Server {
	t.Helper()
	server := apitest.NewServerWithConfig(t, settings, clockwork.NewFakeClockAt(apitest.StartTime))
	for index := range server.App.Jobs {
		server.App.Jobs[index].SweepInterval = time.Hour
	}
	server.StartWorkers()
	return server
}

func requestAmbulance(server *apitest.Server) {
	server.CreateUser(api.RoleClient).CreateBooking(api.BookingInput{
		Kind: api.BookingKindAmbulance, PatientCondition: new("Labour"), ContactPhone: new("0911234567"),
		Pickup: &api.Place{Lat: apitest.DefaultPosition.Lat, Lng: apitest.DefaultPosition.Lng, Text: "Behind the school"},
	})
}

// createUnansweredOffer offers a ride to one driver, and returns the next candidate.
func createUnansweredOffer(server *apitest.Server) *apitest.Driver {
	server.CreateOnlineDriver(api.VehicleTypeAmbulance, 1)
	nextDriver := server.CreateOnlineDriver(api.VehicleTypeAmbulance, 2)
	requestAmbulance(server)
	return nextDriver
}

func waitForOffer(t *testing.T, driver *apitest.Driver) {
	t.Helper()
	waitUntil(t, "the driver has an offer", func() bool { return len(driver.ListOffers()) == 1 })
}

// waitForRelayState skips other events until relay:updated reports isAvailable.
func waitForRelayState(socket *apitest.Socket, isAvailable bool) {
	for {
		if apitest.WaitForEvent[api.RelayUpdatedEvent](socket, api.EventTypeRelayUpdated).IsAvailable == isAvailable {
			return
		}
	}
}

func countRows(t *testing.T, server *apitest.Server, source string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+source).Scan(&rowCount))
	return rowCount
}
