package account

import (
	"context"
	"time"

	"wanza.et/server/internal/db"
	"wanza.et/server/internal/jobs"
)

const purgeInterval = 15 * time.Minute

// ListJobs returns the package's deadline handlers.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Kind: jobs.AccountPurge, SweepInterval: purgeInterval, Run: s.purgeExpiredRows}}
}

// purgeExpiredRows deletes expired registrations, codes, attempt counters and sessions.
// Every reader checks the expiry itself, so a late purge extends nothing.
func (s *Service) purgeExpiredRows(ctx context.Context) error {
	now := s.Clock.Now()
	return s.DB.DeleteExpiredAccountRows(ctx, db.DeleteExpiredAccountRowsParams{Now: now, CodeCutoff: now.Add(-codeLifetime)})
}
