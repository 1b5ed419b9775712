package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const hoursPath = "/me/provider/hours"

func TestSaveHours_ReplacesThePreviousHours(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	expected := []api.OpeningHours{{Weekday: 1, Opens: "20:00", Closes: "02:00", SlotMinutes: 60}}

	doctor.SetHours(expected...)

	assert.Equal(t, expected, listSchedules(doctor.Provider)[0].Hours)
}

func TestSaveHours_ReportsTheIndexesOfOverlappingIntervals(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateProvider(api.CategoryDoctor)
	hours := append(apitest.NewDailyHours("09:00", "12:00", 30), api.OpeningHours{Weekday: 2, Opens: "11:00", Closes: "14:00", SlotMinutes: 30})

	body := doctor.Put(hoursPath, api.HoursInput{Hours: hours}).RequireError(http.StatusBadRequest, "hours_overlap")

	assert.Equal(t, &map[string]any{"field": "hours", "firstIndex": 2.0, "secondIndex": 7.0}, body.Details)
}

func TestSaveHours_RefusesValuesOutOfRange(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateProvider(api.CategoryDoctor)

	for _, hours := range [][]api.OpeningHours{
		apitest.NewDailyHours("09:00", "12:00", 5),
		apitest.NewDailyHours("09:00", "12:00", 121),
		apitest.NewDailyHours("09:00", "25:00", 30),
	} {
		doctor.Put(hoursPath, api.HoursInput{Hours: hours}).RequireStatus(http.StatusBadRequest)
	}
}

func TestSaveHours_ListsAppointmentsOutsideTheNewHours(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	doctor.BookNewClient(1, "11:30")
	client, outside := doctor.BookNewClient(1, "12:00")

	result := doctor.SetHours(apitest.NewDailyHours("09:00", "12:15", 20)...)

	assert.Equal(t, []api.BookingConflict{
		{BookingID: outside.ID, Reference: outside.Reference, PatientName: client.FullName, SlotStart: *outside.SlotStart},
	}, result.Conflicts)
}

func TestSaveHours_CancelsNoAppointment(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	client, booking := doctor.BookNewClient(1, "10:00")

	doctor.SetHours()

	assert.Equal(t, api.BookingStateRequested, client.GetBooking(booking.ID).State)
}

func TestSaveHours_KeepsBookedTimeBusyUnderANewSlotLength(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	doctor.BookNewClient(1, "09:30")

	doctor.SetHours(apitest.NewDailyHours("09:00", "10:20", 20)...)

	assert.Equal(t, []string{"09:00", "10:00"}, doctor.ListFreeClocks(1))
}
