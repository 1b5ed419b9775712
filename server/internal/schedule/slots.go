package schedule

import (
	"iter"
	"slices"
	"time"

	"github.com/samber/lo"

	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/localtime"
)

const (
	// bookableDayCount is today and the 60 days after it.
	bookableDayCount = 61
	// MaxSlotLength is the upper limit of slotMinutes.
	MaxSlotLength = 120 * time.Minute
)

// Range is the time from Start, inclusive, to End, exclusive.
type Range struct {
	Start time.Time
	End   time.Time
}

// NewDateRange returns the Range of the local dates fromDate to toDate, inclusive.
func NewDateRange(fromDate, toDate time.Time) (Range, error) {
	if toDate.Before(fromDate) {
		return Range{}, apperror.Invalid("end_before_start", "toDate", "toDate %s must not be before fromDate %s",
			toDate.Format(time.DateOnly), fromDate.Format(time.DateOnly))
	}
	return Range{Start: localtime.StartOfDate(fromDate), End: localtime.StartOfDate(toDate).Add(day)}, nil
}

// Overlaps reports whether r and other share an instant.
func (r Range) Overlaps(other Range) bool {
	return r.Start.Before(other.End) && other.Start.Before(r.End)
}

// clampToBookable keeps the part of r that is after now and within bookableDayCount days.
func (r Range) clampToBookable(now time.Time) Range {
	return Range{
		Start: lo.Latest(r.Start, now.Add(time.Nanosecond)),
		End:   lo.Earliest(r.End, localtime.StartOfDay(now).Add(bookableDayCount*day)),
	}
}

// iterateSlots yields the slots that start in window, in order. A slot never extends past its interval.
func (h weeklyHours) iterateSlots(window Range) iter.Seq[Range] {
	return func(yield func(Range) bool) {
		// An overnight interval of the previous day can have slots in window.
		firstWeekStart := findWeekStart(window.Start.Add(-day)).UTC()
		for weekStart := firstWeekStart; weekStart.Before(window.End); weekStart = weekStart.Add(week) {
			for _, entry := range h {
				opensAt := addMinutes(weekStart, entry.startMinute())
				if !addMinutes(opensAt, entry.lengthMinutes()).After(window.Start) {
					continue
				}
				for slotIndex := range entry.countSlots() {
					start := addMinutes(opensAt, slotIndex*entry.slotMinutes)
					if start.Before(window.Start) {
						continue
					}
					if !start.Before(window.End) || !yield(Range{Start: start, End: addMinutes(start, entry.slotMinutes)}) {
						return
					}
				}
			}
		}
	}
}

// excludeBusy yields those of the ordered slots that overlap no range of busy.
func excludeBusy(slots iter.Seq[Range], busy []Range) iter.Seq[Range] {
	return func(yield func(Range) bool) {
		remaining := slices.SortedFunc(slices.Values(busy), func(a, b Range) int { return a.Start.Compare(b.Start) })
		for slot := range slots {
			for len(remaining) > 0 && !remaining[0].End.After(slot.Start) {
				remaining = remaining[1:]
			}
			isBusy := len(remaining) > 0 && remaining[0].Overlaps(slot)
			if !isBusy && !yield(slot) {
				return
			}
		}
	}
}
