package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// waitlist has a requested appointment in three days at 10:00, and an accepted one with an alert at 11:00.
type waitlist struct {
	server         *apitest.Server
	doctor         *apitest.BookableProvider
	holder         *apitest.User
	heldBooking    api.Booking
	waiter         *apitest.User
	waitingBooking api.Booking
}

func createWaitlist(t *testing.T) waitlist {
	t.Helper()
	w := waitlist{server: apitest.NewServer(t)}
	w.doctor = w.server.CreateBookableProvider(api.CategoryDoctor)
	w.holder, w.heldBooking = w.doctor.BookNewClient(3, "10:00")
	w.waiter, w.waitingBooking = w.doctor.BookNewClient(3, "11:00")
	w.doctor.AdvanceBooking(w.waitingBooking.ID, api.BookingStateAccepted)
	w.waiter.Put(formatAlertPath(w.waitingBooking.ID), nil).RequireStatus(http.StatusOK)
	return w
}

func (w waitlist) cancelHeldBooking() {
	w.holder.AdvanceBooking(w.heldBooking.ID, api.BookingStateCancelled)
}

func formatAlertPath(bookingID uuid.UUID) string {
	return apitest.FormatBookingPath(bookingID) + "/earlier-slot-alert"
}

func listNotifiedSlots(user *apitest.User, notificationType api.NotificationType) []time.Time {
	entries := apitest.Decode[api.NotificationPage](user.Get("/me/notifications")).Items
	return lo.FilterMap(entries, func(entry api.Notification, _ int) (time.Time, bool) {
		return lo.FromPtr(entry.SlotStart), entry.Type == notificationType
	})
}

var slotReleases = map[string]func(w waitlist){
	"cancellation": waitlist.cancelHeldBooking,
	"rejection":    func(w waitlist) { w.doctor.AdvanceBooking(w.heldBooking.ID, api.BookingStateRejected) },
	"expiry":       func(w waitlist) { w.server.AdvanceTime(24 * time.Hour) },
	"reschedule":   func(w waitlist) { w.holder.PatchBookingSlot(w.heldBooking.ID, 4, "10:00").RequireStatus(http.StatusOK) },
}

func TestSlotRelease_MakesTheSlotBookable(t *testing.T) {
	t.Parallel()
	for name, releaseSlot := range slotReleases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			w := createWaitlist(t)

			releaseSlot(w)

			assert.Contains(t, w.doctor.ListFreeClocks(3), "10:00")
			w.waiter.Post("/bookings", w.doctor.NewAppointmentInput(3, "10:00")).RequireStatus(http.StatusCreated)
		})
	}
}

func TestEarlierSlotAlert_NamesTheReleasedSlot(t *testing.T) {
	t.Parallel()
	for name, releaseSlot := range slotReleases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			w := createWaitlist(t)

			releaseSlot(w)

			assert.Equal(t, []time.Time{*w.heldBooking.SlotStart}, listNotifiedSlots(w.waiter, api.NotificationTypeEarlierSlot))
		})
	}
}

func TestEarlierSlotAlert_NamesTheFirstSlotOfAnUnblockedTime(t *testing.T) {
	t.Parallel()
	w := createWaitlist(t)
	blocked := w.doctor.BlockTime(apitest.GetLocalTime(1, "09:45"), apitest.GetLocalTime(1, "12:00")).BlockedTime

	w.doctor.Delete("/me/provider/blocked-times/" + blocked.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []time.Time{apitest.GetLocalTime(1, "09:30")}, listNotifiedSlots(w.waiter, api.NotificationTypeEarlierSlot))
}

func TestEarlierSlotAlert_IsNotSent(t *testing.T) {
	t.Parallel()
	for name, arrange := range map[string]func(w waitlist){
		"after it is turned off":      func(w waitlist) { w.waiter.Delete(formatAlertPath(w.waitingBooking.ID)) },
		"after its booking has ended": func(w waitlist) { w.waiter.AdvanceBooking(w.waitingBooking.ID, api.BookingStateCancelled) },
		"for a later slot":            func(w waitlist) { w.waiter.PatchBookingSlot(w.waitingBooking.ID, 3, "09:00") },
		"for a blocked slot":          func(w waitlist) { w.doctor.BlockTime(*w.heldBooking.SlotStart, *w.heldBooking.SlotEnd) },
		"for a slot outside the hours": func(w waitlist) {
			w.doctor.SetHours(apitest.NewDailyHours("11:00", "17:00", 30)...)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			w := createWaitlist(t)
			arrange(w)

			w.cancelHeldBooking()

			assert.Empty(t, listNotifiedSlots(w.waiter, api.NotificationTypeEarlierSlot))
		})
	}
}

func TestEarlierSlotAlert_SkipsAClientWhoCanNoLongerMove(t *testing.T) {
	t.Parallel()
	w := createWaitlist(t)
	w.doctor.AdvanceBooking(w.heldBooking.ID, api.BookingStateAccepted)
	w.server.AdvanceTime(w.server.Clock.Until(apitest.GetLocalTime(3, "09:30")))

	w.doctor.AdvanceBooking(w.heldBooking.ID, api.BookingStateCancelled)

	assert.Empty(t, listNotifiedSlots(w.waiter, api.NotificationTypeEarlierSlot))
}

func TestEarlierSlotAlert_SkipsTheClientWhoLeftTheSlot(t *testing.T) {
	t.Parallel()
	w := createWaitlist(t)

	w.waiter.PatchBookingSlot(w.waitingBooking.ID, 5, "10:00").RequireStatus(http.StatusOK)

	assert.Empty(t, listNotifiedSlots(w.waiter, api.NotificationTypeEarlierSlot))
}

func TestEnableEarlierSlotAlert_RefusesAFinishedBooking(t *testing.T) {
	t.Parallel()
	w := createWaitlist(t)
	w.cancelHeldBooking()

	w.holder.Put(formatAlertPath(w.heldBooking.ID), nil).RequireError(http.StatusConflict, "action_not_allowed")
}
