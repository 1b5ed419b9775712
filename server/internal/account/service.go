// Package account implements registration, sessions and the records of a user's own profile.
package account

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/mail"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
)

// Service holds the package's use cases.
type Service struct {
	DB            *postgres.DB
	Clock         clockwork.Clock
	Events        *realtime.Hub
	Mailer        mail.Mailer
	Authenticator *auth.Authenticator
	BcryptCost    int
}
