package search

import (
	"context"
	"regexp"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/searchtext"
)

const (
	maxSuggestionCount = 5
	// maxSuggestionLength is the limit of the q parameter, which a chosen suggestion becomes.
	maxSuggestionLength = 100
)

// strengthSuffix matches from the first number or bracket that follows a name: " 40mg tablet".
var strengthSuffix = regexp.MustCompile(`(?s)[\s,–-]+[\d(].*`)

// suggestNames returns names that resemble text, unless a verified seller of category lists one of matchedNameIDs:
// a correctly spelled drug that is only sold out or far away must not lead to a different drug.
func (s *Service) suggestNames(ctx context.Context, text string, category api.Category, matchedNameIDs []int64) ([]string, error) {
	if len(matchedNameIDs) > 0 {
		isListed, err := s.DB.HasSearchListedItem(ctx, db.HasSearchListedItemParams{NameIds: matchedNameIDs, Category: category})
		if err != nil || isListed {
			return []string{}, err
		}
	}
	rows, err := s.DB.ListSearchSimilarItems(ctx, db.ListSearchSimilarItemsParams{
		Text: removeStrength(searchtext.Normalize(text)), Category: category,
	})
	names := lo.Map(rows, func(row db.ListSearchSimilarItemsRow, _ int) string {
		name := lo.Ternary(row.MatchesGenericName, row.GenericName, row.Name)
		return lo.Substring(removeStrength(name), 0, maxSuggestionLength)
	})
	return lo.Slice(lo.UniqBy(names, searchtext.Normalize), 0, maxSuggestionCount), err
}

func removeStrength(name string) string {
	return strengthSuffix.ReplaceAllString(name, "")
}
