package upload

import (
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

// temporaryFileLifetime is far longer than a running instance keeps a temporary file.
const temporaryFileLifetime = time.Hour

func (s *Service) getFilePath(id uuid.UUID) string {
	return filepath.Join(s.Directory, id.String())
}

// getTemporaryDirectory returns a subdirectory, so that a rename is atomic and the purge lists no stored file.
func (s *Service) getTemporaryDirectory() string {
	return filepath.Join(s.Directory, "tmp")
}

// writeTemporaryFile returns the path of a new file whose content has reached the disk.
func (s *Service) writeTemporaryFile(content []byte) (string, error) {
	if err := os.MkdirAll(s.getTemporaryDirectory(), 0o700); err != nil {
		return "", fmt.Errorf("create temporary directory: %w", err)
	}
	file, err := os.CreateTemp(s.getTemporaryDirectory(), "*.partial")
	if err != nil {
		return "", fmt.Errorf("create temporary file: %w", err)
	}
	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		removeFile(file.Name())
		return "", fmt.Errorf("write temporary file: %w", err)
	}
	return file.Name(), nil
}

// renameTemporaryFile also syncs the directory. A power loss could otherwise undo the rename after the row's commit.
func (s *Service) renameTemporaryFile(temporaryPath string, id uuid.UUID) error {
	if err := os.Rename(temporaryPath, s.getFilePath(id)); err != nil {
		return err
	}
	directory, err := os.Open(s.Directory)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// purgeTemporaryFiles deletes the files of instances that were killed during an upload.
func (s *Service) purgeTemporaryFiles() error {
	entries, err := os.ReadDir(s.getTemporaryDirectory())
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("list temporary files: %w", err)
	}
	for _, entry := range entries {
		// Info fails for a file that has been renamed since the listing.
		if info, err := entry.Info(); err == nil && s.Clock.Since(info.ModTime()) >= temporaryFileLifetime {
			removeFile(filepath.Join(s.getTemporaryDirectory(), entry.Name()))
		}
	}
	return nil
}

func (s *Service) removeStoredFiles(ids []uuid.UUID) {
	for _, id := range ids {
		removeFile(s.getFilePath(id))
	}
}

func removeFile(path string) {
	if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		slog.Error("remove upload file", "error", err)
	}
}
