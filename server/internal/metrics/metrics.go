// Package metrics exposes one server instance's Prometheus metrics. No label holds an id or user input.
package metrics

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/samber/lo"

	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/realtime"
)

// Metrics owns a registry, so that several instances can share a process.
type Metrics struct {
	registry        *prometheus.Registry
	requestCount    *prometheus.CounterVec
	requestDuration *prometheus.HistogramVec
	jobDuration     *prometheus.HistogramVec
}

// New returns metrics that read pool and hub at each scrape.
func New(pool *pgxpool.Pool, hub *realtime.Hub) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	registerPoolMetrics(factory, pool)
	registerHubMetrics(factory, hub)
	return &Metrics{
		registry: registry,
		requestCount: factory.NewCounterVec(
			prometheus.CounterOpts{Name: "wanza_http_requests_total", Help: "Answered HTTP requests."},
			[]string{"method", "route", "status"}),
		requestDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "wanza_http_request_duration_seconds", Help: "Duration of HTTP requests."},
			[]string{"method", "route"}),
		jobDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "wanza_job_duration_seconds", Help: "Duration of job runs."},
			[]string{"kind", "result"}),
	}
}

func registerPoolMetrics(factory promauto.Factory, pool *pgxpool.Pool) {
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "wanza_db_connections_acquired", Help: "PostgreSQL connections in use."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "wanza_db_connections_max", Help: "Size limit of the PostgreSQL pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "wanza_db_acquire_wait_seconds_total", Help: "Time spent waiting for a PostgreSQL connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
}

func registerHubMetrics(factory promauto.Factory, hub *realtime.Hub) {
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "wanza_websocket_connections", Help: "Open WebSockets."},
		func() float64 { return float64(len(hub.ListSessionIDs())) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "wanza_relay_available", Help: "1 while events pass through Redis, otherwise 0."},
		func() float64 { return lo.Ternary(hub.IsRelayAvailable(), 1.0, 0.0) })
}

// NewHandler returns a handler that serves GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// ObserveRequest records one request. method and route must come from a bounded set.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	m.requestCount.WithLabelValues(method, route, strconv.Itoa(status)).Inc()
	m.requestDuration.WithLabelValues(method, route).Observe(duration.Seconds())
}

// InstrumentJob returns a copy of job that records each run. A panic counts as a failure.
func (m *Metrics) InstrumentJob(job jobs.Job) jobs.Job {
	run := job.Run
	job.Run = func(ctx context.Context) error {
		startedAt, result := time.Now(), "failure"
		defer func() {
			m.jobDuration.WithLabelValues(string(job.Kind), result).Observe(time.Since(startedAt).Seconds())
		}()
		err := run(ctx)
		if err == nil {
			result = "success"
		}
		return err
	}
	return job
}
