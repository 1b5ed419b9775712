// Package notification implements the inbox and the emails about its unread entries.
package notification

import (
	"sync"

	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/mail"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
)

// Service holds the package's use cases.
type Service struct {
	DB      *postgres.DB
	Cursors pagination.Signer
	Clock   clockwork.Clock
	Events  *realtime.Hub
	Jobs    *jobs.Scheduler
	Mailer  mail.Mailer

	emailMutex sync.Mutex
}
