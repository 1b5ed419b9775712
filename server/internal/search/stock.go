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
	commonOfferCount = 1000
	// broadTextNameCount is the number of names from which their offers can be too many to sort.
	broadTextNameCount = 300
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

// statementBuilder returns a statement that reads consecutive results after a query's cursor.
type statementBuilder func(stockQuery) string

func (s *Service) queryStock(ctx context.Context, query stockQuery) ([]stockRow, error) {
	if len(query.nameIDs) == 0 {
		return nil, nil
	}
	builders, err := s.selectStatementBuilders(ctx, query)
	if err != nil {
		return nil, err
	}
	var pageRows []stockRow
	for _, buildStatement := range builders {
		rows, err := queryRows[stockRow](ctx, s.DB, buildStatement(query), query.buildArgs(), query.page.RowLimit()-len(pageRows))
		if err != nil {
			return nil, err
		}
		if pageRows = append(pageRows, rows...); len(pageRows) == query.page.RowLimit() {
			break
		}
		if lastRow, hasRows := lo.Last(pageRows); hasRows {
			query.page.After = new(lastRow.getKey())
		}
	}
	return pageRows, nil
}

// selectStatementBuilders returns the statements to run in turn until the page is full. The last can reach every result.
func (s *Service) selectStatementBuilders(ctx context.Context, query stockQuery) ([]statementBuilder, error) {
	isByPrice := query.sort == api.DrugSortCheapest
	isByDistance := !isByPrice && query.filter.hasOrigin()

	// Sorting by price or distance needs only an index, so it is fast enough for a few names however common they are.
	isCommon := false
	if len(query.nameIDs) >= broadTextNameCount || (!isByPrice && !isByDistance) {
		offerCount, err := countRows(ctx, s.DB, query.formatFromOffersWithin("@radius"), query.buildArgs(), commonOfferCount)
		if err != nil || offerCount == 0 {
			return nil, err
		}
		isCommon = offerCount == commonOfferCount
	}
	switch {
	case isByPrice && isCommon:
		return []statementBuilder{stockQuery.buildPartialPriceScan, stockQuery.buildPriceSort}, nil
	case isByPrice:
		return []statementBuilder{stockQuery.buildPartialPriceSort, stockQuery.buildPriceSort}, nil
	case isByDistance && isCommon:
		return []statementBuilder{stockQuery.buildDistanceScan}, nil
	case isByDistance:
		return []statementBuilder{stockQuery.buildPartialDistanceSort, stockQuery.buildDistanceSort}, nil
	case isCommon:
		return []statementBuilder{stockQuery.buildSellerNameScan}, nil
	default:
		return []statementBuilder{stockQuery.buildSellerNameSort}, nil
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
