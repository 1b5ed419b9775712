package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) ListSchedules(ctx context.Context, _ api.ListSchedulesRequestObject) (api.ListSchedulesResponseObject, error) {
	page, err := h.Schedules.List(ctx, auth.FromContext(ctx))
	return api.ListSchedules200JSONResponse(page), err
}

func (h *Handler) CreateSchedule(ctx context.Context, request api.CreateScheduleRequestObject) (api.CreateScheduleResponseObject, error) {
	result, err := h.Schedules.Create(ctx, auth.FromContext(ctx), *request.Body, request.Params.IdempotencyKey)
	return api.CreateSchedule201JSONResponse(result), err
}

func (h *Handler) UpdateSchedule(ctx context.Context, request api.UpdateScheduleRequestObject) (api.UpdateScheduleResponseObject, error) {
	result, err := h.Schedules.Update(ctx, auth.FromContext(ctx), request.ID, *request.Body)
	return api.UpdateSchedule200JSONResponse(result), err
}

func (h *Handler) DeleteSchedule(ctx context.Context, request api.DeleteScheduleRequestObject) (api.DeleteScheduleResponseObject, error) {
	return api.DeleteSchedule204Response{}, h.Schedules.Delete(ctx, auth.FromContext(ctx), request.ID)
}

func (h *Handler) SaveHours(ctx context.Context, request api.SaveHoursRequestObject) (api.SaveHoursResponseObject, error) {
	result, err := h.Schedules.SaveHours(ctx, auth.FromContext(ctx), *request.Body)
	return api.SaveHours200JSONResponse(result), err
}

func (h *Handler) ListBlockedTimes(ctx context.Context, _ api.ListBlockedTimesRequestObject) (api.ListBlockedTimesResponseObject, error) {
	page, err := h.Schedules.ListBlockedTimes(ctx, auth.FromContext(ctx))
	return api.ListBlockedTimes200JSONResponse(page), err
}

func (h *Handler) CreateBlockedTime(ctx context.Context, request api.CreateBlockedTimeRequestObject) (api.CreateBlockedTimeResponseObject, error) {
	result, err := h.Schedules.CreateBlockedTime(ctx, auth.FromContext(ctx), *request.Body, request.Params.IdempotencyKey)
	return api.CreateBlockedTime201JSONResponse(result), err
}
