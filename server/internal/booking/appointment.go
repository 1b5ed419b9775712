package booking

import (
	"context"
	"time"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/schedule"
)

// maxUnansweredRequestCount keeps one client from holding all of a provider's slots.
const maxUnansweredRequestCount = 5

func (s *Service) prepareAppointment(ctx context.Context, tx *postgres.Tx, draft *draft) error {
	if err := draft.resolveService(ctx, tx.Queries); err != nil {
		return err
	}
	if err := draft.resolveSlot(ctx, tx.Queries); err != nil {
		return err
	}
	if draft.IsInstantlyConfirmed {
		return nil
	}
	return draft.checkRequestLimit(ctx, tx.Queries)
}

func (d *draft) resolveService(ctx context.Context, q *db.Queries) error {
	if d.Input.ServiceID == nil {
		return apperror.Required("serviceId")
	}
	service, err := q.GetAppointmentService(ctx, db.GetAppointmentServiceParams{ID: *d.Input.ServiceID, ProviderID: *d.ProviderID})
	if postgres.IsNoRows(err) {
		return apperror.Conflict("service_unavailable", "serviceId %s is not an active service of the provider", d.Input.ServiceID)
	}
	d.ServiceID, d.ServiceName, d.Total = d.Input.ServiceID, &service.Name, service.Price
	return err
}

func (d *draft) resolveSlot(ctx context.Context, q *db.Queries) error {
	if d.Input.SlotStart == nil {
		return apperror.Required("slotStart")
	}
	slot, err := schedule.FindOfferedSlot(ctx, q, *d.ProviderID, d.Input.ScheduleID, *d.Input.SlotStart, d.CreatedAt)
	if err != nil {
		return err
	}
	d.ScheduleID, d.ScheduleName = &slot.Schedule.ID, lo.EmptyableToPtr(slot.Schedule.Name)
	d.SlotStart, d.SlotEnd = &slot.Start, &slot.End
	d.IsInstantlyConfirmed = slot.Schedule.InstantConfirmation
	return nil
}

func (d *draft) checkRequestLimit(ctx context.Context, q *db.Queries) error {
	requestCount, err := q.CountUnansweredAppointments(ctx, db.CountUnansweredAppointmentsParams{
		ClientID: d.ClientID, ProviderID: *d.ProviderID, Now: d.CreatedAt,
	})
	if err == nil && requestCount >= maxUnansweredRequestCount {
		return apperror.Conflict("too_many_requests", "a client has at most %d unanswered requests per provider", maxUnansweredRequestCount).
			WithDetail("limit", maxUnansweredRequestCount)
	}
	return err
}

func (s *Service) handleAppointmentTransition(ctx context.Context, tx *postgres.Tx, booking *record, applied change) error {
	if applied.State != api.BookingStateCancelled && applied.State != api.BookingStateRejected {
		return nil
	}
	return s.announceFreedTime(ctx, tx, newFreedSlot(booking))
}

func listAppointmentActions(booking view, now time.Time) []api.BookingAction {
	if booking.Viewer != api.PartyClient || checkMovable(booking.State, booking.SlotStart, booking.ExpiresAt, now) != nil {
		return nil
	}
	return []api.BookingAction{api.BookingActionReschedule, api.BookingActionAlertEarlierSlot}
}
