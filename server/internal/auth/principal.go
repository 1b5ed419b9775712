// Package auth identifies the caller of a request and decides which operations it may call.
package auth

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/api"
)

// Principal is a signed-in caller, as PostgreSQL described it at the start of the request.
type Principal struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	Role        api.Role
	IsSuspended bool
	// ProviderID and DriverID are uuid.Nil until an account of that role has applied.
	ProviderID uuid.UUID
	DriverID   uuid.UUID
	// IsVerified is true for a provider or driver whose status is verified.
	IsVerified bool
}

type principalKey struct{}

// NewContext returns a context that carries principal.
func NewContext(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// FromContext returns the request's caller, or the zero Principal in a public operation.
func FromContext(ctx context.Context) Principal {
	principal, _ := ctx.Value(principalKey{}).(Principal)
	return principal
}
