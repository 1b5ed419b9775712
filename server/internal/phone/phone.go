// Package phone normalizes phone numbers.
package phone

import (
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"wanza.et/server/internal/apperror"
)

const defaultRegion = "ET"

// Normalize returns input in E.164, or an invalid_phone error for the request field named field.
func Normalize(field, input string) (string, error) {
	number, err := phonenumbers.Parse(strings.Map(dropFormatCharacter, input), defaultRegion)
	// libphonenumber reads letters as keypad digits, which would turn a typing error into another person's number.
	hasLetters := strings.ContainsFunc(input, unicode.IsLetter)
	if err != nil || hasLetters || !phonenumbers.IsValidNumber(number) {
		return "", apperror.Invalid("invalid_phone", field, "%s is not a valid phone number", field)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// dropFormatCharacter removes the invisible direction marks that a contacts app puts around a copied number.
func dropFormatCharacter(character rune) rune {
	if unicode.Is(unicode.Cf, character) {
		return -1
	}
	return character
}
