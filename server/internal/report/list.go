package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
)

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
