package dispatch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// Route is where a ride goes and what it costs.
type Route struct {
	Pickup api.Place
	// Drop has no position, and Estimate is nil, for an ambulance without a destination pin.
	Drop              api.Destination
	IsDropApproximate bool
	Estimate          *api.RideEstimate
}

// NewRoute returns the route between two places.
func NewRoute(pickup, drop api.Place, estimate api.RideEstimate) Route {
	return Route{
		Pickup:            pickup,
		Drop:              api.Destination{Lat: &drop.Lat, Lng: &drop.Lng, Text: drop.Text, Area: drop.Area},
		IsDropApproximate: lo.FromPtr(drop.IsApproximate),
		Estimate:          &estimate,
	}
}

// GetRoute returns the route of a stored ride.
func GetRoute(ride *db.Ride) Route {
	route := Route{
		Pickup: api.Place{
			Lat: ride.PickupLat, Lng: ride.PickupLng, Text: ride.PickupText,
			Area: lo.EmptyableToPtr(ride.PickupArea), IsApproximate: &ride.IsPickupApproximate,
		},
		Drop:              api.Destination{Lat: ride.DropLat, Lng: ride.DropLng, Text: ride.DropText, Area: lo.EmptyableToPtr(ride.DropArea)},
		IsDropApproximate: ride.IsDropApproximate,
	}
	if ride.Fare != nil {
		route.Estimate = &api.RideEstimate{DistanceKm: lo.FromPtr(ride.DistanceKm), Fare: *ride.Fare}
	}
	return route
}

// RideRequest describes a new ride.
type RideRequest struct {
	Route
	ID      uuid.UUID
	Purpose api.RidePurpose
	// GoodsAmount is what the driver collects for the seller, besides the fare.
	GoodsAmount decimal.Decimal
	// ScheduledAt is the pickup time, or nil for now.
	ScheduledAt *time.Time
}

// CreateRide inserts a ride of a locked booking and makes its first offer, unless it is scheduled for later.
func (s *Service) CreateRide(ctx context.Context, tx *postgres.Tx, booking db.Booking, request RideRequest) error {
	now := s.Clock.Now()
	searchStart := calculateSearchStart(request.ScheduledAt, now)
	pickup, drop := request.Pickup, request.Drop
	params := db.InsertRideParams{
		ID: request.ID, BookingID: booking.ID, Type: getVehicleType(request.Purpose), Purpose: request.Purpose, CreatedAt: now,
		ClientID: booking.ClientID, ProviderID: booking.ProviderID, IsProviderFixed: booking.IsProviderFixed,
		PickupLat: pickup.Lat, PickupLng: pickup.Lng, PickupText: pickup.Text,
		PickupArea: lo.FromPtr(pickup.Area), IsPickupApproximate: lo.FromPtr(pickup.IsApproximate),
		DropLat: drop.Lat, DropLng: drop.Lng, DropText: drop.Text,
		DropArea: lo.FromPtr(drop.Area), IsDropApproximate: request.IsDropApproximate,
		GoodsAmount: request.GoodsAmount, ScheduledAt: request.ScheduledAt,
		SearchStartsAt: searchStart, SearchEndsAt: searchStart.Add(getSearchTimeout(request.Purpose)),
	}
	if request.Estimate != nil {
		params.DistanceKm, params.Fare = &request.Estimate.DistanceKm, &request.Estimate.Fare
	}
	ride, err := tx.InsertRide(ctx, params)
	if err != nil {
		return fmt.Errorf("insert ride: %w", err)
	}
	if searchStart.After(now) {
		return s.announceRide(ctx, tx, &ride)
	}
	return s.continueSearch(ctx, tx, &ride)
}

// saveRide writes the mutable columns of a locked ride and announces its state.
func (s *Service) saveRide(ctx context.Context, tx *postgres.Tx, r *db.Ride) error {
	r.UpdatedAt = s.Clock.Now()
	err := tx.UpdateRide(ctx, db.UpdateRideParams{
		ID: r.ID, State: r.State, DriverID: r.DriverID, ProviderID: r.ProviderID, ProviderUserID: r.ProviderUserID,
		DropLat: r.DropLat, DropLng: r.DropLng, DistanceKm: r.DistanceKm, Fare: r.Fare,
		SearchEndsAt: r.SearchEndsAt, DeadlineAt: r.DeadlineAt, OfferedDriverID: r.OfferedDriverID,
		OfferedDriverIds: r.OfferedDriverIds, WithdrawnDriverIds: r.WithdrawnDriverIds,
		Failure: r.Failure, FailureReason: r.FailureReason, FallbackProviderID: r.FallbackProviderID, UpdatedAt: r.UpdatedAt,
	})
	if err != nil {
		return fmt.Errorf("update ride: %w", err)
	}
	return s.announceRide(ctx, tx, r)
}

// LockOpenRide returns the open ride of a locked booking, or nil when it has none.
func LockOpenRide(ctx context.Context, tx *postgres.Tx, bookingID uuid.UUID) (*db.Ride, error) {
	ride, err := tx.LockLatestRide(ctx, bookingID)
	if err != nil && !postgres.IsNoRows(err) {
		return nil, fmt.Errorf("lock latest ride: %w", err)
	}
	if !IsOpen(ride.State) {
		return nil, nil
	}
	return &ride, nil
}
