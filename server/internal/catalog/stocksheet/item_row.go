package stocksheet

import (
	"cmp"
	"errors"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
)

// The limits of the API's CatalogItemInput.
const (
	maxNameLength  = 300
	maxLabelLength = 50
	maxStock       = 100_000_000
)

// untrackedStockText is the only cell that means null stock, so that a blank cell never does.
const untrackedStockText = "untracked"

var tokenPattern = regexp.MustCompile(`\pL+|\d+|\S`)

// itemRow is a row's values. A nil pointer or an empty text leaves the item's value unchanged.
type itemRow struct {
	number      int
	key         itemKey
	name        string
	genericName string
	packSize    string
	unit        string
	price       *decimal.Decimal
	// stock is nil both for untracked stock and without a stock column.
	stock            *int
	prescriptionOnly *bool
	rejection        *rejection
}

// itemKey identifies an item within a catalog.
type itemKey struct {
	name     string
	packSize string
}

type rejection struct {
	cause api.ImportRejection
	cell  string
	// relatedRowNumber is the row that a duplicate repeats.
	relatedRowNumber int
}

func newItemKey(name, packSize string) itemKey {
	return itemKey{name: foldText(name), packSize: foldText(removePlaceholder(packSize))}
}

// foldText ignores case and spacing ("500MG" is "500 mg") and nothing else: punctuation can tell strengths apart.
func foldText(text string) string {
	return strings.Join(tokenPattern.FindAllString(strings.ToLower(cleanText(text)), -1), " ")
}

func (s Sheet) parseItemRows(mapping api.ColumnMapping) []itemRow {
	priceStyle := s.detectNumberStyle(mapping.Price, mapping.Stock)
	stockStyle := s.detectNumberStyle(mapping.Stock, mapping.Price)
	identifyingColumns := s.listIdentifyingColumns(mapping.Name)
	prescriptionWords := selectPrescriptionWords(s.header.getText(mapping.PrescriptionOnly))
	countsBlankFields := slices.ContainsFunc(s.rows, func(r row) bool { return r.fieldCount == s.header.fieldCount })
	return lo.Map(s.rows, func(r row, _ int) itemRow {
		item := itemRow{
			number:      r.number,
			genericName: r.getValue(mapping.GenericName),
			packSize:    r.getValue(mapping.PackSize),
			unit:        r.getValue(mapping.Unit),
		}
		if slices.ContainsFunc(identifyingColumns, func(column int) bool { return r.getValue(&column) != "" }) {
			item.name = joinName(r, mapping.Name)
		}
		item.key = newItemKey(item.name, item.packSize)
		var priceRejection, stockRejection, prescriptionRejection *rejection
		if mapping.Price != nil {
			item.price, priceRejection = parsePrice(r.getNumberText(mapping.Price), priceStyle)
		}
		if mapping.Stock != nil {
			item.stock, stockRejection = parseStock(r.getNumberText(mapping.Stock), stockStyle)
		}
		item.prescriptionOnly, prescriptionRejection = prescriptionWords.parseCell(r.getText(mapping.PrescriptionOnly))
		item.rejection = cmp.Or(s.checkCellCount(r, countsBlankFields), item.checkTexts(), priceRejection, stockRejection, prescriptionRejection)
		return item
	})
}

// listIdentifyingColumns leaves out a strength and a dosage form that follow the name: "500 mg tablet" names no item.
func (s Sheet) listIdentifyingColumns(nameColumns []int) []int {
	return lo.Filter(nameColumns, func(column, index int) bool {
		columnField := classifyHeader(s.header.getText(&column)).field
		return index == 0 || (columnField != fieldStrength && columnField != fieldDosageForm)
	})
}

// joinName joins the cells of columns, except those that the name already contains.
func joinName(r row, columns []int) string {
	var parts []string
	foldedName := " "
	for _, column := range columns {
		cell := r.getValue(&column)
		if foldedCell := foldText(cell); cell != "" && !strings.Contains(foldedName, " "+foldedCell+" ") {
			parts = append(parts, cell)
			foldedName += foldedCell + " "
		}
	}
	return strings.Join(parts, " ")
}

// checkCellCount finds a delimiter inside an unquoted CSV value, such as 1,200, which shifts the cells after it.
// countsBlankFields is false for a file in which no row is as wide as the header, as when each ends with a delimiter.
func (s Sheet) checkCellCount(r row, countsBlankFields bool) *rejection {
	cellCount := lo.Ternary(countsBlankFields, r.fieldCount, len(r.cells))
	if s.header.fieldCount > 0 && cellCount > s.header.fieldCount {
		return &rejection{cause: api.ImportRejectionExtraCells}
	}
	return nil
}

func (item itemRow) checkTexts() *rejection {
	switch {
	case item.name == "":
		return &rejection{cause: api.ImportRejectionNameMissing}
	case utf8.RuneCountInString(item.name) > maxNameLength:
		return &rejection{cause: api.ImportRejectionNameTooLong}
	case utf8.RuneCountInString(item.genericName) > maxNameLength:
		return &rejection{cause: api.ImportRejectionTextTooLong, cell: item.genericName}
	case utf8.RuneCountInString(item.packSize) > maxLabelLength:
		return &rejection{cause: api.ImportRejectionTextTooLong, cell: item.packSize}
	case utf8.RuneCountInString(item.unit) > maxLabelLength:
		return &rejection{cause: api.ImportRejectionTextTooLong, cell: item.unit}
	default:
		return nil
	}
}

func parsePrice(cell string, style numberStyle) (*decimal.Decimal, *rejection) {
	price, err := style.parseNumber(cell)
	price = price.Round(2)
	switch {
	case cell == "":
		return nil, &rejection{cause: api.ImportRejectionPriceMissing}
	case errors.Is(err, errAmbiguousNumber):
		return nil, &rejection{cause: api.ImportRejectionPriceAmbiguous, cell: cell}
	case err != nil || price.GreaterThan(api.MaxMoney):
		return nil, &rejection{cause: api.ImportRejectionPriceInvalid, cell: cell}
	default:
		return &price, nil
	}
}

func parseStock(cell string, style numberStyle) (*int, *rejection) {
	stock, err := style.parseNumber(cell)
	switch {
	case cell == "":
		return nil, &rejection{cause: api.ImportRejectionStockMissing}
	case strings.EqualFold(cell, untrackedStockText):
		return nil, nil
	case errors.Is(err, errAmbiguousNumber):
		return nil, &rejection{cause: api.ImportRejectionStockAmbiguous, cell: cell}
	case err != nil || !stock.IsInteger() || stock.GreaterThan(decimal.NewFromInt(maxStock)):
		return nil, &rejection{cause: api.ImportRejectionStockInvalid, cell: cell}
	default:
		return new(int(stock.IntPart())), nil
	}
}
