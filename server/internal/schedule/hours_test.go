package schedule

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseHours_NamesOverlappingIntervals(t *testing.T) {
	t.Parallel()
	tests := []struct{ name, first, second, expectedMessage string }{
		{"partial", "Mon 09:00-12:00", "Mon 11:00-14:00", "hours Monday 09:00-12:00 and Monday 11:00-14:00 overlap"},
		{"contained", "Mon 10:00-11:00", "Mon 09:00-17:00", "hours Monday 10:00-11:00 and Monday 09:00-17:00 overlap"},
		{"duplicate", "Mon 09:00-12:00", "Mon 09:00-12:00", "hours Monday 09:00-12:00 and Monday 09:00-12:00 overlap"},
		{"overnight", "Mon 20:00-02:00", "Tue 01:00-05:00", "hours Monday 20:00-02:00 and Tuesday 01:00-05:00 overlap"},
		{"end of week", "Sat 22:00-02:00", "Sun 00:00-00:00", "hours Saturday 22:00-02:00 and Sunday 00:00-00:00 overlap"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := parseHours(buildInput(30, test.first, test.second))

			assert.EqualError(t, err, test.expectedMessage)
		})
	}
}

func TestParseHours_AcceptsAdjacentIntervals(t *testing.T) {
	t.Parallel()
	_, err := parseHours(buildInput(30, "Mon 00:00-00:00", "Tue 00:00-08:00", "Tue 08:00-12:00"))

	assert.NoError(t, err)
}

func TestParseHours_SortsIntervalsFromSunday(t *testing.T) {
	t.Parallel()
	hours, err := parseHours(buildInput(30, "Mon 14:00-17:00", "Mon 09:00-12:00", "Sun 09:00-12:00"))

	require.NoError(t, err)
	assert.Equal(t, buildInput(30, "Sun 09:00-12:00", "Mon 09:00-12:00", "Mon 14:00-17:00"), hours.toAPI())
}
