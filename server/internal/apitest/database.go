package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/postgres"
	"wanza.et/server/migrations"
)

// GetRedisURL returns TEST_REDIS_URL or its local default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://localhost:6379")
}

// CreateDatabase returns the URL of a new migrated database on the TEST_DATABASE_URL server.
// The database is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@localhost:5432/postgres"))
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       serverURL.Hostname(),
		Port:       cmp.Or(serverURL.Port(), "5432"),
		User:       serverURL.User.Username(),
		Password:   password,
		Database:   strings.TrimPrefix(serverURL.Path, "/"),
		Options:    "sslmode=disable",

		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator builds pgtestdb's template database with the server's own migration code.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	database, err := postgres.Connect(ctx, template.URL())
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	return database.Migrate()
}
