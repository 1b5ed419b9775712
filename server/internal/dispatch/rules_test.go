package dispatch

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
)

var noon = time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)

func TestCalculateFare(t *testing.T) {
	tests := map[string]struct {
		baseFare, perKmRate string
		distanceKm          float64
		expected            string
	}{
		"zero distance costs the base fare": {"50", "15", 0, "50"},
		"4 km at the default rates":         {"50", "15", 4, "110"},
		"tenths of a km are exact":          {"50", "15", 0.7, "60.5"},
		"half a cent rounds up":             {"0", "12.35", 0.1, "1.24"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual := CalculateFare(decimal.RequireFromString(test.baseFare), decimal.RequireFromString(test.perKmRate), test.distanceKm)
			assert.Equal(t, test.expected, actual.String())
		})
	}
}

func TestListDriverSteps(t *testing.T) {
	tests := map[api.RideState][]api.RideState{
		api.RideStateSearching: {},
		api.RideStateAssigned:  {api.RideStateArrived, api.RideStateSearching},
		api.RideStateArrived:   {api.RideStatePickedUp, api.RideStateSearching},
		api.RideStatePickedUp:  {api.RideStateDelivered, api.RideStateFailed},
		api.RideStateDelivered: {},
		api.RideStateCancelled: {},
		api.RideStateFailed:    {},
	}
	for state, expected := range tests {
		assert.Equal(t, expected, listDriverSteps(state), "state %s", state)
	}
}

func TestListClientActions(t *testing.T) {
	tests := map[string]struct {
		purpose     api.RidePurpose
		state       api.RideState
		positionAge time.Duration
		expected    []api.RideAction
	}{
		"searching passenger ride":   {api.RidePurposeOutbound, api.RideStateSearching, time.Hour, []api.RideAction{api.RideActionCancel}},
		"position under 3 min old":   {api.RidePurposeAmbulance, api.RideStateAssigned, 179 * time.Second, nil},
		"position exactly 3 min old": {api.RidePurposeDelivery, api.RideStateArrived, 3 * time.Minute, []api.RideAction{api.RideActionReplaceDriver}},
		"picked up":                  {api.RidePurposeReturn, api.RideStatePickedUp, time.Hour, nil},
		"ended":                      {api.RidePurposeReturn, api.RideStateFailed, time.Hour, nil},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.ElementsMatch(t, test.expected, listClientActions(test.purpose, test.state, noon.Add(-test.positionAge), noon))
		})
	}
}

func TestCalculateSearchStart(t *testing.T) {
	tests := map[string]struct {
		scheduledAt *time.Time
		expected    time.Time
	}{
		"no pickup time":   {nil, noon},
		"pickup in 10 min": {new(noon.Add(10 * time.Minute)), noon},
		"pickup in 1 h":    {new(noon.Add(time.Hour)), noon.Add(40 * time.Minute)},
	}
	for name, test := range tests {
		assert.Equal(t, test.expected, calculateSearchStart(test.scheduledAt, noon), name)
	}
}
