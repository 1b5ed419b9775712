package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
)

var notificationTypeByState = map[api.BookingState]api.NotificationType{
	api.BookingStateRequested:  api.NotificationTypeBookingRequested,
	api.BookingStateAccepted:   api.NotificationTypeBookingAccepted,
	api.BookingStateRejected:   api.NotificationTypeBookingRejected,
	api.BookingStateInProgress: api.NotificationTypeBookingStarted,
	api.BookingStateCompleted:  api.NotificationTypeBookingCompleted,
	api.BookingStateCancelled:  api.NotificationTypeBookingCancelled,
	api.BookingStateNoShow:     api.NotificationTypeBookingNoShow,
}

var notificationTypeByReason = map[api.TimelineReason]api.NotificationType{
	api.TimelineReasonExpired:             api.NotificationTypeBookingExpired,
	api.TimelineReasonInstantConfirmation: api.NotificationTypeBookingConfirmed,
	api.TimelineReasonRescheduled:         api.NotificationTypeBookingRescheduled,
	api.TimelineReasonQuoteSent:           api.NotificationTypeQuoteSent,
	api.TimelineReasonQuoteConfirmed:      api.NotificationTypeQuoteConfirmed,
	api.TimelineReasonAccountSuspended:    api.NotificationTypeBookingCancelled,
	api.TimelineReasonAccountDeleted:      api.NotificationTypeBookingCancelled,
}

// selectNotification returns the type of inbox entry that applied causes, and the parties that get one.
func selectNotification(applied change) (api.NotificationType, []api.Party) {
	notificationType, hasType := notificationTypeByState[applied.State]
	if applied.ReasonCode != "" {
		notificationType, hasType = notificationTypeByReason[applied.ReasonCode]
	}
	// The ride's own ride_assigned entry announces a driver's accept.
	isDriverAccept := applied.Actor == api.ActorDriver && applied.State == api.BookingStateAccepted
	switch {
	case !hasType || isDriverAccept:
		return "", nil
	case applied.Actor == api.ActorClient || applied.ReasonCode == api.TimelineReasonInstantConfirmation:
		return notificationType, []api.Party{api.PartyProvider}
	case applied.Actor == api.ActorProvider:
		return notificationType, []api.Party{api.PartyClient}
	default:
		return notificationType, []api.Party{api.PartyClient, api.PartyProvider}
	}
}

func (s *Service) notifyParties(ctx context.Context, tx *postgres.Tx, booking *record, applied change) error {
	notificationType, recipients := selectNotification(applied)
	for _, recipient := range recipients {
		entry := notification.Entry{Type: notificationType, BookingID: &booking.ID, BookingKind: &booking.Kind, SlotStart: booking.SlotStart}
		switch {
		case recipient == api.PartyClient:
			entry.UserID, entry.SubjectName = booking.ClientID, lo.FromPtr(booking.Provider).Name
			entry.SubjectUserID = booking.OwnerDriverUserID
		case booking.ProviderUserID != uuid.Nil:
			entry.UserID, entry.SubjectName = booking.ProviderUserID, booking.Client.Name
			entry.SubjectUserID = &booking.ClientID
		default:
			continue
		}
		if err := s.Notifications.Notify(ctx, tx, entry); err != nil {
			return err
		}
	}
	return nil
}
