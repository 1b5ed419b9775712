package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestVerify_SignsInWithTheRegisteredProfile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := buildRegisterRequest()
	request.FullName, request.Language = " Hana Tesfaye ", api.LanguageAm

	session := apitest.Decode[api.Session](f.verifyCode(f.startRegistration(request)))

	expectedUser := api.User{
		ID: session.User.ID, AuthID: session.User.ID.String(), Phone: "+251911234567", Email: "hana@example.com",
		FullName: "Hana Tesfaye", Role: api.RoleClient, Language: api.LanguageAm, Status: api.UserStatusActive,
		CreatedAt: apitest.StartTime,
	}
	assert.Equal(t, expectedUser, apitest.Decode[api.User](f.getProfile(session)))
}

func TestRegister_RejectsInvalidInput(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		change        func(*api.RegisterRequest)
		expectedCode  string
		expectedField string
	}{
		"admin role":           {func(r *api.RegisterRequest) { r.Role = api.RoleAdmin }, "invalid_request", "role"},
		"short phone":          {func(r *api.RegisterRequest) { r.Phone = "09112" }, "invalid_phone", "phone"},
		"email without a dot":  {func(r *api.RegisterRequest) { r.Email = "hana@example" }, "invalid_email", "email"},
		"email with a name":    {func(r *api.RegisterRequest) { r.Email = "Hana <hana@example.com>" }, "invalid_email", "email"},
		"blank name":           {func(r *api.RegisterRequest) { r.FullName = "  " }, "required", "fullName"},
		"7-character password": {func(r *api.RegisterRequest) { r.Password = "1234567" }, "invalid_request", "password"},
		"25 Ethiopic letters":  {func(r *api.RegisterRequest) { r.Password = strings.Repeat("ሀ", 25) }, "password_too_long", "password"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			request := buildRegisterRequest()
			testCase.change(&request)

			body := newFixture(t).anonymous.Post("/auth/register", request).RequireError(http.StatusBadRequest, testCase.expectedCode)

			assert.Equal(t, testCase.expectedField, (*body.Details)["field"])
		})
	}
}

func TestRegister_RejectsAnotherSpellingOfATakenPhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := buildRegisterRequest()
	f.verifyCode(f.startRegistration(request)).RequireStatus(http.StatusOK)

	request.Phone = "+251 0911 23 45 67"

	f.anonymous.Post("/auth/register", request).RequireError(http.StatusConflict, "phone_taken")
}

func TestRegister_DoesNotReserveThePhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.startRegistration(buildRegisterRequest())
	second := f.startRegistration(buildRegisterRequest())

	f.verifyCode(second).RequireStatus(http.StatusOK)

	f.verifyCode(first).RequireError(http.StatusConflict, "phone_taken")
}

func TestRegister_EmailsInTheChosenLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedSubjects := map[api.Language]string{
		api.LanguageEn: "Your Wanza code", api.LanguageAm: "የዋንዛ ማረጋገጫ ኮድዎ", api.LanguageOm: "Koodii Wanza keessan",
	}
	for language, expectedSubject := range expectedSubjects {
		request := buildRegisterRequest()
		request.Language, request.Email = language, string(language)+"@example.com"

		f.startRegistration(request)

		assert.Equal(t, expectedSubject, f.Mailbox.ListMessages(request.Email)[0].Subject)
	}
}

func TestRegister_LimitsCodesPerPhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := buildRegisterRequest()
	for range 10 {
		f.startRegistration(request)
	}

	request.Email = "other@example.com"

	f.anonymous.Post("/auth/register", request).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestRegister_LimitsCodesPerEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := buildRegisterRequest()
	for range 10 {
		f.startRegistration(request)
	}

	request.Phone, request.Email = "0911000001", " Hana@Example.com"

	f.anonymous.Post("/auth/register", request).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestVerify_NeedsTheRegistrationID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())

	verification.RegistrationID = uuid.New()

	f.verifyCode(verification).RequireError(http.StatusBadRequest, "registration_expired")
}
