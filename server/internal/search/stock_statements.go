package search

// An offer is an item that is in stock. Its offerColumns come from an index alone.
const (
	offerColumns  = "i.id, i.provider_id, i.price"
	sellerColumns = "p.name AS seller_name, p.city, p.lat, p.lng, p.home_service"
	inStockSQL    = "i.active AND i.kind <> 'service' AND (i.stock IS NULL OR i.stock > 0)"
	// hasNameSQL looks each offer up in a hash table of the names.
	hasNameSQL = "coalesce(i.name_id IN (SELECT unnest(@name_ids::bigint[])), false)"
	// offerDistanceSQL equals the distanceSQL of the offer's seller.
	offerDistanceSQL = "(i.seller_location <-> (SELECT earth_point(@lat, @lng)))"
	// nearbyRadiusSQL reaches 2 km beyond the cursor, which in a large city holds a page of most drugs.
	nearbyRadiusSQL = "least(@radius::float8, @distance::float8 + 2000)"
)

// formatFromOffersWithin returns the FROM and WHERE clauses for the offers of the names in the city or within radiusSQL.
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

// formatFromCheapOffers is formatFromOffersWithin among the 30,000 cheapest offers of any name. They are read in order
// of price, so a broad text fills its page at once, and the limit ends the scan for a drug that is never cheap.
func (q stockQuery) formatFromCheapOffers() string {
	return " FROM (SELECT " + offerColumns + ", name_id, seller_location, seller_city_key FROM catalog_items i" +
		" WHERE i.seller_category = @category AND " + inStockSQL + " ORDER BY price FETCH FIRST 30000 ROWS WITH TIES) AS i" +
		q.buildAreaConditions("@radius").addPredicate(hasNameSQL, nil).formatWhere()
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

func (q stockQuery) sortOffersByDistance(fromOffersSQL string) string {
	return q.selectClosest("i.distance", joinSellersToOffers(", "+offerDistanceSQL+" AS distance", fromOffersSQL+" ORDER BY distance"))
}

func (q stockQuery) scanSellersByDistance() string {
	return q.selectClosest(distanceSQL, joinOffersToSellers())
}

func (q stockQuery) selectClosest(distance, tables string) string {
	where := q.buildPageConditions("("+distance+", i.provider_id, i.price, i.id) > (@distance, @provider_id, @price, @id)").
		addPredicate(boundingBoxSQL, nil)
	const tieBreakers = "provider_id, price, id"
	pageSQL := orderByDistance(selectOffers(distance+" AS distance", tables, where), tieBreakers)
	return addItemColumns(pageSQL, "distance") + " ORDER BY distance, " + tieBreakers
}

func (q stockQuery) sortBySellerName(tables string) string {
	where := q.buildPageConditions("(p.sort_name, p.id, i.price, i.id) > (@sort_name, @provider_id, @price, @id)")
	pageSQL := selectOffers("p.sort_name", tables, where) + " ORDER BY p.sort_name, p.id" + firstPageSQL
	return addItemColumns(pageSQL, "sort_name") + " ORDER BY sort_name, provider_id, price, id LIMIT @row_limit::integer"
}

// sortOffersByPrice puts the closest first among equal prices.
func (q stockQuery) sortOffersByPrice(fromOffersSQL string) string {
	distance := "0::float8"
	if q.filter.hasOrigin() {
		distance = offerDistanceSQL
	}
	const orderSQL = " ORDER BY price, distance, id"
	tables := joinSellersToOffers(", "+distance+" AS distance", fromOffersSQL+orderSQL)
	where := q.buildPageConditions("(i.price, i.distance, i.id) > (@price, @distance, @id)")
	return addItemColumns(selectOffers("i.distance", tables, where)+orderSQL+" LIMIT @row_limit::integer", "distance") + orderSQL
}

// joinOffersToSellers returns the sellers p with their offers i, so that the sellers can be visited in result order.
func joinOffersToSellers() string {
	return "providers p CROSS JOIN LATERAL " + isolateSubquery("SELECT "+offerColumns+" FROM catalog_items i"+
		" WHERE i.provider_id = p.id AND "+inStockSQL+" AND "+hasNameSQL) + " i"
}

// joinSellersToOffers returns the offers i with their sellers p. Ordered offers need sellers only until the page is full.
func joinSellersToOffers(extraColumns, fromOffersSQL string) string {
	return isolateSubquery("SELECT "+offerColumns+extraColumns+fromOffersSQL) + " i CROSS JOIN LATERAL " +
		isolateSubquery("SELECT * FROM providers WHERE id = i.provider_id") + " p"
}

func selectOffers(orderColumn, tables string, where conditions) string {
	return "SELECT " + offerColumns + ", " + sellerColumns + ", " + orderColumn + " FROM " + tables + where.formatWhere()
}

// addItemColumns reads the whole item of each offer in pageSQL.
func addItemColumns(pageSQL, orderColumn string) string {
	return "SELECT item.*, seller_name, city, lat, lng, home_service, " + orderColumn +
		" FROM (" + pageSQL + ") AS page CROSS JOIN LATERAL " + isolateSubquery("SELECT * FROM catalog_items WHERE id = page.id") + " item"
}

// buildPageConditions selects the sellers p that pass the filter, and adds cursorPredicate on every page but the first.
func (q stockQuery) buildPageConditions(cursorPredicate string) conditions {
	if q.page.After == nil {
		return q.filter.buildConditions()
	}
	return q.filter.buildConditions().addPredicate(cursorPredicate, nil)
}
