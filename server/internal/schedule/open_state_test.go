package schedule

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
)

func TestCalculateOpenState(t *testing.T) {
	t.Parallel()
	tests := []struct {
		name              string
		intervals         []string
		now               string
		expectedIsOpen    bool
		expectedChangesAt string
	}{
		{"at opening", []string{"Mon 09:00-12:00"}, "Mon 09:00", true, "Mon 12:00"},
		{"at closing", []string{"Mon 09:00-12:00", "Tue 09:00-12:00"}, "Mon 12:00", false, "Tue 09:00"},
		{"between split intervals", []string{"Mon 09:00-12:00", "Mon 14:00-17:00"}, "Mon 13:00", false, "Mon 14:00"},
		{"overnight", []string{"Mon 20:00-02:00"}, "Tue 01:00", true, "Tue 02:00"},
		{"overnight into Sunday", []string{"Sat 20:00-02:00"}, "Sun 01:00", true, "Sun 02:00"},
		{"adjacent intervals", []string{"Mon 09:00-12:00", "Mon 12:00-17:00"}, "Mon 10:00", true, "Mon 17:00"},
		{"consecutive 24 h days", []string{"Mon 00:00-00:00", "Tue 00:00-00:00"}, "Mon 10:00", true, "Wed 00:00"},
		{"opening next week", []string{"Mon 09:00-12:00"}, "Fri 10:00", false, "Mon 09:00"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := buildHours(30, test.intervals...).calculateOpenState(parseInstant(test.now))

			assert.Equal(t, test.expectedIsOpen, actual.IsOpen)
			require.NotNil(t, actual.ChangesAt)
			assert.Equal(t, test.expectedChangesAt, formatInstant(*actual.ChangesAt))
		})
	}
}

func TestCalculateOpenState_NeverChangesWhenAlwaysOpen(t *testing.T) {
	t.Parallel()
	hours := weeklyHours(lo.Times(7, func(weekday int) interval { return interval{weekday: weekday, slotMinutes: 30} }))

	assert.Equal(t, api.OpenState{IsOpen: true}, hours.calculateOpenState(monday))
}

func TestCalculateOpenState_NeverChangesWithoutHours(t *testing.T) {
	t.Parallel()
	assert.Equal(t, api.OpenState{IsOpen: false}, weeklyHours{}.calculateOpenState(monday))
}

func TestCalculateOpenState_ChangesOnAWholeMinute(t *testing.T) {
	t.Parallel()
	actual := buildHours(30, "Mon 09:00-12:00").calculateOpenState(parseInstant("Mon 11:59").Add(30 * time.Second))

	assert.Equal(t, parseInstant("Mon 12:00").UTC(), *actual.ChangesAt)
}
