package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const triggerBufferSize = 4096

type trigger struct {
	kind       Kind
	unixSecond int64
}

// Scheduler enqueues asynq tasks in the background, so that a request never waits for Redis.
type Scheduler struct {
	redisClient *redis.Client
	queue       string
	triggers    chan trigger
}

// NewScheduler returns a scheduler for the asynq queue named queue.
func NewScheduler(redisClient *redis.Client, queue string) *Scheduler {
	redisClient.AddHook(scriptBackoffHook{})
	return &Scheduler{redisClient: redisClient, queue: queue, triggers: make(chan trigger, triggerBufferSize)}
}

// Schedule runs kind's job just after deadline. Call it after the commit that stored the deadline.
// When the buffer is full the trigger is dropped, and the sweep handles the deadline.
func (s *Scheduler) Schedule(kind Kind, deadline time.Time) {
	select {
	// asynq rounds times down to the second, which would run the job before the deadline.
	case s.triggers <- trigger{kind: kind, unixSecond: deadline.Unix() + 1}:
	default:
	}
}

func (s *Scheduler) enqueueUntilDone(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(s.redisClient)
	lastSecondByKind := map[Kind]int64{}
	for {
		select {
		case <-ctx.Done():
			return
		case next := <-s.triggers:
			if lastSecondByKind[next.kind] == next.unixSecond {
				continue
			}
			lastSecondByKind[next.kind] = next.unixSecond
			_, err := client.EnqueueContext(ctx, asynq.NewTask(string(next.kind), nil),
				asynq.Queue(s.queue),
				asynq.TaskID(fmt.Sprintf("%s:%d", next.kind, next.unixSecond)),
				asynq.ProcessAt(time.Unix(next.unixSecond, 0)))
			if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) && ctx.Err() == nil {
				slog.Warn("enqueue task", "kind", next.kind, "error", err)
			}
		}
	}
}
