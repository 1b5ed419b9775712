package search

import "github.com/samber/lo"

// An offer is an item that is in stock. Its offerColumns come from an index alone.
const (
	offerColumns = "i.id, i.provider_id, i.price"
	// inStockSQL must equal the predicate of the partial indexes on catalog_items.
	inStockSQL = "i.active AND i.kind <> 'service' AND (i.stock IS NULL OR i.stock > 0)"
	// hasNameSQL looks each offer up in a hash table of the names.
	hasNameSQL = "coalesce(i.name_id IN (SELECT unnest(@name_ids::bigint[])), false)"
	// offerDistanceSQL equals the distanceSQL of the offer's seller.
	offerDistanceSQL = "(i.seller_location <-> (SELECT earth_point(@lat, @lng)))"
)

// selectOffers adds the distance, which is 0 without an origin.
func (q stockQuery) selectOffers(fromOffersSQL string) string {
	return "SELECT " + offerColumns + ", " + lo.Ternary(q.filter.hasOrigin(), offerDistanceSQL, "0::float8") + " AS distance" + fromOffersSQL
}

func (q stockQuery) selectLocalOffers() string {
	return q.selectOffers(q.formatFromOffersWithin("@radius"))
}

// formatFromOffersWithin returns the FROM and WHERE clauses for all offers of the names in the city or the radius.
func (q stockQuery) formatFromOffersWithin(radiusSQL string) string {
	where := q.buildAreaConditions(radiusSQL).
		addPredicate("i.name_id = ANY (@name_ids::bigint[]) AND i.seller_category = @category AND "+inStockSQL, nil)
	if q.filter.hasOrigin() {
		// The index narrows the latitude. One degree of it is a little over 111 km.
		degreesSQL := radiusSQL + " / 111000"
		where = where.addPredicate("i.seller_lat BETWEEN @lat - "+degreesSQL+" AND @lat + "+degreesSQL, nil)
	}
	return " FROM catalog_items i" + where.formatWhere()
}

func (q stockQuery) buildAreaConditions(radiusSQL string) conditions {
	switch {
	case q.filter.hasOrigin():
		return conditions{}.addPredicate(offerDistanceSQL+" <= "+radiusSQL, nil)
	case q.filter.hasCity():
		return conditions{}.addPredicate("i.seller_city_key = @city_key", nil)
	default:
		return conditions{}
	}
}

// joinOffersToSellers returns the sellers p with their offers i, so that the sellers can be visited in result order.
func joinOffersToSellers() string {
	return "providers p CROSS JOIN LATERAL " + isolateSubquery("SELECT "+offerColumns+" FROM catalog_items i"+
		" WHERE i.provider_id = p.id AND "+inStockSQL+" AND "+hasNameSQL) + " i"
}

// joinSellersToOffers returns the offers i with their sellers p. Ordered offers need sellers only until the page is full.
func joinSellersToOffers(offersSQL string) string {
	return isolateSubquery(offersSQL) + " i CROSS JOIN LATERAL " +
		isolateSubquery("SELECT * FROM providers WHERE id = i.provider_id") + " p"
}
