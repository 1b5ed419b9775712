package search

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/catalog"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/schedule"
)

// SearchItems returns a page of the in-stock items of verified sellers whose names match params.Q by word prefix.
// It never corrects the text: similar names are only suggested.
func (s *Service) SearchItems(ctx context.Context, params api.SearchDrugsParams) (api.DrugResultPage, error) {
	filter, err := parseSellerFilter(params, s.Clock.Now())
	if err != nil {
		return api.DrugResultPage{}, err
	}
	page, err := pagination.ParseRequest[stockKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.DrugResultPage{}, err
	}
	match, err := s.matchItemNames(ctx, params.Q)
	if err != nil {
		return api.DrugResultPage{}, err
	}
	rows, err := s.queryStock(ctx, stockQuery{
		filter: filter, nameIDs: slices.Concat(match.DirectIds, match.AlternativeIds), sort: lo.FromPtr(params.Sort), page: page,
	})
	if err != nil {
		return api.DrugResultPage{}, err
	}
	if len(rows) == 0 && page.After == nil {
		suggestions, err := s.suggestNames(ctx, params.Q, *filter.Category, match.DirectIds)
		return api.DrugResultPage{Items: []api.DrugResult{}, Suggestions: suggestions}, err
	}
	rows, nextCursor := pagination.Trim(page, rows, stockRow.getKey)
	items, err := s.buildItemResults(ctx, rows, filter, match)
	return api.DrugResultPage{Items: items, NextCursor: nextCursor, Suggestions: []string{}}, err
}

func parseSellerFilter(params api.SearchDrugsParams, now time.Time) (providerFilter, error) {
	if strings.TrimSpace(params.Q) == "" {
		return providerFilter{}, apperror.Required("q")
	}
	category := lo.FromPtrOr(params.Category, api.CategoryPharmacy)
	if kind, _ := provider.GetBookingKind(category); kind != api.BookingKindOrder {
		return providerFilter{}, apperror.Invalid("invalid_category", "category", "category must be one that takes orders, got %s", category)
	}
	filter := providerFilter{
		Category: &category, Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm,
		City: params.City, OpenNow: params.OpenNow, HomeService: params.HomeService, Now: now,
	}
	return filter, filter.validate()
}

func (s *Service) buildItemResults(ctx context.Context, rows []stockRow, filter providerFilter, match nameMatch) ([]api.DrugResult, error) {
	sellerIDs := lo.UniqMap(rows, func(row stockRow, _ int) uuid.UUID { return row.ProviderID })
	openStateByID, err := schedule.LoadOpenStates(ctx, s.DB.Queries, sellerIDs, s.Clock.Now())
	return lo.Map(rows, func(row stockRow, _ int) api.DrugResult {
		return api.DrugResult{
			Item:                 catalog.ToAPIItem(row.CatalogItem),
			IsGenericAlternative: slices.Contains(match.AlternativeIds, row.NameID),
			Provider: api.Seller{
				ID:          row.ProviderID,
				Name:        row.SellerName,
				Category:    *filter.Category,
				City:        row.City,
				Lat:         row.Lat,
				Lng:         row.Lng,
				HomeService: row.HomeService,
				DistanceKm:  filter.calculateDistanceKm(row.Lat, row.Lng),
				OpenState:   openStateByID[row.ProviderID],
			},
		}
	}), err
}
