package accountlifecycle

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
)

var (
	errLastAdmin     = apperror.Conflict("last_admin", "the last active admin cannot be suspended or deleted")
	errPhoneReleased = apperror.Conflict("phone_released", "an account whose phone was released cannot be reinstated")
)

// Suspend blocks an account and cancels its requested and accepted bookings.
// isChanged is false when the account was already suspended.
func (s *Service) Suspend(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, reason string) (isChanged bool, err error) {
	account, err := lockRemovableAccount(ctx, tx, userID)
	if err != nil || account.Status == api.UserStatusSuspended {
		return false, err
	}
	err = tx.SetAccountStatus(ctx, db.SetAccountStatusParams{UserID: userID, Status: api.UserStatusSuspended, Reason: &reason})
	if err != nil {
		return false, fmt.Errorf("suspend account: %w", err)
	}
	return true, s.deactivateAccount(ctx, tx, userID, account, api.TimelineReasonAccountSuspended)
}

// Reinstate ends a suspension. isChanged is false when the account was already active.
func (s *Service) Reinstate(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) (isChanged bool, err error) {
	account, err := tx.LockAccount(ctx, userID)
	if err != nil || account.Status == api.UserStatusActive {
		return false, postgres.MapNotFound(err, "account")
	}
	if account.Phone == nil {
		return false, errPhoneReleased
	}
	if err := tx.SetAccountStatus(ctx, db.SetAccountStatusParams{UserID: userID, Status: api.UserStatusActive}); err != nil {
		return false, fmt.Errorf("reinstate account: %w", err)
	}
	s.PublishAccountUpdate(tx, userID)
	return true, s.replaceVerificationStatus(ctx, tx, userID, account, api.VerificationStatusSuspended, api.VerificationStatusVerified)
}

// ReleasePhone frees an account's phone and signs its devices out. Nobody can sign in to the account
// afterwards, so it is also suspended. isChanged is false when the phone was already released.
func (s *Service) ReleasePhone(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, reason string) (isChanged bool, err error) {
	if _, err := s.Suspend(ctx, tx, userID, reason); err != nil {
		return false, err
	}
	if err := s.Accounts.RevokeSessions(ctx, tx, userID, uuid.Nil); err != nil {
		return false, err
	}
	releasedCount, err := tx.ReleaseAccountPhone(ctx, userID)
	return releasedCount > 0, err
}

// PublishAccountUpdate sends account:updated to userID once tx has committed.
func (s *Service) PublishAccountUpdate(tx *postgres.Tx, userID uuid.UUID) {
	tx.AfterCommit(func() {
		s.Events.Publish(realtime.Event{Type: api.EventTypeAccountUpdated, Data: api.AccountUpdatedEvent{UserID: userID}}, userID)
	})
}

// deactivateAccount takes a locked account out of search, dispatch and its open bookings, and closes its sockets.
func (s *Service) deactivateAccount(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, account db.LockAccountRow, reason api.TimelineReason) error {
	s.PublishAccountUpdate(tx, userID)
	tx.AfterCommit(func() { s.Events.Disconnect(userID, uuid.Nil) })

	if err := tx.LockAccountProvider(ctx, userID); err != nil {
		return fmt.Errorf("lock provider: %w", err)
	}
	if err := s.replaceVerificationStatus(ctx, tx, userID, account, api.VerificationStatusVerified, api.VerificationStatusSuspended); err != nil {
		return err
	}
	if account.DriverID != nil {
		if err := s.Bookings.ReleaseDriver(ctx, tx, *account.DriverID); err != nil {
			return err
		}
	}
	if err := s.Bookings.CancelOpenBookings(ctx, tx, userID, reason); err != nil {
		return err
	}
	return s.Bookings.CancelClientRides(ctx, tx, userID)
}

// replaceVerificationStatus changes the status of the account's driver or provider only where it is oldStatus.
// A pending or rejected application thus keeps its status through a suspension, and reinstating never verifies it.
func (s *Service) replaceVerificationStatus(
	ctx context.Context, tx *postgres.Tx, userID uuid.UUID, account db.LockAccountRow, oldStatus, newStatus api.VerificationStatus,
) error {
	if account.DriverID == nil {
		return tx.ReplaceAccountProviderStatus(ctx, db.ReplaceAccountProviderStatusParams{UserID: userID, OldStatus: oldStatus, NewStatus: newStatus})
	}
	err := tx.ReplaceAccountDriverStatus(ctx, db.ReplaceAccountDriverStatusParams{UserID: userID, OldStatus: oldStatus, NewStatus: newStatus})
	if err != nil {
		return fmt.Errorf("set driver status: %w", err)
	}
	return s.Dispatch.HandleDriverStatusChange(ctx, tx, *account.DriverID)
}

// lockRemovableAccount locks an account that is about to lose its access. It locks the admins first,
// so that two admins who suspend each other at once leave one of them active.
func lockRemovableAccount(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) (db.LockAccountRow, error) {
	adminIDs, err := tx.LockActiveAdmins(ctx)
	if err != nil {
		return db.LockAccountRow{}, fmt.Errorf("lock admins: %w", err)
	}
	if slices.Equal(adminIDs, []uuid.UUID{userID}) {
		return db.LockAccountRow{}, errLastAdmin
	}
	account, err := tx.LockAccount(ctx, userID)
	return account, postgres.MapNotFound(err, "account")
}
