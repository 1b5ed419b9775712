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
	// broadTextNameCount is the number of names from which even their nearby offers can be too many to read.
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

func (s *Service) queryStock(ctx context.Context, query stockQuery) ([]stockRow, error) {
	statements, err := s.listStockStatements(ctx, query)
	if err != nil {
		return nil, err
	}
	var rows []stockRow
	for _, statement := range statements {
		rows, err = queryRows[stockRow](ctx, s.DB, statement, query.buildArgs(), query.page.RowLimit())
		if err != nil || len(rows) == query.page.RowLimit() {
			break
		}
	}
	return rows, err
}

// listStockStatements returns the statements to run until one fills the page. Only the last can reach every result;
// one before it looks at just the closest or the cheapest offers.
func (s *Service) listStockStatements(ctx context.Context, q stockQuery) ([]string, error) {
	isByPrice := q.sort == api.DrugSortCheapest
	isByDistance := !isByPrice && q.filter.hasOrigin()
	localOffers := q.formatFromOffersWithin("@radius")
	if isByDistance && len(q.nameIDs) < broadTextNameCount {
		return []string{q.sortOffersByDistance(q.formatFromOffersWithin(nearbyRadiusSQL)), q.sortOffersByDistance(localOffers)}, nil
	}

	offerCount, err := countRows(ctx, s.DB, localOffers, q.buildArgs(), commonOfferCount)
	switch isCommon := offerCount == commonOfferCount; {
	case err != nil || offerCount == 0:
		return nil, err
	case isByPrice && isCommon:
		return []string{q.sortOffersByPrice(q.formatFromCheapOffers()), q.sortOffersByPrice(localOffers)}, nil
	case isByPrice:
		return []string{q.sortOffersByPrice(localOffers)}, nil
	case isByDistance && isCommon:
		return []string{q.scanSellersByDistance()}, nil
	case isByDistance:
		return []string{q.sortOffersByDistance(localOffers)}, nil
	case isCommon:
		return []string{q.sortBySellerName(joinOffersToSellers())}, nil
	default:
		return []string{q.sortBySellerName(joinSellersToOffers("", localOffers))}, nil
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
