// Package upload implements stored files and who may download them.
package upload

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/ratelimit"
)

// Service holds the package's use cases.
type Service struct {
	DB        *postgres.DB
	Clock     clockwork.Clock
	Limiter   ratelimit.Limiter
	Directory string
}
