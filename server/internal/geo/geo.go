// Package geo measures straight-line distances.
package geo

import "math"

// EarthRadiusKm equals the radius of the earth_point SQL function.
const EarthRadiusKm = 6371.0

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// CalculateDistanceKm returns the great-circle distance, rounded to the 0.1 km that the app shows and fares use.
func CalculateDistanceKm(from, to Point) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	distanceKm := 2 * EarthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
	return math.Round(distanceKm*10) / 10
}
