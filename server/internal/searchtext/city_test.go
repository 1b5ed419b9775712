package searchtext

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestResolveCityKey_MergesTheNamesOfOneCity(t *testing.T) {
	t.Parallel()
	for _, names := range [][]string{
		{"Mek'ele", "Mek’ele", "mekelle", "መቐለ", "Maqalee"},
		{"Adama", "Nazret", "Nazrēt", "ናዝሬት", "Adama City", "Adama (Nazreth)"},
		{"Addis Ababa", "አዲስ አበባ", "Finfinnee", "addisababa", "Piassa, Addis Ababa", "Bole", "A.A"},
		{"Durame", " DURAMEE ", "Durame town", "Durame, Ethiopia"},
	} {
		for _, name := range names[1:] {
			assert.Equal(t, ResolveCityKey(names[0]), ResolveCityKey(name), name)
		}
	}
}

func TestResolveCityKey_GivesNoAliasToTwoCities(t *testing.T) {
	t.Parallel()
	for _, names := range cityNames {
		for _, name := range names {
			assert.Equal(t, compactCityName(names[0]), ResolveCityKey(name), name)
		}
	}
}
