package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

const maxScheduleCount = 100

// CreateDefault gives a new provider its default schedule, without hours. A repeated call changes nothing.
func CreateDefault(ctx context.Context, q *db.Queries, providerID uuid.UUID, now time.Time) error {
	return q.CreateSchedule(ctx, db.CreateScheduleParams{ID: uuid.New(), ProviderID: providerID, IsDefault: true, CreatedAt: now})
}

// ListSchedules returns a provider's schedules with their hours, the default one first.
func ListSchedules(ctx context.Context, q *db.Queries, providerID uuid.UUID) ([]api.Schedule, error) {
	rows, err := q.ListWeeklySchedules(ctx, providerID)
	return lo.Map(rows, func(row db.WeeklySchedule, _ int) api.Schedule { return toAPISchedule(row) }), err
}

// List returns the caller's schedules.
func (s *Service) List(ctx context.Context, principal auth.Principal) (api.SchedulePage, error) {
	schedules, err := ListSchedules(ctx, s.DB.Queries, principal.ProviderID)
	return api.SchedulePage{Items: schedules}, err
}

// Create adds a schedule without hours to the caller's provider.
func (s *Service) Create(ctx context.Context, principal auth.Principal, input api.ScheduleInput, idempotencyKey *string) (api.Schedule, error) {
	params := db.CreateScheduleParams{
		ID:                  idempotency.DeriveID(principal.UserID, idempotencyKey),
		ProviderID:          principal.ProviderID,
		Name:                input.Name,
		InstantConfirmation: lo.FromPtr(input.InstantConfirmation),
		CreatedAt:           s.Clock.Now(),
	}
	if err := textinput.TrimRequired("name", &params.Name); err != nil {
		return api.Schedule{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Schedule, error) {
		if err := Lock(ctx, tx, principal.ProviderID); err != nil {
			return api.Schedule{}, err
		}
		if err := tx.CreateSchedule(ctx, params); err != nil {
			return api.Schedule{}, err
		}
		rows, err := tx.ListWeeklySchedules(ctx, principal.ProviderID)
		if err != nil {
			return api.Schedule{}, err
		}
		if len(rows) > maxScheduleCount {
			return api.Schedule{}, apperror.Conflict("too_many_schedules", "a provider has at most %d schedules", maxScheduleCount).
				WithDetail("limit", maxScheduleCount)
		}
		return selectSchedule(rows, &params.ID)
	})
}

// Update renames one of the caller's schedules or sets its instant confirmation.
func (s *Service) Update(ctx context.Context, principal auth.Principal, scheduleID uuid.UUID, input api.ScheduleUpdate) (api.Schedule, error) {
	if err := textinput.TrimRequired("name", input.Name); err != nil {
		return api.Schedule{}, err
	}
	params := db.UpdateScheduleParams{ID: scheduleID, ProviderID: principal.ProviderID, Name: input.Name, InstantConfirmation: input.InstantConfirmation}
	if err := s.DB.UpdateSchedule(ctx, params); err != nil {
		return api.Schedule{}, err
	}
	return findSchedule(ctx, s.DB.Queries, principal.ProviderID, &scheduleID)
}

// Delete removes one of the caller's schedules, unless it is the default one or has an open appointment.
func (s *Service) Delete(ctx context.Context, principal auth.Principal, scheduleID uuid.UUID) error {
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		schedule, err := lockSchedule(ctx, tx, principal.ProviderID, &scheduleID)
		if err != nil {
			return err
		}
		if schedule.IsDefault {
			return apperror.Conflict("schedule_is_default", "the default schedule cannot be deleted")
		}
		rowCount, err := tx.DeleteUnusedSchedule(ctx, scheduleID)
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return apperror.Conflict("schedule_in_use", "the schedule has requested, accepted or in-progress appointments")
		}
		return tx.RefreshOpenMinutes(ctx, principal.ProviderID)
	})
}

// Lock makes other changes to the provider's schedules and appointment slots wait until tx ends.
func Lock(ctx context.Context, tx *postgres.Tx, providerID uuid.UUID) error {
	rowCount, err := tx.LockProviderSchedules(ctx, providerID)
	if err == nil && rowCount == 0 {
		return apperror.NotFound("provider")
	}
	return err
}

func lockSchedule(ctx context.Context, tx *postgres.Tx, providerID uuid.UUID, scheduleID *uuid.UUID) (api.Schedule, error) {
	if err := Lock(ctx, tx, providerID); err != nil {
		return api.Schedule{}, err
	}
	return findSchedule(ctx, tx.Queries, providerID, scheduleID)
}

func findSchedule(ctx context.Context, q *db.Queries, providerID uuid.UUID, scheduleID *uuid.UUID) (api.Schedule, error) {
	rows, err := q.ListWeeklySchedules(ctx, providerID)
	if err != nil {
		return api.Schedule{}, err
	}
	return selectSchedule(rows, scheduleID)
}

func selectSchedule(rows []db.WeeklySchedule, scheduleID *uuid.UUID) (api.Schedule, error) {
	row, isFound := lo.Find(rows, func(row db.WeeklySchedule) bool { return isSelected(row, scheduleID) })
	if !isFound {
		return api.Schedule{}, apperror.NotFound("schedule")
	}
	return toAPISchedule(row), nil
}

// isSelected reports whether a request's scheduleID refers to row. nil refers to the default schedule.
func isSelected(row db.WeeklySchedule, scheduleID *uuid.UUID) bool {
	if scheduleID == nil {
		return row.IsDefault
	}
	return row.ID == *scheduleID
}

func toAPISchedule(row db.WeeklySchedule) api.Schedule {
	return api.Schedule{
		ID:                  row.ID,
		Name:                row.Name,
		IsDefault:           row.IsDefault,
		InstantConfirmation: row.InstantConfirmation,
		Hours:               decodeHours(row.Hours).toAPI(),
	}
}
