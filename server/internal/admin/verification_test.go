package admin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestListProviders_PagesPendingApplicationsOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.CreateProvider(api.CategoryLab)
	older := f.createPendingProvider()
	f.server.Clock.Advance(time.Hour)
	newer := f.createPendingProvider()

	firstPage := apitest.Decode[api.ProviderPage](f.admin.Get("/admin/providers?limit=1"))
	secondPage := apitest.Decode[api.ProviderPage](f.admin.Get("/admin/providers?cursor=" + *firstPage.NextCursor))

	actualIDs := lo.Map(append(firstPage.Items, secondPage.Items...), func(item api.Provider, _ int) uuid.UUID { return item.ID })
	assert.Equal(t, []uuid.UUID{older.ProviderID, newer.ProviderID}, actualIDs)
}

func TestListProviders_CountsOnlyActiveAccounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPendingProvider()
	f.admin.SetUserStatus(f.createPendingProvider().UserID, api.UserStatusSuspended)

	assert.Equal(t, 1, apitest.Decode[api.ProviderPage](f.admin.Get("/admin/providers")).TotalCount)
}

func TestListDrivers_ListsPendingApplicationsOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.CreateDriver(api.VehicleTypeTaxi)
	expectedIDs := lo.Times(5, func(int) uuid.UUID {
		f.server.Clock.Advance(time.Hour)
		return f.createPendingDriver().DriverID
	})

	page := apitest.Decode[api.DriverPage](f.admin.Get("/admin/drivers"))

	assert.Equal(t, expectedIDs, lo.Map(page.Items, func(item api.Driver, _ int) uuid.UUID { return item.ID }))
}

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

	inbox := apitest.Decode[api.NotificationPage](provider.Get("/me/notifications")).Items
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
