package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/phone"
)

func TestNormalize_ReturnsE164(t *testing.T) {
	t.Parallel()
	expectedByInput := map[string]string{
		"0911234567":         "+251911234567",
		"911234567":          "+251911234567",
		"251911234567":       "+251911234567",
		"00251911234567":     "+251911234567",
		"+251 0911 23 45 67": "+251911234567",
		" 091-123-4567 ":     "+251911234567",
		"0711234567":         "+251711234567",
		"0801234567":         "+251801234567",
		"011 661 2345":       "+251116612345",
		"+1 202 555 0143":    "+12025550143",
		// A contacts app wraps a copied number in direction marks.
		"\u202a+251 91 123 4567\u202c": "+251911234567",
	}
	for input, expected := range expectedByInput {
		t.Run(input, func(t *testing.T) {
			t.Parallel()
			actual, err := phone.Normalize("phone", input)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestNormalize_NamesTheFieldOfAnInvalidNumber(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "phone", "091123456", "09112345678", "0611234567", "09112345OO", "09112ABCDE"} {
		t.Run(input, func(t *testing.T) {
			t.Parallel()
			_, err := phone.Normalize("contactPhone", input)

			assert.EqualError(t, err, "contactPhone is not a valid phone number")
		})
	}
}
