package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Lifecycle.Delete(ctx, auth.FromContext(ctx).UserID, request.Body.Password)
}
