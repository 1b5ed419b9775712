package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	migratesource "github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/stdlib"

	"wanza.et/server/migrations"
)

// Migrate applies the pending migrations. Concurrent callers wait on an advisory lock.
func (d *DB) Migrate() error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(d.Pool), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration driver: %w", err)
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckMigrations returns an error unless every embedded migration is applied. It accepts a newer schema,
// so that the previous release can restart during an upgrade.
func (d *DB) CheckMigrations(ctx context.Context) error {
	files, err := migrations.Files.ReadDir(".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	latest, err := migratesource.Parse(files[len(files)-1].Name())
	if err != nil {
		return fmt.Errorf("parse migration file name: %w", err)
	}
	// golang-migrate marks a version as dirty from the start of its migration until its success.
	var version int64
	err = d.Pool.QueryRow(ctx, "SELECT version - dirty::int FROM schema_migrations").Scan(&version)
	if err != nil && !IsNoRows(err) && !hasSQLState(err, pgerrcode.UndefinedTable) {
		return fmt.Errorf("read schema version: %w", err)
	}
	if version < int64(latest.Version) {
		return fmt.Errorf("the database schema is at version %d, but this binary needs %d; run `wanza migrate`", version, latest.Version)
	}
	return nil
}
