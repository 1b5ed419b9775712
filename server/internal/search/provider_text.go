package search

import (
	"context"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/samber/lo"

	"wanza.et/server/internal/db"
	"wanza.et/server/internal/searchtext"
)

const (
	maxCompletionCount  = 16
	maxSimilarWordCount = 12
	minOneEditLength    = 4
	minTwoEditLength    = 6
)

// wordAlternatives holds, for each query word, the tsquery operands that satisfy it.
type wordAlternatives [][]string

func (a wordAlternatives) canMatch() bool {
	return len(a) > 0 && !slices.ContainsFunc(a, func(operands []string) bool { return len(operands) == 0 })
}

// formatQuery returns a tsquery that needs one operand of every word. Normalized words need no quoting.
func (a wordAlternatives) formatQuery() string {
	return strings.Join(lo.Map(a, func(operands []string, _ int) string {
		return "(" + strings.Join(operands, " | ") + ")"
	}), " & ")
}

// completeWords matches each of words by prefix. It lists the completions where they are few,
// because the nearest-neighbour index can only reject a row by a whole word.
func (s *Service) completeWords(ctx context.Context, words []string) (wordAlternatives, error) {
	completions, err := s.DB.ListSearchCompletions(ctx, db.ListSearchCompletionsParams{
		Words: words, MaxCharacter: string(unicode.MaxRune), WordLimit: maxCompletionCount + 1,
	})
	for index := range completions {
		if len(completions[index]) > maxCompletionCount {
			completions[index] = []string{words[index] + ":*"}
		}
	}
	return completions, err
}

// addSimilarWords extends completions with the words that a typo explains. It returns nil when there is none.
func (s *Service) addSimilarWords(ctx context.Context, words []string, completions wordAlternatives) (wordAlternatives, error) {
	similarWords, err := s.DB.ListSearchSimilarWords(ctx, db.ListSearchSimilarWordsParams{
		Words:         words,
		MaxEditCounts: lo.Map(words, func(word string, _ int) int { return getMaxEditCount(word) }),
		WordLimit:     maxSimilarWordCount,
	})
	if err != nil || len(lo.Flatten(similarWords)) == 0 {
		return nil, err
	}
	return lo.Map(similarWords, func(operands []string, index int) []string {
		return slices.Concat(completions[index], operands)
	}), nil
}

func getMaxEditCount(word string) int {
	switch length := utf8.RuneCountInString(word); {
	case searchtext.HasDigit(word) || length < minOneEditLength:
		return 0
	case length < minTwoEditLength:
		return 1
	default:
		return 2
	}
}
