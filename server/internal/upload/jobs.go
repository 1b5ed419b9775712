package upload

import (
	"context"
	"errors"
	"time"

	"wanza.et/server/internal/jobs"
)

// ListJobs returns the package's deadline handlers.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Kind: jobs.UploadPurge, SweepInterval: 10 * time.Minute, Run: s.purgeUploads}}
}

func (s *Service) purgeUploads(ctx context.Context) error {
	return errors.Join(s.purgeTemporaryFiles(), s.purgeOrphanedFiles(ctx), s.purgeUnattachedUploads(ctx))
}
