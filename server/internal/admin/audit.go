package admin

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

type auditEntry = db.InsertAuditEntryParams

// ListAuditEntries returns a page of the admins' actions, newest first.
func (s *Service) ListAuditEntries(ctx context.Context, params api.ListAuditEntriesParams) (api.AuditEntryPage, error) {
	page, err := pagination.ParseRequest[int64](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	rows, err := s.DB.ListAuditEntries(ctx, db.ListAuditEntriesParams{
		BeforeSequenceNumber: lo.FromPtrOr(page.After, math.MaxInt64), RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.AuditEntryPage{}, fmt.Errorf("list audit entries: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListAuditEntriesRow) int64 { return row.SequenceNumber })
	items := lo.Map(rows, func(row db.ListAuditEntriesRow, _ int) api.AuditEntry { return toAPIAuditEntry(row) })
	return api.AuditEntryPage{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) writeAuditEntry(ctx context.Context, tx *postgres.Tx, entry auditEntry) error {
	entry.CreatedAt = s.Clock.Now()
	if err := tx.InsertAuditEntry(ctx, entry); err != nil {
		return fmt.Errorf("insert audit entry: %w", err)
	}
	return nil
}

// requireReason returns reason trimmed, or a required error when it is missing or blank.
func requireReason(reason *string) (string, error) {
	trimmed := textinput.TrimOrEmpty(reason)
	if trimmed == "" {
		return "", apperror.Required("reason")
	}
	return trimmed, nil
}

func toAPIAuditEntry(row db.ListAuditEntriesRow) api.AuditEntry {
	entry := api.AuditEntry{
		ID: row.ID, Action: row.Action, AdminName: row.AdminName,
		SubjectName: cmp.Or(row.ProviderName, row.SubjectName), Reason: row.Reason, CreatedAt: row.CreatedAt,
	}
	if row.Action == api.AuditActionFareChanged {
		entry.FareSettings = &api.FareSettings{BaseFare: *row.BaseFare, PerKmRate: *row.PerKmRate}
	}
	return entry
}
