package accountlifecycle_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/postgres"
)

// These tests call the services, as a request does that was authenticated just before the deletion.

func TestDelete_RefusesALateAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	deleteAccount(f.client)

	address := api.AddressInput{Label: personalText, Text: personalText, Lat: personalPlace.Lat, Lng: personalPlace.Lng}
	_, err := f.server.App.Services.Accounts.CreateAddress(t.Context(), f.client.UserID, address, nil)

	assert.True(t, postgres.ViolatesConstraint(err, "user_not_deleted"), "err: %v", err)
}

func TestDelete_RefusesALateMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createOrder(api.BookingStateCompleted)
	deleteAccount(f.client)

	_, err := f.server.App.Services.Messages.Send(t.Context(), f.client.UserID, bookingID, api.MessageInput{Text: new(personalText)}, nil)

	assert.ErrorIs(t, err, auth.ErrUnauthenticated)
}
