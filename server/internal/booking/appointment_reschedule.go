package booking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/schedule"
)

var (
	errNotAppointmentClient     = apperror.Forbidden("forbidden", "only the client can change an appointment's slot or alert")
	errNotUpcomingAppointment   = apperror.Conflict("action_not_allowed", "the booking is not a requested or accepted appointment")
	errRescheduleDeadlinePassed = apperror.Conflict("reschedule_deadline_passed", "cancelDeadline has passed")
)

// Reschedule lets the client move an appointment to another slot of its schedule. The state does not change, and
// after any error the booking keeps its slot. Repeating a move, as after a lost response, changes nothing.
func (s *Service) Reschedule(ctx context.Context, caller auth.Principal, id uuid.UUID, input api.SlotChange) (api.Booking, error) {
	return s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, booking *record, current view) error {
		if err := checkAppointmentClient(current); err != nil {
			return err
		}
		if isUpcoming(booking.State) && booking.SlotStart.Equal(input.SlotStart) {
			return nil
		}
		now := s.Clock.Now()
		if err := checkMovable(booking.State, booking.SlotStart, booking.ExpiresAt, now); err != nil {
			return err
		}
		slot, err := schedule.FindOfferedSlot(ctx, tx.Queries, *booking.ProviderID, booking.ScheduleID, input.SlotStart, now)
		if err != nil {
			return err
		}
		return s.moveAppointment(ctx, tx, booking, slot.Range)
	})
}

func (s *Service) moveAppointment(ctx context.Context, tx *postgres.Tx, booking *record, slot schedule.Range) error {
	previousSlot := newFreedSlot(booking)
	booking.SlotStart, booking.SlotEnd = &slot.Start, &slot.End
	if booking.State == api.BookingStateRequested {
		booking.ExpiresAt = new(calculateExpiry(booking.CreatedAt.Add(requestTimeout), booking.SlotStart))
		s.scheduleExpiry(tx, *booking.ExpiresAt)
	}
	err := s.applyChange(ctx, tx, booking, change{Actor: api.ActorClient, ReasonCode: api.TimelineReasonRescheduled})
	if postgres.ViolatesConstraint(err, "bookings_slot_free") {
		return errSlotTaken
	}
	if err != nil {
		return err
	}
	if err := s.Dispatch.CancelRideBeforePickup(ctx, tx, booking.ID); err != nil {
		return err
	}
	return s.announceFreedTime(ctx, tx, previousSlot)
}

func checkAppointmentClient(booking view) error {
	switch {
	case booking.Viewer != api.PartyClient:
		return errNotAppointmentClient
	case booking.Kind != api.BookingKindAppointment:
		return errNotUpcomingAppointment
	default:
		return nil
	}
}

// checkMovable returns nil when an appointment can change its slot at now.
func checkMovable(state api.BookingState, slotStart, expiresAt *time.Time, now time.Time) error {
	switch {
	case !isUpcoming(state):
		return errNotUpcomingAppointment
	case isExpired(state, expiresAt, now):
		return errRequestExpired
	case isPastCancelDeadline(slotStart, now):
		return errRescheduleDeadlinePassed
	default:
		return nil
	}
}
