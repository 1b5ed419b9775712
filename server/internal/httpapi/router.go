// Package httpapi serves the OpenAPI contract. Its handlers only call a service and wrap the result.
package httpapi

import (
	"fmt"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"wanza.et/server/api"
	"wanza.et/server/internal/account"
	"wanza.et/server/internal/accountlifecycle"
	"wanza.et/server/internal/admin"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/booking"
	"wanza.et/server/internal/catalog"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/message"
	"wanza.et/server/internal/metrics"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/realtime"
	"wanza.et/server/internal/record"
	"wanza.et/server/internal/report"
	"wanza.et/server/internal/review"
	"wanza.et/server/internal/schedule"
	"wanza.et/server/internal/search"
	"wanza.et/server/internal/upload"
)

// Handler implements the generated strict interface, with one file per feature.
type Handler struct {
	DB            *postgres.DB
	Authenticator *auth.Authenticator
	Events        *realtime.Hub
	Metrics       *metrics.Metrics

	Accounts      *account.Service
	Admin         *admin.Service
	Bookings      *booking.Service
	Catalog       *catalog.Service
	Dispatch      *dispatch.Service
	Lifecycle     *accountlifecycle.Service
	Messages      *message.Service
	Notifications *notification.Service
	Providers     *provider.Service
	Records       *record.Service
	Reports       *report.Service
	Reviews       *review.Service
	Schedules     *schedule.Service
	Search        *search.Service
	Uploads       *upload.Service
}

// NewRouter returns the server's root HTTP handler.
func NewRouter(handler *Handler) (http.Handler, error) {
	guard, err := newOperationGuard(handler.Authenticator)
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json"}), gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, fmt.Errorf("create gzip middleware: %w", err)
	}

	router := chi.NewRouter()
	router.Use(handler.observeRequests, recoverPanics)
	router.NotFound(writeRouteNotFound)
	router.MethodNotAllowed(writeRouteNotFound)
	router.Get("/ws", handler.acceptWebSocket)

	strictHandler := api.NewStrictHandlerWithOptions(handler, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter:       router.With(func(next http.Handler) http.Handler { return compress(next) }),
		Middlewares:      []api.MiddlewareFunc{guard.wrap},
		ErrorHandlerFunc: writeRequestError,
	})
	return router, nil
}

func writeRouteNotFound(writer http.ResponseWriter, request *http.Request) {
	writeError(writer, request, apperror.NotFound("route"))
}
