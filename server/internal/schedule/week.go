package schedule

import (
	"time"

	"wanza.et/server/internal/localtime"
)

// Addis Ababa has no daylight saving time, so days and weeks have a fixed length.
const (
	day  = 24 * time.Hour
	week = 7 * day
)

// findWeekStart returns the local Sunday at 00:00 at or before instant.
func findWeekStart(instant time.Time) time.Time {
	dayStart := localtime.StartOfDay(instant)
	return dayStart.Add(-time.Duration(dayStart.Weekday()) * day)
}

// ToWeekMinute returns the whole minutes from the start of instant's week.
func ToWeekMinute(instant time.Time) int {
	return int(instant.Sub(findWeekStart(instant)) / time.Minute)
}

// wrapWeekMinute maps any minute count into [0, minutesPerWeek).
func wrapWeekMinute(minute int) int {
	return (minute%minutesPerWeek + minutesPerWeek) % minutesPerWeek
}

func addMinutes(instant time.Time, minutes int) time.Time {
	return instant.Add(time.Duration(minutes) * time.Minute)
}
