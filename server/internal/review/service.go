// Package review implements reviews and providers' ratings.
package review

import (
	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
)

// Service holds the package's use cases.
type Service struct {
	DB      *postgres.DB
	Cursors pagination.Signer
	Clock   clockwork.Clock
}
