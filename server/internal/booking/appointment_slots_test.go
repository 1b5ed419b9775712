package booking_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func requestSlots(provider *apitest.BookableProvider, query string) *apitest.Response {
	return provider.Get("/providers/" + provider.ProviderID.String() + "/slots?" + query)
}

func TestListSlots_SpansFromNowTo60DaysAhead(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)

	slots := apitest.Decode[api.SlotPage](requestSlots(doctor, "fromDate=0001-01-01&toDate=9999-12-31")).Items

	assert.Equal(t, apitest.GetLocalTime(0, "09:00"), lo.FirstOrEmpty(slots).Start)
	assert.Equal(t, apitest.GetLocalTime(60, "16:30"), lo.LastOrEmpty(slots).Start)
}

func TestListSlots_IsEmptyOutsideTheBookableDays(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)

	for _, dayOffset := range []int{-1, 61, 1_000_000} {
		assert.Empty(t, doctor.ListFreeClocks(dayOffset), "dayOffset %d", dayOffset)
	}
}

func TestListSlots_PutsEachSlotOnItsAddisAbabaDate(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateProvider(api.CategoryDoctor)
	doctor.SetHours(api.OpeningHours{Weekday: 1, Opens: "20:00", Closes: "02:00", SlotMinutes: 60})

	assert.Equal(t, []string{"20:00", "21:00", "22:00", "23:00"}, doctor.ListFreeClocks(0))
	assert.Equal(t, []string{"00:00", "01:00"}, doctor.ListFreeClocks(1))
}

func TestListSlots_FiltersBySchedule(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateBookableProvider(api.CategoryClinic)
	scheduleID := clinic.AddSchedule("Pediatrics", apitest.NewDailyHours("18:00", "19:00", 60)...)

	page := apitest.Decode[api.SlotPage](requestSlots(clinic, "fromDate=2027-01-11&toDate=2027-01-11&scheduleId="+scheduleID.String()))

	assert.Equal(t, []api.Slot{
		{Start: apitest.GetLocalTime(0, "18:00"), End: apitest.GetLocalTime(0, "19:00")},
	}, page.Items)
}

func TestListSlots_NamesEveryScheduleButTheDefault(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateBookableProvider(api.CategoryClinic)
	scheduleID := clinic.AddSchedule("Pediatrics", apitest.NewDailyHours("18:00", "19:00", 60)...)

	slots := apitest.Decode[api.SlotPage](requestSlots(clinic, "fromDate=2027-01-11&toDate=2027-01-11")).Items

	assert.Nil(t, slots[0].ScheduleID)
	assert.Equal(t, &scheduleID, lo.LastOrEmpty(slots).ScheduleID)
}

func TestListSlots_RefusesReversedDates(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)

	requestSlots(doctor, "fromDate=2027-01-12&toDate=2027-01-11").RequireError(http.StatusBadRequest, "end_before_start")
}

func TestListSlots_HidesAPendingProvider(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor, apitest.WithStatus(api.VerificationStatusPending))

	requestSlots(doctor, "fromDate=2027-01-11&toDate=2027-01-11").RequireError(http.StatusNotFound, "not_found")
}

func TestListSlots_IsEmptyForAPharmacy(t *testing.T) {
	t.Parallel()
	pharmacy := apitest.NewServer(t).CreateProvider(api.CategoryPharmacy)
	pharmacy.SetHours(apitest.NewDailyHours("09:00", "17:00", 30)...)

	assert.Empty(t, pharmacy.ListFreeClocks(1))
}
