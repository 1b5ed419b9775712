// Package jobs triggers the work that is due at a deadline.
//
// PostgreSQL holds every deadline. An asynq task only says "look now": it has no payload, and its handler
// processes every overdue row. A periodic sweep calls the same handlers, so losing Redis loses no deadline.
package jobs

import (
	"context"
	"time"
)

// Kind is an asynq task type.
type Kind string

// The kinds of deadline.
const (
	BookingExpiry Kind = "booking:expiry"
	RideDeadline  Kind = "ride:deadline"
	UnreadEmail   Kind = "notification:email"
	AccountPurge  Kind = "account:purge"
	UploadPurge   Kind = "upload:purge"
	// SocketRevalidation acts on one instance's sockets, so only the sweep triggers it.
	SocketRevalidation Kind = "socket:revalidation"
)

// Job handles one kind of deadline.
type Job struct {
	Kind          Kind
	SweepInterval time.Duration
	// Run processes every overdue row. It must be idempotent and safe on several instances at once.
	Run func(ctx context.Context) error
}
