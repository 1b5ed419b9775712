package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) GetMyDriver(ctx context.Context, _ api.GetMyDriverRequestObject) (api.GetMyDriverResponseObject, error) {
	result, err := h.Dispatch.GetDriver(ctx, auth.FromContext(ctx).DriverID)
	return api.GetMyDriver200JSONResponse(result), err
}

func (h *Handler) SaveMyDriver(ctx context.Context, request api.SaveMyDriverRequestObject) (api.SaveMyDriverResponseObject, error) {
	result, err := h.Dispatch.SaveDriver(ctx, auth.FromContext(ctx).UserID, *request.Body)
	return api.SaveMyDriver200JSONResponse(result), err
}

func (h *Handler) RequestFleetLink(ctx context.Context, request api.RequestFleetLinkRequestObject) (api.RequestFleetLinkResponseObject, error) {
	result, err := h.Dispatch.RequestFleetLink(ctx, auth.FromContext(ctx).DriverID, request.Body.ProviderID)
	return api.RequestFleetLink200JSONResponse(result), err
}

func (h *Handler) LeaveFleet(ctx context.Context, _ api.LeaveFleetRequestObject) (api.LeaveFleetResponseObject, error) {
	result, err := h.Dispatch.LeaveFleet(ctx, auth.FromContext(ctx).DriverID)
	return api.LeaveFleet200JSONResponse(result), err
}

func (h *Handler) GetPresence(ctx context.Context, _ api.GetPresenceRequestObject) (api.GetPresenceResponseObject, error) {
	result, err := h.Dispatch.GetPresence(ctx, auth.FromContext(ctx).DriverID)
	return api.GetPresence200JSONResponse(result), err
}

func (h *Handler) ListOffers(ctx context.Context, _ api.ListOffersRequestObject) (api.ListOffersResponseObject, error) {
	result, err := h.Dispatch.ListOffers(ctx, auth.FromContext(ctx).DriverID)
	return api.ListOffers200JSONResponse(result), err
}

func (h *Handler) ListJobs(ctx context.Context, request api.ListJobsRequestObject) (api.ListJobsResponseObject, error) {
	result, err := h.Dispatch.ListJobs(ctx, auth.FromContext(ctx).DriverID, request.Params)
	return api.ListJobs200JSONResponse(result), err
}

func (h *Handler) ListFleetDrivers(ctx context.Context, request api.ListFleetDriversRequestObject) (api.ListFleetDriversResponseObject, error) {
	result, err := h.Dispatch.ListFleetDrivers(ctx, auth.FromContext(ctx).ProviderID, request.Params)
	return api.ListFleetDrivers200JSONResponse(result), err
}

func (h *Handler) ConfirmFleetDriver(ctx context.Context, request api.ConfirmFleetDriverRequestObject) (api.ConfirmFleetDriverResponseObject, error) {
	return api.ConfirmFleetDriver204Response{}, h.Dispatch.ConfirmFleetDriver(ctx, auth.FromContext(ctx).ProviderID, request.ID)
}

func (h *Handler) RemoveFleetDriver(ctx context.Context, request api.RemoveFleetDriverRequestObject) (api.RemoveFleetDriverResponseObject, error) {
	return api.RemoveFleetDriver204Response{}, h.Dispatch.RemoveFleetDriver(ctx, auth.FromContext(ctx).ProviderID, request.ID)
}
