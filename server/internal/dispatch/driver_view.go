package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/upload"
)

// ListDrivers returns the profiles of driverIDs, in that order.
func ListDrivers(ctx context.Context, q *db.Queries, driverIDs []uuid.UUID) ([]api.Driver, error) {
	rows, err := q.ListDriverProfiles(ctx, driverIDs)
	if err != nil {
		return nil, fmt.Errorf("list driver profiles: %w", err)
	}
	return lo.Map(rows, func(row db.ListDriverProfilesRow, _ int) api.Driver { return toAPIDriver(row) }), nil
}

// GetDriver returns the profile of driverID, or not_found before the account has applied.
func (s *Service) GetDriver(ctx context.Context, driverID uuid.UUID) (api.Driver, error) {
	profile, err := getProfile(ctx, s.DB.Queries, driverID)
	return toAPIDriver(profile), err
}

func getProfile(ctx context.Context, q *db.Queries, driverID uuid.UUID) (db.ListDriverProfilesRow, error) {
	rows, err := q.ListDriverProfiles(ctx, []uuid.UUID{driverID})
	if err != nil {
		return db.ListDriverProfilesRow{}, fmt.Errorf("get driver profile: %w", err)
	}
	if len(rows) == 0 {
		return db.ListDriverProfilesRow{}, apperror.NotFound("driver")
	}
	return rows[0], nil
}

func toAPIDriver(row db.ListDriverProfilesRow) api.Driver {
	driver := row.Driver
	result := api.Driver{
		ID: driver.ID, UserID: driver.UserID, FullName: row.FullName, Phone: lo.FromPtr(row.Phone),
		Type: driver.Type, LicenseNo: driver.LicenseNo, LicensePhotoURL: lo.FromPtr(upload.FormatOptionalURL(driver.LicenseUploadID)),
		VehicleDescription: driver.VehicleDescription, PlateNumber: driver.PlateNumber,
		City: driver.City, Lat: driver.BaseLat, Lng: driver.BaseLng,
		Status: driver.Status, StatusReason: driver.StatusReason, SubmittedAt: driver.SubmittedAt,
	}
	if driver.FleetProviderID != nil {
		result.FleetLink = &api.FleetLink{
			ProviderID: *driver.FleetProviderID, ProviderName: *row.FleetName, Status: *driver.FleetLinkStatus,
			IsProviderUnverified: lo.EmptyableToPtr(*row.FleetStatus != api.VerificationStatusVerified),
		}
	}
	return result
}
