// Package realtime delivers events to users' WebSockets on every server instance.
//
// A socket is in its user's room. A booking's room is the rooms of its client and its provider, which the
// publisher names with each event, so no membership outlives a change of provider.
package realtime

import (
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"

	"wanza.et/server/api"
)

const maxSocketsPerUser = 10

// Event is one WebSocket frame. Data is the contract's schema for Type.
type Event struct {
	Type api.EventType `json:"type"`
	Data any           `json:"data"`
}

// command tells every instance to send Frame to the users' sockets or, without a Frame, to close them.
type command struct {
	InstanceID      uuid.UUID       `json:"instanceId"`
	UserIDs         []uuid.UUID     `json:"userIds"`
	Frame           json.RawMessage `json:"frame,omitempty"`
	OnlySessionID   uuid.UUID       `json:"onlySessionId,omitzero"`
	ExceptSessionID uuid.UUID       `json:"exceptSessionId,omitzero"`
	// IsLossNotice reports that the sender has dropped commands.
	IsLossNotice bool `json:"isLossNotice,omitempty"`
}

func (c command) closesSession(sessionID uuid.UUID) bool {
	return sessionID != c.ExceptSessionID && (c.OnlySessionID == uuid.Nil || sessionID == c.OnlySessionID)
}

// Hub tracks this instance's sockets. Its methods never wait for a socket or for Redis.
type Hub struct {
	relay         *relay
	history       *eventHistory
	mutex         sync.RWMutex
	socketsByUser map[uuid.UUID][]*socket
}

// NewHub returns a hub that shares events with the instances that use the same Redis channel.
func NewHub(redisClient *redis.Client, channel string, clock clockwork.Clock) *Hub {
	return &Hub{
		relay:         newRelay(redisClient, channel),
		history:       newEventHistory(clock),
		socketsByUser: map[uuid.UUID][]*socket{},
	}
}

// Publish sends event to every socket of userIDs. Call it after the commit.
func (h *Hub) Publish(event Event, userIDs ...uuid.UUID) {
	if frame, ok := encodeFrame(event); ok {
		h.dispatch(command{UserIDs: userIDs, Frame: frame})
	}
}

// Disconnect closes userID's sockets, except those of exceptSessionID; pass uuid.Nil to close all.
func (h *Hub) Disconnect(userID, exceptSessionID uuid.UUID) {
	h.dispatch(command{UserIDs: []uuid.UUID{userID}, ExceptSessionID: exceptSessionID})
}

// DisconnectSession closes the sockets of one of userID's sessions.
func (h *Hub) DisconnectSession(userID, sessionID uuid.UUID) {
	h.dispatch(command{UserIDs: []uuid.UUID{userID}, OnlySessionID: sessionID})
}

// ListSessionIDs returns one id for each socket of this instance.
func (h *Hub) ListSessionIDs() []uuid.UUID {
	var sessionIDs []uuid.UUID
	h.forEachSocket(func(target *socket) { sessionIDs = append(sessionIDs, target.sessionID) })
	return sessionIDs
}

// CloseLocalSessions closes the sockets of sessionIDs on this instance only.
func (h *Hub) CloseLocalSessions(sessionIDs []uuid.UUID) {
	sessionIDSet := lo.Keyify(sessionIDs)
	h.forEachSocket(func(target *socket) {
		if lo.HasKey(sessionIDSet, target.sessionID) {
			target.close()
		}
	})
}

func (h *Hub) dispatch(message command) {
	h.applyCommand(message)
	h.relay.enqueue(message)
}

func (h *Hub) applyCommand(message command) {
	if message.IsLossNotice {
		h.history.recordLoss()
		h.forEachSocket(requestRefetch)
		return
	}
	// Recording precedes delivery, so a socket that joins too late for an event finds it in the history.
	h.history.recordEvent(message.UserIDs)
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range message.UserIDs {
		for _, target := range h.socketsByUser[userID] {
			if message.Frame != nil {
				target.send(message.Frame)
			} else if message.closesSession(target.sessionID) {
				target.close()
			}
		}
	}
}

func (h *Hub) forEachSocket(visit func(*socket)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.socketsByUser {
		for _, target := range sockets {
			visit(target)
		}
	}
}

// addSocket asks added to refetch if it may have missed an event within lookback.
func (h *Hub) addSocket(userID uuid.UUID, added *socket, lookback time.Duration) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sockets := h.socketsByUser[userID]
	if len(sockets) >= maxSocketsPerUser {
		sockets[0].close()
		sockets = sockets[1:]
	}
	h.socketsByUser[userID] = append(sockets, added)
	if !h.IsRelayAvailable() {
		sendRelayState(added, false)
	} else if h.history.mayHaveEvent(userID, lookback) {
		requestRefetch(added)
	}
}

func (h *Hub) removeSocket(userID uuid.UUID, removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUser[userID] = slices.DeleteFunc(h.socketsByUser[userID], func(s *socket) bool { return s == removed })
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
}

func encodeFrame(event Event) ([]byte, bool) {
	frame, err := json.Marshal(event)
	if err != nil {
		slog.Error("encode event", "type", event.Type, "error", err)
	}
	return frame, err == nil
}
