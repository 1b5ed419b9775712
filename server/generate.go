// Package server holds the module's code generation directives.
package server

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate
