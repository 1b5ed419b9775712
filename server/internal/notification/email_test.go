package notification_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/mail"
	"wanza.et/server/internal/notification"
)

const emailDelay = 5 * time.Minute

// refusingMailer fails for one recipient and delivers the rest.
type refusingMailer struct {
	mail.Mailer
	refusedRecipient string
}

func (m refusingMailer) Send(ctx context.Context, message mail.Message) error {
	if message.To == m.refusedRecipient {
		return errors.New("451 temporary failure")
	}
	return m.Mailer.Send(ctx, message)
}

func TestUnreadEmail_WaitsFiveMinutes(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)

	server.AdvanceTime(emailDelay - time.Second)

	assert.Empty(t, server.Mailbox.ListMessages(conversation.Provider.Email))
}

func TestUnreadEmail_IsSentOnceForRequest(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)

	server.AdvanceTime(emailDelay)
	server.AdvanceTime(time.Hour)

	assert.Len(t, server.Mailbox.ListMessages(conversation.Provider.Email), 1)
}

func TestUnreadEmail_AnnouncesAnswerWithoutDetails(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	conversation.Provider.AdvanceBooking(conversation.BookingID, api.BookingStateRejected)

	server.AdvanceTime(emailDelay)

	emails := server.Mailbox.ListMessages(conversation.Client.Email)
	require.Len(t, emails, 1)
	assert.NotRegexp(t, conversation.Provider.Name+"|Knee|Bangkok", emails[0].Subject+emails[0].Body)
}

func TestUnreadEmail_UsesRecipientLanguage(t *testing.T) {
	t.Parallel()
	for language, expectedWord := range map[api.Language]string{api.LanguageEn: "request", api.LanguageAm: "ጥያቄ", api.LanguageOm: "Gaaffiin"} {
		t.Run(string(language), func(t *testing.T) {
			t.Parallel()
			server, conversation := apitest.StartConversation(t)
			server.ExecSQL("UPDATE users SET language = $1 WHERE id = $2", language, conversation.Provider.UserID)

			server.AdvanceTime(emailDelay)

			emails := server.Mailbox.ListMessages(conversation.Provider.Email)
			require.Len(t, emails, 1)
			assert.Contains(t, emails[0].Subject, expectedWord)
		})
	}
}

func TestUnreadEmail_IsCancelledByRecipientAction(t *testing.T) {
	t.Parallel()
	actionByName := map[string]func(apitest.Conversation){
		"reading the entry": func(conversation apitest.Conversation) {
			markRead(conversation.Provider.User, api.NotificationSelection{})
		},
		"answering the request": func(conversation apitest.Conversation) {
			conversation.Provider.AdvanceBooking(conversation.BookingID, api.BookingStateRejected)
		},
		"writing to the client": func(conversation apitest.Conversation) {
			conversation.Provider.SendMessage(conversation.BookingID, "Which knee?")
		},
	}
	for name, runAction := range actionByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, conversation := apitest.StartConversation(t)
			runAction(conversation)

			server.AdvanceTime(emailDelay)

			assert.Empty(t, server.Mailbox.ListMessages(conversation.Provider.Email))
		})
	}
}

func TestUnreadEmail_IgnoresProgressEntries(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	addEntry(t, server, notification.Entry{UserID: conversation.Client.UserID, Type: api.NotificationTypeRideArrived, BookingID: &conversation.BookingID})

	server.AdvanceTime(emailDelay)

	assert.Empty(t, server.Mailbox.ListMessages(conversation.Client.Email))
}

func TestUnreadEmail_CoversEntriesThatAreNotDueYet(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	server.AdvanceTime(time.Minute)
	addEntry(t, server, notification.Entry{UserID: conversation.Provider.UserID, Type: api.NotificationTypeApplicationApproved})

	server.AdvanceTime(emailDelay - time.Minute)
	server.AdvanceTime(time.Minute)

	assert.Len(t, server.Mailbox.ListMessages(conversation.Provider.Email), 1)
}

func TestUnreadEmail_IsRetriedAfterSMTPFailure(t *testing.T) {
	t.Parallel()
	server, conversation := apitest.StartConversation(t)
	server.App.Services.Notifications.Mailer = refusingMailer{server.Mailbox, conversation.Provider.Email}
	server.AdvanceTime(emailDelay)
	server.App.Services.Notifications.Mailer = server.Mailbox

	server.AdvanceTime(time.Minute)

	assert.Len(t, server.Mailbox.ListMessages(conversation.Provider.Email), 1)
}

func TestUnreadEmail_RefusedAddressBlocksNoOtherEmail(t *testing.T) {
	t.Parallel()
	server, refused := apitest.StartConversation(t)
	server.App.Services.Notifications.Mailer = refusingMailer{server.Mailbox, refused.Provider.Email}
	server.AdvanceTime(time.Second)
	later := server.CreateConversation(refused.Client, api.BookingInput{})

	server.AdvanceTime(emailDelay)

	assert.Len(t, server.Mailbox.ListMessages(later.Provider.Email), 1)
}

func TestUnreadEmail_IsSentOnceByConcurrentInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherServer := apitest.NewServerWithConfig(t, server.Config, server.Clock)
	otherServer.App.Services.Notifications.Mailer = server.Mailbox
	users := lo.Times(20, func(int) *apitest.User { return server.CreateUser(api.RoleDriver) })
	for _, user := range users {
		addEntry(t, server, notification.Entry{UserID: user.UserID, Type: api.NotificationTypeApplicationRejected})
		addEntry(t, server, notification.Entry{UserID: user.UserID, Type: api.NotificationTypeApplicationApproved})
	}
	server.Clock.Advance(emailDelay)

	var sweeps sync.WaitGroup
	for _, instance := range []*apitest.Server{server, otherServer} {
		sweeps.Go(func() { assert.NoError(t, instance.App.Services.Notifications.ListJobs()[0].Run(t.Context())) })
	}
	sweeps.Wait()

	for _, user := range users {
		assert.Len(t, server.Mailbox.ListMessages(user.Email), 1)
	}
}
