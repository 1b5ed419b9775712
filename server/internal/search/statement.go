package search

import (
	"context"
	"maps"
	"slices"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"wanza.et/server/internal/postgres"
)

// The subqueries make PostgreSQL compute the origin once, and not for each row.
const (
	// distanceSQL is the distance in metres from the request's origin to the provider p.
	distanceSQL = "(p.location <-> (SELECT earth_point(@lat, @lng)))"
	// boundingBoxSQL ends a nearest-neighbour scan that finds less than a page within the radius.
	boundingBoxSQL = "p.location <@ (SELECT cube_enlarge(earth_point(@lat, @lng), @radius, 3))"
	// firstPageSQL follows an order that an index gives. An outer query then sorts the ties.
	firstPageSQL = " FETCH FIRST (@row_limit::integer) ROWS WITH TIES"
)

// conditions is an immutable WHERE clause. Searches are assembled here and not in sqlc, because each set of
// filters needs its own plan. SQL fragments are constants; every value travels in args.
type conditions struct {
	predicates []string
	args       pgx.NamedArgs
}

func (c conditions) addPredicate(predicate string, args pgx.NamedArgs) conditions {
	return conditions{predicates: append(slices.Clip(c.predicates), predicate), args: lo.Assign(c.args, args)}
}

func (c conditions) addArgs(args pgx.NamedArgs) conditions {
	return conditions{predicates: c.predicates, args: lo.Assign(c.args, args)}
}

func (c conditions) formatWhere() string {
	return " WHERE " + strings.Join(c.predicates, " AND ")
}

// isolateSubquery makes PostgreSQL plan selectSQL on its own, which fixes the index that it uses and the join order.
func isolateSubquery(selectSQL string) string {
	return "(" + selectSQL + " OFFSET 0)"
}

// asRowFilter makes PostgreSQL test predicate on each row, and keeps it out of the choice of indexes and joins.
func asRowFilter(predicate string) string {
	return "coalesce(" + predicate + ", false)"
}

// orderByDistance returns the first rows of selectSQL within the radius, ordered by distance and then tieBreakers.
// The inner query orders by distance alone and has no radius, so that the nearest-neighbour scan stops after one page.
func orderByDistance(selectSQL, tieBreakers string) string {
	return "SELECT * FROM (" + selectSQL + " ORDER BY distance" + firstPageSQL + ") AS nearest" +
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

// countRows counts the rows of fromSQL, and stops at maxCount.
func countRows(ctx context.Context, database *postgres.DB, fromSQL string, args pgx.NamedArgs, maxCount int) (int, error) {
	var rowCount int
	statement := "SELECT count(*) FROM (SELECT" + fromSQL + " LIMIT " + strconv.Itoa(maxCount) + ") AS counted"
	err := database.Pool.QueryRow(ctx, statement, args).Scan(&rowCount)
	return rowCount, err
}
