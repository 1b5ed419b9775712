package dispatch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// GetPresence returns the driver's switch and how long the last position qualifies for offers.
func (s *Service) GetPresence(ctx context.Context, driverID uuid.UUID) (api.Presence, error) {
	row, err := s.DB.GetDriverPresence(ctx, driverID)
	if err != nil {
		return api.Presence{}, fmt.Errorf("get presence: %w", err)
	}
	return toAPIPresence(lo.FromPtr(row.IsOnline), lo.FromPtr(row.ReportedAt), s.Clock.Now()), nil
}

// SavePosition stores a position, turns the switch on unless input.IsPositionOnly, and passes the position
// to the viewers of the driver's job. It is the server's most frequent write, so it is one statement.
func (s *Service) SavePosition(ctx context.Context, driverID uuid.UUID, input api.PresenceInput) (api.Presence, error) {
	if input.Lat == nil || input.Lng == nil {
		return api.Presence{}, apperror.Required(lo.Ternary(input.Lat == nil, "lat", "lng"))
	}
	now := s.Clock.Now()
	row, err := s.DB.SaveDriverPosition(ctx, db.SaveDriverPositionParams{
		DriverID: driverID, Lat: *input.Lat, Lng: *input.Lng, ReportedAt: now, TurnsOn: !lo.FromPtr(input.IsPositionOnly),
	})
	if err != nil {
		return api.Presence{}, fmt.Errorf("save position: %w", err)
	}
	operatorUserID := getOperatorUserID(row.FleetUserID, row.FleetLinkStatus)
	if row.IsOnline && !isReceivingOffers(row.WasOnline, row.PreviousReportedAt, now) {
		s.publishEvent(api.EventTypeFleetUpdated, api.FleetUpdatedEvent{DriverID: driverID}, operatorUserID)
	}
	if row.RideID != nil {
		ride := &db.Ride{
			ID: *row.RideID, BookingID: *row.BookingID, State: *row.State, ClientID: *row.ClientID, ProviderUserID: row.ProviderUserID,
			PickupLat: *row.PickupLat, PickupLng: *row.PickupLng, DropLat: row.DropLat, DropLng: row.DropLng,
		}
		event := buildRideEvent(ride, position{input.Lat, input.Lng, &now})
		s.publishEvent(api.EventTypeRideUpdated, event, listRideViewers(ride, operatorUserID)...)
	}
	return toAPIPresence(row.IsOnline, now, now), nil
}

// SetOffline turns the driver's switch off. An open offer or a job stays with the driver.
func (s *Service) SetOffline(ctx context.Context, tx *postgres.Tx, driverID uuid.UUID) error {
	rowCount, err := tx.SetDriverOffline(ctx, driverID)
	if err != nil || rowCount == 0 {
		return err
	}
	driver, err := tx.GetDriverPresence(ctx, driverID)
	if err != nil {
		return fmt.Errorf("get presence: %w", err)
	}
	operatorUserID := getOperatorUserID(driver.FleetUserID, driver.FleetLinkStatus)
	s.publishAfterCommit(tx, api.EventTypeFleetUpdated, api.FleetUpdatedEvent{DriverID: driverID}, operatorUserID)
	return nil
}

func toAPIPresence(isOnline bool, reportedAt, now time.Time) api.Presence {
	presence := api.Presence{IsOnline: isOnline, ServerTime: now}
	if isOnline {
		presence.OnlineUntil = new(reportedAt.Add(maxPositionAge))
	}
	return presence
}
