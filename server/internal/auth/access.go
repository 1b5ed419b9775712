package auth

import (
	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
)

// Access is an operation's x-access value. The OpenAPI file describes each one.
type Access string

// The Access values that are not about the caller's role.
const (
	AccessPublic  Access = "public"
	AccessAccount Access = "account"
	AccessActive  Access = "active"
)

// Authorize returns a forbidden error unless principal has access. An unknown access allows nobody.
func Authorize(principal Principal, access Access) error {
	if access == AccessAccount {
		return nil
	}
	if principal.IsSuspended {
		return apperror.Forbidden("account_suspended", "the account is suspended")
	}
	if !hasAccess(principal, access) {
		return apperror.Forbidden("forbidden", "the operation requires %s access", access)
	}
	return nil
}

func hasAccess(principal Principal, access Access) bool {
	isClient := principal.Role == api.RoleClient
	isProvider := principal.Role == api.RoleProvider
	isDriver := principal.Role == api.RoleDriver
	switch access {
	case AccessActive:
		return true
	case "buyer":
		return isClient || (isProvider && principal.IsVerified)
	case "bookingParty":
		return isClient || isProvider
	case "providerApplicant":
		return isProvider
	case "provider":
		return isProvider && principal.IsVerified
	case "driverApplicant":
		return isDriver
	case "driver":
		return isDriver && principal.IsVerified
	case "admin":
		return principal.Role == api.RoleAdmin
	default:
		return false
	}
}
