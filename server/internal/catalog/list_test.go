package catalog_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func formatPublicPath(provider *apitest.Provider) string {
	return "/providers/" + provider.ProviderID.String() + "/catalog"
}

func listNames(response *apitest.Response) []string {
	return lo.Map(apitest.Decode[api.CatalogItemPage](response).Items, func(item api.CatalogItem, _ int) string { return item.Name })
}

func TestListOwnItems_FiltersLowStock(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)
	pharmacy.CreateDrug("Insulin", 900, 10)
	pharmacy.CreateDrug("Paracetamol", 20, 11)
	pharmacy.CreateItem(api.CatalogItemInput{Name: "Untracked gauze", Kind: api.ItemKindProduct})

	assert.Equal(t, []string{"Insulin"}, listNames(pharmacy.Get(catalogPath+"?lowStock=true")))
}

func TestListOwnItems_PagesByNameIgnoringCase(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)
	for _, name := range []string{"Zinc", "aspirin", "Insulin"} {
		pharmacy.CreateDrug(name, 10, 1)
	}

	firstPage := pharmacy.Get(catalogPath + "?limit=2")
	secondPage := pharmacy.Get(catalogPath + "?limit=2&cursor=" + *apitest.Decode[api.CatalogItemPage](firstPage).NextCursor)

	assert.Equal(t, []string{"aspirin", "Insulin", "Zinc"}, append(listNames(firstPage), listNames(secondPage)...))
}

func TestListPublicItems_MatchesWordPrefixesAsText(t *testing.T) {
	t.Parallel()
	server, pharmacy := createPharmacy(t)
	pharmacy.CreateDrug("Alcohol 100%", 80, 5)
	pharmacy.CreateDrug("Aspirin 100 mg", 30, 5)
	pharmacy.CreateItem(api.CatalogItemInput{Name: "Moxal 500 mg", GenericName: new("Amoxicillin"), Kind: api.ItemKindDrug})

	for query, expectedNames := range map[string][]string{
		"amox 500mg": {"Moxal 500 mg"}, "100%": {"Alcohol 100%"}, "_": {}, "spirin": {},
	} {
		response := server.NewAnonymousClient().Get(formatPublicPath(pharmacy) + "?q=" + url.QueryEscape(query))
		assert.Equal(t, expectedNames, listNames(response), "q=%s", query)
	}
}

func TestListPublicItems_HidesInactiveItem(t *testing.T) {
	t.Parallel()
	server, pharmacy := createPharmacy(t)
	pharmacy.CreateItem(api.CatalogItemInput{Name: "Gauze", Kind: api.ItemKindProduct, Active: new(false)})

	assert.Empty(t, listNames(server.NewAnonymousClient().Get(formatPublicPath(pharmacy))))
}

func TestListPublicItems_HidesPendingProvider(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pharmacy := server.CreateProvider(api.CategoryPharmacy, apitest.WithStatus(api.VerificationStatusPending))

	server.NewAnonymousClient().Get(formatPublicPath(pharmacy)).RequireStatus(http.StatusNotFound)
}
