package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
)

// Entry is a new inbox entry. Only UserID and Type are required.
type Entry struct {
	UserID    uuid.UUID
	Type      api.NotificationType
	BookingID *uuid.UUID
	// BookingKind is only published. It selects the text of the app's alert about a booking's new state.
	BookingKind *api.BookingKind
	// SubjectName names the other party of the booking or fleet link, or the applicant.
	SubjectName string
	// SubjectUserID is the account whose deletion erases SubjectName. Set it whenever that can be a person's name.
	SubjectUserID *uuid.UUID
	SlotStart     *time.Time
}

// Notify adds entry to its user's inbox, and publishes notification:new once tx has committed.
func (s *Service) Notify(ctx context.Context, tx *postgres.Tx, entry Entry) error {
	row := db.InsertNotificationParams{
		ID: uuid.New(), UserID: entry.UserID, Type: entry.Type, BookingID: entry.BookingID,
		SubjectName: lo.EmptyableToPtr(entry.SubjectName), SubjectUserID: entry.SubjectUserID,
		SlotStart: entry.SlotStart, CreatedAt: s.Clock.Now(),
	}
	isAlreadyEmailed, err := deleteSupersededEntry(ctx, tx, entry)
	if err != nil {
		return fmt.Errorf("delete superseded notification: %w", err)
	}
	if isRequestOrAnswer(entry.Type) && !isAlreadyEmailed {
		row.EmailDueAt = new(row.CreatedAt.Add(emailDelay))
	}
	if err := tx.InsertNotification(ctx, row); err != nil {
		return fmt.Errorf("insert notification: %w", err)
	}
	tx.AfterCommit(func() {
		data := api.NotificationNewEvent{NotificationID: row.ID, Type: row.Type, BookingID: row.BookingID, BookingKind: entry.BookingKind}
		s.Events.Publish(realtime.Event{Type: api.EventTypeNotificationNew, Data: data}, row.UserID)
		if row.EmailDueAt != nil {
			s.Jobs.Schedule(jobs.UnreadEmail, *row.EmailDueAt)
		}
	})
	return nil
}

// deleteSupersededEntry gives a booking's messages, and its earlier-slot alerts, one row of the inbox. The result
// is true when that row is still unread after its email, so that a series of entries causes one email.
func deleteSupersededEntry(ctx context.Context, tx *postgres.Tx, entry Entry) (bool, error) {
	if entry.Type != api.NotificationTypeMessageReceived && entry.Type != api.NotificationTypeEarlierSlot {
		return false, nil
	}
	return tx.DeleteSupersededNotifications(ctx, db.DeleteSupersededNotificationsParams{
		UserID: entry.UserID, BookingID: entry.BookingID, Type: entry.Type,
	})
}

// NotifyAdmins adds an entry about subjectUserID to the inbox of every active admin.
func (s *Service) NotifyAdmins(
	ctx context.Context, tx *postgres.Tx, notificationType api.NotificationType, subjectUserID uuid.UUID, subjectName string,
) error {
	adminIDs, err := tx.ListNotifiedAdminIDs(ctx)
	if err != nil {
		return fmt.Errorf("list admins: %w", err)
	}
	for _, adminID := range adminIDs {
		entry := Entry{UserID: adminID, Type: notificationType, SubjectName: subjectName, SubjectUserID: &subjectUserID}
		if err := s.Notify(ctx, tx, entry); err != nil {
			return err
		}
	}
	return nil
}

// EraseUser deletes userID's inbox and removes its current and former names from other inboxes.
func EraseUser(ctx context.Context, q *db.Queries, userID uuid.UUID) error {
	if err := q.DeleteNotificationsOfUser(ctx, userID); err != nil {
		return fmt.Errorf("delete notifications: %w", err)
	}
	return q.EraseNotificationSubject(ctx, userID)
}
