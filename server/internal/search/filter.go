package search

import (
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/localtime"
	"wanza.et/server/internal/searchtext"
)

const (
	defaultRadiusKm = 10
	metresPerKm     = 1000
)

// openNowSQL is a scalar subquery, because the planner turns EXISTS into a join that reads every provider's hours.
// %s is the column that holds the provider's id.
const openNowSQL = `(
	SELECT true FROM opening_hours h
	WHERE h.provider_id = %s AND (
		h.weekday = @weekday AND h.opens_minute <= @minute AND (@minute < h.closes_minute OR h.closes_minute <= h.opens_minute)
		OR h.weekday = @previous_weekday AND h.closes_minute <= h.opens_minute AND @minute < h.closes_minute
	) LIMIT 1
)`

// providerFilter holds the parameters that provider search and item search share. An origin overrides City.
type providerFilter struct {
	Category    *api.Category
	Lat         *float64
	Lng         *float64
	RadiusKm    *float64
	City        *string
	OpenNow     *bool
	HomeService *bool
	Now         time.Time
}

func (f providerFilter) validate() error {
	switch {
	case f.Lat != nil && f.Lng == nil:
		return apperror.Required("lng")
	case f.Lat == nil && f.Lng != nil:
		return apperror.Required("lat")
	default:
		return nil
	}
}

func (f providerFilter) hasOrigin() bool {
	return f.Lat != nil
}

// buildConditions selects the verified providers p that pass the filter. It binds @lat, @lng and @radius,
// but leaves the radius and the hours to the caller, since their best position in a statement depends on its order.
func (f providerFilter) buildConditions() conditions {
	result := conditions{}.addPredicate("p.status = 'verified'", pgx.NamedArgs{
		"lat": f.Lat, "lng": f.Lng, "radius": lo.FromPtrOr(f.RadiusKm, defaultRadiusKm) * metresPerKm,
	})
	if city := strings.TrimSpace(lo.FromPtr(f.City)); city != "" && !f.hasOrigin() {
		result = result.addPredicate("p.city_key = @city_key", pgx.NamedArgs{"city_key": searchtext.ResolveCityKey(city)})
	}
	if f.Category != nil {
		result = result.addPredicate("p.category = @category", pgx.NamedArgs{"category": *f.Category})
	}
	if lo.FromPtr(f.HomeService) {
		result = result.addPredicate("p.home_service", nil)
	}
	return result
}

// addOpenNow applies f.OpenNow to the provider in providerIDColumn. It costs one index lookup per row.
func (f providerFilter) addOpenNow(where conditions, providerIDColumn string) conditions {
	if !lo.FromPtr(f.OpenNow) {
		return where
	}
	local := f.Now.In(localtime.Zone)
	return where.addPredicate(fmt.Sprintf(openNowSQL, providerIDColumn), pgx.NamedArgs{
		"weekday":          int(local.Weekday()),
		"previous_weekday": int(local.AddDate(0, 0, -1).Weekday()),
		"minute":           int(local.Sub(localtime.StartOfDay(local)).Minutes()),
	})
}

// calculateDistanceKm returns nil when the filter has no origin.
func (f providerFilter) calculateDistanceKm(lat, lng float64) *float64 {
	if !f.hasOrigin() {
		return nil
	}
	return new(geo.CalculateDistanceKm(geo.Point{Lat: *f.Lat, Lng: *f.Lng}, geo.Point{Lat: lat, Lng: lng}))
}
