package dispatch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
)

// ListFleetDrivers returns all of providerID's join requests, then all of its drivers.
func (s *Service) ListFleetDrivers(ctx context.Context, providerID uuid.UUID) (api.FleetDriverPage, error) {
	rows, err := s.DB.ListFleetDrivers(ctx, providerID)
	if err != nil {
		return api.FleetDriverPage{}, fmt.Errorf("list fleet drivers: %w", err)
	}
	now := s.Clock.Now()
	drivers := lo.Map(rows, func(row db.ListFleetDriversRow, _ int) api.FleetDriver { return toFleetDriver(row, now) })
	return api.FleetDriverPage{Items: drivers}, nil
}

// toFleetDriver shows presence only after the link is confirmed, and a position only while the driver works.
func toFleetDriver(row db.ListFleetDriversRow, now time.Time) api.FleetDriver {
	driver := api.FleetDriver{
		ID: row.Driver.ID, FullName: row.FullName, Phone: lo.FromPtr(row.Phone), Type: row.Driver.Type,
		VehicleDescription: row.Driver.VehicleDescription, PlateNumber: row.Driver.PlateNumber, LinkStatus: *row.Driver.FleetLinkStatus,
	}
	if !isConfirmed(row.Driver.FleetLinkStatus) {
		return driver
	}
	driver.IsOnline = isReceivingOffers(row.IsOnline, row.ReportedAt, now)
	if row.RideID != nil {
		driver.Job = &api.FleetJob{
			RideID: *row.RideID, Purpose: *row.Purpose, State: *row.State, PickupArea: *row.PickupArea, DropArea: *row.DropArea,
		}
		if lo.FromPtr(row.RideProviderID) == *row.Driver.FleetProviderID {
			driver.Job.BookingID = row.BookingID
		}
	}
	if driver.IsOnline || driver.Job != nil {
		driver.Lat, driver.Lng, driver.PositionAt = row.Lat, row.Lng, row.ReportedAt
	}
	return driver
}
