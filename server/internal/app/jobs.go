package app

import (
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"wanza.et/server/internal/httpapi"
	"wanza.et/server/internal/jobs"
)

// socketRevalidationInterval bounds how long a socket outlives a revocation that the relay did not deliver.
const socketRevalidationInterval = 15 * time.Second

func listJobs(s *httpapi.Handler) []jobs.Job {
	allJobs := slices.Concat(s.Bookings.ListJobs(), s.Notifications.ListJobs(), s.Accounts.ListJobs(), s.Uploads.ListJobs())
	allJobs = append(allJobs, jobs.Job{
		Kind:          jobs.SocketRevalidation,
		SweepInterval: socketRevalidationInterval,
		Run:           func(ctx context.Context) error { return closeRevokedSockets(ctx, s) },
	})
	return lo.Map(allJobs, func(job jobs.Job, _ int) jobs.Job { return s.Metrics.InstrumentJob(job) })
}

func closeRevokedSockets(ctx context.Context, s *httpapi.Handler) error {
	revokedSessionIDs, err := s.DB.ListRevokedSessionIDs(ctx, s.Events.ListSessionIDs())
	if err != nil {
		return err
	}
	s.Events.CloseLocalSessions(revokedSessionIDs)
	return nil
}
