package accountlifecycle_test

import (
	"fmt"
	"net/http"
	"path"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/db"
)

// sendPhoto returns the URL of a photo that sender has attached to a message.
func sendPhoto(sender *apitest.User, bookingID uuid.UUID) string {
	url := sender.UploadPhoto(api.UploadPurposeAttachment)
	sender.SendMessage(bookingID, personalText, url)
	return url
}

func setPersonalName(user *apitest.User) {
	user.Patch("/me", api.UserUpdate{FullName: new(personalText)}).RequireStatus(http.StatusOK)
}

func (f fixture) storeClientRecords() {
	address := api.AddressInput{Label: personalText, Text: personalText, Lat: personalPlace.Lat, Lng: personalPlace.Lng}
	f.client.Post("/me/addresses", address).RequireStatus(http.StatusCreated)
	f.client.ReportProvider(f.pharmacy, personalText)
	reviewPath := apitest.FormatBookingPath(f.createOrder(api.BookingStateCompleted)) + "/review"
	f.client.Post(reviewPath, api.ReviewInput{Stars: 1, Text: new(personalText)}).RequireStatus(http.StatusCreated)
}

func (f fixture) storeRejectedTourismRequest() {
	member := apitest.Decode[api.FamilyMember](f.client.Post("/me/family-members", api.FamilyMemberInput{
		Name: personalText, BirthDate: types.Date{Time: apitest.StartTime.AddDate(-6, 0, 0)}, Sex: api.SexFemale,
	}))
	agency := f.server.CreateProvider(api.CategoryTourism)
	travelDate := &types.Date{Time: apitest.StartTime.AddDate(0, 1, 0)}
	booking := f.client.CreateBooking(api.BookingInput{
		Kind: api.BookingKindTourism, ProviderID: &agency.ProviderID, PatientID: &member.ID, Notes: new(personalText),
		DestinationFacility: new(personalText), Treatment: new(personalText),
		TravelStartDate: travelDate, TravelEndDate: travelDate, PartySize: new(2),
	})
	sendPhoto(f.client, booking.ID)
	sendPhoto(agency.User, booking.ID)
	rejection := api.BookingStateChange{State: api.BookingStateRejected, Reason: new(personalText)}
	agency.Patch(apitest.FormatBookingPath(booking.ID)+"/state", rejection).RequireStatus(http.StatusOK)
}

func (f fixture) assertErased(values ...string) {
	f.t.Helper()
	for _, value := range values {
		assert.Empty(f.t, f.listTablesContaining(value), "tables that hold %q", value)
	}
}

func (f fixture) getFilePath(uploadURL string) string {
	return filepath.Join(f.server.Config.UploadDirectory, path.Base(uploadURL))
}

func TestDelete_RequiresThePassword(t *testing.T) {
	t.Parallel()

	requestDeletion(newFixture(t).client, "another password").RequireError(http.StatusBadRequest, "wrong_password")
}

func TestDelete_RefusesTheLastAdmin(t *testing.T) {
	t.Parallel()

	requestDeletion(newFixture(t).admin, apitest.Password).RequireError(http.StatusConflict, "last_admin")
}

func TestDelete_SignsOutASuspendedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.admin.SetUserStatus(f.client.UserID, api.UserStatusSuspended)

	deleteAccount(f.client)

	f.client.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDelete_CancelsEveryOpenBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingIDs := []uuid.UUID{
		f.createOrder(api.BookingStateRequested), f.createOrder(api.BookingStateAccepted), f.createOrder(api.BookingStateInProgress),
	}

	deleteAccount(f.client)

	for _, id := range bookingIDs {
		assert.Equal(t, api.BookingStateCancelled, f.pharmacy.GetBooking(id).State)
	}
}

func TestDelete_LeavesNoPersonalValueOfAClientInAnyTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setPersonalName(f.client)
	f.storeClientRecords()
	f.storeRejectedTourismRequest()
	f.startAmbulanceRide(f.server.CreateOnlineDriver(api.VehicleTypeAmbulance, 1), personalPlace, api.RideStateDelivered)

	deleteAccount(f.client)

	f.assertErased(personalText, f.client.Phone, f.client.Email, fmt.Sprint(personalPlace.Lat))
}

