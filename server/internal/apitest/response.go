package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
)

// Response is the server's answer to one request.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the status is expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the response is that error, and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "message: %s", body.Message)
	return body
}

// loadPathMatcher returns a router that only serves to find a request's path in the contract.
var loadPathMatcher = sync.OnceValue(func() *chi.Mux {
	matcher := chi.NewMux()
	for path, pathItem := range lo.Must(api.LoadSpec()).Paths.Map() {
		for method := range pathItem.Operations() {
			matcher.Method(method, path, http.NotFoundHandler())
		}
	}
	return matcher
})

func (r *Response) validate(request *http.Request) {
	path := loadPathMatcher().Find(chi.NewRouteContext(), request.Method, request.URL.Path)
	if path == "" {
		return
	}
	spec := lo.Must(api.LoadSpec())
	route := &routers.Route{Spec: spec, Operation: spec.Paths.Value(path).GetOperation(request.Method)}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: r.Header.Get("Content-Type") != "application/json"},
	}
	err := openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body))
	assert.NoError(r.t, err, "%s %s answered outside the OpenAPI contract", request.Method, path)
}
