package admin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestApproveProvider_VerifiesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.createPendingProvider()

	f.decideProvider(provider, approval).RequireStatus(http.StatusOK)

	assert.Equal(t, api.VerificationStatusVerified, getProfile(provider.User).Provider.Status)
}

func TestApproveProvider_SendsAccountUpdated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.createPendingProvider()
	socket := provider.OpenSocket()

	f.decideProvider(provider, approval).RequireStatus(http.StatusOK)

	assert.Equal(t, provider.UserID, apitest.WaitForEvent[api.AccountUpdatedEvent](socket, api.EventTypeAccountUpdated).UserID)
}

func TestApproveProvider_WritesOneInboxEntryDespiteARetry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.createPendingProvider()

	f.decideProvider(provider, approval).RequireStatus(http.StatusOK)
	f.decideProvider(provider, approval).RequireStatus(http.StatusOK)

	inbox := provider.GetInbox().Items
	require.Len(t, inbox, 1)
	assert.Equal(t, api.NotificationTypeApplicationApproved, inbox[0].Type)
}

func TestApproveProvider_RefusesALicenseThatChangedAfterTheAdminSawIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.createPendingProvider()
	seen := apitest.Decode[api.ProviderPage](f.admin.Get("/admin/providers")).Items[0]
	f.server.Clock.Advance(time.Minute)
	provider.Put("/me/provider", api.ProviderInput{
		Category: seen.Category, Name: seen.Name, Lat: seen.Lat, Lng: seen.Lng, City: seen.City, AddressText: seen.AddressText,
		Phone: seen.Phone, LicenseNo: "LIC-9999", LicensePhotoURL: provider.UploadPhoto(api.UploadPurposeLicense),
	}).RequireStatus(http.StatusOK)

	response := f.decideProvider(provider, api.VerificationDecision{Status: api.VerificationStatusVerified, SubmittedAt: &seen.SubmittedAt})

	response.RequireError(http.StatusConflict, "application_changed")
}

func TestApproveProvider_DoesNotOverrideARejection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.createPendingProvider()
	f.decideProvider(provider, rejection).RequireStatus(http.StatusOK)

	f.decideProvider(provider, approval).RequireError(http.StatusConflict, "application_changed")
}

func TestApproveProvider_RefusesASuspendedApplicant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.createPendingProvider()
	f.admin.SetUserStatus(provider.UserID, api.UserStatusSuspended)

	f.decideProvider(provider, approval).RequireError(http.StatusConflict, "applicant_suspended")
}

func TestRejectProvider_ShowsTheReasonToTheApplicant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.createPendingProvider()

	f.decideProvider(provider, rejection).RequireStatus(http.StatusOK)

	assert.Equal(t, rejection.Reason, getProfile(provider.User).Provider.StatusReason)
}

func TestRejectProvider_RequiresAReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.decideProvider(f.createPendingProvider(), api.VerificationDecision{Status: api.VerificationStatusRejected, Reason: new(" ")})

	response.RequireError(http.StatusBadRequest, "required")
}

func TestSetProviderStatus_SuspendsTheAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.server.CreateProvider(api.CategoryLab)

	f.decideProvider(provider, api.VerificationDecision{Status: api.VerificationStatusSuspended, Reason: new("Fraud")}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.UserStatusSuspended, getProfile(provider.User).Status)
}

func TestSetProviderStatus_ReinstatesASuspendedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.server.CreateProvider(api.CategoryLab)
	f.admin.SetUserStatus(provider.UserID, api.UserStatusSuspended)

	f.decideProvider(provider, approval).RequireStatus(http.StatusOK)

	assert.Equal(t, api.UserStatusActive, getProfile(provider.User).Status)
}

func TestApproveDriver_LetsTheDriverGoOnline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	driver := f.createPendingDriver()

	f.decideDriver(driver, approval).RequireStatus(http.StatusOK)

	assert.True(t, driver.GoOnline(1).IsOnline)
}

func TestSetDriverStatus_RefusesAnUnknownDriver(t *testing.T) {
	t.Parallel()

	newFixture(t).decideDriver(&apitest.Driver{DriverID: uuid.New()}, approval).RequireError(http.StatusNotFound, "not_found")
}
