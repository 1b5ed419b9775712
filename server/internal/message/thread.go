package message

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
	"wanza.et/server/internal/upload"
)

// participant is one side of a booking. The provider's userID is uuid.Nil for an ambulance request without an operator
// account.
type participant struct {
	party    api.Party
	userID   uuid.UUID
	name     string
	isActive bool
}

// thread is a booking's conversation, as one of its two parties sees it.
type thread struct {
	bookingID    uuid.UUID
	bookingState api.BookingState
	caller       participant
	peer         participant
}

// loadThread returns a not-found error unless userID is the booking's client or provider.
func loadThread(ctx context.Context, q *db.Queries, userID, bookingID uuid.UUID) (thread, error) {
	row, err := q.GetMessageThread(ctx, db.GetMessageThreadParams{BookingID: bookingID, UserID: userID})
	if err != nil {
		return thread{}, postgres.MapNotFound(err, "booking")
	}
	client := participant{
		party: api.PartyClient, userID: row.ClientID, name: row.ClientName,
		isActive: row.ClientStatus == api.UserStatusActive,
	}
	provider := participant{
		party: api.PartyProvider, userID: lo.FromPtr(row.ProviderUserID), name: lo.FromPtr(row.ProviderName),
		isActive: lo.FromPtr(row.ProviderUserStatus) == api.UserStatusActive,
	}
	if userID == client.userID {
		return thread{bookingID: bookingID, bookingState: row.State, caller: client, peer: provider}, nil
	}
	return thread{bookingID: bookingID, bookingState: row.State, caller: provider, peer: client}, nil
}

// List returns a page of a booking's messages, newest first, to its client or provider.
func (s *Service) List(ctx context.Context, userID, bookingID uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	page, err := pagination.ParseRequest[int64](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.MessagePage{}, err
	}
	if _, err := loadThread(ctx, s.DB.Queries, userID, bookingID); err != nil {
		return api.MessagePage{}, err
	}
	rows, err := s.DB.ListMessages(ctx, db.ListMessagesParams{
		BookingID: bookingID, BeforeSequenceNumber: lo.FromPtrOr(page.After, math.MaxInt64), RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.MessagePage{}, fmt.Errorf("list messages: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.Message) int64 { return row.SequenceNumber })
	uploads, err := upload.LoadIndex(ctx, s.DB.Queries, lo.FlatMap(rows, func(row db.Message, _ int) []uuid.UUID { return row.AttachmentIds }))
	items := lo.Map(rows, func(row db.Message, _ int) api.Message { return toAPIMessage(row, uploads) })
	return api.MessagePage{Items: items, NextCursor: nextCursor}, err
}

// MarkRead marks the other party's messages, and the caller's inbox entry about them, as read.
func (s *Service) MarkRead(ctx context.Context, userID, bookingID uuid.UUID) error {
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		conversation, err := loadThread(ctx, tx.Queries, userID, bookingID)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		rowCount, err := tx.MarkMessagesRead(ctx, db.MarkMessagesReadParams{BookingID: bookingID, Reader: conversation.caller.party, Now: now})
		if err != nil {
			return fmt.Errorf("mark messages read: %w", err)
		}
		if rowCount > 0 {
			// The sender's read marks and the unread count on the reader's other devices have changed.
			s.publishAfterCommit(tx, conversation, api.EventTypeBookingUpdated,
				api.BookingUpdatedEvent{BookingID: bookingID, State: conversation.bookingState})
		}
		return tx.MarkMessageNotificationsRead(ctx, db.MarkMessageNotificationsReadParams{UserID: userID, BookingID: bookingID, Now: now})
	})
}

func (s *Service) publishAfterCommit(tx *postgres.Tx, conversation thread, eventType api.EventType, data any) {
	tx.AfterCommit(func() {
		s.Events.Publish(realtime.Event{Type: eventType, Data: data}, conversation.caller.userID, conversation.peer.userID)
	})
}

func toAPIMessage(row db.Message, uploads upload.Index) api.Message {
	return api.Message{
		ID: row.ID, BookingID: row.BookingID, Sender: row.Sender, Text: row.Text,
		Attachments: uploads.ListUploads(row.AttachmentIds), CreatedAt: row.CreatedAt, ReadAt: row.ReadAt,
	}
}
