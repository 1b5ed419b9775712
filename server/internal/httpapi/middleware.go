package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

// logRequests logs the route pattern and never the URL, whose ids and query hold personal data.
func logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startedAt := time.Now()
		recorder := middleware.NewWrapResponseWriter(writer, request.ProtoMajor)
		next.ServeHTTP(recorder, request)
		slog.LogAttrs(request.Context(), slog.LevelInfo, "request",
			slog.String("method", request.Method),
			slog.String("route", getRoutePattern(request)),
			slog.Int("status", recorder.Status()),
			slog.Duration("duration", time.Since(startedAt)))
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
