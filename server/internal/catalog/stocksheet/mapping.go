package stocksheet

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"wanza.et/server/api"
)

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
	{fieldPrescription, 0, regexp.MustCompile(`^(prescription|rx) (type|status|category)$`)},
	// What the provider paid, former prices, sums over a row and other currencies are never proposed as the price.
	{fieldNone, 0, regexp.MustCompile(`\b(cost|buy(ing)?|bought|invoice|value|discount|profit|usd|dollars?|eur|bittaa|gatii waliigalaa)\b|መግዣ|ግ[ዢዥ]|ጠቅላላ ዋጋ`)},
	{fieldNone, 0, regexp.MustCompile(`\b((purchas\w*|total|old|previous) (unit |selling |sales? |retail )?(price|amount)|price (purchas\w*|total))\b|ጠቅላላ የ?(መሸጫ|ሽያጭ)`)},
	// Nor are stock movements and thresholds proposed as the stock.
	{fieldNone, 0, regexp.MustCompile(`\b(reorder|min(imum)?|max(imum)?|sold|sales (qty|quantity)|issued?|dispensed|consumed|order(ed)?|damaged|returned|loss|out|gurgurame)\b|የተሸጠ|ወጪ`)},
	{fieldNone, 0, regexp.MustCompile(`\b(id|code|date|expir\w*|batch|supplier|manufacturer|category|type|status|(item|stock) (no|number)|guyyaa|koodii)\b|አቅራቢ|ኮድ`)},
	{fieldNone, 0, regexp.MustCompile(`\b((prescription|rx) (no|number|count|qty|quantity)|of (prescription|rx))\b|ማዘዣ ቁጥር`)},
	{fieldPrice, 2, regexp.MustCompile(`\bwholesale (unit |selling )?price\b|\bwholesale$|^(rate|mrp)$`)},
	{fieldPrice, 0, regexp.MustCompile(`\b((sell(ing)?|retail|sales?) (unit )?(price|rate)|(price|rate) (sell(ing)?|retail|sales?)|gurgurtaa)\b|^(selling|retail)( (birr|etb|br))?$|መሸጫ|ሽያጭ ዋጋ`)},
	{fieldPrice, 1, regexp.MustCompile(`prices?\b|\bgatii\b|ዋጋ`)},
	{fieldPrice, 3, regexp.MustCompile(`^(unit |rate )?(in )?(birr|etb|br|qarshii|በ?ብር)( per \S+)?$`)},
	{fieldNone, 0, regexp.MustCompile(`\b(birr|etb|br|qarshii)\b|ብር$`)},
	{fieldPrescription, 0, prescriptionHeaderPattern},
	{fieldPrescription, 1, overTheCounterHeaderPattern},
	{fieldPackSize, 0, regexp.MustCompile(`\b(pack\w* ?size|per (pack|box|carton|strip)|paakeetii)\b|^pack(ing|age|aging)?$|ጥቅል|እሽግ|ፓኬት`)},
	{fieldGenericName, 0, regexp.MustCompile(`\b(generic\w*|inn|ingredients?|saayinsii|maqaa waliigalaa)\b|ሳይንሳዊ|[ጄጀ][ኔነ]ሪክ`)},
	{fieldBrand, 0, regexp.MustCompile(`\b(brand|trade|daldalaa)\b|ንግድ ስም|ብራንድ`)},
	{fieldName, 0, regexp.MustCompile(`^((item|product|drug|medicine|service) ?)?name$`)},
	{fieldName, 1, regexp.MustCompile(`\b(name|maqaa)\b|[ስሥ]ም$`)},
	{fieldDosageForm, 0, regexp.MustCompile(`\b(form|formulation|bifa)\b|አዘገጃጀት|ቅር[ጽፅ]`)},
	{fieldStrength, 0, regexp.MustCompile(`\b(strength|dose|dosage|cimina|doozii)\b|ጥንካሬ|ዶዝ`)},
	{fieldStock, 0, regexp.MustCompile(`\b(on hand|soh|closing|ending|current|remaining|haftee)\b|^balance$|ቀሪ`)},
	{fieldStock, 3, regexp.MustCompile(`\b(opening|beginning|initial|previous|purchased|received|amount|hanga)\b|(qty|quantity|stock) in$|መጠን|ገቢ`)},
	{fieldStock, 0, regexp.MustCompile(`\b(available (qty|quantity|stock)|(qty|quantity|stock) (available|balance|left))\b`)},
	{fieldStock, 2, regexp.MustCompile(`\b(available|count)\b`)},
	{fieldStock, 1, regexp.MustCompile(`\b(stock|qty|quantity|balance|kuusaa|baay ?y?ina)\b|ብዛት|ክምችት`)},
	{fieldUnit, 0, regexp.MustCompile(`\b(units?|uom|safartuu)\b|መለኪያ|[አዐ][ሃሀ]ድ`)},
	{fieldName, 2, regexp.MustCompile(`\b(items?|products?|drugs?|medicines?|medications?|services?|qoricha|dawaa|meeshaa)\b|መድ[ኃሃሀሐኀ]ኒት|[ዕእ]ቃ`)},
	{fieldName, 3, regexp.MustCompile(`\b(description|particulars|ibsa)\b|ዝርዝር|መግለጫ`)},
}

var (
	camelCaseBoundary    = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
	headerSymbolReplacer = strings.NewReplacer("/", " per ", "$", " usd ", "€", " eur ", "#", " no ")
)

// normalizeHeader returns the lower-case words of header, separated by single spaces.
func normalizeHeader(header string) string {
	separated := camelCaseBoundary.ReplaceAllString(headerSymbolReplacer.Replace(lo.Ellipsis(header, maxExcerptLength)), "$1 $2")
	return strings.Join(strings.FieldsFunc(strings.ToLower(separated), func(character rune) bool { return !unicode.IsLetter(character) }), " ")
}

// classifyHeader returns the rule that matches header, or the zero rule, whose field is fieldNone.
func classifyHeader(header string) headerRule {
	text := normalizeHeader(header)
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
