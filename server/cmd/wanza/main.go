// Command wanza runs and administers the Wanza server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	redislogging "github.com/redis/go-redis/v9/logging"

	"wanza.et/server/internal/app"
	"wanza.et/server/internal/config"
	"wanza.et/server/internal/mail"
	"wanza.et/server/internal/postgres"
)

var errUsage = errors.New("usage: wanza serve | migrate | create-admin --phone PHONE --email EMAIL --name NAME")

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "wanza:", err)
		os.Exit(1)
	}
}

func run(args []string) error {
	if len(args) == 0 {
		return errUsage
	}
	command, commandArgs := args[0], args[1:]
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch {
	case command == "serve" && len(commandArgs) == 0:
		return serve(ctx)
	case command == "migrate" && len(commandArgs) == 0:
		return migrate(ctx)
	case command == "create-admin":
		return createAdmin(ctx, commandArgs, os.Stdin)
	default:
		return errUsage
	}
}

func serve(ctx context.Context) error {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	redislogging.Disable() // go-redis would log every failed dial; the event relay logs an outage once.
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, app.Options{Config: settings, Mailer: mailer, Clock: clockwork.NewRealClock()})
	if err != nil {
		return err
	}
	defer instance.Close()
	if err := instance.Services.DB.CheckMigrations(ctx); err != nil {
		return err
	}
	return instance.Serve(ctx)
}

func migrate(ctx context.Context) error {
	database, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Pool.Close()
	return database.Migrate()
}

func connectDatabase(ctx context.Context) (*postgres.DB, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return nil, errors.New("environment variable DATABASE_URL is not set")
	}
	return postgres.Connect(ctx, databaseURL)
}
