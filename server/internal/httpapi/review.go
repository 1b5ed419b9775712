package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) CreateReview(ctx context.Context, request api.CreateReviewRequestObject) (api.CreateReviewResponseObject, error) {
	result, err := h.Reviews.Create(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.CreateReview201JSONResponse(result), err
}

func (h *Handler) UpdateReview(ctx context.Context, request api.UpdateReviewRequestObject) (api.UpdateReviewResponseObject, error) {
	result, err := h.Reviews.Update(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body)
	return api.UpdateReview200JSONResponse(result), err
}

func (h *Handler) DeleteReview(ctx context.Context, request api.DeleteReviewRequestObject) (api.DeleteReviewResponseObject, error) {
	return api.DeleteReview204Response{}, h.Reviews.Delete(ctx, auth.FromContext(ctx).UserID, request.ID)
}

func (h *Handler) ListMyReviews(ctx context.Context, request api.ListMyReviewsRequestObject) (api.ListMyReviewsResponseObject, error) {
	result, err := h.Reviews.ListOwn(ctx, auth.FromContext(ctx).UserID, request.Params)
	return api.ListMyReviews200JSONResponse(result), err
}

func (h *Handler) ListProviderReviews(ctx context.Context, request api.ListProviderReviewsRequestObject) (api.ListProviderReviewsResponseObject, error) {
	result, err := h.Reviews.ListPublic(ctx, request.ID, request.Params.Cursor, request.Params.Limit)
	return api.ListProviderReviews200JSONResponse(result), err
}
