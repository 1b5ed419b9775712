package apitest

import "log/slog"

// The request log would bury the output of a failed test.
func init() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
}
