package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/geo"
)

// PreviewOrder prices an order as Create would. It reports shortages and unavailable items instead of failing on them.
func (s *Service) PreviewOrder(ctx context.Context, caller auth.Principal, input api.BookingInput) (preview api.BookingPreview, err error) {
	if input.Kind != api.BookingKindOrder {
		return preview, apperror.Invalid("invalid_request", "kind", "kind must be order, got %s", input.Kind)
	}
	draft := newDraft(uuid.Nil, caller.UserID, input, s.Clock.Now())
	if err := draft.resolveProvider(ctx, s.DB.Queries); err != nil {
		return preview, err
	}
	if draft.Fulfilment == api.FulfilmentDelivery {
		if draft.Address, err = resolveAddress(ctx, s.DB.Queries, caller.UserID, input); err != nil {
			return preview, err
		}
	}
	return priceOrder(ctx, s.DB.Queries, draft)
}

// priceOrder prices the draft's lines at current prices, and its delivery at current fares.
func priceOrder(ctx context.Context, q *db.Queries, draft *draft) (api.BookingPreview, error) {
	inputLines := mergeRepeatedLines(lo.FromPtr(draft.Input.Lines))
	if len(inputLines) == 0 {
		return api.BookingPreview{}, apperror.Required("lines")
	}
	items, err := q.ListOrderableItems(ctx, db.ListOrderableItemsParams{
		ProviderID: *draft.ProviderID,
		ItemIds:    lo.Map(inputLines, func(line api.OrderLineInput, _ int) uuid.UUID { return line.ItemID }),
	})
	if err != nil {
		return api.BookingPreview{}, err
	}
	preview := priceLines(inputLines, items)
	if draft.Fulfilment == api.FulfilmentDelivery {
		quote, err := dispatch.QuoteFare(ctx, q,
			geo.Point{Lat: draft.Provider.Lat, Lng: draft.Provider.Lng}, geo.Point{Lat: draft.Address.Lat, Lng: draft.Address.Lng})
		if err != nil {
			return preview, err
		}
		preview.Fare, preview.DistanceKm = quote.Fare, &quote.DistanceKm
	}
	preview.Total = preview.Subtotal.Add(preview.Fare)
	if preview.Total.GreaterThan(api.MaxMoney) {
		return preview, apperror.Invalid("total_too_large", "lines", "total must be at most %s, got %s", api.MaxMoney, preview.Total)
	}
	return preview, nil
}

// mergeRepeatedLines returns one line for each item, so that the stock check sees its whole quantity.
func mergeRepeatedLines(lines []api.OrderLineInput) []api.OrderLineInput {
	groups := lo.PartitionBy(lines, func(line api.OrderLineInput) uuid.UUID { return line.ItemID })
	return lo.Map(groups, func(group []api.OrderLineInput, _ int) api.OrderLineInput {
		return api.OrderLineInput{ItemID: group[0].ItemID, Qty: lo.SumBy(group, func(line api.OrderLineInput) int { return line.Qty })}
	})
}

func priceLines(inputLines []api.OrderLineInput, items []db.CatalogItem) api.BookingPreview {
	preview := api.BookingPreview{Lines: []api.OrderLine{}, UnavailableItemIds: []uuid.UUID{}}
	itemsByID := lo.KeyBy(items, func(item db.CatalogItem) uuid.UUID { return item.ID })
	for _, input := range inputLines {
		item, isOnSale := itemsByID[input.ItemID]
		if !isOnSale {
			preview.UnavailableItemIds = append(preview.UnavailableItemIds, input.ItemID)
			continue
		}
		preview.Lines = append(preview.Lines, newOrderLine(item, input.Qty))
		preview.Subtotal = preview.Subtotal.Add(item.Price.Mul(decimal.NewFromInt(int64(input.Qty))))
		preview.NeedsPrescription = preview.NeedsPrescription || item.PrescriptionOnly
	}
	return preview
}

func newOrderLine(item db.CatalogItem, qty int) api.OrderLine {
	line := api.OrderLine{
		ItemID: item.ID, Name: item.Name, Unit: item.Unit, Qty: qty, UnitPrice: item.Price, PrescriptionOnly: item.PrescriptionOnly,
	}
	if item.PackSize != "" {
		line.Name += " (" + item.PackSize + ")"
	}
	if item.Stock != nil && *item.Stock < qty {
		line.AvailableStock = item.Stock
	}
	return line
}
