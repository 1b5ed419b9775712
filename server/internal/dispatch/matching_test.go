package dispatch_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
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

func TestMatching_SkipsAnIneligibleDriver(t *testing.T) {
	t.Parallel()
	for name, createDriver := range map[string]func(*apitest.Server){
		"beyond 20 km": func(server *apitest.Server) { server.CreateOnlineDriver(ambulance, 20.1) },
		"offline":      func(server *apitest.Server) { server.CreateOnlineDriver(ambulance, 1).GoOffline() },
		"taxi":         func(server *apitest.Server) { server.CreateOnlineDriver(taxi, 1) },
		"position 90 s old": func(server *apitest.Server) {
			server.CreateOnlineDriver(ambulance, 1)
			server.AdvanceTime(90 * time.Second)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			createDriver(server)

			assert.Equal(t, api.RideStateFailed, requestAmbulance(server).getRide().State)
		})
	}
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
	independent, ownDriver := server.CreateOnlineDriver(taxi, 1), server.CreateOnlineDriver(taxi, 8)
	ownDriver.JoinFleet(order.provider)

	acceptBooking(order)

	assert.Len(t, ownDriver.ListOffers(), 1)
	assert.Empty(t, independent.ListOffers())
}

func TestMatching_AsksOnlyTheChosenOperatorsFleet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	independent := server.CreateOnlineDriver(ambulance, 1)
	operator := server.CreateProvider(api.CategoryAmbulance)
	member := server.CreateOnlineDriver(ambulance, 9)
	member.JoinFleet(operator)

	createRideBooking(server, operator, buildAmbulanceInput())

	assert.Len(t, member.ListOffers(), 1)
	assert.Empty(t, independent.ListOffers())
}

func TestMatching_GivesTheSecondSimultaneousRequestToTheNextDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	nearer, farther := server.CreateOnlineDriver(ambulance, 1), server.CreateOnlineDriver(ambulance, 5)

	requests := parallel.Times(2, func(int) rideBooking { return requestAmbulance(server) })

	offers := append(nearer.ListOffers(), farther.ListOffers()...)
	require.Len(t, offers, 2)
	assert.ElementsMatch(t, []uuid.UUID{requests[0].rideID, requests[1].rideID}, []uuid.UUID{offers[0].RideID, offers[1].RideID})
}

func TestMatching_Pairs200ConcurrentRequestsWith200DriversOneToOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const driverCount = 200
	drivers := lo.Times(driverCount, func(index int) *apitest.Driver { return server.CreateOnlineDriver(ambulance, float64(index)/20) })

	requests := parallel.Times(driverCount, func(int) rideBooking { return requestAmbulance(server) })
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
	assert.ElementsMatch(t, lo.Map(requests, func(request rideBooking, _ int) uuid.UUID { return request.rideID }), actualRideIDs)
}
