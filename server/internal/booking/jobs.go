package booking

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/postgres"
)

const expirySweepInterval = 10 * time.Second

// ListJobs returns the package's deadline handlers.
func (s *Service) ListJobs() []jobs.Job {
	expiry := jobs.Job{Kind: jobs.BookingExpiry, SweepInterval: expirySweepInterval, Run: s.expireRequests}
	return append([]jobs.Job{expiry}, s.listRideJobs()...)
}

func (s *Service) scheduleExpiry(tx *postgres.Tx, expiresAt time.Time) {
	tx.AfterCommit(func() { s.Jobs.Schedule(jobs.BookingExpiry, expiresAt) })
}

// expireRequests cancels each overdue request in its own transaction, so that one failure delays no other.
func (s *Service) expireRequests(ctx context.Context) error {
	ids, err := s.DB.ListExpiredBookingIDs(ctx, s.Clock.Now())
	failures := []error{err}
	for _, id := range ids {
		failures = append(failures, s.expireRequest(ctx, id))
	}
	return errors.Join(failures...)
}

func (s *Service) expireRequest(ctx context.Context, id uuid.UUID) error {
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		booking, err := s.lockBooking(ctx, tx, id)
		if err != nil || !isExpired(booking.State, booking.ExpiresAt, s.Clock.Now()) {
			return err
		}
		return s.applyChange(ctx, tx, booking, change{
			State: api.BookingStateCancelled, Actor: api.ActorSystem, ReasonCode: api.TimelineReasonExpired,
		})
	})
}
