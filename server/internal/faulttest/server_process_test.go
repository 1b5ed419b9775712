package faulttest_test

import (
	"bufio"
	"encoding/json"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	redislogging "github.com/redis/go-redis/v9/logging"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/config"
)

// binaryPath is the production binary, which TestMain builds.
var binaryPath string

func TestMain(m *testing.M) {
	redislogging.Disable()
	directory := lo.Must(os.MkdirTemp("", "wanza"))
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "wanza")
	output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, "wanza.et/server/cmd/wanza").CombinedOutput()
	lo.Must0(err, "go build: %s", output)
	m.Run()
}

// newServeCommand returns `wanza serve` with free loopback ports. No test makes it send an email.
func newServeCommand(settings config.Config) *exec.Cmd {
	command := exec.Command(binaryPath, "serve")
	command.Env = []string{
		"DATABASE_URL=" + settings.DatabaseURL, "REDIS_URL=" + settings.RedisURL,
		"JWT_SECRET=" + settings.JWTSecret, "UPLOAD_DIRECTORY=" + settings.UploadDirectory,
		"HTTP_ADDR=127.0.0.1:0", "METRICS_ADDR=127.0.0.1:0",
		"SMTP_HOST=smtp.invalid", "SMTP_PORT=587", "SMTP_FROM=wanza@example.com",
	}
	return command
}

type serverProcess struct {
	command    *exec.Cmd
	apiURL     string
	metricsURL string
}

// startServerProcess returns once the log has named both listeners.
func startServerProcess(t *testing.T, settings config.Config) *serverProcess {
	t.Helper()
	command := newServeCommand(settings)
	command.Stderr = t.Output()
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { killCommand(command) })

	urlBySetting := map[string]string{}
	for lines := bufio.NewScanner(stdout); len(urlBySetting) < 2; {
		require.True(t, lines.Scan(), "wanza serve exited before it listened")
		var entry struct{ Msg, Setting, Address string }
		require.NoError(t, json.Unmarshal(lines.Bytes(), &entry))
		if entry.Msg == "listening" {
			urlBySetting[entry.Setting] = "http://" + entry.Address
		}
	}
	go func() { _, _ = io.Copy(io.Discard, stdout) }()
	return &serverProcess{command: command, apiURL: urlBySetting["HTTP_ADDR"], metricsURL: urlBySetting["METRICS_ADDR"]}
}

// killCommand sends SIGKILL and waits for the exit. It does nothing for a process that has exited.
func killCommand(command *exec.Cmd) {
	_ = command.Process.Kill()
	_ = command.Wait()
}
