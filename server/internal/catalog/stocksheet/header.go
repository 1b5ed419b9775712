package stocksheet

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"wanza.et/server/api"
)

// minKnownFieldCount keeps a title such as "Price list" from passing as the header.
const minKnownFieldCount = 2

// field is what a column holds.
type field int

const (
	fieldNone field = iota
	fieldName
	fieldBrand
	fieldGenericName
	fieldStrength
	fieldDosageForm
	fieldPackSize
	fieldUnit
	fieldPrice
	fieldStock
	fieldPrescription
)

type headerRule struct {
	field field
	// rank orders the columns of one field; the lowest is proposed.
	rank    int
	pattern *regexp.Regexp
}

// headerRules match a header's lower-case words in English, Amharic and Afaan Oromo. The first match applies.
var headerRules = []headerRule{
	// What the provider paid, and sums over a row, are never proposed as the price.
	{fieldNone, 0, regexp.MustCompile(`\b(cost|buying|value|(purchased?|total) (unit |selling )?(price|amount)|bittaa|gatii waliigalaa)\b|መግዣ|ግ[ዢዥ]|ጠቅላላ ዋጋ`)},
	{fieldNone, 0, regexp.MustCompile(`\b(id|code|date|expir\w*|batch|supplier|manufacturer|category|type|status|reorder|min(imum)?|max(imum)?|sold|(item|stock) (no|number)|guyyaa|koodii)\b|አቅራቢ|ኮድ`)},
	{fieldPrescription, 0, regexp.MustCompile(`\b(prescription|rx|pom|ajaja)\b|ማዘዣ`)},
	{fieldPrice, 0, regexp.MustCompile(`\b(selling|retail|(sell|sales?) (price|rate)|gurgurtaa)\b|መሸጫ|ሽያጭ ዋጋ`)},
	{fieldPrice, 2, regexp.MustCompile(`\b(wholesale|old)( price)?$|^(rate|mrp)$`)},
	{fieldPrice, 1, regexp.MustCompile(`prices?\b|\bgatii\b|ዋጋ`)},
	{fieldPrice, 3, regexp.MustCompile(`\b(birr|etb|br|qarshii)\b|ብር$`)},
	{fieldPackSize, 0, regexp.MustCompile(`\b(pack\w* ?size|per pack|paakeetii)\b|^pack(ing|age|aging)?$|ጥቅል|እሽግ|ፓኬት`)},
	{fieldGenericName, 0, regexp.MustCompile(`\b(generic\w*|inn|ingredients?|saayinsii|maqaa waliigalaa)\b|ሳይንሳዊ|[ጄጀ][ኔነ]ሪክ`)},
	{fieldBrand, 0, regexp.MustCompile(`\b(brand|trade|daldalaa)\b|ንግድ ስም|ብራንድ`)},
	{fieldName, 0, regexp.MustCompile(`^((item|product|drug|medicine|service) ?)?name$`)},
	{fieldName, 1, regexp.MustCompile(`\b(name|maqaa)\b|[ስሥ]ም$`)},
	{fieldDosageForm, 0, regexp.MustCompile(`\b(form|formulation|bifa)\b|አዘገጃጀት|ቅር[ጽፅ]`)},
	{fieldStrength, 0, regexp.MustCompile(`\b(strength|dose|dosage|cimina|doozii)\b|ጥንካሬ|ዶዝ`)},
	{fieldStock, 0, regexp.MustCompile(`\b(on hand|soh|closing|ending|current|remaining|haftee)\b|^balance$|ቀሪ`)},
	{fieldStock, 2, regexp.MustCompile(`\b(opening|beginning|purchased|received|amount|available|count|hanga)\b|መጠን`)},
	{fieldStock, 1, regexp.MustCompile(`\b(stock|qty|quantity|balance|kuusaa|baay ?y?ina)\b|ብዛት|ክምችት`)},
	{fieldUnit, 0, regexp.MustCompile(`\b(units?|uom|safartuu)\b|መለኪያ|[አዐ][ሃሀ]ድ`)},
	{fieldName, 2, regexp.MustCompile(`\b(items?|products?|drugs?|medicines?|medications?|services?|qoricha|dawaa|meeshaa)\b|መድ[ኃሃሀሐኀ]ኒት|[ዕእ]ቃ`)},
	{fieldName, 3, regexp.MustCompile(`\b(description|particulars|ibsa)\b|ዝርዝር|መግለጫ`)},
}

