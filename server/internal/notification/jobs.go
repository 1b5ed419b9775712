package notification

import (
	"time"

	"wanza.et/server/internal/jobs"
)

// ListJobs returns the package's deadline handlers.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Kind: jobs.UnreadEmail, SweepInterval: 30 * time.Second, Run: s.sendDueEmails}}
}
