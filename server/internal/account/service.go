// Package account implements registration, sessions and the records of a user's own profile.
package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"
	"sync"

	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/mail"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/ratelimit"
	"wanza.et/server/internal/realtime"
)

// Service holds the package's use cases.
type Service struct {
	DB            *postgres.DB
	Clock         clockwork.Clock
	Limiter       ratelimit.Limiter
	Events        *realtime.Hub
	Mailer        mail.Mailer
	Authenticator *auth.Authenticator
	BcryptCost    int

	pendingEmails sync.WaitGroup
}

// WaitForEmails returns once the emails that are being sent in the background have been sent or have failed.
func (s *Service) WaitForEmails() {
	s.pendingEmails.Wait()
}

// calculateHMAC hashes parts with the server's secret. Codes and phones have so few possible values
// that a plain hash in a database dump would reveal them.
func (s *Service) calculateHMAC(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.Authenticator.Secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}
