package dispatch

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// HandleDeadline continues the search of a locked ride whose deadline has passed, and ignores any other ride.
func (s *Service) HandleDeadline(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	if ride.DeadlineAt == nil || ride.DeadlineAt.After(s.Clock.Now()) {
		return nil
	}
	return s.continueSearch(ctx, tx, ride)
}

// continueSearch ends the open offer, if any, and makes the next one. Without a candidate an ambulance
// ride fails, and a taxi ride waits for its next attempt.
func (s *Service) continueSearch(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	now := s.Clock.Now()
	isAmbulance := ride.Purpose == api.RidePurposeAmbulance
	if !now.Before(ride.SearchEndsAt) {
		return s.FailRide(ctx, tx, ride, lo.Ternary(isAmbulance, api.RideFailureExpired, api.RideFailureNoDriver))
	}
	if err := s.releaseClaim(ctx, tx, ride); err != nil {
		return err
	}
	driver, err := s.claimDriver(ctx, tx, ride)
	switch {
	case err == nil:
		s.openOffer(tx, ride, driver)
	case !postgres.IsNoRows(err):
		return fmt.Errorf("claim driver: %w", err)
	case isAmbulance:
		return s.FailRide(ctx, tx, ride, api.RideFailureNoDriver)
	default:
		ride.DeadlineAt = new(lo.Earliest(now.Add(taxiRetryInterval), ride.SearchEndsAt))
	}
	return s.saveRide(ctx, tx, ride)
}

// claimDriver reserves the best candidate for ride. It returns pgx.ErrNoRows when there is none.
func (s *Service) claimDriver(ctx context.Context, tx *postgres.Tx, ride *db.Ride) (db.ClaimNearestDriverRow, error) {
	claimFromFleet := func(operatorID *uuid.UUID) (db.ClaimNearestDriverRow, error) {
		return tx.ClaimNearestDriver(ctx, db.ClaimNearestDriverParams{
			RideID: ride.ID, ClientID: ride.ClientID, Type: ride.Type, Lat: ride.PickupLat, Lng: ride.PickupLng, OperatorID: operatorID,
			RadiusMetres: searchRadiusMetres, ReportedAfter: s.Clock.Now().Add(-maxPositionAge),
			ExcludedDriverIds: lo.Union(ride.OfferedDriverIds, ride.WithdrawnDriverIds),
		})
	}
	switch ride.Purpose {
	case api.RidePurposeAmbulance:
		return claimFromFleet(ride.ProviderID) // nil, and so any fleet, unless the client chose an operator
	case api.RidePurposeDelivery:
		if driver, err := claimFromFleet(ride.ProviderID); !postgres.IsNoRows(err) {
			return driver, err
		}
	}
	return claimFromFleet(nil)
}

func (s *Service) openOffer(tx *postgres.Tx, ride *db.Ride, driver db.ClaimNearestDriverRow) {
	expiresAt := s.Clock.Now().Add(offerTimeout)
	if ride.Purpose == api.RidePurposeAmbulance {
		// The booking expires with the search, so the driver's countdown must not promise more.
		expiresAt = lo.Earliest(expiresAt, ride.SearchEndsAt)
	}
	ride.OfferedDriverID, ride.DeadlineAt = &driver.ID, &expiresAt
	ride.OfferedDriverIds = append(ride.OfferedDriverIds, driver.ID)
	s.publishAfterCommit(tx, api.EventTypeJobOffered, api.JobOfferedEvent{RideID: ride.ID, ExpiresAt: expiresAt}, driver.UserID)
}

// releaseClaim frees the driver who holds ride's offer or job, if there is one.
func (s *Service) releaseClaim(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	if ride.OfferedDriverID == nil && ride.DriverID == nil {
		return nil
	}
	userID, err := tx.ReleaseDriverClaim(ctx, ride.ID)
	if err != nil {
		return fmt.Errorf("release driver: %w", err)
	}
	ride.OfferedDriverID = nil
	s.publishAfterCommit(tx, api.EventTypeJobUpdated, api.JobUpdatedEvent{RideID: ride.ID}, userID)
	return nil
}

// restartSearch takes the assigned driver off ride permanently, and offers it to the other drivers again.
func (s *Service) restartSearch(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	if err := s.releaseClaim(ctx, tx, ride); err != nil {
		return err
	}
	ride.State = api.RideStateSearching
	// The next announcement no longer reaches this driver's operator.
	if err := s.announceRide(ctx, tx, ride); err != nil {
		return err
	}
	ride.WithdrawnDriverIds = append(ride.WithdrawnDriverIds, *ride.DriverID)
	ride.DriverID, ride.OfferedDriverIds = nil, []uuid.UUID{}
	ride.SearchEndsAt = s.Clock.Now().Add(getSearchTimeout(ride.Purpose))
	if !ride.IsProviderFixed {
		ride.ProviderID, ride.ProviderUserID = nil, nil
	}
	return s.continueSearch(ctx, tx, ride)
}

// hasSeenRide reports whether ride was offered to driverID. To any other driver it does not exist.
func hasSeenRide(ride *db.Ride, driverID uuid.UUID) bool {
	return slices.Contains(ride.OfferedDriverIds, driverID) || slices.Contains(ride.WithdrawnDriverIds, driverID)
}

// HoldsDriver reports whether driverID has ride's open offer or its running job.
func HoldsDriver(ride *db.Ride, driverID uuid.UUID) bool {
	return lo.FromPtr(ride.OfferedDriverID) == driverID || (hasActiveDriver(ride.State) && *ride.DriverID == driverID)
}
