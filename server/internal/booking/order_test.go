package booking_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// orderFixture is a client and a pharmacy that has 3 of a drug at ETB 100.
type orderFixture struct {
	server   *apitest.Server
	client   *apitest.User
	pharmacy *apitest.Provider
	drug     api.CatalogItem
}

func newOrderFixture(t *testing.T) orderFixture {
	t.Helper()
	server := apitest.NewServer(t)
	pharmacy := server.CreateProvider(api.CategoryPharmacy)
	return orderFixture{server, server.CreateUser(api.RoleClient), pharmacy, pharmacy.CreateDrug("Amoxicillin 500 mg", 100, 3)}
}

// buildInput returns a pickup order with one line of the drug for each of quantities.
func (f orderFixture) buildInput(quantities ...int) api.BookingInput {
	lines := []api.OrderLineInput{}
	for _, qty := range quantities {
		lines = append(lines, api.OrderLineInput{ItemID: f.drug.ID, Qty: qty})
	}
	return api.BookingInput{
		Kind: api.BookingKindOrder, ProviderID: &f.pharmacy.ProviderID, Fulfilment: new(api.FulfilmentPickup), Lines: &lines,
	}
}

// buildDeliveryInput returns an order to an address 4 km from the pharmacy.
func (f orderFixture) buildDeliveryInput(qty int) api.BookingInput {
	input := f.buildInput(qty)
	input.Fulfilment = new(api.FulfilmentDelivery)
	input.Address = &api.Place{Lat: f.pharmacy.Position.Lat + 0.036, Lng: f.pharmacy.Position.Lng, Text: "Behind the school"}
	return input
}

func (f orderFixture) getDrugPath() string {
	return "/me/provider/catalog/" + f.drug.ID.String()
}

func (f orderFixture) updateDrug(fields map[string]any) api.CatalogItem {
	return apitest.Decode[api.CatalogItem](f.pharmacy.Patch(f.getDrugPath(), fields))
}

func (f orderFixture) getStock() int {
	return *f.pharmacy.ListItems()[0].Stock
}

func (f orderFixture) previewOrder(input api.BookingInput) api.BookingPreview {
	return apitest.Decode[api.BookingPreview](f.client.Post("/bookings/preview", input))
}

func TestPreviewOrder_AddsDeliveryFare(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)

	preview := f.previewOrder(f.buildDeliveryInput(2))

	assert.Equal(t, []string{"200", "110", "310"}, []string{preview.Subtotal.String(), preview.Fare.String(), preview.Total.String()})
	assert.Equal(t, new(4.0), preview.DistanceKm)
}

func TestPreviewOrder_ReportsShortage(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)

	assert.Equal(t, new(3), f.previewOrder(f.buildInput(4)).Lines[0].AvailableStock)
}

func TestPreviewOrder_LeavesOutInactiveItem(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	f.updateDrug(map[string]any{"active": false})

	preview := f.previewOrder(f.buildInput(1))

	assert.Equal(t, []uuid.UUID{f.drug.ID}, preview.UnavailableItemIds)
	assert.Equal(t, "0", preview.Total.String())
}

func TestCreateOrder_AddsDeliveryFare(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)

	order := f.client.CreateBooking(f.buildDeliveryInput(2))

	assert.Equal(t, []string{"200", "110", "310"}, []string{order.Subtotal.String(), order.DeliveryFare.String(), order.Total.String()})
}

func TestCreateOrder_RefusesMoreThanStock(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)

	failure := f.client.Post("/bookings", f.buildInput(4)).RequireError(http.StatusConflict, "insufficient_stock")

	assert.EqualValues(t, 3, (*failure.Details)["availableStock"])
}

func TestCreateOrder_ChecksStockAcrossRepeatedLines(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)

	f.client.Post("/bookings", f.buildInput(2, 2)).RequireError(http.StatusConflict, "insufficient_stock")
}

func TestCreateOrder_RequiresLines(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)

	f.client.Post("/bookings", f.buildInput()).RequireError(http.StatusBadRequest, "required")
}

