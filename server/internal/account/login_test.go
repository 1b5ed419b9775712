package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func (f *fixture) failLogins(phone string, attemptCount int) {
	for range attemptCount {
		f.sendLogin(phone, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

func TestLogin_AnswersTheSameForEveryWrongDetail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	for _, phoneNumber := range []string{user.Phone, "0911999999", "12"} {
		body := f.sendLogin(phoneNumber, "wrong password").RequireError(http.StatusUnauthorized, "invalid_credentials")

		assert.Equal(t, "Phone or password incorrect", body.Message)
	}
}

func TestLogin_DoesNotIgnoreBytesAfterThe72nd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := buildRegisterRequest()
	request.Password = strings.Repeat("ሀ", 24)
	f.verifyCode(f.startRegistration(request)).RequireStatus(http.StatusOK)

	f.sendLogin(request.Phone, request.Password+"x").RequireStatus(http.StatusUnauthorized)
	f.sendLogin(request.Phone, request.Password).RequireStatus(http.StatusOK)
}

func TestLogin_ReturnsTheReasonToASuspendedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	f.ExecSQL("UPDATE users SET status = 'suspended', status_reason = 'Abuse'")

	assert.Equal(t, new("Abuse"), f.startSession(user).User.StatusReason)
}

func TestLogin_ComparesOnlyTenOfManyConcurrentPasswords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	responses := parallel.Times(25, func(int) *apitest.Response { return f.sendLogin(user.Phone, "wrong password") })

	assert.Equal(t, map[string]int{"invalid_credentials": 10, "rate_limited": 15}, countErrorCodes(t, responses))
}

func TestLogin_LimitLastsFifteenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	f.failLogins(user.Phone, 10)
	f.sendLogin(user.Phone, apitest.Password).RequireError(http.StatusTooManyRequests, "rate_limited")

	f.Clock.Advance(15 * time.Minute)

	f.sendLogin(user.Phone, apitest.Password).RequireStatus(http.StatusOK)
}

func TestLogin_LimitDoesNotAffectAnotherPhoneAtTheSameIPAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	f.failLogins("0911999999", 10)

	f.sendLogin(user.Phone, apitest.Password).RequireStatus(http.StatusOK)
}

func TestLogin_ClearsFailedAttemptsOnSuccess(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	f.failLogins(user.Phone, 9)
	f.startSession(user)

	f.sendLogin(user.Phone, apitest.Password).RequireStatus(http.StatusOK)
}
