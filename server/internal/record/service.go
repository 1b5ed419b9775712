// Package record implements each patient's list of visits, prescriptions and results.
package record

import (
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
)

// Service holds the package's use cases.
type Service struct {
	DB      *postgres.DB
	Cursors pagination.Signer
}