func TestDelete_LeavesNoPersonalValueOfADriverInAnyTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	driver := &apitest.Driver{User: f.server.CreateUser(api.RoleDriver)}
	setPersonalName(driver.User)
	application := apitest.Decode[api.Driver](driver.Put("/me/driver", api.DriverInput{
		Type: api.VehicleTypeAmbulance, LicenseNo: personalText, LicensePhotoURL: driver.UploadPhoto(api.UploadPurposeLicense),
		VehicleDescription: personalText, PlateNumber: personalText, City: "Addis Ababa", Lat: personalPlace.Lat, Lng: personalPlace.Lng,
	}))
	approval := api.VerificationDecision{Status: api.VerificationStatusVerified}
	f.admin.Patch("/admin/drivers/"+application.ID.String()+"/status", approval).RequireStatus(http.StatusOK)
	driver.GoOnline(1)
	f.startAmbulanceRide(driver, api.Place{Lat: 9.02, Lng: 38.75, Text: "Piassa"}, api.RideStateDelivered)
	f.client.Post("/reports", api.ReportInput{DriverID: &application.ID, Reason: "Speeding"}).RequireStatus(http.StatusCreated)

	deleteAccount(driver.User)

	f.assertErased(personalText, driver.Phone, driver.Email, fmt.Sprint(personalPlace.Lat))
}

func TestDelete_LeavesNoPersonalValueOfAProviderInAnyTable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setPersonalName(f.pharmacy.User)
	provider := apitest.Decode[api.Provider](f.pharmacy.Get("/me/provider"))
	f.admin.SetUserStatus(f.pharmacy.UserID, api.UserStatusSuspended)

	deleteAccount(f.pharmacy.User)

	f.assertErased(personalText, f.pharmacy.Phone, f.pharmacy.Email, provider.LicenseNo, provider.AddressText, apitest.SuspensionReason)
}

func TestDelete_ErasesAnUnverifiedRegistrationOfTheSamePhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.server.DB.InsertRegistration(t.Context(), db.InsertRegistrationParams{
		ID: uuid.New(), Phone: f.client.Phone, FullName: personalText, Role: api.RoleClient, Language: api.LanguageEn,
		ExpiresAt: apitest.StartTime.Add(time.Hour),
	}))

	deleteAccount(f.client)

	f.assertErased(personalText, f.client.Phone)
}

func TestDelete_KeepsAnErasedAmbulanceBookingReadable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	operator, driver := f.server.CreateProvider(api.CategoryAmbulance), f.server.CreateOnlineDriver(api.VehicleTypeAmbulance, 1)
	driver.JoinFleet(operator)
	booking := f.startAmbulanceRide(driver, personalPlace, api.RideStateDelivered)

	deleteAccount(f.client)

	assert.Equal(t, api.BookingStateCompleted, operator.GetBooking(booking.ID).State)
}

func TestDelete_KeepsAClientsRideInTheDriversHistory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	driver := f.server.CreateOnlineDriver(api.VehicleTypeAmbulance, 1)
	f.startAmbulanceRide(driver, personalPlace, api.RideStateDelivered)

	deleteAccount(f.client)

	assert.Len(t, driver.ListJobs(api.JobTabPast), 1)
}

func TestDelete_RemovesTheClientsReviewsFromRatings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeClientRecords()

	deleteAccount(f.client)

	assert.Zero(t, apitest.Decode[api.Provider](f.pharmacy.Get("/me/provider")).RatingCount)
}

func TestDelete_RemovesTheFilesThatAClientSentAndReceived(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createOrder(api.BookingStateCompleted)
	sentFile, receivedFile := f.getFilePath(sendPhoto(f.client, bookingID)), f.getFilePath(sendPhoto(f.pharmacy.User, bookingID))
	assert.FileExists(t, sentFile)

	deleteAccount(f.client)
	f.server.AdvanceTime(time.Second)

	assert.NoFileExists(t, sentFile)
	assert.NoFileExists(t, receivedFile)
}

func TestDelete_KeepsTheAttachmentsThatAProviderSent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	resultURL := sendPhoto(f.pharmacy.User, f.createOrder(api.BookingStateCompleted))

	deleteAccount(f.pharmacy.User)

	f.client.Get(resultURL).RequireStatus(http.StatusOK)
}
