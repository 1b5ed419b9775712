package booking

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
)

func TestOutlivesBooking(t *testing.T) {
	tests := []struct {
		purpose      api.RidePurpose
		rideState    api.RideState
		bookingState api.BookingState
		expected     bool
	}{
		{"outbound", "picked_up", "cancelled", true},
		{"outbound", "assigned", "cancelled", false},
		{"outbound", "searching", "completed", false},
		{"return", "searching", "completed", true},
		{"return", "assigned", "cancelled", false},
		{"delivery", "picked_up", "cancelled", false},
		{"ambulance", "picked_up", "cancelled", false},
	}
	for _, test := range tests {
		assert.Equal(t, test.expected, outlivesBooking(test.purpose, test.rideState, test.bookingState), "%+v", test)
	}
}

func TestCanRetryAmbulance_ForAnHourAfterExpiry(t *testing.T) {
	expiredAt := time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)
	expired := view{Booking: api.Booking{
		State:    api.BookingStateCancelled,
		Timeline: []api.TimelineEvent{{State: api.BookingStateCancelled, Actor: api.ActorSystem, CreatedAt: expiredAt}},
	}}

	assert.True(t, canRetryAmbulance(expired, expiredAt.Add(time.Hour)))
	assert.False(t, canRetryAmbulance(expired, expiredAt.Add(time.Hour+time.Second)))
}

func TestListRideActions_OffersOnlyOutboundRideToReadyOrder(t *testing.T) {
	ready := view{Booking: api.Booking{Viewer: api.PartyClient, Fulfilment: api.FulfilmentPickup, State: api.BookingStateInProgress}}

	assert.Equal(t, []api.BookingAction{api.BookingActionRequestRide}, listRideActions(ready, time.Time{}))
}

func TestListRideActions_OffersNoReturnRideFromTourismTrip(t *testing.T) {
	now := time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)
	for _, state := range []api.BookingState{api.BookingStateInProgress, api.BookingStateCompleted} {
		trip := view{Booking: api.Booking{
			Kind: api.BookingKindTourism, Viewer: api.PartyClient, Fulfilment: api.FulfilmentVisit,
			State: state, Timeline: []api.TimelineEvent{{State: state, CreatedAt: now}},
		}}

		assert.Empty(t, listRideActions(trip, now), state)
	}
}
