package dispatch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/postgres"
)

func eraseUser(t *testing.T, server *apitest.Server, user *apitest.User) {
	require.NoError(t, server.DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		return server.App.Services.Dispatch.EraseUser(t.Context(), tx, user.UserID)
	}))
}

func TestEraseUser_RemovesAClientsAddressFromRides(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, _ := startDeliveryJob(server, api.RideStateDelivered)

	eraseUser(t, server, order.client)

	ride := order.provider.GetBooking(order.bookingID).Ride
	assert.Empty(t, ride.DropText)
	assert.Nil(t, ride.DropLat)
}

func TestEraseUser_MakesAProvidersDriversIndependent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)

	eraseUser(t, server, operator.User)

	assert.Nil(t, apitest.Decode[api.Driver](driver.Get("/me/driver")).FleetLink)
}
