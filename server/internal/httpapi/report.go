package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	result, err := h.Reports.Create(ctx, auth.FromContext(ctx).UserID, *request.Body, request.Params.IdempotencyKey)
	return api.CreateReport201JSONResponse(result), err
}

func (h *Handler) ListMyReports(ctx context.Context, request api.ListMyReportsRequestObject) (api.ListMyReportsResponseObject, error) {
	result, err := h.Reports.ListOwn(ctx, auth.FromContext(ctx).UserID, request.Params)
	return api.ListMyReports200JSONResponse(result), err
}

func (h *Handler) UpdateReport(ctx context.Context, request api.UpdateReportRequestObject) (api.UpdateReportResponseObject, error) {
	result, err := h.Reports.Update(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body)
	return api.UpdateReport200JSONResponse(result), err
}

func (h *Handler) DeleteReport(ctx context.Context, request api.DeleteReportRequestObject) (api.DeleteReportResponseObject, error) {
	return api.DeleteReport204Response{}, h.Reports.Delete(ctx, auth.FromContext(ctx).UserID, request.ID)
}
