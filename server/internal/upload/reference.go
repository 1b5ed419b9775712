package upload

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
)

const urlPrefix = "/uploads/"

// FormatURL returns the path of an upload's authorized download.
func FormatURL(id uuid.UUID) string {
	return urlPrefix + id.String()
}

// FormatOptionalURL is FormatURL that returns nil for a nil id.
func FormatOptionalURL(id *uuid.UUID) *string {
	if id == nil {
		return nil
	}
	return new(FormatURL(*id))
}

// ResolveURLs returns the ids of urls, in order, without repeats and never nil. Each must be an upload of
// ownerUserID with one of purposes; any other gives a not-found error that names the request field.
func ResolveURLs(ctx context.Context, q *db.Queries, ownerUserID uuid.UUID, field string, urls []string, purposes ...api.UploadPurpose) ([]uuid.UUID, error) {
	ids := make([]uuid.UUID, 0, len(urls))
	if len(urls) == 0 {
		return ids, nil
	}
	errNotFound := apperror.New(apperror.KindNotFound, "upload_not_found",
		"%s must name the caller's own uploads with a purpose in %v", field, purposes).WithDetail("field", field)
	for _, url := range lo.Uniq(urls) {
		id, err := uuid.Parse(strings.TrimPrefix(url, urlPrefix))
		if err != nil || FormatURL(id) != url {
			return nil, errNotFound
		}
		ids = append(ids, id)
	}
	rows, err := q.LockOwnedUploads(ctx, db.LockOwnedUploadsParams{Ids: ids, OwnerUserID: ownerUserID})
	if err != nil {
		return nil, fmt.Errorf("lock uploads: %w", err)
	}
	if lo.CountBy(rows, func(row db.LockOwnedUploadsRow) bool { return slices.Contains(purposes, row.Purpose) }) < len(ids) {
		return nil, errNotFound
	}
	return ids, nil
}

// Index holds uploads by id.
type Index map[uuid.UUID]api.Upload

// LoadIndex reads the uploads of a whole page in one query. The caller has authorized ids.
func LoadIndex(ctx context.Context, q *db.Queries, ids []uuid.UUID) (Index, error) {
	if len(ids) == 0 {
		return Index{}, nil
	}
	rows, err := q.ListUploadsByID(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list uploads: %w", err)
	}
	return lo.SliceToMap(rows, func(row db.Upload) (uuid.UUID, api.Upload) { return row.ID, toAPIUpload(row) }), nil
}

// ListUploads returns the uploads of ids that still exist, in the order of ids and never nil.
func (index Index) ListUploads(ids []uuid.UUID) []api.Upload {
	return lo.FilterMap(ids, func(id uuid.UUID, _ int) (api.Upload, bool) {
		upload, exists := index[id]
		return upload, exists
	})
}

func toAPIUpload(row db.Upload) api.Upload {
	return api.Upload{
		ID: row.ID, URL: FormatURL(row.ID),
		ContentType: row.ContentType, FileName: row.FileName, SizeBytes: row.SizeBytes,
	}
}
