package booking

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
)

// RetryRide searches again after a failed ride. For an ambulance request that has ended, it returns a new
// booking with the same details.
func (s *Service) RetryRide(ctx context.Context, caller auth.Principal, id uuid.UUID, idempotencyKey *string) (api.Booking, error) {
	rideID := idempotency.DeriveID(id, idempotencyKey)
	var newRequest *api.BookingInput
	result, err := s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, booking *record, current view) (err error) {
		if _, err := tx.GetRideBookingID(ctx, rideID); !postgres.IsNoRows(err) {
			return err
		}
		if err := requireAction(current, api.BookingActionRetryRide); err != nil {
			return err
		}
		if isFinished(booking.State) {
			newRequest, err = copyAmbulanceRequest(ctx, tx.Queries, booking, current)
			return err
		}
		return s.restartRide(ctx, tx, booking, rideID)
	})
	if err != nil || newRequest == nil {
		return result, err
	}
	// With this key an ended request has one successor, however often it is retried.
	return s.Create(ctx, caller, *newRequest, new("retry:"+id.String()))
}

func (s *Service) restartRide(ctx context.Context, tx *postgres.Tx, booking *record, rideID uuid.UUID) error {
	if booking.Kind == api.BookingKindAmbulance {
		s.restartAmbulanceExpiry(tx, booking)
		if err := s.saveBooking(ctx, tx, booking); err != nil {
			return err
		}
		return s.createAmbulanceRide(ctx, tx, booking, rideID)
	}
	failed, err := tx.LockLatestRide(ctx, booking.ID)
	if err != nil {
		return err
	}
	return s.Dispatch.CreateRide(ctx, tx, booking.Booking, dispatch.RideRequest{
		ID: rideID, Purpose: failed.Purpose, Route: dispatch.GetRoute(&failed),
		GoodsAmount: failed.GoodsAmount, ScheduledAt: failed.ScheduledAt,
	})
}
