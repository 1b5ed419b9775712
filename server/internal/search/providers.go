package search

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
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

// providerQuery reads consecutive rows of either the exact or the similar matches.
type providerQuery struct {
	filter providerFilter
	// required and excluded are ignored when they cannot match.
	required wordAlternatives
	excluded wordAlternatives
	after    *providerKey
	rowLimit int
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
	page, err := pagination.ParseRequest[providerKey](params.Cursor, params.Limit)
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

func (s *Service) queryProviders(ctx context.Context, query providerQuery) ([]providerRow, error) {
	where := query.filter.addOpenNow(query.filter.buildConditions(), "p.id")
	if query.required.canMatch() {
		where = where.addPredicate("p.search_words @@ @required::tsquery", pgx.NamedArgs{"required": query.required.formatQuery()})
	}
	if query.excluded.canMatch() {
		where = where.addPredicate("NOT p.search_words @@ @excluded::tsquery", pgx.NamedArgs{"excluded": query.excluded.formatQuery()})
	}
	buildStatement := lo.Ternary(query.filter.hasOrigin(), query.buildClosestStatement, query.buildByNameStatement)
	statement, args := buildStatement(where)
	return queryRows[providerRow](ctx, s.DB, statement, args, query.rowLimit)
}

func (q providerQuery) buildClosestStatement(where conditions) (string, pgx.NamedArgs) {
	if q.after != nil {
		where = where.addPredicate("("+distanceSQL+", p.id) > (@distance, @id)", pgx.NamedArgs{"distance": q.after.Distance, "id": q.after.ID})
	}
	if lo.FromPtr(q.filter.OpenNow) {
		// Hours are not in the index. Without the bounding box, a search at night would read them for the whole country.
		where = where.addPredicate("p.location <@ cube_enlarge(earth_point(@lat, @lng), @radius, 3)", nil)
	}
	selectSQL := "SELECT " + providerColumns + ", " + distanceSQL + " AS distance FROM providers p" + where.formatWhere()
	return orderByDistance(selectSQL, "id"), where.args
}

func (q providerQuery) buildByNameStatement(where conditions) (string, pgx.NamedArgs) {
	if q.after != nil {
		where = where.addPredicate("(p.sort_name, p.id) > (@sort_name, @id)", pgx.NamedArgs{"sort_name": q.after.SortName, "id": q.after.ID})
	}
	return "SELECT " + providerColumns + ", p.sort_name FROM providers p" + where.formatWhere() +
		" ORDER BY p.sort_name, p.id LIMIT @row_limit", where.args
}
