package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const newEmail = "new@example.com"

func changePassword(user *apitest.User, currentPassword string) *apitest.Response {
	return user.Put("/me/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func requestEmailChange(user *apitest.User, currentPassword string) *apitest.Response {
	return user.Post("/me/email", api.EmailChange{CurrentPassword: currentPassword, Email: newEmail})
}

func (f *fixture) changeEmail(user *apitest.User) api.User {
	requestEmailChange(user, apitest.Password).RequireStatus(http.StatusNoContent)
	return apitest.Decode[api.User](user.Post("/me/email/confirm", api.EmailConfirmation{Code: f.readLatestCode(newEmail)}))
}

func TestChangePassword_ReplacesThePassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	changePassword(user, apitest.Password).RequireStatus(http.StatusNoContent)

	f.sendLogin(user.Phone, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePassword_NeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	changePassword(user, "wrong password").RequireError(http.StatusBadRequest, "wrong_password")
}

func TestChangePassword_LimitsWrongPasswords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	for range 10 {
		changePassword(user, "wrong password")
	}

	changePassword(user, apitest.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestChangePassword_RevokesOnlyOtherDevices(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	otherSession := f.startSession(user)

	changePassword(user, apitest.Password).RequireStatus(http.StatusNoContent)

	f.refreshSession(otherSession).RequireStatus(http.StatusUnauthorized)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestChangeEmail_SwitchesToTheConfirmedAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	assert.Equal(t, newEmail, f.changeEmail(user).Email)
}

func TestChangeEmail_NeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	requestEmailChange(user, "wrong password").RequireError(http.StatusBadRequest, "wrong_password")
}

func TestChangeEmail_KeepsTheAddressAfterAWrongCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	requestEmailChange(user, apitest.Password).RequireStatus(http.StatusNoContent)

	user.Post("/me/email/confirm", api.EmailConfirmation{Code: wrongCode}).RequireError(http.StatusBadRequest, "invalid_code")

	assert.Equal(t, user.Email, apitest.Decode[api.User](user.Get("/me")).Email)
}

func TestChangeEmail_RevokesOnlyOtherDevices(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	otherSession := f.startSession(user)

	f.changeEmail(user)

	f.getProfile(otherSession).RequireStatus(http.StatusUnauthorized)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestChangeEmail_VoidsAResetCodeSentToThePreviousAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	resetCode := f.requestResetCode(user)

	f.changeEmail(user)

	f.confirmReset(user.Phone, resetCode).RequireError(http.StatusBadRequest, "code_expired")
}
