package schedule

import (
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wanza.et/server/internal/localtime"
)

const exampleCount = 300

type example struct {
	hours  weeklyHours
	window Range
	busy   []Range
}

var intervalGenerator = rapid.Custom(func(t *rapid.T) interval {
	return interval{
		weekday:      rapid.IntRange(0, 6).Draw(t, "weekday"),
		opensMinute:  30 * rapid.IntRange(0, 47).Draw(t, "opensHalfHour"),
		closesMinute: 30 * rapid.IntRange(0, 47).Draw(t, "closesHalfHour"),
		slotMinutes:  rapid.IntRange(10, 120).Draw(t, "slotMinutes"),
	}
})

func newRangeGenerator(minMinutes, maxMinutes int) *rapid.Generator[Range] {
	return rapid.Custom(func(t *rapid.T) Range {
		dayStart := monday.AddDate(0, 0, rapid.IntRange(0, 13).Draw(t, "dayOffset"))
		start := addMinutes(dayStart, rapid.IntRange(0, minutesPerDay).Draw(t, "startMinute"))
		return Range{Start: start, End: addMinutes(start, rapid.IntRange(minMinutes, maxMinutes).Draw(t, "lengthMinutes"))}
	})
}

var exampleGenerator = rapid.Custom(func(t *rapid.T) example {
	var hours weeklyHours
	for _, candidate := range rapid.SliceOfN(intervalGenerator, 1, 20).Draw(t, "intervals") {
		if !slices.ContainsFunc(hours, candidate.overlaps) {
			hours = append(hours, candidate)
		}
	}
	hours.sortByStart()
	return example{
		hours:  hours,
		window: newRangeGenerator(minutesPerDay, 2*minutesPerWeek).Draw(t, "window"),
		busy:   rapid.SliceOfN(newRangeGenerator(1, minutesPerDay), 5, 30).Draw(t, "busy"),
	}
})

// visitOpenPeriods is the reference model: it visits each interval on each date around window.
func visitOpenPeriods(hours weeklyHours, window Range, visit func(period Range, slotMinutes int)) {
	for date := localtime.StartOfDay(window.Start).Add(-day); !date.After(window.End); date = date.Add(day) {
		for _, entry := range hours {
			if entry.weekday != int(date.Weekday()) {
				continue
			}
			period := Range{Start: addMinutes(date, entry.opensMinute).UTC(), End: addMinutes(date, entry.closesMinute).UTC()}
			if !period.End.After(period.Start) {
				period.End = period.End.Add(day)
			}
			visit(period, entry.slotMinutes)
		}
	}
}

func containsInstant(timeRange Range, instant time.Time) bool {
	return !instant.Before(timeRange.Start) && instant.Before(timeRange.End)
}

func listReferenceSlots(input example) (slots []Range) {
	visitOpenPeriods(input.hours, input.window, func(period Range, slotMinutes int) {
		for start := period.Start; !addMinutes(start, slotMinutes).After(period.End); start = addMinutes(start, slotMinutes) {
			slot := Range{Start: start, End: addMinutes(start, slotMinutes)}
			if containsInstant(input.window, start) && !lo.SomeBy(input.busy, slot.Overlaps) {
				slots = append(slots, slot)
			}
		}
	})
	return slots
}

func isOpenInReference(hours weeklyHours, instant time.Time) (isOpen bool) {
	visitOpenPeriods(hours, Range{Start: instant, End: instant}, func(period Range, _ int) {
		isOpen = isOpen || containsInstant(period, instant)
	})
	return isOpen
}

func TestFreeSlots_MatchTheReferenceModel(t *testing.T) {
	t.Parallel()
	for seed := range exampleCount {
		input := exampleGenerator.Example(seed)

		actual := slices.Collect(excludeBusy(input.hours.iterateSlots(input.window), input.busy))

		require.Equal(t, listReferenceSlots(input), actual, "seed %d", seed)
	}
}

func TestSlots_AreOrderedAndDisjoint(t *testing.T) {
	t.Parallel()
	for seed := range exampleCount {
		input := exampleGenerator.Example(seed)

		var previousEnd time.Time
		for slot := range input.hours.iterateSlots(input.window) {
			require.False(t, slot.Start.Before(previousEnd), "seed %d", seed)
			previousEnd = slot.End
		}
	}
}

func TestOpenState_HoldsExactlyUntilChangesAt(t *testing.T) {
	t.Parallel()
	for seed := range exampleCount {
		input := exampleGenerator.Example(seed)

		state := input.hours.calculateOpenState(input.window.Start)

		require.NotNil(t, state.ChangesAt, "seed %d", seed)
		for instant := input.window.Start; instant.Before(*state.ChangesAt); instant = addMinutes(instant, 30) {
			require.Equal(t, isOpenInReference(input.hours, instant), state.IsOpen, "seed %d", seed)
		}
		require.NotEqual(t, isOpenInReference(input.hours, *state.ChangesAt), state.IsOpen, "seed %d", seed)
	}
}
