package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/internal/apitest"
)

func isClientError(status int) bool {
	return status >= http.StatusBadRequest && status < http.StatusInternalServerError
}

func isHandled(status int) bool { return status < http.StatusInternalServerError }

func assertStatus(t *testing.T, isExpected func(status int) bool, response *apitest.Response, target operation, input string) {
	t.Helper()
	if !isExpected(response.Status) {
		t.Errorf("%s with %s: unexpected status %d: %.200s", target.OperationID, input, response.Status, response.Body)
	}
}

// assertFieldHandling requires a 4xx for each invalid value of each input, and no 5xx for each extreme one.
func assertFieldHandling(t *testing.T, f fixture, target operation, build sampleBuilder) {
	t.Helper()
	request := build(f)
	sendMutations := func(listValues valueLister, isExpected func(status int) bool) {
		for _, change := range target.listMutations(request, listValues) {
			response := target.sendRequest(change.apply(request))
			assertStatus(t, isExpected, response, target, change.description)
			if target.hasChangedState(response) || response.Status == http.StatusTooManyRequests {
				request = build(f)
			}
		}
	}
	sendMutations(listInvalidValues, isClientError)
	sendMutations(listExtremeValues, isHandled)
}

func TestMalformedInput_IsHandledInEveryField(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, f fixture, target operation) {
		assertFieldHandling(t, f, target, target.buildSample)
	})
}

func TestMalformedInput_IsHandledInEveryBookingKind(t *testing.T) {
	t.Parallel()
	for kind, build := range map[string]sampleBuilder{
		"order":     fixture.buildDeliveryOrder,
		"ambulance": fixture.buildAmbulanceRequest,
		"tourism":   fixture.buildTourismRequest,
	} {
		t.Run(kind, func(t *testing.T) {
			t.Parallel()
			assertFieldHandling(t, fixture{apitest.NewServer(t)}, findOperation("createBooking"), build)
		})
	}
}

func TestMalformedInput_RefusesABodyThatIsNotAJSONObject(t *testing.T) {
	t.Parallel()
	f := fixture{apitest.NewServer(t)}
	for _, target := range filterOperations(func(o operation) bool { return o.RequestBody != nil }) {
		request := target.buildSample(f)
		for _, body := range []string{"", "null", "[]", "{", "\x00", strings.Repeat("[", 20_000)} {
			response := target.sendRequest(request.withBody([]byte(body)))

			assertStatus(t, isClientError, response, target, fmt.Sprintf("body %.10q", body))
		}
	}
}

func TestMalformedInput_RefusesAnArrayPastItsLimit(t *testing.T) {
	t.Parallel()
	f := fixture{apitest.NewServer(t)}
	for _, target := range filterOperations(func(o operation) bool { return o.RequestBody != nil }) {
		request := target.buildSample(f)
		for _, field := range target.listBodyFields(request) {
			if maxItems := field.schema.MaxItems; maxItems != nil {
				response := target.sendRequest(field.newMutation("[" + strings.Repeat("0,", int(*maxItems)) + "0]").apply(request))

				message := response.RequireError(http.StatusBadRequest, "invalid_request").Message
				assert.Contains(t, message, fmt.Sprintf("maximum number of items is %d", *maxItems), target.OperationID)
			}
		}
	}
}

func TestMalformedInput_RefusesAForgedCursor(t *testing.T) {
	t.Parallel()
	f := fixture{apitest.NewServer(t)}
	for _, target := range listOperationsWithParameter(openapi3.ParameterInQuery, "cursor") {
		request := target.buildSample(f)
		for _, cursor := range listForgedCursors() {
			assertStatus(t, isClientError, target.sendRequest(request.withParameter("cursor", cursor)), target, "cursor "+cursor)
		}
	}
}

func TestMalformedInput_RefusesAnInvalidIdempotencyKey(t *testing.T) {
	t.Parallel()
	f := fixture{apitest.NewServer(t)}
	for _, target := range listOperationsWithParameter(openapi3.ParameterInHeader, "Idempotency-Key") {
		request := target.buildSample(f)
		for _, key := range listInvalidValues(openapi3.NewStringSchema().WithMaxLength(200)) {
			response := target.sendRequest(request.withCaller(request.caller.WithHeader("Idempotency-Key", key)))

			assertStatus(t, isClientError, response, target, fmt.Sprintf("key %.10q", key))
		}
	}
}

func TestMalformedInput_IsHandledInEveryFormPart(t *testing.T) {
	t.Parallel()
	f := fixture{apitest.NewServer(t)}
	values := []string{"", "a\x00b", "a\xff\xfeb", "NaN", strings.Repeat("a", 20_000), `{"name":[-1],"price":99999999999}`}
	for _, target := range []operation{findOperation("createUpload"), findOperation("importCatalog")} {
		for _, value := range values {
			request := target.buildSample(f)
			valid := request.body.(form)
			variants := []form{{value, valid.content, valid.fields}, {valid.fileName, value, valid.fields}}
			for name := range valid.fields {
				variants = append(variants, form{valid.fileName, valid.content, lo.Assign(valid.fields, map[string]string{name: value})})
			}
			for _, variant := range variants {
				assertStatus(t, isHandled, target.sendRequest(request.withBody(variant)), target, fmt.Sprintf("form %.40q", variant))
			}
		}
	}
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
