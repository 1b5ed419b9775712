package account_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/mail"
)

func (f *fixture) requestReset(phone string) *apitest.Response {
	return f.anonymous.Post("/auth/reset", api.ResetRequest{Phone: phone})
}

func (f *fixture) requestResetCode(user *apitest.User) string {
	f.requestReset(user.Phone).RequireStatus(http.StatusNoContent)
	return f.readLatestCode(user.Email)
}

func (f *fixture) confirmReset(phone, code string) *apitest.Response {
	return f.anonymous.Post("/auth/reset/confirm", api.ResetConfirmation{Phone: phone, Code: code, Password: newPassword})
}

// blockingMailer does not return from Send until its channel is closed.
type blockingMailer chan struct{}

func (m blockingMailer) Send(context.Context, mail.Message) error {
	<-m
	return nil
}

func TestReset_ReplacesThePassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	f.confirmReset(user.Phone, f.requestResetCode(user)).RequireStatus(http.StatusOK)

	f.sendLogin(user.Phone, apitest.Password).RequireStatus(http.StatusUnauthorized)
	f.sendLogin(user.Phone, newPassword).RequireStatus(http.StatusOK)
}

func TestReset_RevokesOtherDevices(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	f.confirmReset(user.Phone, f.requestResetCode(user)).RequireStatus(http.StatusOK)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestReset_ClosesTheSocketsOfOtherDevices(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	socket := user.OpenSocket()

	f.confirmReset(user.Phone, f.requestResetCode(user)).RequireStatus(http.StatusOK)

	socket.RequireClosed()
}

func TestReset_CodeIsSingleUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	code := f.requestResetCode(user)
	f.confirmReset(user.Phone, code).RequireStatus(http.StatusOK)

	f.confirmReset(user.Phone, code).RequireError(http.StatusBadRequest, "code_expired")
}

func TestReset_KeepsTheCodeWhenTheRequestIsRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	code := f.requestResetCode(user)

	f.requestReset(user.Phone).RequireStatus(http.StatusNoContent)

	f.confirmReset(user.Phone, code).RequireStatus(http.StatusOK)
}

func TestReset_LiftsTheSignInLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	f.failLogins(user.Phone, 10)

	f.confirmReset(user.Phone, f.requestResetCode(user)).RequireStatus(http.StatusOK)

	f.sendLogin(user.Phone, newPassword).RequireStatus(http.StatusOK)
}

func TestReset_AnswersTheSameForAnUnknownPhoneUpToEveryLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	const unknownPhone = "0911999999"
	requireSameResponse := func(expected, actual *apitest.Response) {
		require.Equal(t, expected.Status, actual.Status)
		require.Equal(t, string(expected.Body), string(actual.Body))
	}

	for range 11 {
		requireSameResponse(f.requestReset(user.Phone), f.requestReset(unknownPhone))
		for range 6 {
			requireSameResponse(f.confirmReset(user.Phone, wrongCode), f.confirmReset(unknownPhone, wrongCode))
		}
		f.Clock.Advance(time.Minute)
	}
}

func TestReset_AnswersWithoutWaitingForSMTP(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	mailer := make(blockingMailer)
	defer close(mailer)
	f.App.Services.Accounts.Mailer = mailer

	f.requestReset(user.Phone).RequireStatus(http.StatusNoContent)
}

func TestReset_CodeDoesNotOpenTheAccountOfThePhonesNextOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	code := f.requestResetCode(user)
	nextOwner := f.CreateUser(api.RoleClient)
	f.ExecSQL("UPDATE users SET phone = NULL WHERE id = $1", user.UserID)
	f.ExecSQL("UPDATE users SET phone = $1 WHERE id = $2", user.Phone, nextOwner.UserID)

	f.confirmReset(user.Phone, code).RequireError(http.StatusBadRequest, "invalid_code")
}
