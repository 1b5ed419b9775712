package httpapi

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

// operationGuard enforces each operation's x-access and request schema before its handler runs.
type operationGuard struct {
	authenticator *auth.Authenticator
	routes        map[routeKey]*routers.Route
}

type routeKey struct {
	method  string
	pattern string
}

func newOperationGuard(authenticator *auth.Authenticator) (*operationGuard, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI file: %w", err)
	}
	routes := map[routeKey]*routers.Route{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[routeKey{method, path}] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: removeSecurity(*operation),
			}
		}
	}
	return &operationGuard{authenticator: authenticator, routes: routes}, nil
}

// removeSecurity leaves authentication to authorize. kin-openapi's own check would read a body of any size into memory.
func removeSecurity(operation openapi3.Operation) *openapi3.Operation {
	operation.Security = openapi3.NewSecurityRequirements()
	return &operation
}

func (g *operationGuard) wrap(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// The phone's HTTP cache outlives sign-out, so it must hold no response.
		writer.Header().Set("Cache-Control", "no-store")
		writer.Header().Set("X-Content-Type-Options", "nosniff")

		route := g.routes[routeKey{request.Method, getRoutePattern(request)}]
		request, err := g.authorize(request, route)
		if err != nil {
			writeError(writer, request, err)
			return
		}
		if err := validateRequest(writer, request, route); err != nil {
			writeRequestError(writer, request, err)
			return
		}
		next.ServeHTTP(writer, request)
	})
}

// authorize returns request with its principal in the context.
func (g *operationGuard) authorize(request *http.Request, route *routers.Route) (*http.Request, error) {
	access, _ := route.Operation.Extensions["x-access"].(string)
	if auth.Access(access) == auth.AccessPublic {
		return request, nil
	}
	accessToken := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
	principal, err := g.authenticator.Authenticate(request.Context(), accessToken)
	if err != nil {
		return request, err
	}
	if err := auth.Authorize(principal, auth.Access(access)); err != nil {
		return request, err
	}
	return request.WithContext(auth.NewContext(request.Context(), principal)), nil
}
