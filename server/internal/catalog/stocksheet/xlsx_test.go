package stocksheet_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"wanza.et/server/api"
	"wanza.et/server/internal/catalog/stocksheet"
)

func buildWorkbook(t testing.TB, sheetName string, rows ...[]any) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	lo.Must(workbook.NewSheet(sheetName))
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &row))
	}
	return workbook
}

func encodeWorkbook(workbook *excelize.File) string {
	return lo.Must(workbook.WriteToBuffer()).String()
}

// encodeMonthlyWorkbook returns a workbook with a stock of 5 in January and 2 in February, which is open.
func encodeMonthlyWorkbook(t *testing.T) string {
	t.Helper()
	workbook := buildWorkbook(t, "January", []any{"Name", "Price", "Qty"}, []any{"Zinc", 30, 5})
	februaryIndex := lo.Must(workbook.NewSheet("February"))
	require.NoError(t, workbook.CopySheet(lo.Must(workbook.GetSheetIndex("January")), februaryIndex))
	require.NoError(t, workbook.SetCellValue("February", "C2", 2))
	workbook.SetActiveSheet(februaryIndex)
	return encodeWorkbook(workbook)
}

func TestRead_PrefersActiveWorksheet(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"Zinc|30|2"}, describeItems(planImport(t, encodeMonthlyWorkbook(t))))
}

func TestPlanImport_NamesOneOfSeveralWorksheets(t *testing.T) {
	t.Parallel()

	assert.Equal(t, new("February"), planImport(t, encodeMonthlyWorkbook(t)).Result.WorksheetName)
}

func TestPlanImport_AcceptsOnlyAmountFormatsForPrice(t *testing.T) {
	t.Parallel()
	for format, expected := range map[string]string{
		`_(* #,##0.00_);_(* \(#,##0.00\);_(* "-"??_);_(@_)`: "new",
		`[$ETB-45E] #,##0.00`:                               "new",
		`#,##0.00 "Br"`:                                     "new",
		"d-mmm":                                             "price_invalid",
		"mmm-yy":                                            "price_invalid",
		"m/d/yyyy":                                          "price_invalid",
		"h:mm":                                              "price_invalid",
		"0%":                                                "price_invalid",
		`"$"#,##0.00`:                                       "price_invalid",
	} {
		t.Run(format, func(t *testing.T) {
			t.Parallel()
			workbook := buildWorkbook(t, "Sheet1", []any{"Name", "Price", "Qty"}, []any{"Zinc", 46152, 5})
			require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", lo.Must(workbook.NewStyle(&excelize.Style{CustomNumFmt: &format}))))

			assert.Equal(t, []string{expected}, listOutcomes(planImport(t, encodeWorkbook(workbook))))
		})
	}
}

func TestRead_SkipsWorksheetWithoutHeader(t *testing.T) {
	t.Parallel()
	workbook := buildWorkbook(t, "Stock", []any{"January"}, nil, []any{"Name", "Price", "Qty"}, []any{"Zinc", 30, 5})
	require.NoError(t, workbook.SetCellValue("Sheet1", "A1", "Notes"))

	assert.Equal(t, []string{"Zinc|30|5"}, describeItems(planImport(t, encodeWorkbook(workbook))))
}

func TestRead_AppliesNumberFormatToNameButNotPrice(t *testing.T) {
	t.Parallel()
	const percentFormat, integerFormat = 9, 3
	workbook := buildWorkbook(t, "Sheet1", []any{"Name", "Strength", "Price", "Qty"}, []any{"Dextrose", 0.05, 1246.4, 5})
	require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", lo.Must(workbook.NewStyle(&excelize.Style{NumFmt: percentFormat}))))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "C2", "C2", lo.Must(workbook.NewStyle(&excelize.Style{NumFmt: integerFormat}))))

	assert.Equal(t, []string{"Dextrose 5%|1246.4|5"}, describeItems(planImport(t, encodeWorkbook(workbook))))
}

func TestWriteXLSX_WritesNameAsText(t *testing.T) {
	t.Parallel()

	workbook := lo.Must(excelize.OpenReader(lo.Must(stocksheet.WriteXLSX([]api.CatalogItem{{Name: "=1+1"}}))))

	assert.Equal(t, excelize.CellTypeInlineString, lo.Must(workbook.GetCellType("Sheet1", "A2")))
	assert.Equal(t, "=1+1", lo.Must(workbook.GetCellValue("Sheet1", "A2")))
}
