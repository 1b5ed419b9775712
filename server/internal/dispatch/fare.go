package dispatch

import (
	"context"
	"fmt"

	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/geo"
)

// CalculateFare returns baseFare + perKmRate * distanceKm, in ETB rounded to cents.
func CalculateFare(baseFare, perKmRate decimal.Decimal, distanceKm float64) decimal.Decimal {
	return baseFare.Add(perKmRate.Mul(decimal.NewFromFloat(distanceKm))).Round(2)
}

// QuoteFare prices the straight line between from and to at the current fare settings.
func QuoteFare(ctx context.Context, q *db.Queries, from, to geo.Point) (api.RideEstimate, error) {
	settings, err := q.GetFareSettings(ctx)
	if err != nil {
		return api.RideEstimate{}, fmt.Errorf("get fare settings: %w", err)
	}
	distanceKm := geo.CalculateDistanceKm(from, to)
	return api.RideEstimate{DistanceKm: distanceKm, Fare: CalculateFare(settings.BaseFare, settings.PerKmRate, distanceKm)}, nil
}
