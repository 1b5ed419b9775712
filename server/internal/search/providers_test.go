package search_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestSearchProviders_ListsOnlyVerifiedProviders(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, status := range []api.VerificationStatus{"pending", "verified", "rejected", "suspended"} {
		createProvider(server, api.CategoryClinic, "Sheger "+string(status), apitest.WithStatus(status))
	}

	for _, query := range []string{"", origin, "city=Addis", "q=sheger", "q=shegar"} {
		assert.Equal(t, []string{"Sheger verified"}, listProviderNames(server, query), query)
	}
}

func TestSearchProviders_OrdersAndFilters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createProvider(server, api.CategoryLab, "Awash", withDistanceKm(9.9))
	createProvider(server, api.CategoryClinic, "Tana", withDistanceKm(1))
	createProvider(server, api.CategoryClinic, "bethel", withDistanceKm(5), apitest.WithHomeService())
	createProvider(server, api.CategoryClinic, "Rift", withDistanceKm(10.1), apitest.WithCity("Sebeta"))

	for name, testCase := range map[string]struct {
		query    string
		expected []string
	}{
		"closest first within 10 km by default": {origin, []string{"Tana", "bethel", "Awash"}},
		"a wider radius":                        {origin + "&radiusKm=11", []string{"Tana", "bethel", "Awash", "Rift"}},
		"a fractional radius":                   {origin + "&radiusKm=1.5", []string{"Tana"}},
		"a category":                            {origin + "&category=lab", []string{"Awash"}},
		"home service":                          {origin + "&homeService=true", []string{"bethel"}},
		"false switches a filter off":           {origin + "&homeService=false&openNow=false", []string{"Tana", "bethel", "Awash"}},
		"a city by name":                        {"city=Addis+Ababa", []string{"Awash", "bethel", "Tana"}},
		"a position overrides the city":         {origin + "&city=Sebeta", []string{"Tana", "bethel", "Awash"}},
		"everything by name without an origin":  {"", []string{"Awash", "bethel", "Rift", "Tana"}},
	} {
		assert.Equal(t, testCase.expected, listProviderNames(server, testCase.query), name)
	}
}

func TestSearchProviders_MatchesCityAliases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createProvider(server, api.CategoryHospital, "Ayder", apitest.WithCity("Mek’ele"))
	createProvider(server, api.CategoryHospital, "Rift Valley", apitest.WithCity("Nazret"))

	for city, expected := range map[string]string{"Mek'ele": "Ayder", "mekelle": "Ayder", "Adama": "Rift Valley", "አዳማ": "Rift Valley"} {
		assert.Equal(t, []string{expected}, listProviderNames(server, "city="+url.QueryEscape(city)), city)
	}
}

func TestSearchProviders_OpenNowFollowsTheHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	setMondayHours(createProvider(server, api.CategoryClinic, "Day"), "08:00", "20:00")
	setMondayHours(createProvider(server, api.CategoryClinic, "Night"), "20:00", "02:00")
	setMondayHours(createProvider(server, api.CategoryClinic, "Whole day"), "00:00", "00:00")
	createProvider(server, api.CategoryClinic, "No hours")

	for _, step := range []struct {
		name     string
		delay    time.Duration
		expected []string
	}{
		{"Monday 08:00", 0, []string{"Day", "Whole day"}},
		{"Monday 20:00", 12 * time.Hour, []string{"Night", "Whole day"}},
		{"Tuesday 01:00", 5 * time.Hour, []string{"Night"}},
		{"Tuesday 02:00", time.Hour, nil},
	} {
		server.Clock.Advance(step.delay)
		assert.ElementsMatch(t, step.expected, listProviderNames(server, origin+"&openNow=true"), step.name)
	}
}

func TestSearchProviders_OpenNowCarriesSaturdayNightIntoSunday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createProvider(server, api.CategoryClinic, "Night").SetHours(api.OpeningHours{Weekday: 6, Opens: "20:00", Closes: "02:00", SlotMinutes: 60})

	server.Clock.Advance(apitest.GetLocalTime(6, "01:00").Sub(server.Clock.Now()))

	assert.Equal(t, []string{"Night"}, listProviderNames(server, origin+"&openNow=true"))
}

func TestSearchProviders_OpenNowIgnoresADeletedSchedule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clinic := server.CreateProvider(api.CategoryClinic)
	scheduleID := clinic.AddSchedule("Emergency", apitest.NewDailyHours("00:00", "00:00", 60)...)
	assert.Len(t, listProviderNames(server, origin+"&openNow=true"), 1)

	clinic.Delete("/me/provider/schedules/" + scheduleID.String())

	assert.Empty(t, listProviderNames(server, origin+"&openNow=true"))
}

func TestSearchProviders_PagesThroughTiesOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	names := []string{"Kenema", "KENEMA", "kenema", "Kenema.", "Kenema!"}
	for _, name := range names {
		createProvider(server, api.CategoryPharmacy, name, withDistanceKm(2))
	}

	for _, query := range []string{origin, "city=Addis"} {
		assert.ElementsMatch(t, names, listProviderNames(server, query+"&limit=2"), query)
	}
}

func TestSearchProviders_ReportsTheDistanceOnlyFromAPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateProvider(api.CategoryDoctor, withDistanceKm(1.2))

	assert.Equal(t, new(1.2), searchProviders(server, origin).Items[0].DistanceKm)
	assert.Nil(t, searchProviders(server, "city=Addis").Items[0].DistanceKm)
}

func TestSearchProviders_OffersSlotsOnlyForAppointments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	setMondayHours(server.CreateProvider(api.CategoryDoctor), "09:00", "17:00")
	setMondayHours(server.CreateProvider(api.CategoryPharmacy, withDistanceKm(1)), "09:00", "17:00")

	items := searchProviders(server, origin).Items

	require.Len(t, items[0].NextSlots, 3)
	assert.WithinDuration(t, apitest.StartTime.Add(time.Hour), items[0].NextSlots[0].Start, 0)
	assert.Empty(t, items[1].NextSlots)
}

func TestSearchProviders_ReportsTheCurrentLowestServicePrice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	doctor := server.CreateProvider(api.CategoryDoctor)
	doctor.CreateItem(buildService("Visit", 600))
	vaccination := doctor.CreateItem(buildService("Vaccination", 350))

	doctor.Patch("/me/provider/catalog/"+vaccination.ID.String(), map[string]string{"price": "400"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "400", searchProviders(server, origin).Items[0].MinPrice.String())
}

func TestSearchProviders_CompressesAPageBelow3KB(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for index := range 21 {
		position := apitest.WithPosition(9.02+float64(index*7919%1000)/1e5, 38.75+float64(index*104729%1000)/1e5)
		doctor := createProvider(server, api.CategoryDoctor, fmt.Sprintf("Dr. Selam Bekele %d", index), position)
		setMondayHours(doctor, fmt.Sprintf("09:%02d", index), "17:00")
	}

	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/providers/search?"+origin, nil)
	request.Header.Set("Accept-Encoding", "gzip")
	response := httptest.NewRecorder()

	server.App.Router.ServeHTTP(response, request)

	require.Equal(t, http.StatusOK, response.Code)
	assert.Less(t, response.Body.Len(), 3000)
}

func TestSearchProviders_RejectsHalfAPosition(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewAnonymousClient().Get("/providers/search?lat=9").RequireError(http.StatusBadRequest, "required")
}
