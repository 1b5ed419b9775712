package httpapi_test

import (
	"bytes"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// operation is one method and path of the OpenAPI contract.
type operation struct {
	*openapi3.Operation
	method string
	path   string
}

func listOperations() []operation {
	var operations []operation
	for path, pathItem := range lo.Must(api.LoadSpec()).Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

func filterOperations(matches func(operation) bool) []operation {
	return lo.Filter(listOperations(), func(o operation, _ int) bool { return matches(o) })
}

func findOperation(operationID string) operation {
	return filterOperations(func(o operation) bool { return o.OperationID == operationID })[0]
}

func listOperationsWithParameter(location, name string) []operation {
	return filterOperations(func(o operation) bool { return o.Parameters.GetByInAndName(location, name) != nil })
}

// forEachOperation calls check for every operation of the contract. The operations of one tag share a server.
func forEachOperation(t *testing.T, check func(t *testing.T, f fixture, target operation)) {
	for tag, operations := range lo.GroupBy(listOperations(), func(o operation) string { return o.Tags[0] }) {
		t.Run(tag, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.CreateUser(api.RoleAdmin) // The last admin cannot be deleted, so no caller may be the last.
			for _, target := range operations {
				check(t, f, target)
			}
		})
	}
}

func (o operation) buildSample(f fixture) sample {
	build, ok := sampleBuilders[o.OperationID]
	if !ok {
		panic("sampleBuilders has no entry for " + o.OperationID)
	}
	return build(f)
}

func (o operation) sendRequest(request sample) *apitest.Response {
	path := strings.Replace(o.path, "{id}", request.id.String(), 1) + "?" + request.query
	switch body := request.body.(type) {
	case form:
		return request.caller.PostFile(path, body.fileName, []byte(body.content), body.fields)
	case []byte:
		return request.caller.Send(o.method, path, "application/json", bytes.NewReader(body))
	default:
		return request.caller.SendJSON(o.method, path, body)
	}
}

// hasChangedState reports whether the request behind response may have used up its sample.
func (o operation) hasChangedState(response *apitest.Response) bool {
	return o.method != http.MethodGet && response.Status < http.StatusBadRequest
}
