package jobs

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestScriptBackoffHook_DelaysOnlyAFailedScript(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		measureDelay := func(commandName string, result error) time.Duration {
			process := scriptBackoffHook{}.ProcessHook(func(context.Context, redis.Cmder) error { return result })
			startedAt := time.Now()
			require.ErrorIs(t, process(t.Context(), redis.NewCmd(t.Context(), commandName)), result)
			return time.Since(startedAt)
		}
		failure := errors.New("NOAUTH Authentication required")

		assert.Equal(t, taskCheckInterval, measureDelay("evalsha", failure))
		assert.Zero(t, measureDelay("evalsha", redis.Nil))
		assert.Zero(t, measureDelay("publish", failure))
	})
}
