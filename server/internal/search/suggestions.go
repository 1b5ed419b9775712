package search

import (
	"context"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/searchtext"
)

const (
	maxSuggestionCount = 5
	// maxSuggestionLength is the limit of the q parameter, which a chosen suggestion becomes.
	maxSuggestionLength = 100
	minKeywordLength    = 4
	lettersPerEdit      = 3
)

// strengthSuffix matches from the first number or bracket that follows a name: " 40mg tablet".
var strengthSuffix = regexp.MustCompile(`(?s)[\s,–-]+[\d(].*`)

// suggestNames returns names that resemble text, unless a verified seller of category lists one of matchedNameIDs:
// a correctly spelled drug that is only sold out or far away must not lead to a different drug.
func (s *Service) suggestNames(ctx context.Context, text string, category api.Category, matchedNameIDs []int64) ([]string, error) {
	text = searchtext.Normalize(text)
	keyword, hasKeyword := lo.Find(strings.Fields(text), isKeyword)
	if !hasKeyword {
		return []string{}, nil
	}
	if len(matchedNameIDs) > 0 {
		isListed, err := s.DB.HasSearchListedItem(ctx, db.HasSearchListedItemParams{NameIds: matchedNameIDs, Category: category})
		if err != nil || isListed {
			return []string{}, err
		}
	}
	rows, err := s.DB.ListSearchSimilarItems(ctx, db.ListSearchSimilarItemsParams{
		Text: removeStrength(text), Category: category,
		Keyword: keyword, MaxEditCount: utf8.RuneCountInString(keyword) / lettersPerEdit,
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

// isKeyword reports whether a normalized word can be a drug's name, and not a strength or a unit.
func isKeyword(word string) bool {
	length := utf8.RuneCountInString(word)
	return length >= minKeywordLength && length <= maxSuggestionLength && !searchtext.HasDigit(word)
}
