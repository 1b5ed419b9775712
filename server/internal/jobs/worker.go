package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const (
	workerConcurrency = 4
	// asynq's defaults of 1 s and 5 s would lengthen a 60 s offer by up to a tenth.
	taskCheckInterval = 250 * time.Millisecond
)

// Run enqueues scheduled tasks, processes due ones and sweeps, until ctx ends.
func (s *Scheduler) Run(ctx context.Context, jobs []Job) error {
	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.HandleFunc(string(job.Kind), func(context.Context, *asynq.Task) error {
			runJob(ctx, job)
			return nil // The sweep is the retry.
		})
	}
	server := asynq.NewServerFromRedisClient(s.redisClient, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{s.queue: 1},
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: taskCheckInterval,
		// asynq would log every failed poll; the event relay already logs a Redis outage once.
		LogLevel: asynq.FatalLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	var workers sync.WaitGroup
	workers.Go(func() { s.enqueueUntilDone(ctx) })
	for _, job := range jobs {
		workers.Go(func() { sweepUntilDone(ctx, job) })
	}
	workers.Wait()
	return nil
}

func sweepUntilDone(ctx context.Context, job Job) {
	ticker := time.NewTicker(job.SweepInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			runJob(ctx, job)
		}
	}
}

func runJob(ctx context.Context, job Job) {
	if err := job.Run(ctx); err != nil && ctx.Err() == nil {
		slog.Error("run job", "kind", job.Kind, "error", err)
	}
}
