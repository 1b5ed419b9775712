// Package catalog implements providers' services, products and stock.
package catalog

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/ratelimit"
)

// Service holds the package's use cases.
type Service struct {
	DB      *postgres.DB
	Cursors pagination.Signer
	Clock   clockwork.Clock
	Limiter ratelimit.Limiter
}
