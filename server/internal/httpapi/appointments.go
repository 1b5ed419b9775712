package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) ListSlots(ctx context.Context, request api.ListSlotsRequestObject) (api.ListSlotsResponseObject, error) {
	page, err := h.Bookings.ListSlots(ctx, request.ID, request.Params)
	return api.ListSlots200JSONResponse(page), err
}

func (h *Handler) RescheduleBooking(ctx context.Context, request api.RescheduleBookingRequestObject) (api.RescheduleBookingResponseObject, error) {
	result, err := h.Bookings.Reschedule(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.RescheduleBooking200JSONResponse(result), err
}

func (h *Handler) EnableEarlierSlotAlert(ctx context.Context, request api.EnableEarlierSlotAlertRequestObject) (api.EnableEarlierSlotAlertResponseObject, error) {
	result, err := h.Bookings.SetEarlierSlotAlert(ctx, auth.FromContext(ctx), request.ID, true)
	return api.EnableEarlierSlotAlert200JSONResponse(result), err
}

func (h *Handler) DisableEarlierSlotAlert(ctx context.Context, request api.DisableEarlierSlotAlertRequestObject) (api.DisableEarlierSlotAlertResponseObject, error) {
	result, err := h.Bookings.SetEarlierSlotAlert(ctx, auth.FromContext(ctx), request.ID, false)
	return api.DisableEarlierSlotAlert200JSONResponse(result), err
}

func (h *Handler) DeleteBlockedTime(ctx context.Context, request api.DeleteBlockedTimeRequestObject) (api.DeleteBlockedTimeResponseObject, error) {
	return api.DeleteBlockedTime204Response{}, h.Bookings.UnblockTime(ctx, auth.FromContext(ctx), request.ID)
}
