package realtime

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
)

const historyRetention = time.Minute

// eventHistory holds the time of each user's latest event, for at least historyRetention.
type eventHistory struct {
	clock           clockwork.Clock
	mutex           sync.Mutex
	eventTimeByUser map[uuid.UUID]time.Time
	// completeSince is the time from which every event is known.
	completeSince time.Time
}

func newEventHistory(clock clockwork.Clock) *eventHistory {
	return &eventHistory{clock: clock, eventTimeByUser: map[uuid.UUID]time.Time{}, completeSince: clock.Now()}
}

func (h *eventHistory) recordEvent(userIDs []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	now := h.clock.Now()
	for _, userID := range userIDs {
		h.eventTimeByUser[userID] = now
	}
	if now.Sub(h.completeSince) > 2*historyRetention {
		h.completeSince = now.Add(-historyRetention)
		maps.DeleteFunc(h.eventTimeByUser, func(_ uuid.UUID, eventTime time.Time) bool {
			return eventTime.Before(h.completeSince)
		})
	}
}

// recordLoss notes that events of unknown users have not reached this instance.
func (h *eventHistory) recordLoss() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.completeSince = h.clock.Now()
	clear(h.eventTimeByUser)
}

// mayHaveEvent is false only if userID is known to have had no event within lookback.
func (h *eventHistory) mayHaveEvent(userID uuid.UUID, lookback time.Duration) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	start := h.clock.Now().Add(-lookback)
	return h.completeSince.After(start) || h.eventTimeByUser[userID].After(start)
}
