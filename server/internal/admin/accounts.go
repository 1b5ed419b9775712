package admin

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/postgres"
)

var errOwnAccount = apperror.Conflict("own_account", "an admin cannot suspend their own account or release its phone")

// SetUserStatus suspends or reinstates an account. Setting its current status changes nothing.
func (s *Service) SetUserStatus(ctx context.Context, adminID, userID uuid.UUID, input api.UserStatusUpdate) (api.AdminUser, error) {
	return s.changeUser(ctx, adminID, userID, func(tx *postgres.Tx) error {
		switch input.Status {
		case api.UserStatusSuspended:
			return s.suspendAccount(ctx, tx, adminID, userID, input.Reason)
		case api.UserStatusActive:
			return s.reinstateAccount(ctx, tx, adminID, userID)
		default:
			return apperror.Invalid("invalid_status", "status", "status must be active or suspended, got %s", input.Status)
		}
	})
}

// ReleasePhone detaches an account's phone, so that the phone's owner can register with it.
func (s *Service) ReleasePhone(ctx context.Context, adminID, userID uuid.UUID, input api.PhoneRelease) (api.AdminUser, error) {
	reason, err := requireReason(&input.Reason)
	if err != nil {
		return api.AdminUser{}, err
	}
	return s.changeUser(ctx, adminID, userID, func(tx *postgres.Tx) error {
		if isChanged, err := s.Lifecycle.ReleasePhone(ctx, tx, userID, reason); err != nil || !isChanged {
			return err
		}
		return s.writeAuditEntry(ctx, tx, auditEntry{
			Action: api.AuditActionPhoneReleased, AdminID: adminID, SubjectUserID: &userID, Reason: &reason,
		})
	})
}

// changeUser runs change in a transaction and returns the changed account, which must not be the admin's own.
func (s *Service) changeUser(ctx context.Context, adminID, userID uuid.UUID, change func(tx *postgres.Tx) error) (api.AdminUser, error) {
	if userID == adminID {
		return api.AdminUser{}, errOwnAccount
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.AdminUser, error) {
		if err := change(tx); err != nil {
			return api.AdminUser{}, err
		}
		users, err := listUsers(ctx, tx.Queries, []uuid.UUID{userID})
		return lo.FirstOrEmpty(users), err
	})
}

func (s *Service) suspendAccount(ctx context.Context, tx *postgres.Tx, adminID, userID uuid.UUID, inputReason *string) error {
	reason, err := requireReason(inputReason)
	if err != nil {
		return err
	}
	if isChanged, err := s.Lifecycle.Suspend(ctx, tx, userID, reason); err != nil || !isChanged {
		return err
	}
	return s.writeAuditEntry(ctx, tx, auditEntry{
		Action: api.AuditActionAccountSuspended, AdminID: adminID, SubjectUserID: &userID, Reason: &reason,
	})
}

func (s *Service) reinstateAccount(ctx context.Context, tx *postgres.Tx, adminID, userID uuid.UUID) error {
	if isChanged, err := s.Lifecycle.Reinstate(ctx, tx, userID); err != nil || !isChanged {
		return err
	}
	return s.writeAuditEntry(ctx, tx, auditEntry{Action: api.AuditActionAccountReinstated, AdminID: adminID, SubjectUserID: &userID})
}
