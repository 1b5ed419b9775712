package admin_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestSetUserStatus_RequiresAReasonToSuspend(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/admin/users/" + f.server.CreateUser(api.RoleClient).UserID.String() + "/status"

	f.admin.Patch(path, api.UserStatusUpdate{Status: api.UserStatusSuspended}).RequireError(http.StatusBadRequest, "required")
}

func TestSetUserStatus_CannotDeleteAnAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.server.CreateUser(api.RoleClient)

	f.admin.PatchUserStatus(client.UserID, api.UserStatusDeleted).RequireError(http.StatusBadRequest, "invalid_status")
}

func TestSetUserStatus_RefusesTheAdminsOwnAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.PatchUserStatus(f.admin.UserID, api.UserStatusSuspended).RequireError(http.StatusConflict, "own_account")
}

func TestSetUserStatus_LeavesOneOfTwoAdminsWhoSuspendEachOther(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherAdmin := f.server.CreateUser(api.RoleAdmin)
	var requests sync.WaitGroup

	requests.Go(func() { f.admin.PatchUserStatus(otherAdmin.UserID, api.UserStatusSuspended) })
	requests.Go(func() { otherAdmin.PatchUserStatus(f.admin.UserID, api.UserStatusSuspended) })
	requests.Wait()

	actualStatuses := []api.UserStatus{getProfile(f.admin).Status, getProfile(otherAdmin).Status}
	assert.ElementsMatch(t, []api.UserStatus{api.UserStatusActive, api.UserStatusSuspended}, actualStatuses)
}

func TestReleasePhone_LetsItsOwnerRegister(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.server.CreateUser(api.RoleClient)
	f.releasePhone(client).RequireStatus(http.StatusOK)

	response := f.server.NewAnonymousClient().Post("/auth/register", api.RegisterRequest{
		Phone: client.Phone, Email: "owner@example.com", FullName: "Kebede Alemu", Password: apitest.Password,
		Role: api.RoleClient, Language: api.LanguageEn,
	})

	response.RequireStatus(http.StatusCreated)
}

func TestReleasePhone_SignsTheAccountOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.server.CreateUser(api.RoleClient)

	f.releasePhone(client).RequireStatus(http.StatusOK)

	client.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestReleasePhone_PreventsReinstatement(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.server.CreateUser(api.RoleClient)

	f.releasePhone(client).RequireStatus(http.StatusOK)

	f.admin.PatchUserStatus(client.UserID, api.UserStatusActive).RequireError(http.StatusConflict, "phone_released")
}

func TestReleasePhone_RefusesTheAdminsOwnAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.releasePhone(f.admin).RequireError(http.StatusConflict, "own_account")
}
