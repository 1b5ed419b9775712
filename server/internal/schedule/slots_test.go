package schedule

import (
	"iter"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var firstWeek = Range{Start: monday, End: monday.Add(week)}

func formatStarts(slots iter.Seq[Range]) []string {
	return lo.Map(slices.Collect(slots), func(slot Range, _ int) string { return formatInstant(slot.Start) })
}

func TestIterateSlots(t *testing.T) {
	t.Parallel()
	tests := []struct {
		name     string
		hours    weeklyHours
		window   Range
		expected []string
	}{
		{
			"overnight interval", buildHours(60, "Mon 20:00-02:00"), firstWeek,
			[]string{"Mon 20:00", "Mon 21:00", "Mon 22:00", "Mon 23:00", "Tue 00:00", "Tue 01:00"},
		},
		{
			"split intervals drop partial slots", buildHours(60, "Mon 09:30-12:00", "Mon 12:30-15:00"), firstWeek,
			[]string{"Mon 09:30", "Mon 10:30", "Mon 12:30", "Mon 13:30"},
		},
		{
			"overnight interval of the previous week", buildHours(60, "Sat 22:00-02:00"), parseRange("Sun 00:00", "Sun 12:00"),
			[]string{"Sun 00:00", "Sun 01:00"},
		},
		{
			"window end is exclusive", buildHours(60, "Mon 22:00-02:00"), parseRange("Mon 00:00", "Tue 00:00"),
			[]string{"Mon 22:00", "Mon 23:00"},
		},
		{"interval shorter than a slot", buildHours(120, "Mon 09:00-10:00"), firstWeek, []string{}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, formatStarts(test.hours.iterateSlots(test.window)))
		})
	}
}

func TestIterateSlots_Fills24Hours(t *testing.T) {
	t.Parallel()
	starts := formatStarts(buildHours(60, "Mon 00:00-00:00").iterateSlots(firstWeek))

	require.Len(t, starts, 24)
	assert.Equal(t, "Mon 23:00", starts[23])
}

func TestClampToBookable_StartsAtTheNextSlot(t *testing.T) {
	t.Parallel()
	for _, now := range []string{"Mon 10:00", "Mon 10:10"} {
		starts := formatStarts(buildHours(30, "Mon 09:00-12:00").iterateSlots(firstWeek.clampToBookable(parseInstant(now))))

		assert.Equal(t, "Mon 10:30", starts[0], "now: %s", now)
	}
}

func TestExcludeBusy(t *testing.T) {
	t.Parallel()
	tests := []struct {
		name     string
		busy     []Range
		expected []string
	}{
		{"exact slot", []Range{parseRange("Mon 10:00", "Mon 11:00")}, []string{"Mon 09:00", "Mon 11:00", "Mon 12:00"}},
		{"partial overlap", []Range{parseRange("Mon 09:59", "Mon 10:01")}, []string{"Mon 11:00", "Mon 12:00"}},
		{"nested ranges", []Range{parseRange("Mon 09:10", "Mon 09:20"), parseRange("Mon 08:00", "Mon 12:00")}, []string{"Mon 12:00"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			slots := buildHours(60, "Mon 09:00-13:00").iterateSlots(firstWeek)

			assert.Equal(t, test.expected, formatStarts(excludeBusy(slots, test.busy)))
		})
	}
}
