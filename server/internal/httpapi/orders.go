package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) PreviewBooking(ctx context.Context, request api.PreviewBookingRequestObject) (api.PreviewBookingResponseObject, error) {
	result, err := h.Bookings.PreviewOrder(ctx, auth.FromContext(ctx), *request.Body)
	return api.PreviewBooking200JSONResponse(result), err
}
