package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"wanza.et/server/api"
)

// SuspensionReason is the reason that PatchUserStatus sends.
const SuspensionReason = "Overcharging"

// PatchUserStatus requests the suspension or reinstatement of userID.
func (c *Client) PatchUserStatus(userID uuid.UUID, status api.UserStatus) *Response {
	return c.Patch("/admin/users/"+userID.String()+"/status", api.UserStatusUpdate{Status: status, Reason: new(SuspensionReason)})
}

// SetUserStatus requires the changes of userID to statuses to succeed, in order.
func (c *Client) SetUserStatus(userID uuid.UUID, statuses ...api.UserStatus) {
	c.server.t.Helper()
	for _, status := range statuses {
		c.PatchUserStatus(userID, status).RequireStatus(http.StatusOK)
	}
}

// ReportProvider requires POST /reports to succeed.
func (c *Client) ReportProvider(provider *Provider, reason string) api.Report {
	c.server.t.Helper()
	return Decode[api.Report](c.Post("/reports", api.ReportInput{ProviderID: &provider.ProviderID, Reason: reason}))
}

// InsertPickupOrder inserts client's order without lines in state, and returns its id.
func (s *Server) InsertPickupOrder(client *User, provider *Provider, state api.BookingState) uuid.UUID {
	s.t.Helper()
	id := uuid.New()
	s.ExecSQL(`INSERT INTO bookings (id, reference, client_id, provider_id, kind, state, fulfilment, total, created_at, updated_at)
		VALUES ($1, 'W-TEST01', $2, $3, 'order', $4, 'pickup', 0, $5, $5)`,
		id, client.UserID, provider.ProviderID, state, s.Clock.Now())
	return id
}
