package booking

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
)

func TestSelectNotification_TellsThePartiesThatDidNotAct(t *testing.T) {
	client, provider := []api.Party{"client"}, []api.Party{"provider"}
	both := []api.Party{"client", "provider"}
	testCases := map[string]struct {
		applied            change
		expectedType       api.NotificationType
		expectedRecipients []api.Party
	}{
		"request":              {change{State: "requested", Actor: "client"}, "booking_requested", provider},
		"accept":               {change{State: "accepted", Actor: "provider"}, "booking_accepted", client},
		"client's cancel":      {change{State: "cancelled", Actor: "client"}, "booking_cancelled", provider},
		"provider's cancel":    {change{State: "cancelled", Actor: "provider"}, "booking_cancelled", client},
		"expiry":               {change{State: "cancelled", Actor: "system", ReasonCode: "expired"}, "booking_expired", both},
		"instant confirmation": {change{State: "accepted", Actor: "system", ReasonCode: "instant_confirmation"}, "booking_confirmed", provider},
		"quote":                {change{State: "accepted", Actor: "provider", ReasonCode: "quote_sent"}, "quote_sent", client},
		"driver's delivery":    {change{State: "completed", Actor: "driver"}, "booking_completed", both},
		"driver's accept":      {change{State: "accepted", Actor: "driver"}, "", nil},
		"driver's withdrawal":  {change{State: "requested", Actor: "driver", ReasonCode: "driver_withdrew"}, "", nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actualType, actualRecipients := selectNotification(testCase.applied)

			assert.Equal(t, testCase.expectedType, actualType)
			assert.Equal(t, testCase.expectedRecipients, actualRecipients)
		})
	}
}
