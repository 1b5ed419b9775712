// Package api holds the OpenAPI contract and the types and router generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var specYAML []byte

// LoadSpec parses the contract on its first call. Callers must not modify the result.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specYAML)
})
