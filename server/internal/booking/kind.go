package booking

import (
	"context"
	"time"

	"wanza.et/server/api"
	"wanza.et/server/internal/postgres"
)

// kindSteps is what one kind of booking adds to creation and transitions. Only prepare is required.
type kindSteps struct {
	// prepare validates the kind's input and fills its columns of the draft.
	prepare func(ctx context.Context, tx *postgres.Tx, draft *draft) error
	// afterInsert writes the rows that refer to the new booking.
	afterInsert func(ctx context.Context, tx *postgres.Tx, booking *record, draft *draft) error
	// afterTransition runs once booking has its new state. An error rolls the transition back.
	afterTransition func(ctx context.Context, tx *postgres.Tx, booking *record, applied change) error
}

func (s *Service) getKindSteps(kind api.BookingKind) kindSteps {
	switch kind {
	case api.BookingKindAppointment:
		return kindSteps{prepare: s.prepareAppointment, afterTransition: s.handleAppointmentTransition}
	case api.BookingKindOrder:
		return kindSteps{prepare: s.prepareOrder, afterInsert: s.insertOrderLines, afterTransition: s.handleOrderTransition}
	case api.BookingKindAmbulance:
		return kindSteps{prepare: s.prepareAmbulance, afterInsert: s.startAmbulanceRide}
	default:
		return kindSteps{prepare: prepareTourism}
	}
}

// listKindActions returns the allowed actions that only some kinds have.
func listKindActions(booking view, now time.Time) []api.BookingAction {
	actions := listRideActions(booking, now)
	switch booking.Kind {
	case api.BookingKindAppointment:
		return append(actions, listAppointmentActions(booking, now)...)
	case api.BookingKindTourism:
		return append(actions, listTourismActions(booking, now)...)
	default:
		return actions
	}
}
