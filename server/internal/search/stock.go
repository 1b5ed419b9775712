package search

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
)

const priceScale = 2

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
	// isCommon is true when the names have too many offers to read them all.
	isCommon bool
}

func (s *Service) queryStock(ctx context.Context, query stockQuery) ([]stockRow, error) {
	nameArgs := pgx.NamedArgs{"name_ids": query.nameIDs}
	maxCount := lo.Ternary(query.sort == api.DrugSortCheapest, commonOfferCountByPrice, commonOfferCountBySeller)
	offerCount, err := countRows(ctx, s.DB, fromOffersSQL, nameArgs, maxCount)
	if err != nil || offerCount == 0 {
		return nil, err
	}
	query.isCommon = offerCount == maxCount

	buildStatement := query.buildBySellerNameStatement
	switch {
	case query.sort == api.DrugSortCheapest:
		buildStatement = query.buildCheapestStatement
	case query.filter.hasOrigin():
		buildStatement = query.buildClosestStatement
	}
	statement, args := buildStatement(query.filter.buildConditions().addArgs(nameArgs))
	return queryRows[stockRow](ctx, s.DB, statement, args, query.page.RowLimit())
}
