package apitest

import (
	"encoding/json"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/realtime"
)

const socketTimeout = 20 * time.Second

// Socket is a user's WebSocket connection.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// OpenSocket connects to /ws over loopback.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	return c.OpenSocketAt("/ws")
}

// OpenSocketAt connects to path, which may have a query string.
func (c *Client) OpenSocketAt(path string) *Socket {
	t := c.server.t
	t.Helper()
	httpServer := httptest.NewServer(c.server.App.Router)
	t.Cleanup(httpServer.Close)
	dialer := websocket.Dialer{Subprotocols: []string{realtime.Subprotocol, c.IssueAccessToken()}}
	connection, response, err := dialer.Dial("ws"+strings.TrimPrefix(httpServer.URL, "http")+path, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{connection: connection, t: t}
}

// WaitForEvent skips other events and returns the data of the next one of eventType.
func WaitForEvent[T any](socket *Socket, eventType api.EventType) T {
	socket.t.Helper()
	require.NoError(socket.t, socket.connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	for {
		var event struct {
			Type api.EventType
			Data json.RawMessage
		}
		require.NoError(socket.t, socket.connection.ReadJSON(&event), "waiting for %s", eventType)
		if event.Type == eventType {
			var data T
			require.NoError(socket.t, json.Unmarshal(event.Data, &data))
			return data
		}
	}
}

// ReadEventType returns the type of the next event.
func (s *Socket) ReadEventType() api.EventType {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	var event realtime.Event
	require.NoError(s.t, s.connection.ReadJSON(&event))
	return event.Type
}

// RequireOpen fails the test unless the server echoes two heartbeats. A closing socket may still echo one.
func (s *Socket) RequireOpen() {
	s.t.Helper()
	const heartbeat = "ping"
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	for range 2 {
		err := s.connection.WriteMessage(websocket.TextMessage, []byte(heartbeat))
		for frame := []byte(nil); err == nil && string(frame) != heartbeat; {
			_, frame, err = s.connection.ReadMessage()
		}
		require.NoError(s.t, err)
	}
}

// RequireClosed fails the test unless the server closes the socket.
func (s *Socket) RequireClosed() {
	s.t.Helper()
	err := s.connection.SetReadDeadline(time.Now().Add(socketTimeout))
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
	require.True(s.t, websocket.IsCloseError(err, websocket.CloseGoingAway), "expected a close frame, got %v", err)
}
