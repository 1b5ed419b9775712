package schedule

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
)

const (
	minutesPerDay  = 24 * 60
	minutesPerWeek = 7 * minutesPerDay
	clockLayout    = "15:04"
	// intervalFieldCount is the number of integers per interval in weekly_schedules.hours.
	intervalFieldCount = 4
)

// interval is one weekly opening period. closesMinute <= opensMinute ends on the next day.
type interval struct {
	weekday      int
	opensMinute  int
	closesMinute int
	slotMinutes  int
}

// weeklyHours is a list of intervals. Those of one schedule are sorted and do not overlap.
type weeklyHours []interval

// startMinute counts from Sunday at 00:00.
func (i interval) startMinute() int {
	return i.weekday*minutesPerDay + i.opensMinute
}

func (i interval) lengthMinutes() int {
	if i.closesMinute <= i.opensMinute {
		return i.closesMinute + minutesPerDay - i.opensMinute
	}
	return i.closesMinute - i.opensMinute
}

func (i interval) countSlots() int {
	return i.lengthMinutes() / i.slotMinutes
}

// countRemainingMinutes returns how long i stays open from weekMinute, and 0 when it is closed then.
func (i interval) countRemainingMinutes(weekMinute int) int {
	return max(0, i.lengthMinutes()-wrapWeekMinute(weekMinute-i.startMinute()))
}

func (i interval) overlaps(other interval) bool {
	return i.countRemainingMinutes(other.startMinute()) > 0 || other.countRemainingMinutes(i.startMinute()) > 0
}

func (i interval) String() string {
	return fmt.Sprintf("%s %s-%s", time.Weekday(i.weekday), formatClock(i.opensMinute), formatClock(i.closesMinute))
}

// parseHours validates a request's hours. An overlap error names both intervals and their indexes in input.
func parseHours(input []api.OpeningHours) (weeklyHours, error) {
	hours := make(weeklyHours, 0, len(input))
	for index, entry := range input {
		parsed, err := parseInterval(entry)
		if err != nil {
			return nil, err
		}
		if otherIndex := slices.IndexFunc(hours, parsed.overlaps); otherIndex >= 0 {
			return nil, apperror.Invalid("hours_overlap", "hours", "hours %s and %s overlap", hours[otherIndex], parsed).
				WithDetail("firstIndex", otherIndex).WithDetail("secondIndex", index)
		}
		hours = append(hours, parsed)
	}
	hours.sortByStart()
	return hours, nil
}

func parseInterval(entry api.OpeningHours) (interval, error) {
	opensMinute, opensErr := parseClock(entry.Opens)
	closesMinute, closesErr := parseClock(entry.Closes)
	parsed := interval{weekday: entry.Weekday, opensMinute: opensMinute, closesMinute: closesMinute, slotMinutes: entry.SlotMinutes}
	return parsed, cmp.Or(opensErr, closesErr)
}

func parseClock(clock string) (int, error) {
	parsed, err := time.Parse(clockLayout, clock)
	if err != nil {
		return 0, apperror.Invalid("invalid_request", "hours", "opens and closes must be HH:MM, got %q", clock)
	}
	return parsed.Hour()*60 + parsed.Minute(), nil
}

func formatClock(minute int) string {
	return fmt.Sprintf("%02d:%02d", minute/60, minute%60)
}

// decodeHours reads the hours column of weekly_schedules.
func decodeHours(values []int32) weeklyHours {
	hours := make(weeklyHours, 0, len(values)/intervalFieldCount)
	for fields := range slices.Chunk(values, intervalFieldCount) {
		hours = append(hours, interval{
			weekday: int(fields[0]), opensMinute: int(fields[1]), closesMinute: int(fields[2]), slotMinutes: int(fields[3]),
		})
	}
	hours.sortByStart()
	return hours
}

func (h weeklyHours) sortByStart() {
	slices.SortFunc(h, func(a, b interval) int { return cmp.Compare(a.startMinute(), b.startMinute()) })
}

func (h weeklyHours) toAPI() []api.OpeningHours {
	result := make([]api.OpeningHours, len(h))
	for index, entry := range h {
		result[index] = api.OpeningHours{
			Weekday:     entry.weekday,
			Opens:       formatClock(entry.opensMinute),
			Closes:      formatClock(entry.closesMinute),
			SlotMinutes: entry.slotMinutes,
		}
	}
	return result
}
