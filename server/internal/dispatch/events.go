package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
)

// announceRide publishes a saved ride to those who follow it, and sets the timer of its deadline.
func (s *Service) announceRide(ctx context.Context, tx *postgres.Tx, ride *db.Ride) error {
	if deadline := ride.DeadlineAt; deadline != nil {
		tx.AfterCommit(func() { s.Jobs.Schedule(jobs.RideDeadline, *deadline) })
	}
	driver, err := getRideDriver(ctx, tx.Queries, ride)
	if err != nil {
		return err
	}
	operatorUserID := getOperatorUserID(driver.FleetUserID, driver.FleetLinkStatus)
	event := buildRideEvent(ride, position{driver.Lat, driver.Lng, driver.ReportedAt})
	s.publishAfterCommit(tx, api.EventTypeRideUpdated, event, listRideViewers(ride, operatorUserID)...)
	if ride.DriverID != nil {
		s.publishAfterCommit(tx, api.EventTypeFleetUpdated, api.FleetUpdatedEvent{DriverID: *ride.DriverID}, operatorUserID)
	}
	if hasActiveDriver(ride.State) {
		s.publishAfterCommit(tx, api.EventTypeJobUpdated, api.JobUpdatedEvent{RideID: ride.ID}, driver.UserID)
	}
	return nil
}

// GetRideEvent returns a ride's state with its driver's current position.
func GetRideEvent(ctx context.Context, q *db.Queries, ride *db.Ride) (api.RideUpdatedEvent, error) {
	driver, err := getRideDriver(ctx, q, ride)
	return buildRideEvent(ride, position{driver.Lat, driver.Lng, driver.ReportedAt}), err
}

// getRideDriver returns the zero row for a ride without a driver.
func getRideDriver(ctx context.Context, q *db.Queries, ride *db.Ride) (db.GetDriverPresenceRow, error) {
	if ride.DriverID == nil {
		return db.GetDriverPresenceRow{}, nil
	}
	driver, err := q.GetDriverPresence(ctx, *ride.DriverID)
	if err != nil {
		return driver, fmt.Errorf("get driver of ride: %w", err)
	}
	return driver, nil
}

// listRideViewers returns the only users who may see the position of a ride's driver.
func listRideViewers(ride *db.Ride, operatorUserID uuid.UUID) []uuid.UUID {
	return []uuid.UUID{ride.ClientID, lo.FromPtr(ride.ProviderUserID), operatorUserID}
}

// getOperatorUserID returns the owner of a driver's confirmed fleet, or uuid.Nil.
func getOperatorUserID(fleetUserID *uuid.UUID, linkStatus *api.FleetLinkStatus) uuid.UUID {
	if !isConfirmed(linkStatus) {
		return uuid.Nil
	}
	return *fleetUserID
}

func isConfirmed(linkStatus *api.FleetLinkStatus) bool {
	return lo.FromPtr(linkStatus) == api.FleetLinkStatusConfirmed
}

// publishEvent ignores uuid.Nil and repeated entries of userIDs.
func (s *Service) publishEvent(eventType api.EventType, data any, userIDs ...uuid.UUID) {
	if recipients := lo.Uniq(lo.Compact(userIDs)); len(recipients) > 0 {
		s.Events.Publish(realtime.Event{Type: eventType, Data: data}, recipients...)
	}
}

func (s *Service) publishAfterCommit(tx *postgres.Tx, eventType api.EventType, data any, userIDs ...uuid.UUID) {
	tx.AfterCommit(func() { s.publishEvent(eventType, data, userIDs...) })
}

func (s *Service) notifyAboutRide(ctx context.Context, tx *postgres.Tx, ride *db.Ride, userID uuid.UUID, entryType api.NotificationType) error {
	return s.Notifications.Notify(ctx, tx, notification.Entry{UserID: userID, Type: entryType, BookingID: &ride.BookingID})
}
