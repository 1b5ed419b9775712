package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"wanza.et/server/internal/apperror"
)

// FileTransferTimeout lets a 10 MB file cross a slow mobile link.
const FileTransferTimeout = 5 * time.Minute

const (
	idempotencyHeader = "Idempotency-Key"
	bytesPerMegabyte  = 1 << 20
	maxJSONBytes      = 1 * bytesPerMegabyte
)

// validateRequest checks parameters and a JSON body against route. readUploadForm checks a multipart body.
func validateRequest(writer http.ResponseWriter, request *http.Request, route *routers.Route) error {
	query, err := url.ParseQuery(request.URL.RawQuery)
	if err != nil {
		return err
	}
	if err := checkStorableValues(query); err != nil {
		return err
	}
	if !isStorableText(request.Header.Get(idempotencyHeader)) {
		return newInvalidTextError(idempotencyHeader)
	}
	requestBody := route.Operation.RequestBody
	hasJSONBody := requestBody != nil && requestBody.Value.Content["application/json"] != nil
	if hasJSONBody {
		if err := bufferJSONBody(writer, request); err != nil {
			return err
		}
	} else if requestBody != nil {
		request.Body = http.MaxBytesReader(writer, request.Body, maxMultipartBytes)
		// This fails only for a writer without a connection, which has no deadline to extend.
		_ = http.NewResponseController(writer).SetReadDeadline(time.Now().Add(FileTransferTimeout))
	}
	return openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request:     request,
		Route:       route,
		PathParams:  map[string]string{"id": chi.URLParam(request, "id")},
		QueryParams: query,
		Options: &openapi3filter.Options{
			ExcludeRequestBody:  !hasJSONBody,
			SkipSettingDefaults: true,
			// The handler binds the validated value, so a key in another letter case cannot bypass a limit.
			KeepValidatedValue: true,
		},
	})
}

func bufferJSONBody(writer http.ResponseWriter, request *http.Request) error {
	body, err := io.ReadAll(http.MaxBytesReader(writer, request.Body, maxJSONBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.New(apperror.KindTooLarge, "body_too_large", "a JSON body must be at most 1 MB")
	}
	if err != nil {
		return err
	}
	withoutEscapedBackslashes := bytes.ReplaceAll(body, []byte(`\\`), nil)
	if !utf8.Valid(body) || bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`)) {
		return newInvalidTextError("body")
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func checkStorableValues(valuesByName url.Values) error {
	for name, values := range valuesByName {
		if !isStorableText(strings.Join(values, " ")) {
			return newInvalidTextError(name)
		}
	}
	return nil
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

// newInvalidTextError refuses text that PostgreSQL cannot store.
func newInvalidTextError(field string) error {
	return apperror.Invalid("invalid_request", field, "%s must be valid UTF-8 without NUL characters", field)
}

// writeRequestError reports a request that failed binding or validation as a 400 that names the field.
func writeRequestError(writer http.ResponseWriter, request *http.Request, err error) {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		writeError(writer, request, appError)
		return
	}
	field, reason := "request", err.Error()
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason = schemaError.Reason
		if path := schemaError.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	writeError(writer, request, apperror.Invalid("invalid_request", field, "%s: %s", field, reason))
}
