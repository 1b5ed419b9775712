package sample

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/app"
)

func newSeededServer(t *testing.T) *apitest.Server {
	server := apitest.NewServerWithConfig(t, apitest.NewConfig(t), clockwork.NewFakeClockAt(time.Now()))
	require.NoError(t, SeedIfEmpty(t.Context(), app.Options{Config: server.Config, Mailer: server.Mailbox}))
	return server
}

func TestSeed_CreatesProvidersOfAllSixteenCategories(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	page := apitest.Decode[api.ProviderSummaryPage](server.NewAnonymousClient().Get("/providers/search?city=Finfinnee&limit=100"))

	assert.Len(t, lo.UniqBy(page.Items, func(item api.ProviderSummary) api.Category { return item.Category }), 16)
}

func TestSimulatedDriver_CompletesAnAmbulanceTrip(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)
	driver, err := signInDriver(t.Context(), server.App.Services, "0933000004")
	require.NoError(t, err)
	require.NoError(t, driver.simulateTick(t.Context()))
	client := server.CreateUser(api.RoleClient)
	booking := apitest.Decode[api.Booking](client.Post("/bookings",
		api.BookingInput{Kind: api.BookingKindAmbulance, Pickup: &api.Place{Lat: 9.018, Lng: 38.77}}))

	for range 6 {
		require.NoError(t, driver.simulateTick(t.Context()))
	}

	assert.Equal(t, api.BookingStateCompleted, apitest.Decode[api.Booking](client.Get("/bookings/"+booking.ID.String())).State)
}
