package admin_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestListProviders_PagesPendingApplicationsOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.CreateProvider(api.CategoryLab)
	older := f.createPendingProvider()
	f.server.Clock.Advance(time.Hour)
	newer := f.createPendingProvider()

	firstPage := apitest.Decode[api.ProviderPage](f.admin.Get("/admin/providers?limit=1"))
	secondPage := apitest.Decode[api.ProviderPage](f.admin.Get("/admin/providers?cursor=" + *firstPage.NextCursor))

	actualIDs := lo.Map(append(firstPage.Items, secondPage.Items...), func(item api.Provider, _ int) uuid.UUID { return item.ID })
	assert.Equal(t, []uuid.UUID{older.ProviderID, newer.ProviderID}, actualIDs)
}

func TestListProviders_CountsOnlyActiveAccounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createPendingProvider()
	f.admin.SetUserStatus(f.createPendingProvider().UserID, api.UserStatusSuspended)

	assert.Equal(t, 1, apitest.Decode[api.ProviderPage](f.admin.Get("/admin/providers")).TotalCount)
}

func TestListDrivers_ListsPendingApplicationsOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.CreateDriver(api.VehicleTypeTaxi)
	expectedIDs := lo.Times(5, func(int) uuid.UUID {
		f.server.Clock.Advance(time.Hour)
		return f.createPendingDriver().DriverID
	})

	page := apitest.Decode[api.DriverPage](f.admin.Get("/admin/drivers"))

	assert.Equal(t, expectedIDs, lo.Map(page.Items, func(item api.Driver, _ int) uuid.UUID { return item.ID }))
}
