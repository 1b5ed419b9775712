package pagination

import (
	"time"

	"github.com/google/uuid"
)

// TimeKey is the key of a list that is ordered by a time and then by id.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}
