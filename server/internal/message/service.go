// Package message implements the messages between a booking's client and provider.
package message

import (
	"github.com/jonboulle/clockwork"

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
	Notifications *notification.Service
}
