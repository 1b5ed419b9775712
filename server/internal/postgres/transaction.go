package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"wanza.et/server/internal/db"
)

const (
	maxTransactionAttempts = 3
	commitTimeout          = 30 * time.Second
)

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
		err := d.attemptTx(ctx, run)
		if !hasSQLState(err, pgerrcode.DeadlockDetected) || attempt == maxTransactionAttempts {
			return err
		}
	}
}

func (d *DB) attemptTx(ctx context.Context, run func(tx *Tx) error) error {
	connection, err := d.Pool.Begin(ctx)
	if err != nil {
		return err
	}
	defer func() { _ = connection.Rollback(ctx) }() // It does nothing after a commit, and closes the connection on failure.
	tx := &Tx{Queries: d.WithTx(connection), Conn: connection}
	if err := run(tx); err != nil {
		return err
	}
	// pgx reports a cancelled COMMIT as an error even when it succeeded, which would skip the callbacks.
	commitContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), commitTimeout)
	defer cancel()
	if err := connection.Commit(commitContext); err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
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
