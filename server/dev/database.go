package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"wanza.et/server/internal/postgres"
)

func createDatabaseIfAbsent(ctx context.Context, databaseURL string) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := poolConfig.ConnConfig.Database
	poolConfig.ConnConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return postgres.NewUnreachableError(err)
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	return err
}
