package booking

import (
	"context"
	"time"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/postgres"
)

// updateRidesAfterTransition creates or ends the rides of a booking of any kind that has a new state.
func (s *Service) updateRidesAfterTransition(context.Context, *postgres.Tx, *record, change) error {
	return nil
}

// checkRideTransition refuses a party the transitions that the booking's driver makes.
func checkRideTransition(view, api.BookingState) error {
	return nil
}

// listRideActions returns the allowed ones of request_ride, request_return_ride, retry_ride and switch_to_pickup.
func listRideActions(view, time.Time) []api.BookingAction {
	return nil
}

func (s *Service) attachLatestRides(context.Context, *db.Queries, bookingsByID) error {
	return nil
}

func (s *Service) listRideJobs() []jobs.Job {
	return nil
}
