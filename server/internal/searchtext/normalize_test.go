package searchtext_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/internal/searchtext"
)

func TestNormalize(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ text, expected string }{
		"lowers case and trims":              {"  ZEWDITU   Memorial ", "zewditu memorial"},
		"drops apostrophes":                  {"Mek'ele Mek’ele Mek´ele", "mekele mekele mekele"},
		"drops accents":                      {"Paracétamol", "paracetamol"},
		"drops invisible characters":         {"insu\u200blin", "insulin"},
		"splits at punctuation":              {"co-trimoxazole/ሰላም፣ጤና", "co trimoxazole selam tena"},
		"transliterates Ethiopic":            {"ዘውዲቱ ሆስፒታል", "zewditu hospital"},
		"separates a number from its unit":   {"Amox500mg", "amox 500 mg"},
		"keeps a decimal point":              {"0.5mg.", "0.5 mg"},
		"reads a decimal comma":              {"2,5 ml 0,125 mg", "2.5 ml 0.125 mg"},
		"completes a leading decimal point":  {"Dexamethasone .5mg", "dexamethasone 0.5 mg"},
		"ends an abbreviation at its point":  {"Tab.5mg", "tab 5 mg"},
		"drops thousands separators":         {"1,200,000 IU", "1200000 iu"},
		"spells the micro and percent signs": {"50µg 5%", "50 mcg 5 pct"},
		"leaves nothing of bare punctuation": {`_ ' \ :* &`, ""},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, searchtext.Normalize(testCase.text))
		})
	}
}

func TestNormalize_MergesHomophones(t *testing.T) {
	t.Parallel()
	for _, spellings := range [][]string{
		{"መድኃኒት", "መድሃኒት", "መድሀኒት", "መድሐኒት"},
		{"ሥላሴ", "ስላሴ"},
		{"ዓይን", "ዐይን", "አይን", "ኣይን"},
		{"ፀሐይ", "ጸሀይ"},
	} {
		for _, spelling := range spellings[1:] {
			assert.Equal(t, searchtext.Normalize(spellings[0]), searchtext.Normalize(spelling), spelling)
		}
	}
}

func addSeedTexts(f *testing.F) {
	f.Helper()
	for _, text := range []string{"", "Amox 500mg/5ml", "መድኃኒት ቤት", "100% _ '", "1,000.5,25 .5", "\x00\xff", "\xf4ė", "İǅ½ﷺ한"} {
		f.Add(text)
	}
}

func FuzzNormalize_ReturnsOnlyWordsAndNumbers(f *testing.F) {
	addSeedTexts(f)
	const word = `(\pL+|\p{Nd}+(\.\p{Nd}+)*)`
	expectedShape := regexp.MustCompile(`^(` + word + `( ` + word + `)*)?$`)
	f.Fuzz(func(t *testing.T, text string) {
		assert.Regexp(t, expectedShape, searchtext.Normalize(text))
	})
}

func FuzzNormalize_IsIdempotent(f *testing.F) {
	addSeedTexts(f)
	f.Fuzz(func(t *testing.T, text string) {
		normalized := searchtext.Normalize(text)
		assert.Equal(t, normalized, searchtext.Normalize(normalized))
	})
}
