package searchtext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/internal/searchtext"
)

func TestSplitNameWords_MergesLatinSpellings(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"tikur", "anbesa"}, searchtext.SplitNameWords("Tiqur Anbessaa"))
}

func TestSplitNameWords_KeepsRepeatedDigits(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"kenema", "11"}, searchtext.SplitNameWords("Kenema 11"))
}

func TestBuildItemPatterns_JoinsANumberWithItsUnit(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"% amox%", "% 500 mg%", "% 10 %", "% caps%"}, searchtext.BuildItemPatterns("Amox 500mg 10 caps"))
}
