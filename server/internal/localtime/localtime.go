// Package localtime converts between instants and dates in Africa/Addis_Ababa.
package localtime

import "time"

// Zone is Africa/Addis_Ababa, which is UTC+3 all year.
var Zone = time.FixedZone("EAT", 3*60*60)

// StartOfDay returns the local midnight at or before instant.
func StartOfDay(instant time.Time) time.Time {
	return StartOfDate(instant.In(Zone))
}

// StartOfDate returns the local midnight of date's year, month and day, ignoring its time zone.
func StartOfDate(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, Zone)
}
