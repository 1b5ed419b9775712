package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) GetMyProvider(ctx context.Context, _ api.GetMyProviderRequestObject) (api.GetMyProviderResponseObject, error) {
	result, err := h.Providers.GetProvider(ctx, auth.FromContext(ctx).UserID)
	return api.GetMyProvider200JSONResponse(result), err
}

func (h *Handler) SaveMyProvider(ctx context.Context, request api.SaveMyProviderRequestObject) (api.SaveMyProviderResponseObject, error) {
	result, err := h.Providers.SaveProvider(ctx, auth.FromContext(ctx).UserID, *request.Body)
	return api.SaveMyProvider200JSONResponse(result), err
}
