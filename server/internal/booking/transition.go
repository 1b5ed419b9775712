package booking

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

// ChangeState applies a party's transition. Repeating one, as after a lost response, changes nothing.
func (s *Service) ChangeState(ctx context.Context, caller auth.Principal, id uuid.UUID, input api.BookingStateChange) (api.Booking, error) {
	return s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, booking *record, current view) error {
		if isRepeatedTransition(current, input.State) {
			return nil
		}
		if err := checkTransition(current, input.State, s.Clock.Now()); err != nil {
			return err
		}
		reason := textinput.TrimOrEmpty(input.Reason)
		if reason == "" && needsReason(current.Viewer, input.State) {
			return apperror.Required("reason")
		}
		return s.applyChange(ctx, tx, booking, change{State: input.State, Actor: api.Actor(current.Viewer), Reason: reason})
	})
}

// CancelOpenBookings cancels the bookings in which userID is client or provider, ignoring the cutoff.
// A suspension leaves those in progress for the other party to complete or cancel.
func (s *Service) CancelOpenBookings(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, reason api.TimelineReason) error {
	ids, err := tx.ListOpenBookingIDs(ctx, userID)
	if err != nil {
		return err
	}
	for _, id := range ids {
		booking, err := s.lockBooking(ctx, tx, id)
		if err != nil {
			return err
		}
		staysInProgress := booking.State == api.BookingStateInProgress && reason == api.TimelineReasonAccountSuspended
		if staysInProgress || isFinished(booking.State) {
			continue
		}
		err = s.applyChange(ctx, tx, booking, change{State: api.BookingStateCancelled, Actor: api.ActorSystem, ReasonCode: reason})
		if err != nil {
			return err
		}
	}
	return nil
}
