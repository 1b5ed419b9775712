package schedule

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/localtime"
)

const maxNextSlotCount = 3

// lookaheads are the successive horizons of LoadAvailability. The first spans a weekend, so most pages
// take one query; only providers without a free slot so far are read further.
var lookaheads = []time.Duration{4 * day, 14 * day, bookableDayCount * day}

// Availability is what a search result shows of a provider's schedules.
type Availability struct {
	OpenState api.OpenState
	// NextSlots holds up to three free slots with distinct starts, on the first day that has one. It is never nil.
	NextSlots []api.Slot
	// InstantConfirmation is true when a schedule that has hours accepts bookings automatically.
	InstantConfirmation bool
}

// LoadAvailability returns an entry for each of providerIDs. Only those that are also in appointmentProviderIDs
// get NextSlots and InstantConfirmation.
func LoadAvailability(ctx context.Context, q *db.Queries, providerIDs []uuid.UUID, now time.Time, appointmentProviderIDs []uuid.UUID) (map[uuid.UUID]Availability, error) {
	result := make(map[uuid.UUID]Availability, len(providerIDs))
	pendingIDs := providerIDs
	window := Range{End: now}
	for _, lookahead := range lookaheads {
		if len(pendingIDs) == 0 {
			break
		}
		window = Range{Start: window.End, End: localtime.StartOfDay(now).Add(lookahead)}
		calendars, err := loadCalendars(ctx, q, pendingIDs, nil, window.clampToBookable(now))
		if err != nil {
			return nil, err
		}
		calendarsByProvider := lo.GroupBy(calendars, func(entry calendar) uuid.UUID { return entry.schedule.ProviderID })
		var unresolvedIDs []uuid.UUID
		for _, providerID := range pendingIDs {
			withHours := lo.Filter(calendarsByProvider[providerID], func(entry calendar, _ int) bool { return len(entry.hours) > 0 })
			offersSlots := len(withHours) > 0 && slices.Contains(appointmentProviderIDs, providerID)
			result[providerID] = calculateAvailability(withHours, offersSlots, now)
			if offersSlots && len(result[providerID].NextSlots) == 0 {
				unresolvedIDs = append(unresolvedIDs, providerID)
			}
		}
		pendingIDs = unresolvedIDs
	}
	return result, nil
}

// LoadOpenStates is LoadAvailability for callers that need no slots. A provider without hours is closed.
func LoadOpenStates(ctx context.Context, q *db.Queries, providerIDs []uuid.UUID, now time.Time) (map[uuid.UUID]api.OpenState, error) {
	rows, err := q.ListScheduleHours(ctx, providerIDs)
	if err != nil {
		return nil, err
	}
	hoursByProvider := make(map[uuid.UUID]weeklyHours, len(providerIDs))
	for _, row := range rows {
		hoursByProvider[row.ProviderID] = append(hoursByProvider[row.ProviderID], decodeHours(row.Hours)...)
	}
	return lo.MapValues(hoursByProvider, func(hours weeklyHours, _ uuid.UUID) api.OpenState {
		return hours.calculateOpenState(now)
	}), nil
}

func calculateAvailability(calendars []calendar, offersSlots bool, now time.Time) Availability {
	hours := weeklyHours(lo.FlatMap(calendars, func(entry calendar, _ int) []interval { return entry.hours }))
	availability := Availability{OpenState: hours.calculateOpenState(now), NextSlots: []api.Slot{}}
	if offersSlots {
		availability.NextSlots = selectNextSlots(calendars)
		availability.InstantConfirmation = lo.SomeBy(calendars, func(entry calendar) bool { return entry.schedule.InstantConfirmation })
	}
	return availability
}

func selectNextSlots(calendars []calendar) []api.Slot {
	candidates := make([]api.Slot, 0, maxNextSlotCount*len(calendars))
	for _, entry := range calendars {
		limit := len(candidates) + maxNextSlotCount
		for slot := range entry.iterateFreeSlots(new(entry.schedule.ID)) {
			if candidates = append(candidates, slot); len(candidates) == limit {
				break
			}
		}
	}
	if len(candidates) == 0 {
		return candidates
	}
	sortSlots(candidates)
	candidates = slices.CompactFunc(candidates, func(a, b api.Slot) bool { return a.Start.Equal(b.Start) })
	firstDayEnd := localtime.StartOfDay(candidates[0].Start).Add(day)
	return lo.Filter(candidates, func(slot api.Slot, index int) bool {
		return index < maxNextSlotCount && slot.Start.Before(firstDayEnd)
	})
}
