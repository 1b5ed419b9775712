package dispatch

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/geo"
)

const nearbyListSize = 10

// GetAmbulanceAvailability lists the operators that have a free ambulance in range, and the nearest hospitals.
func (s *Service) GetAmbulanceAvailability(ctx context.Context, params api.GetAmbulanceAvailabilityParams) (api.AmbulanceAvailability, error) {
	pickup := geo.Point{Lat: params.Lat, Lng: params.Lng}
	measureDistanceKm := func(lat, lng float64) float64 { return geo.CalculateDistanceKm(pickup, geo.Point{Lat: lat, Lng: lng}) }
	operators, err := s.DB.ListFreeAmbulanceOperators(ctx, db.ListFreeAmbulanceOperatorsParams{
		Lat: pickup.Lat, Lng: pickup.Lng, OperatorID: params.ProviderID, RadiusMetres: searchRadiusMetres,
		ReportedAfter: s.Clock.Now().Add(-maxPositionAge), RowLimit: nearbyListSize,
	})
	if err != nil {
		return api.AmbulanceAvailability{}, fmt.Errorf("list free ambulances: %w", err)
	}
	hospitals, err := listNearestProviders(ctx, s.DB.Queries, api.CategoryHospital, pickup, nearbyListSize)
	return api.AmbulanceAvailability{
		Items: lo.Map(operators, func(row db.ListFreeAmbulanceOperatorsRow, _ int) api.NearbyAmbulance {
			return api.NearbyAmbulance{ProviderID: row.ID, Name: row.Name, DistanceKm: measureDistanceKm(row.Lat, row.Lng)}
		}),
		Hospitals: lo.Map(hospitals, func(row db.ListRideProvidersByDistanceRow, _ int) api.NearbyHospital {
			return api.NearbyHospital{Name: row.Name, Lat: row.Lat, Lng: row.Lng, DistanceKm: measureDistanceKm(row.Lat, row.Lng)}
		}),
	}, err
}

func listNearestProviders(ctx context.Context, q *db.Queries, category api.Category, origin geo.Point, rowLimit int) ([]db.ListRideProvidersByDistanceRow, error) {
	rows, err := q.ListRideProvidersByDistance(ctx, db.ListRideProvidersByDistanceParams{
		Category: category, Lat: origin.Lat, Lng: origin.Lng, RowLimit: rowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list nearest providers of category %s: %w", category, err)
	}
	return rows, nil
}
