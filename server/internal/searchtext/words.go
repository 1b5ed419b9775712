package searchtext

import (
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"
)

// maxWordLength keeps a word within the limits of tsvector and levenshtein.
const maxWordLength = 40

var strengthUnits = []string{"mg", "mcg", "g", "gm", "kg", "ml", "l", "iu", "pct"}

// HasDigit reports whether text has a digit. A normalized word that has one is a number.
func HasDigit(text string) bool {
	return strings.ContainsFunc(text, unicode.IsDigit)
}

// SplitNameWords returns the normalized words of text without the variation that Latin spellings of Ethiopian
// names have: doubled letters (Anbessa, Adaamaa) and q for k. It is not for drug names, which must match as typed.
func SplitNameWords(text string) []string {
	return lo.Map(strings.Fields(Normalize(text)), func(word string, _ int) string {
		characters := []rune(strings.ReplaceAll(word, "q", "k"))
		if !HasDigit(word) {
			characters = slices.Compact(characters)
		}
		return string(characters[:min(len(characters), maxWordLength)])
	})
}

// BuildItemPatterns returns the LIKE patterns that item_names.search_text must all match to be a result for query.
// A word matches by prefix. A number matches whole and with its unit, so that "500" does not find 5000 IU
// and "5 mg" does not find 125 mg/5 ml.
func BuildItemPatterns(query string) []string {
	words := strings.Fields(Normalize(query))
	patterns := make([]string, 0, len(words))
	for index := 0; index < len(words); index++ {
		prefix := words[index]
		if HasDigit(prefix) {
			prefix += " "
			if index+1 < len(words) && slices.Contains(strengthUnits, words[index+1]) {
				index++
				prefix += words[index]
			}
		}
		patterns = append(patterns, "% "+prefix+"%")
	}
	return patterns
}
