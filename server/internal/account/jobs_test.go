package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestPurge_DeletesExpiredRows(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startRegistration(buildRegisterRequest())
	f.verifyCode(f.startRegistration(buildRegisterRequest())).RequireStatus(http.StatusOK)

	f.AdvanceTime(30 * day)

	for _, table := range []string{"registrations", "verification_codes", "attempt_counters", "sessions"} {
		assert.Zero(t, f.countRows(table), table)
	}
}

func TestPurge_KeepsAValidCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	verification := f.startRegistration(buildRegisterRequest())

	f.AdvanceTime(9 * time.Minute)

	f.verifyCode(verification).RequireStatus(http.StatusOK)
}
