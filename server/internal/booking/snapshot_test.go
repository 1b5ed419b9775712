package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// buildChildInput adds a family member to owner, and returns a request for that patient.
func (f clinicFixture) buildChildInput(owner *apitest.User) api.BookingInput {
	input := f.clinic.NewAppointmentInput(1, "10:00")
	input.PatientID = new(owner.CreateFamilyMember().ID)
	return input
}

// buildHomeInput saves an address for owner, and returns a request for a visit there.
func (f clinicFixture) buildHomeInput(owner *apitest.User) api.BookingInput {
	fields := api.AddressInput{Label: "Home", Text: "Behind the school", Lat: 8.98, Lng: 38.82}
	input := f.clinic.NewAppointmentInput(1, "10:00")
	input.Fulfilment = new(api.FulfilmentHome)
	input.AddressID = new(apitest.Decode[api.Address](owner.Post("/me/addresses", fields)).ID)
	return input
}

func TestSnapshot_OutlivesDeletedFamilyMember(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	booking := f.client.CreateBooking(f.buildChildInput(f.client))

	f.client.Delete("/me/family-members/" + booking.PatientID.String()).RequireStatus(http.StatusNoContent)

	patient := f.clinic.GetBooking(booking.ID).Patient
	assert.Equal(t, "Naol", patient.Name)
	assert.Equal(t, "2022-02-01", patient.BirthDate.String())
}

func TestSnapshot_IgnoresEditedAddress(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t, apitest.WithHomeService())
	booking := f.client.CreateBooking(f.buildHomeInput(f.client))

	f.client.Patch("/me/addresses/"+booking.AddressID.String(), api.AddressUpdate{Text: new("Piassa")}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Behind the school", f.clinic.GetBooking(booking.ID).Address.Text)
}

func TestSnapshot_RefusesAnotherUsersFamilyMember(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	input := f.buildChildInput(f.server.CreateUser(api.RoleClient))

	f.client.Post("/bookings", input).RequireError(http.StatusNotFound, "not_found")
}

func TestSnapshot_RefusesAnotherUsersAddress(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t, apitest.WithHomeService())
	input := f.buildHomeInput(f.server.CreateUser(api.RoleClient))

	f.client.Post("/bookings", input).RequireError(http.StatusNotFound, "not_found")
}
