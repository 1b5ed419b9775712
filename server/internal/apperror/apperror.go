// Package apperror defines the errors that the API reports to its callers.
package apperror

import (
	"fmt"
	"maps"
)

// Kind classifies an Error. Package httpapi maps each kind to one HTTP status.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnsupportedMedia
	KindRateLimited
	KindUnavailable
)

// Error is a failure whose Code, Message and Details are safe to return to the caller.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Details map[string]any
}

// New returns an Error with a snake_case code and a formatted message.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Invalid reports a bad value of the request field named field.
func Invalid(code, field, format string, args ...any) *Error {
	return New(KindInvalid, code, format, args...).WithDetail("field", field)
}

// Required reports that the request field named field is missing or blank.
func Required(field string) *Error {
	return Invalid("required", field, "%s is required", field)
}

// NotFound reports a resource that does not exist or belongs to another user.
func NotFound(resource string) *Error {
	return New(KindNotFound, "not_found", "%s not found", resource)
}

// Forbidden reports a caller whose role or status does not allow the operation.
func Forbidden(code, format string, args ...any) *Error {
	return New(KindForbidden, code, format, args...)
}

// Conflict reports a request that the resource's current state does not allow.
func Conflict(code, format string, args ...any) *Error {
	return New(KindConflict, code, format, args...)
}

// WithDetail returns a copy of e that has one more detail.
func (e *Error) WithDetail(key string, value any) *Error {
	result := *e
	result.Details = make(map[string]any, len(e.Details)+1)
	maps.Copy(result.Details, e.Details)
	result.Details[key] = value
	return &result
}

func (e *Error) Error() string { return e.Message }
