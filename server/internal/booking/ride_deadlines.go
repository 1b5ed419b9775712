package booking

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/postgres"
)

// rideSweepInterval bounds how long an unanswered offer outlasts its 60 s while Redis is down.
const rideSweepInterval = 2 * time.Second

func (s *Service) listRideJobs() []jobs.Job {
	return []jobs.Job{{Kind: jobs.RideDeadline, SweepInterval: rideSweepInterval, Run: s.handleRideDeadlines}}
}

// handleRideDeadlines continues each overdue search in its own transaction, so that one failure delays no other.
func (s *Service) handleRideDeadlines(ctx context.Context) error {
	rideIDs, err := s.DB.ListOverdueRideIDs(ctx, s.Clock.Now())
	for _, rideID := range rideIDs {
		err = errors.Join(err, s.handleRideDeadline(ctx, rideID))
	}
	return err
}

func (s *Service) handleRideDeadline(ctx context.Context, rideID uuid.UUID) error {
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		_, ride, err := s.lockRide(ctx, tx, rideID)
		if err != nil {
			return err
		}
		return s.Dispatch.HandleDeadline(ctx, tx, ride)
	})
}
