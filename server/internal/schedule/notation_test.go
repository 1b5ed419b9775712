package schedule

import (
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/localtime"
)

var monday = time.Date(2027, time.January, 11, 0, 0, 0, 0, localtime.Zone)

func parseWeekday(name string) int {
	return slices.Index([]string{"Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"}, name)
}

// parseInstant reads "Tue 09:30" as a time in the seven days from monday.
func parseInstant(text string) time.Time {
	weekday, clock, _ := strings.Cut(text, " ")
	dayOffset := (parseWeekday(weekday) + 6) % 7
	return addMinutes(monday, dayOffset*minutesPerDay+lo.Must(parseClock(clock)))
}

func parseRange(start, end string) Range {
	return Range{Start: parseInstant(start), End: parseInstant(end)}
}

func formatInstant(instant time.Time) string {
	return instant.In(localtime.Zone).Format("Mon 15:04")
}

// buildInput reads intervals such as "Mon 09:00-12:00".
func buildInput(slotMinutes int, intervals ...string) []api.OpeningHours {
	return lo.Map(intervals, func(text string, _ int) api.OpeningHours {
		weekday, clocks, _ := strings.Cut(text, " ")
		opens, closes, _ := strings.Cut(clocks, "-")
		return api.OpeningHours{Weekday: parseWeekday(weekday), Opens: opens, Closes: closes, SlotMinutes: slotMinutes}
	})
}

func buildHours(slotMinutes int, intervals ...string) weeklyHours {
	return lo.Must(parseHours(buildInput(slotMinutes, intervals...)))
}
