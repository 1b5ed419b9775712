package search

import (
	"context"
	"maps"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"wanza.et/server/internal/postgres"
)

// distanceSQL is the distance in metres from the request's origin to the provider p.
const distanceSQL = "(p.location <-> earth_point(@lat, @lng))"

// conditions is an immutable WHERE clause. Searches are assembled here and not in sqlc, because only a statement
// without its unused filters is quick to plan. SQL fragments are constants; every value travels in args.
type conditions struct {
	predicates []string
	args       pgx.NamedArgs
}

func (c conditions) addPredicate(predicate string, args pgx.NamedArgs) conditions {
	return conditions{predicates: append(slices.Clip(c.predicates), predicate), args: lo.Assign(c.args, args)}
}

func (c conditions) formatWhere() string {
	return " WHERE " + strings.Join(c.predicates, " AND ")
}

// orderByDistance returns the first rows of selectSQL within the radius, ordered by distance and then tieBreakers.
// The inner query orders by distance alone and has no radius, so that the nearest-neighbour scan stops after one page.
func orderByDistance(selectSQL, tieBreakers string) string {
	return "SELECT * FROM (" + selectSQL + " ORDER BY distance FETCH FIRST (@row_limit::integer) ROWS WITH TIES) AS nearest" +
		" WHERE distance <= @radius ORDER BY distance, " + tieBreakers + " LIMIT @row_limit::integer"
}

// queryRows runs statement and maps its columns to the fields of Row by name.
func queryRows[Row any](ctx context.Context, database *postgres.DB, statement string, args pgx.NamedArgs, rowLimit int) ([]Row, error) {
	args = maps.Clone(args)
	args["row_limit"] = rowLimit
	rows, err := database.Pool.Query(ctx, statement, args)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[Row])
}
