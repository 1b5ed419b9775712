package mail_test

import (
	"crypto/x509"
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/config"
	"wanza.et/server/internal/mail"
)

var amharicMessage = mail.Message{To: "hana@example.com", Subject: "የዋንዛ ኮድ", Body: "ኮድዎ 123456 ነው"}

func sendMessage(t *testing.T, settings config.SMTP) error {
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return mailer.Send(t.Context(), amharicMessage)
}

func TestSend_DeliversAmharicTextUnchanged(t *testing.T) {
	t.Parallel()
	session := smtpSession{messages: make(chan string, 1)}

	require.NoError(t, sendMessage(t, startSMTPServer(t, noTLS, session)))

	received, err := netmail.ReadMessage(strings.NewReader(<-session.messages))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	actualMessage := mail.Message{To: strings.Trim(received.Header.Get("To"), "<>"), Subject: subject, Body: strings.TrimSpace(string(body))}
	assert.Equal(t, amharicMessage, actualMessage)
}

func TestSend_AuthenticatesAfterSTARTTLS(t *testing.T) {
	t.Parallel()
	session := smtpSession{needsAuthentication: true, messages: make(chan string, 1)}

	require.NoError(t, sendMessage(t, startSMTPServer(t, startTLS, session)))

	assert.Len(t, session.messages, 1)
}

func TestSend_AuthenticatesOverImplicitTLSOnPort465(t *testing.T) {
	t.Parallel()
	session := smtpSession{needsAuthentication: true, messages: make(chan string, 1)}
	settings := startSMTPServer(t, implicitTLS, session)
	listenerPort := settings.Port
	settings.Port = 465
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	require.NoError(t, mailer.SetPort(listenerPort))

	require.NoError(t, mailer.Send(t.Context(), amharicMessage))

	assert.Len(t, session.messages, 1)
}

func TestSend_AuthenticatesWithALocalRelayWithoutTLS(t *testing.T) {
	t.Parallel()
	session := smtpSession{needsAuthentication: true, messages: make(chan string, 1)}

	require.NoError(t, sendMessage(t, startSMTPServer(t, noTLS, session)))

	assert.Len(t, session.messages, 1)
}

func TestSend_ReportsAWrongPassword(t *testing.T) {
	t.Parallel()
	settings := startSMTPServer(t, startTLS, smtpSession{needsAuthentication: true})
	settings.Password = "wrong password"

	assert.ErrorContains(t, sendMessage(t, settings), "SMTP AUTH failed: 535")
}

func TestSend_RefusesTheCertificateOfAnotherHost(t *testing.T) {
	t.Parallel()
	settings := startSMTPServer(t, startTLS, smtpSession{needsAuthentication: true})
	settings.Host = "localhost"

	assert.ErrorAs(t, sendMessage(t, settings), new(x509.HostnameError))
}

func TestSend_RefusesAServerWithoutTLSWhenTLSIsMandatory(t *testing.T) {
	t.Parallel()
	settings := startSMTPServer(t, noTLS, smtpSession{})
	settings.TLS = "mandatory"

	assert.ErrorContains(t, sendMessage(t, settings), "does not support STARTTLS")
}

func TestSend_ReportsAnUnknownRecipient(t *testing.T) {
	t.Parallel()
	reply := &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"}

	assert.ErrorIs(t, sendMessage(t, startSMTPServer(t, noTLS, smtpSession{recipientErr: reply})), mail.ErrRecipientRejected)
}

func TestSend_ReportsTheStatusOfAPolicyRefusal(t *testing.T) {
	t.Parallel()
	reply := &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay denied"}

	assert.ErrorContains(t, sendMessage(t, startSMTPServer(t, noTLS, smtpSession{recipientErr: reply})), "SMTP status 554 5.7.1")
}

func TestSend_KeepsTheRecipientOutOfItsError(t *testing.T) {
	t.Parallel()
	reply := &smtp.SMTPError{Code: 452, Message: "the mailbox of " + amharicMessage.To + " is full"}

	err := sendMessage(t, startSMTPServer(t, noTLS, smtpSession{recipientErr: reply}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), amharicMessage.To)
}

func TestNewSMTPMailer_NamesAMalformedSender(t *testing.T) {
	t.Parallel()
	_, err := mail.NewSMTPMailer(config.SMTP{Host: "localhost", Port: 587, From: "Wanza"})

	assert.ErrorContains(t, err, "SMTP_FROM")
}
