package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) ListProviderCatalog(ctx context.Context, request api.ListProviderCatalogRequestObject) (api.ListProviderCatalogResponseObject, error) {
	result, err := h.Catalog.ListPublicItems(ctx, request.ID, request.Params)
	return api.ListProviderCatalog200JSONResponse(result), err
}

func (h *Handler) ListMyCatalog(ctx context.Context, request api.ListMyCatalogRequestObject) (api.ListMyCatalogResponseObject, error) {
	result, err := h.Catalog.ListOwnItems(ctx, auth.FromContext(ctx), request.Params)
	return api.ListMyCatalog200JSONResponse(result), err
}

func (h *Handler) CreateCatalogItem(ctx context.Context, request api.CreateCatalogItemRequestObject) (api.CreateCatalogItemResponseObject, error) {
	result, err := h.Catalog.CreateItem(ctx, auth.FromContext(ctx), *request.Body, request.Params.IdempotencyKey)
	return api.CreateCatalogItem201JSONResponse(result), err
}

func (h *Handler) UpdateCatalogItem(ctx context.Context, request api.UpdateCatalogItemRequestObject) (api.UpdateCatalogItemResponseObject, error) {
	result, err := h.Catalog.UpdateItem(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.UpdateCatalogItem200JSONResponse(result), err
}

func (h *Handler) UpdateCatalogItems(ctx context.Context, request api.UpdateCatalogItemsRequestObject) (api.UpdateCatalogItemsResponseObject, error) {
	return api.UpdateCatalogItems204Response{}, h.Catalog.UpdateItems(ctx, auth.FromContext(ctx), *request.Body)
}

func (h *Handler) DeleteCatalogItem(ctx context.Context, request api.DeleteCatalogItemRequestObject) (api.DeleteCatalogItemResponseObject, error) {
	return api.DeleteCatalogItem204Response{}, h.Catalog.DeleteItem(ctx, auth.FromContext(ctx), request.ID)
}
