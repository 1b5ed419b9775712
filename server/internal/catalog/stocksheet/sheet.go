// Package stocksheet reads and writes the CSV and XLSX files in which providers keep their stock.
// It does no I/O: Read parses a file's bytes, and Sheet.PlanImport compares the rows with a catalog.
package stocksheet

import (
	"bytes"
	"regexp"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
)

const (
	maxRowCount    = 20_000
	maxColumnCount = 100
	// headerSearchRowCount is the number of non-empty rows in which the header is looked for.
	headerSearchRowCount = 50
	// maxExcerptLength bounds the cell text that a result repeats.
	maxExcerptLength = 60
)

var (
	errUnsupportedFormat = apperror.New(apperror.KindUnsupportedMedia, "import_format",
		"file is not a readable XLSX or CSV file; save it as Excel Workbook (.xlsx) without a password, or as CSV UTF-8")
	errUnsupportedEncoding = apperror.New(apperror.KindUnsupportedMedia, "import_encoding",
		"file is not UTF-8 text; save it as CSV UTF-8 or as Excel Workbook (.xlsx)")
	errNoRows      = apperror.Invalid("import_empty", "file", "file has no item rows")
	errTooManyRows = apperror.New(apperror.KindTooLarge, "import_too_many_rows",
		"file must have at most %d rows", maxRowCount).WithDetail("limit", maxRowCount)
	errTooManyColumns = apperror.New(apperror.KindTooLarge, "import_too_many_columns",
		"file must have at most %d columns", maxColumnCount).WithDetail("limit", maxColumnCount)
)

// placeholderPattern matches a cell that stands for no value: a dash, a ditto mark, "N/A" or a formula's error.
// "Na" is sodium.
var placeholderPattern = regexp.MustCompile(`^([^\pL\pN]+|0|NA|(?i:n/a|nil|none|null|unknown)|#(N/A|NAME\?|(REF|VALUE|NUM|NULL|DIV/0)!))$`)

// Sheet is the table of a file.
type Sheet struct {
	// header is the zero row when the file has none.
	header row
	rows   []row
	// delimiter is 0 for an XLSX file.
	delimiter rune
	// worksheetName is set only for a workbook that shows several worksheets.
	worksheetName string
}

// row is a row that has text. Its cells are cleaned and end with the last one that is not blank.
type row struct {
	number int
	cells  []string
	// storedValues are an XLSX row's cells without their number format, which may round what cells shows.
	storedValues []string
	// fieldCount is the number of a CSV record's fields, trailing blank ones included.
	fieldCount int
}

// Read parses a CSV or XLSX file, which it tells apart by content. Every error is an *apperror.Error.
func Read(content []byte) (Sheet, error) {
	readSheet := readCSV
	if bytes.HasPrefix(content, []byte("PK\x03\x04")) {
		readSheet = readXLSX
	}
	sheet, err := readSheet(content)
	if err != nil {
		return Sheet{}, err
	}
	sheet.extractHeader()
	switch {
	case len(sheet.rows) == 0:
		return Sheet{}, errNoRows
	case len(sheet.rows) > maxRowCount:
		return Sheet{}, errTooManyRows
	default:
		return sheet, nil
	}
}

// appendRow keeps r unless it is blank. It fails as soon as the file is certain to exceed a limit.
func (s *Sheet) appendRow(r row) error {
	r.cells, r.storedValues = cleanCells(r.cells), cleanCells(r.storedValues)
	switch {
	case len(r.cells) == 0:
		return nil
	case max(len(r.cells), len(r.storedValues)) > maxColumnCount:
		return errTooManyColumns
	case len(s.rows) > maxRowCount+headerSearchRowCount:
		return errTooManyRows
	default:
		s.rows = append(s.rows, r)
		return nil
	}
}

func cleanCells(cells []string) []string {
	cells = lo.DropRightWhile(cells, func(cell string) bool { return cleanText(cell) == "" })
	return lo.Map(cells, func(cell string, _ int) string { return cleanText(cell) })
}

// cleanText drops invisible characters and reduces each run of white space, line breaks included, to one space.
func cleanText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if !unicode.IsSpace(character) && unicode.In(character, unicode.Cc, unicode.Cf) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}

// getText returns the cell as the spreadsheet shows it, or "" for a nil column.
func (r row) getText(column *int) string {
	return getCell(r.cells, column)
}

// getValue is getText with "" for a placeholder. Search would list all drugs whose generic name is "N/A" as equivalent.
func (r row) getValue(column *int) string {
	return removePlaceholder(r.getText(column))
}

func removePlaceholder(text string) string {
	return lo.Ternary(placeholderPattern.MatchString(text), "", text)
}

// getNumberText returns the cell with all its decimals, or "" for a nil column.
func (r row) getNumberText(column *int) string {
	if len(r.storedValues) == 0 {
		return r.getText(column)
	}
	return getCell(r.storedValues, column)
}

func getCell(cells []string, column *int) string {
	if column == nil {
		return ""
	}
	return lo.NthOrEmpty(cells, *column)
}

// listColumns returns each column's header and its first value.
func (s Sheet) listColumns() []api.ImportColumn {
	columns := lo.Map(s.header.cells, func(header string, _ int) api.ImportColumn {
		return api.ImportColumn{Header: lo.Ellipsis(header, maxExcerptLength)}
	})
	for _, r := range s.rows {
		for index, cell := range r.cells {
			if index == len(columns) {
				columns = append(columns, api.ImportColumn{})
			}
			if columns[index].Sample == "" {
				columns[index].Sample = lo.Ellipsis(cell, maxExcerptLength)
			}
		}
	}
	return columns
}
