package booking_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// clinicFixture is a client and a clinic, on Monday at 08:00.
type clinicFixture struct {
	server *apitest.Server
	client *apitest.User
	clinic *apitest.BookableProvider
}

func newClinicFixture(t *testing.T, options ...apitest.ProviderOption) clinicFixture {
	t.Helper()
	server := apitest.NewServer(t)
	return clinicFixture{server, server.CreateUser(api.RoleClient), server.CreateBookableProvider(api.CategoryClinic, options...)}
}

// createAppointment books a slot, and has the clinic move the booking through states.
func (f clinicFixture) createAppointment(dayOffset int, clock string, states ...api.BookingState) uuid.UUID {
	id := f.client.CreateBooking(f.clinic.NewAppointmentInput(dayOffset, clock)).ID
	f.clinic.AdvanceBooking(id, states...)
	return id
}

func getBookingIDs(bookings []api.Booking) []uuid.UUID {
	return lo.Map(bookings, func(booking api.Booking, _ int) uuid.UUID { return booking.ID })
}

func listBookingIDs(user *apitest.User, query string) []uuid.UUID {
	return getBookingIDs(apitest.Decode[api.BookingPage](user.Get("/bookings?" + query)).Items)
}
