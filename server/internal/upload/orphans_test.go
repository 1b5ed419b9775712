package upload_test

import (
	"net/http"
	"os"
	"path"
	"path/filepath"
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
