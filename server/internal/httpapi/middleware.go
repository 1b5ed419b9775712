package httpapi

import (
	"cmp"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

// observeRequests logs and counts the route pattern and never the URL, whose ids and query hold personal data.
func (h *Handler) observeRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startedAt := time.Now()
		recorder := middleware.NewWrapResponseWriter(writer, request.ProtoMajor)
		next.ServeHTTP(recorder, request)

		duration := time.Since(startedAt)
		status := cmp.Or(recorder.Status(), http.StatusSwitchingProtocols) // A WebSocket upgrade bypasses the recorder.
		method, route := request.Method, getRoutePattern(request)
		if route == "" {
			method, route = "other", "unmatched" // Without a route, the method is arbitrary text.
		}
		h.Metrics.ObserveRequest(method, route, status, duration)
		slog.LogAttrs(request.Context(), slog.LevelInfo, "request",
			slog.String("method", method),
			slog.String("route", route),
			slog.Int("status", status),
			slog.Duration("duration", duration))
	})
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(writer, request, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(writer, request)
	})
}

func getRoutePattern(request *http.Request) string {
	return chi.RouteContext(request.Context()).RoutePattern()
}
