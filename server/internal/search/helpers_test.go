package search_test

import (
	"net/url"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// origin is apitest.DefaultPosition as query parameters.
const origin = "lat=9.02&lng=38.75"

// withDistanceKm puts a provider north of the origin.
func withDistanceKm(distanceKm float64) apitest.ProviderOption {
	position := apitest.GetPositionAtKm(distanceKm)
	return apitest.WithPosition(position.Lat, position.Lng)
}

func createProvider(server *apitest.Server, category api.Category, name string, options ...apitest.ProviderOption) *apitest.Provider {
	return server.CreateProvider(category, append(options, apitest.WithName(name))...)
}

func buildDrug(name, genericName string, price int64) api.CatalogItemInput {
	return api.CatalogItemInput{Kind: api.ItemKindDrug, Name: name, GenericName: &genericName, Price: decimal.NewFromInt(price)}
}

func buildService(name string, price int64) api.CatalogItemInput {
	return api.CatalogItemInput{Kind: api.ItemKindService, Name: name, Price: decimal.NewFromInt(price)}
}

func setMondayHours(provider *apitest.Provider, opens, closes string) {
	provider.SetHours(api.OpeningHours{Weekday: 1, Opens: opens, Closes: closes, SlotMinutes: 60})
}

func formatTextQuery(text string) string {
	return origin + "&q=" + url.QueryEscape(text)
}

func searchProviders(server *apitest.Server, query string) api.ProviderSummaryPage {
	return apitest.Decode[api.ProviderSummaryPage](server.NewAnonymousClient().Get("/providers/search?" + query))
}

func searchDrugs(server *apitest.Server, query string) api.DrugResultPage {
	return apitest.Decode[api.DrugResultPage](server.NewAnonymousClient().Get("/drugs/search?" + query))
}

func getProviderNames(page api.ProviderSummaryPage) []string {
	return lo.Map(page.Items, func(item api.ProviderSummary, _ int) string { return item.Name })
}

// listProviderNames follows the cursors to the last page.
func listProviderNames(server *apitest.Server, query string) []string {
	var names []string
	for cursor := new(""); cursor != nil; {
		page := searchProviders(server, query+lo.Ternary(*cursor == "", "", "&cursor="+*cursor))
		names, cursor = append(names, getProviderNames(page)...), page.NextCursor
	}
	return names
}

// listDrugResults follows the cursors to the last page.
func listDrugResults(server *apitest.Server, query string) []api.DrugResult {
	var results []api.DrugResult
	for cursor := new(""); cursor != nil; {
		page := searchDrugs(server, query+lo.Ternary(*cursor == "", "", "&cursor="+*cursor))
		results, cursor = append(results, page.Items...), page.NextCursor
	}
	return results
}

func listItemNames(server *apitest.Server, query string) []string {
	return lo.Map(listDrugResults(server, query), func(result api.DrugResult, _ int) string { return result.Item.Name })
}

func listSellerNames(server *apitest.Server, query string) []string {
	return lo.Map(listDrugResults(server, query), func(result api.DrugResult, _ int) string { return result.Provider.Name })
}
