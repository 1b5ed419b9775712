package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"os"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"wanza.et/server/api"
)

const (
	relayBufferCommands = 4096
	relayPingInterval   = 3 * time.Second
	relayRetryInterval  = time.Second
)

// relay carries commands between instances through Redis pub/sub.
type relay struct {
	client        *redis.Client
	channel       string
	instanceID    uuid.UUID
	outgoing      chan command
	isUnavailable atomic.Bool
	// hasLostCommands stays true until a loss notice has reached Redis.
	hasLostCommands atomic.Bool
}

func newRelay(client *redis.Client, channel string) *relay {
	return &relay{client: client, channel: channel, instanceID: uuid.New(), outgoing: make(chan command, relayBufferCommands)}
}

// Run exchanges events with the other instances until ctx ends, and then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	var publisher sync.WaitGroup
	publisher.Go(func() { h.relay.publishUntilDone(ctx) })
	defer publisher.Wait()
	defer h.forEachSocket((*socket).close)
	for {
		err := h.receiveCommands(ctx)
		if ctx.Err() != nil {
			return
		}
		h.setRelayError(err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(relayRetryInterval):
		}
	}
}

// receiveCommands applies other instances' commands until the subscription fails.
func (h *Hub) receiveCommands(ctx context.Context) error {
	subscription := h.relay.client.Subscribe(ctx, h.relay.channel)
	defer subscription.Close()
	stop := context.AfterFunc(ctx, func() { _ = subscription.Close() })
	defer stop()

	isPingPending := false
	for {
		received, err := subscription.ReceiveTimeout(ctx, relayPingInterval)
		isPingPending = errors.Is(err, os.ErrDeadlineExceeded) && !isPingPending
		if isPingPending {
			err = subscription.Ping(ctx)
		}
		if err != nil {
			return err
		}
		switch received := received.(type) {
		case *redis.Subscription:
			h.setRelayError(nil)
		case *redis.Message:
			var message command
			if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
				return err
			}
			if message.InstanceID != h.relay.instanceID {
				h.applyCommand(message)
			}
		}
	}
}

// IsRelayAvailable is false from a failure of the Redis subscription until its recovery.
func (h *Hub) IsRelayAvailable() bool {
	return !h.relay.isUnavailable.Load()
}

// setRelayError tells every socket when the relay fails or, with a nil err, recovers.
func (h *Hub) setRelayError(err error) {
	isUnavailable := err != nil
	if h.relay.isUnavailable.Swap(isUnavailable) == isUnavailable {
		return
	}
	slog.Warn("event relay changed state", "isAvailable", !isUnavailable, "error", err)
	h.history.recordLoss()
	h.forEachSocket(func(target *socket) { sendRelayState(target, !isUnavailable) })
}

func sendRelayState(target *socket, isAvailable bool) {
	event := Event{Type: api.EventTypeRelayUpdated, Data: api.RelayUpdatedEvent{IsAvailable: isAvailable}}
	if frame, ok := encodeFrame(event); ok {
		target.send(frame)
	}
}

// requestRefetch reports an outage that has already ended, after which the app refetches its data.
func requestRefetch(target *socket) {
	sendRelayState(target, false)
	sendRelayState(target, true)
}

// enqueue drops message while Redis is unavailable or behind.
func (r *relay) enqueue(message command) {
	if r.isUnavailable.Load() {
		r.hasLostCommands.Store(true)
		return
	}
	message.InstanceID = r.instanceID
	select {
	case r.outgoing <- message:
	default:
		r.hasLostCommands.Store(true)
	}
}

func (r *relay) publishUntilDone(ctx context.Context) {
	lossTicker := time.NewTicker(relayRetryInterval)
	defer lossTicker.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case first := <-r.outgoing:
			err = r.publishBatch(ctx, first)
		case <-lossTicker.C:
			if !r.isUnavailable.Load() && r.hasLostCommands.Swap(false) {
				err = r.publishBatch(ctx, command{InstanceID: r.instanceID, IsLossNotice: true})
			}
		}
		if err != nil && ctx.Err() == nil {
			r.hasLostCommands.Store(true)
			slog.Warn("publish events", "error", err)
		}
	}
}

// publishBatch sends first and every waiting command in one round trip.
func (r *relay) publishBatch(ctx context.Context, first command) error {
	batch := []command{first}
	for range len(r.outgoing) {
		batch = append(batch, <-r.outgoing)
	}
	_, err := r.client.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, message := range batch {
			payload, err := json.Marshal(message)
			if err != nil {
				return err
			}
			pipeline.Publish(ctx, r.channel, payload)
		}
		return nil
	})
	return err
}
