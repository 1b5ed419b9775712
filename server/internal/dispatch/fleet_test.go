package dispatch_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestFleet_RequestHidesPresence(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateProvider(api.CategoryTaxi)

	requestLink(server.CreateOnlineDriver(taxi, 1), operator).RequireStatus(http.StatusOK)

	listed := listFleet(operator)[0]
	assert.Equal(t, api.FleetLinkStatusRequested, listed.LinkStatus)
	assert.False(t, listed.IsOnline)
	assert.Nil(t, listed.Lat)
}

func TestFleet_RequestNotifiesTheProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateProvider(api.CategoryTaxi)

	requestLink(server.CreateOnlineDriver(taxi, 1), operator).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.NotificationType{api.NotificationTypeFleetRequested}, listNotificationTypes(operator.User))
}

func TestFleet_RequestToAnUnverifiedProviderIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pending := server.CreateProvider(api.CategoryTaxi, apitest.WithStatus(api.VerificationStatusPending))

	requestLink(server.CreateDriver(taxi), pending).RequireStatus(http.StatusNotFound)
}

func TestFleet_RepeatedRequestKeepsAConfirmedLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)

	profile := apitest.Decode[api.Driver](requestLink(driver, operator))

	assert.Equal(t, api.FleetLinkStatusConfirmed, profile.FleetLink.Status)
}

func TestFleet_GetsAnEventWhenAConfirmedDriverGoesOnline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)
	socket := operator.OpenSocket()

	driver.GoOnline(1)

	assert.Equal(t, driver.DriverID, apitest.WaitForEvent[api.FleetUpdatedEvent](socket, api.EventTypeFleetUpdated).DriverID)
}

func TestFleet_ListsAConfirmedDriverAsOnline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)

	driver.GoOnline(1)

	assert.True(t, listFleet(operator)[0].IsOnline)
}

func TestFleet_DoesNotSeeAnOfflineDriversPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)
	driver.GoOnline(1)

	driver.GoOffline()

	assert.Nil(t, listFleet(operator)[0].Lat)
}

func TestFleet_ListsADriversJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)
	driver.GoOnline(1)
	order := acceptBooking(submitDelivery(server))

	driver.DriveUntil(order.rideID, api.RideStateAssigned)

	assert.Equal(t, order.rideID, listFleet(operator)[0].Job.RideID)
}

func TestFleet_JobOmitsAnotherProvidersBooking(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)
	driver.GoOnline(1)
	order := acceptBooking(submitDelivery(server))

	driver.DriveUntil(order.rideID, api.RideStateAssigned)

	assert.Nil(t, listFleet(operator)[0].Job.BookingID)
}

// createMixedFleet returns an operator whose drivers are, in this order, requesting, on a job, online and offline.
func createMixedFleet(server *apitest.Server) (*apitest.Provider, []api.ID) {
	operator, offline := createFleet(server)
	online, onJob := server.CreateOnlineDriver(taxi, 5), server.CreateOnlineDriver(taxi, 1)
	online.JoinFleet(operator)
	onJob.JoinFleet(operator)
	onJob.DriveUntil(acceptBooking(submitDelivery(server)).rideID, api.RideStateAssigned)
	requesting := server.CreateDriver(taxi)
	requestLink(requesting, operator).RequireStatus(http.StatusOK)
	return operator, []api.ID{requesting.DriverID, onJob.DriverID, online.DriverID, offline.DriverID}
}

func getDriverIDs(drivers []api.FleetDriver) []api.ID {
	return lo.Map(drivers, func(driver api.FleetDriver, _ int) api.ID { return driver.ID })
}

