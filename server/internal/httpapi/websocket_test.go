package httpapi_test

import (
	"bufio"
	"net"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/realtime"
)

func publishAccountUpdate(server *apitest.Server, userID uuid.UUID) {
	event := realtime.Event{Type: api.EventTypeAccountUpdated, Data: api.AccountUpdatedEvent{UserID: userID}}
	server.App.Services.Events.Publish(event, userID)
}

func waitForAccountUpdate(socket *apitest.Socket) uuid.UUID {
	return apitest.WaitForEvent[api.AccountUpdatedEvent](socket, api.EventTypeAccountUpdated).UserID
}

func TestWebSocket_RefusesHandshakeWithoutToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewAnonymousClient().Get("/ws").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestWebSocket_RefusesASuspendedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	caller := f.suspendCaller(f.callAsClient())

	response := caller.WithHeader("Sec-WebSocket-Protocol", "wanza, "+caller.IssueAccessToken()).Get("/ws")

	response.RequireError(http.StatusForbidden, "account_suspended")
}

func TestWebSocket_ReceivesOnlyItsUsersEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser(api.RoleClient)
	socket := user.OpenSocket()

	publishAccountUpdate(server, uuid.New())
	publishAccountUpdate(server, user.UserID)

	assert.Equal(t, user.UserID, waitForAccountUpdate(socket))
}

func TestWebSocket_DeliversBufferedEventsBeforeItCloses(t *testing.T) {
	t.Parallel()
	const eventCount = 50
	server := apitest.NewServer(t)
	user := server.CreateUser(api.RoleClient)
	socket := user.OpenSocket()

	for range eventCount {
		publishAccountUpdate(server, user.UserID)
	}
	server.App.Services.Events.Disconnect(user.UserID, uuid.Nil)

	for range eventCount {
		waitForAccountUpdate(socket)
	}
	socket.RequireClosed()
}

func TestWebSocket_ClosesTheOldestOfAUsers11Sockets(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(api.RoleClient)
	oldestSocket, secondSocket := user.OpenSocket(), user.OpenSocket()

	for range 9 {
		user.OpenSocket()
	}

	oldestSocket.RequireClosed()
	secondSocket.RequireOpen()
}

func TestWebSocket_StaysOpenWhenAnotherDeviceLogsOut(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(api.RoleClient)
	socket := user.OpenSocket()
	otherSession := apitest.Decode[api.Session](user.Post("/auth/login", api.LoginRequest{Phone: user.Phone, Password: apitest.Password}))

	user.Post("/auth/logout", api.RefreshRequest{RefreshToken: otherSession.RefreshToken}).RequireStatus(http.StatusNoContent)

	socket.RequireOpen()
}

func TestWebSocket_ClosesWhenItsDeviceLogsOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.CreateUser(api.RoleClient)
	server.ExecSQL("UPDATE sessions SET refresh_token_hash = sha256('refresh-token')")
	socket := user.OpenSocket()

	user.Post("/auth/logout", api.RefreshRequest{RefreshToken: "refresh-token"}).RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
}

func TestWebSocket_SweepClosesOnlyTheSocketOfAMissedRevocation(t *testing.T) {
	t.Parallel()
	for name, revocation := range map[string]string{
		"deleted session": "DELETE FROM sessions WHERE user_id = $1",
		"suspension":      "UPDATE users SET status = 'suspended' WHERE id = $1",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			user := server.CreateUser(api.RoleClient)
			socket, otherSocket := user.OpenSocket(), server.CreateUser(api.RoleClient).OpenSocket()
			server.ExecSQL(revocation, user.UserID)

			server.AdvanceTime(0)

			socket.RequireClosed()
			otherSocket.RequireOpen()
		})
	}
}

// hijackInterceptor calls beforeHijack in the middle of a WebSocket handshake.
type hijackInterceptor struct {
	http.ResponseWriter
	beforeHijack func()
}

func (h hijackInterceptor) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	h.beforeHijack()
	return http.NewResponseController(h.ResponseWriter).Hijack()
}

func TestWebSocket_ClosesAfterARevocationDuringItsHandshake(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	router := server.App.Router
	server.App.Router = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		router.ServeHTTP(hijackInterceptor{writer, func() { server.ExecSQL("DELETE FROM sessions") }}, request)
	})

	server.CreateUser(api.RoleClient).OpenSocket().RequireClosed()
}
