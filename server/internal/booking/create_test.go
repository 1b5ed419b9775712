package booking_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo/parallel"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestCreateBooking_AssignsUnambiguousReference(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	booking := f.client.CreateBooking(f.clinic.NewAppointmentInput(1, "10:00"))

	assert.Regexp(t, `^W-[2-9A-HJKMNP-Z]{6}$`, booking.Reference)
}

func TestFormatBookingReference_IsDistinctForDistinctNumbers(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	// This many random references would hold about five collisions.
	const numberCount = 100_000

	var referenceCount int
	require.NoError(t, f.server.DB.Pool.QueryRow(t.Context(),
		`SELECT count(DISTINCT format_booking_reference(number)) FROM generate_series(1, $1::bigint) AS number`,
		numberCount).Scan(&referenceCount))

	assert.Equal(t, numberCount, referenceCount)
}

func TestFormatBookingReference_DependsOnTheSecret(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	formatFirstReference := func() (reference string) {
		require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT format_booking_reference(1)").Scan(&reference))
		return reference
	}
	originalReference := formatFirstReference()

	server.ExecSQL("UPDATE booking_reference_key SET secret = gen_random_uuid()")

	assert.NotEqual(t, originalReference, formatFirstReference())
}

func TestCreateBooking_AddsEntryToProvidersInbox(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	id := f.createAppointment(1, "10:00")

	entry := f.clinic.GetInbox().Items[0]
	assert.Equal(t, api.NotificationTypeBookingRequested, entry.Type)
	assert.Equal(t, &id, entry.BookingID)
}

func TestCreateBooking_ConcurrentRetriesReturnOneBooking(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	client := f.client.WithHeader("Idempotency-Key", uuid.NewString())

	responses := parallel.Times(10, func(int) *apitest.Response { return client.Post("/bookings", f.clinic.NewAppointmentInput(1, "10:00")) })

	storedIDs := listBookingIDs(f.client, "")
	require.Len(t, storedIDs, 1)
	for _, response := range responses {
		assert.Equal(t, storedIDs[0], apitest.Decode[api.Booking](response).ID)
	}
}

func TestCreateBooking_RetrySucceedsAfterInputBecameInvalid(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	client := f.client.WithHeader("Idempotency-Key", uuid.NewString())
	first := client.CreateBooking(f.clinic.NewAppointmentInput(1, "10:00"))
	f.clinic.SetHours()

	retried := client.CreateBooking(f.clinic.NewAppointmentInput(1, "10:00"))

	assert.Equal(t, first.ID, retried.ID)
}

func TestCreateBooking_RefusesOutdatedExpectedTotal(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)
	input := f.clinic.NewAppointmentInput(1, "10:00")
	input.ExpectedTotal = new(decimal.NewFromInt(500))

	body := f.client.Post("/bookings", input).RequireError(http.StatusConflict, "price_changed")

	assert.Equal(t, "600", (*body.Details)["total"])
}

func TestCreateBooking_RefusesUnverifiedProvider(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t, apitest.WithStatus(api.VerificationStatusPending))

	f.client.Post("/bookings", f.clinic.NewAppointmentInput(1, "10:00")).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateBooking_RefusesCallersOwnProvider(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t)

	f.clinic.Post("/bookings", f.clinic.NewAppointmentInput(1, "10:00")).RequireError(http.StatusForbidden, "own_provider")
}

func TestCreateBooking_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := newClinicFixture(t, apitest.WithHomeService())
	testCases := []struct {
		edit                        func(input *api.BookingInput)
		expectedCode, expectedField string
	}{
		{func(input *api.BookingInput) { input.ProviderID = nil }, "required", "providerId"},
		{func(input *api.BookingInput) { input.Kind = api.BookingKindOrder }, "kind_not_offered", "kind"},
		{func(input *api.BookingInput) { input.Fulfilment = nil }, "required", "fulfilment"},
		{func(input *api.BookingInput) { input.Fulfilment = new(api.FulfilmentDelivery) }, "fulfilment_not_offered", "fulfilment"},
		{func(input *api.BookingInput) { input.Fulfilment = new(api.FulfilmentHome) }, "required", "address"},
	}
	for _, testCase := range testCases {
		input := f.clinic.NewAppointmentInput(1, "10:00")
		testCase.edit(&input)

		body := f.client.Post("/bookings", input).RequireError(http.StatusBadRequest, testCase.expectedCode)

		assert.Equal(t, testCase.expectedField, (*body.Details)["field"])
	}
}
