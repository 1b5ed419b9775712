package search

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
)

const (
	stockColumns = "i.*, p.name AS seller_name, p.city, p.lat, p.lng, p.home_service"
	stockTables  = " FROM catalog_items i JOIN providers p ON p.id = i.provider_id"
	inStockSQL   = "i.active AND i.kind <> 'service' AND (i.stock IS NULL OR i.stock > 0)"
	priceScale   = 2
)

// stockRow holds stockColumns and the seller's column that orders the results.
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

// stockKey is an item's position in the results. The price is an integer, so that a cursor cannot overflow numeric.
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
	if len(query.nameIDs) == 0 {
		return nil, nil
	}
	buildStatement := query.buildBySellerNameStatement
	switch {
	case query.sort == api.DrugSortCheapest:
		buildStatement = query.buildCheapestStatement
	case query.filter.hasOrigin():
		buildStatement = query.buildClosestStatement
	}
	where := query.filter.buildConditions(s.Clock.Now()).addPredicate(inStockSQL, pgx.NamedArgs{"name_ids": query.nameIDs})
	statement, args := buildStatement(where)
	return queryRows[stockRow](ctx, s.DB, statement, args, query.page.RowLimit())
}

func (q stockQuery) buildClosestStatement(where conditions) (string, pgx.NamedArgs) {
	where = q.addCursor(where, "("+distanceSQL+", p.id, i.price, i.id) > (@distance, @provider_id, @price, @id)").
		addPredicate("i.name_id = ANY (@name_ids)", nil)
	selectSQL := "SELECT " + stockColumns + ", " + distanceSQL + " AS distance" + stockTables + where.formatWhere()
	return orderByDistance(selectSQL, "provider_id, price, id"), where.args
}

func (q stockQuery) buildBySellerNameStatement(where conditions) (string, pgx.NamedArgs) {
	where = q.addCursor(where, "(p.sort_name, p.id, i.price, i.id) > (@sort_name, @provider_id, @price, @id)").
		addPredicate("i.name_id = ANY (@name_ids)", nil)
	return "SELECT " + stockColumns + ", p.sort_name" + stockTables + where.formatWhere() +
		" ORDER BY p.sort_name, p.id, i.price, i.id LIMIT @row_limit", where.args
}

// buildCheapestStatement reads one page per name from the price index and merges them, so that it does not sort
// every seller's stock. Of equal prices the closest comes first.
func (q stockQuery) buildCheapestStatement(where conditions) (string, pgx.NamedArgs) {
	const order = " ORDER BY price, distance, id LIMIT @row_limit"
	distance := "0::float8"
	if q.filter.hasOrigin() {
		distance = distanceSQL
		where = where.addPredicate(distanceSQL+" <= @radius", nil)
	}
	where = q.addCursor(where, "i.price >= @price AND (i.price, "+distance+", i.id) > (@price, @distance, @id)").
		addPredicate("i.name_id = matched_name_id", nil)
	return "SELECT cheapest.* FROM unnest(@name_ids::bigint[]) AS matched_name_id CROSS JOIN LATERAL (SELECT " +
		stockColumns + ", " + distance + " AS distance" + stockTables + where.formatWhere() + order + ") AS cheapest" + order, where.args
}

// addCursor adds predicate, with the cursor's values, on every page but the first.
func (q stockQuery) addCursor(where conditions, predicate string) conditions {
	after := q.page.After
	if after == nil {
		return where
	}
	return where.addPredicate(predicate, pgx.NamedArgs{
		"distance": after.Distance, "sort_name": after.SortName, "provider_id": after.ProviderID,
		"price": decimal.New(after.PriceCents, -priceScale), "id": after.ID,
	})
}
