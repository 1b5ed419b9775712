package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
)

// mutation replaces one input of a sample.
type mutation struct {
	description string
	apply       func(request sample) sample
}

// valueLister returns the values to try for an input of schema, as they would appear in a query string.
type valueLister func(schema *openapi3.Schema) []string

// listInvalidValues returns values that schema forbids or that PostgreSQL cannot store.
func listInvalidValues(schema *openapi3.Schema) []string {
	values := []string{"a\x00b", "a\xff\xfeb"}
	if !schema.Type.Is("string") || schema.Format != "" && schema.Format != "password" || schema.Pattern != "" || schema.Enum != nil {
		values = append(values, "NaN", "Infinity", "-Inf", "1e999", "99999999999999999999", "2027-02-30", "2027-01-12T25:00:00Z")
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	if schema.Min != nil && schema.Max != nil {
		values = append(values, formatNumber(*schema.Min-1), formatNumber(*schema.Max+1))
	}
	return values
}

// listExtremeValues returns values that pass schema, and so reach the services and their SQL.
func listExtremeValues(schema *openapi3.Schema) []string {
	switch {
	case schema.Format == "date":
		return []string{"0000-01-01", "0001-01-01", "9999-12-31"}
	case schema.Format == "date-time":
		return []string{"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59"}
	case schema.Format == "uuid":
		return []string{"00000000-0000-0000-0000-000000000000", "ffffffff-ffff-4fff-bfff-ffffffffffff"}
	case schema.Extensions["x-go-type"] == "decimal.Decimal":
		return []string{"0", "9999999999.99"}
	case schema.Min != nil && schema.Max != nil:
		return []string{formatNumber(*schema.Min), formatNumber(*schema.Max), "5e-324"}
	case schema.MaxLength != nil:
		maxLength := int(*schema.MaxLength)
		// U+FDFA expands to 18 characters under Unicode normalization.
		return []string{" ", `'"%_\:*&|!(<`, strings.Repeat("\uFDFA", maxLength), strings.Repeat("9", maxLength)}
	default:
		return lo.Map(schema.Enum, func(value any, _ int) string { return value.(string) })
	}
}

// listForgedCursors returns well-encoded cursors that the server never issued, for every shape of key.
func listForgedCursors() []string {
	keys := []string{
		"null", "{}", "[]", "-9223372036854775808", "9223372036854775807", "1e999",
		`{"Distance":1e308,"PriceCents":9223372036854775807,"SequenceNumber":9223372036854775807}`,
		`{"Distance":-1e308,"PriceCents":-9223372036854775808,"IsSimilarMatch":true}`,
		`{"Distance":5e-324}`,
		`{"Name":"\u0000","SortName":"\u0000"}`,
		"{\"Name\":\"\xff\",\"SortName\":\"\\ud800\"}",
	}
	for _, instant := range listExtremeValues(openapi3.NewDateTimeSchema()) {
		keys = append(keys, fmt.Sprintf(`{"Time":%[1]q,"MonthEnd":%[1]q,"OccurredAt":%[1]q,"UpdatedAt":%[1]q}`, instant))
	}
	return lo.Map(keys, func(key string, _ int) string { return base64.RawURLEncoding.EncodeToString([]byte(key)) })
}

func formatNumber(value float64) string {
	return strconv.FormatFloat(value, 'f', -1, 64)
}

// listMutations returns one mutation for each value of each query parameter and JSON field of the operation.
func (o operation) listMutations(request sample, listValues valueLister) []mutation {
	var mutations []mutation
	for _, parameter := range o.Parameters {
		if parameter.Value.In != openapi3.ParameterInQuery {
			continue
		}
		for _, value := range listValues(resolveSchema(parameter.Value.Schema)) {
			mutations = append(mutations, mutation{
				description: fmt.Sprintf("%s=%.40q", parameter.Value.Name, value),
				apply:       func(request sample) sample { return request.withParameter(parameter.Value.Name, value) },
			})
		}
	}
	for _, field := range o.listBodyFields(request) {
		for _, value := range listValues(field.schema) {
			mutations = append(mutations, field.newMutation(value))
		}
	}
	return mutations
}

// bodyField is a value inside a JSON body. Its path holds property names, and "0" for an array's first item.
type bodyField struct {
	path   []string
	schema *openapi3.Schema
}

func (o operation) listBodyFields(request sample) []bodyField {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return listFields(nil, o.RequestBody.Value.Content["application/json"].Schema, request.decodeBody())[1:]
}

// listFields returns the field at path and, where the sample has a value for it, the fields inside it.
func listFields(path []string, reference *openapi3.SchemaRef, value any) []bodyField {
	schema := resolveSchema(reference)
	fields := []bodyField{{path: path, schema: schema}}
	switch value := value.(type) {
	case object:
		for name, property := range schema.Properties {
			fields = append(fields, listFields(append(slices.Clone(path), name), property, value[name])...)
		}
	case []any:
		fields = append(fields, listFields(append(slices.Clone(path), "0"), schema.Items, value[0])...)
	}
	return fields
}

// resolveSchema looks through the allOf with which the contract adds a description to a reference.
func resolveSchema(reference *openapi3.SchemaRef) *openapi3.Schema {
	if len(reference.Value.AllOf) == 1 {
		return reference.Value.AllOf[0].Value
	}
	return reference.Value
}

// newMutation writes value into the encoded body, because json.Marshal would refuse or repair it.
func (f bodyField) newMutation(value string) mutation {
	const placeholder = "mutated-value"
	if f.schema.Type.Is("string") {
		value = `"` + strings.NewReplacer(`\`, `\\`, `"`, `\"`, "\x00", `\u0000`).Replace(value) + `"`
	}
	return mutation{
		description: fmt.Sprintf("%s=%.40q", strings.Join(f.path, "."), value),
		apply: func(request sample) sample {
			body := lo.Must(json.Marshal(replaceValue(request.decodeBody(), f.path, placeholder)))
			return request.withBody(bytes.Replace(body, []byte(strconv.Quote(placeholder)), []byte(value), 1))
		},
	}
}

func replaceValue(node any, path []string, replacement string) any {
	if len(path) == 0 {
		return replacement
	}
	switch node := node.(type) {
	case object:
		node[path[0]] = replaceValue(node[path[0]], path[1:], replacement)
	case []any:
		node[0] = replaceValue(node[0], path[1:], replacement)
	}
	return node
}
