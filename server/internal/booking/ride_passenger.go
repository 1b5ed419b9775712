package booking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
)

const (
	maxRideLeadTime = 60 * 24 * time.Hour
	// pickupTimeTolerance accepts a pickup time that passed while the client filled in the form.
	pickupTimeTolerance = 5 * time.Minute
)

// PreviewPassengerRide returns the distance and fare of the ride that CreatePassengerRide would make.
func (s *Service) PreviewPassengerRide(ctx context.Context, caller auth.Principal, id uuid.UUID, input api.RideInput) (api.RideEstimate, error) {
	booking, err := s.Get(ctx, caller, id)
	if err != nil {
		return api.RideEstimate{}, err
	}
	route, err := s.planPassengerRide(ctx, s.DB.Queries, view{Booking: booking}, input)
	return lo.FromPtr(route.Estimate), err
}

// CreatePassengerRide requests a taxi to or from the booking's provider. The booking itself does not change.
func (s *Service) CreatePassengerRide(ctx context.Context, caller auth.Principal, id uuid.UUID, input api.RideInput, idempotencyKey *string) (api.Ride, error) {
	rideID := idempotency.DeriveID(id, idempotencyKey)
	result, err := s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, booking *record, current view) error {
		if _, err := tx.GetRideBookingID(ctx, rideID); !postgres.IsNoRows(err) {
			return err
		}
		route, err := s.planPassengerRide(ctx, tx.Queries, current, input)
		if err != nil {
			return err
		}
		return s.Dispatch.CreateRide(ctx, tx, booking.Booking, dispatch.RideRequest{
			ID: rideID, Purpose: input.Purpose, Route: route, ScheduledAt: input.ScheduledAt,
		})
	})
	return lo.FromPtr(result.Ride), err
}

// planPassengerRide checks input against the booking and prices its route.
func (s *Service) planPassengerRide(ctx context.Context, q *db.Queries, booking view, input api.RideInput) (dispatch.Route, error) {
	if err := checkPassengerRide(booking, input, s.Clock.Now()); err != nil {
		return dispatch.Route{}, err
	}
	pickup, drop := input.Place, getProviderPlace(booking.Provider)
	if input.Purpose == api.RidePurposeReturn {
		pickup, drop = drop, pickup
	}
	estimate, err := dispatch.QuoteFare(ctx, q, geo.Point{Lat: pickup.Lat, Lng: pickup.Lng}, geo.Point{Lat: drop.Lat, Lng: drop.Lng})
	return dispatch.NewRoute(pickup, drop, estimate), err
}

func checkPassengerRide(booking view, input api.RideInput, now time.Time) error {
	if !dispatch.IsPassengerRide(input.Purpose) {
		return apperror.Invalid("invalid_request", "purpose", "purpose must be outbound or return, got %s", input.Purpose)
	}
	action := lo.Ternary(input.Purpose == api.RidePurposeReturn, api.BookingActionRequestReturnRide, api.BookingActionRequestRide)
	if err := requireAction(booking, action); err != nil || input.ScheduledAt == nil {
		return err
	}
	latest := getLatestPickupTime(booking, input.Purpose, now)
	if input.ScheduledAt.Before(now.Add(-pickupTimeTolerance)) || input.ScheduledAt.After(latest) {
		return apperror.Invalid("ride_time_invalid", "scheduledAt", "scheduledAt must be between %s and %s, got %s",
			now.Format(time.RFC3339), latest.Format(time.RFC3339), input.ScheduledAt.Format(time.RFC3339))
	}
	return nil
}

func getLatestPickupTime(booking view, purpose api.RidePurpose, now time.Time) time.Time {
	switch {
	case purpose == api.RidePurposeOutbound && booking.SlotEnd != nil:
		return *booking.SlotEnd
	case booking.State == api.BookingStateCompleted:
		return getReturnRideDeadline(booking)
	default:
		return now.Add(maxRideLeadTime)
	}
}
