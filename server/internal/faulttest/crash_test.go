package faulttest_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const (
	clientCount     = 8
	ordersPerClient = 6
	orderCount      = clientCount * ordersPerClient
	orderQty        = 2
	initialStock    = 100
	// acknowledgementsPerCrash gives four crashes during the burst's 96 requests.
	acknowledgementsPerCrash = 20
)

var errNoResponse = errors.New("no response")

func TestCrash_LosesAndDoublesNoAcknowledgedOrder(t *testing.T) {
	t.Parallel()
	// The binary checks access tokens against the real clock.
	server := apitest.NewServerWithConfig(t, startRedis(t).newConfig(), clockwork.NewFakeClockAt(time.Now()))
	pharmacy := server.CreateProvider(api.CategoryPharmacy)
	drug := pharmacy.CreateDrug("Paracetamol 500 mg", 10, initialStock)
	burst := &orderBurst{pharmacy: pharmacy, itemID: drug.ID, acknowledgedIDs: make(chan uuid.UUID)}

	expectedIDs := burst.runWithCrashes(t, server)

	orders := apitest.Decode[api.BookingPage](pharmacy.Get("/bookings?state=accepted&limit=100")).Items
	assert.ElementsMatch(t, expectedIDs, lo.Map(orders, func(order api.Booking, _ int) uuid.UUID { return order.ID }))
	assert.Equal(t, orderCount, countRows(t, server, "bookings"))
	assert.Equal(t, 2*orderCount, countRows(t, server, "booking_events"), "one request and one acceptance each")
	assert.Equal(t, initialStock-orderCount*orderQty, *pharmacy.ListItems()[0].Stock)
}

// orderBurst creates and accepts orders concurrently and, like the app, repeats a request that got no response.
type orderBurst struct {
	pharmacy        *apitest.Provider
	itemID          uuid.UUID
	acknowledgedIDs chan uuid.UUID
	// process is nil during a restart.
	process atomic.Pointer[serverProcess]
}

// runWithCrashes returns the ids of the acknowledged orders.
func (b *orderBurst) runWithCrashes(t *testing.T, server *apitest.Server) []uuid.UUID {
	b.process.Store(startServerProcess(t, server.Config))
	clients, ctx := errgroup.WithContext(t.Context())
	for range clientCount {
		client := server.CreateUser(api.RoleClient).Client
		clients.Go(func() error { return b.createAndAcceptOrders(ctx, client) })
	}
	var clientErr error
	go func() {
		clientErr = clients.Wait()
		close(b.acknowledgedIDs)
	}()

	var ids []uuid.UUID
	for id := range b.acknowledgedIDs {
		if ids = append(ids, id); len(ids)%acknowledgementsPerCrash == 0 {
			killCommand(b.process.Swap(nil).command)
			b.process.Store(startServerProcess(t, server.Config))
		}
	}
	require.NoError(t, clientErr)
	return lo.Uniq(ids)
}

func (b *orderBurst) createAndAcceptOrders(ctx context.Context, client *apitest.Client) error {
	input := api.BookingInput{
		Kind: api.BookingKindOrder, ProviderID: &b.pharmacy.ProviderID, Fulfilment: new(api.FulfilmentPickup),
		Lines: &[]api.OrderLineInput{{ItemID: b.itemID, Qty: orderQty}},
	}
	acceptance := api.BookingStateChange{State: api.BookingStateAccepted}
	for range ordersPerClient {
		id, err := b.sendUntilAnswered(ctx, client, http.MethodPost, "/bookings", input)
		if err != nil {
			return err
		}
		if _, err := b.sendUntilAnswered(ctx, b.pharmacy.Client, http.MethodPatch, apitest.FormatBookingPath(id)+"/state", acceptance); err != nil {
			return err
		}
	}
	return nil
}

// sendUntilAnswered returns the booking id of the first response.
func (b *orderBurst) sendUntilAnswered(ctx context.Context, caller *apitest.Client, method, path string, body any) (uuid.UUID, error) {
	header := http.Header{
		"Authorization":   {"Bearer " + caller.IssueAccessToken()},
		"Content-Type":    {"application/json"},
		"Idempotency-Key": {uuid.NewString()},
	}
	for retryTicks := time.Tick(pollInterval); ctx.Err() == nil; <-retryTicks {
		process := b.process.Load()
		if process == nil {
			continue
		}
		request := lo.Must(http.NewRequestWithContext(ctx, method, process.apiURL+path, bytes.NewReader(lo.Must(json.Marshal(body)))))
		request.Header = header
		id, err := sendBookingRequest(request)
		if err == nil {
			b.acknowledgedIDs <- id
		}
		if !errors.Is(err, errNoResponse) {
			return id, err
		}
	}
	return uuid.Nil, ctx.Err()
}

func sendBookingRequest(request *http.Request) (uuid.UUID, error) {
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return uuid.Nil, errNoResponse
	}
	defer response.Body.Close()
	var body struct {
		ID      uuid.UUID
		Message string
	}
	if json.NewDecoder(response.Body).Decode(&body) != nil {
		return uuid.Nil, errNoResponse
	}
	if response.StatusCode >= http.StatusBadRequest {
		return uuid.Nil, fmt.Errorf("%s %s: status %d: %s", request.Method, request.URL.Path, response.StatusCode, body.Message)
	}
	return body.ID, nil
}
