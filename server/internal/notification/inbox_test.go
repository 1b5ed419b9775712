package notification_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
)

func addEntry(t *testing.T, server *apitest.Server, entry notification.Entry) {
	t.Helper()
	require.NoError(t, server.DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		return server.App.Services.Notifications.Notify(t.Context(), tx, entry)
	}))
}

// createAdminWithEntries returns an admin who was told of one application per name, all at the same time.
func createAdminWithEntries(t *testing.T, server *apitest.Server, applicantNames ...string) *apitest.User {
	t.Helper()
	admin, applicant := server.CreateUser(api.RoleAdmin), server.CreateUser(api.RoleProvider)
	for _, name := range applicantNames {
		require.NoError(t, server.DB.RunInTx(t.Context(), func(tx *postgres.Tx) error {
			return server.App.Services.Notifications.NotifyAdmins(t.Context(), tx, api.NotificationTypeApplicationSubmitted, applicant.UserID, name)
		}))
	}
	return admin
}

func markRead(user *apitest.User, selection api.NotificationSelection) {
	user.Post("/me/notifications/read", selection).RequireStatus(http.StatusNoContent)
}

func listSubjectNames(entries []api.Notification) []string {
	return lo.Map(entries, func(entry api.Notification, _ int) string { return lo.FromPtr(entry.SubjectName) })
}

func TestInbox_PagesSimultaneousEntriesNewestFirst(t *testing.T) {
	t.Parallel()
	admin := createAdminWithEntries(t, apitest.NewServer(t), "A", "B", "C", "D")

	page := apitest.Decode[api.NotificationPage](admin.Get("/me/notifications?limit=2"))
	require.NotNil(t, page.NextCursor)
	nextPage := apitest.Decode[api.NotificationPage](admin.Get("/me/notifications?cursor=" + *page.NextCursor))

	assert.Equal(t, []string{"D", "C", "B", "A"}, listSubjectNames(append(page.Items, nextPage.Items...)))
}

func TestInbox_CountsUnreadEntriesOfAllPages(t *testing.T) {
	t.Parallel()
	admin := createAdminWithEntries(t, apitest.NewServer(t), "A", "B", "C")

	assert.Equal(t, 3, apitest.Decode[api.NotificationPage](admin.Get("/me/notifications?limit=1")).UnreadCount)
}

func TestInbox_GivesBookingReference(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)

	assert.Equal(t, new(conversation.Client.GetBooking(conversation.BookingID).Reference), conversation.Provider.GetInbox().Items[0].BookingReference)
}

func TestMarkRead_EmptySelectionMarksAll(t *testing.T) {
	t.Parallel()
	admin := createAdminWithEntries(t, apitest.NewServer(t), "A", "B")

	markRead(admin, api.NotificationSelection{})

	assert.Zero(t, admin.GetInbox().UnreadCount)
}

func TestMarkRead_MarksOneEntry(t *testing.T) {
	t.Parallel()
	admin := createAdminWithEntries(t, apitest.NewServer(t), "A", "B")

	markRead(admin, api.NotificationSelection{NotificationID: &admin.GetInbox().Items[0].ID})

	assert.Equal(t, 1, admin.GetInbox().UnreadCount)
}

func TestMarkRead_BookingSelectionLeavesEarlierSlotUnread(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	addEntry(t, server, notification.Entry{UserID: conversation.Client.UserID, Type: api.NotificationTypeBookingAccepted, BookingID: &conversation.BookingID})
	addEntry(t, server, notification.Entry{UserID: conversation.Client.UserID, Type: api.NotificationTypeEarlierSlot, BookingID: &conversation.BookingID})

	markRead(conversation.Client, api.NotificationSelection{BookingID: &conversation.BookingID})

	entries := conversation.Client.GetInbox().Items
	assert.Nil(t, entries[0].ReadAt)
	assert.NotNil(t, entries[1].ReadAt)
}

func TestMarkRead_IgnoresAnotherUsersEntry(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)

	markRead(conversation.Client, api.NotificationSelection{NotificationID: &conversation.Provider.GetInbox().Items[0].ID})

	assert.Equal(t, 1, conversation.Provider.GetInbox().UnreadCount)
}
