package upload

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/ratelimit"
)

var uploadLimit = ratelimit.Limit{Name: "uploads", MaxAttempts: 60, Window: 10 * time.Minute, ErrorCode: "rate_limited"}

// Input is a file as its sender named it.
type Input struct {
	Purpose  api.UploadPurpose
	FileName string
	Content  []byte
}

// Create stores input for userID. A retry with the same idempotencyKey returns the first upload.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, input Input, idempotencyKey *string) (api.Upload, error) {
	if !input.Purpose.Valid() {
		return api.Upload{}, apperror.Invalid("invalid_request", "purpose", "purpose must be license, prescription, attachment or profile")
	}
	id := idempotency.DeriveID(userID, idempotencyKey)
	if existing, err := s.DB.GetUpload(ctx, id); !postgres.IsNoRows(err) {
		return toAPIUpload(existing), err
	}
	if err := s.Limiter.CountAttempt(ctx, s.DB.Queries, uploadLimit, userID.String()); err != nil {
		return api.Upload{}, err
	}
	file, err := normalizeContent(ctx, input.Content, input.Purpose)
	if err != nil {
		return api.Upload{}, err
	}
	now := s.Clock.Now()
	row, err := s.storeUpload(ctx, file.content, db.InsertUploadParams{
		ID: id, OwnerUserID: userID, Purpose: input.Purpose,
		ContentType: file.contentType, FileName: normalizeFileName(input.FileName, file.contentType), SizeBytes: len(file.content),
		CreatedAt: now, PurgeAt: now.Add(unattachedLifetime),
	})
	return toAPIUpload(row), err
}

// storeUpload renames a complete file into position before its row commits, so a row always has a whole
// file. Of concurrent retries, only the one that inserts the row renames its file.
func (s *Service) storeUpload(ctx context.Context, content []byte, params db.InsertUploadParams) (db.Upload, error) {
	temporaryPath, err := s.writeTemporaryFile(content)
	if err != nil {
		return db.Upload{}, err
	}
	defer removeFile(temporaryPath)
	if err := s.scheduleFileChecks(ctx, s.DB.Queries, params.ID); err != nil {
		return db.Upload{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (db.Upload, error) {
		// This locks the check, so that no purge removes the file before the commit. A rollback restores the check.
		if err := tx.CancelUploadFileCheck(ctx, params.ID); err != nil {
			return db.Upload{}, fmt.Errorf("cancel file check: %w", err)
		}
		row, err := tx.InsertUpload(ctx, params)
		if postgres.IsNoRows(err) {
			return tx.GetUpload(ctx, params.ID)
		}
		if err != nil {
			return db.Upload{}, fmt.Errorf("insert upload: %w", err)
		}
		return row, s.renameTemporaryFile(temporaryPath, row.ID)
	})
}
