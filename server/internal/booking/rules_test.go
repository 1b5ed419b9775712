package booking

import (
	"errors"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
)

var (
	ruleSlotStart = time.Date(2027, time.January, 12, 7, 0, 0, 0, time.UTC)
	bookingStates = []api.BookingState{"requested", "accepted", "rejected", "in_progress", "completed", "cancelled", "no_show"}
)

func newOrderView(viewer api.Party, state api.BookingState) view {
	return view{Booking: api.Booking{Kind: api.BookingKindOrder, Fulfilment: api.FulfilmentDelivery, Viewer: viewer, State: state}}
}

func newSlotView(viewer api.Party, state api.BookingState) view {
	return view{Booking: api.Booking{
		Kind: api.BookingKindAppointment, Viewer: viewer, State: state, SlotStart: &ruleSlotStart, ExpiresAt: &ruleSlotStart,
	}}
}

// getErrorCode returns "" for nil.
func getErrorCode(err error) string {
	appError, _ := errors.AsType[*apperror.Error](err)
	return lo.FromPtr(appError).Code
}

func TestCheckTransition_AllowsOnlyTheStateDiagram(t *testing.T) {
	var actualTransitions []string
	for _, viewer := range []api.Party{api.PartyClient, api.PartyProvider} {
		for _, source := range bookingStates {
			for _, target := range bookingStates {
				if checkTransition(newOrderView(viewer, source), target, ruleSlotStart) == nil {
					actualTransitions = append(actualTransitions, string(viewer)+": "+string(source)+" > "+string(target))
				}
			}
		}
	}

	assert.ElementsMatch(t, []string{
		"client: requested > cancelled",
		"client: accepted > cancelled",
		"provider: requested > accepted",
		"provider: requested > rejected",
		"provider: accepted > in_progress",
		"provider: accepted > cancelled",
		"provider: in_progress > completed",
		"provider: in_progress > cancelled",
	}, actualTransitions)
}

func TestCheckTransition_EnforcesDeadlines(t *testing.T) {
	testCases := []struct {
		name           string
		viewer         api.Party
		source, target api.BookingState
		slotOffset     time.Duration
		expectedCode   string
	}{
		{"client cancels 5 h before", "client", "accepted", "cancelled", -5 * time.Hour, ""},
		{"client cancels exactly 2 h before", "client", "accepted", "cancelled", -2 * time.Hour, ""},
		{"client cancels 1 s later", "client", "accepted", "cancelled", -2*time.Hour + time.Second, "cancel_deadline_passed"},
		{"client cancels a request 1 h before", "client", "requested", "cancelled", -time.Hour, "cancel_deadline_passed"},
		{"provider cancels 1 min before", "provider", "accepted", "cancelled", -time.Minute, ""},
		{"no-show 29 min after", "provider", "accepted", "no_show", 29 * time.Minute, "no_show_too_early"},
		{"no-show 30 min after", "provider", "accepted", "no_show", 30 * time.Minute, ""},
		{"no-show of a started visit", "provider", "in_progress", "no_show", time.Hour, "invalid_transition"},
		{"accept 1 s before expiry", "provider", "requested", "accepted", -time.Second, ""},
		{"accept at expiry", "provider", "requested", "accepted", 0, "request_expired"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			err := checkTransition(newSlotView(testCase.viewer, testCase.source), testCase.target, ruleSlotStart.Add(testCase.slotOffset))

			assert.Equal(t, testCase.expectedCode, getErrorCode(err))
		})
	}
}

func TestCheckTransition_LetsClientCancelInProgressWithInactiveProvider(t *testing.T) {
	booking := newSlotView(api.PartyClient, api.BookingStateInProgress)
	booking.HasInactiveParty = true

	assert.NoError(t, checkTransition(booking, api.BookingStateCancelled, ruleSlotStart))
}

func TestListAllowedActions_FollowsStateAndViewer(t *testing.T) {
	testCases := []struct {
		viewer          api.Party
		state           api.BookingState
		expectedActions []api.BookingAction
	}{
		{"client", "requested", []api.BookingAction{"cancel", "edit"}},
		{"client", "accepted", []api.BookingAction{"cancel"}},
		{"client", "in_progress", nil},
		{"client", "completed", []api.BookingAction{"remove", "review"}},
		{"client", "rejected", []api.BookingAction{"remove"}},
		{"provider", "requested", []api.BookingAction{"accept", "reject"}},
		{"provider", "accepted", []api.BookingAction{"start", "cancel"}},
		{"provider", "in_progress", []api.BookingAction{"complete", "cancel"}},
		{"provider", "completed", nil},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.viewer)+" "+string(testCase.state), func(t *testing.T) {
			actualActions := listAllowedActions(newOrderView(testCase.viewer, testCase.state), ruleSlotStart)

			assert.ElementsMatch(t, testCase.expectedActions, actualActions)
		})
	}
}
