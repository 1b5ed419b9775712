package catalog

import (
	"bytes"
	"context"
	"time"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/catalog/stocksheet"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/ratelimit"
)

var importLimit = ratelimit.Limit{Name: "catalog imports", MaxAttempts: 60, Window: 10 * time.Minute, ErrorCode: "rate_limited"}

// importedKindByCategory is the kind of a seller's new items. Every other category imports services.
var importedKindByCategory = map[api.Category]api.ItemKind{
	api.CategoryPharmacy:         api.ItemKindDrug,
	api.CategoryPharmaWholesaler: api.ItemKindDrug,
	api.CategoryMedWholesaler:    api.ItemKindProduct,
	api.CategoryOxygenPlant:      api.ItemKindOxygen,
}

// ImportInput is the form of an import request.
type ImportInput struct {
	Content []byte
	// ColumnMapping is proposed from the headers when it is nil.
	ColumnMapping *api.ColumnMapping
	IsDryRun      bool
}

// Import creates and updates the caller's items from a CSV or XLSX file, in one transaction. Rejected rows are
// reported and the others applied. Items that the file does not list are kept.
func (s *Service) Import(ctx context.Context, caller auth.Principal, input ImportInput) (api.ImportResult, error) {
	if err := s.Limiter.CountAttempt(ctx, s.DB.Queries, importLimit, caller.UserID.String()); err != nil {
		return api.ImportResult{}, err
	}
	sheet, err := stocksheet.Read(input.Content)
	if err != nil {
		return api.ImportResult{}, err
	}
	mapping := lo.FromPtrOr(input.ColumnMapping, sheet.ProposeMapping())
	if !input.IsDryRun && !stocksheet.IsMappingComplete(mapping) {
		return api.ImportResult{}, apperror.Invalid("import_columns_missing", "columnMapping",
			"columnMapping needs a name column and a price, stock or prescriptionOnly column; a dry run lists the file's columns")
	}
	var plan stocksheet.Plan
	err = s.runWithCatalogLock(ctx, caller, func(tx *postgres.Tx, category api.Category) error {
		rows, err := tx.ListAllCatalogItems(ctx, caller.ProviderID)
		if err != nil {
			return err
		}
		kind := lo.ValueOr(importedKindByCategory, category, api.ItemKindService)
		plan, err = sheet.PlanImport(mapping, toAPIItems(rows), api.CatalogItem{
			ProviderID: caller.ProviderID, Kind: kind, Active: true, StockUpdatedAt: s.Clock.Now(),
			// A drug is not sold without a prescription until the file or the pharmacist allows it.
			PrescriptionOnly: kind == api.ItemKindDrug,
		})
		if err != nil || input.IsDryRun {
			return err
		}
		return saveItems(ctx, tx, caller.ProviderID, plan.Items...)
	})
	plan.Result.IsApplied = !input.IsDryRun
	return plan.Result, err
}

// Export returns the caller's whole catalog as an XLSX workbook.
func (s *Service) Export(ctx context.Context, caller auth.Principal) (*bytes.Buffer, error) {
	rows, err := s.DB.ListExportedCatalogItems(ctx, caller.ProviderID)
	if err != nil {
		return nil, err
	}
	return stocksheet.WriteXLSX(lo.Map(rows, func(row db.ListExportedCatalogItemsRow, _ int) api.CatalogItem {
		return api.CatalogItem{
			Name: row.Name, GenericName: row.GenericName, PackSize: row.PackSize, Unit: row.Unit,
			Price: row.Price, Stock: row.Stock, PrescriptionOnly: row.PrescriptionOnly,
		}
	}))
}
