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

func (f clinicFixture) createRide(bookingID uuid.UUID, purpose api.RidePurpose, scheduledAt *time.Time) {
	input := api.RideInput{Purpose: purpose, Place: api.Place{Lat: 9, Lng: 38.78, Text: "Gerji"}, ScheduledAt: scheduledAt}
	f.client.Post(apitest.FormatBookingPath(bookingID)+"/rides", input).RequireStatus(http.StatusCreated)
}

// listIDsByTab leaves out the empty tabs.
func listIDsByTab(user *apitest.User) map[string][]uuid.UUID {
	idsByTab := map[string][]uuid.UUID{}
	for _, tab := range []string{"upcoming", "active", "past"} {
		if ids := listBookingIDs(user, "tab="+tab); len(ids) > 0 {
			idsByTab[tab] = ids
		}
	}
	return idsByTab
}

// listIDsInPagesOfTwo follows nextCursor to the end of the list.
func listIDsInPagesOfTwo(user *apitest.User, query string) []uuid.UUID {
	var ids []uuid.UUID
	for path := "/bookings?limit=2&" + query; ; {
		page := apitest.Decode[api.BookingPage](user.Get(path))
		ids = append(ids, getBookingIDs(page.Items)...)
		if page.NextCursor == nil {
			return ids
		}
		path = "/bookings?limit=2&" + query + "&cursor=" + *page.NextCursor
	}
}

func TestListBookings_PutsEachStateInOneTab(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	expectedIDs := map[string][]uuid.UUID{
		"upcoming": {f.createAppointment(1, "09:00"), f.createAppointment(1, "10:00", "accepted")},
		"active":   {f.createAppointment(0, "09:00", "accepted", "in_progress")},
		"past":     {f.createAppointment(1, "11:00", "rejected")},
	}

	assert.Equal(t, expectedIDs, listIDsByTab(f.client))
	assert.Equal(t, expectedIDs, listIDsByTab(f.clinic.User))
}

func TestListBookings_RunningRideMakesBookingActive(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	completedID := f.createAppointment(0, "09:00", "accepted", "in_progress", "completed")
	acceptedID := f.createAppointment(0, "09:30", "accepted")

	f.createRide(completedID, api.RidePurposeReturn, nil)
	f.createRide(acceptedID, api.RidePurposeOutbound, nil)

	assert.Equal(t, map[string][]uuid.UUID{"active": {completedID, acceptedID}}, listIDsByTab(f.client))
}

func TestListBookings_ScheduledRideLeavesBookingUpcoming(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	id := f.createAppointment(1, "10:00", "accepted")

	f.createRide(id, api.RidePurposeOutbound, new(apitest.GetLocalTime(1, "09:00")))

	assert.Equal(t, map[string][]uuid.UUID{"upcoming": {id}}, listIDsByTab(f.client))
}

func TestListBookings_PagesUpcomingSoonestFirst(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	third, first, second := f.createAppointment(3, "09:00"), f.createAppointment(1, "09:00"), f.createAppointment(2, "09:00")

	assert.Equal(t, []uuid.UUID{first, second, third}, listIDsInPagesOfTwo(f.client, "tab=upcoming"))
}

func TestListBookings_PagesPastNewestFirst(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	ids := lo.Times(3, func(index int) uuid.UUID {
		f.server.Clock.Advance(time.Minute)
		return f.createAppointment(5-index, "09:00", "rejected")
	})

	assert.Equal(t, []uuid.UUID{ids[2], ids[1], ids[0]}, listIDsInPagesOfTwo(f.client, "tab=past"))
}

func TestListBookings_PagesEqualTimesWithoutLossOrRepeat(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	expectedIDs := lo.Times(5, func(int) uuid.UUID { return f.createAppointment(1, "09:00", "rejected") })

	assert.ElementsMatch(t, expectedIDs, listIDsInPagesOfTwo(f.client, "tab=past"))
}

func TestListBookings_FiltersByAddisAbabaDate(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	f.clinic.SetHours(apitest.NewDailyHours("00:00", "00:00", 60)...)
	f.createAppointment(0, "23:00")
	f.createAppointment(2, "00:00")

	expectedIDs := []uuid.UUID{f.createAppointment(1, "00:00"), f.createAppointment(1, "23:00")}

	assert.Equal(t, expectedIDs, listBookingIDs(f.clinic.User, "date=2027-01-12"))
}

func TestListBookings_FiltersByState(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	f.createAppointment(1, "09:00")

	acceptedID := f.createAppointment(1, "10:00", "accepted")

	assert.Equal(t, []uuid.UUID{acceptedID}, listBookingIDs(f.client, "state=accepted"))
}

func TestListBookings_SeparatesProvidersPurchases(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	saleID := f.createAppointment(1, "09:00")

	purchase := f.clinic.CreateBooking(f.server.CreateBookableProvider(api.CategoryLab).NewAppointmentInput(1, "09:00"))

	assert.Equal(t, []uuid.UUID{saleID}, listBookingIDs(f.clinic.User, ""))
	assert.Equal(t, []uuid.UUID{purchase.ID}, listBookingIDs(f.clinic.User, "as=client"))
}

func TestListBookings_OmitsOtherUsersBookings(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	f.createRide(f.createAppointment(0, "09:00", "accepted"), api.RidePurposeOutbound, nil)

	assert.Empty(t, listIDsByTab(f.server.CreateUser(api.RoleClient)))
	assert.Empty(t, listIDsByTab(f.server.CreateProvider(api.CategoryClinic).User))
}

func TestListBookings_RefusesForgedCursor(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	f.client.Get("/bookings?cursor=forged").RequireError(http.StatusBadRequest, "invalid_cursor")
}
