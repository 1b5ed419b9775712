package schedule

import (
	"context"
	"time"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

const maxBlockedYears = 2

// ListBlockedTimes returns the caller's blocked times that have not ended, earliest first.
func (s *Service) ListBlockedTimes(ctx context.Context, principal auth.Principal) (api.BlockedTimePage, error) {
	rows, err := s.DB.ListBlockedTimes(ctx, db.ListBlockedTimesParams{ProviderID: principal.ProviderID, EndsAfter: s.Clock.Now()})
	items := lo.Map(rows, func(row db.BlockedTime, _ int) api.BlockedTime { return toAPIBlockedTime(row) })
	return api.BlockedTimePage{Items: items}, err
}

// CreateBlockedTime withdraws the slots that overlap a range. It cancels no booking, and lists the open
// appointments inside the range.
func (s *Service) CreateBlockedTime(ctx context.Context, principal auth.Principal, input api.BlockedTimeInput, idempotencyKey *string) (api.BlockedTimeResult, error) {
	requested := Range{Start: input.Start.Truncate(time.Second), End: input.End.Truncate(time.Second)}
	if err := validateBlockedRange(requested, s.Clock.Now()); err != nil {
		return api.BlockedTimeResult{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.BlockedTimeResult, error) {
		schedule, err := lockSchedule(ctx, tx, principal.ProviderID, input.ScheduleID)
		if err != nil {
			return api.BlockedTimeResult{}, err
		}
		row, err := tx.CreateBlockedTime(ctx, db.CreateBlockedTimeParams{
			ID:         idempotency.DeriveID(principal.UserID, idempotencyKey),
			ScheduleID: schedule.ID,
			StartsAt:   requested.Start,
			EndsAt:     requested.End,
			Reason:     textinput.TrimOrEmpty(input.Reason),
		})
		if err != nil {
			return api.BlockedTimeResult{}, err
		}
		conflicts, err := s.listConflicts(ctx, tx, row.ScheduleID, Range{Start: row.StartsAt, End: row.EndsAt}.Overlaps)
		return api.BlockedTimeResult{BlockedTime: toAPIBlockedTime(row), Conflicts: conflicts}, err
	})
}

func validateBlockedRange(blocked Range, now time.Time) error {
	start, end := blocked.Start.Format(time.RFC3339), blocked.End.Format(time.RFC3339)
	switch {
	case !blocked.End.After(blocked.Start):
		return apperror.Invalid("end_before_start", "end", "end %s must be after start %s", end, start)
	case !blocked.End.After(now):
		return apperror.Invalid("end_in_past", "end", "end %s must be in the future", end)
	case blocked.Start.Before(now.AddDate(-maxBlockedYears, 0, 0)) || blocked.End.After(now.AddDate(maxBlockedYears, 0, 0)):
		return apperror.Invalid("blocked_time_too_far", "end", "start %s and end %s must be within %d years of now", start, end, maxBlockedYears).
			WithDetail("limit", maxBlockedYears)
	default:
		return nil
	}
}

func toAPIBlockedTime(row db.BlockedTime) api.BlockedTime {
	return api.BlockedTime{ID: row.ID, ScheduleID: row.ScheduleID, Start: row.StartsAt, End: row.EndsAt, Reason: row.Reason}
}
