package postgres_test

import (
	"errors"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/postgres"
)

func TestRunInTx_SkipsCallbacksAfterARollback(t *testing.T) {
	t.Parallel()
	failure, hasRunCallback := errors.New("stock is too low"), false

	err := apitest.NewServer(t).DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		tx.AfterCommit(func() { hasRunCallback = true })
		return failure
	})

	require.ErrorIs(t, err, failure)
	assert.False(t, hasRunCallback)
}

func TestRunInTx_CommitsEachSideOfADeadlockOnce(t *testing.T) {
	t.Parallel()
	const lockStatement = "SELECT pg_advisory_xact_lock($1)"
	database := apitest.NewServer(t).DB
	var commitCount atomic.Int64
	var firstLocks sync.WaitGroup
	firstLocks.Add(2)
	lockInOrder := func(firstKey, secondKey int) error {
		waitForFirstLocks := sync.OnceFunc(func() { firstLocks.Done(); firstLocks.Wait() })
		return database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
			tx.AfterCommit(func() { commitCount.Add(1) })
			_, firstErr := tx.Conn.Exec(t.Context(), lockStatement, firstKey)
			waitForFirstLocks()
			_, secondErr := tx.Conn.Exec(t.Context(), lockStatement, secondKey)
			return errors.Join(firstErr, secondErr)
		})
	}

	var transactions errgroup.Group
	transactions.Go(func() error { return lockInOrder(1, 2) })
	transactions.Go(func() error { return lockInOrder(2, 1) })

	require.NoError(t, transactions.Wait())
	assert.EqualValues(t, 2, commitCount.Load())
}
