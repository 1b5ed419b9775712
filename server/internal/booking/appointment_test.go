package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// requireOneSlotWinner fails unless one of responses succeeded and all others are "Slot just taken".
func requireOneSlotWinner(t *testing.T, responses []*apitest.Response) {
	t.Helper()
	failures := lo.Filter(responses, func(response *apitest.Response, _ int) bool { return response.Status >= http.StatusBadRequest })
	require.Len(t, failures, len(responses)-1)
	for _, failure := range failures {
		require.Equal(t, "Slot just taken", failure.RequireError(http.StatusConflict, "slot_taken").Message)
	}
}

func TestCreateAppointment_TakesItsDetailsFromTheServiceAndSchedule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clinic := server.CreateBookableProvider(api.CategoryClinic)
	input := clinic.NewAppointmentInput(1, "10:20")
	input.ScheduleID = new(clinic.AddSchedule("Pediatrics", apitest.NewDailyHours("10:00", "12:00", 20)...))

	booking := server.CreateUser(api.RoleClient).CreateBooking(input)

	assert.Equal(t, new("Consultation"), booking.ServiceName)
	assert.Equal(t, "600", booking.Total.String())
	assert.Equal(t, new("Pediatrics"), booking.ScheduleName)
	assert.Equal(t, new(apitest.GetLocalTime(1, "10:40")), booking.SlotEnd)
}

func TestCreateAppointment_GivesOneOf50ConcurrentRequestsTheSlot(t *testing.T) {
	t.Parallel()
	const clientCount, roundCount = 50, 12
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	// Without unanswered requests, a client that wins many rounds stays under the request limit.
	doctor.EnableInstantConfirmation()
	clients := lo.Times(clientCount, func(int) *apitest.User { return server.CreateUser(api.RoleClient) })

	for round := range roundCount {
		input := doctor.NewAppointmentInput(round, "10:00")

		requireOneSlotWinner(t, parallel.Map(clients, func(client *apitest.User, _ int) *apitest.Response {
			return client.Post("/bookings", input)
		}))
	}
}

func TestCreateAppointment_AllowsTheSameTimeOnAnotherSchedule(t *testing.T) {
	t.Parallel()
	clinic := apitest.NewServer(t).CreateBookableProvider(api.CategoryClinic)
	client, _ := clinic.BookNewClient(1, "10:00")
	input := clinic.NewAppointmentInput(1, "10:00")
	input.ScheduleID = new(clinic.AddSchedule("Pediatrics", apitest.NewDailyHours("10:00", "12:00", 30)...))

	client.Post("/bookings", input).RequireStatus(http.StatusCreated)
}

func TestCreateAppointment_RefusesATimeThatIsNotOffered(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	doctor.BlockTime(apitest.GetLocalTime(2, "10:20"), apitest.GetLocalTime(2, "11:00"))
	client := server.CreateUser(api.RoleClient)

	for name, slotStart := range map[string]time.Time{
		"between slots":        apitest.GetLocalTime(1, "10:10"),
		"a millisecond late":   apitest.GetLocalTime(1, "10:00").Add(time.Millisecond),
		"at closing":           apitest.GetLocalTime(1, "17:00"),
		"in the past":          apitest.GetLocalTime(-1, "10:00"),
		"more than 60 days on": apitest.GetLocalTime(61, "10:00"),
		"blocked":              apitest.GetLocalTime(2, "10:00"),
	} {
		t.Log(name)
		input := doctor.NewAppointmentInput(1, "10:00")
		input.SlotStart = &slotStart

		client.Post("/bookings", input).RequireError(http.StatusConflict, "slot_unavailable")
	}
}

func TestCreateAppointment_RefusesAnItemThatIsNotAnActiveServiceOfTheProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateBookableProvider(api.CategoryDoctor)
	client := server.CreateUser(api.RoleClient)

	for _, item := range []api.CatalogItem{
		server.CreateBookableProvider(api.CategoryDoctor).Service,
		doctor.CreateItem(api.CatalogItemInput{Name: "Surgery", Kind: api.ItemKindService, Price: decimal.NewFromInt(1), Active: new(false)}),
		doctor.CreateDrug("Paracetamol", 25, 10),
	} {
		input := doctor.NewAppointmentInput(1, "10:00")
		input.ServiceID = &item.ID

		client.Post("/bookings", input).RequireError(http.StatusConflict, "service_unavailable")
	}
}

func TestCreateAppointment_RefusesAnotherProvidersSchedule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := server.CreateBookableProvider(api.CategoryDoctor).NewAppointmentInput(1, "10:00")
	input.ScheduleID = &server.CreateBookableProvider(api.CategoryDoctor).ScheduleID

	server.CreateUser(api.RoleClient).Post("/bookings", input).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateAppointment_RefusesASixthUnansweredRequest(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	client, answered := doctor.BookNewClient(1, "09:00")
	doctor.AdvanceBooking(answered.ID, api.BookingStateAccepted)
	for dayOffset := range 5 {
		client.CreateBooking(doctor.NewAppointmentInput(dayOffset, "10:00"))
	}

	client.Post("/bookings", doctor.NewAppointmentInput(5, "10:00")).RequireError(http.StatusConflict, "too_many_requests")
}

func TestCreateAppointment_IsAcceptedUnderInstantConfirmation(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)
	doctor.EnableInstantConfirmation()

	_, booking := doctor.BookNewClient(1, "10:00")

	assert.Equal(t, api.BookingStateAccepted, booking.State)
}

func TestCreateAppointment_HoldsItsSlotWhileRequested(t *testing.T) {
	t.Parallel()
	doctor := apitest.NewServer(t).CreateBookableProvider(api.CategoryDoctor)

	doctor.BookNewClient(1, "09:00")

	assert.Equal(t, "09:30", doctor.ListFreeClocks(1)[0])
}
