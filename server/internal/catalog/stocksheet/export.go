package stocksheet

import (
	"bytes"
	"errors"
	"fmt"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"wanza.et/server/api"
)

// WriteXLSX returns a workbook of items that Read and PlanImport find unchanged.
// Texts are string cells, so a name that starts with "=" is never a formula.
func WriteXLSX(items []api.CatalogItem) (*bytes.Buffer, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	const textNumberFormat = 49
	textStyle, textStyleErr := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	headerStyle, headerStyleErr := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	writer, writerErr := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err := errors.Join(textStyleErr, headerStyleErr, writerErr); err != nil {
		return nil, fmt.Errorf("create worksheet: %w", err)
	}
	if err := writeHeader(writer, headerStyle); err != nil {
		return nil, fmt.Errorf("write header: %w", err)
	}
	for index, item := range items {
		if err := writer.SetRow(fmt.Sprintf("A%d", index+2), listItemCells(item, textStyle)); err != nil {
			return nil, fmt.Errorf("write item %s: %w", item.ID, err)
		}
	}
	if err := writer.Flush(); err != nil {
		return nil, fmt.Errorf("flush worksheet: %w", err)
	}
	return workbook.WriteToBuffer()
}

func writeHeader(writer *excelize.StreamWriter, style int) error {
	headers := []any{"Name", "Generic name", "Pack size", "Unit", "Price", "Stock", "Prescription only"}
	return errors.Join(
		writer.SetColWidth(1, 2, 45),
		writer.SetColWidth(3, len(headers), 16),
		writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		writer.SetRow("A1", headers, excelize.RowOpts{StyleID: style}),
	)
}

func listItemCells(item api.CatalogItem, textStyle int) []any {
	cells := lo.Map([]string{item.Name, item.GenericName, item.PackSize, item.Unit}, func(text string, _ int) any {
		return excelize.Cell{StyleID: textStyle, Value: text}
	})
	var stock any = untrackedStockText
	if item.Stock != nil {
		stock = *item.Stock
	}
	// A price has at most 12 digits, which a float64 keeps exactly.
	return append(cells, item.Price.InexactFloat64(), stock, lo.Ternary(item.PrescriptionOnly, "Yes", "No"))
}
