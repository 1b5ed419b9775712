// Package searchtext reduces stored text and queries to one comparable form.
package searchtext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// ignoredCharacters are apostrophes and invisible characters, which do not end a word.
const ignoredCharacters = "'’‘`ʼʻʾʿ′\u00ad\u200b\u200c\u200d\ufeff"

// symbolReplacer runs before decomposition, which would turn ´ into a space and ™ into letters.
var symbolReplacer = strings.NewReplacer("%", " pct ", "´", "", "™", " ")

// Normalize returns text as lower-case words that single spaces separate. Ethiopic letters become Latin, with
// homophones merged; accents and apostrophes are dropped; a number is a word of its own ("500mg" is "500 mg").
// The result holds only letters, digits, decimal points and spaces, so it contains no LIKE or tsquery syntax.
func Normalize(text string) string {
	characters := foldCharacters(text)
	var result strings.Builder
	var previous rune
	for index, character := range characters {
		switch {
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			if isLetterDigitBoundary(previous, character) {
				result.WriteByte(' ')
			}
			result.WriteRune(character)
		case character == '.' && (index == 0 || previous == ' ') && isDigitAt(characters, index+1):
			result.WriteString("0.")
		case !isNumberSeparator(characters, index):
			result.WriteByte(' ')
		case !isThousandsSeparator(characters, index):
			result.WriteByte('.')
		}
		previous = character
	}
	return norm.NFC.String(strings.Join(strings.Fields(result.String()), " "))
}

func foldCharacters(text string) []rune {
	// norm leaves the text after a truncated UTF-8 sequence as it is.
	text = strings.ToValidUTF8(text, " ")
	var folded strings.Builder
	for _, character := range strings.ToLower(norm.NFKD.String(symbolReplacer.Replace(text))) {
		switch {
		case unicode.IsMark(character) || strings.ContainsRune(ignoredCharacters, character):
		case character == 'μ':
			folded.WriteString("mc")
		case isEthiopicSyllable(character):
			folded.WriteString(transliterateSyllable(character))
		default:
			folded.WriteRune(character)
		}
	}
	return []rune(folded.String())
}

func isLetterDigitBoundary(left, right rune) bool {
	return unicode.IsLetter(left) && unicode.IsDigit(right) || unicode.IsDigit(left) && unicode.IsLetter(right)
}

func isDigitAt(characters []rune, index int) bool {
	return index >= 0 && index < len(characters) && unicode.IsDigit(characters[index])
}

// isNumberSeparator reports whether characters[index] is a point or a comma between two digits.
func isNumberSeparator(characters []rune, index int) bool {
	return (characters[index] == '.' || characters[index] == ',') &&
		isDigitAt(characters, index-1) && isDigitAt(characters, index+1)
}

// isThousandsSeparator tells the comma of "5,000" from the decimal commas of "2,5" and "0,125".
func isThousandsSeparator(characters []rune, index int) bool {
	precedesThreeDigits := isDigitAt(characters, index+2) && isDigitAt(characters, index+3) && !isDigitAt(characters, index+4)
	followsZero := characters[index-1] == '0' && !isDigitAt(characters, index-2)
	return characters[index] == ',' && precedesThreeDigits && !followsZero
}
