package faulttest_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func startTwoInstances(t *testing.T, redis *redisServer) (first, second *apitest.Server) {
	t.Helper()
	settings := redis.newConfig()
	first, second = startInstanceWithoutSweep(t, settings), startInstanceWithoutSweep(t, settings)
	redis.waitForSubscribers(2)
	return first, second
}

// assertEventCrosses books on source and expects the event at a socket on destination.
func assertEventCrosses(t *testing.T, source, destination *apitest.Server) {
	t.Helper()
	clinic := destination.CreateBookableProvider(api.CategoryClinic)
	socket := clinic.OpenSocket()

	booking := source.CreateUser(api.RoleClient).CreateBooking(clinic.NewAppointmentInput(1, "10:00"))

	assert.Equal(t, booking.ID, apitest.WaitForEvent[api.BookingUpdatedEvent](socket, api.EventTypeBookingUpdated).BookingID)
}

// advanceTimeOnTwoInstances runs every job on first and on a new instance at the same moment, and returns that instance.
func advanceTimeOnTwoInstances(t *testing.T, first *apitest.Server, duration time.Duration) *apitest.Server {
	t.Helper()
	second := apitest.NewServerWithConfig(t, first.Config, first.Clock)
	first.Clock.Advance(duration)
	for index := range first.App.Jobs {
		var group sync.WaitGroup
		for _, server := range []*apitest.Server{first, second} {
			group.Go(func() { assert.NoError(t, server.App.Jobs[index].Run(t.Context())) })
		}
		group.Wait()
	}
	return second
}

func TestTwoInstances_ShareEvents(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t, startRedis(t))

	assertEventCrosses(t, first, second)
	assertEventCrosses(t, second, first)
}

func TestTwoInstances_SuspensionClosesASocketOnTheOther(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t, startRedis(t))
	user := second.CreateUser(api.RoleClient)
	socket := user.OpenSocket()

	first.CreateUser(api.RoleAdmin).SetUserStatus(user.UserID, api.UserStatusSuspended)

	socket.RequireClosed()
}

func TestTwoInstances_LostEventMakesTheOthersSocketsRefetch(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	first, second := startTwoInstances(t, redis)
	socket := second.CreateOnlineDriver(api.VehicleTypeAmbulance, 1).OpenSocket()

	require.NoError(t, redis.ACLSetUser(t.Context(), "default", "-publish").Err())
	requestAmbulance(first)
	waitUntil(t, "Redis has refused the event", func() bool { return len(redis.ACLLog(t.Context(), 1).Val()) > 0 })
	require.NoError(t, redis.ACLSetUser(t.Context(), "default", "+publish").Err())

	waitForRelayState(socket, false)
	waitForRelayState(socket, true)
}

func TestTwoInstances_ExpireEachRequestOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clinic := server.CreateBookableProvider(api.CategoryClinic)
	slotClocks := clinic.ListFreeClocks(2)
	require.NotEmpty(t, slotClocks)
	for _, clock := range slotClocks {
		clinic.BookNewClient(2, clock)
	}

	advanceTimeOnTwoInstances(t, server, 24*time.Hour)

	assert.Len(t, slotClocks, countRows(t, server, "booking_events WHERE state = 'cancelled'"))
}

func TestTwoInstances_AdvanceAnOfferOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	thirdDriver := server.CreateOnlineDriver(api.VehicleTypeAmbulance, 3)
	secondDriver := createUnansweredOffer(server)

	advanceTimeOnTwoInstances(t, server, pastOfferTimeout)

	assert.Len(t, secondDriver.ListOffers(), 1)
	assert.Empty(t, thirdDriver.ListOffers())
}

func TestTwoInstances_SendAnUnreadEmailOnce(t *testing.T) {
	t.Parallel()
	first := apitest.NewServer(t)
	clinic := first.CreateBookableProvider(api.CategoryClinic)
	clinic.BookNewClient(1, "10:00")

	second := advanceTimeOnTwoInstances(t, first, 5*time.Minute)

	assert.Len(t, append(first.Mailbox.ListMessages(clinic.Email), second.Mailbox.ListMessages(clinic.Email)...), 1)
}
