// Package report implements the abuse reports that users write.
package report

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
)

// Service holds the package's use cases.
type Service struct {
	DB            *postgres.DB
	Cursors       pagination.Signer
	Clock         clockwork.Clock
	Notifications *notification.Service
}
