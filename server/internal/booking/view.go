package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/upload"
)

// view is a booking as one party sees it. It holds everything that the rules read.
type view struct {
	api.Booking
	HasInactiveParty bool
	AcceptsMessages  bool
}

func newView(booking api.Booking, source *record) view {
	return view{Booking: booking, HasInactiveParty: source.HasInactiveParty, AcceptsMessages: source.AcceptsMessages}
}

// Get returns a booking to its client or its provider, and a not-found error to anyone else.
func (s *Service) Get(ctx context.Context, caller auth.Principal, id uuid.UUID) (api.Booking, error) {
	row, err := s.DB.GetBooking(ctx, id)
	if err != nil {
		return api.Booking{}, postgres.MapNotFound(err, "booking")
	}
	booking, err := loadRecord(ctx, s.DB.Queries, row)
	if err != nil {
		return api.Booking{}, err
	}
	result, err := s.loadView(ctx, s.DB.Queries, booking, caller)
	return result.Booking, err
}

// loadView returns booking as caller sees it, or a not-found error when caller is not one of its parties.
func (s *Service) loadView(ctx context.Context, q *db.Queries, booking *record, caller auth.Principal) (view, error) {
	viewer, err := getViewer(booking.Booking, caller)
	if err != nil {
		return view{}, err
	}
	bookings, err := s.buildBookings(ctx, q, []*record{booking}, viewer)
	if err != nil {
		return view{}, err
	}
	return newView(bookings[0], booking), nil
}

// loadBookings turns a page of rows into whole bookings.
func (s *Service) loadBookings(ctx context.Context, rows []db.Booking, viewer api.Party) ([]api.Booking, error) {
	if len(rows) == 0 {
		return []api.Booking{}, nil
	}
	records, err := loadRecords(ctx, s.DB.Queries, rows)
	if err != nil {
		return nil, err
	}
	return s.buildBookings(ctx, s.DB.Queries, records, viewer)
}

// buildBookings runs one query for each relation that at least one of records has.
func (s *Service) buildBookings(ctx context.Context, q *db.Queries, records []*record, viewer api.Party) ([]api.Booking, error) {
	bookings := lo.Map(records, func(booking *record, _ int) api.Booking { return toAPIBooking(booking, viewer) })
	for _, relation := range s.listRelations(viewer) {
		selected := bookingsByID{}
		for index, booking := range records {
			if relation.appliesTo(booking) {
				selected[booking.ID] = &bookings[index]
			}
		}
		if len(selected) == 0 {
			continue
		}
		if err := relation.attach(ctx, q, selected); err != nil {
			return nil, err
		}
	}
	now := s.Clock.Now()
	for index, booking := range records {
		bookings[index].AllowedActions = listAllowedActions(newView(bookings[index], booking), now)
	}
	return bookings, nil
}

func toAPIBooking(b *record, viewer api.Party) api.Booking {
	booking := api.Booking{
		ID: b.ID, Reference: b.Reference, Kind: b.Kind, State: b.State, Viewer: viewer, Fulfilment: b.Fulfilment,
		ClientID: b.ClientID, Client: b.Client, ProviderID: b.ProviderID, Provider: b.Provider,
		PatientID: b.PatientID, Patient: b.Patient, AddressID: b.AddressID, Address: b.Address,
		SlotStart: b.SlotStart, SlotEnd: b.SlotEnd, CancelDeadline: getCancelDeadline(b.SlotStart),
		ScheduleID: b.ScheduleID, ScheduleName: b.ScheduleName, ServiceID: b.ServiceID, ServiceName: b.ServiceName,
		Subtotal: b.Total.Sub(lo.FromPtr(b.DeliveryFare)), DeliveryFare: b.DeliveryFare, DistanceKm: b.DistanceKm, Total: b.Total,
		Lines: []api.OrderLine{}, Timeline: []api.TimelineEvent{}, Tourism: b.Tourism, Ambulance: b.Ambulance,
		Notes: b.Notes, RejectReason: b.RejectReason, CreatedAt: b.CreatedAt, UpdatedAt: b.UpdatedAt,

		HasEarlierSlotAlert: b.HasEarlierSlotAlert && isUpcoming(b.State),
		AttachmentUrls:      lo.Map(b.AttachmentIds, func(id uuid.UUID, _ int) string { return upload.FormatURL(id) }),
	}
	if b.State == api.BookingStateRequested {
		booking.ExpiresAt = b.ExpiresAt
	}
	if quote := getQuote(b.Tourism); quote != nil {
		booking.QuoteAmount = &quote.Amount
	}
	return booking
}
