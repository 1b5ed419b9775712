package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestReschedule_MovesTheSlotEnd(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	client, booking := doctor.BookNewClient(1, "10:00")
	doctor.AdvanceBooking(booking.ID, api.BookingStateAccepted)

	moved := apitest.Decode[api.Booking](client.PatchBookingSlot(booking.ID, 2, "14:00"))

	assert.Equal(t, new(apitest.GetLocalTime(2, "14:30")), moved.SlotEnd)
}

func TestReschedule_KeepsAnAcceptedBookingAccepted(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	client, booking := doctor.BookNewClient(1, "10:00")
	doctor.AdvanceBooking(booking.ID, api.BookingStateAccepted)

	moved := apitest.Decode[api.Booking](client.PatchBookingSlot(booking.ID, 2, "14:00"))

	assert.Equal(t, api.BookingStateAccepted, moved.State)
}

func TestReschedule_NotifiesTheProvider(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	client, booking := doctor.BookNewClient(1, "10:00")

	client.PatchBookingSlot(booking.ID, 2, "14:00").RequireStatus(http.StatusOK)

	assert.Equal(t, []time.Time{apitest.GetLocalTime(2, "14:00")}, listNotifiedSlots(doctor.User, api.NotificationTypeBookingRescheduled))
}

func TestReschedule_CancelsARideThatIsNotPickedUp(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	client, booking := doctor.BookNewClient(0, "11:00")
	doctor.AdvanceBooking(booking.ID, api.BookingStateAccepted)
	ride := api.RideInput{Purpose: api.RidePurposeOutbound, Place: api.Place{Lat: 9.03, Lng: 38.76, Text: "Blue gate"}}
	client.Post(apitest.FormatBookingPath(booking.ID)+"/rides", ride).RequireStatus(http.StatusCreated)

	moved := apitest.Decode[api.Booking](client.PatchBookingSlot(booking.ID, 2, "14:00"))

	assert.Equal(t, api.RideStateCancelled, moved.Ride.State)
}

func TestReschedule_ChangesNothingOnRetry(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	client, booking := doctor.BookNewClient(1, "10:00")
	// The new slot starts in 1 h, so a second move would be past the deadline.
	first := apitest.Decode[api.Booking](client.PatchBookingSlot(booking.ID, 0, "09:00"))

	assert.Equal(t, first, apitest.Decode[api.Booking](client.PatchBookingSlot(booking.ID, 0, "09:00")))
}

func TestReschedule_KeepsTheOldSlotWhenTheNewOneIsTaken(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	doctor.BookNewClient(1, "11:00")
	client, booking := doctor.BookNewClient(1, "10:00")

	client.PatchBookingSlot(booking.ID, 1, "11:00").RequireError(http.StatusConflict, "slot_taken")

	assert.Equal(t, booking, client.GetBooking(booking.ID))
}

func TestReschedule_RefusesATimeThatIsNotOffered(t *testing.T) {
	t.Parallel()
	client, booking := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor).BookNewClient(1, "10:00")

	client.PatchBookingSlot(booking.ID, 1, "20:00").RequireError(http.StatusConflict, "slot_unavailable")
}

func TestReschedule_RefusesAfterTheCancelDeadline(t *testing.T) {
	t.Parallel()
	client, booking := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor).BookNewClient(0, "09:30")

	assert.NotContains(t, booking.AllowedActions, api.BookingActionReschedule)
	client.PatchBookingSlot(booking.ID, 1, "10:00").RequireError(http.StatusConflict, "reschedule_deadline_passed")
}

func TestReschedule_IsAllowedAtTheCancelDeadline(t *testing.T) {
	t.Parallel()
	client, booking := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor).BookNewClient(0, "10:00")

	assert.Contains(t, booking.AllowedActions, api.BookingActionReschedule)
	client.PatchBookingSlot(booking.ID, 1, "10:00").RequireStatus(http.StatusOK)
}

func TestReschedule_RefusesACancelledBooking(t *testing.T) {
	t.Parallel()
	client, booking := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor).BookNewClient(1, "10:00")
	client.AdvanceBooking(booking.ID, api.BookingStateCancelled)

	client.PatchBookingSlot(booking.ID, 1, "11:00").RequireError(http.StatusConflict, "action_not_allowed")
}

func TestReschedule_IsForbiddenToTheProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	_, booking := doctor.BookNewClient(1, "10:00")

	doctor.PatchBookingSlot(booking.ID, 1, "11:00").RequireError(http.StatusForbidden, "forbidden")
}

func TestReschedule_IsNotFoundForAThirdParty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	_, booking := doctor.BookNewClient(1, "10:00")

	server.CreateUser(api.RoleClient).PatchBookingSlot(booking.ID, 1, "11:00").RequireError(http.StatusNotFound, "not_found")
}

func TestReschedule_MovesTheExpiryToAnEarlierSlot(t *testing.T) {
	t.Parallel()
	client, booking := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor).BookNewClient(5, "10:00")

	moved := apitest.Decode[api.Booking](client.PatchBookingSlot(booking.ID, 0, "14:00"))

	assert.Equal(t, moved.SlotStart, moved.ExpiresAt)
}

func TestReschedule_KeepsTheExpiryWithin24HoursOfTheRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, booking := server.CreateBookableProvider(api.CategoryDoctor).BookNewClient(0, "14:00")
	server.AdvanceTime(time.Hour)

	moved := apitest.Decode[api.Booking](client.PatchBookingSlot(booking.ID, 5, "10:00"))

	assert.Equal(t, new(booking.CreatedAt.Add(24*time.Hour)), moved.ExpiresAt)
}

func TestReschedule_GivesOneOfConcurrentMovesTheSlot(t *testing.T) {
	t.Parallel()
	const clientCount, roundCount = 10, 12
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	clients, bookings := lo.UnzipBy2(lo.Range(clientCount), func(index int) (*apitest.User, api.Booking) {
		return doctor.BookNewClient(1+index, "09:00")
	})

	for round := range roundCount {
		requireOneSlotWinner(t, parallel.Map(clients, func(client *apitest.User, index int) *apitest.Response {
			return client.PatchBookingSlot(bookings[index].ID, 1+round, "10:00")
		}))
	}
}

func TestReschedule_KeepsBothBookingsOfAConcurrentSwap(t *testing.T) {
	t.Parallel()
	const roundCount = 25
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	clocks := []string{"10:00", "11:00"}
	clients, bookings := lo.UnzipBy2(clocks, func(clock string) (*apitest.User, api.Booking) { return doctor.BookNewClient(1, clock) })

	for range roundCount {
		responses := parallel.Map(clients, func(client *apitest.User, index int) *apitest.Response {
			return client.PatchBookingSlot(bookings[index].ID, 1, clocks[1-index])
		})

		for index, response := range responses {
			response.RequireError(http.StatusConflict, "slot_taken")
			require.Equal(t, bookings[index], clients[index].GetBooking(bookings[index].ID))
		}
	}
}
