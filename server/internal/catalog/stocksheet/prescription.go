package stocksheet

import (
	"regexp"
	"slices"
	"strings"

	"wanza.et/server/api"
)

var (
	// "X" is in neither list, because it marks a yes in some sheets and a no in others.
	yesWords = []string{"yes", "y", "true", "t", "1", "✓", "✔", "√", "አዎ", "አዎን", "eeyyee", "eeyyeen"}
	noWords  = []string{"no", "n", "false", "f", "0", "አይ", "አይደለም", "የለም", "lakki", "miti"}

	prescriptionLabels   = []string{"rx", "rx only", "pom", "prescription", "prescription only", "required", "ያስፈልጋል"}
	overTheCounterLabels = []string{"otc", "over the counter", "non prescription", "not required", "አያስፈልግም"}

	overTheCounterHeaderPattern = regexp.MustCompile(`\b(otc|over the counter|(no|non|without( a)?) ?(prescription|rx)|(prescription|rx) (free|not)|ajaja( \w+)? malee)\b|ያለ.*ማዘዣ`)
	prescriptionHeaderPattern   = regexp.MustCompile(`\b(prescription|rx|pom|ajaja)\b|ማዘዣ`)
)

// prescriptionWords are the cells that a column may hold for each value of prescriptionOnly.
type prescriptionWords struct {
	prescriptionOnly []string
	overTheCounter   []string
}

// selectPrescriptionWords reads yes and no as answers to header: under "OTC", a no means prescription-only.
// Under "Rx/OTC" they answer nothing.
func selectPrescriptionWords(header string) prescriptionWords {
	text := strings.ReplaceAll(normalizeHeader(header), normalizeHeader("yes/no"), "")
	namesOverTheCounter := overTheCounterHeaderPattern.MatchString(text)
	namesPrescription := prescriptionHeaderPattern.MatchString(overTheCounterHeaderPattern.ReplaceAllString(text, ""))
	switch {
	case namesOverTheCounter && namesPrescription:
		return prescriptionWords{prescriptionLabels, overTheCounterLabels}
	case namesOverTheCounter:
		return prescriptionWords{slices.Concat(prescriptionLabels, noWords), slices.Concat(overTheCounterLabels, yesWords)}
	default:
		return prescriptionWords{slices.Concat(prescriptionLabels, yesWords), slices.Concat(overTheCounterLabels, noWords)}
	}
}

// parseCell returns nil for a blank cell or a dash.
func (words prescriptionWords) parseCell(cell string) (*bool, *rejection) {
	switch word := strings.Trim(strings.ReplaceAll(strings.ToLower(cell), "-", " "), " .።"); {
	case word == "":
		return nil, nil
	case slices.Contains(words.prescriptionOnly, word):
		return new(true), nil
	case slices.Contains(words.overTheCounter, word):
		return new(false), nil
	default:
		return nil, &rejection{cause: api.ImportRejectionPrescriptionInvalid, cell: cell}
	}
}
