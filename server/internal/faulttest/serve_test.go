package faulttest_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/apitest"
)

func getStatus(t *testing.T, url string) int {
	t.Helper()
	response, err := http.Get(url)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestServe_RefusesAnUnmigratedDatabaseWithOneLine(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"never migrated":   "DROP TABLE schema_migrations",
		"older version":    "UPDATE schema_migrations SET version = version - 1",
		"failed migration": "UPDATE schema_migrations SET dirty = true",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.ExecSQL(statement)

			output, err := newServeCommand(server.Config).CombinedOutput()

			require.Error(t, err)
			assert.Regexp(t, "^wanza: the database schema is at version .*; run `wanza migrate`\n$", string(output))
		})
	}
}

func TestServe_AcceptsANewerSchema(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL("UPDATE schema_migrations SET version = version + 1")

	process := startServerProcess(t, server.Config)

	assert.Equal(t, http.StatusOK, getStatus(t, process.apiURL+"/readyz"))
}

func TestServe_StartsWithoutRedis(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	redis.killProcess()

	process := startServerProcess(t, redis.newConfig())

	assert.Equal(t, http.StatusOK, getStatus(t, process.apiURL+"/readyz"))
}

func TestServe_ExposesMetricsOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	process := startServerProcess(t, apitest.NewConfig(t))

	assert.Equal(t, http.StatusOK, getStatus(t, process.metricsURL+"/metrics"))
	assert.Equal(t, http.StatusNotFound, getStatus(t, process.apiURL+"/metrics"))
}

func TestServe_ExitsCleanlyOnSIGTERM(t *testing.T) {
	t.Parallel()
	process := startServerProcess(t, apitest.NewConfig(t))

	require.NoError(t, process.command.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, process.command.Wait())
}
