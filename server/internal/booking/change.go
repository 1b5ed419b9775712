package booking

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
)

// change is one entry of a booking's timeline.
type change struct {
	// State is the state after the change. An empty State keeps the current one.
	State      api.BookingState
	Actor      api.Actor
	ReasonCode api.TimelineReason
	Reason     string
}

// modifyBooking runs edit on the locked booking id and returns the result as caller sees it.
// current is caller's view before the edit. A caller who is not a party gets a not-found error.
func (s *Service) modifyBooking(
	ctx context.Context, caller auth.Principal, id uuid.UUID,
	edit func(tx *postgres.Tx, booking *record, current view) error,
) (api.Booking, error) {
	err := s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		booking, err := s.lockBooking(ctx, tx, id)
		if err != nil {
			return err
		}
		current, err := s.loadView(ctx, tx.Queries, booking, caller)
		if err != nil {
			return err
		}
		return edit(tx, booking, current)
	})
	if err != nil {
		return api.Booking{}, err
	}
	return s.Get(ctx, caller, id)
}

// applyChange saves a locked booking, appends applied to its timeline and tells its parties. On a new
// state it also runs the kind's and the rides' steps. The caller has checked that the change is allowed.
func (s *Service) applyChange(ctx context.Context, tx *postgres.Tx, booking *record, applied change) error {
	previousState := booking.State
	applied.State = cmp.Or(applied.State, previousState)
	booking.State = applied.State
	if applied.State == api.BookingStateRejected {
		booking.RejectReason = &applied.Reason
	}
	if err := s.saveBooking(ctx, tx, booking); err != nil {
		return err
	}
	if err := appendTimelineEvent(ctx, tx, booking, applied); err != nil {
		return err
	}
	if err := s.notifyParties(ctx, tx, booking, applied); err != nil {
		return err
	}
	if applied.State == previousState {
		return nil
	}
	if afterTransition := s.getKindSteps(booking.Kind).afterTransition; afterTransition != nil {
		if err := afterTransition(ctx, tx, booking, applied); err != nil {
			return err
		}
	}
	return s.updateRidesAfterTransition(ctx, tx, booking, applied)
}

// saveBooking writes every mutable column of a locked booking and publishes booking:updated.
// After a change of ProviderID it reloads the parties, and both providers get the event.
func (s *Service) saveBooking(ctx context.Context, tx *postgres.Tx, b *record) error {
	b.UpdatedAt = s.Clock.Now()
	err := tx.UpdateBooking(ctx, db.UpdateBookingParams{
		ID: b.ID, ProviderID: b.ProviderID, State: b.State, Fulfilment: b.Fulfilment, AddressID: b.AddressID,
		Address: b.Address, Notes: b.Notes, AttachmentIds: b.AttachmentIds, RejectReason: b.RejectReason, Total: b.Total,
		ExpiresAt: b.ExpiresAt, UpdatedAt: b.UpdatedAt, SlotStart: b.SlotStart, SlotEnd: b.SlotEnd,
		HasEarlierSlotAlert: b.HasEarlierSlotAlert, DeliveryFare: b.DeliveryFare, DistanceKm: b.DistanceKm,
		Ambulance: b.Ambulance, Tourism: b.Tourism,
	})
	if err != nil {
		return err
	}
	previousUserIDs := b.listUserIDs()
	if lo.FromPtr(b.ProviderID) != lo.FromPtr(b.Provider).ID {
		reloaded, err := loadRecord(ctx, tx.Queries, b.Booking)
		if err != nil {
			return err
		}
		*b = *reloaded
	}
	s.publishUpdate(tx, b, lo.Union(previousUserIDs, b.listUserIDs()))
	return nil
}

func (s *Service) publishUpdate(tx *postgres.Tx, booking *record, userIDs []uuid.UUID) {
	event := realtime.Event{
		Type: api.EventTypeBookingUpdated,
		Data: api.BookingUpdatedEvent{BookingID: booking.ID, State: booking.State},
	}
	tx.AfterCommit(func() { s.Events.Publish(event, userIDs...) })
}

func appendTimelineEvent(ctx context.Context, tx *postgres.Tx, booking *record, applied change) error {
	return tx.InsertBookingEvent(ctx, db.InsertBookingEventParams{
		BookingID: booking.ID, State: applied.State, Actor: applied.Actor, CreatedAt: booking.UpdatedAt,
		ReasonCode: lo.EmptyableToPtr(applied.ReasonCode), Reason: lo.EmptyableToPtr(applied.Reason),
	})
}
