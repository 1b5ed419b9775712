package search_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func getProvider(server *apitest.Server, provider *apitest.Provider) *apitest.Response {
	return server.NewAnonymousClient().Get("/providers/" + provider.ProviderID.String())
}

func TestGetProvider_ReturnsTheWholeScreenInOneResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateProvider(api.CategoryDoctor, apitest.WithHomeService())
	setMondayHours(doctor, "08:00", "17:00")
	doctor.CreateItem(buildService("Visit", 600))

	detail := apitest.Decode[api.ProviderDetail](getProvider(server, doctor))

	assert.Equal(t, new(api.BookingKindAppointment), detail.BookingKind)
	assert.Equal(t, []api.Fulfilment{api.FulfilmentVisit, api.FulfilmentHome}, detail.Fulfilments)
	assert.True(t, detail.OpenState.IsOpen)
	assert.Len(t, detail.Schedules[0].Hours, 1)
	assert.Len(t, detail.NextSlots, 3)
	assert.Equal(t, "Visit", detail.Catalog.Items[0].Name)
	assert.Equal(t, []int{0, 0, 0, 0, 0}, detail.RatingDistribution)
}

func TestGetProvider_GivesATaxiFleetNoBookingKind(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	detail := apitest.Decode[api.ProviderDetail](getProvider(server, server.CreateProvider(api.CategoryTaxi)))

	assert.Nil(t, detail.BookingKind)
}

func TestGetProvider_HidesAPendingProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clinic := server.CreateProvider(api.CategoryClinic, apitest.WithStatus(api.VerificationStatusPending))

	getProvider(server, clinic).RequireError(http.StatusNotFound, "not_found")
}
