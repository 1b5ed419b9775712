package search

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/review"
	"wanza.et/server/internal/schedule"
	"wanza.et/server/internal/upload"
)

const detailReviewCount = 3

// GetProvider returns all that the provider screen first shows. A provider that is not verified is not found.
func (s *Service) GetProvider(ctx context.Context, providerID uuid.UUID) (api.ProviderDetail, error) {
	row, err := s.DB.GetSearchVerifiedProvider(ctx, providerID)
	if err != nil {
		return api.ProviderDetail{}, postgres.MapNotFound(err, "provider")
	}
	availabilityByID, err := s.loadAvailability(ctx, map[uuid.UUID]api.Category{providerID: row.Category})
	if err != nil {
		return api.ProviderDetail{}, err
	}
	detail := toProviderDetail(row, availabilityByID[providerID])
	if detail.Schedules, err = schedule.ListSchedules(ctx, s.DB.Queries, providerID); err != nil {
		return api.ProviderDetail{}, err
	}
	if detail.Catalog, err = s.Catalog.ListActiveItems(ctx, providerID, "", nil, nil); err != nil {
		return api.ProviderDetail{}, err
	}
	if detail.RatingDistribution, err = review.CountStars(ctx, s.DB.Queries, providerID); err != nil {
		return api.ProviderDetail{}, err
	}
	reviews, err := s.Reviews.ListPublic(ctx, providerID, nil, new(detailReviewCount))
	detail.Reviews = reviews.Items
	return detail, err
}

func toProviderDetail(row db.GetSearchVerifiedProviderRow, availability schedule.Availability) api.ProviderDetail {
	detail := api.ProviderDetail{
		ID:          row.ID,
		Name:        row.Name,
		Category:    row.Category,
		Fulfilments: provider.ListFulfilments(row.Category, row.HomeService),
		Specialties: provider.ToAPISpecialties(row.Specialties),
		Description: row.Description,
		City:        row.City,
		AddressText: row.AddressText,
		Lat:         row.Lat,
		Lng:         row.Lng,
		Phone:       row.Phone,
		PhotoURL:    upload.FormatOptionalURL(row.PhotoUploadID),
		HomeService: row.HomeService,
		RatingAvg:   row.RatingAvg,
		RatingCount: row.RatingCount,
		OpenState:   availability.OpenState,
		NextSlots:   availability.NextSlots,
	}
	if kind, takesBookings := provider.GetBookingKind(row.Category); takesBookings {
		detail.BookingKind = &kind
	}
	return detail
}
