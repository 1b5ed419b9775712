package search_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func formatFavoritePath(provider *apitest.Provider) string {
	return "/me/favorites/" + provider.ProviderID.String()
}

func createFavorite(server *apitest.Server, client *apitest.User, name string) *apitest.Provider {
	doctor := createProvider(server, api.CategoryDoctor, name)
	client.Put(formatFavoritePath(doctor), nil).RequireStatus(http.StatusNoContent)
	return doctor
}

func listFavoriteNames(client *apitest.User) []string {
	return getProviderNames(apitest.Decode[api.ProviderSummaryPage](client.Get("/me/favorites")))
}

func createServerWithClient(t *testing.T) (*apitest.Server, *apitest.User) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.CreateUser(api.RoleClient)
}

func TestListFavorites_ListsTheNewestFirst(t *testing.T) {
	t.Parallel()
	server, client := createServerWithClient(t)
	createFavorite(server, client, "First")
	server.Clock.Advance(time.Minute)
	createFavorite(server, client, "Second")

	assert.Equal(t, []string{"Second", "First"}, listFavoriteNames(client))
}

func TestListFavorites_OmitsThoseOfOtherUsers(t *testing.T) {
	t.Parallel()
	server, client := createServerWithClient(t)
	createFavorite(server, server.CreateUser(api.RoleClient), "Selam")

	assert.Empty(t, listFavoriteNames(client))
}

func TestListFavorites_HidesASuspendedProvider(t *testing.T) {
	t.Parallel()
	server, client := createServerWithClient(t)
	createFavorite(server, client, "Selam")

	server.ExecSQL("UPDATE providers SET status = 'suspended'")

	assert.Empty(t, listFavoriteNames(client))
}

func TestAddFavorite_IsIdempotent(t *testing.T) {
	t.Parallel()
	server, client := createServerWithClient(t)
	doctor := createFavorite(server, client, "Selam")

	client.Put(formatFavoritePath(doctor), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Selam"}, listFavoriteNames(client))
}

func TestAddFavorite_RejectsAPendingProvider(t *testing.T) {
	t.Parallel()
	server, client := createServerWithClient(t)
	doctor := server.CreateProvider(api.CategoryDoctor, apitest.WithStatus(api.VerificationStatusPending))

	client.Put(formatFavoritePath(doctor), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestAddFavorite_RejectsMoreThan100(t *testing.T) {
	t.Parallel()
	server, client := createServerWithClient(t)
	for range 100 {
		createFavorite(server, client, "Selam")
	}

	client.Put(formatFavoritePath(server.CreateProvider(api.CategoryLab)), nil).RequireError(http.StatusConflict, "too_many_favorites")
}

func TestRemoveFavorite_KeepsTheOthers(t *testing.T) {
	t.Parallel()
	server, client := createServerWithClient(t)
	createFavorite(server, client, "Kept")

	client.Delete(formatFavoritePath(createFavorite(server, client, "Removed"))).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Kept"}, listFavoriteNames(client))
}
