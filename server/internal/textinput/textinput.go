// Package textinput cleans the text fields of a request.
package textinput

import (
	"strings"

	"github.com/samber/lo"

	"wanza.et/server/internal/apperror"
)

// Trim removes the whitespace around *value, in place. A nil value is an omitted field and stays nil.
func Trim(value *string) {
	if value != nil {
		*value = strings.TrimSpace(*value)
	}
}

// TrimOrEmpty returns *value without the whitespace around it, or "" for an omitted field.
func TrimOrEmpty(value *string) string {
	return strings.TrimSpace(lo.FromPtr(value))
}

// TrimRequired is Trim that reports a blank value of the request field named field.
func TrimRequired(field string, value *string) error {
	Trim(value)
	if value != nil && *value == "" {
		return apperror.Required(field)
	}
	return nil
}
