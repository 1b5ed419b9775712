package upload

import (
	"context"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// Open returns an upload and its content, which the caller closes. Besides its owner, a license is visible to
// admins, a provider's photo to every user, and a file of a booking or message to that booking's client and
// provider. For anyone else it is not found.
func (s *Service) Open(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.Upload, io.ReadCloser, error) {
	row, err := s.DB.GetVisibleUpload(ctx, db.GetVisibleUploadParams{
		ID: id, UserID: principal.UserID, ProviderID: principal.ProviderID, IsAdmin: principal.Role == api.RoleAdmin,
	})
	if err != nil {
		return api.Upload{}, nil, postgres.MapNotFound(err, "upload")
	}
	file, err := os.Open(s.getFilePath(id))
	if err != nil {
		return api.Upload{}, nil, fmt.Errorf("open upload file: %w", err)
	}
	return toAPIUpload(row), file, nil
}
