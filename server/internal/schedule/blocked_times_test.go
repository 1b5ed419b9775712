package schedule_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const blockedTimesPath = "/me/provider/blocked-times"

func blockTomorrow(doctor *apitest.BookableProvider, startClock, endClock string) api.BlockedTimeResult {
	return doctor.BlockTime(apitest.GetLocalTime(1, startClock), apitest.GetLocalTime(1, endClock))
}

func TestCreateBlockedTime_WithdrawsOverlappingSlots(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)

	blockTomorrow(doctor, "09:45", "16:00")

	assert.Equal(t, []string{"09:00", "16:00", "16:30"}, doctor.ListFreeClocks(1))
}

func TestCreateBlockedTime_ListsAppointmentsInsideIt(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	doctor.BookNewClient(1, "09:30")
	_, inside := doctor.BookNewClient(1, "10:00")

	conflicts := blockTomorrow(doctor, "10:00", "11:00").Conflicts

	require.Len(t, conflicts, 1)
	assert.Equal(t, inside.ID, conflicts[0].BookingID)
}

func TestCreateBlockedTime_RefusesAnInvalidRange(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateProvider(api.CategoryDoctor)

	for expectedCode, input := range map[string]api.BlockedTimeInput{
		"end_before_start":     {Start: apitest.GetLocalTime(1, "10:00"), End: apitest.GetLocalTime(1, "10:00")},
		"end_in_past":          {Start: apitest.GetLocalTime(0, "06:00"), End: apitest.GetLocalTime(0, "07:00")},
		"blocked_time_too_far": {Start: apitest.StartTime, End: apitest.StartTime.AddDate(20, 0, 0)},
	} {
		doctor.Post(blockedTimesPath, input).RequireError(http.StatusBadRequest, expectedCode)
	}
}

func TestCreateBlockedTime_ReturnsTheFirstResultOnRetry(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateProvider(api.CategoryDoctor).WithHeader("Idempotency-Key", "first-attempt")
	input := api.BlockedTimeInput{Start: apitest.StartTime, End: apitest.GetLocalTime(1, "00:00")}
	first := apitest.Decode[api.BlockedTimeResult](client.Post(blockedTimesPath, input))

	assert.Equal(t, first, apitest.Decode[api.BlockedTimeResult](client.Post(blockedTimesPath, input)))
}

func TestListBlockedTimes_OmitsEndedOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	doctor.BlockTime(apitest.StartTime, apitest.StartTime.Add(time.Hour))
	upcoming := blockTomorrow(doctor, "09:00", "10:00").BlockedTime

	server.AdvanceTime(time.Hour)

	assert.Equal(t, []api.BlockedTime{upcoming}, apitest.Decode[api.BlockedTimePage](doctor.Get(blockedTimesPath)).Items)
}

func TestDeleteBlockedTime_FreesItsSlots(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	blocked := blockTomorrow(doctor, "09:00", "10:00").BlockedTime

	doctor.Delete(blockedTimesPath + "/" + blocked.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Contains(t, doctor.ListFreeClocks(1), "09:00")
}

func TestDeleteBlockedTime_IsHiddenFromOtherProviders(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	blocked := blockTomorrow(server.CreateBookableProvider(api.CategoryDoctor), "09:00", "10:00").BlockedTime

	server.CreateProvider(api.CategoryDoctor).Delete(blockedTimesPath+"/"+blocked.ID.String()).RequireError(http.StatusNotFound, "not_found")
}
