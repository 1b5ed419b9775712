package upload

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

const (
	unattachedLifetime = 24 * time.Hour
	// An attached upload is checked again, because an edit or a deletion can detach it.
	purgeRecheckInterval = 7 * 24 * time.Hour
)

// DeleteUserUploads erases userID's uploads, except the attachments that it sent to clients as a provider.
func (s *Service) DeleteUserUploads(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	deletedIDs, err := tx.DeleteUploadsOfUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("delete uploads: %w", err)
	}
	return s.removeFilesAfterCommit(ctx, tx, deletedIDs)
}

// purgeUnattachedUploads checks one batch. It looks for references in a second statement, whose snapshot includes
// every transaction that held a lock from ResolveURLs before the first one.
func (s *Service) purgeUnattachedUploads(ctx context.Context, tx *postgres.Tx) (int, error) {
	now := s.Clock.Now()
	dueIDs, err := tx.PostponeUploadPurge(ctx, db.PostponeUploadPurgeParams{
		Now: now, NextPurgeAt: now.Add(purgeRecheckInterval), RowLimit: purgeBatchSize,
	})
	if err != nil || len(dueIDs) == 0 {
		return 0, err
	}
	deletedIDs, err := tx.DeleteUnattachedUploads(ctx, dueIDs)
	if err != nil {
		return 0, fmt.Errorf("delete unattached uploads: %w", err)
	}
	return len(dueIDs), s.removeFilesAfterCommit(ctx, tx, deletedIDs)
}

func (s *Service) removeFilesAfterCommit(ctx context.Context, tx *postgres.Tx, ids []uuid.UUID) error {
	tx.AfterCommit(func() { s.removeStoredFiles(ids) })
	return s.scheduleFileChecks(ctx, tx.Queries, ids...)
}
