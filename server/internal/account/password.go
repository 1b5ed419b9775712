package account

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72 // bcrypt ignores the bytes after these.
)

// errWrongPassword is not a 401, which would make the app refresh its tokens.
var errWrongPassword = apperror.New(apperror.KindInvalid, "wrong_password", "the current password is incorrect")

// CheckPassword returns a wrong_password error unless password is userID's, and a rate_limited error after
// too many attempts. Call it outside a transaction.
func (s *Service) CheckPassword(ctx context.Context, userID uuid.UUID, password string) error {
	if err := s.Limiter.CountAttempt(ctx, s.DB.Queries, passwordLimit, userID.String()); err != nil {
		return err
	}
	user, err := s.DB.GetAccount(ctx, userID)
	if err != nil {
		return err
	}
	if !matchesPassword(user.PasswordHash, password) {
		return errWrongPassword
	}
	return s.Limiter.ResetAttempts(ctx, s.DB.Queries, passwordLimit, userID.String())
}

// ChangePassword checks the current password, sets the new one and revokes the other devices' sessions.
func (s *Service) ChangePassword(ctx context.Context, principal auth.Principal, input api.PasswordChange) error {
	if err := validatePassword("newPassword", input.NewPassword); err != nil {
		return err
	}
	if err := s.CheckPassword(ctx, principal.UserID, input.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(input.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		return s.updateCredentials(ctx, tx, db.UpdateAccountParams{ID: principal.UserID, PasswordHash: &passwordHash}, principal.SessionID)
	})
}

// updateCredentials applies a change of email or password, and revokes all that the previous value gave access to.
func (s *Service) updateCredentials(ctx context.Context, tx *postgres.Tx, change db.UpdateAccountParams, exceptSessionID uuid.UUID) error {
	if err := tx.UpdateAccount(ctx, change); err != nil {
		return fmt.Errorf("update credentials: %w", err)
	}
	return s.RevokeSessions(ctx, tx, change.ID, exceptSessionID)
}

func validatePassword(field, password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return apperror.Invalid("invalid_request", field, "%s must have at least %d characters", field, minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return apperror.Invalid("password_too_long", field,
			"%s must have at most %d bytes in UTF-8, got %d", field, maxPasswordBytes, len(password))
	}
	return nil
}

func (s *Service) hashPassword(password string) (string, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(passwordHash), nil
}

func matchesPassword(passwordHash, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
