package search

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
)

// commonTextMatchCount is the number of matches from which a scan in result order fills a page sooner than
// sorting them all does. The planner's estimates for a text are too coarse for this choice.
const commonTextMatchCount = 1500

// providerQuery reads consecutive rows of either the exact or the similar matches.
type providerQuery struct {
	filter providerFilter
	// required and excluded are ignored when they cannot match.
	required textMatch
	excluded textMatch
	after    *providerKey
	rowLimit int
}

func (s *Service) queryProviders(ctx context.Context, query providerQuery) ([]providerRow, error) {
	source, where := "providers", query.filter.buildConditions()
	if query.required.canMatch() {
		textSQL, textArgs := query.buildTextPredicate()
		matches := query.filter.buildNationwideConditions().addPredicate(textSQL, textArgs)
		isCommon, err := s.isCommonText(ctx, query, matches)
		if err != nil {
			return nil, err
		}
		if isCommon {
			where = where.addPredicate(asRowFilter(textSQL), textArgs)
		} else {
			source, where = isolateSubquery("SELECT * FROM providers p"+matches.formatWhere()), where.addArgs(textArgs)
		}
	}
	buildStatement := lo.Ternary(query.filter.hasOrigin(), query.buildClosestStatement, query.buildByNameStatement)
	statement, args := buildStatement(source, where)
	return queryRows[providerRow](ctx, s.DB, statement, args, query.rowLimit)
}

// isCommonText reports whether matches selects commonTextMatchCount providers. It counts them only
// where a common word meets a second condition.
func (s *Service) isCommonText(ctx context.Context, query providerQuery, matches conditions) (bool, error) {
	if lo.SomeBy(query.required, func(word wordMatch) bool { return word.ProviderCount < commonTextMatchCount }) {
		return false, nil
	}
	if len(query.required) == 1 && !query.excluded.canMatch() && query.filter.Category == nil && !lo.FromPtr(query.filter.OpenNow) {
		return true, nil
	}
	matchCount, err := countRows(ctx, s.DB, " FROM providers p"+matches.formatWhere(), matches.args, commonTextMatchCount)
	return matchCount == commonTextMatchCount, err
}

func (q providerQuery) buildTextPredicate() (string, pgx.NamedArgs) {
	predicate := "p.search_words @@ @required::tsquery"
	if q.excluded.canMatch() {
		predicate += " AND NOT p.search_words @@ @excluded::tsquery"
	}
	return predicate, pgx.NamedArgs{"required": q.required.formatQuery(), "excluded": q.excluded.formatQuery()}
}

func (q providerQuery) buildClosestStatement(source string, where conditions) (string, pgx.NamedArgs) {
	if q.after != nil {
		where = where.addPredicate("("+distanceSQL+", p.id) > (@distance, @id)", pgx.NamedArgs{"distance": q.after.Distance, "id": q.after.ID})
	}
	// Hours and words are not in the nearest-neighbour index.
	if lo.FromPtr(q.filter.OpenNow) || q.required.canMatch() {
		where = where.addPredicate(boundingBoxSQL, nil)
	}
	selectSQL := "SELECT " + providerColumns + ", " + distanceSQL + " AS distance FROM " + source + " p" + where.formatWhere()
	return orderByDistance(selectSQL, "id"), where.args
}

func (q providerQuery) buildByNameStatement(source string, where conditions) (string, pgx.NamedArgs) {
	if q.after != nil {
		where = where.addPredicate("(p.sort_name, p.id) > (@sort_name, @id)", pgx.NamedArgs{"sort_name": q.after.SortName, "id": q.after.ID})
	}
	return "SELECT " + providerColumns + ", p.sort_name FROM " + source + " p" + where.formatWhere() +
		" ORDER BY p.sort_name, p.id LIMIT @row_limit", where.args
}
