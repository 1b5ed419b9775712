package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"wanza.et/server/api"
)

// FormatBookingPath returns the path of the booking id.
func FormatBookingPath(id uuid.UUID) string {
	return "/bookings/" + id.String()
}

// CreateBooking requires POST /bookings to succeed.
func (c *Client) CreateBooking(input api.BookingInput) api.Booking {
	c.server.t.Helper()
	return Decode[api.Booking](c.Post("/bookings", input))
}

// GetBooking returns the booking id as c sees it.
func (c *Client) GetBooking(id uuid.UUID) api.Booking {
	c.server.t.Helper()
	return Decode[api.Booking](c.Get(FormatBookingPath(id)))
}

// PatchBookingState requests one transition, with a reason where a provider needs one.
func (c *Client) PatchBookingState(id uuid.UUID, state api.BookingState) *Response {
	change := api.BookingStateChange{State: state}
	if state == api.BookingStateRejected || state == api.BookingStateCancelled {
		change.Reason = new("Not available")
	}
	return c.Patch(FormatBookingPath(id)+"/state", change)
}

// AdvanceBooking requires the transitions to states to succeed, in order.
func (c *Client) AdvanceBooking(id uuid.UUID, states ...api.BookingState) {
	c.server.t.Helper()
	for _, state := range states {
		c.PatchBookingState(id, state).RequireStatus(http.StatusOK)
	}
}
