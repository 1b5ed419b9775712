package provider_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// fixture is a provider account with a valid application that it has not submitted.
type fixture struct {
	*apitest.Server
	owner *apitest.User
	input api.ProviderInput
}

func newFixture(t *testing.T) *fixture {
	server := apitest.NewServer(t)
	owner := server.CreateUser(api.RoleProvider)
	return &fixture{Server: server, owner: owner, input: api.ProviderInput{
		Category: api.CategoryClinic, Name: "Sheger Clinic", LicenseNo: "CL-100", LicensePhotoURL: owner.UploadPhoto(api.UploadPurposeLicense),
		Lat: 9.02, Lng: 38.75, City: "Addis Ababa", AddressText: "Beside the post office", Phone: "011 661 2345",
	}}
}

func (f *fixture) saveProvider() api.Provider {
	return apitest.Decode[api.Provider](f.owner.Put("/me/provider", f.input))
}

func (f *fixture) submitWithStatus(status api.VerificationStatus) {
	f.ExecSQL("UPDATE providers SET status = $1 WHERE id = $2", status, f.saveProvider().ID)
}

func TestGetProvider_IsNotFoundBeforeTheApplication(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.owner.Get("/me/provider").RequireError(http.StatusNotFound, "not_found")
}

func TestSaveProvider_StoresAPendingApplication(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	providerID := f.saveProvider().ID

	expectedProvider := api.Provider{
		ID: providerID, OwnerUserID: f.owner.UserID, Category: api.CategoryClinic, Name: "Sheger Clinic",
		LicenseNo: "CL-100", LicensePhotoURL: f.input.LicensePhotoURL, Lat: 9.02, Lng: 38.75, City: "Addis Ababa",
		AddressText: "Beside the post office", Phone: "+251116612345", Specialties: []api.Specialty{},
		Status: api.VerificationStatusPending, SubmittedAt: apitest.StartTime,
	}
	assert.Equal(t, expectedProvider, apitest.Decode[api.Provider](f.owner.Get("/me/provider")))
}

func TestSaveProvider_NotifiesAdminsOnceForConcurrentRetries(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.CreateUser(api.RoleAdmin)

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() { assert.Equal(t, http.StatusOK, f.owner.Put("/me/provider", f.input).Status) })
	}
	group.Wait()

	assert.Len(t, admin.GetInbox().Items, 1)
}

func TestSaveProvider_ResubmitsAfterARejection(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitWithStatus(api.VerificationStatusRejected)
	f.ExecSQL("UPDATE providers SET status_reason = 'Blurred photo'")

	resubmitted := f.saveProvider()

	assert.Equal(t, api.VerificationStatusPending, resubmitted.Status)
	assert.Nil(t, resubmitted.StatusReason)
}

func TestSaveProvider_NotifiesAdminsOfAResubmission(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitWithStatus(api.VerificationStatusRejected)
	admin := f.CreateUser(api.RoleAdmin)

	f.saveProvider()

	assert.Len(t, admin.GetInbox().Items, 1)
}

func TestSaveProvider_NeedsApprovalAgainOnlyForNewCredentials(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		change         func(*fixture)
		expectedStatus api.VerificationStatus
	}{
		"category":              {func(f *fixture) { f.input.Category = api.CategoryHospital }, api.VerificationStatusPending},
		"license number":        {func(f *fixture) { f.input.LicenseNo = "CL-200" }, api.VerificationStatusPending},
		"license photo":         {func(f *fixture) { f.input.LicensePhotoURL = f.owner.UploadPhoto(api.UploadPurposeLicense) }, api.VerificationStatusPending},
		"padded license number": {func(f *fixture) { f.input.LicenseNo += " " }, api.VerificationStatusVerified},
		"address":               {func(f *fixture) { f.input.AddressText = "Bole Road" }, api.VerificationStatusVerified},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.submitWithStatus(api.VerificationStatusVerified)

			testCase.change(f)

			assert.Equal(t, testCase.expectedStatus, f.saveProvider().Status)
		})
	}
}

func TestSaveProvider_DoesNotLiftASuspension(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitWithStatus(api.VerificationStatusSuspended)

	f.input.LicenseNo = "CL-200"

	f.owner.Put("/me/provider", f.input).RequireError(http.StatusForbidden, "account_suspended")
}

func TestSaveProvider_KeepsOmittedOptionalFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requiredInput := f.input
	f.input.Description = new("Family medicine")
	f.input.Specialties = &[]api.Specialty{api.SpecialtyPediatrics}
	f.input.PhotoURL = new(f.owner.UploadPhoto(api.UploadPurposeProfile))
	expectedProvider := f.saveProvider()

	f.input = requiredInput

	assert.Equal(t, expectedProvider, f.saveProvider())
}

func TestSaveProvider_RemovesThePhotoForAnEmptyURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.input.PhotoURL = new(f.owner.UploadPhoto(api.UploadPurposeProfile))
	require.NotNil(t, f.saveProvider().PhotoURL)

	f.input.PhotoURL = new("")

	assert.Nil(t, f.saveProvider().PhotoURL)
}

func TestSaveProvider_RejectsAnotherUsersLicensePhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.input.LicensePhotoURL = f.CreateUser(api.RoleProvider).UploadPhoto(api.UploadPurposeLicense)

	f.owner.Put("/me/provider", f.input).RequireStatus(http.StatusNotFound)
}

func TestSaveProvider_RejectsALicenseAsThePublicPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.input.PhotoURL = &f.input.LicensePhotoURL

	f.owner.Put("/me/provider", f.input).RequireStatus(http.StatusNotFound)
}

func TestSaveProvider_RejectsABlankName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.input.Name = " "

	f.owner.Put("/me/provider", f.input).RequireError(http.StatusBadRequest, "required")
}

func TestSaveProvider_MakesANewNameSearchable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitWithStatus(api.VerificationStatusVerified)

	f.input.Name = "Entoto Clinic"
	f.saveProvider()

	results := apitest.Decode[api.ProviderSummaryPage](f.CreateUser(api.RoleClient).Get("/providers/search?q=entoto&lat=9.02&lng=38.75"))
	assert.Len(t, results.Items, 1)
}
