package httpapi

import (
	"context"

	"wanza.et/server/api"
)

func (h *Handler) Register(ctx context.Context, request api.RegisterRequestObject) (api.RegisterResponseObject, error) {
	result, err := h.Accounts.Register(ctx, *request.Body)
	return api.Register201JSONResponse(result), err
}

func (h *Handler) ResendCode(ctx context.Context, request api.ResendCodeRequestObject) (api.ResendCodeResponseObject, error) {
	return api.ResendCode204Response{}, h.Accounts.ResendCode(ctx, request.Body.RegistrationID)
}

func (h *Handler) VerifyRegistration(ctx context.Context, request api.VerifyRegistrationRequestObject) (api.VerifyRegistrationResponseObject, error) {
	result, err := h.Accounts.VerifyRegistration(ctx, *request.Body)
	return api.VerifyRegistration200JSONResponse(result), err
}

func (h *Handler) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	result, err := h.Accounts.Login(ctx, *request.Body)
	return api.Login200JSONResponse(result), err
}

func (h *Handler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	result, err := h.Accounts.RefreshSession(ctx, request.Body.RefreshToken, request.Params.IdempotencyKey)
	return api.RefreshSession200JSONResponse(result), err
}

func (h *Handler) Logout(ctx context.Context, request api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	return api.Logout204Response{}, h.Accounts.Logout(ctx, request.Body.RefreshToken)
}

func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, *request.Body)
}

func (h *Handler) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	result, err := h.Accounts.ConfirmPasswordReset(ctx, *request.Body)
	return api.ConfirmPasswordReset200JSONResponse(result), err
}
