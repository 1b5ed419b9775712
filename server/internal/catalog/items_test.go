package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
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

func searchThyroidProviders(client *apitest.Client) []api.ProviderSummary {
	return apitest.Decode[api.ProviderSummaryPage](client.Get("/providers/search?q=thyroid")).Items
}

func TestCreateItem_AddsAServiceToProviderSearch(t *testing.T) {
	t.Parallel()
	lab := apitest.NewServer(t).CreateProvider(api.CategoryLab)

	lab.CreateItem(api.CatalogItemInput{Name: "Thyroid panel", Kind: api.ItemKindService})

	assert.Len(t, searchThyroidProviders(lab.Client), 1)
}

func TestDeleteItem_RemovesAServiceFromProviderSearch(t *testing.T) {
	t.Parallel()
	lab := apitest.NewServer(t).CreateProvider(api.CategoryLab)
	service := lab.CreateItem(api.CatalogItemInput{Name: "Thyroid panel", Kind: api.ItemKindService})

	lab.Delete(formatItemPath(service)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, searchThyroidProviders(lab.Client))
}
