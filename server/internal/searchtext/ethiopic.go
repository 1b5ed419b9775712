package searchtext

const firstEthiopicSyllable = 'ሀ'

// consonants has one entry per row of the Unicode Ethiopic block. Homophone rows (ሀ ሐ ኀ, ሰ ሠ, አ ዐ, ጸ ፀ) share a value.
var consonants = [...]string{
	"h", "l", "h", "m", "s", "r", "s", "sh", // ሀ ለ ሐ መ ሠ ረ ሰ ሸ
	"k", "kw", "k", "kw", "b", "v", "t", "ch", // ቀ ቈ ቐ ቘ በ ቨ ተ ቸ
	"h", "hw", "n", "gn", "", "k", "kw", "h", // ኀ ኈ ነ ኘ አ ከ ኰ ኸ
	"hw", "w", "", "z", "zh", "y", "d", "d", // ዀ ወ ዐ ዘ ዠ የ ደ ዸ
	"j", "g", "gw", "ng", "t", "ch", "p", "ts", // ጀ ገ ጐ ጘ ጠ ጨ ጰ ጸ
	"ts", "f", "p", // ፀ ፈ ፐ
}

// vowels has one entry per column of a row. The sixth order is a bare consonant.
var vowels = [...]string{"e", "u", "i", "a", "e", "", "o", "wa"}

func isEthiopicSyllable(character rune) bool {
	return character >= firstEthiopicSyllable && int(character-firstEthiopicSyllable) < len(consonants)*len(vowels)
}

func transliterateSyllable(syllable rune) string {
	offset := int(syllable - firstEthiopicSyllable)
	consonant, vowelIndex := consonants[offset/len(vowels)], offset%len(vowels)
	switch {
	case vowelIndex == 0 && (consonant == "h" || consonant == ""):
		// ሀ sounds as ሃ, and አ as ኣ.
		return consonant + "a"
	case consonant == "" && vowels[vowelIndex] == "":
		return "e"
	default:
		return consonant + vowels[vowelIndex]
	}
}
