package booking

import (
	"slices"
	"time"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
)

const (
	cancelCutoff = 2 * time.Hour
	noShowDelay  = 30 * time.Minute
)

// sourceStates lists, for each party and target state, the states that the party may leave for it.
var sourceStates = map[api.Party]map[api.BookingState][]api.BookingState{
	api.PartyClient: {
		api.BookingStateCancelled: {api.BookingStateRequested, api.BookingStateAccepted},
	},
	api.PartyProvider: {
		api.BookingStateAccepted:   {api.BookingStateRequested},
		api.BookingStateRejected:   {api.BookingStateRequested},
		api.BookingStateInProgress: {api.BookingStateAccepted},
		api.BookingStateCompleted:  {api.BookingStateInProgress},
		api.BookingStateNoShow:     {api.BookingStateAccepted},
		api.BookingStateCancelled:  {api.BookingStateAccepted, api.BookingStateInProgress},
	},
}

var (
	errCancelDeadlinePassed = apperror.Conflict("cancel_deadline_passed", "cancelDeadline has passed")
	errRequestExpired       = apperror.Conflict("request_expired", "expiresAt has passed")
	errNoShowTooEarly       = apperror.Conflict("no_show_too_early", "no_show is allowed from 30 min after slotStart")
)

// checkTransition returns nil when booking's viewer may move it to target at now.
func checkTransition(booking view, target api.BookingState, now time.Time) error {
	sources, isPartyAllowed := sourceStates[booking.Viewer][target]
	if !isPartyAllowed {
		return apperror.Forbidden("forbidden", "the %s cannot set state %s", booking.Viewer, target)
	}
	if target == api.BookingStateCancelled && booking.State == api.BookingStateInProgress && booking.HasInactiveParty {
		return nil
	}
	if !slices.Contains(sources, booking.State) {
		return newTransitionError(booking.State, target)
	}
	if err := checkDeadlines(booking, target, now); err != nil {
		return err
	}
	if booking.Kind == api.BookingKindTourism {
		return checkTourismTransition(booking, target)
	}
	return checkRideTransition(booking, target)
}

func checkDeadlines(booking view, target api.BookingState, now time.Time) error {
	switch {
	case booking.Viewer == api.PartyClient && isPastCancelDeadline(booking.SlotStart, now):
		return errCancelDeadlinePassed
	case booking.Viewer == api.PartyProvider && isExpired(booking.State, booking.ExpiresAt, now):
		return errRequestExpired
	case target == api.BookingStateNoShow && booking.SlotStart == nil:
		return newTransitionError(booking.State, target)
	case target == api.BookingStateNoShow && now.Before(booking.SlotStart.Add(noShowDelay)):
		return errNoShowTooEarly
	default:
		return nil
	}
}

func newTransitionError(source, target api.BookingState) error {
	return apperror.Conflict("invalid_transition", "state cannot change from %s to %s", source, target)
}

func isRepeatedTransition(booking view, target api.BookingState) bool {
	_, isPartyAllowed := sourceStates[booking.Viewer][target]
	return isPartyAllowed && booking.State == target
}

func needsReason(party api.Party, target api.BookingState) bool {
	return party == api.PartyProvider && (target == api.BookingStateRejected || target == api.BookingStateCancelled)
}

// getCancelDeadline returns the last instant at which the client can cancel, or nil without a slot.
func getCancelDeadline(slotStart *time.Time) *time.Time {
	if slotStart == nil {
		return nil
	}
	return new(slotStart.Add(-cancelCutoff))
}

func isPastCancelDeadline(slotStart *time.Time, now time.Time) bool {
	deadline := getCancelDeadline(slotStart)
	return deadline != nil && now.After(*deadline)
}

func isExpired(state api.BookingState, expiresAt *time.Time, now time.Time) bool {
	return state == api.BookingStateRequested && expiresAt != nil && !now.Before(*expiresAt)
}

func isUpcoming(state api.BookingState) bool {
	return state == api.BookingStateRequested || state == api.BookingStateAccepted
}

func isFinished(state api.BookingState) bool {
	return !isUpcoming(state) && state != api.BookingStateInProgress
}