func TestFleet_PagesFollowTheStatusOrder(t *testing.T) {
	t.Parallel()
	operator, expectedIDs := createMixedFleet(apitest.NewServer(t))

	firstPage := apitest.Decode[api.FleetDriverPage](operator.Get("/me/provider/drivers?limit=2"))
	secondPage := apitest.Decode[api.FleetDriverPage](operator.Get("/me/provider/drivers?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, expectedIDs[:2], getDriverIDs(firstPage.Items))
	assert.Equal(t, expectedIDs[2:], getDriverIDs(secondPage.Items))
}

func TestFleet_CountsIncludeDriversBeyondThePage(t *testing.T) {
	t.Parallel()
	operator, _ := createMixedFleet(apitest.NewServer(t))

	page := apitest.Decode[api.FleetDriverPage](operator.Get("/me/provider/drivers?limit=1"))

	assert.Equal(t, api.FleetCounts{OnJob: 1, Online: 1, Offline: 1}, page.Counts)
}

func TestFleet_RideIDSelectsItsDriver(t *testing.T) {
	t.Parallel()
	operator, _ := createMixedFleet(apitest.NewServer(t))
	onJob := listFleet(operator)[1]

	page := apitest.Decode[api.FleetDriverPage](operator.Get("/me/provider/drivers?rideId=" + onJob.Job.RideID.String()))

	assert.Equal(t, []api.ID{onJob.ID}, getDriverIDs(page.Items))
}

func TestFleet_RemovalEndsTheLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)

	operator.Delete("/me/provider/drivers/" + driver.DriverID.String()).RequireStatus(http.StatusNoContent)

	assert.Nil(t, apitest.Decode[api.Driver](driver.Get("/me/driver")).FleetLink)
}

func TestFleet_RemovalNotifiesTheDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)

	operator.Delete("/me/provider/drivers/" + driver.DriverID.String()).RequireStatus(http.StatusNoContent)

	assert.Contains(t, listNotificationTypes(driver.User), api.NotificationTypeFleetRemoved)
}

func TestFleet_AnotherProvidersDriverIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, driver := createFleet(server)
	otherOperator := server.CreateProvider(api.CategoryTaxi)

	otherOperator.Post("/me/provider/drivers/"+driver.DriverID.String()+"/confirm", nil).RequireStatus(http.StatusNotFound)
	otherOperator.Delete("/me/provider/drivers/" + driver.DriverID.String()).RequireStatus(http.StatusNotFound)
}

func TestFleet_AmbulanceIsListedOnItsOwnOnlyWhileIndependent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateDriver(ambulance)

	driver.JoinFleet(server.CreateProvider(api.CategoryHospital))
	require.Empty(t, searchAmbulanceNames(server))
	driver.Delete("/me/driver/fleet-link").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{driver.FullName}, searchAmbulanceNames(server))
}

func TestFleet_DriverSeesThatItsProviderIsUnverified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, driver := createFleet(server)

	server.ExecSQL(`UPDATE providers SET status = 'suspended' WHERE id = $1`, operator.ProviderID)

	link := apitest.Decode[api.Driver](driver.Get("/me/driver")).FleetLink
	assert.Equal(t, new(true), link.IsProviderUnverified)
}

func createFleet(server *apitest.Server) (*apitest.Provider, *apitest.Driver) {
	operator, driver := server.CreateProvider(api.CategoryTaxi), server.CreateDriver(taxi)
	driver.JoinFleet(operator)
	return operator, driver
}

func requestLink(driver *apitest.Driver, provider *apitest.Provider) *apitest.Response {
	return driver.Put("/me/driver/fleet-link", api.FleetLinkRequest{ProviderID: provider.ProviderID})
}

func listFleet(operator *apitest.Provider) []api.FleetDriver {
	return apitest.Decode[api.FleetDriverPage](operator.Get("/me/provider/drivers")).Items
}

func searchAmbulanceNames(server *apitest.Server) []string {
	page := apitest.Decode[api.ProviderSummaryPage](server.NewAnonymousClient().Get("/providers/search?category=ambulance"))
	return lo.Map(page.Items, func(provider api.ProviderSummary, _ int) string { return provider.Name })
}
