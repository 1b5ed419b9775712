package dispatch

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
)

// ApplyClientStep cancels a locked ride, or replaces its driver when target is searching. Repeating
// either changes nothing.
func (s *Service) ApplyClientStep(ctx context.Context, tx *postgres.Tx, ride *db.Ride, target api.RideState) error {
	if target != api.RideStateCancelled && target != api.RideStateSearching {
		return apperror.Forbidden("forbidden", "the client cannot set ride state %s", target)
	}
	driver, err := getRideDriver(ctx, tx.Queries, ride)
	if err != nil || ride.State == target {
		return err
	}
	action := lo.Ternary(target == api.RideStateCancelled, api.RideActionCancel, api.RideActionReplaceDriver)
	if !slices.Contains(listClientActions(ride.Purpose, ride.State, lo.FromPtr(driver.ReportedAt), s.Clock.Now()), action) {
		return apperror.Conflict("action_not_allowed", "allowedActions of this %s ride does not include %s", ride.State, action)
	}
	if action == api.RideActionCancel {
		return s.CancelRide(ctx, tx, ride)
	}
	if err := s.notifyJobCancelled(ctx, tx, ride); err != nil {
		return err
	}
	return s.restartSearch(ctx, tx, ride)
}

// CancelRideBeforePickup cancels the ride of a locked booking, if it has one that is not yet picked up.
func (s *Service) CancelRideBeforePickup(ctx context.Context, tx *postgres.Tx, bookingID uuid.UUID) error {
	ride, err := LockOpenRide(ctx, tx, bookingID)
	if ride == nil || !IsBeforePickup(ride.State) {
		return err
	}
	return s.CancelRide(ctx, tx, ride)
}

// CancelRide ends a locked open ride and tells its driver.
func (s *Service) CancelRide(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	if err := s.notifyJobCancelled(ctx, tx, ride); err != nil {
		return err
	}
	return s.endRide(ctx, tx, ride, api.RideStateCancelled)
}

// notifyJobCancelled tells the ride's driver, if it has one. The entry names no booking, which a driver cannot see.
func (s *Service) notifyJobCancelled(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	driver, err := getRideDriver(ctx, tx.Queries, ride)
	if err != nil || ride.DriverID == nil {
		return err
	}
	return s.Notifications.Notify(ctx, tx, notification.Entry{UserID: driver.UserID, Type: api.NotificationTypeJobCancelled})
}

// deliverRide ends a locked ride that is picked up. A ride without a destination pin is priced from the
// driver's position.
func (s *Service) deliverRide(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	if ride.Fare == nil {
		driver, err := getRideDriver(ctx, tx.Queries, ride)
		if err != nil {
			return err
		}
		estimate, err := QuoteFare(ctx, tx.Queries, getPickupPoint(ride), geo.Point{Lat: *driver.Lat, Lng: *driver.Lng})
		if err != nil {
			return err
		}
		ride.DropLat, ride.DropLng, ride.DistanceKm, ride.Fare = driver.Lat, driver.Lng, &estimate.DistanceKm, &estimate.Fare
	}
	return s.endRide(ctx, tx, ride, api.RideStateDelivered)
}

// FailRide ends a locked open ride and tells those who must act on it. An ambulance ride that was open to
// any operator gets the nearest one to call.
func (s *Service) FailRide(ctx context.Context, tx *postgres.Tx, ride *db.Ride, failure api.RideFailure) error {
	ride.Failure = &failure
	if !ride.IsProviderFixed {
		operators, err := listNearestProviders(ctx, tx.Queries, api.CategoryAmbulance, getPickupPoint(ride), 1)
		if err != nil {
			return err
		}
		ride.FallbackProviderID = lo.EmptyableToPtr(lo.FirstOrEmpty(operators).ID)
	}
	for _, userID := range listFailureRecipients(ride) {
		if err := s.notifyAboutRide(ctx, tx, ride, userID, api.NotificationTypeRideFailed); err != nil {
			return err
		}
	}
	return s.endRide(ctx, tx, ride, api.RideStateFailed)
}

func listFailureRecipients(ride *db.Ride) []uuid.UUID {
	switch {
	case *ride.Failure == api.RideFailureExpired:
		return nil // The booking's booking_expired entry says the same.
	case ride.Purpose == api.RidePurposeDelivery:
		return []uuid.UUID{ride.ClientID, *ride.ProviderUserID}
	default:
		return []uuid.UUID{ride.ClientID}
	}
}

func (s *Service) endRide(ctx context.Context, tx *postgres.Tx, ride *db.Ride, state api.RideState) error {
	if err := s.releaseClaim(ctx, tx, ride); err != nil {
		return err
	}
	ride.State, ride.DeadlineAt = state, nil
	return s.saveRide(ctx, tx, ride)
}
