package account_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const (
	newPassword = "battery staple"
	// wrongCode has seven digits, so that it never equals a generated code.
	wrongCode = "0000000"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// fixture is a server with a signed-out client.
type fixture struct {
	*apitest.Server
	anonymous *apitest.Client
	t         *testing.T
}

func newFixture(t *testing.T) *fixture {
	server := apitest.NewServer(t)
	return &fixture{Server: server, anonymous: server.NewAnonymousClient(), t: t}
}

func buildRegisterRequest() api.RegisterRequest {
	return api.RegisterRequest{
		Phone: "0911234567", Email: "hana@example.com", FullName: "Hana Tesfaye",
		Password: apitest.Password, Role: api.RoleClient, Language: api.LanguageEn,
	}
}

func (f *fixture) readLatestCode(email string) string {
	f.t.Helper()
	f.App.Services.Accounts.WaitForEmails()
	messages := f.Mailbox.ListMessages(email)
	require.NotEmpty(f.t, messages)
	return codePattern.FindString(messages[len(messages)-1].Body)
}

// startRegistration returns the request that would verify the registration.
func (f *fixture) startRegistration(request api.RegisterRequest) api.VerifyRequest {
	f.t.Helper()
	registration := apitest.Decode[api.Registration](f.anonymous.Post("/auth/register", request))
	return api.VerifyRequest{RegistrationID: registration.RegistrationID, Code: f.readLatestCode(request.Email)}
}

func (f *fixture) verifyCode(verification api.VerifyRequest) *apitest.Response {
	return f.anonymous.Post("/auth/verify", verification)
}

func (f *fixture) verifyWrongCode(verification api.VerifyRequest) *apitest.Response {
	verification.Code = wrongCode
	return f.verifyCode(verification)
}

func (f *fixture) resendCode(verification api.VerifyRequest) *apitest.Response {
	return f.anonymous.Post("/auth/resend", api.Registration{RegistrationID: verification.RegistrationID})
}

func (f *fixture) sendLogin(phone, password string) *apitest.Response {
	return f.anonymous.Post("/auth/login", api.LoginRequest{Phone: phone, Password: password})
}

// startSession signs user in on another device.
func (f *fixture) startSession(user *apitest.User) api.Session {
	f.t.Helper()
	return apitest.Decode[api.Session](f.sendLogin(user.Phone, apitest.Password))
}

func (f *fixture) getProfile(session api.Session) *apitest.Response {
	return f.anonymous.WithHeader("Authorization", "Bearer "+session.AccessToken).Get("/me")
}

func (f *fixture) countRows(table string) int {
	f.t.Helper()
	var rowCount int
	require.NoError(f.t, f.DB.Pool.QueryRow(f.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

// countErrorCodes counts the responses by error code, and the successful ones under the empty string.
func countErrorCodes(t *testing.T, responses []*apitest.Response) map[string]int {
	counts := map[string]int{}
	for _, response := range responses {
		var body api.Error
		if response.Status >= http.StatusBadRequest {
			require.NoError(t, json.Unmarshal(response.Body, &body))
		}
		counts[body.Code]++
	}
	return counts
}
