package admin_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/dispatch"
)

func (f fixture) saveFareSettings(baseFare, perKmRate string) *apitest.Response {
	return f.admin.Put("/admin/fare-settings", map[string]string{"baseFare": baseFare, "perKmRate": perKmRate})
}

func TestGetFareSettings_DefaultsTo50Plus15PerKm(t *testing.T) {
	t.Parallel()

	response := newFixture(t).admin.Get("/admin/fare-settings")

	assert.JSONEq(t, `{"baseFare": "50", "perKmRate": "15"}`, string(response.Body))
}

func TestSaveFareSettings_PricesNewRides(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.saveFareSettings("80", "20.50").RequireStatus(http.StatusOK)

	estimate, err := dispatch.QuoteFare(t.Context(), f.server.DB.Queries, apitest.DefaultPosition, apitest.GetPositionAtKm(4))
	require.NoError(t, err)
	assert.Equal(t, "162", estimate.Fare.String())
}

func TestSaveFareSettings_RefusesANegativeAmount(t *testing.T) {
	t.Parallel()

	newFixture(t).saveFareSettings("-1", "15").RequireStatus(http.StatusBadRequest)
}

func TestSaveFareSettings_RefusesAnAmountAboveTheLimit(t *testing.T) {
	t.Parallel()

	newFixture(t).saveFareSettings("50", "100000.01").RequireError(http.StatusBadRequest, "fare_too_high")
}
