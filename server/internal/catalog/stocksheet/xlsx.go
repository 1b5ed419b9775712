package stocksheet

import (
	"archive/zip"
	"bytes"
	"cmp"
	"errors"
	"regexp"
	"strconv"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"wanza.et/server/internal/apperror"
)

const (
	// maxUnzippedBytes is about four times the XML of 20,000 rows with 16 columns.
	maxUnzippedBytes = 48 << 20
	// worksheetSearchCount is the number of worksheets in which the stock table is looked for.
	worksheetSearchCount = 10
)

var (
	// storedFloatPattern matches the forms in which a workbook stores some numbers: 1.0049999999999999 and 5E-2.
	storedFloatPattern = regexp.MustCompile(`^\d+(\.\d{6,}|(\.\d+)?E[-+]?\d{1,2})$`)
	// nonAmountPattern matches a cell that shows a date, a time, a percentage, another currency or a Boolean.
	nonAmountPattern = regexp.MustCompile(`\w[-/:]\d|\d-\w|[%$€£]|^(TRUE|FALSE)$`)
)

func readXLSX(content []byte) (Sheet, error) {
	if err := checkUnzippedSize(content); err != nil {
		return Sheet{}, err
	}
	// Equal limits keep excelize from writing temporary files.
	options := excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return Sheet{}, errUnsupportedFormat
	}
	defer workbook.Close()
	if len(workbook.GetSheetList()) == 0 {
		return Sheet{}, errUnsupportedFormat
	}
	return findStockWorksheet(workbook)
}

// findStockWorksheet returns the first worksheet that has a known header, or else the first that has rows.
func findStockWorksheet(workbook *excelize.File) (Sheet, error) {
	names := listVisibleWorksheets(workbook)
	var firstSheet Sheet
	for _, name := range names {
		sheet, err := readWorksheet(workbook, name)
		if len(names) > 1 {
			sheet.worksheetName = name
		}
		if _, fieldCount := findKnownHeader(sheet.rows); err != nil || fieldCount > 0 {
			return sheet, err
		}
		if len(firstSheet.rows) == 0 {
			firstSheet = sheet
		}
	}
	return firstSheet, nil
}

// listVisibleWorksheets starts with the worksheet that was open at the last save: of one per month, the first is the oldest.
func listVisibleWorksheets(workbook *excelize.File) []string {
	activeName := workbook.GetSheetName(workbook.GetActiveSheetIndex())
	names := lo.Union([]string{activeName}, lo.Slice(workbook.GetSheetList(), 0, worksheetSearchCount))
	return lo.Filter(names, func(name string, _ int) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err == nil && isVisible
	})
}

// checkUnzippedSize trusts the declared sizes, because archive/zip fails when an entry exceeds its own.
func checkUnzippedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errUnsupportedFormat
	}
	remainingBytes := uint64(maxUnzippedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return apperror.New(apperror.KindTooLarge, "import_workbook_too_large",
				"workbook must unzip to at most %d MB; save the stock worksheet alone, or as CSV UTF-8", maxUnzippedBytes>>20)
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return nil
}

// readWorksheet reads each row twice: a strength needs its format (0.05 is "5%"), and a price must not be rounded by it.
func readWorksheet(workbook *excelize.File, name string) (Sheet, error) {
	shownRows, shownErr := workbook.Rows(name)
	storedRows, storedErr := workbook.Rows(name)
	if errors.Join(shownErr, storedErr) != nil {
		return Sheet{}, errUnsupportedFormat
	}
	defer shownRows.Close()
	defer storedRows.Close()
	var sheet Sheet
	for number := 1; shownRows.Next() && storedRows.Next(); number++ {
		cells, shownErr := shownRows.Columns()
		storedValues, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if errors.Join(shownErr, storedErr) != nil || number > excelize.TotalRows {
			return Sheet{}, errUnsupportedFormat
		}
		if len(storedValues) > maxColumnCount {
			return Sheet{}, errTooManyColumns
		}
		for column, storedValue := range storedValues {
			storedValues[column] = formatStoredValue(storedValue, lo.NthOrEmpty(cells, column))
		}
		if err := sheet.appendRow(row{number: number, cells: cells, storedValues: storedValues}); err != nil {
			return Sheet{}, err
		}
	}
	if cmp.Or(shownRows.Error(), storedRows.Error()) != nil {
		return Sheet{}, errUnsupportedFormat
	}
	return sheet, nil
}

// formatStoredValue returns a float as the shortest decimal that identifies it, and other values unchanged.
// It returns shownText for a value that is no amount: Excel stores a typed 5/10 as the date number 46152.
func formatStoredValue(value, shownText string) string {
	if value != shownText && nonAmountPattern.MatchString(shownText) {
		return shownText
	}
	if !storedFloatPattern.MatchString(value) {
		return value
	}
	number, err := strconv.ParseFloat(value, 64)
	if err != nil {
		return value
	}
	return strconv.FormatFloat(number, 'f', -1, 64)
}
