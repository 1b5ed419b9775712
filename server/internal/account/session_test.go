package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const day = 24 * time.Hour

func (f *fixture) refreshSession(session api.Session) *apitest.Response {
	return f.anonymous.Post("/auth/refresh", api.RefreshRequest{RefreshToken: session.RefreshToken})
}

func (f *fixture) refreshSessionWithKey(session api.Session, idempotencyKey string) *apitest.Response {
	return f.anonymous.WithHeader("Idempotency-Key", idempotencyKey).
		Post("/auth/refresh", api.RefreshRequest{RefreshToken: session.RefreshToken})
}

func (f *fixture) endSession(session api.Session) {
	f.anonymous.Post("/auth/logout", api.RefreshRequest{RefreshToken: session.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func TestAccessToken_ExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)

	f.Clock.Advance(15 * time.Minute)

	f.getProfile(session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefresh_ReplacesAnExpiredAccessToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)
	f.Clock.Advance(time.Hour)

	refreshed := apitest.Decode[api.Session](f.refreshSession(session))

	f.getProfile(refreshed).RequireStatus(http.StatusOK)
}

func TestRefresh_RepeatsTheNewTokenWithinTheGracePeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)
	expectedToken := apitest.Decode[api.Session](f.refreshSession(session)).RefreshToken

	f.Clock.Advance(60 * time.Second)

	assert.Equal(t, expectedToken, apitest.Decode[api.Session](f.refreshSession(session)).RefreshToken)
}

func TestRefresh_GivesConcurrentRequestsOneToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)

	tokens := map[string]bool{}
	for _, response := range parallel.Times(10, func(int) *apitest.Response { return f.refreshSession(session) }) {
		tokens[apitest.Decode[api.Session](response).RefreshToken] = true
	}

	assert.Len(t, tokens, 1)
}

func TestRefresh_RefusesThePreviousTokenAfterTheGracePeriod(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)
	f.refreshSession(session).RequireStatus(http.StatusOK)

	f.Clock.Advance(61 * time.Second)

	f.refreshSession(session).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefresh_AcceptsALateRetryWithTheSameIdempotencyKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)
	f.refreshSessionWithKey(session, "first-request").RequireStatus(http.StatusOK)

	f.Clock.Advance(day)

	f.refreshSessionWithKey(session, "first-request").RequireStatus(http.StatusOK)
}

func TestRefresh_RefusesALateRetryWithAnotherIdempotencyKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)
	f.refreshSessionWithKey(session, "first-request").RequireStatus(http.StatusOK)

	f.Clock.Advance(61 * time.Second)

	f.refreshSessionWithKey(session, "other-request").RequireStatus(http.StatusUnauthorized)
}

func TestRefresh_RefusesATokenAfterThirtyDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)

	f.Clock.Advance(30 * day)

	f.refreshSession(session).RequireStatus(http.StatusUnauthorized)
}

func TestRefresh_RestartsTheThirtyDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)
	f.AdvanceTime(29 * day)
	refreshed := apitest.Decode[api.Session](f.refreshSession(session))

	f.AdvanceTime(29 * day)

	f.refreshSession(refreshed).RequireStatus(http.StatusOK)
}

func TestLogout_RevokesOnlyThatDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)

	f.endSession(session)

	f.getProfile(session).RequireStatus(http.StatusUnauthorized)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestLogout_RevokesASessionWhoseRotationTheDeviceMissed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	session := f.startSession(user)
	refreshed := apitest.Decode[api.Session](f.refreshSession(session))

	f.endSession(session)

	f.refreshSession(refreshed).RequireStatus(http.StatusUnauthorized)
}
