package upload_test

import (
	"net/http"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// listReaders returns who can download url, of the conversation's parties and a third party of each role.
func listReaders(server *apitest.Server, conversation apitest.Conversation, url string) []string {
	userByName := map[string]*apitest.User{
		"client":         conversation.Client,
		"provider":       conversation.Provider.User,
		"other client":   server.CreateUser(api.RoleClient),
		"other provider": server.CreateConversation(conversation.Client, api.BookingInput{}).Provider.User,
		"driver":         server.CreateUser(api.RoleDriver),
		"admin":          server.CreateUser(api.RoleAdmin),
	}
	var readers []string
	for name, user := range userByName {
		if response := user.Get(url); response.Status != http.StatusNotFound {
			response.RequireStatus(http.StatusOK)
			readers = append(readers, name)
		}
	}
	return readers
}

func attachPrescription(server *apitest.Server) (apitest.Conversation, string) {
	client := server.CreateUser(api.RoleClient)
	url := client.UploadPhoto(api.UploadPurposePrescription)
	return server.CreateConversation(client, api.BookingInput{AttachmentUrls: &[]string{url}}), url
}

func attachProviderPhotos(server *apitest.Server, provider *apitest.Provider) (licenseURL, profileURL string) {
	licenseURL, profileURL = provider.UploadPhoto(api.UploadPurposeLicense), provider.UploadPhoto(api.UploadPurposeProfile)
	server.ExecSQL("UPDATE providers SET license_upload_id = $1, photo_upload_id = $2 WHERE id = $3",
		path.Base(licenseURL), path.Base(profileURL), provider.ProviderID)
	return licenseURL, profileURL
}

func TestDownload_UnattachedFileIsVisibleToOwnerOnly(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	url := conversation.Client.UploadPhoto(api.UploadPurposeProfile)

	assert.Equal(t, []string{"client"}, listReaders(server, conversation, url))
}

func TestDownload_PrescriptionIsVisibleToBookingPartiesOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation, url := attachPrescription(server)

	assert.ElementsMatch(t, []string{"client", "provider"}, listReaders(server, conversation, url))
}

func TestDownload_MessageAttachmentIsVisibleToBookingPartiesOnly(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	url := conversation.Provider.UploadPDF()
	conversation.Provider.SendMessage(conversation.BookingID, "", url)

	assert.ElementsMatch(t, []string{"client", "provider"}, listReaders(server, conversation, url))
}

func TestDownload_LicenseIsVisibleToOwnerAndAdminsOnly(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	url, _ := attachProviderPhotos(server, conversation.Provider)

	assert.ElementsMatch(t, []string{"provider", "admin"}, listReaders(server, conversation, url))
}

func TestDownload_ProviderPhotoIsVisibleToAnyUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, url := attachProviderPhotos(server, server.CreateProvider(api.CategoryLab))

	server.CreateUser(api.RoleClient).Get(url).RequireStatus(http.StatusOK)
}

func TestDownload_BookingAttachmentIsHiddenFromIndependentAmbulanceDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver, client := server.CreateOnlineDriver(api.VehicleTypeAmbulance, 1), server.CreateUser(api.RoleClient)
	url := client.UploadPDF()
	booking := client.CreateBooking(api.BookingInput{
		Kind: api.BookingKindAmbulance, AttachmentUrls: &[]string{url},
		Pickup: &api.Place{Lat: apitest.DefaultPosition.Lat, Lng: apitest.DefaultPosition.Lng},
	})
	driver.DriveUntil(booking.Ride.ID, api.RideStateAssigned)

	driver.Get(url).RequireStatus(http.StatusNotFound)
}
