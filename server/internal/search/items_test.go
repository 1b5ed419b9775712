package search_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func createPharmacyWithDrugs(server *apitest.Server, names ...string) {
	pharmacy := server.CreateProvider(api.CategoryPharmacy)
	for _, name := range names {
		pharmacy.CreateItem(buildDrug(name, "", 100))
	}
}

// addStrengths lists item again under 300 longer names, copyCount times each, which makes its name a broad text.
func addStrengths(server *apitest.Server, item api.CatalogItem, copyCount int) {
	server.ExecSQL(`WITH names AS (
			INSERT INTO item_names (normalized_name, normalized_generic_name)
			SELECT lower($2::text) || ' ' || strength, '' FROM generate_series(1, 300) AS strength RETURNING id
		)
		INSERT INTO catalog_items (id, provider_id, name_id, name, kind, price, stock_updated_at)
		SELECT gen_random_uuid(), provider_id, names.id, name, kind, price, stock_updated_at
		FROM catalog_items, names, generate_series(1, $3::integer) WHERE catalog_items.id = $1`, item.ID, item.Name, copyCount)
}

func TestSearchDrugs_MatchesWordsByPrefixAndNumbersWhole(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPharmacyWithDrugs(server, "Amoxicillin 500mg capsule", "Amoxicillin 125 mg/5 ml syrup", "Heparin 5,000 IU",
		"Dexamethasone 0.5mg", "Dextrose 5%", "Dextrose 40% 5 ml")

	for text, expected := range map[string][]string{
		"amox":            {"Amoxicillin 500mg capsule", "Amoxicillin 125 mg/5 ml syrup"},
		"amoxicillin 500": {"Amoxicillin 500mg capsule"},
		"500 MG amox":     {"Amoxicillin 500mg capsule"},
		"amox 125mg":      {"Amoxicillin 125 mg/5 ml syrup"},
		"heparin 5000":    {"Heparin 5,000 IU"},
		"dextrose 5%":     {"Dextrose 5%"},
		"0.5":             {"Dexamethasone 0.5mg"},
		"heparin 500":     {},
		"amox 5mg":        {},
		"dexamethasone 5": {},
		"cillin":          {},
	} {
		assert.ElementsMatch(t, expected, listItemNames(server, formatTextQuery(text)), text)
	}
}

func TestSearchDrugs_MatchesAnEthiopicName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPharmacyWithDrugs(server, "ፓራሲታሞል 500", "አስፕሪን 500")

	assert.Equal(t, []string{"ፓራሲታሞል 500"}, listItemNames(server, formatTextQuery("ፓራሲ 500")))
}

func TestSearchDrugs_MatchesANameThatNormalizesToAnOverlongWord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	name := strings.Repeat("㌖", 300) // Each decomposes into six letters.
	createPharmacyWithDrugs(server, name)

	assert.Equal(t, []string{name}, listItemNames(server, formatTextQuery("㌖")))
}

