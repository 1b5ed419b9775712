//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/config"
)

const (
	smtpUsername = "wanza"
	smtpPassword = "smtp password"
)

// serverTLSConfig holds a certificate that is valid for 127.0.0.1 but not for localhost.
var serverTLSConfig *tls.Config

// TestMain replaces the system's root certificates, so that the mailer verifies with its production settings.
func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	serverTLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	m.Run()
}

type tlsMode int

const (
	noTLS tlsMode = iota
	startTLS
	implicitTLS
)

// smtpSession keeps the messages that it accepts, and answers RCPT with recipientErr.
type smtpSession struct {
	needsAuthentication bool
	recipientErr        error
	messages            chan string
}

func (s *smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientErr }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return smtp.ErrAuthFailed
		}
		s.needsAuthentication = false
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.needsAuthentication {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- string(content)
	return err
}

// startSMTPServer serves a copy of session to each loopback connection, and returns the settings that reach it.
// With TLS, the server refuses AUTH on a connection that is not yet encrypted.
func startSMTPServer(t *testing.T, mode tlsMode, session smtpSession) config.SMTP {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	settings := config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Wanza <wanza@example.com>", TLS: "mandatory"}
	if session.needsAuthentication {
		settings.Username, settings.Password = smtpUsername, smtpPassword
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return new(session), nil }))
	switch mode {
	case noTLS:
		server.AllowInsecureAuth, settings.TLS = true, "none"
	case startTLS:
		server.TLSConfig = serverTLSConfig
	case implicitTLS:
		listener = tls.NewListener(listener, serverTLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return settings
}
