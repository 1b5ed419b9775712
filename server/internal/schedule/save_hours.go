package schedule

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// SaveHours replaces the weekly hours of one of the caller's schedules. It cancels no booking, and lists the open
// appointments that lie outside the new hours.
func (s *Service) SaveHours(ctx context.Context, principal auth.Principal, input api.HoursInput) (api.HoursResult, error) {
	hours, err := parseHours(input.Hours)
	if err != nil {
		return api.HoursResult{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.HoursResult, error) {
		schedule, err := lockSchedule(ctx, tx, principal.ProviderID, input.ScheduleID)
		if err != nil {
			return api.HoursResult{}, err
		}
		if err := replaceHours(ctx, tx, principal.ProviderID, schedule.ID, hours); err != nil {
			return api.HoursResult{}, err
		}
		schedule.Hours = hours.toAPI()
		conflicts, err := s.listConflicts(ctx, tx, schedule.ID, func(slot Range) bool { return !hours.coversRange(slot) })
		return api.HoursResult{Schedule: schedule, Conflicts: conflicts}, err
	})
}

func replaceHours(ctx context.Context, tx *postgres.Tx, providerID, scheduleID uuid.UUID, hours weeklyHours) error {
	if err := tx.DeleteScheduleHours(ctx, scheduleID); err != nil {
		return err
	}
	params := db.CreateScheduleHoursParams{ScheduleID: scheduleID, ProviderID: providerID}
	for _, entry := range hours {
		params.Weekdays = append(params.Weekdays, entry.weekday)
		params.OpensMinutes = append(params.OpensMinutes, entry.opensMinute)
		params.ClosesMinutes = append(params.ClosesMinutes, entry.closesMinute)
		params.SlotMinutes = append(params.SlotMinutes, entry.slotMinutes)
	}
	if err := tx.CreateScheduleHours(ctx, params); err != nil {
		return err
	}
	return tx.RefreshOpenMinutes(ctx, providerID)
}
