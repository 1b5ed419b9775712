package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/postgres"
)

func TestUpdateMe_KeepsOmittedFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	expectedUser := apitest.Decode[api.User](user.Get("/me"))
	expectedUser.Language = api.LanguageOm

	actualUser := apitest.Decode[api.User](user.Patch("/me", api.UserUpdate{Language: new(api.LanguageOm)}))

	assert.Equal(t, expectedUser, actualUser)
}

func TestUpdateMe_RejectsABlankName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	user.Patch("/me", api.UserUpdate{FullName: new(" ")}).RequireError(http.StatusBadRequest, "required")
}

func TestUpdateMe_RenamesAnIndependentAmbulanceInSearch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	driver := f.CreateDriver(api.VehicleTypeAmbulance)

	driver.Patch("/me", api.UserUpdate{FullName: new("Tolosa Gudeta")}).RequireStatus(http.StatusOK)

	results := apitest.Decode[api.ProviderSummaryPage](f.anonymous.Get("/providers/search?q=tolosa")).Items
	require.Len(t, results, 1)
	assert.Equal(t, "Tolosa Gudeta", results[0].Name)
}

func TestUpdateMe_KeepsTheNameOfABusiness(t *testing.T) {
	t.Parallel()
	clinic := newFixture(t).CreateProvider(api.CategoryClinic)

	owner := apitest.Decode[api.User](clinic.Patch("/me", api.UserUpdate{FullName: new("Tolosa Gudeta")}))

	assert.Equal(t, clinic.Name, owner.Provider.Name)
}

func TestGetMe_IncludesTheProvidersStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	clinic := f.CreateProvider(api.CategoryClinic, apitest.WithStatus(api.VerificationStatusPending))

	assert.Equal(t, api.VerificationStatusPending, apitest.Decode[api.User](clinic.Get("/me")).Provider.Status)
}

func TestGetMe_OmitsTheProviderThatADriverOwns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	owner := f.CreateProvider(api.CategoryAmbulance)
	f.ExecSQL("UPDATE users SET role = 'driver' WHERE id = $1", owner.UserID)

	assert.Nil(t, apitest.Decode[api.User](owner.Get("/me")).Provider)
}

func TestEraseUser_LeavesNoPersonalData(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	user.CreateFamilyMember()
	createAddress(user)
	f.requestResetCode(user)

	require.NoError(t, f.DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		return f.App.Services.Accounts.EraseUser(t.Context(), tx, user.UserID)
	}))

	for _, table := range []string{"family_members", "addresses", "verification_codes", "sessions"} {
		assert.Zero(t, f.countRows(table), table)
	}
	erased, err := f.DB.GetAccount(t.Context(), user.UserID)
	require.NoError(t, err)
	assert.Nil(t, erased.Phone)
	assert.Empty(t, erased.Email+erased.FullName+erased.PasswordHash)
}
