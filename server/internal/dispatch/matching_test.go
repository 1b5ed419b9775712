package dispatch_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/postgres"
)

func TestMatching_OffersOnlyToTheNearestDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	farther, nearer := server.CreateOnlineDriver(ambulance, 5), server.CreateOnlineDriver(ambulance, -1)

	requestAmbulance(server)

	assert.Len(t, nearer.ListOffers(), 1)
	assert.Empty(t, farther.ListOffers())
}

func TestMatching_SkipsANearerDriverWhosePositionIsStale(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stale := server.CreateOnlineDriver(ambulance, 1)
	server.AdvanceTime(10 * time.Minute)
	current := server.CreateOnlineDriver(ambulance, 5)

	requestAmbulance(server)

	assert.Empty(t, stale.ListOffers())
	assert.Len(t, current.ListOffers(), 1)
}

func TestMatching_FindsNoCandidateAmongIneligibleDrivers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateOnlineDriver(ambulance, 1)
	server.AdvanceTime(90 * time.Second)
	server.CreateOnlineDriver(ambulance, 20.1)
	server.CreateOnlineDriver(ambulance, 1).GoOffline()
	server.CreateOnlineDriver(taxi, 1)

	assert.Equal(t, api.RideStateFailed, requestAmbulance(server).getRide().State)
}

func TestMatching_ReachesDriversJustWithin20Km(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	north, south := server.CreateOnlineDriver(ambulance, 19.9), server.CreateOnlineDriver(ambulance, -19.9)

	requestAmbulance(server)
	requestAmbulance(server)

	assert.Len(t, north.ListOffers(), 1)
	assert.Len(t, south.ListOffers(), 1)
}

func TestMatching_SkipsAnAmbulanceWhoseOperatorIsNotVerified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateProvider(api.CategoryAmbulance)
	server.CreateOnlineDriver(ambulance, 1).JoinFleet(operator)
	server.ExecSQL(`UPDATE providers SET status = 'pending' WHERE id = $1`, operator.ProviderID)

	assert.Equal(t, api.RideStateFailed, requestAmbulance(server).getRide().State)
}

func TestMatching_FindsADriverWhosePositionUpdateIsUncommitted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	driver := server.CreateOnlineDriver(ambulance, 1)

	require.NoError(t, server.DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		_, err := tx.Conn.Exec(t.Context(), `UPDATE driver_positions SET lat = lat + 0.001`)
		requestAmbulance(server)
		return err
	}))

	assert.Len(t, driver.ListOffers(), 1)
}

func TestMatching_PrefersTheSellersOwnDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order := submitDelivery(server)
	stranger, ownDriver := server.CreateOnlineDriver(taxi, 1), server.CreateOnlineDriver(taxi, 8)
	ownDriver.JoinFleet(order.provider)

	acceptBooking(order)

	assert.Len(t, ownDriver.ListOffers(), 1)
	assert.Empty(t, stranger.ListOffers())
}

func TestMatching_AsksOnlyTheChosenOperatorsFleet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	independent := server.CreateOnlineDriver(ambulance, 1)
	operator := server.CreateProvider(api.CategoryAmbulance)
	member := server.CreateOnlineDriver(ambulance, 9)
	member.JoinFleet(operator)

	createTrip(server, operator, buildAmbulanceInput())

	assert.Len(t, member.ListOffers(), 1)
	assert.Empty(t, independent.ListOffers())
}

func TestMatching_GivesTheSecondSimultaneousRequestToTheNextDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	nearer, farther := server.CreateOnlineDriver(ambulance, 1), server.CreateOnlineDriver(ambulance, 5)

	requests := requestAmbulancesConcurrently(server, 2)

	offers := append(nearer.ListOffers(), farther.ListOffers()...)
	require.Len(t, offers, 2)
	assert.ElementsMatch(t, []uuid.UUID{requests[0].rideID, requests[1].rideID}, []uuid.UUID{offers[0].RideID, offers[1].RideID})
}

func TestMatching_Pairs200ConcurrentRequestsWith200DriversOneToOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const count = 200
	drivers := lo.Times(count, func(index int) *apitest.Driver { return server.CreateOnlineDriver(ambulance, float64(index)/20) })

	requests := requestAmbulancesConcurrently(server, count)
	var accepts sync.WaitGroup
	for _, driver := range drivers {
		for _, offer := range driver.ListOffers() {
			accepts.Go(func() { driver.SetRideState(offer.RideID, api.RideStateAssigned) })
		}
	}
	accepts.Wait()

	actualRideIDs := lo.Map(drivers, func(driver *apitest.Driver, _ int) uuid.UUID {
		activeJobs := driver.ListJobs(api.JobTabActive)
		require.Len(t, activeJobs, 1)
		return activeJobs[0].RideID
	})
	assert.ElementsMatch(t, lo.Map(requests, func(request trip, _ int) uuid.UUID { return request.rideID }), actualRideIDs)
}

func requestAmbulancesConcurrently(server *apitest.Server, count int) []trip {
	requests := make([]trip, count)
	var group sync.WaitGroup
	for index := range requests {
		group.Go(func() { requests[index] = requestAmbulance(server) })
	}
	group.Wait()
	return requests
}

func TestAvailability_ListsEachOperatorOnceByItsNearestFreeAmbulance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateProvider(api.CategoryAmbulance)
	server.CreateOnlineDriver(ambulance, 7).JoinFleet(operator)
	server.CreateOnlineDriver(ambulance, 2).JoinFleet(operator)
	independent := server.CreateOnlineDriver(ambulance, 5)
	startAmbulanceJob(server, api.RideStateAssigned)

	operators := getAvailability(server).Items

	require.Len(t, operators, 2)
	assert.Equal(t, api.NearbyAmbulance{ProviderID: operator.ProviderID, Name: operator.Name, DistanceKm: 2}, operators[0])
	assert.Equal(t, independent.FullName, operators[1].Name)
}

func TestAvailability_ListsHospitalsClosestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateProvider(api.CategoryHospital, apitest.WithName("Far"), apitest.WithPosition(9.1, 38.75))
	server.CreateProvider(api.CategoryHospital, apitest.WithName("Near"))
	server.CreateProvider(api.CategoryPharmacy)

	names := lo.Map(getAvailability(server).Hospitals, func(hospital api.NearbyHospital, _ int) string { return hospital.Name })

	assert.Equal(t, []string{"Near", "Far"}, names)
}

func getAvailability(server *apitest.Server) api.AmbulanceAvailability {
	return apitest.Decode[api.AmbulanceAvailability](server.CreateUser(api.RoleClient).Get("/ambulances/nearby?lat=9.02&lng=38.75"))
}
