package searchtext

import (
	"slices"
	"strings"

	"github.com/samber/lo"
)

var (
	// genericCityWords do not tell one city from another: "Adama city" is Adama.
	genericCityWords = SplitNameWords("city town sub subcity ክፍለ ከተማ magaalaa Ethiopia ኢትዮጵያ")
	cityKeysByAlias  = indexCityAliases()
)

// ResolveCityKey returns one key for all names of a city. In "Piassa, Addis Ababa" the last known part decides.
// An unknown city is its own key, so it still matches other spellings that normalize alike.
func ResolveCityKey(city string) string {
	parts := strings.FieldsFunc(city, func(character rune) bool { return strings.ContainsRune(",፣/()", character) })
	for _, part := range slices.Backward(parts) {
		if key, isKnown := cityKeysByAlias[compactCityName(part)]; isKnown {
			return key
		}
	}
	return compactCityName(city)
}

func compactCityName(name string) string {
	return strings.Join(lo.Without(SplitNameWords(name), genericCityWords...), "")
}

func indexCityAliases() map[string]string {
	keysByAlias := make(map[string]string)
	for _, names := range cityNames {
		for _, name := range names {
			keysByAlias[compactCityName(name)] = compactCityName(names[0])
		}
	}
	return keysByAlias
}
