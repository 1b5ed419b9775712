package booking_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
)

func TestExpiry_KeepsRequestUntil24Hours(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(3, "10:00")

	f.server.AdvanceTime(24*time.Hour - time.Second)

	assert.Equal(t, api.BookingStateRequested, f.client.GetBooking(id).State)
}

func TestExpiry_CancelsRequestAt24Hours(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(3, "10:00")

	f.server.AdvanceTime(24 * time.Hour)

	expectedEvent := api.TimelineEvent{
		State: api.BookingStateCancelled, Actor: api.ActorSystem, ReasonCode: new(api.TimelineReasonExpired), CreatedAt: f.server.Clock.Now(),
	}
	assert.Equal(t, expectedEvent, lo.LastOrEmpty(f.client.GetBooking(id).Timeline))
}

func TestExpiry_CancelsRequestAtEarlierSlotStart(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(0, "11:00")

	f.server.AdvanceTime(3 * time.Hour)

	assert.Equal(t, api.BookingStateCancelled, f.client.GetBooking(id).State)
}

func TestExpiry_KeepsAcceptedBooking(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(3, "10:00", api.BookingStateAccepted)

	f.server.AdvanceTime(25 * time.Hour)

	assert.Equal(t, api.BookingStateAccepted, f.client.GetBooking(id).State)
}

func TestExpiry_RefusesAcceptBeforeJobRuns(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(3, "10:00")

	f.server.Clock.Advance(24 * time.Hour)

	f.clinic.PatchBookingState(id, api.BookingStateAccepted).RequireError(http.StatusConflict, "request_expired")
}

func TestExpiry_ConcurrentSweepsActOnce(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(3, "10:00")
	f.server.Clock.Advance(24 * time.Hour)

	var sweeps sync.WaitGroup
	for range 4 {
		sweeps.Go(func() { f.server.AdvanceTime(0) })
	}
	sweeps.Wait()

	assert.Len(t, f.client.GetBooking(id).Timeline, 2)
}
