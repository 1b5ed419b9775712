// Package schedule implements opening hours, blocked times and free slots.
package schedule

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/postgres"
)

// Service holds the package's use cases.
type Service struct {
	DB    *postgres.DB
	Clock clockwork.Clock
}
