package booking_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestBookingRoutes_AnswerNotFoundToThirdParty(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(1, "10:00")
	path := apitest.FormatBookingPath(id)

	for _, user := range []*apitest.User{f.server.CreateUser(api.RoleClient), f.server.CreateProvider(api.CategoryClinic).User} {
		user.Get(path).RequireError(http.StatusNotFound, "not_found")
		user.Patch(path, api.BookingUpdate{Notes: new("text")}).RequireError(http.StatusNotFound, "not_found")
		user.PatchBookingState(id, api.BookingStateCancelled).RequireError(http.StatusNotFound, "not_found")
		user.Delete(path).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestGetBooking_PutsCancelDeadlineTwoHoursBeforeSlot(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	booking := f.client.GetBooking(f.createAppointment(1, "10:00"))

	assert.Equal(t, new(apitest.GetLocalTime(1, "08:00")), booking.CancelDeadline)
}

func (f clinicFixture) createAppointmentWithTwoMessages() uuid.UUID {
	id := f.createAppointment(1, "10:00")
	f.clinic.SendMessage(id, "Please fast for 8 hours.")
	f.clinic.SendMessage(id, "Bring the vaccination card.")
	return id
}

func TestGetBooking_HasTheLastMessage(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	id := f.createAppointmentWithTwoMessages()

	assert.Equal(t, new("Bring the vaccination card."), f.client.GetBooking(id).LastMessageText)
}

func TestGetBooking_CountsOnlyReceivedMessagesAsUnread(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	id := f.createAppointmentWithTwoMessages()

	assert.Equal(t, 2, f.client.GetBooking(id).UnreadMessageCount)
	assert.Equal(t, 0, f.clinic.GetBooking(id).UnreadMessageCount)
}

func (f clinicFixture) createReviewedAppointment() uuid.UUID {
	id := f.createAppointment(0, "09:00", "accepted", "in_progress", "completed")
	f.client.Post(apitest.FormatBookingPath(id)+"/review", api.ReviewInput{Stars: 4}).RequireStatus(http.StatusCreated)
	return id
}

func TestGetBooking_ReplacesReviewActionWithReview(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	booking := f.client.GetBooking(f.createReviewedAppointment())

	assert.Equal(t, 4, booking.Review.Stars)
	assert.NotContains(t, booking.AllowedActions, api.BookingActionReview)
}

func TestGetBooking_HidesReviewFromProvider(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	assert.Nil(t, f.clinic.GetBooking(f.createReviewedAppointment()).Review)
}
