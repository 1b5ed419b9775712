package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/pagination"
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

// ListOwn returns a page of reporterID's reports, newest first.
func (s *Service) ListOwn(ctx context.Context, reporterID uuid.UUID, params api.ListMyReportsParams) (api.ReportPage, error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.ReportPage{}, err
	}
	after := lo.FromPtr(page.After)
	rows, err := s.DB.ListReportsOfReporter(ctx, db.ListReportsOfReporterParams{
		ReporterID: reporterID, HasCursor: page.After != nil, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.ReportPage{}, fmt.Errorf("list reports of reporter: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, GetPageKey)
	items := lo.Map(rows, func(row db.NamedReport, _ int) api.Report { return ToAPIReport(row) })
	return api.ReportPage{Items: items, NextCursor: nextCursor}, nil
}

// ToAPIReport returns row as its author and the admins see it.
func ToAPIReport(row db.NamedReport) api.Report {
	return api.Report{
		ID: row.ID, ReporterID: row.ReporterID, ProviderID: row.ProviderID, DriverID: row.DriverID,
		SubjectName: row.SubjectName, Reason: row.Reason, Status: row.Status, CreatedAt: row.CreatedAt,
	}
}

// GetPageKey returns row's position in a list of reports.
func GetPageKey(row db.NamedReport) pagination.TimeKey {
	return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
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
	openCount, err := tx.CountOpenReportsOfReporter(ctx, row.ReporterID)
	if err != nil {
		return fmt.Errorf("count open reports: %w", err)
	}
	if openCount > maxOpenReportsPerUser {
		return errTooManyOpen.WithDetail("limit", maxOpenReportsPerUser)
	}
	return s.Notifications.NotifyAdmins(ctx, tx, api.NotificationTypeReportSubmitted, row.SubjectUserID, row.SubjectName)
}
