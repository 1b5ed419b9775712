package search_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestSearchProviders_MatchesText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createProvider(server, api.CategoryHospital, "Zewditu Memorial")
	createProvider(server, api.CategoryHospital, "Tikur Anbessa")
	createProvider(server, api.CategoryHospital, "ሚኒሊክ")
	createProvider(server, api.CategoryPharmacy, "ወይንሸት መድኃኒት ቤት")
	createProvider(server, api.CategoryDoctor, "Gemechu Tola", apitest.WithSpecialties(api.SpecialtyPediatrics))
	createProvider(server, api.CategoryLab, "Awash").CreateItem(buildService("Complete blood count", 350))

	for expected, texts := range map[string][]string{
		"Zewditu Memorial": {"zewditu", "ZEWD", "zawditu", "ዘውዲቱ", "hospital zewditu", "zewdtiu memorail"},
		"Tikur Anbessa":    {"tikur anbesa", "ጥቁር አንበሳ"},
		"ወይንሸት መድኃኒት ቤት":   {"መድኃኒት", "መድሃኒት", "መድሀኒት", "መድሐኒት", "ፋርማሲ", "pharmacy", "faarmaasii", "woinshet"},
		"Gemechu Tola":     {"pediatric", "Dr. Gemechu", "የሕፃናት ሐኪም", "daa'immanii"},
		"ሚኒሊክ":             {"menelik"},
		"Awash":            {"blood count", "blood test", "laboratories", "pathology center"},
	} {
		for _, text := range texts {
			assert.Equal(t, []string{expected}, listProviderNames(server, formatTextQuery(text)), text)
		}
	}
}

func TestSearchProviders_RequiresEveryWord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createProvider(server, api.CategoryHospital, "Zewditu Memorial")
	createProvider(server, api.CategoryPharmacy, "Abay Pharmacy")

	assert.Empty(t, listProviderNames(server, formatTextQuery("zewditu pharmacy")))
}

func TestSearchProviders_TreatsWildcardsAndOperatorsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createProvider(server, api.CategoryClinic, "Kebele 100 Clinic")

	for _, text := range []string{"100%", "%", "_", "'", `\`, "x:* | !(", "1.5"} {
		assert.Empty(t, listProviderNames(server, formatTextQuery(text)), text)
	}
}

func TestSearchProviders_ListsExactNamesBeforeCloserLookAlikes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for distanceKm, name := range []string{"Salam A", "Salam B", "Selam C", "Selam D"} {
		createProvider(server, api.CategoryClinic, name, withDistanceKm(float64(distanceKm)))
	}

	for pageSize := 1; pageSize <= 4; pageSize++ {
		actual := listProviderNames(server, fmt.Sprintf("%s&limit=%d", formatTextQuery("selam"), pageSize))
		assert.Equal(t, []string{"Selam C", "Selam D", "Salam A", "Salam B"}, actual, "page size %d", pageSize)
	}
}

func TestSearchProviders_ListsOnlyLocalMatchesOfACommonWord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createProvider(server, api.CategoryClinic, "Selam Adama", withDistanceKm(90), apitest.WithCity("Adama"))
	server.ExecSQL(`WITH owners AS (
			INSERT INTO users (id, email, full_name, password_hash, role, language, created_at)
			SELECT gen_random_uuid(), '', '', '', 'provider', 'en', now() FROM generate_series(1, 1500) RETURNING id
		)
		INSERT INTO providers (
			id, owner_user_id, category, name, license_no, lat, lng, city, address_text, phone, home_service, status,
			submitted_at, search_words, city_key
		)
		SELECT owners.id, owners.id, category, name, license_no, lat, lng, city, address_text, phone, home_service, status,
			submitted_at, search_words, city_key
		FROM owners, providers`)
	server.ExecSQL("UPDATE search_vocabulary SET provider_count = provider_count + 1500")
	for distanceKm, name := range []string{"Selam B", "Tana", "Selam A"} {
		createProvider(server, api.CategoryClinic, name, withDistanceKm(float64(distanceKm)))
	}

	assert.Equal(t, []string{"Selam B", "Selam A"}, listProviderNames(server, formatTextQuery("selam")+"&limit=1"))
	assert.Equal(t, []string{"Selam A", "Selam B"}, listProviderNames(server, "city=Addis&q=selam&limit=1"))
	assert.Equal(t, []string{"Selam A", "Selam B"}, listProviderNames(server, "city=Addis&q=selam&category=clinic&limit=1"))
}

func TestSearchProviders_MarksLookAlikes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createProvider(server, api.CategoryHospital, "Zewditu")

	assert.Nil(t, searchProviders(server, "q=zewditu").Items[0].IsSimilarMatch)
	assert.Equal(t, new(true), searchProviders(server, "q=zawditu").Items[0].IsSimilarMatch)
}

func TestSearchProviders_MatchesAPrefixWithManyCompletions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for letter := 'a'; letter <= 't'; letter++ {
		createProvider(server, api.CategoryClinic, "Ab"+string(letter))
	}

	assert.Len(t, listProviderNames(server, "q=ab"), 20)
}

func TestSearchProviders_IgnoresAnInactiveService(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	center := server.CreateProvider(api.CategoryImaging)
	service := center.CreateItem(buildService("Ultrasound", 500))

	center.Patch("/me/provider/catalog/"+service.ID.String(), map[string]bool{"active": false}).RequireStatus(http.StatusOK)

	assert.Empty(t, listProviderNames(server, "q=ultrasound"))
}
