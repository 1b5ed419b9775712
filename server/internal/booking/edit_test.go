package booking_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestUpdateBooking_TrimsNotes(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	path := apitest.FormatBookingPath(f.createAppointment(1, "10:00"))

	booking := apitest.Decode[api.Booking](f.client.Patch(path, api.BookingUpdate{Notes: new(" Fever since Thursday ")}))

	assert.Equal(t, "Fever since Thursday", booking.Notes)
}

func TestUpdateBooking_KeepsOmittedFields(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	path := apitest.FormatBookingPath(f.createAppointment(1, "10:00"))
	photoURLs := []string{f.client.UploadPhoto(api.UploadPurposeAttachment)}
	f.client.Patch(path, api.BookingUpdate{AttachmentUrls: &photoURLs}).RequireStatus(http.StatusOK)

	booking := apitest.Decode[api.Booking](f.client.Patch(path, api.BookingUpdate{Notes: new("Fever")}))

	assert.Equal(t, photoURLs, booking.AttachmentUrls)
}

func TestUpdateBooking_RefusesAcceptedBooking(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	path := apitest.FormatBookingPath(f.createAppointment(1, "10:00", api.BookingStateAccepted))

	f.client.Patch(path, api.BookingUpdate{Notes: new("Fever")}).RequireError(http.StatusConflict, "action_not_allowed")
}

func TestUpdateBooking_RefusesItsProvider(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	path := apitest.FormatBookingPath(f.createAppointment(1, "10:00"))

	f.clinic.Patch(path, api.BookingUpdate{Notes: new("Fever")}).RequireError(http.StatusConflict, "action_not_allowed")
}

func TestUpdateBooking_RefusesAnotherUsersUpload(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	path := apitest.FormatBookingPath(f.createAppointment(1, "10:00"))
	photoURLs := []string{f.server.CreateUser(api.RoleClient).UploadPhoto(api.UploadPurposeAttachment)}

	f.client.Patch(path, api.BookingUpdate{AttachmentUrls: &photoURLs}).RequireError(http.StatusNotFound, "upload_not_found")
}

func TestRemoveBooking_HidesItFromClientOnly(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(1, "10:00", api.BookingStateRejected)

	f.client.Delete(apitest.FormatBookingPath(id)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listBookingIDs(f.client, "tab=past"))
	assert.Equal(t, []uuid.UUID{id}, listBookingIDs(f.clinic.User, "tab=past"))
}

func TestRemoveBooking_RefusesOpenBooking(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	path := apitest.FormatBookingPath(f.createAppointment(1, "10:00"))

	f.client.Delete(path).RequireError(http.StatusConflict, "action_not_allowed")
}

func TestRemoveBooking_RefusesWhileReturnRideIsOpen(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(0, "09:00", "accepted", "in_progress", "completed")
	f.createRide(id, api.RidePurposeReturn, nil)

	f.client.Delete(apitest.FormatBookingPath(id)).RequireError(http.StatusConflict, "action_not_allowed")
}
