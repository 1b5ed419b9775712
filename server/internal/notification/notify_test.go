package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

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
