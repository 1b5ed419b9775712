package booking

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/localtime"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

// SendQuote accepts a tourism request with its first quote, or replaces the quote. The client must
// confirm a revision again. Repeating the current quote, as after a lost response, changes nothing.
func (s *Service) SendQuote(ctx context.Context, caller auth.Principal, id uuid.UUID, input api.QuoteInput) (api.Booking, error) {
	quote := api.Quote{Amount: input.Amount, Details: strings.TrimSpace(input.Details), ValidUntil: input.ValidUntil}
	if err := validateQuote(quote, s.Clock.Now()); err != nil {
		return api.Booking{}, err
	}
	return s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, booking *record, current view) error {
		if err := requireAction(current, api.BookingActionQuote); err != nil {
			return err
		}
		previous := lo.FromPtr(booking.Tourism.Quote)
		if hasSameTerms(previous, quote) {
			return nil
		}
		quote.Revision = previous.Revision + 1
		booking.Tourism.Quote = &quote
		booking.Total = decimal.Zero
		return s.applyChange(ctx, tx, booking, change{
			State: api.BookingStateAccepted, Actor: api.ActorProvider, ReasonCode: api.TimelineReasonQuoteSent,
		})
	})
}

// ConfirmQuote sets the booking's total to the amount of the quote, if input names its latest revision.
func (s *Service) ConfirmQuote(ctx context.Context, caller auth.Principal, id uuid.UUID, input api.QuoteConfirmation) (api.Booking, error) {
	return s.modifyBooking(ctx, caller, id, func(tx *postgres.Tx, booking *record, current view) error {
		quote := getQuote(booking.Tourism)
		if quote != nil && current.Viewer == api.PartyClient {
			switch {
			case quote.Revision != input.Revision:
				return apperror.Conflict("quote_outdated", "the latest revision is %d, got %d", quote.Revision, input.Revision)
			case quote.IsConfirmed:
				return nil
			case isPastDate(quote.ValidUntil.Time, s.Clock.Now()):
				return apperror.Conflict("quote_expired", "the quote was valid until %s", quote.ValidUntil)
			}
		}
		if err := requireAction(current, api.BookingActionConfirmQuote); err != nil {
			return err
		}
		quote.IsConfirmed = true
		booking.Total = quote.Amount
		return s.applyChange(ctx, tx, booking, change{Actor: api.ActorClient, ReasonCode: api.TimelineReasonQuoteConfirmed})
	})
}

func prepareTourism(_ context.Context, _ *postgres.Tx, draft *draft) error {
	input := draft.Input
	facility, treatment := textinput.TrimOrEmpty(input.DestinationFacility), textinput.TrimOrEmpty(input.Treatment)
	switch {
	case facility == "":
		return apperror.Required("destinationFacility")
	case treatment == "":
		return apperror.Required("treatment")
	case input.TravelStartDate == nil:
		return apperror.Required("travelStartDate")
	case input.TravelEndDate == nil:
		return apperror.Required("travelEndDate")
	case input.PartySize == nil:
		return apperror.Required("partySize")
	case isPastDate(input.TravelStartDate.Time, draft.CreatedAt):
		return newPastDateError("travelStartDate")
	case input.TravelEndDate.Before(input.TravelStartDate.Time):
		return apperror.Invalid("travel_dates_reversed", "travelEndDate", "travelEndDate must not be before travelStartDate")
	}
	draft.Tourism = &api.TourismDetails{
		DestinationFacility: facility, Treatment: treatment, PartySize: *input.PartySize,
		TravelStartDate: *input.TravelStartDate, TravelEndDate: *input.TravelEndDate,
	}
	return nil
}

func validateQuote(quote api.Quote, now time.Time) error {
	switch {
	case !quote.Amount.IsPositive():
		return apperror.Invalid("quote_amount_zero", "amount", "amount must be greater than 0, got %s", quote.Amount)
	case quote.Details == "":
		return apperror.Required("details")
	case isPastDate(quote.ValidUntil.Time, now):
		return newPastDateError("validUntil")
	default:
		return nil
	}
}

func checkTourismTransition(booking view, target api.BookingState) error {
	switch {
	case target == api.BookingStateAccepted:
		return apperror.Conflict("quote_required", "a tourism request is accepted by sending a quote")
	case target == api.BookingStateInProgress && !lo.FromPtr(getQuote(booking.Tourism)).IsConfirmed:
		return apperror.Conflict("quote_not_confirmed", "in_progress needs a confirmed quote")
	default:
		return nil
	}
}

func listTourismActions(booking view, now time.Time) []api.BookingAction {
	quote := getQuote(booking.Tourism)
	switch {
	case !isUpcoming(booking.State) || isExpired(booking.State, booking.ExpiresAt, now):
		return nil
	case booking.Viewer == api.PartyProvider:
		return []api.BookingAction{api.BookingActionQuote}
	case quote != nil && !quote.IsConfirmed && !isPastDate(quote.ValidUntil.Time, now):
		return []api.BookingAction{api.BookingActionConfirmQuote}
	default:
		return nil
	}
}

// getQuote returns the latest quote, or nil when there is none or tourism is nil.
func getQuote(tourism *api.TourismDetails) *api.Quote {
	return lo.FromPtr(tourism).Quote
}

func hasSameTerms(a, b api.Quote) bool {
	return a.Amount.Equal(b.Amount) && a.Details == b.Details && a.ValidUntil.Equal(b.ValidUntil.Time)
}

// isPastDate reports whether date is before the Addis Ababa date of now.
func isPastDate(date, now time.Time) bool {
	return localtime.StartOfDate(date).Before(localtime.StartOfDay(now))
}

func newPastDateError(field string) error {
	return apperror.Invalid("date_in_past", field, "%s must not be before today", field)
}
