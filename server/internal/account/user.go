package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/searchindex"
	"wanza.et/server/internal/textinput"
)

// GetUser returns userID's profile, with the state of its provider or driver application.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return loadUser(ctx, s.DB.Queries, userID)
}

// UpdateUser changes the fields that input has.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, input api.UserUpdate) (api.User, error) {
	if err := textinput.TrimRequired("fullName", input.FullName); err != nil {
		return api.User{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.User, error) {
		if err := tx.UpdateAccount(ctx, db.UpdateAccountParams{ID: userID, FullName: input.FullName, Language: input.Language}); err != nil {
			return api.User{}, fmt.Errorf("update user: %w", err)
		}
		if err := renameIndependentAmbulance(ctx, tx.Queries, userID); err != nil {
			return api.User{}, err
		}
		return loadUser(ctx, tx.Queries, userID)
	})
}

// renameIndependentAmbulance copies userID's name to the one-vehicle provider that it owns as a driver, if any.
func renameIndependentAmbulance(ctx context.Context, q *db.Queries, userID uuid.UUID) error {
	providerID, err := q.RenameDriverOwnProvider(ctx, userID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("rename provider of driver: %w", err)
	}
	return searchindex.RefreshProvider(ctx, q, providerID)
}

// EraseUser marks userID as deleted, clears its profile, frees its phone, and deletes its codes, sessions,
// unverified registrations, family members and addresses.
func (s *Service) EraseUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := tx.EraseAccount(ctx, userID); err != nil {
		return fmt.Errorf("erase user: %w", err)
	}
	return s.RevokeSessions(ctx, tx, userID, uuid.Nil)
}

func loadUser(ctx context.Context, q *db.Queries, userID uuid.UUID) (api.User, error) {
	row, err := q.GetAccountProfile(ctx, userID)
	if err != nil {
		return api.User{}, fmt.Errorf("get user: %w", err)
	}
	user := api.User{
		ID: userID, AuthID: userID.String(), Phone: lo.FromPtr(row.User.Phone), Email: row.User.Email,
		FullName: row.User.FullName, Role: row.User.Role, Language: row.User.Language,
		Status: row.User.Status, StatusReason: row.User.StatusReason, CreatedAt: row.User.CreatedAt,
	}
	if row.ProviderID != nil {
		user.Provider = &api.UserProvider{
			ID: *row.ProviderID, Name: *row.ProviderName, Category: *row.ProviderCategory,
			Status: *row.ProviderStatus, StatusReason: row.ProviderStatusReason,
		}
	}
	if row.DriverID != nil {
		user.Driver = &api.UserDriver{
			ID: *row.DriverID, Type: *row.DriverType, Status: *row.DriverStatus, StatusReason: row.DriverStatusReason,
		}
	}
	return user, nil
}
