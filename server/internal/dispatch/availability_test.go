package dispatch_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func getAvailability(server *apitest.Server) api.AmbulanceAvailability {
	return apitest.Decode[api.AmbulanceAvailability](server.CreateUser(api.RoleClient).Get("/ambulances/nearby?lat=9.02&lng=38.75"))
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
