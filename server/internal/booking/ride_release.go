package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/postgres"
)

// SavePresence stores a driver's switch and position. Going offline declines an open offer and keeps a job.
func (s *Service) SavePresence(ctx context.Context, driverID uuid.UUID, input api.PresenceInput) (api.Presence, error) {
	if input.IsOnline || lo.FromPtr(input.IsPositionOnly) {
		return s.Dispatch.SavePosition(ctx, driverID, input)
	}
	err := s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		_, ride, err := s.lockRideOfDriver(ctx, tx, driverID)
		if err != nil {
			return err
		}
		if err := s.Dispatch.SetOffline(ctx, tx, driverID); err != nil || ride == nil {
			return err
		}
		return s.Dispatch.DeclineOffer(ctx, tx, ride, driverID)
	})
	return api.Presence{ServerTime: s.Clock.Now()}, err
}

// ReleaseDriver fails the job of a suspended or deleted driver, or passes that driver's offer on.
func (s *Service) ReleaseDriver(ctx context.Context, tx *postgres.Tx, driverID uuid.UUID) error {
	booking, ride, err := s.lockRideOfDriver(ctx, tx, driverID)
	if err != nil || ride == nil {
		return err
	}
	if ride.State == api.RideStateSearching {
		return s.Dispatch.DeclineOffer(ctx, tx, ride, driverID)
	}
	if err := s.Dispatch.FailRide(ctx, tx, ride, api.RideFailureDriverUnavailable); err != nil {
		return err
	}
	return s.syncBookingWithRide(ctx, tx, booking, ride, api.ActorSystem)
}

// CancelClientRides cancels the rides of a suspended or deleted client that outlive their bookings.
func (s *Service) CancelClientRides(ctx context.Context, tx *postgres.Tx, clientID uuid.UUID) error {
	rideIDs, err := tx.ListClientOpenRideIDs(ctx, clientID)
	if err != nil {
		return err
	}
	for _, rideID := range rideIDs {
		booking, ride, err := s.lockRide(ctx, tx, rideID)
		if err != nil {
			return err
		}
		if !isFinished(booking.State) || !dispatch.IsOpen(ride.State) {
			continue
		}
		if err := s.Dispatch.CancelRide(ctx, tx, ride); err != nil {
			return err
		}
	}
	return nil
}

// lockRideOfDriver locks the ride whose offer or job the driver holds. The ride is nil for a free driver.
func (s *Service) lockRideOfDriver(ctx context.Context, tx *postgres.Tx, driverID uuid.UUID) (*record, *db.Ride, error) {
	rideID, err := tx.GetDriverCurrentRideID(ctx, driverID)
	if err != nil || rideID == nil {
		return nil, nil, err
	}
	booking, ride, err := s.lockRide(ctx, tx, *rideID)
	// The ride may have released the driver while this transaction waited for its lock.
	if err != nil || !dispatch.HoldsDriver(ride, driverID) {
		return nil, nil, err
	}
	return booking, ride, nil
}
