package search

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/searchtext"
)

// providerKey is a provider's position in the results. Exact matches precede similar ones.
type providerKey struct {
	IsSimilarMatch bool    `json:",omitempty"`
	Distance       float64 `json:",omitempty"`
	SortName       string  `json:",omitempty"`
	ID             uuid.UUID
}

// SearchProviders returns a page of verified providers: by distance when params has a position, and else by name.
func (s *Service) SearchProviders(ctx context.Context, params api.SearchProvidersParams) (api.ProviderSummaryPage, error) {
	filter := providerFilter{
		Category: params.Category, Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm,
		City: params.City, OpenNow: params.OpenNow, HomeService: params.HomeService, Now: s.Clock.Now(),
	}
	if err := filter.validate(); err != nil {
		return api.ProviderSummaryPage{}, err
	}
	page, err := pagination.ParseRequest[providerKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.ProviderSummaryPage{}, err
	}
	rows, err := s.findProviders(ctx, lo.FromPtr(params.Q), providerQuery{filter: filter, after: page.After, rowLimit: page.RowLimit()})
	if err != nil {
		return api.ProviderSummaryPage{}, err
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row providerRow) providerKey { return row.providerKey })
	items, err := s.summarizeProviders(ctx, rows)
	for index, item := range items {
		items[index].DistanceKm = filter.calculateDistanceKm(item.Lat, item.Lng)
	}
	return api.ProviderSummaryPage{Items: items, NextCursor: nextCursor}, err
}

// findProviders lists the providers that match every word of text by prefix, and after the last of them those
// that match with typos. A closer look-alike therefore never displaces the name that the user typed.
func (s *Service) findProviders(ctx context.Context, text string, query providerQuery) ([]providerRow, error) {
	if strings.TrimSpace(text) == "" {
		return s.queryProviders(ctx, query)
	}
	words := lo.Uniq(searchtext.SplitNameWords(text))
	completions, err := s.completeWords(ctx, words)
	if err != nil {
		return nil, err
	}
	var exactRows []providerRow
	if completions.canMatch() && !lo.FromPtr(query.after).IsSimilarMatch {
		query.required = completions
		if exactRows, err = s.queryProviders(ctx, query); err != nil || len(exactRows) == query.rowLimit {
			return exactRows, err
		}
		query.after, query.rowLimit = nil, query.rowLimit-len(exactRows)
	}
	query.excluded = completions
	if query.required, err = s.addSimilarWords(ctx, words, completions); err != nil || !query.required.canMatch() {
		return exactRows, err
	}
	similarRows, err := s.queryProviders(ctx, query)
	for index := range similarRows {
		similarRows[index].IsSimilarMatch = true
	}
	return append(exactRows, similarRows...), err
}
