package catalog_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/apperror"
)

const catalogPath = "/me/provider/catalog"

func createPharmacy(t testing.TB) (*apitest.Server, *apitest.Provider) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.CreateProvider(api.CategoryPharmacy)
}

func formatItemPath(item api.CatalogItem) string {
	return catalogPath + "/" + item.ID.String()
}

func formatPublicPath(provider *apitest.Provider) string {
	return "/providers/" + provider.ProviderID.String() + "/catalog"
}

func listNames(response *apitest.Response) []string {
	return lo.Map(apitest.Decode[api.CatalogItemPage](response).Items, func(item api.CatalogItem, _ int) string { return item.Name })
}

func TestCreateItem_RefusesACallerWhoWasDeletedAfterAuthentication(t *testing.T) {
	t.Parallel()
	server, pharmacy := createPharmacy(t)
	caller, err := server.App.Services.Authenticator.Authenticate(t.Context(), pharmacy.IssueAccessToken())
	require.NoError(t, err)
	pharmacy.Post("/me/deletion", api.AccountDeletion{Password: apitest.Password}).RequireStatus(http.StatusNoContent)

	_, err = server.App.Services.Catalog.CreateItem(t.Context(), caller, api.CatalogItemInput{Name: "Gauze", Kind: api.ItemKindProduct}, nil)

	assert.Equal(t, apperror.NotFound("provider"), err)
}

func TestCreateItem_RetryCreatesOneItem(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)
	client := pharmacy.WithHeader("Idempotency-Key", uuid.NewString())

	for range 2 {
		client.Post(catalogPath, api.CatalogItemInput{Name: "Gauze", Kind: api.ItemKindProduct}).RequireStatus(http.StatusCreated)
	}

	assert.Len(t, pharmacy.ListItems(), 1)
}

func TestCreateItem_RefusesBlankName(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)

	pharmacy.Post(catalogPath, api.CatalogItemInput{Name: "  ", Kind: api.ItemKindDrug}).RequireError(http.StatusBadRequest, "required")
}

func TestCreateItem_NeedsProviderApplication(t *testing.T) {
	t.Parallel()
	applicant := apitest.NewServer(t).CreateUser(api.RoleProvider)

	applicant.Post(catalogPath, api.CatalogItemInput{Name: "Gauze", Kind: api.ItemKindProduct}).RequireStatus(http.StatusNotFound)
}

func TestUpdateItem_RenewsStockAgeOnlyWithStock(t *testing.T) {
	t.Parallel()
	server, pharmacy := createPharmacy(t)
	path := formatItemPath(pharmacy.CreateDrug("Insulin", 900, 5))
	server.Clock.Advance(time.Hour)

	repriced := apitest.Decode[api.CatalogItem](pharmacy.Patch(path, map[string]any{"price": "950"}))
	recounted := apitest.Decode[api.CatalogItem](pharmacy.Patch(path, map[string]any{"stock": 5}))

	assert.Equal(t, apitest.StartTime, repriced.StockUpdatedAt)
	assert.Equal(t, server.Clock.Now(), recounted.StockUpdatedAt)
}

func TestItemWrites_IgnoreAnotherProvidersItem(t *testing.T) {
	t.Parallel()
	server, pharmacy := createPharmacy(t)
	item := pharmacy.CreateDrug("Insulin", 900, 5)
	other := server.CreateProvider(api.CategoryPharmacy)

	other.Patch(formatItemPath(item), map[string]any{"price": "1"}).RequireStatus(http.StatusNotFound)
	other.Delete(formatItemPath(item)).RequireStatus(http.StatusNotFound)
	other.Patch(catalogPath, api.CatalogBulkUpdate{ItemIds: []uuid.UUID{item.ID}, PrescriptionOnly: true})

	assert.Equal(t, []api.CatalogItem{item}, pharmacy.ListItems())
}

func TestUpdateItems_SetsPrescriptionOnlyOnListedItems(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)
	itemIDs := []uuid.UUID{pharmacy.CreateDrug("Insulin", 900, 5).ID, pharmacy.CreateDrug("Morphine", 300, 5).ID}
	pharmacy.CreateDrug("Paracetamol", 20, 5)

	pharmacy.Patch(catalogPath, api.CatalogBulkUpdate{ItemIds: itemIDs, PrescriptionOnly: true}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Insulin", "Morphine"}, listNames(pharmacy.Get(catalogPath+"?prescriptionOnly=true")))
}

func TestServiceWrites_RefreshProviderSearch(t *testing.T) {
	t.Parallel()
	lab := apitest.NewServer(t).CreateProvider(api.CategoryLab)
	searchProviders := func() []api.ProviderSummary {
		return apitest.Decode[api.ProviderSummaryPage](lab.Get("/providers/search?q=thyroid")).Items
	}

	service := lab.CreateItem(api.CatalogItemInput{Name: "Thyroid panel", Kind: api.ItemKindService})
	assert.Len(t, searchProviders(), 1)

	lab.Delete(formatItemPath(service)).RequireStatus(http.StatusNoContent)
	assert.Empty(t, searchProviders())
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
