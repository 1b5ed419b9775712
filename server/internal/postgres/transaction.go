package postgres

import (
	"context"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"wanza.et/server/internal/db"
)

const maxTransactionAttempts = 3

// Tx runs the generated queries inside one transaction.
type Tx struct {
	*db.Queries
	// Conn is for statements that sqlc cannot parse.
	Conn        pgx.Tx
	afterCommit []func()
}

// AfterCommit runs callback once the transaction has committed, and never after a rollback.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// RunInTx commits when run returns nil and rolls back otherwise. It repeats run after a deadlock,
// so run must leave all effects outside PostgreSQL to AfterCommit.
func (d *DB) RunInTx(ctx context.Context, run func(tx *Tx) error) error {
	for attempt := 1; ; attempt++ {
		var tx Tx
		err := pgx.BeginFunc(ctx, d.Pool, func(connection pgx.Tx) error {
			tx = Tx{Queries: d.WithTx(connection), Conn: connection}
			return run(&tx)
		})
		if hasSQLState(err, pgerrcode.DeadlockDetected) && attempt < maxTransactionAttempts {
			continue
		}
		if err != nil {
			return err
		}
		for _, callback := range tx.afterCommit {
			callback()
		}
		return nil
	}
}

// QueryInTx is RunInTx for a function that has a result.
func QueryInTx[T any](ctx context.Context, database *DB, run func(tx *Tx) (T, error)) (T, error) {
	var result T
	err := database.RunInTx(ctx, func(tx *Tx) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}
