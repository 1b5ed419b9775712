package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	result, err := h.Accounts.GetUser(ctx, auth.FromContext(ctx).UserID)
	return api.GetMe200JSONResponse(result), err
}

func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	result, err := h.Accounts.UpdateUser(ctx, auth.FromContext(ctx).UserID, *request.Body)
	return api.UpdateMe200JSONResponse(result), err
}

func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, auth.FromContext(ctx), *request.Body)
}

func (h *Handler) RequestEmailChange(ctx context.Context, request api.RequestEmailChangeRequestObject) (api.RequestEmailChangeResponseObject, error) {
	return api.RequestEmailChange204Response{}, h.Accounts.RequestEmailChange(ctx, auth.FromContext(ctx), *request.Body)
}

func (h *Handler) ConfirmEmailChange(ctx context.Context, request api.ConfirmEmailChangeRequestObject) (api.ConfirmEmailChangeResponseObject, error) {
	result, err := h.Accounts.ConfirmEmailChange(ctx, auth.FromContext(ctx), *request.Body)
	return api.ConfirmEmailChange200JSONResponse(result), err
}

func (h *Handler) ListFamilyMembers(ctx context.Context, _ api.ListFamilyMembersRequestObject) (api.ListFamilyMembersResponseObject, error) {
	result, err := h.Accounts.ListFamilyMembers(ctx, auth.FromContext(ctx).UserID)
	return api.ListFamilyMembers200JSONResponse(result), err
}

func (h *Handler) CreateFamilyMember(ctx context.Context, request api.CreateFamilyMemberRequestObject) (api.CreateFamilyMemberResponseObject, error) {
	result, err := h.Accounts.CreateFamilyMember(ctx, auth.FromContext(ctx).UserID, *request.Body, request.Params.IdempotencyKey)
	return api.CreateFamilyMember201JSONResponse(result), err
}

func (h *Handler) UpdateFamilyMember(ctx context.Context, request api.UpdateFamilyMemberRequestObject) (api.UpdateFamilyMemberResponseObject, error) {
	result, err := h.Accounts.UpdateFamilyMember(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body)
	return api.UpdateFamilyMember200JSONResponse(result), err
}

func (h *Handler) DeleteFamilyMember(ctx context.Context, request api.DeleteFamilyMemberRequestObject) (api.DeleteFamilyMemberResponseObject, error) {
	return api.DeleteFamilyMember204Response{}, h.Accounts.DeleteFamilyMember(ctx, auth.FromContext(ctx).UserID, request.ID)
}

func (h *Handler) ListAddresses(ctx context.Context, _ api.ListAddressesRequestObject) (api.ListAddressesResponseObject, error) {
	result, err := h.Accounts.ListAddresses(ctx, auth.FromContext(ctx).UserID)
	return api.ListAddresses200JSONResponse(result), err
}

func (h *Handler) CreateAddress(ctx context.Context, request api.CreateAddressRequestObject) (api.CreateAddressResponseObject, error) {
	result, err := h.Accounts.CreateAddress(ctx, auth.FromContext(ctx).UserID, *request.Body, request.Params.IdempotencyKey)
	return api.CreateAddress201JSONResponse(result), err
}

func (h *Handler) UpdateAddress(ctx context.Context, request api.UpdateAddressRequestObject) (api.UpdateAddressResponseObject, error) {
	result, err := h.Accounts.UpdateAddress(ctx, auth.FromContext(ctx).UserID, request.ID, *request.Body)
	return api.UpdateAddress200JSONResponse(result), err
}

func (h *Handler) DeleteAddress(ctx context.Context, request api.DeleteAddressRequestObject) (api.DeleteAddressResponseObject, error) {
	return api.DeleteAddress204Response{}, h.Accounts.DeleteAddress(ctx, auth.FromContext(ctx).UserID, request.ID)
}
