package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/upload"
)

// record is a booking's row with its two parties as they are now.
type record struct {
	db.Booking
	Client api.Contact
	// Provider is nil while an ambulance request has no operator.
	Provider *api.BookingProvider
	// ProviderUserID is uuid.Nil without a Provider, for a deleted one, and for an independent
	// ambulance: its owner is a driver, and drivers never see a booking.
	ProviderUserID uuid.UUID
	// OwnerDriverUserID is the driver whom an independent ambulance is named after, and otherwise nil.
	OwnerDriverUserID *uuid.UUID
	// HasInactiveParty is true when the client or the provider is suspended or deleted.
	HasInactiveParty bool
	// AcceptsMessages is true when both parties have an account that could read one.
	AcceptsMessages bool

	hasRide    bool
	hasMessage bool
}

// listUserIDs returns the users in the booking's room.
func (r *record) listUserIDs() []uuid.UUID {
	return lo.Compact([]uuid.UUID{r.ClientID, r.ProviderUserID})
}

// getViewer returns caller's side of the booking, or a not-found error for anyone else.
func getViewer(booking db.Booking, caller auth.Principal) (api.Party, error) {
	switch {
	case booking.ClientID == caller.UserID:
		return api.PartyClient, nil
	case booking.ProviderID != nil && *booking.ProviderID == caller.ProviderID:
		return api.PartyProvider, nil
	default:
		return "", apperror.NotFound("booking")
	}
}

// lockBooking locks a booking until tx ends. For an appointment or an order it locks the provider first.
func (s *Service) lockBooking(ctx context.Context, tx *postgres.Tx, id uuid.UUID) (*record, error) {
	if err := tx.LockProviderOfBooking(ctx, id); err != nil {
		return nil, err
	}
	row, err := tx.LockBooking(ctx, id)
	if err != nil {
		return nil, postgres.MapNotFound(err, "booking")
	}
	return loadRecord(ctx, tx.Queries, row)
}

func loadRecord(ctx context.Context, q *db.Queries, row db.Booking) (*record, error) {
	records, err := loadRecords(ctx, q, []db.Booking{row})
	if err != nil {
		return nil, err
	}
	return records[0], nil
}

func loadRecords(ctx context.Context, q *db.Queries, rows []db.Booking) ([]*record, error) {
	parties, err := q.ListBookingParties(ctx, lo.Map(rows, func(row db.Booking, _ int) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	partiesByID := lo.KeyBy(parties, func(row db.ListBookingPartiesRow) uuid.UUID { return row.BookingID })
	return lo.Map(rows, func(row db.Booking, _ int) *record { return newRecord(row, partiesByID[row.ID]) }), nil
}

func newRecord(row db.Booking, parties db.ListBookingPartiesRow) *record {
	booking := &record{
		Booking:          row,
		Client:           api.Contact{Name: parties.ClientName, Phone: lo.FromPtr(parties.ClientPhone)},
		HasInactiveParty: parties.ClientStatus != api.UserStatusActive || parties.IsProviderSuspended,
		hasRide:          parties.HasRide,
		hasMessage:       parties.HasMessage,
	}
	// A read without a lock can see an ambulance's operator change between its two queries.
	if row.ProviderID == nil || parties.OwnerUserID == nil {
		return booking
	}
	booking.Provider = &api.BookingProvider{
		ID: *row.ProviderID, Name: *parties.Name, Category: *parties.Category, Phone: *parties.Phone,
		City: *parties.City, AddressText: *parties.AddressText, Lat: *parties.Lat, Lng: *parties.Lng,
		PhotoURL: upload.FormatOptionalURL(parties.PhotoUploadID),
	}
	if parties.HasProviderAccount {
		booking.ProviderUserID = *parties.OwnerUserID
		booking.AcceptsMessages = !booking.HasInactiveParty
	} else if row.Kind == api.BookingKindAmbulance {
		booking.OwnerDriverUserID = parties.OwnerUserID
	}
	return booking
}
