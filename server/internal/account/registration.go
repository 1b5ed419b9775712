package account

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/phone"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

const registrationLifetime = 24 * time.Hour

var (
	errPhoneTaken          = apperror.Conflict("phone_taken", "phone already belongs to an account").WithDetail("field", "phone")
	errRegistrationExpired = apperror.Invalid("registration_expired", "registrationId", "the registration is unknown, expired or already verified")
)

// Register stores an unverified registration and emails its code.
func (s *Service) Register(ctx context.Context, input api.RegisterRequest) (api.Registration, error) {
	if input.Role == api.RoleAdmin {
		return api.Registration{}, apperror.Invalid("invalid_request", "role", "role must be client, provider or driver")
	}
	input, err := normalizeRegistration(input)
	if err != nil {
		return api.Registration{}, err
	}
	if err := s.checkPhoneAvailable(ctx, input.Phone); err != nil {
		return api.Registration{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, s.DB.Queries, codeRequestLimit, input.Phone); err != nil {
		return api.Registration{}, err
	}
	registration, err := s.buildRegistration(input)
	if err != nil {
		return api.Registration{}, err
	}
	if err := s.DB.InsertRegistration(ctx, db.InsertRegistrationParams(registration)); err != nil {
		return api.Registration{}, fmt.Errorf("insert registration: %w", err)
	}
	return api.Registration{RegistrationID: registration.ID}, s.sendRegistrationCode(ctx, registration)
}

// ResendCode emails a new code for a registration, which voids the previous one.
func (s *Service) ResendCode(ctx context.Context, registrationID uuid.UUID) error {
	registration, err := s.getRegistration(ctx, registrationID)
	if err != nil {
		return err
	}
	return s.sendRegistrationCode(ctx, registration)
}

// VerifyRegistration creates the account of a registration and signs it in.
// Of several registrations for one phone the first to be verified wins, and the others get phone_taken.
func (s *Service) VerifyRegistration(ctx context.Context, input api.VerifyRequest) (api.Session, error) {
	registration, err := s.getRegistration(ctx, input.RegistrationID)
	if err != nil {
		return api.Session{}, err
	}
	attempt := codeAttempt{
		key:  codeKey{purposeRegistration, registration.ID.String()},
		code: input.Code,
		// Counting by phone would let a third party's registration lock out the phone's owner for a day.
		limitSubject: registration.Email,
	}
	var session api.Session
	err = s.redeemCode(ctx, attempt, func(tx *postgres.Tx, _ db.VerificationCode) error {
		userID, err := s.insertUser(ctx, tx.Queries, registration)
		if err != nil {
			return err
		}
		if err := tx.DeleteRegistration(ctx, registration.ID); err != nil {
			return err
		}
		session, err = s.createSession(ctx, tx, userID, registration.Phone)
		return err
	})
	return session, err
}

// AdminInput holds the details of an administrator's account.
type AdminInput struct {
	Phone    string
	Email    string
	FullName string
	Password string
}

// CreateAdmin creates an administrator without a code. No route calls it.
func (s *Service) CreateAdmin(ctx context.Context, admin AdminInput) error {
	input, err := normalizeRegistration(api.RegisterRequest{
		Phone: admin.Phone, Email: admin.Email, FullName: admin.FullName, Password: admin.Password,
		Role: api.RoleAdmin, Language: api.LanguageEn,
	})
	if err != nil {
		return err
	}
	registration, err := s.buildRegistration(input)
	if err != nil {
		return err
	}
	_, err = s.insertUser(ctx, s.DB.Queries, registration)
	return err
}

func normalizeRegistration(input api.RegisterRequest) (api.RegisterRequest, error) {
	var phoneErr, emailErr error
	input.Phone, phoneErr = phone.Normalize("phone", input.Phone)
	input.Email, emailErr = normalizeEmail(input.Email)
	nameErr := textinput.TrimRequired("fullName", &input.FullName)
	return input, cmp.Or(phoneErr, emailErr, nameErr, validatePassword("password", input.Password))
}

func (s *Service) checkPhoneAvailable(ctx context.Context, phoneNumber string) error {
	_, err := s.DB.GetAccountByPhone(ctx, phoneNumber)
	if err == nil {
		return errPhoneTaken
	}
	if postgres.IsNoRows(err) {
		return nil
	}
	return err
}

func (s *Service) buildRegistration(input api.RegisterRequest) (db.Registration, error) {
	passwordHash, err := s.hashPassword(input.Password)
	return db.Registration{
		ID: uuid.New(), Phone: input.Phone, Email: input.Email, FullName: input.FullName, PasswordHash: passwordHash,
		Role: input.Role, Language: input.Language, ExpiresAt: s.Clock.Now().Add(registrationLifetime),
	}, err
}

func (s *Service) getRegistration(ctx context.Context, registrationID uuid.UUID) (db.Registration, error) {
	registration, err := s.DB.GetRegistration(ctx, db.GetRegistrationParams{ID: registrationID, Now: s.Clock.Now()})
	if postgres.IsNoRows(err) {
		return db.Registration{}, errRegistrationExpired
	}
	return registration, err
}

func (s *Service) sendRegistrationCode(ctx context.Context, registration db.Registration) error {
	return s.sendCode(ctx, codeRequest{
		key: codeKey{purposeRegistration, registration.ID.String()}, email: registration.Email, language: registration.Language,
	})
}

func (s *Service) insertUser(ctx context.Context, q *db.Queries, registration db.Registration) (uuid.UUID, error) {
	userID := uuid.New()
	err := q.InsertAccount(ctx, db.InsertAccountParams{
		ID: userID, Phone: registration.Phone, Email: registration.Email, FullName: registration.FullName,
		PasswordHash: registration.PasswordHash, Role: registration.Role, Language: registration.Language,
		CreatedAt: s.Clock.Now(),
	})
	if postgres.ViolatesConstraint(err, "users_phone_unique") {
		return uuid.Nil, errPhoneTaken
	}
	return userID, err
}
