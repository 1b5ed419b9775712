package admin_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func listUserIDs(users []api.AdminUser) []uuid.UUID {
	return lo.Map(users, func(user api.AdminUser, _ int) uuid.UUID { return user.ID })
}

func (f fixture) searchUserIDs(text string) []uuid.UUID {
	return listUserIDs(apitest.Decode[api.AdminUserPage](f.admin.Get("/admin/users?q=" + url.QueryEscape(text))).Items)
}

func TestSearchUsers_FindsAnAccountByEachOfItsValues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.server.CreateProvider(api.CategoryPharmacy, apitest.WithName("Abay መድኃኒት ቤት"))
	f.server.ExecSQL(`UPDATE users SET full_name = 'Selam Bekele Tola', email = 'pharmacist_1@example.org', phone = '+251911234567'
		WHERE id = $1`, provider.UserID)

	for _, text := range []string{
		"selam", " SELAM  tola ", "abay", "መድኃኒት", "Pharmacist_1@example.org", provider.Phone,
		"0911234567", "911234567", "251911234567", "00251911234567", "+251 0911 23 45 67", "091-123",
	} {
		assert.Equal(t, []uuid.UUID{provider.UserID}, f.searchUserIDs(text), "q=%q", text)
	}
}

func TestSearchUsers_MatchesTwoLettersAtTheStartOfAWord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected, other := f.server.CreateUser(api.RoleClient), f.server.CreateUser(api.RoleClient)
	f.server.ExecSQL(`UPDATE users SET full_name = 'Zewde Tola' WHERE id = $1`, expected.UserID)
	f.server.ExecSQL(`UPDATE users SET full_name = 'Azeb Tola' WHERE id = $1`, other.UserID)

	assert.Equal(t, []uuid.UUID{expected.UserID}, f.searchUserIDs("ze"))
}

func TestSearchUsers_TreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, text := range []string{"%", "_", `\`, "'"} {
		assert.Empty(t, f.searchUserIDs(text), "q=%q", text)
	}
}

func TestSearchUsers_PagesNewestFirstWithoutText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Clock.Advance(time.Hour)
	provider := f.server.CreateProvider(api.CategoryLab)

	firstPage := apitest.Decode[api.AdminUserPage](f.admin.Get("/admin/users?limit=1"))
	secondPage := apitest.Decode[api.AdminUserPage](f.admin.Get("/admin/users?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []uuid.UUID{provider.UserID, f.admin.UserID}, listUserIDs(append(firstPage.Items, secondPage.Items...)))
}
