package provider

import "wanza.et/server/api"

var bookingKindByCategory = map[api.Category]api.BookingKind{
	api.CategoryDoctor:           api.BookingKindAppointment,
	api.CategoryHospital:         api.BookingKindAppointment,
	api.CategoryClinic:           api.BookingKindAppointment,
	api.CategoryLab:              api.BookingKindAppointment,
	api.CategoryImaging:          api.BookingKindAppointment,
	api.CategoryDental:           api.BookingKindAppointment,
	api.CategoryPhysio:           api.BookingKindAppointment,
	api.CategoryNursing:          api.BookingKindAppointment,
	api.CategoryHomecare:         api.BookingKindAppointment,
	api.CategoryPharmacy:         api.BookingKindOrder,
	api.CategoryMedWholesaler:    api.BookingKindOrder,
	api.CategoryPharmaWholesaler: api.BookingKindOrder,
	api.CategoryOxygenPlant:      api.BookingKindOrder,
	api.CategoryAmbulance:        api.BookingKindAmbulance,
	api.CategoryTourism:          api.BookingKindTourism,
}

// GetBookingKind returns the kind of booking that category takes, or false for a taxi fleet, which takes none.
func GetBookingKind(category api.Category) (api.BookingKind, bool) {
	kind, ok := bookingKindByCategory[category]
	return kind, ok
}

// ListFulfilments returns the fulfilments that a provider offers, the default one first.
func ListFulfilments(category api.Category, homeService bool) []api.Fulfilment {
	kind, isBookable := GetBookingKind(category)
	switch {
	case !isBookable:
		return []api.Fulfilment{}
	case kind == api.BookingKindOrder:
		return []api.Fulfilment{api.FulfilmentPickup, api.FulfilmentDelivery}
	case kind == api.BookingKindAmbulance, category == api.CategoryHomecare:
		return []api.Fulfilment{api.FulfilmentHome}
	case kind == api.BookingKindAppointment && homeService:
		return []api.Fulfilment{api.FulfilmentVisit, api.FulfilmentHome}
	default:
		return []api.Fulfilment{api.FulfilmentVisit}
	}
}
