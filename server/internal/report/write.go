package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

const maxOpenReportsPerUser = 20

var (
	errSubjectCount = apperror.Invalid("required", "providerId", "exactly one of providerId and driverId is required")
	errSelfReport   = apperror.Conflict("self_report", "an account cannot report itself")
	errTooManyOpen  = apperror.Conflict("too_many_reports", "an account can have at most %d open reports", maxOpenReportsPerUser)
)

// Create stores reporterID's report about a provider or a driver, and tells the admins.
func (s *Service) Create(ctx context.Context, reporterID uuid.UUID, input api.ReportInput, idempotencyKey *string) (api.Report, error) {
	if err := textinput.TrimRequired("reason", &input.Reason); err != nil {
		return api.Report{}, err
	}
	id := idempotency.DeriveID(reporterID, idempotencyKey)
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Report, error) {
		subjectUserID, err := findSubjectUserID(ctx, tx, reporterID, input)
		if err != nil {
			return api.Report{}, err
		}
		insertedCount, err := tx.InsertReport(ctx, db.InsertReportParams{
			ID: id, ReporterID: reporterID, SubjectUserID: subjectUserID,
			ProviderID: input.ProviderID, DriverID: input.DriverID, Reason: input.Reason, CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return api.Report{}, fmt.Errorf("insert report: %w", err)
		}
		row, err := tx.GetReport(ctx, id)
		if isRetry := insertedCount == 0; err != nil || isRetry {
			return ToAPIReport(row), err
		}
		return ToAPIReport(row), s.submitToAdmins(ctx, tx, row)
	})
}

// Update edits reporterID's report. A changed text reopens a closed report, so that an admin reads it.
func (s *Service) Update(ctx context.Context, reporterID, id uuid.UUID, input api.ReportUpdate) (api.Report, error) {
	if err := textinput.TrimRequired("reason", &input.Reason); err != nil {
		return api.Report{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Report, error) {
		previous, err := tx.GetReport(ctx, id)
		if err != nil {
			return api.Report{}, postgres.MapNotFound(err, "report")
		}
		if _, err := tx.UpdateReportReason(ctx, db.UpdateReportReasonParams{ID: id, ReporterID: reporterID, Reason: input.Reason}); err != nil {
			return api.Report{}, postgres.MapNotFound(err, "report")
		}
		row, err := tx.GetReport(ctx, id)
		if isReopened := row.Status != previous.Status; err != nil || !isReopened {
			return ToAPIReport(row), err
		}
		return ToAPIReport(row), s.submitToAdmins(ctx, tx, row)
	})
}

// Delete removes reporterID's report.
func (s *Service) Delete(ctx context.Context, reporterID, id uuid.UUID) error {
	_, err := s.DB.DeleteReport(ctx, db.DeleteReportParams{ID: id, ReporterID: reporterID})
	return postgres.MapNotFound(err, "report")
}

func findSubjectUserID(ctx context.Context, tx *postgres.Tx, reporterID uuid.UUID, input api.ReportInput) (uuid.UUID, error) {
	if (input.ProviderID == nil) == (input.DriverID == nil) {
		return uuid.Nil, errSubjectCount
	}
	userID, err := tx.GetReportSubjectUserID(ctx, db.GetReportSubjectUserIDParams{ProviderID: input.ProviderID, DriverID: input.DriverID})
	if err != nil {
		return uuid.Nil, postgres.MapNotFound(err, "provider or driver")
	}
	if userID == reporterID {
		return uuid.Nil, errSelfReport
	}
	return userID, nil
}

// submitToAdmins notifies the admins of a report that has just become open, unless it exceeds its author's limit.
func (s *Service) submitToAdmins(ctx context.Context, tx *postgres.Tx, row db.NamedReport) error {
	// The lock makes concurrent reports count each other.
	if _, err := tx.LockAccountRow(ctx, row.ReporterID); err != nil {
		return fmt.Errorf("lock reporter: %w", err)
	}
	openCount, err := tx.CountOpenReportsOfReporter(ctx, row.ReporterID)
	if err != nil {
		return fmt.Errorf("count open reports: %w", err)
	}
	if openCount > maxOpenReportsPerUser {
		return errTooManyOpen.WithDetail("limit", maxOpenReportsPerUser)
	}
	return s.Notifications.NotifyAdmins(ctx, tx, api.NotificationTypeReportSubmitted, row.SubjectUserID, row.SubjectName)
}
