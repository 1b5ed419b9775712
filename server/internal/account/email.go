package account

import (
	"context"
	"net/mail"
	"strings"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

var errInvalidEmail = apperror.Invalid("invalid_email", "email", "email is not a deliverable address")

// RequestEmailChange checks the current password and sends a code to the new address.
func (s *Service) RequestEmailChange(ctx context.Context, principal auth.Principal, input api.EmailChange) error {
	email, err := normalizeEmail(input.Email)
	if err != nil {
		return err
	}
	if err := s.CheckPassword(ctx, principal.UserID, input.CurrentPassword); err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, s.DB.Queries, codeRequestLimit, principal.UserID.String()); err != nil {
		return err
	}
	user, err := s.DB.GetAccount(ctx, principal.UserID)
	if err != nil {
		return err
	}
	return s.sendCode(ctx, codeRequest{
		key: codeKey{purposeEmailChange, user.ID.String()}, userID: &user.ID, email: email, language: user.Language,
	})
}

// ConfirmEmailChange switches to the address that received the code and revokes the other devices' sessions.
func (s *Service) ConfirmEmailChange(ctx context.Context, principal auth.Principal, input api.EmailConfirmation) (api.User, error) {
	user, err := s.DB.GetAccount(ctx, principal.UserID)
	if err != nil {
		return api.User{}, err
	}
	attempt := codeAttempt{
		key:  codeKey{purposeEmailChange, user.ID.String()},
		code: input.Code,
		// A password reset counts by phone, and both share the account's daily limit.
		limitSubject: lo.FromPtrOr(user.Phone, user.ID.String()),
	}
	err = s.redeemCode(ctx, attempt, func(tx *postgres.Tx, code db.VerificationCode) error {
		return s.updateCredentials(ctx, tx, db.UpdateAccountParams{ID: user.ID, Email: &code.Email}, principal.SessionID)
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, user.ID)
}

// normalizeEmail returns input in lower case. It accepts only a bare address whose domain has a dot.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	_, domain, _ := strings.Cut(email, "@")
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		return "", errInvalidEmail
	}
	return email, nil
}
