package dispatch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
)

// fleetKey's zero value precedes every row, because StatusRank starts at 1.
type fleetKey struct {
	StatusRank int
	FullName   string
	ID         uuid.UUID
}

// ListFleetDrivers returns a page of providerID's join requests, then of its drivers on a job, online and offline.
func (s *Service) ListFleetDrivers(ctx context.Context, providerID uuid.UUID, params api.ListFleetDriversParams) (api.FleetDriverPage, error) {
	page, err := pagination.ParseRequest[fleetKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.FleetDriverPage{}, err
	}
	now := s.Clock.Now()
	reportedAfter, after := now.Add(-maxPositionAge), lo.FromPtr(page.After)
	rows, err := s.DB.ListFleetDrivers(ctx, db.ListFleetDriversParams{
		ProviderID: providerID, RideID: params.RideID, ReportedAfter: reportedAfter,
		AfterStatusRank: after.StatusRank, AfterFullName: after.FullName, AfterID: after.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.FleetDriverPage{}, fmt.Errorf("list fleet drivers: %w", err)
	}
	counts, err := s.DB.CountFleetDrivers(ctx, db.CountFleetDriversParams{ProviderID: providerID, ReportedAfter: reportedAfter})
	if err != nil {
		return api.FleetDriverPage{}, fmt.Errorf("count fleet drivers: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListFleetDriversRow) fleetKey {
		return fleetKey{row.StatusRank, row.FullName, row.Driver.ID}
	})
	return api.FleetDriverPage{
		Items:      lo.Map(rows, func(row db.ListFleetDriversRow, _ int) api.FleetDriver { return toFleetDriver(row, now) }),
		NextCursor: nextCursor,
		Counts:     api.FleetCounts{OnJob: counts.OnJob, Online: counts.Online, Offline: counts.Total - counts.OnJob - counts.Online},
	}, nil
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
