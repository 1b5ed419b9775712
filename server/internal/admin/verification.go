package admin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/provider"
)

var (
	errApplicationChanged = apperror.Conflict("application_changed", "the application was already decided or has been submitted again")
	errApplicantSuspended = apperror.Conflict("applicant_suspended", "the applicant's account is suspended")
	errPendingDecision    = apperror.Invalid("invalid_status", "status", "status must be verified, rejected or suspended, got pending")
)

// application is a provider's or a driver's request for verification.
type application struct {
	userID          uuid.UUID
	status          api.VerificationStatus
	submittedAt     time.Time
	approvalAction  api.AuditAction
	rejectionAction api.AuditAction
	// storeDecision updates the application if it is pending and was submitted at submittedAt.
	storeDecision func(reason *string, submittedAt time.Time) (changedCount int64, err error)
}

// SetProviderStatus approves or rejects a pending provider, or suspends or reinstates its account.
func (s *Service) SetProviderStatus(ctx context.Context, adminID, providerID uuid.UUID, decision api.VerificationDecision) (api.Provider, error) {
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Provider, error) {
		current, err := tx.AdminGetProvider(ctx, providerID)
		if err != nil {
			return api.Provider{}, postgres.MapNotFound(err, "provider")
		}
		err = s.applyDecision(ctx, tx, adminID, decision, application{
			userID: current.OwnerUserID, status: current.Status, submittedAt: current.SubmittedAt,
			approvalAction: api.AuditActionProviderApproved, rejectionAction: api.AuditActionProviderRejected,
			storeDecision: func(reason *string, submittedAt time.Time) (int64, error) {
				return tx.AdminDecideProvider(ctx, db.AdminDecideProviderParams{
					ID: providerID, Status: decision.Status, Reason: reason, SubmittedAt: submittedAt,
				})
			},
		})
		if err != nil {
			return api.Provider{}, err
		}
		updated, err := tx.AdminGetProvider(ctx, providerID)
		return provider.ToAPIProvider(updated), err
	})
}

// SetDriverStatus approves or rejects a pending driver, or suspends or reinstates their account.
func (s *Service) SetDriverStatus(ctx context.Context, adminID, driverID uuid.UUID, decision api.VerificationDecision) (api.Driver, error) {
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Driver, error) {
		current, err := tx.AdminGetDriverApplication(ctx, driverID)
		if err != nil {
			return api.Driver{}, postgres.MapNotFound(err, "driver")
		}
		err = s.applyDecision(ctx, tx, adminID, decision, application{
			userID: current.UserID, status: current.Status, submittedAt: current.SubmittedAt,
			approvalAction: api.AuditActionDriverApproved, rejectionAction: api.AuditActionDriverRejected,
			storeDecision: func(reason *string, submittedAt time.Time) (int64, error) {
				return tx.AdminDecideDriver(ctx, db.AdminDecideDriverParams{
					ID: driverID, Status: decision.Status, Reason: reason, SubmittedAt: submittedAt,
				})
			},
		})
		if err != nil {
			return api.Driver{}, err
		}
		drivers, err := dispatch.ListDrivers(ctx, tx.Queries, []uuid.UUID{driverID})
		return lo.FirstOrEmpty(drivers), err
	})
}

func (s *Service) applyDecision(ctx context.Context, tx *postgres.Tx, adminID uuid.UUID, decision api.VerificationDecision, target application) error {
	switch {
	case decision.Status == api.VerificationStatusPending:
		return errPendingDecision
	case decision.Status == api.VerificationStatusSuspended:
		return s.suspendAccount(ctx, tx, adminID, target.userID, decision.Reason)
	case decision.Status == target.status:
		return nil // A retry after a lost response.
	case decision.Status == api.VerificationStatusVerified && target.status == api.VerificationStatusSuspended:
		return s.reinstateAccount(ctx, tx, adminID, target.userID)
	default:
		return s.decideApplication(ctx, tx, adminID, decision, target)
	}
}

// decideApplication approves or rejects target, and tells the applicant.
func (s *Service) decideApplication(ctx context.Context, tx *postgres.Tx, adminID uuid.UUID, decision api.VerificationDecision, target application) error {
	audit := auditEntry{Action: target.approvalAction, AdminID: adminID, SubjectUserID: &target.userID}
	inboxEntry := notification.Entry{UserID: target.userID, Type: api.NotificationTypeApplicationApproved}
	if decision.Status == api.VerificationStatusRejected {
		reason, err := requireReason(decision.Reason)
		if err != nil {
			return err
		}
		audit.Action, audit.Reason = target.rejectionAction, &reason
		inboxEntry.Type = api.NotificationTypeApplicationRejected
	}
	if err := s.saveDecision(ctx, tx, target, audit.Reason, lo.FromPtrOr(decision.SubmittedAt, target.submittedAt)); err != nil {
		return err
	}
	if err := s.Notifications.Notify(ctx, tx, inboxEntry); err != nil {
		return err
	}
	s.Lifecycle.PublishAccountUpdate(tx, target.userID)
	return s.writeAuditEntry(ctx, tx, audit)
}

// saveDecision locks the applicant's account first, so that a concurrent suspension cannot miss an approval.
func (s *Service) saveDecision(ctx context.Context, tx *postgres.Tx, target application, reason *string, submittedAt time.Time) error {
	account, err := tx.LockAccount(ctx, target.userID)
	if err != nil {
		return postgres.MapNotFound(err, "account")
	}
	if account.Status != api.UserStatusActive {
		return errApplicantSuspended
	}
	changedCount, err := target.storeDecision(reason, submittedAt)
	if err != nil {
		return fmt.Errorf("store decision: %w", err)
	}
	if changedCount == 0 {
		return errApplicationChanged
	}
	if account.DriverID != nil {
		return s.Dispatch.HandleDriverStatusChange(ctx, tx, *account.DriverID)
	}
	return nil
}
