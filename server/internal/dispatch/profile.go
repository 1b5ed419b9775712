package dispatch

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
	"wanza.et/server/internal/upload"
)

var errJobActive = apperror.Conflict("job_active", "type and license cannot change during an offer or a job")

// SaveDriver submits, resubmits or edits the driver profile of userID. Admins are notified each time the
// driver enters their queue.
func (s *Service) SaveDriver(ctx context.Context, userID uuid.UUID, input api.DriverInput) (api.Driver, error) {
	err := cmp.Or(
		textinput.TrimRequired("licenseNo", &input.LicenseNo),
		textinput.TrimRequired("vehicleDescription", &input.VehicleDescription),
		textinput.TrimRequired("plateNumber", &input.PlateNumber),
		textinput.TrimRequired("city", &input.City),
	)
	if err != nil {
		return api.Driver{}, err
	}
	driverID, err := postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (uuid.UUID, error) {
		return s.saveProfile(ctx, tx, userID, input)
	})
	if err != nil {
		return api.Driver{}, err
	}
	return s.GetDriver(ctx, driverID)
}

func (s *Service) saveProfile(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, input api.DriverInput) (uuid.UUID, error) {
	// A first application has no driver row to lock, so the account's row serializes its retries.
	account, err := tx.LockAccountRow(ctx, userID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("lock account: %w", err)
	}
	current, err := tx.LockDriverByUser(ctx, userID)
	if err != nil && !postgres.IsNoRows(err) {
		return uuid.Nil, fmt.Errorf("lock driver: %w", err)
	}
	if account.Status != api.UserStatusActive || current.Status == api.VerificationStatusSuspended {
		return uuid.Nil, apperror.Forbidden("account_suspended", "a suspended driver cannot be changed")
	}
	profile, err := s.mergeInput(ctx, tx.Queries, userID, current, input)
	if err != nil {
		return uuid.Nil, err
	}
	entersQueue := profile.Status != current.Status
	if entersQueue && current.CurrentRideID != nil {
		return uuid.Nil, errJobActive
	}
	if err := tx.UpsertDriver(ctx, profile); err != nil {
		return uuid.Nil, fmt.Errorf("save driver: %w", err)
	}
	if err := s.HandleDriverStatusChange(ctx, tx, profile.ID); err != nil || !entersQueue {
		return profile.ID, err
	}
	return profile.ID, s.Notifications.NotifyAdmins(ctx, tx, api.NotificationTypeApplicationSubmitted, userID, account.FullName)
}

// mergeInput returns the row to store. current is the zero Driver before the first application.
func (s *Service) mergeInput(ctx context.Context, q *db.Queries, userID uuid.UUID, current db.Driver, input api.DriverInput) (db.UpsertDriverParams, error) {
	uploadIDs, err := upload.ResolveURLs(ctx, q, userID, "licensePhotoUrl", []string{input.LicensePhotoURL}, api.UploadPurposeLicense)
	if err != nil {
		return db.UpsertDriverParams{}, err
	}
	profile := db.UpsertDriverParams{
		ID: cmp.Or(current.ID, uuid.New()), UserID: userID, Type: input.Type,
		LicenseNo: input.LicenseNo, LicenseUploadID: &uploadIDs[0],
		VehicleDescription: input.VehicleDescription, PlateNumber: input.PlateNumber,
		City: input.City, BaseLat: input.Lat, BaseLng: input.Lng, Status: current.Status, SubmittedAt: current.SubmittedAt,
	}
	hasNewCredentials := current.Type != input.Type || current.LicenseNo != input.LicenseNo ||
		lo.FromPtr(current.LicenseUploadID) != uploadIDs[0]
	if hasNewCredentials || current.Status == api.VerificationStatusRejected {
		profile.Status, profile.SubmittedAt = api.VerificationStatusPending, s.Clock.Now()
	}
	return profile, nil
}

// HandleDriverStatusChange follows a write to the driver's row: a driver who is not verified goes offline,
// and an independent ambulance's provider is created or brought up to date.
func (s *Service) HandleDriverStatusChange(ctx context.Context, tx *postgres.Tx, driverID uuid.UUID) error {
	driver, err := tx.LockDriverByID(ctx, driverID)
	if err != nil {
		return fmt.Errorf("lock driver: %w", err)
	}
	if driver.Status != api.VerificationStatusVerified {
		if err := s.SetOffline(ctx, tx, driverID); err != nil {
			return err
		}
	}
	return s.syncOperator(ctx, tx, driverID)
}
