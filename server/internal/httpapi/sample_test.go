package httpapi_test

import (
	"encoding/json"
	"net/url"
	"testing"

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
