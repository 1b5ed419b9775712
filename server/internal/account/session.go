package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

const (
	refreshTokenLifetime = 30 * 24 * time.Hour
	rotationGracePeriod  = 60 * time.Second
)

var errInvalidRefreshToken = apperror.New(apperror.KindUnauthenticated, "unauthenticated",
	"the refresh token is invalid, expired or revoked")

// RefreshSession rotates refreshToken. A device that lost the response gets the same new token again:
// for 60 s, and after that only with the idempotencyKey of the request that rotated it.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string, idempotencyKey *string) (api.Session, error) {
	now := s.Clock.Now()
	nextToken := s.deriveNextToken(refreshToken)
	session, err := s.DB.RotateSession(ctx, db.RotateSessionParams{
		TokenHash: hashToken(refreshToken), NextTokenHash: hashToken(nextToken),
		RotationKey: idempotencyKey, Now: now, ExpiresAt: now.Add(refreshTokenLifetime),
	})
	if postgres.IsNoRows(err) {
		session, err = s.DB.GetRotatedSession(ctx, db.GetRotatedSessionParams{
			NextTokenHash: hashToken(nextToken), RotationKey: idempotencyKey, Now: now, GraceStart: now.Add(-rotationGracePeriod),
		})
	}
	if postgres.IsNoRows(err) {
		return api.Session{}, errInvalidRefreshToken
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("rotate session: %w", err)
	}
	return s.buildSession(ctx, s.DB.Queries, session.UserID, session.ID, nextToken)
}

// Logout revokes the session of refreshToken, also when the device missed its last rotation.
// An unknown token is not an error.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	session, err := s.DB.DeleteSessionByToken(ctx, [][]byte{hashToken(refreshToken), hashToken(s.deriveNextToken(refreshToken))})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.Events.DisconnectSession(session.UserID, session.ID)
	return nil
}

// RevokeSessions deletes userID's unused codes and its sessions other than exceptSessionID, and closes their
// sockets after the commit. Pass uuid.Nil to revoke every session.
func (s *Service) RevokeSessions(ctx context.Context, tx *postgres.Tx, userID, exceptSessionID uuid.UUID) error {
	if err := tx.DeleteUserVerificationCodes(ctx, userID); err != nil {
		return fmt.Errorf("delete codes: %w", err)
	}
	if err := tx.DeleteOtherSessions(ctx, db.DeleteOtherSessionsParams{UserID: userID, ExceptSessionID: exceptSessionID}); err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	tx.AfterCommit(func() { s.Events.Disconnect(userID, exceptSessionID) })
	return nil
}

// createSession signs in a user who has proved their identity, and clears the failed sign-ins of their phone.
func (s *Service) createSession(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, phoneNumber string) (api.Session, error) {
	if err := s.Limiter.ResetAttempts(ctx, tx.Queries, passwordLimit, phoneNumber); err != nil {
		return api.Session{}, fmt.Errorf("clear failed sign-ins: %w", err)
	}
	sessionID, refreshToken := uuid.New(), rand.Text()
	err := tx.InsertSession(ctx, db.InsertSessionParams{
		ID: sessionID, UserID: userID, RefreshTokenHash: hashToken(refreshToken),
		ExpiresAt: s.Clock.Now().Add(refreshTokenLifetime),
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("insert session: %w", err)
	}
	return s.buildSession(ctx, tx.Queries, userID, sessionID, refreshToken)
}

func (s *Service) buildSession(ctx context.Context, q *db.Queries, userID, sessionID uuid.UUID, refreshToken string) (api.Session, error) {
	accessToken, err := s.Authenticator.IssueAccessToken(userID, sessionID)
	if err != nil {
		return api.Session{}, fmt.Errorf("issue access token: %w", err)
	}
	user, err := loadUser(ctx, q, userID)
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, err
}

// deriveNextToken is deterministic, so that retries which arrive in any order all get the one valid token.
func (s *Service) deriveNextToken(refreshToken string) string {
	return base64.RawURLEncoding.EncodeToString(s.calculateHMAC("refresh token", refreshToken))
}

func hashToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
