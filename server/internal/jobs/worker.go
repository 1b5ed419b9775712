package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const (
	workerConcurrency = 4
	// asynq's defaults of 1 s and 5 s would lengthen a 60 s offer by up to a tenth.
	taskCheckInterval = 250 * time.Millisecond
	// pgx has no query timeout, so without runTimeout one stalled connection would stop a sweep.
	runTimeout = time.Minute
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

// runJob logs an error or a panic. The next sweep continues with the rows that remain.
func runJob(ctx context.Context, job Job) {
	defer func() {
		if value := recover(); value != nil {
			slog.Error("job panicked", "kind", job.Kind, "panic", fmt.Sprint(value), "stack", string(debug.Stack()))
		}
	}()
	runContext, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	if err := job.Run(runContext); err != nil && ctx.Err() == nil {
		slog.Error("run job", "kind", job.Kind, "error", err)
	}
}
