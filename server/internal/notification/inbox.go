package notification

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
)

// List returns a page of userID's inbox, newest first, with the unread count of the whole inbox.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params api.ListNotificationsParams) (api.NotificationPage, error) {
	page, err := pagination.ParseRequest[int64](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.NotificationPage{}, err
	}
	rows, err := s.DB.ListNotifications(ctx, db.ListNotificationsParams{
		UserID: userID, BeforeSequenceNumber: lo.FromPtrOr(page.After, math.MaxInt64), RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications: %w", err)
	}
	unreadCount, err := s.DB.CountUnreadNotifications(ctx, userID)
	if err != nil {
		return api.NotificationPage{}, fmt.Errorf("count unread notifications: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListNotificationsRow) int64 { return row.Notification.SequenceNumber })
	return api.NotificationPage{Items: lo.Map(rows, toAPINotification), NextCursor: nextCursor, UnreadCount: unreadCount}, nil
}

// MarkRead marks userID's selected entries as read, which cancels their email.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, selection api.NotificationSelection) error {
	return s.DB.MarkNotificationsRead(ctx, db.MarkNotificationsReadParams{
		UserID: userID, ID: selection.NotificationID, BookingID: selection.BookingID, Now: s.Clock.Now(),
	})
}

func toAPINotification(row db.ListNotificationsRow, _ int) api.Notification {
	entry := row.Notification
	return api.Notification{
		ID: entry.ID, Type: entry.Type, SubjectName: entry.SubjectName, SlotStart: entry.SlotStart,
		BookingID: entry.BookingID, BookingReference: row.BookingReference, BookingKind: row.BookingKind,
		CreatedAt: entry.CreatedAt, ReadAt: entry.ReadAt,
	}
}
