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
	"wanza.et/server/internal/geo"
)

// position is a driver's last report. Its fields are nil for a driver who has sent none.
type position struct {
	lat, lng   *float64
	reportedAt *time.Time
}

// ListLatestRides returns the latest ride of each booking that has one, by booking id, as its client sees it.
func (s *Service) ListLatestRides(ctx context.Context, q *db.Queries, bookingIDs []uuid.UUID) (map[uuid.UUID]api.Ride, error) {
	rows, err := q.ListLatestRides(ctx, bookingIDs)
	if err != nil {
		return nil, fmt.Errorf("list latest rides: %w", err)
	}
	now := s.Clock.Now()
	return lo.Associate(rows, func(row db.ListLatestRidesRow) (uuid.UUID, api.Ride) {
		return row.Ride.BookingID, toAPIRide(row, now)
	}), nil
}

func toAPIRide(row db.ListLatestRidesRow, now time.Time) api.Ride {
	ride := row.Ride
	tracking := buildRideEvent(&ride, position{row.DriverLat, row.DriverLng, row.ReportedAt})
	result := api.Ride{
		ID: ride.ID, BookingID: ride.BookingID, DriverID: ride.DriverID,
		Type: ride.Type, Purpose: ride.Purpose, State: ride.State, Failure: ride.Failure,
		PickupLat: ride.PickupLat, PickupLng: ride.PickupLng, PickupText: ride.PickupText,
		DropLat: ride.DropLat, DropLng: ride.DropLng, DropText: ride.DropText,
		DistanceKm: ride.DistanceKm, Fare: ride.Fare, AmountDue: calculateAmountDue(&ride),
		DriverLat: tracking.DriverLat, DriverLng: tracking.DriverLng,
		DriverPositionAt: tracking.DriverPositionAt, DriverDistanceKm: tracking.DriverDistanceKm,
		ProviderName: row.ProviderName, ProviderPhone: row.ProviderPhone,
		AllowedActions: listClientActions(ride.Purpose, ride.State, lo.FromPtr(row.ReportedAt), now),
		ScheduledAt:    ride.ScheduledAt, CreatedAt: ride.CreatedAt, UpdatedAt: ride.UpdatedAt,
	}
	if ride.State == api.RideStateSearching && ride.SearchStartsAt.After(now) {
		result.SearchStartsAt = &ride.SearchStartsAt
	}
	if ride.DriverID != nil {
		result.Driver = &api.RideDriver{
			Name: *row.DriverName, VehicleDescription: *row.VehicleDescription, PlateNumber: *row.PlateNumber,
		}
		if hasActiveDriver(ride.State) {
			result.Driver.Phone = row.DriverPhone
		}
	}
	return result
}

// buildRideEvent includes driverPosition only while the ride has an active driver.
func buildRideEvent(ride *db.Ride, driverPosition position) api.RideUpdatedEvent {
	event := api.RideUpdatedEvent{RideID: ride.ID, BookingID: ride.BookingID, State: ride.State}
	if !hasActiveDriver(ride.State) || driverPosition.reportedAt == nil {
		return event
	}
	event.DriverLat, event.DriverLng, event.DriverPositionAt = driverPosition.lat, driverPosition.lng, driverPosition.reportedAt
	driverPoint := geo.Point{Lat: *driverPosition.lat, Lng: *driverPosition.lng}
	if ride.State != api.RideStatePickedUp {
		event.DriverDistanceKm = new(geo.CalculateDistanceKm(driverPoint, getPickupPoint(ride)))
	} else if ride.DropLat != nil {
		event.DriverDistanceKm = new(geo.CalculateDistanceKm(driverPoint, geo.Point{Lat: *ride.DropLat, Lng: *ride.DropLng}))
	}
	return event
}

func getPickupPoint(ride *db.Ride) geo.Point {
	return geo.Point{Lat: ride.PickupLat, Lng: ride.PickupLng}
}

// calculateAmountDue returns what the client pays the driver, or nil while the fare is unknown.
func calculateAmountDue(ride *db.Ride) *decimal.Decimal {
	if ride.Fare == nil {
		return nil
	}
	return new(ride.Fare.Add(ride.GoodsAmount))
}
