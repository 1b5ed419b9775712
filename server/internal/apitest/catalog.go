package apitest

import (
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
)

// CreateItem adds an item to the provider's catalog.
func (p *Provider) CreateItem(input api.CatalogItemInput) api.CatalogItem {
	p.server.t.Helper()
	return Decode[api.CatalogItem](p.Post("/me/provider/catalog", input))
}

// CreateDrug adds a drug that needs no prescription. price is in ETB.
func (p *Provider) CreateDrug(name string, price int64, stock int) api.CatalogItem {
	p.server.t.Helper()
	return p.CreateItem(api.CatalogItemInput{Name: name, Kind: api.ItemKindDrug, Price: decimal.NewFromInt(price), Stock: &stock})
}

// ListItems returns the provider's first 100 items by name.
func (p *Provider) ListItems() []api.CatalogItem {
	p.server.t.Helper()
	return Decode[api.CatalogItemPage](p.Get("/me/provider/catalog?limit=100")).Items
}
