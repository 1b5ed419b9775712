package realtime

import (
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	// Subprotocol is the first value of Sec-WebSocket-Protocol. The second is the access token.
	Subprotocol = "wanza"

	pingInterval     = 25 * time.Second
	pongTimeout      = 70 * time.Second
	writeTimeout     = 10 * time.Second
	sendBufferFrames = 64
	maxReadBytes     = 128
)

var upgrader = websocket.Upgrader{
	Subprotocols:     []string{Subprotocol},
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   256,
	WriteBufferSize:  1024,
	WriteBufferPool:  &sync.Pool{},
	// The token is not a cookie, so another origin cannot use the caller's credentials.
	CheckOrigin: func(*http.Request) bool { return true },
}

type socket struct {
	sessionID uuid.UUID
	frames    chan []byte
	closed    chan struct{}
	closeOnce sync.Once
}

// ReadAccessToken returns the token of a handshake, or "" when it has none.
func ReadAccessToken(request *http.Request) string {
	if protocols := websocket.Subprotocols(request); len(protocols) == 2 {
		return protocols[1]
	}
	return ""
}

// Accept upgrades an authenticated request and serves the socket in the background.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request, userID, sessionID uuid.UUID, lookback time.Duration) {
	accepted := &socket{sessionID: sessionID, frames: make(chan []byte, sendBufferFrames), closed: make(chan struct{})}
	// The socket joins before the handshake ends, so no event falls between it and the client's refetch.
	h.addSocket(userID, accepted, lookback)
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		h.removeSocket(userID, accepted) // Upgrade has written the error response.
		return
	}
	go accepted.readUntilClosed(connection)
	go func() {
		defer h.removeSocket(userID, accepted)
		accepted.writeUntilClosed(connection)
	}()
}

// send closes a socket whose buffer is full; its client reconnects and refetches.
func (s *socket) send(frame []byte) {
	select {
	case s.frames <- frame:
	default:
		s.close()
	}
}

func (s *socket) close() {
	s.closeOnce.Do(func() { close(s.closed) })
}

// readUntilClosed echoes each text frame, because the WebSocket API gives the app no access to pings.
func (s *socket) readUntilClosed(connection *websocket.Conn) {
	defer s.close()
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxReadBytes)
	connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		messageType, heartbeat, err := connection.ReadMessage()
		if err != nil || messageType != websocket.TextMessage {
			return
		}
		s.send(heartbeat)
	}
}

func (s *socket) writeUntilClosed(connection *websocket.Conn) {
	defer connection.Close()
	writeFrame := func(messageType int, data []byte) error {
		if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
			return err
		}
		return connection.WriteMessage(messageType, data)
	}
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err := error(nil); err == nil; {
		select {
		case frame := <-s.frames:
			err = writeFrame(websocket.TextMessage, frame)
		case <-pingTicker.C:
			err = writeFrame(websocket.PingMessage, nil)
		case <-s.closed:
			s.flushAndWriteClose(connection)
			return
		}
	}
}

// flushAndWriteClose delivers the buffered frames, such as the event that announces a suspension, and then
// the close frame. They share one writeTimeout.
func (s *socket) flushAndWriteClose(connection *websocket.Conn) {
	deadline := time.Now().Add(writeTimeout)
	err := connection.SetWriteDeadline(deadline)
	for frameCount := len(s.frames); frameCount > 0 && err == nil; frameCount-- {
		err = connection.WriteMessage(websocket.TextMessage, <-s.frames)
	}
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""), deadline)
}
