package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/searchindex"
)

// syncOperator sets the provider that a driver works for: the confirmed fleet, or else, for a verified
// ambulance, a one-vehicle provider that the driver owns.
func (s *Service) syncOperator(ctx context.Context, tx *postgres.Tx, driverID uuid.UUID) error {
	profile, err := getProfile(ctx, tx.Queries, driverID)
	if err != nil {
		return err
	}
	driver := profile.Driver
	isInFleet := isConfirmed(driver.FleetLinkStatus)
	isIndependentAmbulance := !isInFleet && driver.Type == api.VehicleTypeAmbulance && driver.Status == api.VerificationStatusVerified
	ownProviderID, err := s.syncOwnProvider(ctx, tx, profile, isIndependentAmbulance)
	if err != nil {
		return err
	}
	params := db.SetDriverOperatorParams{ID: driverID}
	if isInFleet {
		params.OperatorID = driver.FleetProviderID
	} else if isIndependentAmbulance {
		params.OperatorID = &ownProviderID
	}
	return tx.SetDriverOperator(ctx, params)
}

// syncOwnProvider copies the profile to the driver's own provider, and creates that provider when isListed.
// An unlisted one is suspended, which keeps it out of both search and the verification queue.
func (s *Service) syncOwnProvider(ctx context.Context, tx *postgres.Tx, profile db.ListDriverProfilesRow, isListed bool) (uuid.UUID, error) {
	driver := profile.Driver
	providerID, err := tx.UpdateDriverOwnProvider(ctx, db.UpdateDriverOwnProviderParams{
		UserID: driver.UserID, Name: profile.FullName, Phone: lo.FromPtr(profile.Phone),
		LicenseNo: driver.LicenseNo, LicenseUploadID: driver.LicenseUploadID, Lat: driver.BaseLat, Lng: driver.BaseLng, City: driver.City,
		Status: lo.Ternary(isListed, api.VerificationStatusVerified, api.VerificationStatusSuspended),
	})
	switch {
	case err == nil:
		return providerID, searchindex.RefreshProvider(ctx, tx.Queries, providerID)
	case !postgres.IsNoRows(err):
		return uuid.Nil, fmt.Errorf("update provider of driver: %w", err)
	case !isListed:
		return uuid.Nil, nil
	}
	created, err := provider.Create(ctx, tx, db.InsertProviderParams{
		ID: uuid.New(), OwnerUserID: driver.UserID, Category: api.CategoryAmbulance, Name: profile.FullName,
		Phone: lo.FromPtr(profile.Phone), LicenseNo: driver.LicenseNo, LicenseUploadID: driver.LicenseUploadID,
		Lat: driver.BaseLat, Lng: driver.BaseLng, City: driver.City, AddressText: driver.City,
		Status: api.VerificationStatusVerified, SubmittedAt: s.Clock.Now(),
	})
	return created.ID, err
}