func TestCreateOrder_RefusesItemOfAnotherProvider(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	f.drug = f.server.CreateProvider(api.CategoryPharmacy).CreateDrug("Insulin", 900, 5)

	f.client.Post("/bookings", f.buildInput(1)).RequireError(http.StatusConflict, "item_unavailable")
}

func TestCreateOrder_RefusesTotalAboveMoneyRange(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	f.updateDrug(map[string]any{"price": api.MaxMoney})

	f.client.Post("/bookings", f.buildDeliveryInput(1)).RequireError(http.StatusBadRequest, "total_too_large")
}

func TestCreateOrder_Prescription(t *testing.T) {
	t.Parallel()
	tests := map[string]struct {
		listURLs       func(f orderFixture) []string
		expectedStatus int
	}{
		"is required": {func(orderFixture) []string { return []string{} }, http.StatusBadRequest},
		"is refused from another user": {func(f orderFixture) []string {
			return []string{f.server.CreateUser(api.RoleClient).UploadPhoto(api.UploadPurposePrescription)}
		}, http.StatusNotFound},
		"is accepted from the client": {func(f orderFixture) []string {
			return []string{f.client.UploadPhoto(api.UploadPurposePrescription)}
		}, http.StatusCreated},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newOrderFixture(t)
			f.updateDrug(map[string]any{"prescriptionOnly": true})
			input := f.buildInput(1)
			input.AttachmentUrls = new(test.listURLs(f))

			f.client.Post("/bookings", input).RequireStatus(test.expectedStatus)
		})
	}
}

func TestCreateOrder_NeedsConfirmationOfChangedPrice(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	input := f.buildInput(2)
	input.ExpectedTotal = new(decimal.NewFromInt(200))
	f.updateDrug(map[string]any{"price": "120"})

	failure := f.client.Post("/bookings", input).RequireError(http.StatusConflict, "price_changed")
	require.Equal(t, "240", (*failure.Details)["total"])
	input.ExpectedTotal = new(decimal.NewFromInt(240))

	assert.Equal(t, "240", f.client.CreateBooking(input).Total.String())
}

func TestCreateOrder_RetryReturnsFirstOrderAfterStockRanOut(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	client := f.client.WithHeader("Idempotency-Key", uuid.NewString())
	first := client.CreateBooking(f.buildInput(3))
	f.pharmacy.AdvanceBooking(first.ID, api.BookingStateAccepted)

	assert.Equal(t, first.ID, client.CreateBooking(f.buildInput(3)).ID)
}

func TestCreateOrder_NamesPackSize(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	f.updateDrug(map[string]any{"packSize": "20"})

	assert.Equal(t, "Amoxicillin 500 mg (20)", f.client.CreateBooking(f.buildInput(1)).Lines[0].Name)
}

func TestCreateOrder_LetsVerifiedProviderBuy(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)

	order := f.server.CreateProvider(api.CategoryClinic).CreateBooking(f.buildInput(1))

	assert.Equal(t, api.PartyClient, order.Viewer)
}

func TestOrder_KeepsLinesOfDeletedItem(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	order := f.client.CreateBooking(f.buildInput(2))

	f.pharmacy.Delete(f.getDrugPath()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, order, f.client.GetBooking(order.ID))
}

func TestOrder_KeepsAddressAfterItsEdit(t *testing.T) {
	t.Parallel()
	f := newOrderFixture(t)
	fields := map[string]any{"label": "Home", "text": "Blue gate", "lat": 9.05, "lng": 38.75}
	address := apitest.Decode[api.Address](f.client.Post("/me/addresses", fields))
	input := f.buildDeliveryInput(1)
	input.Address, input.AddressID = nil, &address.ID
	order := f.client.CreateBooking(input)

	fields["text"], fields["lat"] = "Red gate", 9.1
	f.client.Patch("/me/addresses/"+address.ID.String(), fields).RequireStatus(http.StatusOK)

	assert.Equal(t, order, f.client.GetBooking(order.ID))
}
