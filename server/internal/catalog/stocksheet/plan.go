package stocksheet

import (
	"slices"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
)

const (
	// listedRowCount bounds the rows that a result lists for each status. A row that is rejected or clears
	// prescriptionOnly is always listed.
	listedRowCount     = 100
	maxNameColumnCount = 10
)

// Plan is the effect of importing a sheet.
type Plan struct {
	Result api.ImportResult
	// Items are the items to save. An unchanged one is among them, because the file renews its stock count.
	Items []api.CatalogItem
}

// IsMappingComplete reports whether mapping has a name and something to import for it.
func IsMappingComplete(mapping api.ColumnMapping) bool {
	return len(mapping.Name) > 0 && (mapping.Price != nil || mapping.Stock != nil || mapping.PrescriptionOnly != nil)
}

// PlanImport matches the sheet's rows with catalog by name and pack size. newItem holds the values of a new item
// that a file may lack, and the time of the count. An incomplete mapping gives a plan with columns and no rows.
func (s Sheet) PlanImport(mapping api.ColumnMapping, catalog []api.CatalogItem, newItem api.CatalogItem) (Plan, error) {
	plan := Plan{Result: api.ImportResult{
		HeaderRowNumber: s.header.number, Columns: s.listColumns(), ColumnMapping: mapping, Rows: []api.ImportRow{},
		WorksheetName: lo.EmptyableToPtr(s.worksheetName),
	}}
	if err := validateMapping(mapping, len(plan.Result.Columns)); err != nil || !IsMappingComplete(mapping) {
		return plan, err
	}
	rows := s.parseItemRows(mapping)
	catalogMatcher := newMatcher(mapping, rows, catalog, newItem)
	entries := make([]*entry, len(rows))
	for index := range rows {
		entries[index], rows[index].rejection = catalogMatcher.applyRow(rows[index])
	}
	// A second pass, because a row's status depends on the later rows that merge into it.
	for index, row := range rows {
		plan.addRow(row, entries[index])
	}
	return plan, nil
}

func validateMapping(mapping api.ColumnMapping, columnCount int) error {
	if mapping.Name == nil || len(mapping.Name) > maxNameColumnCount {
		return apperror.Invalid("invalid_request", "columnMapping", "columnMapping.name must list at most %d columns", maxNameColumnCount)
	}
	optionalColumns := []*int{mapping.GenericName, mapping.PackSize, mapping.Unit, mapping.Price, mapping.Stock, mapping.PrescriptionOnly}
	for _, column := range slices.Concat(mapping.Name, lo.FromSlicePtr(lo.Compact(optionalColumns))) {
		if column < 0 || column >= columnCount {
			return apperror.Invalid("invalid_request", "columnMapping", "column index must be between 0 and %d, got %d", columnCount-1, column)
		}
	}
	return nil
}

func (p *Plan) addRow(row itemRow, target *entry) {
	report := api.ImportRow{RowNumber: row.number, Name: lo.Ellipsis(row.name, maxNameLength)}
	var statusCount *int
	switch {
	case row.rejection != nil:
		report.Status, statusCount = api.ImportRowStatusRejected, &p.Result.RejectedCount
		report.Rejection = &row.rejection.cause
		report.Value = lo.EmptyableToPtr(lo.Ellipsis(row.rejection.cell, maxExcerptLength))
		report.RelatedRowNumber = lo.EmptyableToPtr(row.rejection.relatedRowNumber)
	case target.rowNumber != row.number:
		report.Status, statusCount = api.ImportRowStatusMerged, &p.Result.MergedCount
		report.Price, report.Stock, report.RelatedRowNumber = row.price, row.stock, &target.rowNumber
	case target.previous == nil:
		report.Status, statusCount = api.ImportRowStatusNew, &p.Result.NewCount
	case hasSameValues(*target.previous, target.item):
		report.Status, statusCount = api.ImportRowStatusUnchanged, &p.Result.UnchangedCount
	default:
		report.Status, statusCount = api.ImportRowStatusChanged, &p.Result.ChangedCount
		report.PreviousPrice, report.PreviousStock = &target.previous.Price, target.previous.Stock
		report.PreviousPrescriptionOnly = &target.previous.PrescriptionOnly
	}
	if row.rejection == nil && target.rowNumber == row.number {
		report.Price, report.Stock, report.PrescriptionOnly = &target.item.Price, target.item.Stock, &target.item.PrescriptionOnly
		p.Items = append(p.Items, target.item)
	}
	*statusCount++
	clearsPrescription := lo.FromPtr(report.PreviousPrescriptionOnly) && !lo.FromPtr(report.PrescriptionOnly)
	if row.rejection != nil || clearsPrescription || *statusCount <= listedRowCount {
		p.Result.Rows = append(p.Result.Rows, report)
	}
}

func hasSameValues(a, b api.CatalogItem) bool {
	hasSameStock := (a.Stock == nil) == (b.Stock == nil) && lo.FromPtr(a.Stock) == lo.FromPtr(b.Stock)
	return hasSameStock && a.Price.Equal(b.Price) && a.PrescriptionOnly == b.PrescriptionOnly &&
		a.GenericName == b.GenericName && a.PackSize == b.PackSize && a.Unit == b.Unit
}
