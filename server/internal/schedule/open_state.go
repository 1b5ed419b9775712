package schedule

import (
	"time"

	"wanza.et/server/api"
)

// calculateOpenState treats adjacent and overlapping intervals as one, so h may combine several schedules.
func (h weeklyHours) calculateOpenState(now time.Time) api.OpenState {
	weekMinute := ToWeekMinute(now)
	minutesUntilChange := h.countOpenMinutes(weekMinute)
	isOpen := minutesUntilChange > 0
	if !isOpen {
		minutesUntilChange = h.countClosedMinutes(weekMinute)
	}
	if minutesUntilChange >= minutesPerWeek {
		return api.OpenState{IsOpen: isOpen}
	}
	changesAt := addMinutes(now.Truncate(time.Minute), minutesUntilChange).UTC()
	return api.OpenState{IsOpen: isOpen, ChangesAt: &changesAt}
}

// coversRange reports whether h is open during the whole of timeRange.
func (h weeklyHours) coversRange(timeRange Range) bool {
	closesAt := addMinutes(timeRange.Start, h.countOpenMinutes(ToWeekMinute(timeRange.Start)))
	return !closesAt.Before(timeRange.End)
}

// countOpenMinutes returns how long h stays open from weekMinute, and at least minutesPerWeek if it never closes.
func (h weeklyHours) countOpenMinutes(weekMinute int) int {
	openMinutes := 0
	for openMinutes < minutesPerWeek {
		remainingMinutes := 0
		for _, entry := range h {
			remainingMinutes = max(remainingMinutes, entry.countRemainingMinutes(weekMinute+openMinutes))
		}
		if remainingMinutes == 0 {
			break
		}
		openMinutes += remainingMinutes
	}
	return openMinutes
}

// countClosedMinutes returns the minutes from weekMinute to the next opening, and minutesPerWeek without one.
func (h weeklyHours) countClosedMinutes(weekMinute int) int {
	closedMinutes := minutesPerWeek
	for _, entry := range h {
		closedMinutes = min(closedMinutes, wrapWeekMinute(entry.startMinute()-weekMinute))
	}
	return closedMinutes
}
