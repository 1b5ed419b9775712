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
type nameMatch struct {
	// directIDs match every word of the text.
	directIDs []int64
	// alternativeIDs share their generic name with a brand in directIDs, and have the strength that the text names.
	alternativeIDs []int64
}

func (s *Service) matchItemNames(ctx context.Context, text string) (nameMatch, error) {
	patterns := searchtext.BuildItemPatterns(text)
	if len(patterns) == 0 {
		return nameMatch{}, nil
	}
	names, err := s.DB.ListSearchItemNames(ctx, db.ListSearchItemNamesParams{
		IndexedPattern: slices.MaxFunc(patterns, func(a, b string) int { return len(a) - len(b) }),
		Patterns:       patterns,
	})
	if err != nil {
		return nameMatch{}, err
	}
	var match nameMatch
	var genericNames []string
	words := strings.Fields(searchtext.Normalize(text))
	for _, name := range names {
		match.directIDs = append(match.directIDs, name.ID)
		if isBrandMatch(words, name) {
			genericNames = append(genericNames, name.NormalizedGenericName)
		}
	}
	if len(genericNames) == 0 {
		return match, nil
	}
	sameGenericIDs, err := s.DB.ListSearchAlternativeNameIDs(ctx, db.ListSearchAlternativeNameIDsParams{
		GenericNames: lo.Uniq(genericNames),
		Patterns:     lo.Filter(patterns, func(pattern string, _ int) bool { return searchtext.HasDigit(pattern) }),
	})
	match.alternativeIDs = lo.Without(sameGenericIDs, match.directIDs...)
	return match, err
}

// isBrandMatch reports whether one of words starts the item's name and no word of its generic name.
func isBrandMatch(words []string, name db.ListSearchItemNamesRow) bool {
	return name.NormalizedGenericName != "" && slices.ContainsFunc(words, func(word string) bool {
		return len(word) >= minBrandPrefixLength && !searchtext.HasDigit(word) && strings.HasPrefix(name.NormalizedName, word) &&
			!strings.Contains(" "+name.NormalizedGenericName, " "+word)
	})
}
