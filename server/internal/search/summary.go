package search

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/schedule"
	"wanza.et/server/internal/upload"
)

const providerColumns = `p.id, p.name, p.category, p.specialties, p.city, p.lat, p.lng, p.photo_upload_id,
	p.home_service, p.rating_avg, p.rating_count, p.min_service_price`

// providerRow holds providerColumns and the column that orders the results.
type providerRow struct {
	providerKey
	Name            string
	Category        api.Category
	Specialties     []string
	City            string
	Lat             float64
	Lng             float64
	PhotoUploadID   *uuid.UUID
	HomeService     bool
	RatingAvg       float64
	RatingCount     int
	MinServicePrice *decimal.Decimal
}

// summarizeProviders adds the open state and the next slots to a whole page at once.
func (s *Service) summarizeProviders(ctx context.Context, rows []providerRow) ([]api.ProviderSummary, error) {
	availabilityByID, err := s.loadAvailability(ctx, lo.SliceToMap(rows, func(row providerRow) (uuid.UUID, api.Category) {
		return row.ID, row.Category
	}))
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row providerRow, _ int) api.ProviderSummary {
		availability := availabilityByID[row.ID]
		return api.ProviderSummary{
			ID:                  row.ID,
			Name:                row.Name,
			Category:            row.Category,
			Specialties:         provider.ToAPISpecialties(row.Specialties),
			City:                row.City,
			Lat:                 row.Lat,
			Lng:                 row.Lng,
			PhotoURL:            upload.FormatOptionalURL(row.PhotoUploadID),
			HomeService:         row.HomeService,
			RatingAvg:           row.RatingAvg,
			RatingCount:         row.RatingCount,
			MinPrice:            row.MinServicePrice,
			OpenState:           availability.OpenState,
			InstantConfirmation: availability.InstantConfirmation,
			NextSlots:           availability.NextSlots,
			IsSimilarMatch:      lo.EmptyableToPtr(row.IsSimilarMatch),
		}
	}), nil
}

func (s *Service) loadAvailability(ctx context.Context, categoryByID map[uuid.UUID]api.Category) (map[uuid.UUID]schedule.Availability, error) {
	appointmentProviders := lo.PickBy(categoryByID, func(_ uuid.UUID, category api.Category) bool {
		kind, _ := provider.GetBookingKind(category)
		return kind == api.BookingKindAppointment
	})
	return schedule.LoadAvailability(ctx, s.DB.Queries, lo.Keys(categoryByID), s.Clock.Now(), lo.Keys(appointmentProviders))
}
