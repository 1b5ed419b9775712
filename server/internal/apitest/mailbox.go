package apitest

import (
	"context"
	"sync"

	"github.com/samber/lo"

	"wanza.et/server/internal/mail"
)

// Mailbox is a mail.Mailer that keeps what it is sent.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send stores message.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ListMessages returns the messages to recipient, oldest first.
func (m *Mailbox) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return lo.Filter(m.messages, func(message mail.Message, _ int) bool { return message.To == recipient })
}
