package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const schedulesPath = "/me/provider/schedules"

func listSchedules(provider *apitest.Provider) []api.Schedule {
	return apitest.Decode[api.SchedulePage](provider.Get(schedulesPath)).Items
}

func TestCreateSchedule_IsListedAfterTheDefault(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateProvider(api.CategoryClinic)

	scheduleID := clinic.AddSchedule("Pediatrics")

	assert.Equal(t, []api.Schedule{
		{ID: clinic.ScheduleID, IsDefault: true, Hours: []api.OpeningHours{}},
		{ID: scheduleID, Name: "Pediatrics", Hours: []api.OpeningHours{}},
	}, listSchedules(clinic))
}

func TestCreateSchedule_TrimsTheName(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateProvider(api.CategoryClinic)

	clinic.AddSchedule("  Pediatrics ")

	assert.Equal(t, "Pediatrics", listSchedules(clinic)[1].Name)
}

func TestCreateSchedule_RefusesABlankName(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateProvider(api.CategoryClinic)

	clinic.Post(schedulesPath, api.ScheduleInput{Name: "  "}).RequireError(http.StatusBadRequest, "required")
}

func TestCreateSchedule_ReturnsTheFirstResultOnRetry(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateProvider(api.CategoryClinic).WithHeader("Idempotency-Key", "first-attempt")
	input := api.ScheduleInput{Name: "Pediatrics"}
	first := apitest.Decode[api.Schedule](client.Post(schedulesPath, input))

	assert.Equal(t, first, apitest.Decode[api.Schedule](client.Post(schedulesPath, input)))
}

func TestCreateSchedule_NeedsAnApplication(t *testing.T) {
	t.Parallel()
	applicant := apitest.NewServer(t).CreateUser(api.RoleProvider)

	applicant.Post(schedulesPath, api.ScheduleInput{Name: "Pediatrics"}).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateSchedule_RefusesMoreThan100(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hospital := server.CreateProvider(api.CategoryHospital)
	server.ExecSQL(`INSERT INTO schedules (id, provider_id, is_default, created_at)
		SELECT gen_random_uuid(), $1, false, now() FROM generate_series(1, 99)`, hospital.ProviderID)

	hospital.Post(schedulesPath, api.ScheduleInput{Name: "Pediatrics"}).RequireError(http.StatusConflict, "too_many_schedules")
}

func TestUpdateSchedule_KeepsOmittedFields(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateProvider(api.CategoryClinic)
	clinic.EnableInstantConfirmation()

	updated := apitest.Decode[api.Schedule](clinic.Patch(schedulesPath+"/"+clinic.ScheduleID.String(), api.ScheduleUpdate{Name: new("Room 1")}))

	assert.Equal(t, "Room 1", updated.Name)
	assert.True(t, updated.InstantConfirmation)
}

func TestSchedule_IsHiddenFromOtherProviders(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	scheduleID := server.CreateProvider(api.CategoryClinic).AddSchedule("Pediatrics")
	other := server.CreateProvider(api.CategoryClinic)
	path := schedulesPath + "/" + scheduleID.String()
	blockedTime := api.BlockedTimeInput{ScheduleID: &scheduleID, Start: apitest.StartTime, End: apitest.GetLocalTime(1, "00:00")}

	for _, response := range []*apitest.Response{
		other.Patch(path, api.ScheduleUpdate{Name: new("Renamed")}),
		other.Delete(path),
		other.Put(hoursPath, api.HoursInput{ScheduleID: &scheduleID, Hours: []api.OpeningHours{}}),
		other.Post(blockedTimesPath, blockedTime),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

func TestDeleteSchedule_RemovesIt(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateProvider(api.CategoryClinic)
	scheduleID := clinic.AddSchedule("Pediatrics", apitest.NewDailyHours("09:00", "12:00", 30)...)

	clinic.Delete(schedulesPath + "/" + scheduleID.String()).RequireStatus(http.StatusNoContent)

	require.Len(t, listSchedules(clinic), 1)
}

func TestDeleteSchedule_RefusesTheDefault(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateProvider(api.CategoryClinic)

	clinic.Delete(schedulesPath+"/"+clinic.ScheduleID.String()).RequireError(http.StatusConflict, "schedule_is_default")
}

func TestDeleteSchedule_RefusesOneWithAnOpenAppointment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clinic := server.CreateBookableProvider(api.CategoryClinic)
	input := clinic.NewAppointmentInput(1, "10:00")
	input.ScheduleID = new(clinic.AddSchedule("Pediatrics", apitest.NewDailyHours("09:00", "12:00", 30)...))
	server.CreateUser(api.RoleClient).CreateBooking(input)

	clinic.Delete(schedulesPath+"/"+input.ScheduleID.String()).RequireError(http.StatusConflict, "schedule_in_use")
}
