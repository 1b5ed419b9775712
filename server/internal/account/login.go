package account

import (
	"context"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/phone"
	"wanza.et/server/internal/postgres"
)

var errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials", "Phone or password incorrect")

// Login starts a session on one more device. A suspended user can sign in, to read the reason or delete the account.
func (s *Service) Login(ctx context.Context, input api.LoginRequest) (api.Session, error) {
	phoneNumber, err := phone.Normalize("phone", input.Phone)
	if err != nil {
		return api.Session{}, errInvalidCredentials
	}
	if err := s.Limiter.CountAttempt(ctx, s.DB.Queries, passwordLimit, phoneNumber); err != nil {
		return api.Session{}, err
	}
	user, err := s.findUserByCredentials(ctx, phoneNumber, input.Password)
	if err != nil {
		return api.Session{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Session, error) {
		// A password change, phone release or deletion during the bcrypt comparison must not miss this session.
		current, err := tx.LockAccountRow(ctx, user.ID)
		if err != nil {
			return api.Session{}, err
		}
		if current.PasswordHash != user.PasswordHash || lo.FromPtr(current.Phone) != phoneNumber {
			return api.Session{}, errInvalidCredentials
		}
		return s.createSession(ctx, tx, user.ID, phoneNumber)
	})
}

func (s *Service) findUserByCredentials(ctx context.Context, phoneNumber, password string) (db.User, error) {
	user, err := s.DB.GetAccountByPhone(ctx, phoneNumber)
	if postgres.IsNoRows(err) {
		_, _ = s.hashPassword(password) // An unknown phone takes as long as a wrong password.
		return db.User{}, errInvalidCredentials
	}
	if err != nil {
		return db.User{}, err
	}
	if !matchesPassword(user.PasswordHash, password) {
		return db.User{}, errInvalidCredentials
	}
	return user, nil
}
