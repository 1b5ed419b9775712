package apitest

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
)

// BookableProvider is open daily from 09:00 to 17:00 with 30 min slots, and has one service of ETB 600.
type BookableProvider struct {
	*Provider
	Service api.CatalogItem
}

// CreateBookableProvider is CreateProvider with the hours and the service that an appointment needs.
func (s *Server) CreateBookableProvider(category api.Category, options ...ProviderOption) *BookableProvider {
	s.t.Helper()
	provider := s.CreateProvider(category, options...)
	provider.SetHours(NewDailyHours("09:00", "17:00", 30)...)
	service := provider.CreateItem(api.CatalogItemInput{Name: "Consultation", Kind: api.ItemKindService, Price: decimal.NewFromInt(600)})
	return &BookableProvider{Provider: provider, Service: service}
}

// NewAppointmentInput returns a request for the provider's service at GetLocalTime(dayOffset, clock).
func (p *BookableProvider) NewAppointmentInput(dayOffset int, clock string) api.BookingInput {
	return api.BookingInput{
		Kind:       api.BookingKindAppointment,
		ProviderID: &p.ProviderID,
		ServiceID:  &p.Service.ID,
		SlotStart:  new(GetLocalTime(dayOffset, clock)),
	}
}

// BookNewClient creates a client and its appointment at GetLocalTime(dayOffset, clock).
func (p *BookableProvider) BookNewClient(dayOffset int, clock string) (*User, api.Booking) {
	p.server.t.Helper()
	client := p.server.CreateUser(api.RoleClient)
	return client, client.CreateBooking(p.NewAppointmentInput(dayOffset, clock))
}

// PatchBookingSlot requests a move of the booking id to GetLocalTime(dayOffset, clock).
func (c *Client) PatchBookingSlot(id uuid.UUID, dayOffset int, clock string) *Response {
	return c.Patch(FormatBookingPath(id)+"/slot", api.SlotChange{SlotStart: GetLocalTime(dayOffset, clock)})
}
