package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// These tests restate the product's limits without reading the contract, so that a wrong value there fails.

func TestLimits_RefuseSearchTextOver100Characters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, target := range listOperationsWithParameter(openapi3.ParameterInQuery, "q") {
		response := target.sendRequest(target.buildSample(f).withParameter("q", strings.Repeat("a", 101)))

		assert.Equal(t, "q: maximum string length is 100", response.RequireError(http.StatusBadRequest, "invalid_request").Message)
	}
}

func TestLimits_RefuseAPageOver100Items(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, target := range listOperationsWithParameter(openapi3.ParameterInQuery, "cursor") {
		response := target.sendRequest(target.buildSample(f).withParameter("limit", "101"))

		assert.Equal(t, "limit: number must be at most 100", response.RequireError(http.StatusBadRequest, "invalid_request").Message)
	}
}

func TestLimits_RefuseAnOrderOver200Lines(t *testing.T) {
	t.Parallel()
	request := newFixture(t).buildDeliveryOrder()
	input := request.body.(api.BookingInput)
	input.Lines = new(slices.Repeat(*input.Lines, 201))

	response := request.caller.Post("/bookings", input)

	assert.Equal(t, "lines: maximum number of items is 200", response.RequireError(http.StatusBadRequest, "invalid_request").Message)
}

func TestLimits_RefuseAnImportOver20000Rows(t *testing.T) {
	t.Parallel()

	response := postStockSheet(t, "Name,Price,Stock\n"+strings.Repeat("Amoxil,120,5\n", 20_001))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "import_too_many_rows").Message, "20000")
}

func TestLimits_RefuseAnImportOver10MB(t *testing.T) {
	t.Parallel()

	response := postStockSheet(t, strings.Repeat("a", 11<<20))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "file_too_large").Message, "10 MB")
}

func postStockSheet(t *testing.T, content string) *apitest.Response {
	t.Helper()
	return newFixture(t).callAsPharmacy().caller.PostFile("/me/provider/catalog/import", "stock.csv", []byte(content), nil)
}
