package dispatch_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestSaveDriver_SubmitsAPendingApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateUser(api.RoleDriver)

	profile := saveDriver(applicant, buildDriverInput(applicant))

	assert.Equal(t, api.VerificationStatusPending, profile.Status)
}

func TestSaveDriver_NotifiesAdmins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, applicant := server.CreateUser(api.RoleAdmin), server.CreateUser(api.RoleDriver)

	saveDriver(applicant, buildDriverInput(applicant))

	assert.Equal(t, []api.NotificationType{api.NotificationTypeApplicationSubmitted}, listNotificationTypes(admin))
}

func TestSaveDriver_RejectsABlankPlateNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateUser(api.RoleDriver)
	input := buildDriverInput(applicant)
	input.PlateNumber = "  "

	applicant.Put("/me/driver", input).RequireError(http.StatusBadRequest, "required")
}

func TestSaveDriver_RejectsAnotherUsersLicensePhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := buildDriverInput(server.CreateUser(api.RoleDriver))

	server.CreateUser(api.RoleDriver).Put("/me/driver", input).RequireStatus(http.StatusNotFound)
}

func TestSaveDriver_NewPlateNumberKeepsTheApproval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateUser(api.RoleDriver)
	input := buildDriverInput(applicant)
	setDriverStatus(server, saveDriver(applicant, input).ID, api.VerificationStatusVerified)

	input.PlateNumber = "AA 3-99999"

	assert.Equal(t, api.VerificationStatusVerified, saveDriver(applicant, input).Status)
}

func TestSaveDriver_NewLicenseNeedsApprovalAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)

	profile := saveDriver(driver.User, buildDriverInput(driver.User))

	assert.Equal(t, api.VerificationStatusPending, profile.Status)
}

func TestSaveDriver_NewLicenseUnlistsAnIndependentAmbulance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)

	saveDriver(driver.User, buildDriverInput(driver.User))

	assert.Empty(t, searchAmbulanceNames(server))
}

func TestSaveDriver_NewLicenseConflictsDuringAJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, driver := startAmbulanceJob(server, api.RideStateAssigned)

	driver.Put("/me/driver", buildDriverInput(driver.User)).RequireError(http.StatusConflict, "job_active")
}

func TestSaveDriver_ResubmitsARejectedApplication(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateUser(api.RoleDriver)
	input := buildDriverInput(applicant)
	setDriverStatus(server, saveDriver(applicant, input).ID, api.VerificationStatusRejected)

	profile := saveDriver(applicant, input)

	assert.Equal(t, api.VerificationStatusPending, profile.Status)
	assert.Nil(t, profile.StatusReason)
}

func TestApproval_ListsAnIndependentAmbulanceAsAProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	applicant := server.CreateUser(api.RoleDriver)

	setDriverStatus(server, saveDriver(applicant, buildDriverInput(applicant)).ID, api.VerificationStatusVerified)

	assert.Equal(t, []string{applicant.FullName}, searchAmbulanceNames(server))
}

func TestSuspension_FailsTheDriversRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStateAssigned)

	setDriverStatus(server, driver.DriverID, api.VerificationStatusSuspended)

	assert.Equal(t, new(api.RideFailureDriverUnavailable), request.getRide().Failure)
}

func TestSuspension_LetsTheDriversClientRetry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request, driver := startAmbulanceJob(server, api.RideStateAssigned)

	setDriverStatus(server, driver.DriverID, api.VerificationStatusSuspended)

	assert.Contains(t, request.getBooking().AllowedActions, api.BookingActionRetryRide)
}

func TestSuspension_PassesTheDriversOfferOn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.CreateOnlineDriver(ambulance, 1), server.CreateOnlineDriver(ambulance, 5)
	requestAmbulance(server)

	setDriverStatus(server, first.DriverID, api.VerificationStatusSuspended)

	assert.Len(t, second.ListOffers(), 1)
}

func buildDriverInput(user *apitest.User) api.DriverInput {
	return api.DriverInput{
		Type: ambulance, LicenseNo: "DL-20418", LicensePhotoURL: user.UploadPhoto(api.UploadPurposeLicense),
		VehicleDescription: "White Land Cruiser", PlateNumber: "AA 3-10001", City: "Addis Ababa", Lat: 9.02, Lng: 38.75,
	}
}

func saveDriver(user *apitest.User, input api.DriverInput) api.Driver {
	return apitest.Decode[api.Driver](user.Put("/me/driver", input))
}

func setDriverStatus(server *apitest.Server, driverID uuid.UUID, status api.VerificationStatus) {
	body := map[string]any{"status": status, "reason": "License checked"}
	server.CreateUser(api.RoleAdmin).Patch("/admin/drivers/"+driverID.String()+"/status", body).RequireStatus(http.StatusOK)
}
