package message

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
	"wanza.et/server/internal/upload"
)

const maxMessagesPerMinute = 30

// Send adds a message from the booking's client or provider. A retry with the same idempotencyKey returns the
// first message. It is a conflict when the booking has no other party, or that party's account is not active.
func (s *Service) Send(ctx context.Context, userID, bookingID uuid.UUID, input api.MessageInput, idempotencyKey *string) (api.Message, error) {
	id := idempotency.DeriveID(userID, idempotencyKey)
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Message, error) {
		// The lock serializes retries, and makes a thread's messages commit in sequence order.
		if err := tx.LockMessageThread(ctx, bookingID); err != nil {
			return api.Message{}, fmt.Errorf("lock booking: %w", err)
		}
		conversation, err := loadThread(ctx, tx.Queries, userID, bookingID)
		if err != nil {
			return api.Message{}, err
		}
		row, err := tx.GetMessage(ctx, id)
		if postgres.IsNoRows(err) {
			row, err = s.createMessage(ctx, tx, conversation, id, input)
		}
		if err != nil {
			return api.Message{}, err
		}
		uploads, err := upload.LoadIndex(ctx, tx.Queries, row.AttachmentIds)
		return toAPIMessage(row, uploads), err
	})
}

func (s *Service) createMessage(ctx context.Context, tx *postgres.Tx, conversation thread, id uuid.UUID, input api.MessageInput) (db.Message, error) {
	text, attachmentURLs := textinput.TrimOrEmpty(input.Text), lo.FromPtr(input.AttachmentUrls)
	if text == "" && len(attachmentURLs) == 0 {
		return db.Message{}, apperror.Invalid("required", "text", "text or attachmentUrls is required")
	}
	// A deletion or suspension can commit while the request waits for the booking's lock.
	if !conversation.caller.isActive {
		return db.Message{}, auth.ErrUnauthenticated
	}
	if !conversation.peer.isActive {
		return db.Message{}, apperror.Conflict("recipient_unavailable", "the booking has no %s to receive the message", conversation.peer.party)
	}
	if err := s.checkRateLimit(ctx, tx, conversation); err != nil {
		return db.Message{}, err
	}
	attachmentIDs, err := upload.ResolveURLs(ctx, tx.Queries, conversation.caller.userID, "attachmentUrls", attachmentURLs,
		api.UploadPurposeAttachment, api.UploadPurposePrescription)
	if err != nil {
		return db.Message{}, err
	}
	row, err := tx.InsertMessage(ctx, db.InsertMessageParams{
		ID: id, BookingID: conversation.bookingID, Sender: conversation.caller.party,
		Text: text, AttachmentIds: attachmentIDs, CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return db.Message{}, fmt.Errorf("insert message: %w", err)
	}
	// A result can arrive after the client removed the finished booking from their list.
	if err := tx.RestoreMessageBooking(ctx, row.BookingID); err != nil {
		return db.Message{}, fmt.Errorf("restore booking: %w", err)
	}
	s.publishAfterCommit(tx, conversation, api.EventTypeMessageNew, api.MessageNewEvent{BookingID: row.BookingID, MessageID: row.ID})
	return row, s.updateInboxes(ctx, tx, conversation)
}

func (s *Service) checkRateLimit(ctx context.Context, tx *postgres.Tx, conversation thread) error {
	messageCount, err := tx.CountRecentMessages(ctx, db.CountRecentMessagesParams{
		BookingID: conversation.bookingID, Sender: conversation.caller.party, Since: s.Clock.Now().Add(-time.Minute),
	})
	if err != nil {
		return fmt.Errorf("count recent messages: %w", err)
	}
	if messageCount >= maxMessagesPerMinute {
		return apperror.New(apperror.KindRateLimited, "rate_limited", "at most %d messages a minute are allowed per booking", maxMessagesPerMinute)
	}
	return nil
}

// updateInboxes cancels the sender's pending email about the booking, and notifies the recipient.
func (s *Service) updateInboxes(ctx context.Context, tx *postgres.Tx, conversation thread) error {
	bookingID, sender, recipient := conversation.bookingID, conversation.caller, conversation.peer
	err := tx.CancelBookingNotificationEmails(ctx, db.CancelBookingNotificationEmailsParams{UserID: sender.userID, BookingID: bookingID})
	if err != nil {
		return fmt.Errorf("cancel emails: %w", err)
	}
	entry := notification.Entry{
		UserID: recipient.userID, Type: api.NotificationTypeMessageReceived, BookingID: &bookingID, SubjectName: sender.name,
	}
	if sender.party == api.PartyClient {
		entry.SubjectUserID = &sender.userID
	}
	return s.Notifications.Notify(ctx, tx, entry)
}
