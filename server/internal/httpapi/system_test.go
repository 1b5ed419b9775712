package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/realtime"
)

func TestReadiness_ReportsBothDependencies(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	health := apitest.Decode[api.Health](server.NewAnonymousClient().Get("/readyz"))

	assert.Equal(t, api.Health{Database: true, Redis: true}, health)
}

func TestWebSocket_RefusesHandshakeWithoutToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewAnonymousClient().Get("/ws").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestWebSocket_ReceivesOnlyItsUsersEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser(api.RoleClient)
	socket := user.OpenSocket()

	for _, userID := range []uuid.UUID{uuid.New(), user.UserID} {
		event := realtime.Event{Type: api.EventTypeAccountUpdated, Data: api.AccountUpdatedEvent{UserID: userID}}
		server.App.Services.Events.Publish(event, userID)
	}

	event := apitest.WaitForEvent[api.AccountUpdatedEvent](socket, api.EventTypeAccountUpdated)
	assert.Equal(t, user.UserID, event.UserID)
}

func TestWebSocket_ClosesOnDisconnect(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StartWorkers()
	user := server.CreateUser(api.RoleClient)
	socket := user.OpenSocket()

	server.App.Services.Events.Disconnect(user.UserID, uuid.Nil)

	socket.RequireClosed()
}
