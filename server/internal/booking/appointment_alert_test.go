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

// alertFixture has holder's requested appointment in three days at 10:00, and subscriber's accepted one with an alert at 11:00.
type alertFixture struct {
	server       *apitest.Server
	doctor       *apitest.BookableProvider
	holder       *apitest.User
	heldBooking  api.Booking
	subscriber   *apitest.User
	laterBooking api.Booking
}

func newAlertFixture(t *testing.T) alertFixture {
	t.Helper()
	f := alertFixture{server: apitest.NewServer(t)}
	f.doctor = f.server.CreateBookableProvider(api.CategoryDoctor)
	f.holder, f.heldBooking = f.doctor.BookNewClient(3, "10:00")
	f.subscriber, f.laterBooking = f.doctor.BookNewClient(3, "11:00")
	f.doctor.AdvanceBooking(f.laterBooking.ID, api.BookingStateAccepted)
	f.subscriber.Put(formatAlertPath(f.laterBooking.ID), nil).RequireStatus(http.StatusOK)
	return f
}

func (f alertFixture) cancelHeldBooking() {
	f.holder.AdvanceBooking(f.heldBooking.ID, api.BookingStateCancelled)
}

func formatAlertPath(bookingID uuid.UUID) string {
	return apitest.FormatBookingPath(bookingID) + "/earlier-slot-alert"
}

func listNotifiedSlots(user *apitest.User, notificationType api.NotificationType) []time.Time {
	entries := user.GetInbox().Items
	return lo.FilterMap(entries, func(entry api.Notification, _ int) (time.Time, bool) {
		return lo.FromPtr(entry.SlotStart), entry.Type == notificationType
	})
}

var slotReleases = map[string]func(f alertFixture){
	"cancellation": alertFixture.cancelHeldBooking,
	"rejection":    func(f alertFixture) { f.doctor.AdvanceBooking(f.heldBooking.ID, api.BookingStateRejected) },
	"expiry":       func(f alertFixture) { f.server.AdvanceTime(24 * time.Hour) },
	"reschedule": func(f alertFixture) {
		f.holder.PatchBookingSlot(f.heldBooking.ID, 4, "10:00").RequireStatus(http.StatusOK)
	},
}

func TestSlotRelease_MakesTheSlotBookable(t *testing.T) {
	t.Parallel()
	for name, releaseSlot := range slotReleases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newAlertFixture(t)

			releaseSlot(f)

			assert.Contains(t, f.doctor.ListFreeClocks(3), "10:00")
			f.subscriber.Post("/bookings", f.doctor.NewAppointmentInput(3, "10:00")).RequireStatus(http.StatusCreated)
		})
	}
}

func TestEarlierSlotAlert_NamesTheReleasedSlot(t *testing.T) {
	t.Parallel()
	for name, releaseSlot := range slotReleases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newAlertFixture(t)

			releaseSlot(f)

			assert.Equal(t, []time.Time{*f.heldBooking.SlotStart}, listNotifiedSlots(f.subscriber, api.NotificationTypeEarlierSlot))
		})
	}
}

func TestEarlierSlotAlert_NamesTheFirstSlotOfAnUnblockedTime(t *testing.T) {
	t.Parallel()
	f := newAlertFixture(t)
	blocked := f.doctor.BlockTime(apitest.GetLocalTime(1, "09:45"), apitest.GetLocalTime(1, "12:00")).BlockedTime

	f.doctor.Delete("/me/provider/blocked-times/" + blocked.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []time.Time{apitest.GetLocalTime(1, "09:30")}, listNotifiedSlots(f.subscriber, api.NotificationTypeEarlierSlot))
}

func TestEarlierSlotAlert_IsNotSent(t *testing.T) {
	t.Parallel()
	for name, arrange := range map[string]func(f alertFixture){
		"after it is turned off":      func(f alertFixture) { f.subscriber.Delete(formatAlertPath(f.laterBooking.ID)) },
		"after its booking has ended": func(f alertFixture) { f.subscriber.AdvanceBooking(f.laterBooking.ID, api.BookingStateCancelled) },
		"for a later slot":            func(f alertFixture) { f.subscriber.PatchBookingSlot(f.laterBooking.ID, 3, "09:00") },
		"for a blocked slot":          func(f alertFixture) { f.doctor.BlockTime(*f.heldBooking.SlotStart, *f.heldBooking.SlotEnd) },
		"for a slot outside the hours": func(f alertFixture) {
			f.doctor.SetHours(apitest.NewDailyHours("11:00", "17:00", 30)...)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newAlertFixture(t)
			arrange(f)

			f.cancelHeldBooking()

			assert.Empty(t, listNotifiedSlots(f.subscriber, api.NotificationTypeEarlierSlot))
		})
	}
}

func TestEarlierSlotAlert_SkipsAClientWhoCanNoLongerMove(t *testing.T) {
	t.Parallel()
	f := newAlertFixture(t)
	f.doctor.AdvanceBooking(f.heldBooking.ID, api.BookingStateAccepted)
	f.server.AdvanceTime(f.server.Clock.Until(apitest.GetLocalTime(3, "09:30")))

	f.doctor.AdvanceBooking(f.heldBooking.ID, api.BookingStateCancelled)

	assert.Empty(t, listNotifiedSlots(f.subscriber, api.NotificationTypeEarlierSlot))
}

func TestEarlierSlotAlert_SkipsTheClientWhoLeftTheSlot(t *testing.T) {
	t.Parallel()
	f := newAlertFixture(t)

	f.subscriber.PatchBookingSlot(f.laterBooking.ID, 5, "10:00").RequireStatus(http.StatusOK)

	assert.Empty(t, listNotifiedSlots(f.subscriber, api.NotificationTypeEarlierSlot))
}

func TestEnableEarlierSlotAlert_RefusesAFinishedBooking(t *testing.T) {
	t.Parallel()
	f := newAlertFixture(t)
	f.cancelHeldBooking()

	f.holder.Put(formatAlertPath(f.heldBooking.ID), nil).RequireError(http.StatusConflict, "action_not_allowed")
}
