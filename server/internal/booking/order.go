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

func (s *Service) prepareOrder(context.Context, *postgres.Tx, *draft) error {
	return nil
}

func (s *Service) insertOrderLines(context.Context, *postgres.Tx, *record, *draft) error {
	return nil
}

func (s *Service) handleOrderTransition(context.Context, *postgres.Tx, *record, change) error {
	return nil
}

func checkPrescription(lines []api.OrderLine, attachmentIDs []uuid.UUID) error {
	if len(attachmentIDs) == 0 && lo.SomeBy(lines, func(line api.OrderLine) bool { return line.PrescriptionOnly }) {
		return apperror.Invalid("prescription_required", "attachmentUrls", "a prescription-only item needs a prescription photo")
	}
	return nil
}

func attachOrderLines(ctx context.Context, q *db.Queries, bookings bookingsByID) error {
	lines, err := q.ListBookingLines(ctx, lo.Keys(bookings))
	for _, line := range lines {
		booking := bookings[line.BookingID]
		booking.Lines = append(booking.Lines, api.OrderLine{
			ItemID: line.ItemID, Name: line.Name, Unit: line.Unit, Qty: line.Qty,
			UnitPrice: line.UnitPrice, PrescriptionOnly: line.PrescriptionOnly,
		})
	}
	return err
}
