package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://localhost/wanza",
		"REDIS_URL":        "redis://localhost",
		"HTTP_ADDR":        ":8080",
		"JWT_SECRET":       strings.Repeat("s", 32),
		"UPLOAD_DIRECTORY": "uploads",
		"SMTP_HOST":        "localhost",
		"SMTP_PORT":        "587",
		"SMTP_FROM":        "wanza@example.com",
	}
}

func TestParse_RequiresTLSByDefault(t *testing.T) {
	t.Parallel()
	settings, err := config.Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "mandatory", settings.SMTP.TLS)
}

func TestParse_NamesEveryMissingVariable(t *testing.T) {
	t.Parallel()
	_, err := config.Parse(map[string]string{"UNRELATED": "1"})

	for name := range buildEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestParse_RejectsAShortSecret(t *testing.T) {
	t.Parallel()
	environment := buildEnvironment()
	environment["JWT_SECRET"] = "secret"

	_, err := config.Parse(environment)

	assert.EqualError(t, err, "JWT_SECRET must have at least 32 bytes, got 6")
}

func TestParse_RejectsAnUnknownTLSMode(t *testing.T) {
	t.Parallel()
	environment := buildEnvironment()
	environment["SMTP_TLS"] = "optional"

	_, err := config.Parse(environment)

	assert.ErrorContains(t, err, "SMTP_TLS must be mandatory or none")
}
