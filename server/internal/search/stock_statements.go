package search

const (
	sellerColumns = "p.name AS seller_name, p.city, p.lat, p.lng, p.home_service"
	// nearbyRadiusSQL reaches 2 km beyond the cursor, which in a large city holds a page of a common drug.
	nearbyRadiusSQL = "least(@radius::float8, @distance::float8 + 2000)"
	// priceOrderSQL puts the closest first among equal prices.
	priceOrderSQL = " ORDER BY price, distance, id"
)

func (q stockQuery) sortNearbyOffersByDistance() string {
	return q.sortOffersWithin(nearbyRadiusSQL)
}

func (q stockQuery) sortOffersByDistance() string {
	return q.sortOffersWithin("@radius")
}

func (q stockQuery) scanSellersByDistance() string {
	return q.selectByDistance(distanceSQL, joinOffersToSellers())
}

func (q stockQuery) sortOffersBySellerName() string {
	return q.selectBySellerName(joinSellersToOffers(q.selectOffers(q.formatFromLocalOffers())))
}

func (q stockQuery) scanSellersByName() string {
	return q.selectBySellerName(joinOffersToSellers())
}

// sortCheapOffersByPrice keeps only the first offers, which spares a full sort.
func (q stockQuery) sortCheapOffersByPrice() string {
	return q.selectByPrice("SELECT * FROM " + isolateSubquery(q.selectOffers(q.formatFromLocalOffers())) + " i" + priceOrderSQL + " LIMIT 200")
}

func (q stockQuery) sortOffersByPrice() string {
	return q.selectByPrice(q.selectOffers(q.formatFromLocalOffers()) + priceOrderSQL)
}

// scanCheapOffers reads the offers of all names in order of price. The limit ends the scan for names that are never cheap.
func (q stockQuery) scanCheapOffers() string {
	cheapOffersSQL := "SELECT " + offerColumns + ", name_id, seller_location, seller_city_key FROM catalog_items i" +
		" WHERE i.seller_category = @category AND " + inStockSQL + " ORDER BY price FETCH FIRST 30000 ROWS WITH TIES"
	where := q.buildAreaConditions("@radius").addPredicate(hasNameSQL, nil)
	return q.selectByPrice(q.selectOffers(" FROM ("+cheapOffersSQL+") AS i"+where.formatWhere()) + priceOrderSQL)
}

func (q stockQuery) sortOffersWithin(radiusSQL string) string {
	offersSQL := q.selectOffers(q.formatFromOffersWithin(radiusSQL)) + " ORDER BY distance"
	return q.selectByDistance("i.distance", joinSellersToOffers(offersSQL))
}

func (q stockQuery) selectByDistance(distance, tables string) string {
	where := q.buildPageConditions("("+distance+", i.provider_id, i.price, i.id) > (@distance, @provider_id, @price, @id)").
		addPredicate(boundingBoxSQL, nil)
	const tieBreakers = "provider_id, price, id"
	pageSQL := orderByDistance(selectWithSellers(distance+" AS distance", tables, where), tieBreakers)
	return addItemColumns(pageSQL, "distance") + " ORDER BY distance, " + tieBreakers
}

func (q stockQuery) selectBySellerName(tables string) string {
	where := q.buildPageConditions("(p.sort_name, p.id, i.price, i.id) > (@sort_name, @provider_id, @price, @id)")
	pageSQL := selectWithSellers("p.sort_name", tables, where) + " ORDER BY p.sort_name, p.id" + firstPageSQL
	return addItemColumns(pageSQL, "sort_name") + " ORDER BY sort_name, provider_id, price, id LIMIT @row_limit::integer"
}

func (q stockQuery) selectByPrice(orderedOffersSQL string) string {
	where := q.buildPageConditions("(i.price, i.distance, i.id) > (@price, @distance, @id)")
	pageSQL := selectWithSellers("i.distance", joinSellersToOffers(orderedOffersSQL), where) + priceOrderSQL + " LIMIT @row_limit::integer"
	return addItemColumns(pageSQL, "distance") + priceOrderSQL
}

func selectWithSellers(orderColumn, tables string, where conditions) string {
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
