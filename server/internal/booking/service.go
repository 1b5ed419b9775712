// Package booking implements the creation and transitions of every kind of booking.
package booking

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/dispatch"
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
	Dispatch      *dispatch.Service
	Notifications *notification.Service
}
