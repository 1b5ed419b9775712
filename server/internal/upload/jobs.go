package upload

import (
	"context"
	"errors"
	"time"

	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/postgres"
)

const purgeBatchSize = 500

// ListJobs returns the package's deadline handlers.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Kind: jobs.UploadPurge, SweepInterval: 10 * time.Minute, Run: s.purgeUploads}}
}

func (s *Service) purgeUploads(ctx context.Context) error {
	return errors.Join(s.purgeTemporaryFiles(), s.purgeInBatches(ctx, s.purgeOrphanedFiles), s.purgeInBatches(ctx, s.purgeUnattachedUploads))
}

// purgeInBatches repeats purgeBatch, each time in a new transaction, until it handles fewer than purgeBatchSize rows.
func (s *Service) purgeInBatches(ctx context.Context, purgeBatch func(context.Context, *postgres.Tx) (int, error)) error {
	for {
		rowCount, err := postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (int, error) { return purgeBatch(ctx, tx) })
		if err != nil || rowCount < purgeBatchSize {
			return err
		}
	}
}
