package booking

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

// Update lets the client edit the notes and attachments of a requested booking. An omitted field keeps its value.
func (s *Service) Update(ctx context.Context, caller auth.Principal, id uuid.UUID, input api.BookingUpdate) (api.Booking, error) {
	return s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, booking *record, current view) (err error) {
		if err := requireAction(current, api.BookingActionEdit); err != nil {
			return err
		}
		if input.Notes != nil {
			booking.Notes = textinput.TrimOrEmpty(input.Notes)
		}
		if input.AttachmentUrls != nil {
			if booking.AttachmentIds, err = resolveAttachments(ctx, tx.Queries, caller.UserID, *input.AttachmentUrls); err != nil {
				return err
			}
		}
		if err := checkPrescription(current.Lines, booking.AttachmentIds); err != nil {
			return err
		}
		return s.saveBooking(ctx, tx, booking)
	})
}

// Remove hides a finished booking from its client's lists. The provider keeps it.
func (s *Service) Remove(ctx context.Context, caller auth.Principal, id uuid.UUID) error {
	_, err := s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, _ *record, current view) error {
		if err := requireAction(current, api.BookingActionRemove); err != nil {
			return err
		}
		return tx.RemoveBookingForClient(ctx, id)
	})
	return err
}
