package faulttest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func startInstanceBehindProxy(t *testing.T) (*apitest.Server, *tcpProxy) {
	t.Helper()
	settings := startRedis(t).newConfig()
	proxy := startProxy(t, settings.DatabaseURL)
	settings.DatabaseURL = proxy.url
	return startInstance(t, settings), proxy
}

// retryWhileUnavailable returns the first response that is not a 503. Each dropped connection in the pool can cause one.
func retryWhileUnavailable(t *testing.T, send func() *apitest.Response) *apitest.Response {
	t.Helper()
	var response *apitest.Response
	waitUntil(t, "the status is not 503", func() bool {
		response = send()
		return response.Status != http.StatusServiceUnavailable
	})
	return response
}

func TestDatabaseOutage_Answers503(t *testing.T) {
	t.Parallel()
	server, proxy := startInstanceBehindProxy(t)
	user := server.CreateUser(api.RoleClient)

	proxy.interruptLink()

	// The first requests meet dropped connections, and the last one a failed connection attempt.
	for range server.DB.Pool.Config().MaxConns + 1 {
		user.Get("/bookings").RequireStatus(http.StatusServiceUnavailable)
	}
}

func TestDatabaseOutage_FailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	server, proxy := startInstanceBehindProxy(t)

	proxy.interruptLink()

	server.NewAnonymousClient().Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	server.NewAnonymousClient().Get("/healthz").RequireStatus(http.StatusOK)
}

func TestDatabaseOutage_KeepsSocketsOpen(t *testing.T) {
	t.Parallel()
	server, proxy := startInstanceBehindProxy(t)
	handshakeDone, router := make(chan struct{}), server.App.Router
	server.App.Router = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer close(handshakeDone)
		router.ServeHTTP(writer, request)
	})
	socket := server.CreateUser(api.RoleClient).OpenSocket()
	<-handshakeDone

	proxy.interruptLink()
	for _, job := range server.App.Jobs {
		require.Error(t, job.Run(t.Context()), "job %s", job.Kind)
	}

	socket.RequireOpen()
}

func TestDatabaseRecovery_CreatesARetriedBookingOnce(t *testing.T) {
	t.Parallel()
	server, proxy := startInstanceBehindProxy(t)
	input := server.CreateBookableProvider(api.CategoryClinic).NewAppointmentInput(1, "10:00")
	client := server.CreateUser(api.RoleClient).WithHeader("Idempotency-Key", "first-visit")
	proxy.interruptLink()
	client.Post("/bookings", input).RequireStatus(http.StatusServiceUnavailable)

	proxy.restoreLink()

	retryWhileUnavailable(t, func() *apitest.Response { return client.Post("/bookings", input) }).RequireStatus(http.StatusCreated)
	page := retryWhileUnavailable(t, func() *apitest.Response { return client.Get("/bookings") })
	assert.Len(t, apitest.Decode[api.BookingPage](page).Items, 1)
}

func TestDatabaseRecovery_FiresADeadlineThatPassedDuringTheOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startInstanceBehindProxy(t)
	nextDriver := createUnansweredOffer(server)
	proxy.interruptLink()
	server.Clock.Advance(pastOfferTimeout)

	proxy.restoreLink()

	waitUntil(t, "the driver has an offer", func() bool {
		response := nextDriver.Get("/me/driver/offers")
		return response.Status == http.StatusOK && len(apitest.Decode[api.JobOfferPage](response).Items) == 1
	})
}
