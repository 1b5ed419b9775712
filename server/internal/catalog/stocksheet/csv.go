package stocksheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"math"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"wanza.et/server/internal/apperror"
)

// maxLineBytes bounds the memory of one record, for which encoding/csv allocates about 40 bytes a field.
const maxLineBytes = 64 << 10

var (
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	lostLettersPattern = regexp.MustCompile(`\?\?[? ]\?`)
)

func readCSV(content []byte) (Sheet, error) {
	if err := checkPlainUTF8(content); err != nil {
		return Sheet{}, err
	}
	if hasLostLetters(content) {
		return Sheet{}, errUnsupportedEncoding
	}
	text := lineEndingReplacer.Replace(strings.TrimPrefix(string(content), "\ufeff"))
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return Sheet{}, errTooManyColumns
		}
	}
	delimiter := detectDelimiter(text)
	if err := checkQuotes(text, delimiter); err != nil {
		return Sheet{}, err
	}
	return parseCSV(text, delimiter, math.MaxInt)
}

// checkPlainUTF8 trusts few signatures in valid UTF-8, because a title such as "BM Pharmacy" has that of a bitmap.
func checkPlainUTF8(content []byte) error {
	mediaType, _, _ := strings.Cut(http.DetectContentType(content), ";")
	isDocument := slices.Contains([]string{"application/pdf", "text/html", "text/xml"}, mediaType)
	switch {
	case !isDocument && utf8.Valid(content) && bytes.IndexByte(content, 0) < 0:
		return nil
	case mediaType == "text/plain":
		return errUnsupportedEncoding
	default:
		return errUnsupportedFormat
	}
}

// hasLostLetters recognizes Excel's plain "CSV" format, which saves each Ethiopic letter as a question mark.
func hasLostLetters(content []byte) bool {
	isASCII := utf8.RuneCount(content) == len(content)
	return isASCII && lostLettersPattern.Match(content)
}

// detectDelimiter returns the delimiter that reveals the most known headers, or else the most cells.
func detectDelimiter(text string) rune {
	bestDelimiter, bestScore := ',', []int{}
	for _, delimiter := range ",;\t" {
		// The full parse reports the error of the chosen delimiter.
		sheet, _ := parseCSV(text, delimiter, headerSearchRowCount)
		_, fieldCount := findKnownHeader(sheet.rows)
		score := []int{fieldCount, lo.SumBy(sheet.rows, func(r row) int { return len(r.cells) })}
		if slices.Compare(score, bestScore) > 0 {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	return bestDelimiter
}

// checkQuotes fails on a quoted field that does not end properly, since lazy parsing would join the following
// rows into it. A quote inside an unquoted field, such as the inch mark of `Bandage 3"`, passes.
func checkQuotes(text string, delimiter rune) error {
	reader := newCSVReader(text, delimiter)
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return apperror.Invalid("import_quote", "file", "line %d has an unmatched quotation mark", parseError.StartLine).
				WithDetail("lineNumber", parseError.StartLine)
		}
	}
}

func parseCSV(text string, delimiter rune, rowLimit int) (Sheet, error) {
	sheet := Sheet{delimiter: delimiter}
	reader := newCSVReader(text, delimiter)
	reader.LazyQuotes = true
	// A spreadsheet numbers empty lines, but not the line breaks inside a cell.
	cellLineBreakCount := 0
	for len(sheet.rows) < rowLimit {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return sheet, errUnsupportedFormat
		}
		lineNumber, _ := reader.FieldPos(0)
		if err := sheet.appendRow(row{number: lineNumber - cellLineBreakCount, cells: record, fieldCount: len(record)}); err != nil {
			return sheet, err
		}
		cellLineBreakCount += lo.SumBy(record, func(cell string) int { return strings.Count(cell, "\n") })
	}
	return sheet, nil
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With tabs, trimming would also drop the delimiters of blank cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
