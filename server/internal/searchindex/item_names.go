package searchindex

import (
	"context"
	"fmt"
	"strings"

	"wanza.et/server/internal/db"
	"wanza.et/server/internal/searchtext"
)

// maxNormalizedNameBytes keeps a word within the 2 KB of a tsvector, and two names within the 2.7 KB of a B-tree entry.
const maxNormalizedNameBytes = 1200

// ItemName is a catalog item's names as its provider wrote them.
type ItemName struct {
	Name        string
	GenericName string
}

// ResolveItemNames returns the catalog_items.name_id of each of names, in order, and adds the new ones to the dictionary.
func ResolveItemNames(ctx context.Context, q *db.Queries, names []ItemName) ([]int64, error) {
	var normalized db.InsertSearchIndexItemNamesParams
	for _, name := range names {
		normalized.Names = append(normalized.Names, normalizeItemName(name.Name))
		normalized.GenericNames = append(normalized.GenericNames, normalizeItemName(name.GenericName))
	}
	if err := q.InsertSearchIndexItemNames(ctx, normalized); err != nil {
		return nil, fmt.Errorf("insert %d item names: %w", len(names), err)
	}
	// A second statement also sees the names that a concurrent transaction inserted first.
	return q.ListSearchIndexItemNameIDs(ctx, db.ListSearchIndexItemNameIDsParams(normalized))
}

// normalizeItemName truncates its result, since one character can decompose into many.
func normalizeItemName(name string) string {
	normalized := searchtext.Normalize(name)
	return strings.ToValidUTF8(normalized[:min(len(normalized), maxNormalizedNameBytes)], "")
}
