package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const lookbackPath = "/ws?lookbackSeconds=15"

func TestWebSocket_RequestsRefetchAfterAnEventWithinLookback(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser(api.RoleClient)
	server.Clock.Advance(time.Minute)
	publishAccountUpdate(server, user.UserID)

	socket := user.OpenSocketAt(lookbackPath)

	assert.False(t, apitest.WaitForEvent[api.RelayUpdatedEvent](socket, api.EventTypeRelayUpdated).IsAvailable)
	assert.True(t, apitest.WaitForEvent[api.RelayUpdatedEvent](socket, api.EventTypeRelayUpdated).IsAvailable)
}

func TestWebSocket_RequestsNoRefetchAfterAnotherUsersEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser(api.RoleClient)
	server.Clock.Advance(time.Minute)
	publishAccountUpdate(server, uuid.New())

	socket := user.OpenSocketAt(lookbackPath)
	publishAccountUpdate(server, user.UserID)

	assert.Equal(t, api.EventTypeAccountUpdated, socket.ReadEventType())
}

func TestWebSocket_RefusesALookbackThatIsNoInteger(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(api.RoleClient)

	response := user.WithHeader("Sec-WebSocket-Protocol", "wanza, "+user.IssueAccessToken()).Get("/ws?lookbackSeconds=NaN")

	response.RequireError(http.StatusBadRequest, "invalid_request")
}
