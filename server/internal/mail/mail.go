// Package mail sends plain-text email.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"wanza.et/server/internal/config"
)

const (
	// go-mail applies smtpTimeout to the dial, the handshake and the transfer separately.
	// One that stalls still fails before the app's 10 s request timeout.
	smtpTimeout           = 8 * time.Second
	implicitTLSPort       = 465
	minPermanentErrorCode = 500
)

// ErrRecipientRejected reports a recipient that is malformed or that the SMTP server does not know.
var ErrRecipientRejected = errors.New("the recipient address was rejected")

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
	authType := gomail.SMTPAuthAutoDiscover
	if settings.TLS == "none" {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Without TLS, discovery never selects PLAIN. Selected explicitly, it works with a relay on localhost only.
		authType = gomail.SMTPAuthPlain
	} else if settings.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(authType),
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

// Send delivers message to the SMTP server. Its error never holds the recipient, so callers can log it.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return ErrRecipientRejected
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	// go-mail also reports a failed RSET or QUIT after the server has accepted the message.
	if err := m.client.DialAndSendWithContext(ctx, email); err != nil && !email.IsDelivered() {
		return redactSendError(err)
	}
	return nil
}

// redactSendError drops the text of a gomail.SendError, which names the recipient, and keeps its step and status.
func redactSendError(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("send email: %w", err)
	}
	// The enhanced status 5.7.x is a policy refusal, such as "relay denied", which the settings cause.
	isPolicyRefusal := strings.HasPrefix(sendError.EnhancedStatusCode(), "5.7.")
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentErrorCode && !isPolicyRefusal {
		return ErrRecipientRejected
	}
	return fmt.Errorf("send email: %s: SMTP status %d %s", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
}
