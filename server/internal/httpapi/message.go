package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	result, err := h.Messages.List(ctx, auth.FromContext(ctx).UserID, request.ID, request.Params)
	return api.ListMessages200JSONResponse(result), err
}

func (h *Handler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	result, err := h.Messages.Send(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body, request.Params.IdempotencyKey)
	return api.SendMessage201JSONResponse(result), err
}

func (h *Handler) MarkMessagesRead(ctx context.Context, request api.MarkMessagesReadRequestObject) (api.MarkMessagesReadResponseObject, error) {
	return api.MarkMessagesRead204Response{}, h.Messages.MarkRead(ctx, auth.FromContext(ctx).UserID, request.ID)
}
