package search

import (
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/schedule"
	"wanza.et/server/internal/searchtext"
)

const (
	defaultRadiusKm = 10
	metresPerKm     = 1000
)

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

func (f providerFilter) hasCity() bool {
	return !f.hasOrigin() && strings.TrimSpace(lo.FromPtr(f.City)) != ""
}

// buildNationwideConditions selects the verified providers p that pass the filter, wherever they are.
func (f providerFilter) buildNationwideConditions() conditions {
	result := conditions{}.addPredicate("p.status = 'verified'", nil)
	if f.Category != nil {
		result = result.addPredicate("p.category = @category", pgx.NamedArgs{"category": *f.Category})
	}
	if lo.FromPtr(f.HomeService) {
		result = result.addPredicate("p.home_service", nil)
	}
	if lo.FromPtr(f.OpenNow) {
		result = result.addPredicate(asRowFilter("p.open_minutes @> @week_minute::integer"),
			pgx.NamedArgs{"week_minute": schedule.ToWeekMinute(f.Now)})
	}
	return result
}

// buildConditions adds the city. It binds @lat, @lng and @radius, but leaves the radius to the caller,
// since its best position in a statement depends on the order.
func (f providerFilter) buildConditions() conditions {
	result := f.buildNationwideConditions().addArgs(pgx.NamedArgs{
		"lat": f.Lat, "lng": f.Lng, "radius": lo.FromPtrOr(f.RadiusKm, defaultRadiusKm) * metresPerKm,
	})
	if f.hasCity() {
		return result.addPredicate("p.city_key = @city_key", pgx.NamedArgs{"city_key": searchtext.ResolveCityKey(*f.City)})
	}
	return result
}

// calculateDistanceKm returns nil when the filter has no origin.
func (f providerFilter) calculateDistanceKm(lat, lng float64) *float64 {
	if !f.hasOrigin() {
		return nil
	}
	return new(geo.CalculateDistanceKm(geo.Point{Lat: *f.Lat, Lng: *f.Lng}, geo.Point{Lat: lat, Lng: lng}))
}
