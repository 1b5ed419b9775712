package booking_test

import (
	"flag"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wanza.et/server/api"
)

func TestAcceptOrder_DeductsStock(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	order := f.client.CreateBooking(f.buildInput(2))
	require.Equal(t, 3, f.getStock())

	f.pharmacy.AdvanceBooking(order.ID, api.BookingStateAccepted)

	assert.Equal(t, 1, f.getStock())
}

func TestAcceptOrder_AllowsOneOfTwoConcurrentOrders(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	const roundCount = 10
	for range roundCount {
		f.updateDrug(map[string]any{"stock": 3})
		orders := []api.Booking{f.client.CreateBooking(f.buildInput(2)), f.client.CreateBooking(f.buildInput(2))}

		statuses := parallel.Map(orders, func(order api.Booking, _ int) int {
			return f.pharmacy.PatchBookingState(order.ID, api.BookingStateAccepted).Status
		})

		require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
		require.Equal(t, 1, f.getStock())
	}
}

func TestAcceptOrder_ShortageLeavesOrderRequested(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	order := f.client.CreateBooking(f.buildInput(2))
	f.updateDrug(map[string]any{"stock": 1})

	f.pharmacy.PatchBookingState(order.ID, api.BookingStateAccepted).RequireError(http.StatusConflict, "insufficient_stock")

	assert.Equal(t, api.BookingStateRequested, f.pharmacy.GetBooking(order.ID).State)
}

func TestGetOrder_ReportsAShortageThatAroseAfterSubmit(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	order := f.client.CreateBooking(f.buildInput(2))
	f.updateDrug(map[string]any{"stock": 1})

	assert.Equal(t, new(1), f.pharmacy.GetBooking(order.ID).Lines[0].AvailableStock)
}

func TestCancelOrder_RestoresStockOnce(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	order := f.client.CreateBooking(f.buildInput(2))
	f.pharmacy.AdvanceBooking(order.ID, api.BookingStateAccepted)

	parallel.Times(2, func(int) int { return f.client.PatchBookingState(order.ID, api.BookingStateCancelled).Status })

	assert.Equal(t, 3, f.getStock())
}

func TestCancelOrder_RestoresNothingForStockThatWasUntracked(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	f.updateDrug(map[string]any{"stock": nil})
	order := f.client.CreateBooking(f.buildInput(50))
	f.pharmacy.AdvanceBooking(order.ID, api.BookingStateAccepted)
	f.updateDrug(map[string]any{"stock": 7})

	f.client.AdvanceBooking(order.ID, api.BookingStateCancelled)

	assert.Equal(t, 7, f.getStock())
}

func TestRenameItem_KeepsStockAfterOrder(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	f.pharmacy.AdvanceBooking(f.client.CreateBooking(f.buildInput(2)).ID, api.BookingStateAccepted)

	renamed := f.updateDrug(map[string]any{"name": "Amoxil 500 mg"})

	assert.Equal(t, new(1), renamed.Stock)
}

// It is not parallel because rapid takes its seed and its number of checks from global flags.
func TestOrderTransitions_KeepStockPlusDeductedConstant(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	require.NoError(t, flag.Set("rapid.checks", "20"))
	const initialStock = 6
	f := newOrderFixture(t)
	rapid.Check(t, func(t *rapid.T) {
		f.pharmacy = f.server.CreateProvider(api.CategoryPharmacy)
		f.drug = f.pharmacy.CreateDrug("Amoxicillin 500 mg", 100, initialStock)
		var orders []api.Booking
		for _, qty := range rapid.SliceOfN(rapid.IntRange(1, initialStock), 2, 6).Draw(t, "quantities") {
			orders = append(orders, f.client.CreateBooking(f.buildInput(qty)))
		}
		drawOrder := func(t *rapid.T) api.Booking { return orders[rapid.IntRange(0, len(orders)-1).Draw(t, "orderIndex")] }
		laterStates := rapid.SampledFrom([]api.BookingState{
			api.BookingStateInProgress, api.BookingStateCompleted, api.BookingStateCancelled, api.BookingStateRejected,
		})

		t.Repeat(map[string]func(*rapid.T){
			"accept":         func(t *rapid.T) { f.pharmacy.PatchBookingState(drawOrder(t).ID, api.BookingStateAccepted) },
			"setLaterState":  func(t *rapid.T) { f.pharmacy.PatchBookingState(drawOrder(t).ID, laterStates.Draw(t, "state")) },
			"cancelAsClient": func(t *rapid.T) { f.client.PatchBookingState(drawOrder(t).ID, api.BookingStateCancelled) },
			"advanceTime":    func(*rapid.T) { f.server.AdvanceTime(6 * time.Hour) },
			"": func(t *rapid.T) {
				var deductedQty, soldQty int
				require.NoError(t, f.server.DB.Pool.QueryRow(t.Context(), `
					SELECT sum(deducted_qty), coalesce(sum(qty) FILTER (WHERE state IN ('accepted', 'in_progress', 'completed')), 0)
					FROM order_lines JOIN bookings ON bookings.id = booking_id WHERE item_id = $1`, f.drug.ID).Scan(&deductedQty, &soldQty))
				require.Equal(t, soldQty, deductedQty)
				require.Equal(t, initialStock, f.getStock()+deductedQty)
			},
		})
	})
}
