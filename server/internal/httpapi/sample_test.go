package httpapi_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

type object = map[string]any

// sample is a request that succeeds when caller sends it.
type sample struct {
	caller *apitest.Client
	id     uuid.UUID
	query  string
	// body is nil, a form, the bytes to send, or a value to encode as JSON.
	body any
}

type form struct {
	fileName string
	content  string
	fields   map[string]string
}

// sampleBuilder creates the records that one request needs.
type sampleBuilder func(f fixture) sample

var sampleBuilders = lo.Assign(accountSamples, adminSamples, providerSamples, bookingSamples, dispatchSamples)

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

func (s sample) withCaller(caller *apitest.Client) sample {
	s.caller = caller
	return s
}

func (s sample) withBody(body any) sample {
	s.body = body
	return s
}

func (s sample) withParameter(name, value string) sample {
	query := lo.Must(url.ParseQuery(s.query))
	query.Set(name, value)
	s.query = query.Encode()
	return s
}

// decodeBody returns a copy of the JSON body as maps and slices.
func (s sample) decodeBody() any {
	var body any
	lo.Must0(json.Unmarshal(lo.Must(json.Marshal(s.body)), &body))
	return body
}

func addBody(build sampleBuilder, body any) sampleBuilder {
	return func(f fixture) sample { return build(f).withBody(body) }
}

func addQuery(build sampleBuilder, query string) sampleBuilder {
	return func(f fixture) sample {
		request := build(f)
		request.query = query
		return request
	}
}

// createRecord returns a builder that posts build's request to path and refers to the new record.
func createRecord(build sampleBuilder, path string) sampleBuilder {
	return func(f fixture) sample {
		request := build(f)
		record := apitest.Decode[struct{ ID uuid.UUID }](request.caller.Post(path, request.body))
		return sample{caller: request.caller, id: record.ID}
	}
}

// fixture builds samples, each with accounts of its own.
type fixture struct {
	*apitest.Server
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return fixture{apitest.NewServer(t)}
}

func (f fixture) callAnonymously() sample { return sample{caller: f.NewAnonymousClient()} }

func (f fixture) callAsClient() sample { return sample{caller: f.CreateUser(api.RoleClient).Client} }

func (f fixture) callAsAdmin() sample { return sample{caller: f.CreateUser(api.RoleAdmin).Client} }

func (f fixture) callAsClinic() sample {
	return sample{caller: f.CreateProvider(api.CategoryClinic).Client}
}

func (f fixture) callAsPharmacy() sample {
	return sample{caller: f.CreateProvider(api.CategoryPharmacy).Client}
}

func (f fixture) callAsDriver() sample {
	return sample{caller: f.CreateDriver(api.VehicleTypeTaxi).Client}
}
