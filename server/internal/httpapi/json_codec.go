package httpapi

import (
	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// responseCodec encodes several times faster than encoding/json, which still decodes all input.
type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) Marshal(value any) ([]byte, error) {
	return gojson.Marshal(value)
}

// The codec is process-wide, and must be set before the first request.
func init() {
	runtime.SetJSONCodec(responseCodec{})
}
