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
	stockColumns     = "i.*, p.name AS seller_name, p.city, p.lat, p.lng, p.home_service"
	stockTables      = " FROM catalog_items i JOIN providers p ON p.id = i.provider_id"
	inStockSQL       = "i.active AND i.kind <> 'service' AND (i.stock IS NULL OR i.stock > 0)"
	matchingStockSQL = "i.name_id = ANY (@name_ids) AND " + inStockSQL
	priceScale       = 2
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
	statement, args := buildStatement(query.filter.buildConditions())
	args["name_ids"] = query.nameIDs
	return queryRows[stockRow](ctx, s.DB, statement, args, query.page.RowLimit())
}

func (q stockQuery) buildClosestStatement(where conditions) (string, pgx.NamedArgs) {
	where = q.addCursor(where, "("+distanceSQL+", p.id, i.price, i.id) > (@distance, @provider_id, @price, @id)")
	where = q.filter.addOpenNow(where, "p.id").addPredicate(matchingStockSQL, nil)
	selectSQL := "SELECT " + stockColumns + ", " + distanceSQL + " AS distance" + stockTables + where.formatWhere()
	return orderByDistance(selectSQL, "provider_id, price, id"), where.args
}

func (q stockQuery) buildBySellerNameStatement(where conditions) (string, pgx.NamedArgs) {
	where = q.addCursor(where, "(p.sort_name, p.id, i.price, i.id) > (@sort_name, @provider_id, @price, @id)")
	where = q.filter.addOpenNow(where, "p.id").addPredicate(matchingStockSQL, nil)
	return "SELECT " + stockColumns + ", p.sort_name" + stockTables + where.formatWhere() +
		" ORDER BY p.sort_name, p.id, i.price, i.id LIMIT @row_limit", where.args
}

// buildCheapestStatement reads one page per name from the price index alone, merges those pages, and only then
// reads the items. Of equal prices the closest comes first.
func (q stockQuery) buildCheapestStatement(sellers conditions) (string, pgx.NamedArgs) {
	const firstPage = " ORDER BY price FETCH FIRST (@row_limit::integer) ROWS WITH TIES"
	distance := "0::float8"
	if q.filter.hasOrigin() {
		distance = distanceSQL
		sellers = sellers.addPredicate(distanceSQL+" <= @radius", nil)
	}
	// IS TRUE keeps the sellers a hash table that is built once, where a join would be repeated for each name.
	offers := conditions{args: sellers.args}.addPredicate("i.name_id = matched_name_id AND "+inStockSQL+
		" AND (i.provider_id IN (SELECT p.id FROM providers p"+sellers.formatWhere()+")) IS TRUE", nil)
	offers = q.filter.addOpenNow(offers, "i.provider_id")
	offers = q.addCursor(offers, "i.price >= @price AND (i.price > @price OR "+
		"((SELECT "+distance+" FROM providers p WHERE p.id = i.provider_id), i.id) > (@distance, @id))")
	return `WITH cheapest AS (
		SELECT offer.id FROM unnest(@name_ids::bigint[]) AS matched_name_id CROSS JOIN LATERAL (
			SELECT i.id, i.price FROM catalog_items i` + offers.formatWhere() + firstPage + `
		) AS offer` + firstPage + `
	)
	SELECT ` + stockColumns + ", " + distance + " AS distance" + stockTables + `
	WHERE i.id = ANY (ARRAY(SELECT id FROM cheapest))
	ORDER BY i.price, distance, i.id LIMIT @row_limit::integer`, offers.args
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
