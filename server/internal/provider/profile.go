package provider

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/schedule"
	"wanza.et/server/internal/searchindex"
)

var errSuspended = apperror.Forbidden("account_suspended", "a suspended provider cannot be changed")

// GetProvider returns the provider that ownerUserID owns, or not_found before the first application.
func (s *Service) GetProvider(ctx context.Context, ownerUserID uuid.UUID) (api.Provider, error) {
	row, err := s.DB.GetProviderByOwner(ctx, ownerUserID)
	return ToAPIProvider(row), postgres.MapNotFound(err, "provider")
}

// SaveProvider submits, resubmits or edits the provider of ownerUserID.
// Admins are notified each time the provider enters their queue.
func (s *Service) SaveProvider(ctx context.Context, ownerUserID uuid.UUID, input api.ProviderInput) (api.Provider, error) {
	input, err := normalizeInput(input)
	if err != nil {
		return api.Provider{}, err
	}
	row, err := postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (db.Provider, error) {
		// A first application has no provider row to lock, so the owner's row serializes its retries.
		owner, err := tx.LockAccountRow(ctx, ownerUserID)
		if err != nil {
			return db.Provider{}, err
		}
		current, err := tx.LockProviderByOwner(ctx, ownerUserID)
		switch {
		case owner.Status != api.UserStatusActive, current.Status == api.VerificationStatusSuspended:
			return db.Provider{}, errSuspended
		case postgres.IsNoRows(err):
			return s.submitApplication(ctx, tx, ownerUserID, input)
		case err != nil:
			return db.Provider{}, err
		default:
			return s.updateProfile(ctx, tx, current, input)
		}
	})
	return ToAPIProvider(row), err
}

// Create inserts a provider with its default schedule and its search index entry.
func Create(ctx context.Context, tx *postgres.Tx, params db.InsertProviderParams) (db.Provider, error) {
	row, err := tx.InsertProvider(ctx, params)
	if err != nil {
		return db.Provider{}, fmt.Errorf("insert provider: %w", err)
	}
	if err := schedule.CreateDefault(ctx, tx.Queries, row.ID, row.SubmittedAt); err != nil {
		return db.Provider{}, err
	}
	return row, searchindex.RefreshProvider(ctx, tx.Queries, row.ID)
}

func (s *Service) submitApplication(ctx context.Context, tx *postgres.Tx, ownerUserID uuid.UUID, input api.ProviderInput) (db.Provider, error) {
	profile, err := mergeInput(ctx, tx.Queries, db.Provider{ID: uuid.New(), OwnerUserID: ownerUserID}, input)
	if err != nil {
		return db.Provider{}, err
	}
	row, err := Create(ctx, tx, db.InsertProviderParams{
		ID: profile.ID, OwnerUserID: ownerUserID, Category: profile.Category, Name: profile.Name,
		LicenseNo: profile.LicenseNo, LicenseUploadID: profile.LicenseUploadID, PhotoUploadID: profile.PhotoUploadID,
		Lat: profile.Lat, Lng: profile.Lng, City: profile.City, AddressText: profile.AddressText, Phone: profile.Phone,
		HomeService: profile.HomeService, Description: profile.Description, Specialties: profile.Specialties,
		Status: api.VerificationStatusPending, SubmittedAt: s.Clock.Now(),
	})
	if err != nil {
		return db.Provider{}, err
	}
	return row, s.notifyAdmins(ctx, tx, row)
}

func (s *Service) updateProfile(ctx context.Context, tx *postgres.Tx, current db.Provider, input api.ProviderInput) (db.Provider, error) {
	profile, err := mergeInput(ctx, tx.Queries, current, input)
	if err != nil {
		return db.Provider{}, err
	}
	row, err := tx.UpdateProviderProfile(ctx, profile)
	if err != nil {
		return db.Provider{}, fmt.Errorf("update provider: %w", err)
	}
	if needsApproval(current, row) {
		if row, err = tx.ResubmitProvider(ctx, db.ResubmitProviderParams{ID: row.ID, SubmittedAt: s.Clock.Now()}); err != nil {
			return db.Provider{}, fmt.Errorf("resubmit provider: %w", err)
		}
	}
	if row.Status != current.Status {
		if err := s.notifyAdmins(ctx, tx, row); err != nil {
			return db.Provider{}, err
		}
	}
	return row, searchindex.RefreshProvider(ctx, tx.Queries, row.ID)
}

// needsApproval reports whether an edit from before to after is a new submission. That includes a pending
// provider's new license: it moves submitted_at, so that an admin cannot approve a license without seeing it.
func needsApproval(before, after db.Provider) bool {
	hasNewCredentials := before.Category != after.Category || before.LicenseNo != after.LicenseNo ||
		lo.FromPtr(before.LicenseUploadID) != lo.FromPtr(after.LicenseUploadID)
	return before.Status == api.VerificationStatusRejected || hasNewCredentials
}

func (s *Service) notifyAdmins(ctx context.Context, tx *postgres.Tx, row db.Provider) error {
	return s.Notifications.NotifyAdmins(ctx, tx, api.NotificationTypeApplicationSubmitted, row.OwnerUserID, row.Name)
}
