package faulttest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/jobs"
)

func waitForRedisHealth(t *testing.T, server *apitest.Server, isAvailable bool) {
	t.Helper()
	waitUntil(t, "/readyz reports the state of Redis", func() bool {
		return apitest.Decode[api.Health](server.NewAnonymousClient().Get("/readyz")).Redis == isAvailable
	})
}

// startInstanceAndKillRedis returns a server that has noticed the outage.
func startInstanceAndKillRedis(t *testing.T) *apitest.Server {
	t.Helper()
	redis := startRedis(t)
	server := startInstance(t, redis.newConfig())
	redis.waitForSubscribers(1)
	redis.killProcess()
	waitForRedisHealth(t, server, false)
	return server
}

// createOfferAndFlushItsTask returns the next candidate.
func createOfferAndFlushItsTask(t *testing.T, server *apitest.Server, redis *redisServer) *apitest.Driver {
	t.Helper()
	server.Clock.Advance(time.Since(apitest.StartTime)) // asynq keeps a task only until its real time.
	nextDriver := createUnansweredOffer(server)
	waitUntil(t, "the task is in Redis", func() bool {
		return len(redis.Keys(t.Context(), "*"+string(jobs.RideDeadline)+"*").Val()) > 0
	})
	require.NoError(t, redis.FlushAll(t.Context()).Err())
	return nextDriver
}

func TestRedisFlush_LosesNoDeadline(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	server := startInstance(t, redis.newConfig())
	nextDriver := createOfferAndFlushItsTask(t, server, redis)

	server.Clock.Advance(pastOfferTimeout)

	waitForOffer(t, nextDriver)
}

func TestRedisFlush_TasksFireAgain(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	server := startInstanceWithoutSweep(t, redis.newConfig())
	nextDriver := createOfferAndFlushItsTask(t, server, redis)
	server.Clock.Advance(pastOfferTimeout)

	server.App.Services.Dispatch.Jobs.Schedule(jobs.RideDeadline, time.Now())

	waitForOffer(t, nextDriver)
}

func TestRedisOutage_BookingIsCreatedAndAccepted(t *testing.T) {
	t.Parallel()
	clinic := startInstanceAndKillRedis(t).CreateBookableProvider(api.CategoryClinic)

	client, booking := clinic.BookNewClient(1, "10:00")
	clinic.AdvanceBooking(booking.ID, api.BookingStateAccepted)

	assert.Equal(t, api.BookingStateAccepted, client.GetBooking(booking.ID).State)
}

func TestRedisOutage_DriverReceivesAndAcceptsAnAmbulanceOffer(t *testing.T) {
	t.Parallel()
	server := startInstanceAndKillRedis(t)
	driver := server.CreateOnlineDriver(api.VehicleTypeAmbulance, 1)
	socket := driver.OpenSocket()

	requestAmbulance(server)

	offer := apitest.WaitForEvent[api.JobOfferedEvent](socket, api.EventTypeJobOffered)
	driver.SetRideState(offer.RideID, api.RideStateAssigned).RequireStatus(http.StatusOK)
}

func TestRedisOutage_DeadlineFires(t *testing.T) {
	t.Parallel()
	server := startInstanceAndKillRedis(t)
	nextDriver := createUnansweredOffer(server)

	server.Clock.Advance(pastOfferTimeout)

	waitForOffer(t, nextDriver)
}

func TestRedisOutage_IsReportedToANewSocket(t *testing.T) {
	t.Parallel()
	socket := startInstanceAndKillRedis(t).CreateUser(api.RoleClient).OpenSocket()

	assert.False(t, apitest.WaitForEvent[api.RelayUpdatedEvent](socket, api.EventTypeRelayUpdated).IsAvailable)
}

func TestRedisRestart_IsReportedToAnOpenSocket(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	socket := startInstance(t, redis.newConfig()).CreateUser(api.RoleClient).OpenSocket()

	redis.killProcess()
	waitForRelayState(socket, false)

	redis.startProcess()
	waitForRelayState(socket, true)
}

func TestRedisRestart_EventsCrossInstancesAgain(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	first, second := startTwoInstances(t, redis)
	redis.killProcess()
	waitForRedisHealth(t, first, false)

	redis.startProcess()
	redis.waitForSubscribers(2)
	waitForRedisHealth(t, first, true)
	waitUntil(t, "the connection pool dials again", func() bool { return first.App.CheckRedis(t.Context()) == nil })

	assertEventCrosses(t, first, second)
}

func TestRedisRestart_TasksFireAgain(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	server := startInstanceWithoutSweep(t, redis.newConfig())
	redis.killProcess()
	waitForRedisHealth(t, server, false)
	nextDriver := createUnansweredOffer(server)
	server.Clock.Advance(pastOfferTimeout)

	redis.startProcess()
	waitUntil(t, "the connection pool dials again", func() bool { return server.App.CheckRedis(t.Context()) == nil })
	server.App.Services.Dispatch.Jobs.Schedule(jobs.RideDeadline, time.Now())

	waitForOffer(t, nextDriver)
}
