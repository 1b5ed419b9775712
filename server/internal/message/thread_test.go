package message_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func listMessages(conversation apitest.Conversation, query string) api.MessagePage {
	return apitest.Decode[api.MessagePage](conversation.Client.Get(apitest.FormatBookingPath(conversation.BookingID) + "/messages?" + query))
}

func markRead(reader *apitest.User, bookingID uuid.UUID) *apitest.Response {
	return reader.Post(apitest.FormatBookingPath(bookingID)+"/messages/read", nil)
}

func TestListMessages_PagesBothPartiesNewestFirst(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	first := conversation.Client.SendMessage(conversation.BookingID, "Is the result ready?")
	second := conversation.Provider.SendMessage(conversation.BookingID, "", conversation.Provider.UploadPDF())
	third := conversation.Client.SendMessage(conversation.BookingID, "Thank you")

	page := listMessages(conversation, "limit=2")
	require.NotNil(t, page.NextCursor)
	nextPage := listMessages(conversation, "cursor="+*page.NextCursor)

	assert.Equal(t, []api.Message{third, second, first}, append(page.Items, nextPage.Items...))
}

func TestListMessages_RefusesAThirdParty(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)

	server.CreateProvider(api.CategoryLab).Get(apitest.FormatBookingPath(conversation.BookingID)+"/messages").
		RequireError(http.StatusNotFound, "not_found")
}

func TestMarkMessagesRead_MarksOnlyReceivedMessages(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	conversation.Client.SendMessage(conversation.BookingID, "Question")
	conversation.Provider.SendMessage(conversation.BookingID, "Answer")

	markRead(conversation.Client, conversation.BookingID).RequireStatus(http.StatusNoContent)

	assert.Zero(t, conversation.Client.GetBooking(conversation.BookingID).UnreadMessageCount)
	assert.Equal(t, 1, conversation.Provider.GetBooking(conversation.BookingID).UnreadMessageCount)
}

func TestMarkMessagesRead_ClearsInboxEntry(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	conversation.Provider.SendMessage(conversation.BookingID, "Hello")

	markRead(conversation.Client, conversation.BookingID).RequireStatus(http.StatusNoContent)

	assert.Zero(t, conversation.Client.GetInbox().UnreadCount)
}

func TestMarkMessagesRead_PublishesToSender(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	conversation.Provider.SendMessage(conversation.BookingID, "Hello")
	socket := conversation.Provider.OpenSocket()

	markRead(conversation.Client, conversation.BookingID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, conversation.BookingID, apitest.WaitForEvent[api.BookingUpdatedEvent](socket, api.EventTypeBookingUpdated).BookingID)
}

func TestMarkMessagesRead_RefusesAThirdParty(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)

	markRead(server.CreateUser(api.RoleClient), conversation.BookingID).RequireError(http.StatusNotFound, "not_found")
}
