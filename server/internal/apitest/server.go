// Package apitest runs the whole server for HTTP tests, on its own database and with a fake clock.
package apitest

import (
	"context"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"wanza.et/server/internal/app"
	"wanza.et/server/internal/config"
	"wanza.et/server/internal/localtime"
	"wanza.et/server/internal/postgres"
)

// StartTime is the fake clock's first reading: Monday at 08:00 in Addis Ababa.
var StartTime = time.Date(2027, time.January, 11, 8, 0, 0, 0, localtime.Zone).UTC()

// Server is one server instance that belongs to one test.
type Server struct {
	App     *app.App
	DB      *postgres.DB
	Clock   *clockwork.FakeClock
	Mailbox *Mailbox
	Config  config.Config

	t testing.TB
}

// NewServer returns a server on an empty database. Its workers do not run: AdvanceTime fires the deadlines.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return NewServerWithConfig(t, NewConfig(t), clockwork.NewFakeClockAt(StartTime))
}

// NewConfig returns settings with a new database and upload directory.
func NewConfig(t testing.TB) config.Config {
	t.Helper()
	return config.Config{
		DatabaseURL:     CreateDatabase(t) + "&pool_max_conns=8",
		RedisURL:        GetRedisURL(),
		JWTSecret:       "test-only-secret-of-at-least-32-bytes",
		UploadDirectory: t.TempDir(),
	}
}

// NewServerWithConfig is NewServer for tests that share a database or a clock between instances.
func NewServerWithConfig(t testing.TB, settings config.Config, clock *clockwork.FakeClock) *Server {
	t.Helper()
	mailbox := &Mailbox{}
	instance, err := app.New(t.Context(), app.Options{Config: settings, Mailer: mailbox, Clock: clock, BcryptCost: bcrypt.MinCost})
	require.NoError(t, err)
	t.Cleanup(instance.Close)
	return &Server{App: instance, DB: instance.Services.DB, Clock: clock, Mailbox: mailbox, Config: settings, t: t}
}

// AdvanceTime moves the clock forward and runs every job once, as the sweep does.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.t.Helper()
	s.Clock.Advance(duration)
	for _, job := range s.App.Jobs {
		require.NoError(s.t, job.Run(s.t.Context()), "job %s", job.Kind)
	}
}

// StartWorkers runs the Redis relay, asynq and the sweep until the test ends.
func (s *Server) StartWorkers() {
	ctx, cancel := context.WithCancel(context.Background())
	done := make(chan error, 1)
	go func() { done <- s.App.RunWorkers(ctx) }()
	s.t.Cleanup(func() {
		cancel()
		require.NoError(s.t, <-done)
	})
}

// ExecSQL arranges state that no route can.
func (s *Server) ExecSQL(statement string, args ...any) {
	s.t.Helper()
	_, err := s.DB.Pool.Exec(s.t.Context(), statement, args...)
	require.NoError(s.t, err)
}
