package upload

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeFileName(t *testing.T) {
	t.Parallel()
	cases := []struct{ name, input, expected string }{
		{"keeps Ethiopic letters", "የደም ውጤት.pdf", "የደም ውጤት.pdf"},
		{"replaces a wrong extension", "result.JPG", "result.pdf"},
		{"keeps a dot that starts no extension", "HbA1c 6.5", "HbA1c 6.5.pdf"},
		{"removes invalid UTF-8", "r\xe9sum\xe9.pdf", "rsum.pdf"},
		{"removes control characters", "a\x00b\n\u202ec.pdf", "abc.pdf"},
		{"removes path separators", `..\..\result.pdf`, "result.pdf"},
		{"names a file without a usable name", "\xff.pdf", "file.pdf"},
		{"truncates between letters", "a" + strings.Repeat("ው", 100), "a" + strings.Repeat("ው", 59) + ".pdf"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, normalizeFileName(testCase.input, typePDF))
		})
	}
}
