package dispatch

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

var (
	errOfferExpired = apperror.Conflict("offer_expired", "the offer is no longer open")
	errJobEnded     = apperror.Conflict("job_ended", "the job has ended or belongs to another driver")
)

// ApplyDriverStep moves a locked ride to step.State for driverID. A step that repeats the driver's last
// one, as after a lost response, succeeds and changes nothing.
func (s *Service) ApplyDriverStep(ctx context.Context, tx *postgres.Tx, ride *db.Ride, driverID uuid.UUID, step api.RideStateChange) error {
	isOwnJob := lo.FromPtr(ride.DriverID) == driverID
	isRepeatedWithdrawal := step.State == api.RideStateSearching && slices.Contains(ride.WithdrawnDriverIds, driverID)
	switch {
	case !hasSeenRide(ride, driverID):
		return apperror.NotFound("ride")
	case isRepeatedWithdrawal || (isOwnJob && step.State == ride.State):
		return nil
	case step.State == api.RideStateAssigned && !isOwnJob:
		return s.acceptOffer(ctx, tx, ride, driverID)
	case !isOwnJob || !IsOpen(ride.State):
		return errJobEnded
	case !slices.Contains(listDriverSteps(ride.State), step.State):
		return apperror.Conflict("invalid_transition", "ride state cannot change from %s to %s", ride.State, step.State)
	default:
		return s.advanceJob(ctx, tx, ride, step)
	}
}

func (s *Service) advanceJob(ctx context.Context, tx *postgres.Tx, ride *db.Ride, step api.RideStateChange) error {
	switch step.State {
	case api.RideStateSearching:
		return s.restartSearch(ctx, tx, ride)
	case api.RideStateDelivered:
		return s.deliverRide(ctx, tx, ride)
	case api.RideStateFailed:
		return s.reportFailure(ctx, tx, ride, lo.FromPtr(step.Reason))
	case api.RideStateArrived:
		if err := s.notifyOfArrival(ctx, tx, ride); err != nil {
			return err
		}
	}
	ride.State = step.State
	return s.saveRide(ctx, tx, ride)
}

// reportFailure also takes the driver offline: a broken-down vehicle would be the nearest candidate of the retry.
func (s *Service) reportFailure(ctx context.Context, tx *postgres.Tx, ride *db.Ride, reason string) error {
	if err := s.SetOffline(ctx, tx, *ride.DriverID); err != nil {
		return err
	}
	ride.FailureReason = lo.EmptyableToPtr(strings.TrimSpace(reason))
	return s.FailRide(ctx, tx, ride, api.RideFailureDriverReported)
}

// notifyOfArrival tells whoever waits at the pickup: the seller of a delivery, or else the client.
func (s *Service) notifyOfArrival(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	userID := ride.ClientID
	if ride.Purpose == api.RidePurposeDelivery {
		userID = *ride.ProviderUserID
	}
	return s.notifyAboutRide(ctx, tx, ride, userID, api.NotificationTypeRideArrived)
}

func (s *Service) acceptOffer(ctx context.Context, tx *postgres.Tx, ride *db.Ride, driverID uuid.UUID) error {
	if lo.FromPtr(ride.OfferedDriverID) != driverID || !s.Clock.Now().Before(*ride.DeadlineAt) {
		return errOfferExpired
	}
	if ride.Purpose == api.RidePurposeAmbulance {
		if err := assignOperator(ctx, tx, ride, driverID); err != nil {
			return err
		}
	}
	ride.State, ride.DriverID = api.RideStateAssigned, &driverID
	ride.OfferedDriverID, ride.DeadlineAt = nil, nil
	if err := s.notifyAboutRide(ctx, tx, ride, ride.ClientID, api.NotificationTypeRideAssigned); err != nil {
		return err
	}
	return s.saveRide(ctx, tx, ride)
}

// assignOperator makes the driver's operator the ride's provider. It refuses a driver who has left the
// chosen fleet, or whose operator has lost its verification, since the offer.
func assignOperator(ctx context.Context, tx *postgres.Tx, ride *db.Ride, driverID uuid.UUID) error {
	operator, err := tx.GetDriverOperator(ctx, driverID)
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("get operator of driver: %w", err)
	}
	if err != nil || (ride.IsProviderFixed && operator.ID != *ride.ProviderID) {
		return errOfferExpired
	}
	ride.ProviderID = &operator.ID
	if !operator.IsIndependent {
		ride.ProviderUserID = &operator.OwnerUserID
	}
	return nil
}

// DeclineOffer moves the offer of a locked ride from driverID to the next driver. An offer that has already
// ended needs no decline, so that succeeds too.
func (s *Service) DeclineOffer(ctx context.Context, tx *postgres.Tx, ride *db.Ride, driverID uuid.UUID) error {
	if !hasSeenRide(ride, driverID) {
		return apperror.NotFound("ride")
	}
	if lo.FromPtr(ride.OfferedDriverID) != driverID {
		return nil
	}
	return s.continueSearch(ctx, tx, ride)
}
