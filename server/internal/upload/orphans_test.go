package upload_test

import (
	"net/http"
	"os"
	"path"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// failUploadAtCommit leaves a file without a row, as a kill between the rename and the commit does.
func failUploadAtCommit(t *testing.T, server *apitest.Server, client *apitest.Client) {
	t.Helper()
	server.ExecSQL("ALTER TABLE uploads ADD CONSTRAINT fails_at_commit FOREIGN KEY (id) REFERENCES users INITIALLY DEFERRED")
	postPDF(client).RequireStatus(http.StatusInternalServerError)
	server.ExecSQL("ALTER TABLE uploads DROP CONSTRAINT fails_at_commit")
	require.Equal(t, 1, server.CountUploadFiles())
}

// pauseUploadAtCommit returns once an upload of client has renamed its file. resumeUpload lets it commit, and returns its URL.
func pauseUploadAtCommit(t *testing.T, server *apitest.Server, client *apitest.Client) (resumeUpload func() string) {
	t.Helper()
	// The commit checks a deferred foreign key, and so waits for the lock on the referenced row.
	server.ExecSQL("CREATE TABLE purposes (purpose upload_purpose PRIMARY KEY)")
	server.ExecSQL("INSERT INTO purposes VALUES ('attachment')")
	server.ExecSQL("ALTER TABLE uploads ADD FOREIGN KEY (purpose) REFERENCES purposes INITIALLY DEFERRED")
	tx, err := server.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = tx.Rollback(t.Context()) })
	_, err = tx.Exec(t.Context(), "SELECT FROM purposes FOR UPDATE")
	require.NoError(t, err)

	responses := make(chan *apitest.Response, 1)
	go func() { responses <- postPDF(client) }()
	require.Eventually(t, func() bool {
		entries, _ := os.ReadDir(server.Config.UploadDirectory)
		return slices.ContainsFunc(entries, func(entry os.DirEntry) bool { return !entry.IsDir() })
	}, time.Minute, 10*time.Millisecond)

	return func() string {
		require.NoError(t, tx.Rollback(t.Context()))
		return apitest.Decode[api.Upload](<-responses).URL
	}
}

func TestPurge_DeletesFileOfAnUncommittedUploadAfterAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failUploadAtCommit(t, server, server.CreateUser(api.RoleClient).Client)

	server.AdvanceTime(time.Hour)

	assert.Zero(t, server.CountUploadFiles())
}

func TestPurge_KeepsFileOfAnUploadThatARetryCommitted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient).WithHeader("Idempotency-Key", "upload-attempt-1")
	failUploadAtCommit(t, server, client)
	url := client.UploadPDF()

	server.AdvanceTime(time.Hour)

	client.Get(url).RequireStatus(http.StatusOK)
}

func TestPurge_KeepsFileOfAnUploadThatHasADueCheck(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	url := client.UploadPDF()
	// A concurrent retry that is killed before its transaction leaves this check.
	server.ExecSQL("INSERT INTO upload_file_checks SELECT id, created_at FROM uploads")

	server.AdvanceTime(time.Hour)

	client.Get(url).RequireStatus(http.StatusOK)
}

func TestPurge_KeepsFileOfACommittingUploadAfterAClockJump(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient).Client
	resumeUpload := pauseUploadAtCommit(t, server, client)

	server.AdvanceTime(time.Hour)

	client.Get(resumeUpload()).RequireStatus(http.StatusOK)
}

func TestPurge_DeletesFileThatRemainsOfADeletedUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	filePath := filepath.Join(server.Config.UploadDirectory, path.Base(client.UploadPDF()))
	deleteUserUploads(t, server, client)
	// A kill between the deletion's commit and the removal leaves the file.
	require.NoError(t, os.WriteFile(filePath, []byte(apitest.PDFContent), 0o600))

	server.AdvanceTime(time.Hour)

	assert.NoFileExists(t, filePath)
}
