package record

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/upload"
)

type recordRow = db.ListPatientRecordsRow

type recordKey struct {
	OccurredAt time.Time
	TypeRank   int16
	ID         uuid.UUID
}

// List returns the completed visits, prescriptions and providers' attachments of userID or one of its family
// members, newest first. A booking that the client removed loses its visit but keeps its files, which may
// be the client's only copy.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params api.ListPatientRecordsParams) (api.PatientRecordPage, error) {
	page, err := pagination.ParseRequest[recordKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.PatientRecordPage{}, err
	}
	if err := s.checkPatient(ctx, userID, params.PatientID); err != nil {
		return api.PatientRecordPage{}, err
	}
	query := db.ListPatientRecordsParams{ClientID: userID, PatientID: params.PatientID, RowLimit: page.RowLimit()}
	if page.After != nil {
		query.BeforeOccurredAt, query.BeforeTypeRank, query.BeforeID = &page.After.OccurredAt, page.After.TypeRank, page.After.ID
	}
	rows, err := s.DB.ListPatientRecords(ctx, query)
	if err != nil {
		return api.PatientRecordPage{}, fmt.Errorf("list patient records: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row recordRow) recordKey { return recordKey{row.OccurredAt, row.TypeRank, row.ID} })
	uploads, err := upload.LoadIndex(ctx, s.DB.Queries, lo.FlatMap(rows, func(row recordRow, _ int) []uuid.UUID { return row.AttachmentIds }))
	items := lo.Map(rows, func(row recordRow, _ int) api.PatientRecord { return toAPIRecord(row, uploads) })
	return api.PatientRecordPage{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) checkPatient(ctx context.Context, userID uuid.UUID, patientID *uuid.UUID) error {
	if patientID == nil {
		return nil
	}
	isOwned, err := s.DB.IsRecordPatientOwned(ctx, db.IsRecordPatientOwnedParams{ID: *patientID, UserID: userID})
	if err == nil && !isOwned {
		return apperror.NotFound("family member")
	}
	return err
}

func toAPIRecord(row recordRow, uploads upload.Index) api.PatientRecord {
	return api.PatientRecord{
		ID: row.ID, Type: api.RecordType(row.Type), BookingID: row.BookingID,
		ProviderName: row.ProviderName, Category: row.Category, Title: row.Title,
		Attachments: uploads.ListUploads(row.AttachmentIds), OccurredAt: row.OccurredAt,
	}
}
