package booking

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/postgres"
)

// ChangeRideState applies a driver's step, or the client's cancellation or driver replacement, to a ride
// and its booking. The booking's provider is forbidden, and for anyone else the ride is not found.
func (s *Service) ChangeRideState(ctx context.Context, caller auth.Principal, rideID uuid.UUID, step api.RideStateChange) (api.RideUpdatedEvent, error) {
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.RideUpdatedEvent, error) {
		booking, ride, err := s.lockRide(ctx, tx, rideID)
		if err != nil {
			return api.RideUpdatedEvent{}, err
		}
		if err := s.applyRideStep(ctx, tx, caller, booking, ride, step); err != nil {
			return api.RideUpdatedEvent{}, err
		}
		if caller.Role == api.RoleDriver && step.State == api.RideStateSearching {
			// A driver who has withdrawn learns nothing about the ride's next driver.
			return api.RideUpdatedEvent{RideID: ride.ID, BookingID: ride.BookingID, State: step.State}, nil
		}
		return dispatch.GetRideEvent(ctx, tx.Queries, ride)
	})
}

func (s *Service) applyRideStep(ctx context.Context, tx *postgres.Tx, caller auth.Principal, booking *record, ride *db.Ride, step api.RideStateChange) (err error) {
	previousState := ride.State
	var actor api.Actor
	switch {
	case caller.Role == api.RoleDriver:
		actor, err = api.ActorDriver, s.Dispatch.ApplyDriverStep(ctx, tx, ride, caller.DriverID, step)
	case caller.UserID == booking.ClientID:
		actor, err = api.ActorClient, s.Dispatch.ApplyClientStep(ctx, tx, ride, step.State)
	case caller.UserID == booking.ProviderUserID:
		err = apperror.Forbidden("forbidden", "only the driver and the client can change a ride's state")
	default:
		err = apperror.NotFound("ride")
	}
	if err != nil || ride.State == previousState {
		return err
	}
	return s.syncBookingWithRide(ctx, tx, booking, ride, actor)
}

// DeclineOffer moves the driver's offer to the next driver at once.
func (s *Service) DeclineOffer(ctx context.Context, driverID, rideID uuid.UUID) error {
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		_, ride, err := s.lockRide(ctx, tx, rideID)
		if err != nil {
			return err
		}
		return s.Dispatch.DeclineOffer(ctx, tx, ride, driverID)
	})
}
