package stocksheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"

	"github.com/klauspost/compress/flate"
	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"wanza.et/server/api"
)

// WriteXLSX returns a workbook of items that Read and PlanImport find unchanged.
// Texts are string cells, so a name that starts with "=" is never a formula.
func WriteXLSX(items []api.CatalogItem) (*bytes.Buffer, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	workbook.SetZipWriter(newFastZipWriter)
	const textNumberFormat = 49
	textStyle, textStyleErr := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	headerStyle, headerStyleErr := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	writer, writerErr := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err := errors.Join(textStyleErr, headerStyleErr, writerErr); err != nil {
		return nil, fmt.Errorf("create worksheet: %w", err)
	}
	if err := writeHeader(writer, headerStyle, textStyle); err != nil {
		return nil, fmt.Errorf("write header: %w", err)
	}
	for index, item := range items {
		if err := writer.SetRow(fmt.Sprintf("A%d", index+2), listItemCells(item)); err != nil {
			return nil, fmt.Errorf("write item %s: %w", item.ID, err)
		}
	}
	if err := writer.Flush(); err != nil {
		return nil, fmt.Errorf("flush worksheet: %w", err)
	}
	return workbook.WriteToBuffer()
}

// newFastZipWriter replaces the default compression, which takes half of an export's time.
func newFastZipWriter(output io.Writer) excelize.ZipWriter {
	archive := zip.NewWriter(output)
	compressor := lo.Must(flate.NewWriter(nil, flate.BestSpeed)) // Entries are written in turn, so they share it.
	archive.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) {
		compressor.Reset(entry)
		return compressor, nil
	})
	return archive
}

func writeHeader(writer *excelize.StreamWriter, headerStyle, textStyle int) error {
	const textColumnCount = 4
	headers := []any{"Name", "Generic name", "Pack size", "Unit", "Price", "Stock", "Prescription only"}
	return errors.Join(
		writer.SetColWidth(1, 2, 45),
		writer.SetColWidth(3, len(headers), 16),
		writer.SetColStyle(1, textColumnCount, textStyle),
		writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		writer.SetRow("A1", headers, excelize.RowOpts{StyleID: headerStyle}),
	)
}

func listItemCells(item api.CatalogItem) []any {
	var stock any = untrackedStockText
	if item.Stock != nil {
		stock = *item.Stock
	}
	return []any{
		item.Name, omitEmptyCell(item.GenericName), omitEmptyCell(item.PackSize), omitEmptyCell(item.Unit),
		item.Price.InexactFloat64(), // A price has at most 12 digits, which a float64 keeps exactly.
		stock, lo.Ternary(item.PrescriptionOnly, "Yes", "No"),
	}
}

func omitEmptyCell(text string) any {
	if text == "" {
		return nil
	}
	return text
}
