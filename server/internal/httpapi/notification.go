package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	result, err := h.Notifications.List(ctx, auth.FromContext(ctx).UserID, request.Params)
	return api.ListNotifications200JSONResponse(result), err
}

func (h *Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, auth.FromContext(ctx).UserID, *request.Body)
}