func TestSearchDrugs_TreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPharmacyWithDrugs(server, "Aspirin 100 mg")

	for _, text := range []string{"100%", "%", "_", "'", `\`, "a_pirin"} {
		assert.Empty(t, listItemNames(server, formatTextQuery(text)), text)
	}
}

func TestSearchDrugs_OmitsItemsThatCannotBeOrdered(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"sold out":         "UPDATE catalog_items SET stock = 0",
		"inactive":         "UPDATE catalog_items SET active = false",
		"service":          "UPDATE catalog_items SET kind = 'service'",
		"suspended seller": "UPDATE providers SET status = 'suspended'",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			createPharmacyWithDrugs(server, "Insulin")

			server.ExecSQL(statement)

			assert.Empty(t, listItemNames(server, "q=insulin"))
		})
	}
}

func TestSearchDrugs_OrdersAndFiltersAcrossPages(t *testing.T) {
	t.Parallel()
	checkInsulinSearches(t, apitest.NewServer(t))
}

func TestSearchDrugs_GivesTheSameResultsForACommonDrug(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// Offers count towards a common drug whatever their seller's status.
	addStrengths(server, server.CreateProvider(api.CategoryPharmacy).CreateItem(buildDrug("Insulin", "", 100)), 4)
	server.ExecSQL("UPDATE providers SET status = 'suspended'")

	checkInsulinSearches(t, server)
}

func checkInsulinSearches(t *testing.T, server *apitest.Server) {
	t.Helper()
	createSeller := func(category api.Category, name string, price int64, options ...apitest.ProviderOption) *apitest.Provider {
		seller := createProvider(server, category, name, options...)
		seller.CreateItem(buildDrug("Insulin", "", price))
		return seller
	}
	createSeller(api.CategoryPharmacy, "Tana", 300, withDistanceKm(1)).CreateItem(buildDrug("Insulin pen", "", 900))
	setMondayHours(createSeller(api.CategoryPharmacy, "Abay", 500, withDistanceKm(2)), "00:00", "00:00")
	createSeller(api.CategoryPharmacy, "Entoto", 200, withDistanceKm(3), apitest.WithHomeService())
	createSeller(api.CategoryPharmacy, "Rift", 300, withDistanceKm(20), apitest.WithCity("Sebeta"))
	createSeller(api.CategoryPharmaWholesaler, "Wholesale", 50)

	for query, expected := range map[string][]string{
		origin:                                 {"Tana", "Tana", "Abay", "Entoto"},
		origin + "&radiusKm=25":                {"Tana", "Tana", "Abay", "Entoto", "Rift"},
		origin + "&sort=cheapest":              {"Entoto", "Tana", "Abay", "Tana"},
		origin + "&sort=cheapest&radiusKm=25":  {"Entoto", "Tana", "Rift", "Abay", "Tana"},
		origin + "&openNow=true":               {"Abay"},
		origin + "&openNow=true&sort=cheapest": {"Abay"},
		origin + "&homeService=true":           {"Entoto"},
		origin + "&category=pharma_wholesaler": {"Wholesale"},
		"category=pharmacy":                    {"Abay", "Entoto", "Rift", "Tana", "Tana"},
		"city=Finfinnee":                       {"Abay", "Entoto", "Tana", "Tana"},
		"city=Finfinnee&sort=cheapest":         {"Entoto", "Tana", "Abay", "Tana"},
	} {
		assert.Equal(t, expected, listSellerNames(server, query+"&q=insulin&limit=1"), query)
	}
}

func TestSearchDrugs_LabelsGenericAlternativesOfABrand(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pharmacy := server.CreateProvider(api.CategoryPharmacy)
	pharmacy.CreateItem(buildDrug("Panadol 500mg", "Paracetamol", 60))
	pharmacy.CreateItem(buildDrug("Paracetamol 500mg", "Paracetamol", 20))
	pharmacy.CreateItem(buildDrug("Calpol 120mg", "Paracetamol", 90))
	pharmacy.CreateItem(buildDrug("Solpadeine 500mg", "Codeine + Paracetamol", 90))

	for text, expected := range map[string]map[string]bool{
		"panadol":         {"Panadol 500mg": false, "Paracetamol 500mg": true, "Calpol 120mg": true},
		"panadol 500":     {"Panadol 500mg": false, "Paracetamol 500mg": true},
		"paracetamol 120": {"Calpol 120mg": false},
	} {
		actual := lo.SliceToMap(listDrugResults(server, formatTextQuery(text)), func(result api.DrugResult) (string, bool) {
			return result.Item.Name, result.IsGenericAlternative
		})
		assert.Equal(t, expected, actual, text)
	}
}

func TestSearchDrugs_RejectsACategoryThatSellsNothing(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).NewAnonymousClient().Get("/drugs/search?q=insulin&category=doctor").
		RequireError(http.StatusBadRequest, "invalid_category")
}

func TestSearchDrugs_FollowsAChangeOfTheSeller(t *testing.T) {
	t.Parallel()
	for assignment, query := range map[string]string{
		"lat = 11.59, lng = 37.39":       "lat=11.59&lng=37.39",
		"city_key = 'elsewhere'":         "city=Elsewhere",
		"category = 'pharma_wholesaler'": "category=pharma_wholesaler",
	} {
		t.Run(assignment, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			createPharmacyWithDrugs(server, "Insulin")

			server.ExecSQL("UPDATE providers SET " + assignment)

			assert.Equal(t, []string{"Insulin"}, listItemNames(server, query+"&q=insulin"))
		})
	}
}

func TestSearchDrugs_FindsTheCheapestOfACommonDrugThatCostsMoreThanMostItems(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pharmacy := server.CreateProvider(api.CategoryPharmacy)
	addStrengths(server, pharmacy.CreateItem(buildDrug("Aspirin", "", 5)), 100)
	addStrengths(server, pharmacy.CreateItem(buildDrug("Insulin pen", "", 900)), 4)
	expected := pharmacy.CreateItem(buildDrug("Insulin", "", 300))

	page := searchDrugs(server, "q=insulin&sort=cheapest")

	assert.Equal(t, expected.ID, page.Items[0].Item.ID)
}

func TestSearchDrugs_ListsEachOfferOnceBeyondThe200Cheapest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	addStrengths(server, server.CreateProvider(api.CategoryPharmacy).CreateItem(buildDrug("Insulin", "", 100)), 1)

	results := listDrugResults(server, formatTextQuery("insulin")+"&sort=cheapest&limit=70")

	itemIDs := lo.Map(results, func(result api.DrugResult, _ int) api.ID { return result.Item.ID })
	assert.Len(t, itemIDs, 301)
	assert.Empty(t, lo.FindDuplicates(itemIDs))
}
