package accountlifecycle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/review"
	"wanza.et/server/internal/searchindex"
)

// Delete checks password, cancels the account's open bookings, erases its personal data and frees its phone.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID, password string) error {
	if err := s.Accounts.CheckPassword(ctx, userID, password); err != nil {
		return err
	}
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		account, err := lockRemovableAccount(ctx, tx, userID)
		if err != nil {
			return err
		}
		if err := s.deactivateAccount(ctx, tx, userID, account, api.TimelineReasonAccountDeleted); err != nil {
			return err
		}
		return s.erasePersonalData(ctx, tx, userID, account)
	})
}

func (s *Service) erasePersonalData(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, account db.LockAccountRow) error {
	messageParams := db.EraseClientMessagesParams{ClientID: userID, Now: s.Clock.Now()}
	steps := []struct {
		name  string
		erase func() error
	}{
		{"reviews", func() error { return review.DeleteAllOfClient(ctx, tx, userID) }},
		{"bookings", func() error { return tx.EraseClientBookings(ctx, userID) }},
		{"messages", func() error { return tx.EraseClientMessages(ctx, messageParams) }},
		{"rides and driver", func() error { return s.Dispatch.EraseUser(ctx, tx, userID) }},
		{"inbox entries", func() error { return notification.EraseUser(ctx, tx.Queries, userID) }},
		{"provider", func() error { return eraseProvider(ctx, tx, account) }},
		{"favorites", func() error { return tx.EraseFavorites(ctx, userID) }},
		{"reports and audit reasons", func() error { return tx.EraseModerationRecords(ctx, userID) }},
		{"uploads", func() error { return s.Uploads.DeleteUserUploads(ctx, tx, userID) }},
		{"account", func() error { return s.Accounts.EraseUser(ctx, tx, userID) }},
	}
	for _, step := range steps {
		if err := step.erase(); err != nil {
			return fmt.Errorf("erase %s: %w", step.name, err)
		}
	}
	return nil
}

func eraseProvider(ctx context.Context, tx *postgres.Tx, account db.LockAccountRow) error {
	if account.ProviderID == nil {
		return nil
	}
	providerID := *account.ProviderID
	// An independent ambulance is named after its driver.
	if account.DriverID != nil {
		if err := tx.EraseProviderName(ctx, providerID); err != nil {
			return err
		}
	}
	if err := tx.EraseProvider(ctx, providerID); err != nil {
		return err
	}
	return searchindex.RefreshProvider(ctx, tx.Queries, providerID)
}
