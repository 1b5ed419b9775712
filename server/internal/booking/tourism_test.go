package booking_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// tourismFixture is a client's unanswered request to an agency.
type tourismFixture struct {
	server    *apitest.Server
	client    *apitest.User
	agency    *apitest.Provider
	bookingID uuid.UUID
}

func newTourismFixture(t *testing.T) tourismFixture {
	t.Helper()
	server := apitest.NewServer(t)
	f := tourismFixture{server: server, client: server.CreateUser(api.RoleClient), agency: server.CreateProvider(api.CategoryTourism)}
	f.bookingID = f.client.CreateBooking(f.buildInput()).ID
	return f
}

func getDateAfter(dayCount int) openapitypes.Date {
	return openapitypes.Date{Time: apitest.StartTime.AddDate(0, 0, dayCount)}
}

func (f tourismFixture) buildInput() api.BookingInput {
	return api.BookingInput{
		Kind: api.BookingKindTourism, ProviderID: &f.agency.ProviderID, PartySize: new(2),
		DestinationFacility: new("Lotus Hospital, Bangkok"), Treatment: new("Knee replacement"),
		TravelStartDate: new(getDateAfter(30)), TravelEndDate: new(getDateAfter(44)),
	}
}

func (f tourismFixture) putQuote(input api.QuoteInput) *apitest.Response {
	return f.agency.Put(apitest.FormatBookingPath(f.bookingID)+"/quote", input)
}

// sendQuote sends a quote that is valid through tomorrow.
func (f tourismFixture) sendQuote(amount int64) *apitest.Response {
	return f.putQuote(api.QuoteInput{Amount: decimal.NewFromInt(amount), Details: "Surgery and flights", ValidUntil: getDateAfter(1)})
}

func (f tourismFixture) confirmFirstRevision(user *apitest.User) *apitest.Response {
	return user.Post(apitest.FormatBookingPath(f.bookingID)+"/quote/confirm", api.QuoteConfirmation{Revision: 1})
}

func TestCreateTourism_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	testCases := []struct {
		edit                        func(input *api.BookingInput)
		expectedCode, expectedField string
	}{
		{func(input *api.BookingInput) { input.Treatment = new("  ") }, "required", "treatment"},
		{func(input *api.BookingInput) { input.DestinationFacility = nil }, "required", "destinationFacility"},
		{func(input *api.BookingInput) { input.PartySize = nil }, "required", "partySize"},
		{func(input *api.BookingInput) { input.TravelStartDate = new(getDateAfter(-1)) }, "date_in_past", "travelStartDate"},
		{func(input *api.BookingInput) { input.TravelEndDate = new(getDateAfter(29)) }, "travel_dates_reversed", "travelEndDate"},
	}
	for _, testCase := range testCases {
		input := f.buildInput()
		testCase.edit(&input)

		body := f.client.Post("/bookings", input).RequireError(http.StatusBadRequest, testCase.expectedCode)

		assert.Equal(t, testCase.expectedField, (*body.Details)["field"])
	}
}

func TestSendQuote_AcceptsRequest(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)

	booking := apitest.Decode[api.Booking](f.sendQuote(840_000))

	assert.Equal(t, api.BookingStateAccepted, booking.State)
	assert.Equal(t, "840000", booking.QuoteAmount.String())
}

func TestSendQuote_RefusesInvalidTerms(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	inputByExpectedCode := map[string]api.QuoteInput{
		"quote_amount_zero": {Amount: decimal.Zero, Details: "Surgery", ValidUntil: getDateAfter(1)},
		"required":          {Amount: decimal.NewFromInt(1), Details: " ", ValidUntil: getDateAfter(1)},
		"date_in_past":      {Amount: decimal.NewFromInt(1), Details: "Surgery", ValidUntil: getDateAfter(-1)},
	}
	for expectedCode, input := range inputByExpectedCode {
		f.putQuote(input).RequireError(http.StatusBadRequest, expectedCode)
	}
}

func TestSendQuote_RepeatKeepsConfirmation(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	f.sendQuote(840_000)
	f.confirmFirstRevision(f.client)

	booking := apitest.Decode[api.Booking](f.sendQuote(840_000))

	assert.True(t, booking.Tourism.Quote.IsConfirmed)
}

func TestSendQuote_RevisionNeedsNewConfirmation(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	f.sendQuote(840_000)
	f.confirmFirstRevision(f.client).RequireStatus(http.StatusOK)

	f.sendQuote(900_000)

	f.agency.PatchBookingState(f.bookingID, api.BookingStateInProgress).RequireError(http.StatusConflict, "quote_not_confirmed")
}

func TestConfirmQuote_SetsTotal(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	f.sendQuote(840_000)

	booking := apitest.Decode[api.Booking](f.confirmFirstRevision(f.client))

	assert.Equal(t, "840000", booking.Total.String())
}

func TestConfirmQuote_LetsAgencyStart(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	f.sendQuote(840_000)

	f.confirmFirstRevision(f.client)

	f.agency.PatchBookingState(f.bookingID, api.BookingStateInProgress).RequireStatus(http.StatusOK)
}

func TestConfirmQuote_RefusesOutdatedRevision(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	f.sendQuote(840_000)
	f.sendQuote(900_000)

	f.confirmFirstRevision(f.client).RequireError(http.StatusConflict, "quote_outdated")
}

func TestConfirmQuote_SucceedsUntilLocalMidnight(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	f.sendQuote(840_000)

	f.server.AdvanceTime(apitest.GetLocalTime(1, "23:59").Sub(apitest.StartTime))

	f.confirmFirstRevision(f.client).RequireStatus(http.StatusOK)
}

func TestConfirmQuote_RefusesExpiredQuote(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	f.sendQuote(840_000)

	f.server.AdvanceTime(apitest.GetLocalTime(2, "00:00").Sub(apitest.StartTime))

	f.confirmFirstRevision(f.client).RequireError(http.StatusConflict, "quote_expired")
}

func TestConfirmQuote_RefusesAgency(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)
	f.sendQuote(840_000).RequireStatus(http.StatusOK)

	f.confirmFirstRevision(f.agency.User).RequireError(http.StatusConflict, "action_not_allowed")
}

func TestAcceptTourism_NeedsQuote(t *testing.T) {
	t.Parallel()
	f := newTourismFixture(t)

	f.agency.PatchBookingState(f.bookingID, api.BookingStateAccepted).RequireError(http.StatusConflict, "quote_required")
}
