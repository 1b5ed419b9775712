package account_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/mail"
)

type failingMailer struct{ err error }

func (m failingMailer) Send(context.Context, mail.Message) error { return m.err }

// exhaustCode enters five wrong codes, requests a new one and returns the request that holds it.
func (f *fixture) exhaustCode(verification api.VerifyRequest) api.VerifyRequest {
	for range 5 {
		f.verifyWrongCode(verification).RequireError(http.StatusBadRequest, "invalid_code")
	}
	f.Clock.Advance(time.Minute)
	f.resendCode(verification).RequireStatus(http.StatusNoContent)
	verification.Code = f.readLatestCode(buildRegisterRequest().Email)
	return verification
}

func TestCode_IsRedeemedOnceByConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())

	responses := parallel.Times(10, func(int) *apitest.Response { return f.verifyCode(verification) })

	assert.Equal(t, 1, countErrorCodes(t, responses)[""])
}

func TestCode_IsAcceptedWithPastedWhitespace(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())

	verification.Code = verification.Code[:3] + " " + verification.Code[3:] + "\n"

	f.verifyCode(verification).RequireStatus(http.StatusOK)
}

func TestCode_IsStoredHashed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())

	var storedCode []byte
	require.NoError(t, f.DB.Pool.QueryRow(t.Context(), "SELECT code_hash FROM verification_codes").Scan(&storedCode))

	assert.NotContains(t, string(storedCode), verification.Code)
}

func TestCode_ExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())

	f.Clock.Advance(10 * time.Minute)

	f.verifyCode(verification).RequireError(http.StatusBadRequest, "code_expired")
}

func TestCode_IsAcceptedAfterFourWrongAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())
	for range 4 {
		f.verifyWrongCode(verification)
	}

	f.verifyCode(verification).RequireStatus(http.StatusOK)
}

func TestCode_IsVoidAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())
	for range 5 {
		f.verifyWrongCode(verification)
	}

	f.verifyCode(verification).RequireError(http.StatusBadRequest, "code_expired")
}

func TestCode_ComparesOnlyFiveOfManyConcurrentAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())

	responses := parallel.Times(30, func(int) *apitest.Response { return f.verifyWrongCode(verification) })

	assert.Equal(t, map[string]int{"invalid_code": 5, "code_expired": 25}, countErrorCodes(t, responses))
}

func TestCode_IsRefusedAfterTenWrongAttemptsAcrossResends(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	verification := f.exhaustCode(f.exhaustCode(f.startRegistration(buildRegisterRequest())))

	f.verifyCode(verification).RequireError(http.StatusTooManyRequests, "too_many_wrong_codes")
}

func TestCode_DailyLimitEndsAfterADay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.exhaustCode(f.exhaustCode(f.startRegistration(buildRegisterRequest())))

	f.Clock.Advance(24 * time.Hour)

	f.verifyCode(f.startRegistration(buildRegisterRequest())).RequireStatus(http.StatusOK)
}

func TestCode_DailyLimitOfAnotherRegistrantDoesNotBlockThePhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.exhaustCode(f.exhaustCode(f.startRegistration(buildRegisterRequest())))
	ownerRequest := buildRegisterRequest()
	ownerRequest.Email = "owner@example.com"

	f.verifyCode(f.startRegistration(ownerRequest)).RequireStatus(http.StatusOK)
}

func TestResend_IsRefusedWithinSixtySeconds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())

	f.Clock.Advance(59 * time.Second)

	f.resendCode(verification).RequireError(http.StatusTooManyRequests, "resend_too_soon")
}

func TestResend_CanBeRetriedAtOnceAfterAnSMTPFailure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())
	f.Clock.Advance(time.Minute)
	f.App.Services.Accounts.Mailer = failingMailer{errors.New("connection refused")}
	f.resendCode(verification).RequireError(http.StatusServiceUnavailable, "email_failed")

	f.App.Services.Accounts.Mailer = f.Mailbox

	f.resendCode(verification).RequireStatus(http.StatusNoContent)
}

func TestRegister_ReportsARejectedRecipientAsAnInvalidEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.App.Services.Accounts.Mailer = failingMailer{mail.ErrRecipientRejected}

	f.anonymous.Post("/auth/register", buildRegisterRequest()).RequireError(http.StatusBadRequest, "invalid_email")
}
