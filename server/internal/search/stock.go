package search

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
)

const (
	priceScale = 2
	// commonOfferCount is the number of offers in the area from which a scan in result order fills a page sooner
	// than sorting them all does.
	commonOfferCount = 2000
)

// stockRow holds an item, sellerColumns and the seller's column that orders the results.
type stockRow struct {
	db.CatalogItem
	SellerName  string
	City        string
	Lat         float64
	Lng         float64
	HomeService bool
	Distance    float64
	SortName    string
}

// stockKey is an item's position in the results.
type stockKey struct {
	Distance   float64 `json:",omitempty"`
	SortName   string  `json:",omitempty"`
	ProviderID uuid.UUID
	PriceCents int64
	ID         uuid.UUID
}

func (r stockRow) getKey() stockKey {
	return stockKey{
		Distance: r.Distance, SortName: r.SortName, ProviderID: r.ProviderID,
		PriceCents: r.Price.Shift(priceScale).IntPart(), ID: r.ID,
	}
}

type stockQuery struct {
	filter  providerFilter
	nameIDs []int64
	sort    api.DrugSort
	page    pagination.Request[stockKey]
}

func (s *Service) queryStock(ctx context.Context, query stockQuery) ([]stockRow, error) {
	args, rowLimit := query.buildArgs(), query.page.RowLimit()
	offerCount, err := countRows(ctx, s.DB, query.formatFromLocalOffers(), args, commonOfferCount)
	if err != nil || offerCount == 0 {
		return nil, err
	}
	isCommon := offerCount == commonOfferCount

	switch {
	case query.sort == api.DrugSortCheapest:
		if isCommon {
			rows, err := queryRows[stockRow](ctx, s.DB, query.buildCheapestStatement(query.formatFromCheapOffers()), args, rowLimit)
			if err != nil || len(rows) == rowLimit {
				return rows, err
			}
		}
		return queryRows[stockRow](ctx, s.DB, query.buildCheapestStatement(query.formatFromLocalOffers()), args, rowLimit)
	case query.filter.hasOrigin():
		return queryRows[stockRow](ctx, s.DB, query.buildClosestStatement(isCommon), args, rowLimit)
	default:
		return queryRows[stockRow](ctx, s.DB, query.buildBySellerNameStatement(isCommon), args, rowLimit)
	}
}

// buildArgs returns the arguments of every statement of q.
func (q stockQuery) buildArgs() pgx.NamedArgs {
	after := lo.FromPtr(q.page.After)
	return q.filter.buildConditions().addArgs(pgx.NamedArgs{
		"name_ids": q.nameIDs, "distance": after.Distance, "sort_name": after.SortName, "provider_id": after.ProviderID,
		"price": decimal.New(after.PriceCents, -priceScale), "id": after.ID,
	}).args
}
