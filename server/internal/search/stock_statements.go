package search

import (
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"
)

// From these numbers of offers, starting at the sellers is faster than starting at the offers.
// An order by seller reads the seller of every offer, and an order by price only until the page is full.
const (
	commonOfferCountBySeller = 1000
	commonOfferCountByPrice  = 6000
)

// An offer is an item that is in stock. Its offerColumns come from an index alone.
const (
	offerColumns  = "i.id, i.provider_id, i.price"
	sellerColumns = "p.name AS seller_name, p.city, p.lat, p.lng, p.home_service"
	inStockSQL    = "i.active AND i.kind <> 'service' AND (i.stock IS NULL OR i.stock > 0)"
	fromOffersSQL = " FROM catalog_items i WHERE i.name_id = ANY (@name_ids::bigint[]) AND " + inStockSQL
)

func (q stockQuery) buildClosestStatement(sellers conditions) (string, pgx.NamedArgs) {
	where := q.addCursor(sellers, "("+distanceSQL+", p.id, i.price, i.id) > (@distance, @provider_id, @price, @id)").
		addPredicate(boundingBoxSQL, nil)
	selectSQL := selectOffers(distanceSQL+" AS distance", q.joinOffersAndSellers(), where)
	const tieBreakers = "provider_id, price, id"
	return addItemColumns(orderByDistance(selectSQL, tieBreakers), "distance") + " ORDER BY distance, " + tieBreakers, where.args
}

func (q stockQuery) buildBySellerNameStatement(sellers conditions) (string, pgx.NamedArgs) {
	where := q.addCursor(sellers, "(p.sort_name, p.id, i.price, i.id) > (@sort_name, @provider_id, @price, @id)")
	pageSQL := selectOffers("p.sort_name", q.joinOffersAndSellers(), where) + " ORDER BY p.sort_name, p.id" + firstPageSQL
	return addItemColumns(pageSQL, "sort_name") + " ORDER BY sort_name, provider_id, price, id LIMIT @row_limit::integer", where.args
}

// buildCheapestStatement puts the closest first among equal prices.
func (q stockQuery) buildCheapestStatement(sellers conditions) (string, pgx.NamedArgs) {
	distance := "0::float8"
	if q.filter.hasOrigin() {
		distance = distanceSQL
		sellers = sellers.addPredicate(withinRadiusSQL, nil)
	}
	offersSQL := "SELECT " + offerColumns + fromOffersSQL
	if q.isCommon {
		offersSQL = q.selectCheapestPerName(sellers, distance)
	}
	where := q.addCursor(sellers, "(i.price, "+distance+", i.id) > (@price, @distance, @id)")
	pageSQL := selectOffers(distance+" AS distance", joinSellers(offersSQL+" ORDER BY price"), where) + " ORDER BY price" + firstPageSQL
	return addItemColumns(pageSQL, "distance") + " ORDER BY price, distance, id LIMIT @row_limit::integer", where.args
}

// selectCheapestPerName reads the cheapest offer of each name, and then one page for each of the names that lead.
// No other name can be on the page. The sellers are a hash table for all names.
func (q stockQuery) selectCheapestPerName(sellers conditions, distance string) string {
	offers := conditions{}.
		addPredicate("i.name_id = matched_name_id AND "+inStockSQL, nil).
		addPredicate(asRowFilter("i.provider_id IN (TABLE sellers)"), nil)
	offers = q.addCursor(offers, "i.price >= @price AND (i.price > @price OR "+
		"((SELECT "+distance+" FROM providers p WHERE p.id = i.provider_id), i.id) > (@distance, @id))")
	offersOfNameSQL := "SELECT " + offerColumns + " FROM catalog_items i" + offers.formatWhere() + " ORDER BY price"
	return `WITH sellers AS (SELECT p.id FROM providers p` + sellers.formatWhere() + `), leading_names AS (
		SELECT matched_name_id FROM unnest(@name_ids::bigint[]) AS matched_name_id
		CROSS JOIN LATERAL (` + offersOfNameSQL + ` LIMIT 1) AS cheapest ORDER BY price` + firstPageSQL + `
	)
	SELECT offer.* FROM leading_names CROSS JOIN LATERAL (` + offersOfNameSQL + firstPageSQL + `) AS offer`
}

// joinOffersAndSellers returns the offers i with their sellers p. For common names it visits the sellers in
// result order until the page is full.
func (q stockQuery) joinOffersAndSellers() string {
	if !q.isCommon {
		return joinSellers("SELECT " + offerColumns + fromOffersSQL)
	}
	return "providers p CROSS JOIN LATERAL " + isolateSubquery("SELECT "+offerColumns+" FROM catalog_items i"+
		" WHERE i.provider_id = p.id AND "+inStockSQL+" AND "+asRowFilter("i.name_id IN (SELECT unnest(@name_ids::bigint[]))")) + " i"
}

func joinSellers(offersSQL string) string {
	return isolateSubquery(offersSQL) + " i CROSS JOIN LATERAL " + isolateSubquery("SELECT * FROM providers WHERE id = i.provider_id") + " p"
}

func selectOffers(orderColumn, tables string, where conditions) string {
	return "SELECT " + offerColumns + ", " + sellerColumns + ", " + orderColumn + " FROM " + tables + where.formatWhere()
}

// addItemColumns reads the whole item of each offer in pageSQL.
func addItemColumns(pageSQL, orderColumn string) string {
	return "SELECT item.*, seller_name, city, lat, lng, home_service, " + orderColumn +
		" FROM (" + pageSQL + ") AS page CROSS JOIN LATERAL " + isolateSubquery("SELECT * FROM catalog_items WHERE id = page.id") + " item"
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
