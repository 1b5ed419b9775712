package upload

import (
	"time"

	"wanza.et/server/internal/jobs"
)

// ListJobs returns the package's deadline handlers.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Kind: jobs.UploadPurge, SweepInterval: 10 * time.Minute, Run: s.purgeUnattachedUploads}}
}
