package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestReadiness_ReportsBothDependencies(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	health := apitest.Decode[api.Health](server.NewAnonymousClient().Get("/readyz"))

	assert.Equal(t, api.Health{Database: true, Redis: true}, health)
}
