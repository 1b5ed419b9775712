package realtime

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
)

const testLookback = 15 * time.Second

// newHistoryWithEvent returns a history whose only event, for the returned user, is eventAge old.
func newHistoryWithEvent(eventAge time.Duration) (*eventHistory, uuid.UUID) {
	clock := clockwork.NewFakeClock()
	history := newEventHistory(clock)
	userID := uuid.New()
	clock.Advance(time.Hour)
	history.recordEvent([]uuid.UUID{userID})
	clock.Advance(eventAge)
	return history, userID
}

func TestMayHaveEvent_IsTrueForAnEventWithinLookback(t *testing.T) {
	t.Parallel()
	history, userID := newHistoryWithEvent(testLookback - time.Second)

	assert.True(t, history.mayHaveEvent(userID, testLookback))
}

func TestMayHaveEvent_IsFalseForAnOlderEvent(t *testing.T) {
	t.Parallel()
	history, userID := newHistoryWithEvent(testLookback + time.Second)

	assert.False(t, history.mayHaveEvent(userID, testLookback))
}

func TestMayHaveEvent_IsTrueAfterAStartWithinLookback(t *testing.T) {
	t.Parallel()
	history := newEventHistory(clockwork.NewFakeClock())

	assert.True(t, history.mayHaveEvent(uuid.New(), testLookback))
}

func TestMayHaveEvent_IsTrueAfterALossWithinLookback(t *testing.T) {
	t.Parallel()
	history, userID := newHistoryWithEvent(time.Hour)

	history.recordLoss()

	assert.True(t, history.mayHaveEvent(userID, testLookback))
}

func TestMayHaveEvent_IsTrueForADeletedEventWithinLookback(t *testing.T) {
	t.Parallel()
	history, userID := newHistoryWithEvent(10 * time.Minute)

	history.recordEvent([]uuid.UUID{uuid.New()})

	assert.True(t, history.mayHaveEvent(userID, 11*time.Minute))
}

func TestRecordEvent_DeletesEventsPastRetention(t *testing.T) {
	t.Parallel()
	history, userID := newHistoryWithEvent(10 * time.Minute)

	history.recordEvent([]uuid.UUID{uuid.New()})

	assert.NotContains(t, history.eventTimeByUser, userID)
}
