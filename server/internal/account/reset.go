package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/phone"
	"wanza.et/server/internal/postgres"
)

// RequestPasswordReset emails a code to the owner of input.Phone. An unknown phone gets a code too, which goes
// to nobody, so that neither this answer nor those of ConfirmPasswordReset reveal who has an account.
func (s *Service) RequestPasswordReset(ctx context.Context, input api.ResetRequest) error {
	phoneNumber, err := phone.Normalize("phone", input.Phone)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, s.DB.Queries, codeRequestLimit, phoneNumber); err != nil {
		return err
	}
	request := codeRequest{key: codeKey{purposePasswordReset, phoneNumber}}
	if user, err := s.DB.GetAccountByPhone(ctx, phoneNumber); err == nil {
		request.userID, request.email, request.language = &user.ID, user.Email, user.Language
	} else if !postgres.IsNoRows(err) {
		return err
	}
	code, err := s.issueCode(ctx, request)
	if errors.Is(err, errResendTooSoon) {
		return nil // The code of the previous request stays valid.
	}
	if err != nil || request.userID == nil {
		return err
	}
	// Waiting for SMTP would reveal the account through the response's time or status.
	s.pendingEmails.Go(func() {
		if err := s.Mailer.Send(context.WithoutCancel(ctx), composeCodeEmail(request, code)); err != nil {
			logSendFailure(request, err)
		}
	})
	return nil
}

// ConfirmPasswordReset sets the new password, revokes every session and signs the caller in.
func (s *Service) ConfirmPasswordReset(ctx context.Context, input api.ResetConfirmation) (api.Session, error) {
	phoneNumber, err := phone.Normalize("phone", input.Phone)
	if err != nil {
		return api.Session{}, err
	}
	if err := validatePassword("password", input.Password); err != nil {
		return api.Session{}, err
	}
	var session api.Session
	attempt := codeAttempt{key: codeKey{purposePasswordReset, phoneNumber}, code: input.Code, limitSubject: phoneNumber}
	err = s.redeemCode(ctx, attempt, func(tx *postgres.Tx, code db.VerificationCode) error {
		user, err := tx.GetAccountByPhone(ctx, phoneNumber)
		// The phone may have another owner than when the code was issued.
		if postgres.IsNoRows(err) || (err == nil && user.ID != lo.FromPtr(code.UserID)) {
			return errInvalidCode
		}
		if err != nil {
			return err
		}
		session, err = s.resetPassword(ctx, tx, user, input.Password)
		return err
	})
	return session, err
}

func (s *Service) resetPassword(ctx context.Context, tx *postgres.Tx, user db.User, password string) (api.Session, error) {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.updateCredentials(ctx, tx, db.UpdateAccountParams{ID: user.ID, PasswordHash: &passwordHash}, uuid.Nil); err != nil {
		return api.Session{}, err
	}
	return s.createSession(ctx, tx, user.ID, *user.Phone)
}
