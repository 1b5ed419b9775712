package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

var adminArgs = []string{"--phone", "0911000000", "--email", "admin@example.com", "--name", "Meron Haile"}

func startServer(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	return server
}

func TestCreateAdmin_CreatesAnAccountThatSignsIn(t *testing.T) {
	server := startServer(t)

	require.NoError(t, createAdmin(t.Context(), adminArgs, strings.NewReader(apitest.Password+"\r\n")))

	response := server.NewAnonymousClient().Post("/auth/login", api.LoginRequest{Phone: "0911000000", Password: apitest.Password})
	assert.Equal(t, api.RoleAdmin, apitest.Decode[api.Session](response).User.Role)
}

func TestCreateAdmin_RejectsATakenPhone(t *testing.T) {
	startServer(t)
	require.NoError(t, createAdmin(t.Context(), adminArgs, strings.NewReader(apitest.Password)))

	err := createAdmin(t.Context(), adminArgs, strings.NewReader(apitest.Password))

	assert.ErrorContains(t, err, "phone already belongs to an account")
}

func TestCreateAdmin_RejectsAShortPassword(t *testing.T) {
	startServer(t)

	err := createAdmin(t.Context(), adminArgs, strings.NewReader("short"))

	assert.ErrorContains(t, err, "password must have at least 8 characters")
}

func TestCreateAdmin_RefusesAnUnmigratedDatabase(t *testing.T) {
	startServer(t).ExecSQL("DROP TABLE schema_migrations")

	err := createAdmin(t.Context(), adminArgs, strings.NewReader(apitest.Password))

	assert.ErrorContains(t, err, "run `wanza migrate`")
}

func TestReadAdminInput_ReturnsTheUsageForAMissingFlag(t *testing.T) {
	_, err := readAdminInput(adminArgs[:4], strings.NewReader(apitest.Password))

	assert.ErrorIs(t, err, errCreateAdminUsage)
}
