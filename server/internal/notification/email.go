package notification

import (
	"context"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
)

const (
	emailDelay = 5 * time.Minute
	// maxEmailAge ends the retries to an address that the mail server keeps refusing.
	maxEmailAge = 72 * time.Hour
)

type dueEntry = db.ClaimNotificationEmailsRow

// isRequestOrAnswer reports whether an entry that stays unread for emailDelay is followed by an email.
func isRequestOrAnswer(notificationType api.NotificationType) bool {
	return slices.Contains([]api.NotificationType{
		api.NotificationTypeBookingRequested, api.NotificationTypeBookingConfirmed, api.NotificationTypeBookingRescheduled,
		api.NotificationTypeBookingAccepted, api.NotificationTypeBookingRejected,
		api.NotificationTypeBookingCancelled, api.NotificationTypeBookingExpired,
		api.NotificationTypeEarlierSlot, api.NotificationTypeMessageReceived,
		api.NotificationTypeQuoteSent, api.NotificationTypeQuoteConfirmed,
		api.NotificationTypeApplicationApproved, api.NotificationTypeApplicationRejected,
	}, notificationType)
}

// sendDueEmails handles one user at a time. Claiming the entries keeps other instances away from them and
// schedules the retry, so neither a crash nor an SMTP failure loses the email.
func (s *Service) sendDueEmails(ctx context.Context) error {
	// A slow mail server must not occupy every asynq worker, since they also expire job offers.
	if !s.emailMutex.TryLock() {
		return nil
	}
	defer s.emailMutex.Unlock()

	startedAt := s.Clock.Now()
	for {
		entries, err := s.DB.ClaimNotificationEmails(ctx, db.ClaimNotificationEmailsParams{DueBy: startedAt, Now: s.Clock.Now()})
		if err != nil || len(entries) == 0 {
			return err
		}
		if err := s.sendEmail(ctx, entries); err != nil {
			return err
		}
	}
}

// sendEmail sends one email for one user's due entries. It also covers that user's entries that are not due yet.
func (s *Service) sendEmail(ctx context.Context, entries []dueEntry) error {
	now := s.Clock.Now()
	pendingEntries := lo.Filter(entries, func(entry dueEntry, _ int) bool { return needsEmail(entry, now) })
	if len(pendingEntries) == 0 {
		return s.DB.CancelNotificationEmails(ctx, lo.Map(entries, func(entry dueEntry, _ int) uuid.UUID { return entry.ID }))
	}
	recipient := pendingEntries[0]
	hasRequest := lo.SomeBy(pendingEntries, func(entry dueEntry) bool { return entry.Type == api.NotificationTypeBookingRequested })
	if err := s.Mailer.Send(ctx, composeEmail(recipient.Email, recipient.Language, hasRequest)); err != nil {
		slog.Warn("send unread-entry email", "error", err)
		return nil
	}
	// A shutdown between the delivery and this statement would repeat the email.
	return s.DB.CompleteNotificationEmails(context.WithoutCancel(ctx), db.CompleteNotificationEmailsParams{UserID: recipient.UserID, SentAt: now})
}

func needsEmail(entry dueEntry, now time.Time) bool {
	return !entry.IsHandled && entry.UserStatus == api.UserStatusActive && now.Sub(entry.CreatedAt) < maxEmailAge
}
