package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const (
	stockCSV         = "Name,Price,Qty\nInsulin,900.50,5\nParacetamol,20,60\n"
	unknownHeaderCSV = "Article,Tarif,Reste\nInsulin,900,5\n"
)

func postImport(provider *apitest.Provider, content string, fields map[string]string) *apitest.Response {
	return provider.PostFile(catalogPath+"/import", "stock", []byte(content), fields)
}

func importFile(provider *apitest.Provider, content string, fields map[string]string) api.ImportResult {
	return apitest.Decode[api.ImportResult](postImport(provider, content, fields))
}

func TestImport_CreatesPrescriptionOnlyDrugsForPharmacy(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)

	importFile(pharmacy, stockCSV, nil)

	actual := pharmacy.ListItems()[0]
	assert.Equal(t, api.CatalogItem{
		ID: actual.ID, ProviderID: pharmacy.ProviderID, Name: "Insulin", Kind: api.ItemKindDrug, Price: decimal.RequireFromString("900.5"),
		Stock: new(5), StockUpdatedAt: apitest.StartTime, PrescriptionOnly: true, Active: true,
	}, actual)
}

func TestImport_IndexesTheLastItemOfALargeFileUnderItsOwnName(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)
	items := lo.Times(2001, buildNumberedItem)

	importFile(pharmacy, formatCSV(items), nil)

	results := apitest.Decode[api.DrugResultPage](pharmacy.Get("/drugs/search?q=brand+2000")).Items
	assert.Equal(t, items[2000].Name, lo.FirstOrEmpty(results).Item.Name)
}

func TestImport_NeedsNoPrescriptionForOxygen(t *testing.T) {
	t.Parallel()
	plant := apitest.NewServer(t).CreateProvider(api.CategoryOxygenPlant)

	importFile(plant, "Name,Price,Qty\nCylinder 40 l,1500,20\n", nil)

	assert.False(t, plant.ListItems()[0].PrescriptionOnly)
}

func TestImport_DryRunSavesNothing(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)

	result := importFile(pharmacy, stockCSV, map[string]string{"dryRun": "true"})

	assert.Equal(t, 2, result.NewCount)
	assert.Empty(t, pharmacy.ListItems())
}

func TestImport_ConcurrentImportsNeverDuplicate(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)

	newCounts := parallel.Times(4, func(int) int { return importFile(pharmacy, stockCSV, nil).NewCount })

	assert.ElementsMatch(t, []int{2, 0, 0, 0}, newCounts)
	assert.Len(t, pharmacy.ListItems(), 2)
}

func TestImport_RenewsStockAgeOfUnchangedItem(t *testing.T) {
	t.Parallel()
	server, pharmacy := createPharmacy(t)
	importFile(pharmacy, stockCSV, nil)
	server.Clock.Advance(time.Hour)

	importFile(pharmacy, stockCSV, nil)

	assert.Equal(t, server.Clock.Now(), pharmacy.ListItems()[0].StockUpdatedAt)
}

func TestImport_DryRunListsUnknownColumns(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)

	result := importFile(pharmacy, unknownHeaderCSV, map[string]string{"dryRun": "true"})

	assert.Equal(t, []api.ImportColumn{
		{Header: "Article", Sample: "Insulin"}, {Header: "Tarif", Sample: "900"}, {Header: "Reste", Sample: "5"},
	}, result.Columns)
}

func TestImport_RefusesUnmappedColumns(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)

	postImport(pharmacy, unknownHeaderCSV, nil).RequireError(http.StatusBadRequest, "import_columns_missing")
}

func TestImport_UsesGivenMapping(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)

	importFile(pharmacy, unknownHeaderCSV, map[string]string{"columnMapping": `{"name":[0],"price":1,"stock":2}`})

	assert.Equal(t, "900", pharmacy.ListItems()[0].Price.String())
}

func TestImport_RefusesInvalidMapping(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)

	for _, mapping := range []string{`{"name":[0],"price":3}`, `{"name":[-1],"price":1}`, `{}`, `[`} {
		postImport(pharmacy, stockCSV, map[string]string{"columnMapping": mapping, "dryRun": "true"}).
			RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestImport_IsRateLimited(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)
	for range 60 {
		importFile(pharmacy, stockCSV, nil)
	}

	postImport(pharmacy, stockCSV, nil).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestExport_ReimportsUnchanged(t *testing.T) {
	t.Parallel()
	_, pharmacy := createPharmacy(t)
	pharmacy.CreateDrug("=1+1", 1200, 1000)
	pharmacy.CreateDrug("007", 5, 0)
	pharmacy.CreateDrug("Added twice", 10, 1)
	pharmacy.CreateDrug("Added twice", 20, 2)
	pharmacy.CreateItem(api.CatalogItemInput{Name: "Free, untracked and inactive", Kind: api.ItemKindProduct, Active: new(false)})
	pharmacy.CreateItem(api.CatalogItemInput{
		Name: "ኢንሱሊን", GenericName: new("Insulin"), PackSize: new("5"), Unit: new("box"), Kind: api.ItemKindDrug,
		Price: api.MaxMoney, Stock: new(3), PrescriptionOnly: new(true),
	})
	expectedItems := pharmacy.ListItems()

	result := importFile(pharmacy, string(pharmacy.Get(catalogPath+"/export").Body), nil)

	assert.Equal(t, len(expectedItems), result.UnchangedCount)
	assert.Equal(t, expectedItems, pharmacy.ListItems())
}
