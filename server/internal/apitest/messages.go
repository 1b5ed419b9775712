package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"wanza.et/server/api"
)

// Conversation is a requested tourism booking and its two parties.
type Conversation struct {
	Client    *User
	Provider  *Provider
	BookingID uuid.UUID
}

// CreateConversation has client send input, completed to a tourism request, to a new agency.
func (s *Server) CreateConversation(client *User, input api.BookingInput) Conversation {
	s.t.Helper()
	provider := s.CreateProvider(api.CategoryTourism)
	travelDate := &types.Date{Time: s.Clock.Now().AddDate(0, 2, 0)}
	input.Kind, input.ProviderID = api.BookingKindTourism, &provider.ProviderID
	input.DestinationFacility, input.Treatment, input.PartySize = new("Bangkok Hospital"), new("Knee replacement"), new(2)
	input.TravelStartDate, input.TravelEndDate = travelDate, travelDate
	return Conversation{Client: client, Provider: provider, BookingID: client.CreateBooking(input).ID}
}

// StartConversation returns a new server with one conversation.
func StartConversation(t testing.TB) (*Server, Conversation) {
	t.Helper()
	server := NewServer(t)
	return server, server.CreateConversation(server.CreateUser(api.RoleClient), api.BookingInput{})
}

// PostMessage sends text and attachmentURLs to the other party of the booking bookingID.
func (c *Client) PostMessage(bookingID uuid.UUID, text string, attachmentURLs ...string) *Response {
	input := api.MessageInput{Text: &text, AttachmentUrls: new(append([]string{}, attachmentURLs...))}
	return c.Post(FormatBookingPath(bookingID)+"/messages", input)
}

// SendMessage requires PostMessage to succeed.
func (c *Client) SendMessage(bookingID uuid.UUID, text string, attachmentURLs ...string) api.Message {
	c.server.t.Helper()
	return Decode[api.Message](c.PostMessage(bookingID, text, attachmentURLs...))
}

// GetInbox returns the first page of the inbox.
func (c *Client) GetInbox() api.NotificationPage {
	c.server.t.Helper()
	return Decode[api.NotificationPage](c.Get("/me/notifications"))
}
