package message_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestSendMessage_TrimsText(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)

	assert.Equal(t, "ሰላም\n100%", conversation.Client.SendMessage(conversation.BookingID, "  ሰላም\n100% \n").Text)
}

func TestSendMessage_RefusesBlankMessage(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)

	conversation.Client.PostMessage(conversation.BookingID, " \n").RequireError(http.StatusBadRequest, "required")
}

func TestSendMessage_AttachesRepeatedURLOnce(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	url := conversation.Provider.UploadPDF()

	assert.Len(t, conversation.Provider.SendMessage(conversation.BookingID, "", url, url).Attachments, 1)
}

func TestSendMessage_AcceptsOnlyOwnAttachments(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)

	for _, url := range []string{conversation.Client.UploadPDF(), conversation.Provider.UploadPhoto(api.UploadPurposeLicense), "/uploads/result.pdf"} {
		conversation.Provider.PostMessage(conversation.BookingID, "", url).RequireError(http.StatusNotFound, "upload_not_found")
	}
}

func TestSendMessage_RefusesAThirdParty(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)

	server.CreateUser(api.RoleClient).PostMessage(conversation.BookingID, "Hello").RequireError(http.StatusNotFound, "not_found")
}

func TestSendMessage_RefusesInactiveRecipient(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	server.ExecSQL("UPDATE users SET status = 'deleted' WHERE id = $1", conversation.Client.UserID)

	conversation.Provider.PostMessage(conversation.BookingID, "Hello").RequireError(http.StatusConflict, "recipient_unavailable")
}

func TestSendMessage_RefusesAProviderThatADriverOwns(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	server.ExecSQL("UPDATE users SET role = 'driver' WHERE id = $1", conversation.Provider.UserID)

	conversation.Client.PostMessage(conversation.BookingID, "Hello").RequireError(http.StatusConflict, "recipient_unavailable")
}

func TestMessageAction_IsNotOfferedForASuspendedRecipient(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	server.ExecSQL("UPDATE users SET status = 'suspended' WHERE id = $1", conversation.Client.UserID)

	assert.NotContains(t, conversation.Provider.GetBooking(conversation.BookingID).AllowedActions, api.BookingActionMessage)
}

func TestSendMessage_RetryReturnsFirstMessage(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	client := conversation.Client.WithHeader("Idempotency-Key", "message-attempt-1")
	expected := client.SendMessage(conversation.BookingID, "Hello")

	assert.Equal(t, expected, client.SendMessage(conversation.BookingID, "Hello"))
}

func TestSendMessage_IsRateLimitedPerSender(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	for range 30 {
		conversation.Client.SendMessage(conversation.BookingID, "Hello")
	}

	conversation.Client.PostMessage(conversation.BookingID, "Hello").RequireError(http.StatusTooManyRequests, "rate_limited")
	conversation.Provider.PostMessage(conversation.BookingID, "Hello").RequireStatus(http.StatusCreated)
}

func TestSendMessage_PublishesToBothParties(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	sockets := []*apitest.Socket{conversation.Client.OpenSocket(), conversation.Provider.OpenSocket()}

	expected := api.MessageNewEvent{BookingID: conversation.BookingID, MessageID: conversation.Client.SendMessage(conversation.BookingID, "Hello").ID}

	for _, socket := range sockets {
		assert.Equal(t, expected, apitest.WaitForEvent[api.MessageNewEvent](socket, api.EventTypeMessageNew))
	}
}

func TestSendMessage_KeepsOneInboxEntryPerConversation(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)

	conversation.Provider.SendMessage(conversation.BookingID, "First")
	conversation.Provider.SendMessage(conversation.BookingID, "Second")

	entries := conversation.Client.GetInbox().Items
	require.Len(t, entries, 1)
	assert.Equal(t, api.NotificationTypeMessageReceived, entries[0].Type)
}

func TestSendMessage_ReturnsRemovedBookingToClientList(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	conversation.Client.AdvanceBooking(conversation.BookingID, api.BookingStateCancelled)
	conversation.Client.Delete(apitest.FormatBookingPath(conversation.BookingID)).RequireStatus(http.StatusNoContent)

	conversation.Provider.SendMessage(conversation.BookingID, "", conversation.Provider.UploadPDF())

	assert.Len(t, apitest.Decode[api.BookingPage](conversation.Client.Get("/bookings?tab=past")).Items, 1)
}
