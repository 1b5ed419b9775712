package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	result, err := h.Bookings.Create(ctx, auth.FromContext(ctx), *request.Body, request.Params.IdempotencyKey)
	return api.CreateBooking201JSONResponse(result), err
}

func (h *Handler) ListBookings(ctx context.Context, request api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	result, err := h.Bookings.List(ctx, auth.FromContext(ctx), request.Params)
	return api.ListBookings200JSONResponse(result), err
}

func (h *Handler) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	result, err := h.Bookings.Get(ctx, auth.FromContext(ctx), request.ID)
	return api.GetBooking200JSONResponse(result), err
}

func (h *Handler) UpdateBooking(ctx context.Context, request api.UpdateBookingRequestObject) (api.UpdateBookingResponseObject, error) {
	result, err := h.Bookings.Update(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.UpdateBooking200JSONResponse(result), err
}

func (h *Handler) RemoveBooking(ctx context.Context, request api.RemoveBookingRequestObject) (api.RemoveBookingResponseObject, error) {
	return api.RemoveBooking204Response{}, h.Bookings.Remove(ctx, auth.FromContext(ctx), request.ID)
}

func (h *Handler) ChangeBookingState(ctx context.Context, request api.ChangeBookingStateRequestObject) (api.ChangeBookingStateResponseObject, error) {
	result, err := h.Bookings.ChangeState(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.ChangeBookingState200JSONResponse(result), err
}

func (h *Handler) SendQuote(ctx context.Context, request api.SendQuoteRequestObject) (api.SendQuoteResponseObject, error) {
	result, err := h.Bookings.SendQuote(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.SendQuote200JSONResponse(result), err
}

func (h *Handler) ConfirmQuote(ctx context.Context, request api.ConfirmQuoteRequestObject) (api.ConfirmQuoteResponseObject, error) {
	result, err := h.Bookings.ConfirmQuote(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.ConfirmQuote200JSONResponse(result), err
}

func (h *Handler) GetProviderDashboard(ctx context.Context, _ api.GetProviderDashboardRequestObject) (api.GetProviderDashboardResponseObject, error) {
	result, err := h.Bookings.GetDashboard(ctx, auth.FromContext(ctx).ProviderID)
	return api.GetProviderDashboard200JSONResponse(result), err
}
