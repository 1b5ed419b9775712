package account

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/localtime"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

const minBirthYear = 1900

// ListFamilyMembers returns all of userID's family members, in the order in which they were added.
func (s *Service) ListFamilyMembers(ctx context.Context, userID uuid.UUID) (api.FamilyMemberPage, error) {
	rows, err := s.DB.ListFamilyMembers(ctx, userID)
	items := lo.Map(rows, func(row db.FamilyMember, _ int) api.FamilyMember { return toAPIFamilyMember(row) })
	return api.FamilyMemberPage{Items: items}, err
}

// CreateFamilyMember adds a family member to userID.
func (s *Service) CreateFamilyMember(ctx context.Context, userID uuid.UUID, input api.FamilyMemberInput, idempotencyKey *string) (api.FamilyMember, error) {
	now := s.Clock.Now()
	if err := cmp.Or(textinput.TrimRequired("name", &input.Name), validateBirthDate(input.BirthDate.Time, now)); err != nil {
		return api.FamilyMember{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.FamilyMember, error) {
		row, err := tx.InsertFamilyMember(ctx, db.InsertFamilyMemberParams{
			ID: idempotency.DeriveID(userID, idempotencyKey), UserID: userID,
			Name: input.Name, BirthDate: input.BirthDate.Time, Sex: input.Sex, CreatedAt: now,
		})
		if err != nil {
			return api.FamilyMember{}, err
		}
		return toAPIFamilyMember(row), checkRecordLimit(ctx, tx, userID, tx.CountFamilyMembers)
	})
}

// UpdateFamilyMember changes the fields that input has. Another user's family member is not found.
func (s *Service) UpdateFamilyMember(ctx context.Context, userID, memberID uuid.UUID, input api.FamilyMemberUpdate) (api.FamilyMember, error) {
	if err := textinput.TrimRequired("name", input.Name); err != nil {
		return api.FamilyMember{}, err
	}
	change := db.UpdateFamilyMemberParams{ID: memberID, UserID: userID, Name: input.Name, Sex: input.Sex}
	if input.BirthDate != nil {
		if err := validateBirthDate(input.BirthDate.Time, s.Clock.Now()); err != nil {
			return api.FamilyMember{}, err
		}
		change.BirthDate = &input.BirthDate.Time
	}
	row, err := s.DB.UpdateFamilyMember(ctx, change)
	return toAPIFamilyMember(row), postgres.MapNotFound(err, "family member")
}

// DeleteFamilyMember deletes one of userID's family members. Bookings keep their snapshot of the patient.
func (s *Service) DeleteFamilyMember(ctx context.Context, userID, memberID uuid.UUID) error {
	_, err := s.DB.DeleteFamilyMember(ctx, db.DeleteFamilyMemberParams{ID: memberID, UserID: userID})
	return postgres.MapNotFound(err, "family member")
}

func validateBirthDate(birthDate, now time.Time) error {
	if birthDate.Year() < minBirthYear || localtime.StartOfDate(birthDate).After(now) {
		return apperror.Invalid("invalid_birth_date", "birthDate", "birthDate must be between %d and today", minBirthYear)
	}
	return nil
}

func toAPIFamilyMember(row db.FamilyMember) api.FamilyMember {
	return api.FamilyMember{ID: row.ID, UserID: row.UserID, Name: row.Name, BirthDate: types.Date{Time: row.BirthDate}, Sex: row.Sex}
}
