// Package accountlifecycle implements suspension and deletion, which span the other features.
package accountlifecycle

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/account"
	"wanza.et/server/internal/booking"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
	"wanza.et/server/internal/upload"
)

// Service holds the package's use cases.
type Service struct {
	DB       *postgres.DB
	Clock    clockwork.Clock
	Events   *realtime.Hub
	Accounts *account.Service
	Bookings *booking.Service
	Dispatch *dispatch.Service
	Uploads  *upload.Service
}
