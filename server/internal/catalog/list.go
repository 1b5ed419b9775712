package catalog

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/searchtext"
)

// lowStockThreshold is the highest stock that the lowStock filter lists.
const lowStockThreshold = 10

type itemKey struct {
	Name string
	ID   uuid.UUID
}

// ListPublicItems returns a verified provider's active items.
func (s *Service) ListPublicItems(ctx context.Context, providerID uuid.UUID, params api.ListProviderCatalogParams) (api.CatalogItemPage, error) {
	isPublic, err := s.DB.IsCatalogPublic(ctx, providerID)
	if err != nil {
		return api.CatalogItemPage{}, err
	}
	if !isPublic {
		return api.CatalogItemPage{}, apperror.NotFound("provider")
	}
	return s.ListActiveItems(ctx, providerID, lo.FromPtr(params.Q), params.Cursor, params.Limit)
}

// ListActiveItems returns one page, by name, of the provider's active items that match text. Blank text matches all.
func (s *Service) ListActiveItems(ctx context.Context, providerID uuid.UUID, text string, cursor *string, limit *int) (api.CatalogItemPage, error) {
	return s.listItems(ctx, db.ListCatalogItemsParams{ProviderID: providerID}, text, cursor, limit)
}

// ListOwnItems returns the caller's items, inactive ones included.
func (s *Service) ListOwnItems(ctx context.Context, caller auth.Principal, params api.ListMyCatalogParams) (api.CatalogItemPage, error) {
	filter := db.ListCatalogItemsParams{
		ProviderID: caller.ProviderID, IncludesInactive: true, PrescriptionOnly: params.PrescriptionOnly,
	}
	if lo.FromPtr(params.LowStock) {
		filter.MaxStock = new(lowStockThreshold)
	}
	return s.listItems(ctx, filter, lo.FromPtr(params.Q), params.Cursor, params.Limit)
}

func (s *Service) listItems(ctx context.Context, filter db.ListCatalogItemsParams, text string, cursor *string, limit *int) (api.CatalogItemPage, error) {
	request, err := pagination.ParseRequest[itemKey](s.Cursors, cursor, limit)
	if err != nil {
		return api.CatalogItemPage{}, err
	}
	if strings.TrimSpace(text) != "" {
		filter.Patterns = searchtext.BuildItemPatterns(text)
		if len(filter.Patterns) == 0 {
			return api.CatalogItemPage{Items: []api.CatalogItem{}}, nil
		}
	}
	after := lo.FromPtr(request.After)
	filter.AfterName, filter.AfterID, filter.RowLimit = after.Name, after.ID, request.RowLimit()
	rows, err := s.DB.ListCatalogItems(ctx, filter)
	rows, nextCursor := pagination.Trim(request, rows, func(row db.CatalogItem) itemKey { return itemKey{row.Name, row.ID} })
	return api.CatalogItemPage{Items: toAPIItems(rows), NextCursor: nextCursor}, err
}

func toAPIItems(rows []db.CatalogItem) []api.CatalogItem {
	return lo.Map(rows, func(row db.CatalogItem, _ int) api.CatalogItem { return ToAPIItem(row) })
}

// ToAPIItem converts a row of catalog_items.
func ToAPIItem(row db.CatalogItem) api.CatalogItem {
	return api.CatalogItem{
		ID:               row.ID,
		ProviderID:       row.ProviderID,
		Name:             row.Name,
		GenericName:      row.GenericName,
		PackSize:         row.PackSize,
		Kind:             row.Kind,
		Price:            row.Price,
		Unit:             row.Unit,
		Stock:            row.Stock,
		StockUpdatedAt:   row.StockUpdatedAt,
		PrescriptionOnly: row.PrescriptionOnly,
		Active:           row.Active,
	}
}
