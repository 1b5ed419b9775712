// Package provider implements a provider's application and profile.
package provider

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
)

// Service holds the package's use cases.
type Service struct {
	DB            *postgres.DB
	Clock         clockwork.Clock
	Notifications *notification.Service
}
