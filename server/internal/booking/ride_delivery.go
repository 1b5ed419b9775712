package booking

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/postgres"
)

// startDeliveryRide searches for the driver of an order, at the fare that was fixed when it was submitted.
func (s *Service) startDeliveryRide(ctx context.Context, tx *postgres.Tx, order *record, rideID uuid.UUID) error {
	estimate := api.RideEstimate{DistanceKm: *order.DistanceKm, Fare: *order.DeliveryFare}
	return s.Dispatch.CreateRide(ctx, tx, order.Booking, dispatch.RideRequest{
		ID:          rideID,
		Purpose:     api.RidePurposeDelivery,
		Route:       dispatch.NewRoute(getProviderPlace(order.Provider), *order.Address, estimate),
		GoodsAmount: order.Total.Sub(estimate.Fare),
	})
}

// SwitchToPickup lets the client collect an order whose delivery failed, without its fare.
func (s *Service) SwitchToPickup(ctx context.Context, caller auth.Principal, id uuid.UUID) (api.Booking, error) {
	return s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, order *record, current view) error {
		isRepeated := order.Fulfilment == api.FulfilmentPickup && hasRideIn(current, api.RidePurposeDelivery, api.RideStateFailed)
		if isRepeated {
			return nil
		}
		if err := requireAction(current, api.BookingActionSwitchToPickup); err != nil {
			return err
		}
		order.Fulfilment, order.Total = api.FulfilmentPickup, current.Subtotal
		order.DeliveryFare, order.DistanceKm, order.AddressID, order.Address = nil, nil, nil, nil
		return s.applyChange(ctx, tx, order, change{Actor: api.ActorClient, ReasonCode: api.TimelineReasonSwitchedToPickup})
	})
}
