package upload_test

import (
	"net/http"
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

	assert.Equal(t, 1, countFiles(t, server))
}

func TestPurge_DeletesUnattachedUploadAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	url := client.UploadPDF()

	server.AdvanceTime(day)

	client.Get(url).RequireStatus(http.StatusNotFound)
	assert.Zero(t, countFiles(t, server))
}

func TestPurge_KeepsAttachedUploads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation, _ := attachPrescription(server)
	attachProviderPhotos(server, conversation.Provider)
	conversation.Provider.SendMessage(conversation.BookingID, "", conversation.Provider.UploadPDF())

	server.AdvanceTime(day)

	assert.Equal(t, 4, countFiles(t, server))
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

	assert.Equal(t, 1, countFiles(t, server))
}

func TestDeleteUserUploads_ErasesClientFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation, _ := attachPrescription(server)
	conversation.Client.SendMessage(conversation.BookingID, "", conversation.Client.UploadPDF())

	deleteUserUploads(t, server, conversation.Client)

	assert.Zero(t, countFiles(t, server))
}

func TestDeleteUserUploads_KeepsOnlyWhatProviderSent(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	attachProviderPhotos(server, conversation.Provider)
	resultURL := conversation.Provider.UploadPDF()
	conversation.Provider.SendMessage(conversation.BookingID, "", resultURL)

	deleteUserUploads(t, server, conversation.Provider.User)

	conversation.Client.Get(resultURL).RequireStatus(http.StatusOK)
	assert.Equal(t, 1, countFiles(t, server))
}
