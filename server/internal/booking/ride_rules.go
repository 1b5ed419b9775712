package booking

import (
	"time"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/dispatch"
)

const (
	returnRideWindow = 12 * time.Hour
	// ambulanceRetryWindow keeps Retry off old requests, where a stray tap would send an ambulance.
	ambulanceRetryWindow = time.Hour
)

// checkRideTransition refuses a party the transitions that the booking's driver makes.
func checkRideTransition(booking view, target api.BookingState) error {
	isDriverStep := target == api.BookingStateAccepted || target == api.BookingStateInProgress || target == api.BookingStateCompleted
	isWithDriver := booking.Kind == api.BookingKindAmbulance || hasRideIn(booking, api.RidePurposeDelivery, api.RideStatePickedUp)
	if isDriverStep && isWithDriver {
		return newTransitionError(booking.State, target)
	}
	return nil
}

// listRideActions returns the allowed ones of request_ride, request_return_ride, retry_ride and switch_to_pickup.
func listRideActions(booking view, now time.Time) []api.BookingAction {
	var actions []api.BookingAction
	if canRetryRide(booking, now) {
		actions = append(actions, api.BookingActionRetryRide)
	}
	if booking.Viewer == api.PartyClient && needsNewDelivery(booking) {
		actions = append(actions, api.BookingActionSwitchToPickup)
	}
	if canRequestRide(booking, api.RidePurposeOutbound, now) {
		actions = append(actions, api.BookingActionRequestRide)
	}
	if canRequestRide(booking, api.RidePurposeReturn, now) {
		actions = append(actions, api.BookingActionRequestReturnRide)
	}
	return actions
}

func canRetryRide(booking view, now time.Time) bool {
	ride := booking.Ride
	switch {
	case ride == nil:
		return false
	case ride.Purpose == api.RidePurposeDelivery:
		return needsNewDelivery(booking)
	case ride.Purpose == api.RidePurposeAmbulance:
		return booking.Viewer == api.PartyClient && canRetryAmbulance(booking, now)
	default:
		// After a driver's failure the passenger may be anywhere, and so requests a ride with a new place.
		return lo.FromPtr(ride.Failure) == api.RideFailureNoDriver && canRequestRide(booking, ride.Purpose, now)
	}
}

// canRetryAmbulance reports whether the request is without an ambulance, although its client has not cancelled it.
func canRetryAmbulance(booking view, now time.Time) bool {
	switch booking.State {
	case api.BookingStateRequested:
		return booking.Ride.State == api.RideStateFailed
	case api.BookingStateCancelled, api.BookingStateRejected:
		ending := findCurrentStateEvent(booking)
		return ending.Actor != api.ActorClient && now.Sub(ending.CreatedAt) <= ambulanceRetryWindow
	default:
		return false
	}
}

// needsNewDelivery reports whether an open order's ride has failed and the seller is not delivering it itself.
func needsNewDelivery(booking view) bool {
	if booking.Fulfilment != api.FulfilmentDelivery || booking.HasInactiveParty ||
		!hasRideIn(booking, api.RidePurposeDelivery, api.RideStateFailed) {
		return false
	}
	return booking.State == api.BookingStateAccepted ||
		(booking.State == api.BookingStateInProgress && findCurrentStateEvent(booking).Actor == api.ActorDriver)
}

// canRequestRide reports whether the viewer may request an outbound or a return ride. A booking has one
// open ride at a time.
func canRequestRide(booking view, purpose api.RidePurpose, now time.Time) bool {
	isAtProvider := booking.Fulfilment == api.FulfilmentVisit || booking.Fulfilment == api.FulfilmentPickup
	hasOpenRide := booking.Ride != nil && dispatch.IsOpen(booking.Ride.State)
	// A pickup order is in progress while it waits at the counter.
	isReadyForPickup := booking.Fulfilment == api.FulfilmentPickup && booking.State == api.BookingStateInProgress
	isAwaitingClient := booking.State == api.BookingStateAccepted || isReadyForPickup
	switch {
	case booking.Viewer != api.PartyClient || booking.HasInactiveParty || !isAtProvider || hasOpenRide:
		return false
	case purpose == api.RidePurposeOutbound:
		return isAwaitingClient
	case isAwaitingClient:
		// Many providers mark a visit only afterwards, and the client must get home before that.
		hasSlotStarted := booking.SlotStart != nil && !now.Before(*booking.SlotStart)
		return hasSlotStarted || hasRideIn(booking, api.RidePurposeOutbound, api.RideStateDelivered) ||
			lo.FromPtr(booking.Ride).Purpose == api.RidePurposeReturn
	case booking.Kind == api.BookingKindTourism:
		// A return ride starts at the agency, which the client has left once the trip has begun.
		return false
	case booking.State == api.BookingStateCompleted:
		return !now.After(getReturnRideDeadline(booking))
	default:
		return booking.State == api.BookingStateInProgress
	}
}

// outlivesBooking reports whether an open ride continues although its booking has finished.
func outlivesBooking(purpose api.RidePurpose, rideState api.RideState, bookingState api.BookingState) bool {
	isCarryingPassenger := dispatch.IsPassengerRide(purpose) && rideState == api.RideStatePickedUp
	return isCarryingPassenger || (purpose == api.RidePurposeReturn && bookingState == api.BookingStateCompleted)
}

func getReturnRideDeadline(completed view) time.Time {
	return findCurrentStateEvent(completed).CreatedAt.Add(returnRideWindow)
}

// findCurrentStateEvent returns the timeline event that first gave the booking its state.
func findCurrentStateEvent(booking view) api.TimelineEvent {
	event, _ := lo.Find(booking.Timeline, func(event api.TimelineEvent) bool { return event.State == booking.State })
	return event
}

func hasRideIn(booking view, purpose api.RidePurpose, state api.RideState) bool {
	return booking.Ride != nil && booking.Ride.Purpose == purpose && booking.Ride.State == state
}
