package accountlifecycle_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

// personalText is in every personal value that a test stores, so that one search finds any that remains.
const personalText = "Wubalem"

var personalPlace = api.Place{Lat: 9.0212345, Lng: 38.7512345, Text: personalText}

type fixture struct {
	t        *testing.T
	server   *apitest.Server
	admin    *apitest.User
	client   *apitest.User
	pharmacy *apitest.Provider
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	return fixture{
		t: t, server: server, admin: server.CreateUser(api.RoleAdmin),
		client: server.CreateUser(api.RoleClient), pharmacy: server.CreateProvider(api.CategoryPharmacy),
	}
}

func (f fixture) createOrder(state api.BookingState) uuid.UUID {
	return f.server.InsertPickupOrder(f.client, f.pharmacy, state)
}

// startAmbulanceRide requests an ambulance, which driver accepts and takes to state.
func (f fixture) startAmbulanceRide(driver *apitest.Driver, pickup api.Place, state api.RideState) api.Booking {
	booking := f.client.CreateBooking(api.BookingInput{
		Kind: api.BookingKindAmbulance, Pickup: &pickup, PatientCondition: &pickup.Text, ContactPhone: &f.client.Phone,
	})
	driver.DriveUntil(booking.Ride.ID, state)
	return booking
}

// listTablesContaining returns the tables that hold text in any column.
func (f fixture) listTablesContaining(text string) []string {
	ctx, pool := f.t.Context(), f.server.DB.Pool
	rows, err := pool.Query(ctx, `SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'`)
	require.NoError(f.t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)
	return lo.Filter(tables, func(table string, _ int) bool {
		var hasMatch bool
		query := `SELECT EXISTS (SELECT FROM ` + table + ` AS record WHERE strpos(lower(record::text), lower($1)) > 0)`
		require.NoError(f.t, pool.QueryRow(ctx, query, text).Scan(&hasMatch))
		return hasMatch
	})
}

func requestDeletion(user *apitest.User, password string) *apitest.Response {
	return user.Post("/me/deletion", api.AccountDeletion{Password: password})
}

func deleteAccount(user *apitest.User) {
	requestDeletion(user, apitest.Password).RequireStatus(http.StatusNoContent)
}

func getProviderStatus(provider *apitest.Provider) api.VerificationStatus {
	return apitest.Decode[api.User](provider.Get("/me")).Provider.Status
}
