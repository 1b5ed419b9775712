package search

import (
	"context"
	"slices"
	"strings"

	"github.com/samber/lo"

	"wanza.et/server/internal/db"
	"wanza.et/server/internal/searchtext"
)

// minBrandPrefixLength keeps a prefix that starts hundreds of brands from listing all of their generic names.
const minBrandPrefixLength = 3

// nameMatch holds the item_names that a text selects.
type nameMatch = db.MatchSearchItemNamesRow

func (s *Service) matchItemNames(ctx context.Context, text string) (nameMatch, error) {
	patterns := searchtext.BuildItemPatterns(text)
	if len(patterns) == 0 {
		return nameMatch{}, nil
	}
	words := strings.Fields(searchtext.Normalize(text))
	longestWord := slices.MaxFunc(words, func(a, b string) int { return len(a) - len(b) })
	return s.DB.MatchSearchItemNames(ctx, db.MatchSearchItemNamesParams{
		Patterns:         patterns,
		IndexedWord:      longestWord + ":*",
		StrengthPatterns: lo.Filter(patterns, func(pattern string, _ int) bool { return searchtext.HasDigit(pattern) }),
		BrandPrefixes: lo.Filter(words, func(word string, _ int) bool {
			return len(word) >= minBrandPrefixLength && !searchtext.HasDigit(word)
		}),
	})
}