var (
	camelCaseBoundary = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
	totalLabelPattern = regexp.MustCompile(`(?i)^((grand |sub[ -]?)?totals?|sum|ጠቅላላ|(ጠቅላላ )?ድምር|waliigala) ?[:፦]?$`)
)

// classifyHeader returns the rule that matches header, or the zero rule, whose field is fieldNone.
func classifyHeader(header string) headerRule {
	separated := camelCaseBoundary.ReplaceAllString(lo.Ellipsis(header, maxExcerptLength), "$1 $2")
	words := strings.FieldsFunc(strings.ToLower(separated), func(character rune) bool { return !unicode.IsLetter(character) })
	text := strings.Join(words, " ")
	rule, _ := lo.Find(headerRules, func(rule headerRule) bool { return rule.pattern.MatchString(text) })
	return rule
}

// findFieldColumns returns the index of the best column for each field that headers name.
func findFieldColumns(headers []string) map[field]*int {
	columns, ranks := map[field]*int{}, map[field]int{}
	for index, header := range headers {
		rule := classifyHeader(header)
		if rule.field != fieldNone && (columns[rule.field] == nil || rule.rank < ranks[rule.field]) {
			columns[rule.field], ranks[rule.field] = &index, rule.rank
		}
	}
	return columns
}

// findKnownHeader returns the row that names the most fields. fieldCount is 0 when no row names enough.
func findKnownHeader(rows []row) (headerIndex, fieldCount int) {
	for index, r := range lo.Slice(rows, 0, headerSearchRowCount) {
		if count := len(findFieldColumns(r.cells)); count >= minKnownFieldCount && count > fieldCount {
			headerIndex, fieldCount = index, count
		}
	}
	return headerIndex, fieldCount
}

// findHeaderIndex prefers a known header. Otherwise the first row of several cells is the header, unless it holds a number.
func findHeaderIndex(rows []row) (int, bool) {
	if headerIndex, fieldCount := findKnownHeader(rows); fieldCount > 0 {
		return headerIndex, true
	}
	index := slices.IndexFunc(lo.Slice(rows, 0, headerSearchRowCount), func(r row) bool { return len(lo.Compact(r.cells)) > 1 })
	return index, index >= 0 && !slices.ContainsFunc(rows[index].cells, isNumber)
}

func isTotalRow(r row) bool {
	return totalLabelPattern.MatchString(lo.CoalesceOrEmpty(r.cells...))
}

// ProposeMapping maps the columns whose headers it knows. Name is empty when none names the item.
func (s Sheet) ProposeMapping() api.ColumnMapping {
	columns := findFieldColumns(s.header.cells)
	nameColumns := lo.Compact([]*int{columns[fieldName], columns[fieldBrand]})
	if columns[fieldName] == nil {
		// A brand column often holds the maker, which does not identify a drug without the generic name.
		nameColumns = lo.Compact([]*int{columns[fieldBrand], columns[fieldGenericName]})
	}
	if len(nameColumns) > 0 {
		nameColumns = lo.Compact(append(nameColumns, columns[fieldStrength], columns[fieldDosageForm]))
	}
	return api.ColumnMapping{
		Name:             lo.FromSlicePtr(nameColumns),
		GenericName:      columns[fieldGenericName],
		PackSize:         columns[fieldPackSize],
		Unit:             columns[fieldUnit],
		Price:            columns[fieldPrice],
		Stock:            columns[fieldStock],
		PrescriptionOnly: columns[fieldPrescription],
	}
}
