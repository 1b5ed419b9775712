package schedule

import (
	"context"
	"iter"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
)

// calendar is a schedule with its booked and blocked ranges, for the slots that start in window.
type calendar struct {
	schedule db.WeeklySchedule
	hours    weeklyHours
	window   Range
	booked   []Range
	blocked  []Range
}

// OfferedSlot is a slot that its schedule's hours offer and no blocked time covers.
type OfferedSlot struct {
	Range
	Schedule db.WeeklySchedule
}

// ListFreeSlots returns the bookable slots that start in window, in order. A nil scheduleID selects all schedules.
func ListFreeSlots(ctx context.Context, q *db.Queries, providerID uuid.UUID, scheduleID *uuid.UUID, window Range, now time.Time) ([]api.Slot, error) {
	calendars, err := loadCalendars(ctx, q, []uuid.UUID{providerID}, scheduleID, window.clampToBookable(now))
	if err != nil {
		return nil, err
	}
	if len(calendars) == 0 {
		return nil, apperror.NotFound("schedule")
	}
	slots := make([]api.Slot, 0, lo.SumBy(calendars, calendar.estimateSlotCount))
	for _, entry := range calendars {
		// The id would be almost half of the response, and the caller knows that of the selected schedule.
		shownID := lo.Ternary(isSelected(entry.schedule, scheduleID), nil, new(entry.schedule.ID))
		slots = slices.AppendSeq(slots, entry.iterateFreeSlots(shownID))
	}
	if len(calendars) > 1 {
		sortSlots(slots)
	}
	return slots, nil
}

// FindOfferedSlot returns the slot that starts at start, or a slot_unavailable conflict. A nil scheduleID selects
// the default schedule. The constraint bookings_slot_free decides whether another booking holds the slot.
func FindOfferedSlot(ctx context.Context, q *db.Queries, providerID uuid.UUID, scheduleID *uuid.UUID, start, now time.Time) (OfferedSlot, error) {
	window := Range{Start: start, End: start.Add(time.Nanosecond)}.clampToBookable(now)
	calendars, err := loadCalendars(ctx, q, []uuid.UUID{providerID}, scheduleID, window)
	if err != nil {
		return OfferedSlot{}, err
	}
	selected, isFound := lo.Find(calendars, func(entry calendar) bool { return isSelected(entry.schedule, scheduleID) })
	if !isFound {
		return OfferedSlot{}, apperror.NotFound("schedule")
	}
	for slot := range excludeBusy(selected.hours.iterateSlots(window), selected.blocked) {
		return OfferedSlot{Range: slot, Schedule: selected.schedule}, nil
	}
	return OfferedSlot{}, apperror.Conflict("slot_unavailable",
		"the schedule offers no slot at slotStart %s", start.Format(time.RFC3339Nano))
}

func loadCalendars(ctx context.Context, q *db.Queries, providerIDs []uuid.UUID, scheduleID *uuid.UUID, window Range) ([]calendar, error) {
	rows, err := q.ListScheduleCalendars(ctx, db.ListScheduleCalendarsParams{
		ProviderIds: providerIDs,
		ScheduleID:  scheduleID,
		WindowStart: window.Start,
		// The last slot can end one slot length after the window, and a booking that overlaps it one more.
		LatestBookingEnd: window.End.Add(2 * MaxSlotLength),
	})
	return lo.Map(rows, func(row db.ListScheduleCalendarsRow, _ int) calendar {
		return calendar{
			schedule: row.WeeklySchedule,
			hours:    decodeHours(row.WeeklySchedule.Hours),
			window:   window,
			booked:   decodeRanges(row.Booked),
			blocked:  decodeRanges(row.Blocked),
		}
	}), err
}

func decodeRanges(bounds []time.Time) []Range {
	ranges := make([]Range, 0, len(bounds)/2)
	for pair := range slices.Chunk(bounds, 2) {
		ranges = append(ranges, Range{Start: pair[0], End: pair[1]})
	}
	return ranges
}

// estimateSlotCount counts booked slots too, and rounds the window up to whole weeks.
func (c calendar) estimateSlotCount() int {
	weekCount := max(0, int(math.Ceil(c.window.End.Sub(c.window.Start).Hours()/week.Hours())))
	return weekCount * lo.SumBy(c.hours, interval.countSlots)
}

func (c calendar) iterateFreeSlots(shownScheduleID *uuid.UUID) iter.Seq[api.Slot] {
	return func(yield func(api.Slot) bool) {
		for slot := range excludeBusy(c.hours.iterateSlots(c.window), slices.Concat(c.booked, c.blocked)) {
			if !yield(api.Slot{Start: slot.Start, End: slot.End, ScheduleID: shownScheduleID}) {
				return
			}
		}
	}
}

func sortSlots(slots []api.Slot) {
	slices.SortStableFunc(slots, func(a, b api.Slot) int { return a.Start.Compare(b.Start) })
}
