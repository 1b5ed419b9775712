package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const addressPath = "/me/addresses"

func createAddress(user *apitest.User) api.Address {
	return apitest.Decode[api.Address](user.Post(addressPath, api.AddressInput{
		Label: "Home", Text: "Blue gate", Lat: 8.98, Lng: 38.81, Area: new("Bole"), IsApproximate: new(true),
	}))
}

func listAddresses(user *apitest.User) []api.Address {
	return apitest.Decode[api.AddressPage](user.Get(addressPath)).Items
}

func TestCreateAddress_StoresEveryField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	addressID := createAddress(user).ID

	expectedAddress := api.Address{
		ID: addressID, UserID: user.UserID, Label: "Home", Text: "Blue gate", Lat: 8.98, Lng: 38.81, Area: "Bole", IsApproximate: true,
	}
	assert.Equal(t, []api.Address{expectedAddress}, listAddresses(user))
}

func TestCreateAddress_RejectsBlankText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	user.Post(addressPath, api.AddressInput{Label: "Home", Text: " "}).RequireError(http.StatusBadRequest, "required")
}

func TestCreateAddress_RetryReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	user.Client = user.WithHeader("Idempotency-Key", "first-request")

	first, retried := createAddress(user), createAddress(user)

	assert.Equal(t, first, retried)
}

func TestUpdateAddress_KeepsOmittedFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	expectedAddress := createAddress(user)
	expectedAddress.Label = "Work"

	user.Patch(addressPath+"/"+expectedAddress.ID.String(), api.AddressUpdate{Label: new("Work")})

	assert.Equal(t, []api.Address{expectedAddress}, listAddresses(user))
}

func TestDeleteAddress_RemovesItFromTheList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	user.Delete(addressPath + "/" + createAddress(user).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listAddresses(user))
}

func TestAddress_IsHiddenFromAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	path := addressPath + "/" + createAddress(user).ID.String()
	otherUser := f.CreateUser(api.RoleClient)

	assert.Empty(t, listAddresses(otherUser))
	otherUser.Patch(path, api.AddressUpdate{}).RequireStatus(http.StatusNotFound)
	otherUser.Delete(path).RequireStatus(http.StatusNotFound)
}
