package httpapi

import (
	"context"
	"net/http"
	"time"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/realtime"
)

const readinessTimeout = 2 * time.Second

func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

// GetReadiness stays 200 without Redis, because the server then still takes bookings.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	health := api.Health{Database: h.DB.Pool.Ping(ctx) == nil, Redis: h.Redis.Ping(ctx).Err() == nil}
	if !health.Database {
		return api.GetReadiness503JSONResponse(health), nil
	}
	return api.GetReadiness200JSONResponse(health), nil
}

func (h *Handler) acceptWebSocket(writer http.ResponseWriter, request *http.Request) {
	principal, err := h.Authenticator.Authenticate(request.Context(), realtime.ReadAccessToken(request))
	if err == nil {
		err = auth.Authorize(principal, auth.AccessActive)
	}
	if err != nil {
		writeError(writer, request, err)
		return
	}
	h.Events.Accept(writer, request, principal.UserID, principal.SessionID)
}
