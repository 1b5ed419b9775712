// Package dispatch implements drivers, fleets, job offers and rides.
package dispatch

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
)

// Service holds the package's use cases.
type Service struct {
	DB            *postgres.DB
	Cursors       pagination.Signer
	Clock         clockwork.Clock
	Events        *realtime.Hub
	Jobs          *jobs.Scheduler
	Notifications *notification.Service
}
