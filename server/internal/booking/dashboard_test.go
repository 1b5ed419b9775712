package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func getDashboard(provider *apitest.Provider) api.ProviderDashboard {
	return apitest.Decode[api.ProviderDashboard](provider.Get("/me/provider/dashboard"))
}

func TestDashboard_ListsRequestsClosestToExpiryFirst(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	laterID, soonerID := f.createAppointment(3, "09:00"), f.createAppointment(0, "11:00")

	assert.Equal(t, []uuid.UUID{soonerID, laterID}, getBookingIDs(getDashboard(f.clinic.Provider).Requests))
}

func TestDashboard_CountsRequestsPastItsListSize(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	for dayOffset := range 21 {
		f.clinic.BookNewClient(dayOffset, "10:00")
	}

	dashboard := getDashboard(f.clinic.Provider)

	assert.Len(t, dashboard.Requests, 20)
	assert.Equal(t, 21, dashboard.RequestCount)
}

func TestDashboard_ListsTodaysVisitsWithFinishedOnesLast(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	f.createAppointment(1, "09:00", "accepted")
	f.createAppointment(0, "12:00", "rejected")

	completedID := f.createAppointment(0, "09:00", "accepted", "in_progress", "completed")
	nextID := f.createAppointment(0, "10:00", "accepted")

	assert.Equal(t, []uuid.UUID{nextID, completedID}, getBookingIDs(getDashboard(f.clinic.Provider).Today))
}

func TestDashboard_ListsOpenVisitsOfEarlierDaysAsOverdue(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	f.createAppointment(0, "09:00", "accepted", "in_progress", "completed")
	f.createAppointment(1, "09:00", "accepted")
	acceptedID := f.createAppointment(0, "10:00", "accepted")
	startedID := f.createAppointment(0, "11:00", "accepted", "in_progress")

	f.server.AdvanceTime(26 * time.Hour)

	assert.Equal(t, []uuid.UUID{startedID, acceptedID}, getBookingIDs(*getDashboard(f.clinic.Provider).Overdue))
}

func TestDashboard_ListsOpenBookingsForKindWithoutSlots(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)

	f.sendQuote(840_000).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{f.bookingID}, getBookingIDs(getDashboard(f.agency).Today))
}

func TestDashboard_ReportsMissingSetup(t *testing.T) {
	t.Parallel()
	provider := apitest.NewServer(t).CreateProvider(api.CategoryPharmacy)
	provider.SetHours(apitest.NewDailyHours("08:00", "20:00", 30)...)

	dashboard := getDashboard(provider)

	assert.True(t, dashboard.HasHours)
	assert.False(t, dashboard.HasCatalog)
}
