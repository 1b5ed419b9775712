// Package search implements the public views of providers and their stock, and favorites.
package search

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/postgres"
)

// Service holds the package's use cases.
type Service struct {
	DB    *postgres.DB
	Clock clockwork.Clock
}
