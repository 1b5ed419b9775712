package httpapi

import (
	"encoding/json"
	"io"

	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// bodyCodec encodes responses several times faster than encoding/json, which still decodes all input.
type bodyCodec struct{ runtime.StdJSONCodec }

func (bodyCodec) MarshalWrite(writer io.Writer, value any) error {
	return gojson.NewEncoder(writer).Encode(value)
}

func (bodyCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}

// The codec is process-wide, and must be set before the first request.
func init() {
	runtime.SetJSONCodec(bodyCodec{})
}
