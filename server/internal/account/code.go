package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

const (
	codeLifetime            = 10 * time.Minute
	resendInterval          = 60 * time.Second
	maxWrongAttemptsPerCode = 5
	possibleCodeCount       = 1_000_000
)

var (
	errInvalidCode = apperror.Invalid("invalid_code", "code", "the code is incorrect")
	errCodeExpired = apperror.Invalid("code_expired", "code",
		"the code is expired, used, or void after %d wrong attempts; request a new one", maxWrongAttemptsPerCode)
	errResendTooSoon = apperror.New(apperror.KindRateLimited, "resend_too_soon",
		"a new code can be requested %.0f s after the previous one", resendInterval.Seconds())
)

type codePurpose string

const (
	purposeRegistration  codePurpose = "registration"
	purposePasswordReset codePurpose = "password_reset"
	purposeEmailChange   codePurpose = "email_change"
)

// codeKey identifies the one current code of a registration id, a phone or a user id.
type codeKey struct {
	purpose codePurpose
	subject string
}

// codeRequest describes a code to issue. userID is nil when no account owns it.
type codeRequest struct {
	key      codeKey
	userID   *uuid.UUID
	email    string
	language api.Language
}

// codeAttempt is a typed code. limitSubject identifies the account for the daily limit of wrong codes.
type codeAttempt struct {
	key          codeKey
	code         string
	limitSubject string
}

// issueCode replaces the code of request.key and returns the new one, or errResendTooSoon.
func (s *Service) issueCode(ctx context.Context, request codeRequest) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	now := s.Clock.Now()
	rowCount, err := s.DB.ReplaceVerificationCode(ctx, db.ReplaceVerificationCodeParams{
		KeyHash:      s.hashCodeKey(request.key),
		CodeHash:     s.hashCode(request.key, code),
		UserID:       request.userID,
		Email:        request.email,
		SentAt:       now,
		ResendCutoff: now.Add(-resendInterval),
	})
	if err != nil {
		return "", fmt.Errorf("store code: %w", err)
	}
	if rowCount == 0 {
		return "", errResendTooSoon
	}
	return code, nil
}

// redeemCode consumes a correct code and runs apply in the same transaction. For a wrong code the transaction
// commits too, so that the attempt stays counted, and the error is returned after it.
func (s *Service) redeemCode(ctx context.Context, attempt codeAttempt, apply func(*postgres.Tx, db.VerificationCode) error) error {
	isCorrect, err := postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (bool, error) {
		// The counter's row lock serializes concurrent guesses.
		if err := s.Limiter.CountAttempt(ctx, tx.Queries, wrongCodeLimit, attempt.limitSubject); err != nil {
			return false, err
		}
		stored, err := s.lockUsableCode(ctx, tx, attempt.key)
		if err != nil {
			return false, err
		}
		if !hmac.Equal(stored.CodeHash, s.hashCode(attempt.key, attempt.code)) {
			return false, tx.RecordWrongVerificationCode(ctx, stored.KeyHash)
		}
		if err := s.Limiter.UndoAttempt(ctx, tx.Queries, wrongCodeLimit, attempt.limitSubject); err != nil {
			return false, err
		}
		if err := tx.DeleteVerificationCode(ctx, stored.KeyHash); err != nil {
			return false, err
		}
		return true, apply(tx, stored)
	})
	if err == nil && !isCorrect {
		return errInvalidCode
	}
	return err
}

func (s *Service) lockUsableCode(ctx context.Context, tx *postgres.Tx, key codeKey) (db.VerificationCode, error) {
	stored, err := tx.LockVerificationCode(ctx, s.hashCodeKey(key))
	if postgres.IsNoRows(err) || (err == nil && !isCodeUsable(stored, s.Clock.Now())) {
		return db.VerificationCode{}, errCodeExpired
	}
	return stored, err
}

func isCodeUsable(code db.VerificationCode, now time.Time) bool {
	return code.WrongAttemptCount < maxWrongAttemptsPerCode && now.Before(code.SentAt.Add(codeLifetime))
}

func (s *Service) hashCodeKey(key codeKey) []byte {
	return s.calculateHMAC(string(key.purpose), key.subject)
}

// hashCode ignores whitespace, which a pasted code often has.
func (s *Service) hashCode(key codeKey, code string) []byte {
	return s.calculateHMAC(string(key.purpose), key.subject, strings.Join(strings.Fields(code), ""))
}
