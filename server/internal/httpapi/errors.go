package httpapi

import (
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/postgres"
)

// statusClientClosedRequest is nginx's status for a caller that disconnected. It only reaches the log.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:          http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// writeError is the only mapping from errors to responses. It logs and hides any error that is not an apperror.
func writeError(writer http.ResponseWriter, request *http.Request, err error) {
	if postgres.ViolatesConstraint(err, "user_not_deleted") {
		err = auth.ErrUnauthenticated
	}
	status := http.StatusInternalServerError
	body := api.Error{Code: "internal", Message: "internal server error"}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		status = statusByKind[appError.Kind]
		body = api.Error{Code: appError.Code, Message: appError.Message}
		if appError.Details != nil {
			body.Details = &appError.Details
		}
	} else if request.Context().Err() != nil {
		status = statusClientClosedRequest
	} else {
		slog.Error("request failed", "method", request.Method, "route", getRoutePattern(request), "error", err)
		if postgres.IsUnavailable(err) {
			status = http.StatusServiceUnavailable
			body.Message = "the database is unavailable"
		}
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // A failed write means that the caller is gone.
}
