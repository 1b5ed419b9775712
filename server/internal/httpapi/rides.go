package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) GetAmbulanceAvailability(ctx context.Context, request api.GetAmbulanceAvailabilityRequestObject) (api.GetAmbulanceAvailabilityResponseObject, error) {
	result, err := h.Dispatch.GetAmbulanceAvailability(ctx, request.Params)
	return api.GetAmbulanceAvailability200JSONResponse(result), err
}

func (h *Handler) CreateRide(ctx context.Context, request api.CreateRideRequestObject) (api.CreateRideResponseObject, error) {
	result, err := h.Bookings.CreatePassengerRide(ctx, auth.FromContext(ctx), request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.CreateRide201JSONResponse(result), err
}

func (h *Handler) PreviewRide(ctx context.Context, request api.PreviewRideRequestObject) (api.PreviewRideResponseObject, error) {
	result, err := h.Bookings.PreviewPassengerRide(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.PreviewRide200JSONResponse(result), err
}

func (h *Handler) RetryRide(ctx context.Context, request api.RetryRideRequestObject) (api.RetryRideResponseObject, error) {
	result, err := h.Bookings.RetryRide(ctx, auth.FromContext(ctx), request.ID, request.Params.IdempotencyKey)
	return api.RetryRide200JSONResponse(result), err
}

func (h *Handler) SwitchToPickup(ctx context.Context, request api.SwitchToPickupRequestObject) (api.SwitchToPickupResponseObject, error) {
	result, err := h.Bookings.SwitchToPickup(ctx, auth.FromContext(ctx), request.ID)
	return api.SwitchToPickup200JSONResponse(result), err
}

func (h *Handler) ChangeRideState(ctx context.Context, request api.ChangeRideStateRequestObject) (api.ChangeRideStateResponseObject, error) {
	result, err := h.Bookings.ChangeRideState(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.ChangeRideState200JSONResponse(result), err
}

func (h *Handler) DeclineOffer(ctx context.Context, request api.DeclineOfferRequestObject) (api.DeclineOfferResponseObject, error) {
	return api.DeclineOffer204Response{}, h.Bookings.DeclineOffer(ctx, auth.FromContext(ctx).DriverID, request.ID)
}

func (h *Handler) SavePresence(ctx context.Context, request api.SavePresenceRequestObject) (api.SavePresenceResponseObject, error) {
	result, err := h.Bookings.SavePresence(ctx, auth.FromContext(ctx).DriverID, *request.Body)
	return api.SavePresence200JSONResponse(result), err
}
