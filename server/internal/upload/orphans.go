package upload

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// fileCheckDelay is far longer than the transaction that inserts or deletes an upload.
const fileCheckDelay = time.Hour

// scheduleFileChecks makes purgeOrphanedFiles delete the file of each of ids that has no row after fileCheckDelay.
func (s *Service) scheduleFileChecks(ctx context.Context, q *db.Queries, ids ...uuid.UUID) error {
	err := q.ScheduleUploadFileChecks(ctx, db.ScheduleUploadFileChecksParams{UploadIds: ids, CheckAt: s.Clock.Now().Add(fileCheckDelay)})
	if err != nil {
		return fmt.Errorf("schedule file checks: %w", err)
	}
	return nil
}

// purgeOrphanedFiles removes one batch of files before tx commits. A kill therefore loses no check, and a retry of
// the same upload waits for the check's row lock before it stores its file.
func (s *Service) purgeOrphanedFiles(ctx context.Context, tx *postgres.Tx) (int, error) {
	orphanedIDs, err := tx.CompleteUploadFileChecks(ctx, db.CompleteUploadFileChecksParams{Now: s.Clock.Now(), RowLimit: purgeBatchSize})
	if err != nil {
		return 0, fmt.Errorf("complete file checks: %w", err)
	}
	s.removeStoredFiles(orphanedIDs)
	return len(orphanedIDs), nil
}
