// Package search implements the public views of providers and their stock, and favorites.
package search

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/catalog"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/review"
)

// Service holds the package's use cases.
type Service struct {
	DB      *postgres.DB
	Cursors pagination.Signer
	Clock   clockwork.Clock
	Catalog *catalog.Service
	Reviews *review.Service
}
