package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/internal/apitest"
)

// isClientError leaves out 429, which does not show that the input was checked.
func isClientError(status int) bool {
	return status >= http.StatusBadRequest && status < http.StatusInternalServerError && status != http.StatusTooManyRequests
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
			assertFieldHandling(t, newFixture(t), findOperation("createBooking"), build)
		})
	}
}

func TestMalformedInput_RefusesABodyThatIsNotAJSONObject(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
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
	f := newFixture(t)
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
	f := newFixture(t)
	for _, target := range listOperationsWithParameter(openapi3.ParameterInQuery, "cursor") {
		request := target.buildSample(f)
		for _, cursor := range listForgedCursors() {
			target.sendRequest(request.withParameter("cursor", cursor)).RequireError(http.StatusBadRequest, "invalid_cursor")
		}
	}
}

func TestMalformedInput_RefusesAnInvalidIdempotencyKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, target := range listOperationsWithParameter(openapi3.ParameterInHeader, "Idempotency-Key") {
		request := target.buildSample(f)
		for _, key := range listInvalidValues(openapi3.NewStringSchema().WithMaxLength(200)) {
			response := target.sendRequest(request.withCaller(request.caller.WithHeader("Idempotency-Key", key)))

			assertStatus(t, isClientError, response, target, fmt.Sprintf("key %.10q", key))
		}
	}
}

func TestMalformedInput_RefusesAnInvalidID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, target := range filterOperations(func(o operation) bool { return strings.Contains(o.path, "{id}") }) {
		request, pattern := target.buildSample(f), target.path
		for _, id := range listInvalidValues(openapi3.NewUUIDSchema()) {
			target.path = strings.Replace(pattern, "{id}", url.PathEscape(id), 1)
			assertStatus(t, isClientError, target.sendRequest(request), target, fmt.Sprintf("id %q", id))
		}
	}
}

func TestMalformedInput_RefusesAnInvalidPercentEscape(t *testing.T) {
	t.Parallel()

	response := newFixture(t).NewAnonymousClient().Get("/providers/search?q=%zz")

	response.RequireError(http.StatusBadRequest, "invalid_request")
}

// assertFormsAreRefused requires a 4xx for each variant of the valid form of each multipart operation.
func assertFormsAreRefused(t *testing.T, listVariants func(valid form) []form) {
	t.Helper()
	f := newFixture(t)
	for _, target := range []operation{findOperation("createUpload"), findOperation("importCatalog")} {
		request := target.buildSample(f)
		for _, variant := range listVariants(request.body.(form)) {
			assertStatus(t, isClientError, target.sendRequest(request.withBody(variant)), target, fmt.Sprintf("form %.40q", variant))
		}
	}
}

func TestMalformedInput_RefusesAnInvalidFormField(t *testing.T) {
	t.Parallel()
	values := append(listInvalidValues(openapi3.NewBoolSchema()), strings.Repeat("a", 20_000), `{"name":[-1],"price":99999999999}`)

	assertFormsAreRefused(t, func(valid form) []form {
		return lo.CrossJoinBy2(lo.Keys(valid.fields), values, func(name, value string) form {
			return form{valid.fileName, valid.content, lo.Assign(valid.fields, map[string]string{name: value})}
		})
	})
}

func TestMalformedInput_RefusesAnInvalidFileName(t *testing.T) {
	t.Parallel()
	fileNames := append(listInvalidValues(openapi3.NewStringSchema()), "")

	assertFormsAreRefused(t, func(valid form) []form {
		return lo.Map(fileNames, func(fileName string, _ int) form { return form{fileName, valid.content, valid.fields} })
	})
}

func TestMalformedInput_RefusesInvalidFileContent(t *testing.T) {
	t.Parallel()
	contents := append(listInvalidValues(openapi3.NewBytesSchema()), "", strings.Repeat("a", 20_000))

	assertFormsAreRefused(t, func(valid form) []form {
		return lo.Map(contents, func(content string, _ int) form { return form{valid.fileName, content, valid.fields} })
	})
}
