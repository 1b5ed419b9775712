package mail

import gomail "github.com/wneessen/go-mail"

// SetPort keeps the TLS mode that the configured port selected. A test cannot listen on port 465.
func (m *SMTPMailer) SetPort(port int) error {
	return gomail.WithPort(port)(m.client)
}
