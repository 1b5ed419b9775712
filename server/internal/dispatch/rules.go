package dispatch

import (
	"time"

	"wanza.et/server/api"
)

// AmbulanceSearchTimeout is how long an ambulance request stays open without a driver.
const AmbulanceSearchTimeout = 5 * time.Minute

const (
	taxiSearchTimeout   = 10 * time.Minute
	taxiRetryInterval   = 5 * time.Second
	scheduledSearchLead = 20 * time.Minute
	offerTimeout        = 60 * time.Second
	maxPositionAge      = 90 * time.Second
	replaceDriverAfter  = 3 * time.Minute
	searchRadiusMetres  = 20_000
)

// IsOpen reports whether a ride in state has not ended.
func IsOpen(state api.RideState) bool {
	return state == api.RideStateSearching || hasActiveDriver(state)
}

// IsBeforePickup reports whether a ride in state is open and carries nothing yet.
func IsBeforePickup(state api.RideState) bool {
	return IsOpen(state) && state != api.RideStatePickedUp
}

// IsPassengerRide reports whether purpose is a taxi ride of the client, which never changes its booking.
func IsPassengerRide(purpose api.RidePurpose) bool {
	return purpose == api.RidePurposeOutbound || purpose == api.RidePurposeReturn
}

func hasActiveDriver(state api.RideState) bool {
	return state == api.RideStateAssigned || state == api.RideStateArrived || state == api.RideStatePickedUp
}

// listDriverSteps returns the states that the assigned driver may set, the regular step first.
func listDriverSteps(state api.RideState) []api.RideState {
	switch state {
	case api.RideStateAssigned:
		return []api.RideState{api.RideStateArrived, api.RideStateSearching}
	case api.RideStateArrived:
		return []api.RideState{api.RideStatePickedUp, api.RideStateSearching}
	case api.RideStatePickedUp:
		return []api.RideState{api.RideStateDelivered, api.RideStateFailed}
	default:
		return []api.RideState{}
	}
}

// listClientActions returns what the client may do to a ride. A delivery or an ambulance ride is
// cancelled through its booking.
func listClientActions(purpose api.RidePurpose, state api.RideState, positionAt, now time.Time) []api.RideAction {
	actions := []api.RideAction{}
	if !IsBeforePickup(state) {
		return actions
	}
	if IsPassengerRide(purpose) {
		actions = append(actions, api.RideActionCancel)
	}
	if hasActiveDriver(state) && now.Sub(positionAt) >= replaceDriverAfter {
		actions = append(actions, api.RideActionReplaceDriver)
	}
	return actions
}

func getVehicleType(purpose api.RidePurpose) api.VehicleType {
	if purpose == api.RidePurposeAmbulance {
		return api.VehicleTypeAmbulance
	}
	return api.VehicleTypeTaxi
}

func getSearchTimeout(purpose api.RidePurpose) time.Duration {
	if purpose == api.RidePurposeAmbulance {
		return AmbulanceSearchTimeout
	}
	return taxiSearchTimeout
}

func calculateSearchStart(scheduledAt *time.Time, now time.Time) time.Time {
	if scheduledAt == nil || scheduledAt.Sub(now) <= scheduledSearchLead {
		return now
	}
	return scheduledAt.Add(-scheduledSearchLead)
}

// isReceivingOffers reports whether the switch is on and the last position is recent enough for matching.
func isReceivingOffers(isOnline *bool, reportedAt *time.Time, now time.Time) bool {
	return isOnline != nil && *isOnline && now.Sub(*reportedAt) < maxPositionAge
}
