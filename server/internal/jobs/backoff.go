package jobs

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"
)

// scriptBackoffHook delays the result of a failed Lua script. asynq polls with a script and repeats a failed
// poll at once, so an error that go-redis does not retry, such as NOAUTH, would occupy a whole core.
type scriptBackoffHook struct{}

func (scriptBackoffHook) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		err := next(ctx, command)
		hasFailed := err != nil && !errors.Is(err, redis.Nil) && !redis.HasErrorPrefix(err, "NOSCRIPT")
		if hasFailed && strings.HasPrefix(command.Name(), "eval") {
			select {
			case <-ctx.Done():
			case <-time.After(taskCheckInterval):
			}
		}
		return err
	}
}

func (scriptBackoffHook) DialHook(next redis.DialHook) redis.DialHook {
	return next
}

func (scriptBackoffHook) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return next
}
