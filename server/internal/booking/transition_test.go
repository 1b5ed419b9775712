package booking_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/postgres"
)

func TestChangeState_AppendsActorAndTimeToTimeline(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(1, "10:00")
	f.server.Clock.Advance(time.Minute)

	f.clinic.AdvanceBooking(id, api.BookingStateAccepted)

	assert.Equal(t, []api.TimelineEvent{
		{State: api.BookingStateRequested, Actor: api.ActorClient, CreatedAt: apitest.StartTime},
		{State: api.BookingStateAccepted, Actor: api.ActorProvider, CreatedAt: apitest.StartTime.Add(time.Minute)},
	}, f.client.GetBooking(id).Timeline)
}

func TestChangeState_PublishesToBothParties(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(0, "13:00", api.BookingStateAccepted)
	sockets := []*apitest.Socket{f.client.OpenSocket(), f.clinic.OpenSocket()}

	f.client.AdvanceBooking(id, api.BookingStateCancelled)

	for _, socket := range sockets {
		actualEvent := apitest.WaitForEvent[api.BookingUpdatedEvent](socket, api.EventTypeBookingUpdated)
		assert.Equal(t, api.BookingUpdatedEvent{BookingID: id, State: api.BookingStateCancelled}, actualEvent)
	}
}

func TestChangeState_RefusesClientCancelOneHourBeforeSlot(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(0, "09:00", api.BookingStateAccepted)

	f.client.PatchBookingState(id, api.BookingStateCancelled).RequireError(http.StatusConflict, "cancel_deadline_passed")
}

func TestChangeState_RefusesClientAccept(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	f.client.PatchBookingState(f.createAppointment(1, "10:00"), api.BookingStateAccepted).RequireError(http.StatusForbidden, "forbidden")
}

func TestChangeState_RequiresProvidersReason(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	idByTarget := map[api.BookingState]uuid.UUID{
		api.BookingStateRejected:  f.createAppointment(1, "10:00"),
		api.BookingStateCancelled: f.createAppointment(1, "11:00", api.BookingStateAccepted),
	}
	for target, id := range idByTarget {
		response := f.clinic.Patch(apitest.FormatBookingPath(id)+"/state", api.BookingStateChange{State: target, Reason: new("  ")})

		response.RequireError(http.StatusBadRequest, "required")
	}
}

func TestChangeState_ShowsRejectReasonToClient(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	id := f.createAppointment(1, "10:00", api.BookingStateRejected)

	assert.Equal(t, new("Not available"), f.client.GetBooking(id).RejectReason)
}

func TestChangeState_RepeatChangesNothing(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(1, "10:00", api.BookingStateAccepted)
	expectedBooking := f.clinic.GetBooking(id)
	f.server.Clock.Advance(time.Minute)

	actualBooking := apitest.Decode[api.Booking](f.clinic.PatchBookingState(id, api.BookingStateAccepted))

	assert.Equal(t, expectedBooking, actualBooking)
}

func TestChangeState_ConcurrentCancelAndStartHaveOneWinner(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	for dayOffset := 1; dayOffset <= 10; dayOffset++ {
		id := f.createAppointment(dayOffset, "10:00", api.BookingStateAccepted)
		var statuses [2]int

		var requests sync.WaitGroup
		requests.Go(func() { statuses[0] = f.client.PatchBookingState(id, api.BookingStateCancelled).Status })
		requests.Go(func() { statuses[1] = f.clinic.PatchBookingState(id, api.BookingStateInProgress).Status })
		requests.Wait()

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	}
}

func TestCancelOpenBookings_DependsOnReason(t *testing.T) {
	t.Parallel()
	// The states before are requested, accepted past the cutoff, in_progress and completed.
	expectedStatesByReason := map[api.TimelineReason][]api.BookingState{
		api.TimelineReasonAccountSuspended: {"cancelled", "cancelled", "in_progress", "completed"},
		api.TimelineReasonAccountDeleted:   {"cancelled", "cancelled", "cancelled", "completed"},
	}
	for reason, expectedStates := range expectedStatesByReason {
		t.Run(string(reason), func(t *testing.T) {
			t.Parallel()
			f := newClinicFixture(t)
			ids := []uuid.UUID{
				f.createAppointment(1, "09:00"),
				f.createAppointment(0, "09:00", "accepted"),
				f.createAppointment(0, "09:30", "accepted", "in_progress"),
				f.createAppointment(0, "10:00", "accepted", "in_progress", "completed"),
			}

			err := f.server.DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
				return f.server.App.Services.Bookings.CancelOpenBookings(t.Context(), tx, f.clinic.UserID, reason)
			})

			require.NoError(t, err)
			assert.Equal(t, expectedStates, lo.Map(ids, func(id uuid.UUID, _ int) api.BookingState { return f.client.GetBooking(id).State }))
		})
	}
}
