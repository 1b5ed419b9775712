// Package mail sends plain-text email.
package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"wanza.et/server/internal/config"
)

const (
	smtpTimeout     = 8 * time.Second // Below the app's 10 s request timeout.
	implicitTLSPort = 465
)

// Message is an email to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends email. It is safe for concurrent use.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPMailer opens one SMTP connection per message.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer validates settings without connecting.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	if settings.TLS == "none" {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	} else if settings.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client from SMTP_HOST and SMTP_PORT: %w", err)
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// Send delivers message to the SMTP server.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := m.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
