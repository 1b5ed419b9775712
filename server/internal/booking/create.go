package booking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
)

const requestTimeout = 24 * time.Hour

var errSlotTaken = apperror.Conflict("slot_taken", "Slot just taken")

// Create makes a booking of any kind. A retry with the same idempotencyKey returns the first booking.
func (s *Service) Create(ctx context.Context, caller auth.Principal, input api.BookingInput, idempotencyKey *string) (api.Booking, error) {
	id := idempotency.DeriveID(caller.UserID, idempotencyKey)
	err := s.DB.RunInTx(ctx, func(tx *postgres.Tx) error { return s.createBooking(ctx, tx, caller, id, input) })
	if err != nil {
		return api.Booking{}, err
	}
	return s.Get(ctx, caller, id)
}

// createBooking does nothing when the booking id exists. The lock on the client's row orders
// concurrent retries, and orders the booking against the account's suspension or deletion.
func (s *Service) createBooking(ctx context.Context, tx *postgres.Tx, caller auth.Principal, id uuid.UUID, input api.BookingInput) error {
	client, err := tx.LockBookingClient(ctx, caller.UserID)
	if err != nil {
		return err
	}
	if client.Status != api.UserStatusActive {
		return apperror.Forbidden("account_suspended", "the account is %s", client.Status)
	}
	if _, err := tx.GetBooking(ctx, id); !postgres.IsNoRows(err) {
		return err
	}

	draft := newDraft(id, caller.UserID, input, s.Clock.Now())
	steps := s.getKindSteps(input.Kind)
	if err := draft.resolveReferences(ctx, tx.Queries, client.FullName); err != nil {
		return err
	}
	if err := steps.prepare(ctx, tx, draft); err != nil {
		return err
	}
	if expected := input.ExpectedTotal; expected != nil && !expected.Equal(draft.Total) {
		return apperror.Conflict("price_changed", "total is %s, but expectedTotal is %s", draft.Total, expected).
			WithDetail("total", draft.Total)
	}
	booking, err := insertBooking(ctx, tx.Queries, draft)
	if err != nil {
		return err
	}
	if err := s.announceRequest(ctx, tx, booking, draft.IsInstantlyConfirmed); err != nil {
		return err
	}
	if steps.afterInsert == nil {
		return nil
	}
	return steps.afterInsert(ctx, tx, booking, draft)
}

// announceRequest starts the timeline, then accepts the request or asks the provider to answer it.
func (s *Service) announceRequest(ctx context.Context, tx *postgres.Tx, booking *record, isInstantlyConfirmed bool) error {
	requested := change{State: api.BookingStateRequested, Actor: api.ActorClient}
	if err := appendTimelineEvent(ctx, tx, booking, requested); err != nil {
		return err
	}
	if isInstantlyConfirmed {
		return s.applyChange(ctx, tx, booking, change{
			State: api.BookingStateAccepted, Actor: api.ActorSystem, ReasonCode: api.TimelineReasonInstantConfirmation,
		})
	}
	s.scheduleExpiry(tx, *booking.ExpiresAt)
	s.publishUpdate(tx, booking, booking.listUserIDs())
	return s.notifyParties(ctx, tx, booking, requested)
}

// calculateExpiry returns the earlier of timeoutAt and slotStart.
func calculateExpiry(timeoutAt time.Time, slotStart *time.Time) time.Time {
	if slotStart != nil && slotStart.Before(timeoutAt) {
		return *slotStart
	}
	return timeoutAt
}

func insertBooking(ctx context.Context, q *db.Queries, d *draft) (*record, error) {
	row, err := q.InsertBooking(ctx, db.InsertBookingParams{
		ID: d.ID, ClientID: d.ClientID, ProviderID: d.ProviderID, Kind: d.Kind,
		Fulfilment: d.Fulfilment, PatientID: d.PatientID, Patient: d.Patient, AddressID: d.AddressID, Address: d.Address,
		Notes: d.Notes, AttachmentIds: d.AttachmentIds, Total: d.Total, CreatedAt: d.CreatedAt,
		ExpiresAt:  new(calculateExpiry(*d.ExpiresAt, d.SlotStart)),
		ScheduleID: d.ScheduleID, ScheduleName: d.ScheduleName, ServiceID: d.ServiceID, ServiceName: d.ServiceName,
		SlotStart: d.SlotStart, SlotEnd: d.SlotEnd, DeliveryFare: d.DeliveryFare, DistanceKm: d.DistanceKm,
		Ambulance: d.Ambulance, IsProviderFixed: d.IsProviderFixed, Tourism: d.Tourism,
	})
	if postgres.IsNoRows(err) {
		return nil, errSlotTaken
	}
	if err != nil {
		return nil, err
	}
	return loadRecord(ctx, q, row)
}
