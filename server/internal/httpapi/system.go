package httpapi

import (
	"context"
	"time"

	"wanza.et/server/api"
)

const readinessTimeout = 2 * time.Second

func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

// GetReadiness stays 200 without Redis, because the server then still takes bookings.
// It does not wait for Redis either, which would make a load balancer's probe time out.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	health := api.Health{Database: h.DB.Pool.Ping(ctx) == nil, Redis: h.Events.IsRelayAvailable()}
	if !health.Database {
		return api.GetReadiness503JSONResponse(health), nil
	}
	return api.GetReadiness200JSONResponse(health), nil
}
