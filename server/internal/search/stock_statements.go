package search

// Every statement here has three layers: the offers i, from an index alone; their sellers p, which the filter and the
// cursor reduce to one page; and the whole items of that page. The statements differ in the first layer:
//   - A sort reads all offers of the names in the area. It suits few offers.
//   - A scan follows an index in result order and skips the offers of other names. It suits many offers.
//   - A partial sort or scan reads only the closest or the cheapest offers, so it may not fill the page.

const (
	sellerColumns = "p.name AS seller_name, p.city, p.lat, p.lng, p.home_service"
	// nearbyRadiusSQL reaches 3 km beyond the cursor, which in a large city holds a page of a common drug.
	nearbyRadiusSQL = "least(@radius::float8, @distance::float8 + 3000)"
	// priceOrderSQL puts the closest first among equal prices.
	priceOrderSQL = " ORDER BY price, distance, id"
	// partialSortLimitSQL lets PostgreSQL use a top-N heapsort.
	partialSortLimitSQL = " LIMIT 200"
	// partialScanLimitSQL ends the scan for names that are never cheap. Without the ties it could skip a result.
	partialScanLimitSQL = " FETCH FIRST 30000 ROWS WITH TIES"
)

func (q stockQuery) buildPartialDistanceSort() string {
	return q.buildDistanceSortWithin(nearbyRadiusSQL)
}

func (q stockQuery) buildDistanceSort() string {
	return q.buildDistanceSortWithin("@radius")
}

func (q stockQuery) buildDistanceScan() string {
	return q.selectPageByDistance(distanceSQL, joinOffersToSellers())
}

func (q stockQuery) buildSellerNameSort() string {
	return q.selectPageBySellerName(joinSellersToOffers(q.selectLocalOffers()))
}

func (q stockQuery) buildSellerNameScan() string {
	return q.selectPageBySellerName(joinOffersToSellers())
}

func (q stockQuery) buildPartialPriceSort() string {
	return q.selectPageByPrice("SELECT * FROM " + isolateSubquery(q.selectLocalOffers()) + " i" + priceOrderSQL + partialSortLimitSQL)
}

func (q stockQuery) buildPriceSort() string {
	return q.selectPageByPrice(q.selectLocalOffers() + priceOrderSQL)
}

func (q stockQuery) buildPartialPriceScan() string {
	cheapOffersSQL := "SELECT " + offerColumns + ", name_id, seller_location, seller_city_key FROM catalog_items i" +
		" WHERE i.seller_category = @category AND " + inStockSQL + " ORDER BY price" + partialScanLimitSQL
	where := q.buildAreaConditions("@radius").addPredicate(hasNameSQL, nil)
	return q.selectPageByPrice(q.selectOffers(" FROM ("+cheapOffersSQL+") AS i"+where.formatWhere()) + priceOrderSQL)
}

func (q stockQuery) buildDistanceSortWithin(radiusSQL string) string {
	offersSQL := q.selectOffers(q.formatFromOffersWithin(radiusSQL)) + " ORDER BY distance"
	return q.selectPageByDistance("i.distance", joinSellersToOffers(offersSQL))
}

func (q stockQuery) selectPageByDistance(distance, tables string) string {
	where := q.buildPageConditions("("+distance+", i.provider_id, i.price, i.id) > (@distance, @provider_id, @price, @id)").
		addPredicate(boundingBoxSQL, nil)
	const tieBreakers = "provider_id, price, id"
	pageSQL := orderByDistance(selectWithSellers(distance+" AS distance", tables, where), tieBreakers)
	return addItemColumns(pageSQL, "distance") + " ORDER BY distance, " + tieBreakers
}

func (q stockQuery) selectPageBySellerName(tables string) string {
	where := q.buildPageConditions("(p.sort_name, p.id, i.price, i.id) > (@sort_name, @provider_id, @price, @id)")
	pageSQL := selectWithSellers("p.sort_name", tables, where) + " ORDER BY p.sort_name, p.id" + firstPageSQL
	return addItemColumns(pageSQL, "sort_name") + " ORDER BY sort_name, provider_id, price, id LIMIT @row_limit::integer"
}

func (q stockQuery) selectPageByPrice(orderedOffersSQL string) string {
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
