package booking

import (
	"slices"
	"time"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/dispatch"
)

var transitionActions = []struct {
	action api.BookingAction
	target api.BookingState
}{
	{api.BookingActionAccept, api.BookingStateAccepted},
	{api.BookingActionReject, api.BookingStateRejected},
	{api.BookingActionStart, api.BookingStateInProgress},
	{api.BookingActionComplete, api.BookingStateCompleted},
	{api.BookingActionNoShow, api.BookingStateNoShow},
	{api.BookingActionCancel, api.BookingStateCancelled},
}

// listAllowedActions returns what booking's viewer can do at now.
func listAllowedActions(booking view, now time.Time) []api.BookingAction {
	actions := []api.BookingAction{}
	allowIf := func(isAllowed bool, action api.BookingAction) {
		if isAllowed {
			actions = append(actions, action)
		}
	}
	for _, transition := range transitionActions {
		allowIf(checkTransition(booking, transition.target, now) == nil, transition.action)
	}
	if booking.Viewer == api.PartyClient {
		hasOpenRide := booking.Ride != nil && dispatch.IsOpen(booking.Ride.State)
		allowIf(booking.State == api.BookingStateRequested, api.BookingActionEdit)
		allowIf(isFinished(booking.State) && !hasOpenRide, api.BookingActionRemove)
		allowIf(booking.State == api.BookingStateCompleted && booking.Review == nil, api.BookingActionReview)
	}
	allowIf(booking.AcceptsMessages, api.BookingActionMessage)
	return append(actions, listKindActions(booking, now)...)
}

// requireAction returns a conflict unless action is one of booking's allowed actions.
func requireAction(booking view, action api.BookingAction) error {
	if !slices.Contains(booking.AllowedActions, action) {
		return apperror.Conflict("action_not_allowed", "allowedActions of this %s booking does not include %s", booking.State, action)
	}
	return nil
}
