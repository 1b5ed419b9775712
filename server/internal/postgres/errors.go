package postgres

import (
	"errors"
	"fmt"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"wanza.et/server/internal/apperror"
)

// IsNoRows reports whether a query for one row found none.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// MapNotFound turns a missing row into apperror.NotFound(resource) and returns other errors, or nil, unchanged.
func MapNotFound(err error, resource string) error {
	if IsNoRows(err) {
		return apperror.NotFound(resource)
	}
	return err
}

// ViolatesConstraint reports whether err is a violation of the constraint or unique index named name.
func ViolatesConstraint(err error, name string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == name
}

// IsUnavailable reports whether err is a refused or lost connection, or a PostgreSQL that is shutting down or
// out of resources. A later retry can succeed.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(pgError.Code) || pgerrcode.IsOperatorIntervention(pgError.Code) ||
			pgerrcode.IsInsufficientResources(pgError.Code)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || pgconn.Timeout(err) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}

// NewUnreachableError describes a failed connection on one line and names the setting to correct.
func NewUnreachableError(cause error) error {
	return fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL: %s",
		strings.Join(strings.Fields(cause.Error()), " "))
}

func hasSQLState(err error, sqlState string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == sqlState
}
