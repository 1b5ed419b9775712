// Command dev runs the server for development: local defaults, a logging mailer and sample data.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"
	redislogging "github.com/redis/go-redis/v9/logging"

	"wanza.et/server/dev/sample"
	"wanza.et/server/internal/app"
	"wanza.et/server/internal/config"
	"wanza.et/server/internal/mail"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	redislogging.Disable()

	settings := config.Config{
		DatabaseURL:     cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@localhost:5432/wanza_dev"),
		RedisURL:        cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"),
		HTTPAddr:        cmp.Or(os.Getenv("HTTP_ADDR"), "127.0.0.1:8080"),
		JWTSecret:       cmp.Or(os.Getenv("JWT_SECRET"), "development-only-secret-of-32-bytes"),
		UploadDirectory: cmp.Or(os.Getenv("UPLOAD_DIRECTORY"), "dev/uploads"),
	}
	if err := createDatabaseIfAbsent(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	options := app.Options{Config: settings, Mailer: loggingMailer{}, Clock: clockwork.NewRealClock()}
	instance, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer instance.Close()
	if err := instance.CheckRedis(ctx); err != nil {
		return err
	}
	if err := instance.Services.DB.Migrate(); err != nil {
		return err
	}
	if err := sample.SeedIfEmpty(ctx, options); err != nil {
		return err
	}
	sample.StartSimulatedDrivers(ctx, instance.Services)
	return instance.Serve(ctx)
}

// loggingMailer prints each email, and so each verification code, instead of sending it.
type loggingMailer struct{}

func (loggingMailer) Send(_ context.Context, message mail.Message) error {
	slog.Info("email", "to", message.To, "subject", message.Subject, "body", message.Body)
	return nil
}
