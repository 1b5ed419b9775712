package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRun_ReturnsTheUsageForUnknownArguments(t *testing.T) {
	t.Setenv("DATABASE_URL", "") // A command that runs by mistake must not reach a database.
	for _, commandLine := range []string{"", "help", "serve --help", "migrate --help", "migrate down"} {
		assert.ErrorIs(t, run(strings.Fields(commandLine)), errUsage, "wanza %s", commandLine)
	}
}
