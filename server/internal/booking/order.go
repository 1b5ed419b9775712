package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

func (s *Service) prepareOrder(ctx context.Context, tx *postgres.Tx, draft *draft) error {
	preview, err := priceOrder(ctx, tx.Queries, draft)
	if err != nil {
		return err
	}
	if itemID, ok := lo.First(preview.UnavailableItemIds); ok {
		return apperror.Conflict("item_unavailable", "item %s is not on sale at this provider", itemID).WithDetail("itemId", itemID)
	}
	if line, ok := lo.Find(preview.Lines, func(line api.OrderLine) bool { return line.AvailableStock != nil }); ok {
		return newShortageError(line.ItemID, line.Name, *line.AvailableStock)
	}
	draft.Lines, draft.Total, draft.DistanceKm = preview.Lines, preview.Total, preview.DistanceKm
	if draft.Fulfilment == api.FulfilmentDelivery {
		draft.DeliveryFare = &preview.Fare
	}
	return checkPrescription(draft.Lines, draft.AttachmentIds)
}

func (s *Service) insertOrderLines(ctx context.Context, tx *postgres.Tx, booking *record, draft *draft) error {
	_, err := tx.InsertOrderLines(ctx, lo.Map(draft.Lines, func(line api.OrderLine, index int) db.InsertOrderLinesParams {
		return db.InsertOrderLinesParams{
			BookingID: booking.ID, LineIndex: index, ItemID: line.ItemID, Name: line.Name, Unit: line.Unit,
			Qty: line.Qty, UnitPrice: line.UnitPrice, PrescriptionOnly: line.PrescriptionOnly,
		}
	}))
	return err
}

// handleOrderTransition moves stock. lockBooking holds the provider's row, so no other transaction changes its items.
func (s *Service) handleOrderTransition(ctx context.Context, tx *postgres.Tx, booking *record, applied change) error {
	switch applied.State {
	case api.BookingStateAccepted:
		return deductStock(ctx, tx.Queries, booking.ID)
	case api.BookingStateCancelled:
		return tx.RestoreOrderStock(ctx, booking.ID)
	default:
		return nil
	}
}

func deductStock(ctx context.Context, q *db.Queries, bookingID uuid.UUID) error {
	shortages, err := q.ListOrderShortages(ctx, []uuid.UUID{bookingID})
	if err != nil {
		return err
	}
	if shortage, ok := lo.First(shortages); ok {
		return newShortageError(shortage.ItemID, shortage.Name, *shortage.Stock)
	}
	return q.DeductOrderStock(ctx, bookingID)
}

func newShortageError(itemID uuid.UUID, name string, availableStock int) error {
	return apperror.Conflict("insufficient_stock", "qty of %s must be at most its stock of %d", name, availableStock).
		WithDetail("itemId", itemID).WithDetail("name", name).WithDetail("availableStock", availableStock)
}

// checkPrescription takes attachmentIDs that are known to be the client's own uploads.
func checkPrescription(lines []api.OrderLine, attachmentIDs []uuid.UUID) error {
	line, needsPrescription := lo.Find(lines, func(line api.OrderLine) bool { return line.PrescriptionOnly })
	if needsPrescription && len(attachmentIDs) == 0 {
		return apperror.Invalid("prescription_required", "attachmentUrls", "%s needs a prescription photo in attachmentUrls", line.Name).
			WithDetail("name", line.Name)
	}
	return nil
}

func attachOrderLines(ctx context.Context, q *db.Queries, bookings bookingsByID) error {
	lines, err := q.ListBookingLines(ctx, lo.Keys(bookings))
	if err != nil {
		return err
	}
	for _, line := range lines {
		booking := bookings[line.BookingID]
		booking.Lines = append(booking.Lines, api.OrderLine{
			ItemID: line.ItemID, Name: line.Name, Unit: line.Unit, Qty: line.Qty,
			UnitPrice: line.UnitPrice, PrescriptionOnly: line.PrescriptionOnly,
		})
	}
	return attachShortages(ctx, q, lo.PickBy(bookings, func(_ uuid.UUID, booking *api.Booking) bool {
		return booking.State == api.BookingStateRequested
	}))
}

// attachShortages marks the lines for which the stock has fallen below qty since the order was submitted.
func attachShortages(ctx context.Context, q *db.Queries, requestedOrders bookingsByID) error {
	if len(requestedOrders) == 0 {
		return nil
	}
	shortages, err := q.ListOrderShortages(ctx, lo.Keys(requestedOrders))
	for _, shortage := range shortages {
		requestedOrders[shortage.BookingID].Lines[shortage.LineIndex].AvailableStock = shortage.Stock
	}
	return err
}
