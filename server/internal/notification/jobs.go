package notification

import "wanza.et/server/internal/jobs"

// ListJobs returns the package's deadline handlers.
func (s *Service) ListJobs() []jobs.Job {
	return nil
}
