package searchindex_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/searchindex"
)

func TestResolveItemNames_SharesAnIDBetweenEqualNormalizedNames(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	nameIDs, err := searchindex.ResolveItemNames(t.Context(), server.DB.Queries, []searchindex.ItemName{
		{Name: "Zinc 20mg"}, {Name: "Aspirin"}, {Name: "ZINC 20 mg"},
	})

	require.NoError(t, err)
	require.Len(t, nameIDs, 3)
	assert.Equal(t, nameIDs[0], nameIDs[2])
	assert.NotEqual(t, nameIDs[0], nameIDs[1])
}
