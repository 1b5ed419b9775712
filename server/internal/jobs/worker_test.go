package jobs

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestSweep_ContinuesAfterAFailedRun(t *testing.T) {
	t.Parallel()
	for name, fail := range map[string]func(context.Context) error{
		"error": func(context.Context) error { return errors.New("connection refused") },
		"panic": func(context.Context) error { panic("index out of range") },
		"stall": func(ctx context.Context) error { <-ctx.Done(); return ctx.Err() },
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				ctx, cancel := context.WithTimeout(t.Context(), 150*time.Minute)
				defer cancel()
				runCount := 0

				sweepUntilDone(ctx, Job{Kind: BookingExpiry, SweepInterval: time.Hour, Run: func(ctx context.Context) error {
					runCount++
					return fail(ctx)
				}})

				assert.Equal(t, 2, runCount)
			})
		})
	}
}
