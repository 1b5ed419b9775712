package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/notification"
)

// runForRecurringTypes calls test with a client's entry of each type that can recur on one booking.
func runForRecurringTypes(t *testing.T, test func(t *testing.T, server *apitest.Server, client *apitest.User, entry notification.Entry)) {
	t.Helper()
	for _, notificationType := range []api.NotificationType{api.NotificationTypeMessageReceived, api.NotificationTypeEarlierSlot} {
		t.Run(string(notificationType), func(t *testing.T) {
			t.Parallel()
			server, conversation := apitest.StartConversation(t)
			client := conversation.Client
			test(t, server, client, notification.Entry{UserID: client.UserID, Type: notificationType, BookingID: &conversation.BookingID})
		})
	}
}

func TestRecurringEntry_TakesOneInboxRow(t *testing.T) {
	t.Parallel()
	runForRecurringTypes(t, func(t *testing.T, server *apitest.Server, client *apitest.User, entry notification.Entry) {
		addEntry(t, server, entry)
		addEntry(t, server, entry)

		assert.Len(t, client.GetInbox().Items, 1)
	})
}

func TestRecurringEntry_SendsOneEmailWhileUnread(t *testing.T) {
	t.Parallel()
	runForRecurringTypes(t, func(t *testing.T, server *apitest.Server, client *apitest.User, entry notification.Entry) {
		for range 3 {
			addEntry(t, server, entry)
			server.AdvanceTime(emailDelay)
		}

		assert.Len(t, server.Mailbox.ListMessages(client.Email), 1)
	})
}

func TestRecurringEntry_KeepsThePendingEmail(t *testing.T) {
	t.Parallel()
	runForRecurringTypes(t, func(t *testing.T, server *apitest.Server, client *apitest.User, entry notification.Entry) {
		addEntry(t, server, entry)
		addEntry(t, server, entry)

		server.AdvanceTime(emailDelay)

		assert.Len(t, server.Mailbox.ListMessages(client.Email), 1)
	})
}

func TestRecurringEntry_SendsAnotherEmailAfterReading(t *testing.T) {
	t.Parallel()
	runForRecurringTypes(t, func(t *testing.T, server *apitest.Server, client *apitest.User, entry notification.Entry) {
		addEntry(t, server, entry)
		server.AdvanceTime(emailDelay)
		markRead(client, api.NotificationSelection{})

		addEntry(t, server, entry)
		server.AdvanceTime(emailDelay)

		assert.Len(t, server.Mailbox.ListMessages(client.Email), 2)
	})
}

func TestNotify_PublishesNewEntry(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	socket := conversation.Client.OpenSocket()

	conversation.Provider.AdvanceBooking(conversation.BookingID, api.BookingStateRejected)

	expected := api.NotificationNewEvent{
		NotificationID: conversation.Client.GetInbox().Items[0].ID, Type: api.NotificationTypeBookingRejected,
		BookingID: &conversation.BookingID, BookingKind: new(api.BookingKindTourism),
	}
	assert.Equal(t, expected, apitest.WaitForEvent[api.NotificationNewEvent](socket, api.EventTypeNotificationNew))
}

func TestEraseUser_RemovesAFormerNameFromOtherInboxes(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	conversation.Client.Patch("/me", api.UserUpdate{FullName: new("Hirut Alemu")}).RequireStatus(http.StatusOK)

	require.NoError(t, notification.EraseUser(t.Context(), server.DB.Queries, conversation.Client.UserID))

	assert.Equal(t, []string{""}, listSubjectNames(conversation.Provider.GetInbox().Items))
}

func TestEraseUser_KeepsTheSameNameOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	admin := createAdminWithEntries(t, server, client.FullName)

	require.NoError(t, notification.EraseUser(t.Context(), server.DB.Queries, client.UserID))

	assert.Equal(t, []string{client.FullName}, listSubjectNames(admin.GetInbox().Items))
}
