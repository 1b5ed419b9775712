package searchindex_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/searchindex"
)

func TestRefreshProvider_CountsTheProvidersOfEachWordInUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateProvider(api.CategoryClinic, apitest.WithName("Zeta Zuri"))
	renamed := server.CreateProvider(api.CategoryClinic, apitest.WithName("Zeta Zoma"))
	server.ExecSQL("UPDATE providers SET name = 'Zuri' WHERE id = $1", renamed.ProviderID)

	require.NoError(t, searchindex.RefreshProvider(t.Context(), server.DB.Queries, renamed.ProviderID))

	rows, _ := server.DB.Pool.Query(t.Context(), // CollectRows returns the error.
		"SELECT word || ' ' || provider_count FROM search_vocabulary WHERE word IN ('zeta', 'zoma', 'zuri') ORDER BY word")
	wordCounts, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	assert.Equal(t, []string{"zeta 1", "zuri 2"}, wordCounts)
}
