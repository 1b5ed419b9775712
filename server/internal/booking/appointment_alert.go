package booking

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/schedule"
)

// freedTime is a range of a schedule that a booking or a blocked time no longer holds.
type freedTime struct {
	schedule.Range
	ProviderID uuid.UUID
	ScheduleID uuid.UUID
	// PreviousClientID held the range and gets no alert. It is uuid.Nil for a blocked time.
	PreviousClientID uuid.UUID
}

func newFreedSlot(booking *record) freedTime {
	return freedTime{
		Range:            schedule.Range{Start: *booking.SlotStart, End: *booking.SlotEnd},
		ProviderID:       *booking.ProviderID,
		ScheduleID:       *booking.ScheduleID,
		PreviousClientID: booking.ClientID,
	}
}

// SetEarlierSlotAlert turns the client's alert on or off. Only an appointment that can still move can turn it on.
func (s *Service) SetEarlierSlotAlert(ctx context.Context, caller auth.Principal, id uuid.UUID, isEnabled bool) (api.Booking, error) {
	return s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, booking *record, current view) error {
		if err := checkAppointmentClient(current); err != nil {
			return err
		}
		if isEnabled {
			if err := checkMovable(booking.State, booking.SlotStart, booking.ExpiresAt, s.Clock.Now()); err != nil {
				return err
			}
		}
		booking.HasEarlierSlotAlert = isEnabled
		return s.saveBooking(ctx, tx, booking)
	})
}

// UnblockTime deletes one of the caller's blocked times and announces the first slot that this frees.
func (s *Service) UnblockTime(ctx context.Context, caller auth.Principal, blockedTimeID uuid.UUID) error {
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := schedule.Lock(ctx, tx, caller.ProviderID); err != nil {
			return err
		}
		row, err := tx.DeleteBlockedTime(ctx, db.DeleteBlockedTimeParams{ID: blockedTimeID, ProviderID: caller.ProviderID})
		if err != nil {
			return postgres.MapNotFound(err, "blocked time")
		}
		unblocked := schedule.Range{Start: row.StartsAt, End: row.EndsAt}
		return s.announceFreedTime(ctx, tx, freedTime{Range: unblocked, ProviderID: caller.ProviderID, ScheduleID: row.ScheduleID})
	})
}

// announceFreedTime offers the first bookable slot in freed to each later appointment that has an alert and can
// still move. It reserves nothing: the first client to reschedule gets the slot.
func (s *Service) announceFreedTime(ctx context.Context, tx *postgres.Tx, freed freedTime) error {
	alerts, err := tx.ListAppointmentAlerts(ctx, db.ListAppointmentAlertsParams{ScheduleID: freed.ScheduleID, EndsAfter: freed.Start})
	if err != nil || len(alerts) == 0 {
		return err
	}
	now := s.Clock.Now()
	slot, isFound, err := findFirstFreedSlot(ctx, tx.Queries, freed, now)
	if err != nil || !isFound {
		return err
	}
	for _, alert := range alerts {
		canMoveEarlier := alert.SlotStart.After(slot.Start) && checkMovable(alert.State, alert.SlotStart, alert.ExpiresAt, now) == nil
		if !canMoveEarlier || alert.ClientID == freed.PreviousClientID {
			continue
		}
		err := s.Notifications.Notify(ctx, tx, notification.Entry{
			UserID: alert.ClientID, Type: api.NotificationTypeEarlierSlot,
			BookingID: &alert.ID, SubjectName: alert.ProviderName, SlotStart: &slot.Start,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func findFirstFreedSlot(ctx context.Context, q *db.Queries, freed freedTime, now time.Time) (api.Slot, bool, error) {
	// A slot that starts before freed and extends into it becomes free too.
	window := schedule.Range{Start: freed.Start.Add(-schedule.MaxSlotLength), End: freed.End}
	slots, err := schedule.ListFreeSlots(ctx, q, freed.ProviderID, &freed.ScheduleID, window, now)
	slot, isFound := lo.Find(slots, func(slot api.Slot) bool {
		return freed.Overlaps(schedule.Range{Start: slot.Start, End: slot.End})
	})
	return slot, isFound, err
}
