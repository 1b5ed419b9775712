package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) SearchProviders(ctx context.Context, request api.SearchProvidersRequestObject) (api.SearchProvidersResponseObject, error) {
	result, err := h.Search.SearchProviders(ctx, request.Params)
	return api.SearchProviders200JSONResponse(result), err
}

func (h *Handler) SearchDrugs(ctx context.Context, request api.SearchDrugsRequestObject) (api.SearchDrugsResponseObject, error) {
	result, err := h.Search.SearchItems(ctx, request.Params)
	return api.SearchDrugs200JSONResponse(result), err
}

func (h *Handler) GetProvider(ctx context.Context, request api.GetProviderRequestObject) (api.GetProviderResponseObject, error) {
	result, err := h.Search.GetProvider(ctx, request.ID)
	return api.GetProvider200JSONResponse(result), err
}

func (h *Handler) ListFavorites(ctx context.Context, _ api.ListFavoritesRequestObject) (api.ListFavoritesResponseObject, error) {
	result, err := h.Search.ListFavorites(ctx, auth.FromContext(ctx).UserID)
	return api.ListFavorites200JSONResponse(result), err
}

func (h *Handler) AddFavorite(ctx context.Context, request api.AddFavoriteRequestObject) (api.AddFavoriteResponseObject, error) {
	return api.AddFavorite204Response{}, h.Search.AddFavorite(ctx, auth.FromContext(ctx).UserID, request.ID)
}

func (h *Handler) RemoveFavorite(ctx context.Context, request api.RemoveFavoriteRequestObject) (api.RemoveFavoriteResponseObject, error) {
	return api.RemoveFavorite204Response{}, h.Search.RemoveFavorite(ctx, auth.FromContext(ctx).UserID, request.ID)
}
