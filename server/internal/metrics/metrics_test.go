package metrics_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/jobs"
)

func scrapeMetrics(server *apitest.Server) string {
	recorder := httptest.NewRecorder()
	server.App.Services.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func TestMetrics_GroupRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 2 {
		server.NewAnonymousClient().Get("/providers/" + uuid.NewString())
	}

	actual := scrapeMetrics(server)
	assert.Contains(t, actual, `wanza_http_requests_total{method="GET",route="/providers/{id}",status="404"} 2`)
	assert.Contains(t, actual, `wanza_http_request_duration_seconds_count{method="GET",route="/providers/{id}"} 2`)
}

func TestMetrics_CountOpenSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateUser(api.RoleClient).OpenSocket()

	assert.Contains(t, scrapeMetrics(server), "wanza_websocket_connections 1\n")
}

func TestMetrics_CountAcquiredDatabaseConnections(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	connection, err := server.DB.Pool.Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()

	assert.Contains(t, scrapeMetrics(server), "wanza_db_connections_acquired 1\n")
}

func TestMetrics_CountJobRunsByResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failingJob := jobs.Job{Kind: jobs.BookingExpiry, Run: func(context.Context) error { return errors.New("connection refused") }}

	server.AdvanceTime(0)
	require.Error(t, server.App.Services.Metrics.InstrumentJob(failingJob).Run(t.Context()))

	actual := scrapeMetrics(server)
	assert.Contains(t, actual, `wanza_job_duration_seconds_count{kind="booking:expiry",result="success"} 1`)
	assert.Contains(t, actual, `wanza_job_duration_seconds_count{kind="booking:expiry",result="failure"} 1`)
}
