package admin

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/report"
)

var auditActionByReportStatus = map[api.ReportStatus]api.AuditAction{
	api.ReportStatusOpen:   api.AuditActionReportReopened,
	api.ReportStatusClosed: api.AuditActionReportClosed,
}

// ListReports returns a page of reports with their authors and subjects, newest first.
func (s *Service) ListReports(ctx context.Context, params api.ListReportsParams) (api.AdminReportPage, error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.AdminReportPage{}, err
	}
	after := lo.FromPtr(page.After)
	rows, err := s.DB.ListReportsByStatus(ctx, db.ListReportsByStatusParams{
		Status:    lo.FromPtrOr(params.Status, api.ReportStatusOpen),
		HasCursor: page.After != nil, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.AdminReportPage{}, fmt.Errorf("list reports: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, report.GetPageKey)
	users, err := listUsers(ctx, s.DB.Queries, lo.FlatMap(rows, func(row db.NamedReport, _ int) []uuid.UUID {
		return []uuid.UUID{row.ReporterID, row.SubjectUserID}
	}))
	if err != nil {
		return api.AdminReportPage{}, err
	}
	userByID := lo.KeyBy(users, func(user api.AdminUser) uuid.UUID { return user.ID })
	items := lo.Map(rows, func(row db.NamedReport, _ int) api.AdminReport {
		return api.AdminReport{Report: report.ToAPIReport(row), Reporter: userByID[row.ReporterID], Subject: userByID[row.SubjectUserID]}
	})
	return api.AdminReportPage{Items: items, NextCursor: nextCursor}, nil
}

// SetReportStatus closes or reopens a report. Setting its current status changes nothing.
func (s *Service) SetReportStatus(ctx context.Context, adminID, reportID uuid.UUID, status api.ReportStatus) (api.Report, error) {
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Report, error) {
		changedCount, err := tx.SetReportStatus(ctx, db.SetReportStatusParams{ID: reportID, Status: status})
		if err != nil {
			return api.Report{}, fmt.Errorf("set report status: %w", err)
		}
		row, err := tx.GetReport(ctx, reportID)
		if err != nil || changedCount == 0 {
			return report.ToAPIReport(row), postgres.MapNotFound(err, "report")
		}
		return report.ToAPIReport(row), s.writeAuditEntry(ctx, tx, auditEntry{
			Action: auditActionByReportStatus[status], AdminID: adminID, SubjectUserID: &row.SubjectUserID,
		})
	})
}
