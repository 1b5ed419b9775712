package catalog

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/searchindex"
	"wanza.et/server/internal/textinput"
)

// CreateItem adds an item to the caller's catalog. A retry with the same idempotencyKey returns the first item.
func (s *Service) CreateItem(ctx context.Context, caller auth.Principal, input api.CatalogItemInput, idempotencyKey *string) (api.CatalogItem, error) {
	item := api.CatalogItem{
		ID:               idempotency.DeriveID(caller.UserID, idempotencyKey),
		ProviderID:       caller.ProviderID,
		Name:             strings.TrimSpace(input.Name),
		GenericName:      textinput.TrimOrEmpty(input.GenericName),
		PackSize:         textinput.TrimOrEmpty(input.PackSize),
		Kind:             input.Kind,
		Price:            input.Price,
		Unit:             textinput.TrimOrEmpty(input.Unit),
		Stock:            input.Stock,
		StockUpdatedAt:   s.Clock.Now(),
		PrescriptionOnly: lo.FromPtr(input.PrescriptionOnly),
		Active:           lo.FromPtrOr(input.Active, true),
	}
	if item.Name == "" {
		return item, apperror.Required("name")
	}
	err := s.runWithCatalogLock(ctx, caller, func(tx *postgres.Tx, _ api.Category) error {
		firstRow, err := tx.GetCatalogItem(ctx, db.GetCatalogItemParams{ID: item.ID, ProviderID: caller.ProviderID})
		if postgres.IsNoRows(err) {
			return saveItems(ctx, tx, caller.ProviderID, item)
		}
		item = ToAPIItem(firstRow)
		return err
	})
	return item, err
}

// UpdateItem changes only the fields that update names, so an edit never restores stock that was sold meanwhile.
func (s *Service) UpdateItem(ctx context.Context, caller auth.Principal, itemID uuid.UUID, update api.CatalogItemUpdate) (api.CatalogItem, error) {
	var item api.CatalogItem
	err := s.runWithCatalogLock(ctx, caller, func(tx *postgres.Tx, _ api.Category) error {
		row, err := tx.GetCatalogItem(ctx, db.GetCatalogItemParams{ID: itemID, ProviderID: caller.ProviderID})
		if err != nil {
			return postgres.MapNotFound(err, "item")
		}
		item = applyUpdate(ToAPIItem(row), update, s.Clock.Now())
		if item.Name == "" {
			return apperror.Required("name")
		}
		if err := saveItems(ctx, tx, caller.ProviderID, item); err != nil {
			return err
		}
		if row.Kind == api.ItemKindService && !isService(item) {
			return searchindex.RefreshProvider(ctx, tx.Queries, caller.ProviderID)
		}
		return nil
	})
	return item, err
}

func applyUpdate(item api.CatalogItem, update api.CatalogItemUpdate, now time.Time) api.CatalogItem {
	item.Name = strings.TrimSpace(lo.FromPtrOr(update.Name, item.Name))
	item.GenericName = strings.TrimSpace(lo.FromPtrOr(update.GenericName, item.GenericName))
	item.PackSize = strings.TrimSpace(lo.FromPtrOr(update.PackSize, item.PackSize))
	item.Unit = strings.TrimSpace(lo.FromPtrOr(update.Unit, item.Unit))
	item.Kind = lo.FromPtrOr(update.Kind, item.Kind)
	item.Price = lo.FromPtrOr(update.Price, item.Price)
	item.PrescriptionOnly = lo.FromPtrOr(update.PrescriptionOnly, item.PrescriptionOnly)
	item.Active = lo.FromPtrOr(update.Active, item.Active)
	if update.Stock.IsSpecified() {
		item.Stock, item.StockUpdatedAt = nil, now
		if !update.Stock.IsNull() {
			item.Stock = new(update.Stock.MustGet())
		}
	}
	return item
}

// UpdateItems sets prescriptionOnly on the listed items. It ignores the ids that are not in the caller's catalog.
func (s *Service) UpdateItems(ctx context.Context, caller auth.Principal, update api.CatalogBulkUpdate) error {
	return s.runWithCatalogLock(ctx, caller, func(tx *postgres.Tx, _ api.Category) error {
		return tx.SetCatalogPrescriptionOnly(ctx, db.SetCatalogPrescriptionOnlyParams{
			ProviderID: caller.ProviderID, ItemIds: update.ItemIds, PrescriptionOnly: update.PrescriptionOnly,
		})
	})
}

// DeleteItem removes an item of the caller. Bookings keep their snapshot of it.
func (s *Service) DeleteItem(ctx context.Context, caller auth.Principal, itemID uuid.UUID) error {
	return s.runWithCatalogLock(ctx, caller, func(tx *postgres.Tx, _ api.Category) error {
		kind, err := tx.DeleteCatalogItem(ctx, db.DeleteCatalogItemParams{ID: itemID, ProviderID: caller.ProviderID})
		if err != nil || kind != api.ItemKindService {
			return postgres.MapNotFound(err, "item")
		}
		return searchindex.RefreshProvider(ctx, tx.Queries, caller.ProviderID)
	})
}

// runWithCatalogLock runs write in a transaction that excludes other edits, imports and stock deductions.
func (s *Service) runWithCatalogLock(ctx context.Context, caller auth.Principal, write func(*postgres.Tx, api.Category) error) error {
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		category, err := tx.LockCatalog(ctx, caller.ProviderID)
		if err != nil {
			return postgres.MapNotFound(err, "provider")
		}
		return write(tx, category)
	})
}

// saveItems inserts or replaces items and keeps the search index current.
func saveItems(ctx context.Context, tx *postgres.Tx, providerID uuid.UUID, items ...api.CatalogItem) error {
	if len(items) == 0 {
		return nil
	}
	names := lo.Map(items, func(item api.CatalogItem, _ int) searchindex.ItemName {
		return searchindex.ItemName{Name: item.Name, GenericName: item.GenericName}
	})
	// One import can outgrow the plan that was made for the dictionary before it.
	nameIDs, err := postgres.QueryWithCustomPlans(ctx, tx, func() ([]int64, error) {
		return searchindex.ResolveItemNames(ctx, tx.Queries, names)
	})
	if err != nil {
		return err
	}
	// Batches bound the memory, since encoding and sending a statement copies its JSON several times.
	const batchSize = 2000
	for start := 0; start < len(items); start += batchSize {
		end := min(start+batchSize, len(items))
		encodedItems, err := json.Marshal(items[start:end])
		if err != nil {
			return fmt.Errorf("encode items %d to %d: %w", start, end, err)
		}
		err = tx.UpsertCatalogItems(ctx, db.UpsertCatalogItemsParams{ProviderID: providerID, Items: encodedItems, NameIds: nameIDs[start:end]})
		if err != nil {
			return err
		}
	}
	if !slices.ContainsFunc(items, isService) {
		return nil
	}
	return searchindex.RefreshProvider(ctx, tx.Queries, providerID)
}

func isService(item api.CatalogItem) bool {
	return item.Kind == api.ItemKindService
}
