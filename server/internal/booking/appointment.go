package booking

import (
	"context"
	"time"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/postgres"
)

func (s *Service) prepareAppointment(_ context.Context, _ *postgres.Tx, draft *draft) error {
	if draft.Input.SlotStart == nil {
		return apperror.Required("slotStart")
	}
	draft.ScheduleID, draft.ServiceID = draft.Input.ScheduleID, draft.Input.ServiceID
	draft.SlotStart, draft.SlotEnd = draft.Input.SlotStart, new(draft.Input.SlotStart.Add(30*time.Minute))
	return nil
}

func (s *Service) handleAppointmentTransition(context.Context, *postgres.Tx, *record, change) error {
	return nil
}

func listAppointmentActions(view, time.Time) []api.BookingAction {
	return nil
}
