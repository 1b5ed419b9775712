package schedule_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/schedule"
)

func loadAvailability(t *testing.T, server *apitest.Server, providerID uuid.UUID) schedule.Availability {
	t.Helper()
	providerIDs := []uuid.UUID{providerID}
	result, err := schedule.LoadAvailability(t.Context(), server.DB.Queries, providerIDs, server.Clock.Now(), providerIDs)
	require.NoError(t, err)
	return result[providerID]
}

func assertNextSlots(t *testing.T, actual schedule.Availability, expectedDayOffset int, expectedClocks ...string) {
	t.Helper()
	expected := lo.Map(expectedClocks, func(clock string, _ int) time.Time { return apitest.GetLocalTime(expectedDayOffset, clock) })
	assert.Equal(t, expected, lo.Map(actual.NextSlots, func(slot api.Slot, _ int) time.Time { return slot.Start }))
}

func TestLoadAvailability_ListsThreeFreeSlots(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	doctor.BookNewClient(0, "09:30")

	assertNextSlots(t, loadAvailability(t, server, doctor.ProviderID), 0, "09:00", "10:00", "10:30")
}

func TestLoadAvailability_KeepsSlotsOnOneDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	doctor.BlockTime(apitest.GetLocalTime(0, "09:00"), apitest.GetLocalTime(0, "16:30"))

	assertNextSlots(t, loadAvailability(t, server, doctor.ProviderID), 0, "16:30")
}

func TestLoadAvailability_ReadsBookingsAfterALongBlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	doctor.BookNewClient(40, "09:00")
	doctor.BlockTime(apitest.StartTime, apitest.GetLocalTime(40, "00:00"))

	assertNextSlots(t, loadAvailability(t, server, doctor.ProviderID), 40, "09:30", "10:00", "10:30")
}

func TestLoadAvailability_StopsAfter60Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	doctor.BlockTime(apitest.StartTime, apitest.GetLocalTime(61, "00:00"))

	assert.Equal(t, []api.Slot{}, loadAvailability(t, server, doctor.ProviderID).NextSlots)
}

func TestLoadAvailability_ListsEachStartOnceAcrossSchedules(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clinic := server.CreateBookableProvider(api.CategoryClinic)
	clinic.AddSchedule("Pediatrics", apitest.NewDailyHours("08:30", "12:00", 30)...)

	assertNextSlots(t, loadAvailability(t, server, clinic.ProviderID), 0, "08:30", "09:00", "09:30")
}

func TestLoadAvailability_ReportsInstantConfirmation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	doctor.EnableInstantConfirmation()

	assert.True(t, loadAvailability(t, server, doctor.ProviderID).InstantConfirmation)
}

func TestLoadAvailability_GivesOtherKindsOnlyAnOpenState(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pharmacy := server.CreateProvider(api.CategoryPharmacy)
	pharmacy.SetHours(apitest.NewDailyHours("00:00", "00:00", 30)...)

	result, err := schedule.LoadAvailability(t.Context(), server.DB.Queries, []uuid.UUID{pharmacy.ProviderID}, apitest.StartTime, nil)

	require.NoError(t, err)
	assert.Equal(t, schedule.Availability{OpenState: api.OpenState{IsOpen: true}, NextSlots: []api.Slot{}}, result[pharmacy.ProviderID])
}

func TestLoadOpenStates_CombinesSchedules(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clinic := server.CreateBookableProvider(api.CategoryClinic)
	clinic.AddSchedule("Laboratory", apitest.NewDailyHours("07:00", "10:00", 30)...)

	states, err := schedule.LoadOpenStates(t.Context(), server.DB.Queries, []uuid.UUID{clinic.ProviderID}, apitest.StartTime)

	require.NoError(t, err)
	assert.Equal(t, api.OpenState{IsOpen: true, ChangesAt: new(apitest.GetLocalTime(0, "17:00"))}, states[clinic.ProviderID])
}
