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

// wordMatch holds the tsquery operands that satisfy one query word. At most ProviderCount providers have one of them.
type wordMatch struct {
	Operands      []string
	ProviderCount int
}

func (m wordMatch) isEmpty() bool {
	return len(m.Operands) == 0
}

// textMatch holds a wordMatch for each query word.
type textMatch []wordMatch

func (m textMatch) canMatch() bool {
	return len(m) > 0 && !slices.ContainsFunc(m, wordMatch.isEmpty)
}

// formatQuery returns a tsquery that needs one operand of every word. Normalized words need no quoting.
func (m textMatch) formatQuery() string {
	return strings.Join(lo.Map(m, func(word wordMatch, _ int) string {
		return "(" + strings.Join(word.Operands, " | ") + ")"
	}), " & ")
}

// completeWords matches each of words by prefix. It lists the completions where they are few,
// because GIN reads every match of a prefix, but can skip through those of a whole word.
func (s *Service) completeWords(ctx context.Context, words []string) (textMatch, error) {
	rows, err := s.DB.ListSearchCompletions(ctx, db.ListSearchCompletionsParams{
		Words: words, MaxCharacter: string(unicode.MaxRune), WordLimit: maxCompletionCount + 1,
	})
	return lo.Map(rows, func(row db.ListSearchCompletionsRow, index int) wordMatch {
		if len(row.Operands) > maxCompletionCount {
			row.Operands = []string{words[index] + ":*"}
		}
		return wordMatch(row)
	}), err
}

// addSimilarWords extends completions with the words that a typo explains. It returns nil when there is none.
func (s *Service) addSimilarWords(ctx context.Context, words []string, completions textMatch) (textMatch, error) {
	rows, err := s.DB.ListSearchSimilarWords(ctx, db.ListSearchSimilarWordsParams{
		Words:         words,
		MaxEditCounts: lo.Map(words, func(word string, _ int) int { return getMaxEditCount(word) }),
		WordLimit:     maxSimilarWordCount,
	})
	if err != nil || lo.EveryBy(rows, func(row db.ListSearchSimilarWordsRow) bool { return wordMatch(row).isEmpty() }) {
		return nil, err
	}
	return lo.Map(completions, func(exact wordMatch, index int) wordMatch {
		return wordMatch{slices.Concat(exact.Operands, rows[index].Operands), exact.ProviderCount + rows[index].ProviderCount}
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
