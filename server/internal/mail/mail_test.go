package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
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

// smtpSession keeps the messages that it accepts, and answers RCPT with recipientErr.
type smtpSession struct {
	recipientErr error
	messages     chan string
}

func (s smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientErr }
func (s smtpSession) Reset()                               {}
func (s smtpSession) Logout() error                        { return nil }

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- string(content)
	return err
}

// startSMTPServer serves session on loopback, without TLS, and returns the settings that reach it.
func startSMTPServer(t *testing.T, session smtpSession) config.SMTP {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Wanza <wanza@example.com>", TLS: "none"}
}

func sendMessage(t *testing.T, settings config.SMTP) error {
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return mailer.Send(t.Context(), amharicMessage)
}

func TestSend_DeliversAmharicTextUnchanged(t *testing.T) {
	t.Parallel()
	session := smtpSession{messages: make(chan string, 1)}

	require.NoError(t, sendMessage(t, startSMTPServer(t, session)))

	received, err := netmail.ReadMessage(strings.NewReader(<-session.messages))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	actualMessage := mail.Message{To: strings.Trim(received.Header.Get("To"), "<>"), Subject: subject, Body: strings.TrimSpace(string(body))}
	assert.Equal(t, amharicMessage, actualMessage)
}

func TestSend_RefusesAServerWithoutTLSWhenTLSIsMandatory(t *testing.T) {
	t.Parallel()
	settings := startSMTPServer(t, smtpSession{})
	settings.TLS = "mandatory"

	assert.ErrorContains(t, sendMessage(t, settings), "does not support STARTTLS")
}

func TestSend_ReportsAnUnknownRecipient(t *testing.T) {
	t.Parallel()
	reply := &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"}

	assert.ErrorIs(t, sendMessage(t, startSMTPServer(t, smtpSession{recipientErr: reply})), mail.ErrRecipientRejected)
}

func TestSend_ReportsTheStatusOfAPolicyRefusal(t *testing.T) {
	t.Parallel()
	reply := &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay denied"}

	assert.ErrorContains(t, sendMessage(t, startSMTPServer(t, smtpSession{recipientErr: reply})), "SMTP status 554 5.7.1")
}

func TestSend_KeepsTheRecipientOutOfItsError(t *testing.T) {
	t.Parallel()
	reply := &smtp.SMTPError{Code: 452, Message: "the mailbox of " + amharicMessage.To + " is full"}

	err := sendMessage(t, startSMTPServer(t, smtpSession{recipientErr: reply}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), amharicMessage.To)
}

func TestNewSMTPMailer_NamesAMalformedSender(t *testing.T) {
	t.Parallel()
	_, err := mail.NewSMTPMailer(config.SMTP{Host: "localhost", Port: 587, From: "Wanza"})

	assert.ErrorContains(t, err, "SMTP_FROM")
}
