package upload_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/upload"
)

const day = 24 * time.Hour

func deleteUserUploads(t *testing.T, server *apitest.Server, user *apitest.User) {
	t.Helper()
	require.NoError(t, server.DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		return server.App.Services.Uploads.DeleteUserUploads(t.Context(), tx, user.UserID)
	}))
}

func TestPurge_KeepsUnattachedUploadForADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser(api.RoleClient).UploadPDF()

	server.AdvanceTime(day - time.Second)

	assert.Equal(t, 1, server.CountUploadFiles())
}

func TestPurge_DeletesUnattachedUploadAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	url := client.UploadPDF()

	server.AdvanceTime(day)

	client.Get(url).RequireStatus(http.StatusNotFound)
	assert.Zero(t, server.CountUploadFiles())
}

func TestPurge_KeepsAttachedUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation, _ := attachPrescription(server)
	attachProviderPhotos(server, conversation.Provider)
	conversation.Provider.SendMessage(conversation.BookingID, "", conversation.Provider.UploadPDF())

	server.AdvanceTime(day)

	assert.Equal(t, 4, server.CountUploadFiles())
}

func TestPurge_DeletesReplacedPhotoWithinAWeek(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	provider := server.CreateProvider(api.CategoryLab)
	_, replacedURL := attachProviderPhotos(server, provider)
	server.AdvanceTime(day)
	attachProviderPhotos(server, provider)

	server.AdvanceTime(7 * day)

	provider.Get(replacedURL).RequireStatus(http.StatusNotFound)
}

func TestPurge_SkipsUploadThatIsBeingAttached(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	urls := []string{client.UploadPDF()}

	require.NoError(t, server.DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		_, err := upload.ResolveURLs(t.Context(), tx.Queries, client.UserID, "attachmentUrls", urls, api.UploadPurposeAttachment)
		server.AdvanceTime(day)
		return err
	}))

	assert.Equal(t, 1, server.CountUploadFiles())
}

// writeTemporaryFile returns the path of a file such as a killed instance leaves.
func writeTemporaryFile(t *testing.T, server *apitest.Server) string {
	t.Helper()
	path := filepath.Join(server.Config.UploadDirectory, "tmp", "1.partial")
	require.NoError(t, os.Mkdir(filepath.Dir(path), 0o700))
	require.NoError(t, os.WriteFile(path, []byte(apitest.PDFContent), 0o600))
	require.NoError(t, os.Chtimes(path, time.Time{}, server.Clock.Now()))
	return path
}

func TestPurge_KeepsTemporaryFileForAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := writeTemporaryFile(t, server)

	server.AdvanceTime(time.Hour - time.Second)

	assert.FileExists(t, path)
}

func TestPurge_DeletesTemporaryFileAfterAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	path := writeTemporaryFile(t, server)

	server.AdvanceTime(time.Hour)

	assert.NoFileExists(t, path)
}

func TestDeleteUserUploads_ErasesClientFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation, _ := attachPrescription(server)
	conversation.Client.SendMessage(conversation.BookingID, "", conversation.Client.UploadPDF())

	deleteUserUploads(t, server, conversation.Client)

	assert.Zero(t, server.CountUploadFiles())
}

func TestDeleteUserUploads_KeepsOnlyWhatProviderSent(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	attachProviderPhotos(server, conversation.Provider)
	resultURL := conversation.Provider.UploadPDF()
	conversation.Provider.SendMessage(conversation.BookingID, "", resultURL)

	deleteUserUploads(t, server, conversation.Provider.User)

	conversation.Client.Get(resultURL).RequireStatus(http.StatusOK)
	assert.Equal(t, 1, server.CountUploadFiles())
}
