package faulttest_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/config"
)

// redisServer is one test's own Redis, without persistence. It listens on a Unix socket, because another
// process could take a TCP port while it is stopped.
type redisServer struct {
	*redis.Client
	t          *testing.T
	socketPath string
	command    *exec.Cmd
}

func startRedis(t *testing.T) *redisServer {
	t.Helper()
	directory, err := os.MkdirTemp("", "redis") // The path of t.TempDir can exceed a socket's 104 bytes.
	require.NoError(t, err)
	socketPath := filepath.Join(directory, "redis.sock")
	server := &redisServer{Client: redis.NewClient(&redis.Options{Network: "unix", Addr: socketPath}), t: t, socketPath: socketPath}
	server.startProcess()
	t.Cleanup(func() {
		_ = server.Close()
		server.killProcess()
		_ = os.RemoveAll(directory)
	})
	return server
}

func (r *redisServer) startProcess() {
	r.t.Helper()
	r.command = exec.Command("redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "", "--dir", filepath.Dir(r.socketPath))
	require.NoError(r.t, r.command.Start())
	waitUntil(r.t, "redis-server answers", func() bool { return r.Ping(r.t.Context()).Err() == nil })
}

func (r *redisServer) killProcess() {
	killCommand(r.command)
}

// newConfig returns the settings of a server on this Redis and a new database.
func (r *redisServer) newConfig() config.Config {
	settings := apitest.NewConfig(r.t)
	settings.RedisURL = "unix://" + r.socketPath
	return settings
}

func (r *redisServer) waitForSubscribers(expectedCount int64) {
	r.t.Helper()
	waitUntil(r.t, "every instance has subscribed", func() bool {
		channels := r.PubSubChannels(r.t.Context(), "wanza:*").Val()
		return lo.Sum(lo.Values(r.PubSubNumSub(r.t.Context(), channels...).Val())) == expectedCount
	})
}
