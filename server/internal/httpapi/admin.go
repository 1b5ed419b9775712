package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) ListProviderApplications(ctx context.Context, request api.ListProviderApplicationsRequestObject) (api.ListProviderApplicationsResponseObject, error) {
	result, err := h.Admin.ListProviders(ctx, request.Params)
	return api.ListProviderApplications200JSONResponse(result), err
}

func (h *Handler) SetProviderStatus(ctx context.Context, request api.SetProviderStatusRequestObject) (api.SetProviderStatusResponseObject, error) {
	result, err := h.Admin.SetProviderStatus(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body)
	return api.SetProviderStatus200JSONResponse(result), err
}

func (h *Handler) ListDriverApplications(ctx context.Context, request api.ListDriverApplicationsRequestObject) (api.ListDriverApplicationsResponseObject, error) {
	result, err := h.Admin.ListDrivers(ctx, request.Params)
	return api.ListDriverApplications200JSONResponse(result), err
}

func (h *Handler) SetDriverStatus(ctx context.Context, request api.SetDriverStatusRequestObject) (api.SetDriverStatusResponseObject, error) {
	result, err := h.Admin.SetDriverStatus(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body)
	return api.SetDriverStatus200JSONResponse(result), err
}

func (h *Handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	result, err := h.Admin.ListReports(ctx, request.Params)
	return api.ListReports200JSONResponse(result), err
}

func (h *Handler) SetReportStatus(ctx context.Context, request api.SetReportStatusRequestObject) (api.SetReportStatusResponseObject, error) {
	result, err := h.Admin.SetReportStatus(ctx, auth.FromContext(ctx).UserID, request.ID, request.Body.Status)
	return api.SetReportStatus200JSONResponse(result), err
}

func (h *Handler) SearchUsers(ctx context.Context, request api.SearchUsersRequestObject) (api.SearchUsersResponseObject, error) {
	result, err := h.Admin.SearchUsers(ctx, request.Params)
	return api.SearchUsers200JSONResponse(result), err
}

func (h *Handler) SetUserStatus(ctx context.Context, request api.SetUserStatusRequestObject) (api.SetUserStatusResponseObject, error) {
	result, err := h.Admin.SetUserStatus(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body)
	return api.SetUserStatus200JSONResponse(result), err
}

func (h *Handler) ReleasePhone(ctx context.Context, request api.ReleasePhoneRequestObject) (api.ReleasePhoneResponseObject, error) {
	result, err := h.Admin.ReleasePhone(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body)
	return api.ReleasePhone200JSONResponse(result), err
}

func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	result, err := h.Admin.ListAuditEntries(ctx, request.Params)
	return api.ListAuditEntries200JSONResponse(result), err
}

func (h *Handler) GetFareSettings(ctx context.Context, _ api.GetFareSettingsRequestObject) (api.GetFareSettingsResponseObject, error) {
	result, err := h.Admin.GetFareSettings(ctx)
	return api.GetFareSettings200JSONResponse(result), err
}

func (h *Handler) SaveFareSettings(ctx context.Context, request api.SaveFareSettingsRequestObject) (api.SaveFareSettingsResponseObject, error) {
	result, err := h.Admin.SaveFareSettings(ctx, auth.FromContext(ctx).UserID, *request.Body)
	return api.SaveFareSettings200JSONResponse(result), err
}
