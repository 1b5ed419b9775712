// Package phone normalizes phone numbers.
package phone

import (
	"github.com/nyaruka/phonenumbers"

	"wanza.et/server/internal/apperror"
)

const defaultRegion = "ET"

// Normalize returns input in E.164, or an invalid_phone error for the request field named field.
func Normalize(field, input string) (string, error) {
	number, err := phonenumbers.Parse(input, defaultRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", apperror.Invalid("invalid_phone", field, "%s is not a valid phone number", field)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
