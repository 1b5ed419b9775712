package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/postgres"
)

const accessTokenLifetime = 15 * time.Minute

// ErrUnauthenticated answers a caller that has no session.
var ErrUnauthenticated = apperror.New(apperror.KindUnauthenticated, "unauthenticated",
	"the access token is missing, invalid, expired or revoked")

// Authenticator issues and checks access tokens.
type Authenticator struct {
	DB     *postgres.DB
	Clock  clockwork.Clock
	Secret []byte
}

// IssueAccessToken returns a JWT that is valid for 15 min while the session's row exists.
func (a *Authenticator) IssueAccessToken(userID, sessionID uuid.UUID) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   userID.String(),
		ID:        sessionID.String(),
		ExpiresAt: jwt.NewNumericDate(a.Clock.Now().Add(accessTokenLifetime)),
	}).SignedString(a.Secret)
}

// Authenticate returns the owner of accessToken. It reads PostgreSQL on every call, so that
// revocation and suspension apply on the next request.
func (a *Authenticator) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	sessionID, err := a.parseSessionID(accessToken)
	if err != nil {
		return Principal{}, ErrUnauthenticated
	}
	row, err := a.DB.GetPrincipal(ctx, sessionID)
	if postgres.IsNoRows(err) {
		return Principal{}, ErrUnauthenticated
	}
	if err != nil {
		return Principal{}, fmt.Errorf("get principal: %w", err)
	}
	return Principal{
		UserID:      row.UserID,
		SessionID:   sessionID,
		Role:        row.Role,
		IsSuspended: row.Status == api.UserStatusSuspended,
		ProviderID:  lo.FromPtr(row.ProviderID),
		DriverID:    lo.FromPtr(row.DriverID),
		IsVerified:  lo.FromPtrOr(row.DriverStatus, lo.FromPtr(row.ProviderStatus)) == api.VerificationStatusVerified,
	}, nil
}

func (a *Authenticator) parseSessionID(accessToken string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return a.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(a.Clock.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
