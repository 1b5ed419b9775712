package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// listConflicts returns the schedule's upcoming appointments whose slot satisfies isConflict, earliest first.
func (s *Service) listConflicts(ctx context.Context, tx *postgres.Tx, scheduleID uuid.UUID, isConflict func(slot Range) bool) ([]api.BookingConflict, error) {
	rows, err := tx.ListScheduleAppointments(ctx, db.ListScheduleAppointmentsParams{ScheduleID: scheduleID, EndsAfter: s.Clock.Now()})
	return lo.FilterMap(rows, func(row db.ListScheduleAppointmentsRow, _ int) (api.BookingConflict, bool) {
		conflict := api.BookingConflict{BookingID: row.ID, Reference: row.Reference, PatientName: row.PatientName, SlotStart: row.SlotStart}
		return conflict, isConflict(Range{Start: row.SlotStart, End: row.SlotEnd})
	}), err
}
