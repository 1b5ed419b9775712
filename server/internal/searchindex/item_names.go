package searchindex

import (
	"context"
	"fmt"

	"wanza.et/server/internal/db"
	"wanza.et/server/internal/searchtext"
)

// ItemName is a catalog item's names as its provider wrote them.
type ItemName struct {
	Name        string
	GenericName string
}

// ResolveItemNames returns the catalog_items.name_id of each of names, in order, and adds the new ones to the dictionary.
func ResolveItemNames(ctx context.Context, q *db.Queries, names []ItemName) ([]int64, error) {
	var normalized db.InsertSearchIndexItemNamesParams
	for _, name := range names {
		normalized.Names = append(normalized.Names, searchtext.Normalize(name.Name))
		normalized.GenericNames = append(normalized.GenericNames, searchtext.Normalize(name.GenericName))
	}
	if err := q.InsertSearchIndexItemNames(ctx, normalized); err != nil {
		return nil, fmt.Errorf("insert %d item names: %w", len(names), err)
	}
	// A second statement also sees the names that a concurrent transaction inserted first.
	return q.ListSearchIndexItemNameIDs(ctx, db.ListSearchIndexItemNameIDsParams(normalized))
}
