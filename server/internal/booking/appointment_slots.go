package booking

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/schedule"
)

// ListSlots returns the free slots of a verified provider. A category that takes no appointments has none.
func (s *Service) ListSlots(ctx context.Context, providerID uuid.UUID, params api.ListSlotsParams) (api.SlotPage, error) {
	window, err := schedule.NewDateRange(params.FromDate.Time, params.ToDate.Time)
	if err != nil {
		return api.SlotPage{}, err
	}
	category, err := s.DB.GetAppointmentProviderCategory(ctx, providerID)
	if err != nil {
		return api.SlotPage{}, postgres.MapNotFound(err, "provider")
	}
	if kind, _ := provider.GetBookingKind(category); kind != api.BookingKindAppointment {
		return api.SlotPage{Items: []api.Slot{}}, nil
	}
	slots, err := schedule.ListFreeSlots(ctx, s.DB.Queries, providerID, params.ScheduleID, window, s.Clock.Now())
	return api.SlotPage{Items: slots}, err
}
