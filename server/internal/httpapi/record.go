package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) ListPatientRecords(ctx context.Context, request api.ListPatientRecordsRequestObject) (api.ListPatientRecordsResponseObject, error) {
	result, err := h.Records.List(ctx, auth.FromContext(ctx).UserID, request.Params)
	return api.ListPatientRecords200JSONResponse(result), err
}
