package upload

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
)

const (
	rateLimitWindow     = 10 * time.Minute
	maxUploadsPerWindow = 60
)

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
	if err := s.checkRateLimit(ctx, userID); err != nil {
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

// checkRateLimit counts rows in PostgreSQL, so that the limit holds across instances.
func (s *Service) checkRateLimit(ctx context.Context, userID uuid.UUID) error {
	uploadCount, err := s.DB.CountRecentUploads(ctx, db.CountRecentUploadsParams{
		OwnerUserID: userID, Since: s.Clock.Now().Add(-rateLimitWindow),
	})
	if err != nil {
		return fmt.Errorf("count recent uploads: %w", err)
	}
	if uploadCount >= maxUploadsPerWindow {
		return apperror.New(apperror.KindRateLimited, "rate_limited",
			"at most %d uploads are allowed in %.0f min", maxUploadsPerWindow, rateLimitWindow.Minutes())
	}
	return nil
}

// storeUpload renames a complete file into position before its row commits, so a row always has a whole
// file. Of concurrent retries, only the one that inserts the row renames its file.
func (s *Service) storeUpload(ctx context.Context, content []byte, params db.InsertUploadParams) (db.Upload, error) {
	temporaryFile, err := os.CreateTemp(s.Directory, "*.partial")
	if err != nil {
		return db.Upload{}, fmt.Errorf("create upload file: %w", err)
	}
	defer removeFile(temporaryFile.Name())
	_, err = temporaryFile.Write(content)
	if err := errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err != nil {
		return db.Upload{}, fmt.Errorf("write upload file: %w", err)
	}
	// A disconnect between the rename and the commit would leave a file without a row.
	ctx = context.WithoutCancel(ctx)
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (db.Upload, error) {
		row, err := tx.InsertUpload(ctx, params)
		if postgres.IsNoRows(err) {
			return tx.GetUpload(ctx, params.ID)
		}
		if err != nil {
			return db.Upload{}, fmt.Errorf("insert upload: %w", err)
		}
		return row, os.Rename(temporaryFile.Name(), s.getFilePath(row.ID))
	})
}
