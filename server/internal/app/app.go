// Package app wires the server together, starts it and shuts it down.
package app

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"os"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"wanza.et/server/internal/config"
	"wanza.et/server/internal/httpapi"
	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/mail"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/realtime"
)

// Options holds what an entry point hands to the server.
type Options struct {
	Config config.Config
	Mailer mail.Mailer
	Clock  clockwork.Clock
	// BcryptCost is bcrypt.DefaultCost when zero.
	BcryptCost int
}

// App is one server instance.
type App struct {
	Router   http.Handler
	Services *httpapi.Handler
	Jobs     []jobs.Job

	config      config.Config
	scheduler   *jobs.Scheduler
	redisClient *redis.Client
}

// New connects to PostgreSQL and builds the services. It does not need Redis to answer. Call Close when done.
func New(ctx context.Context, options Options) (*App, error) {
	options.BcryptCost = cmp.Or(options.BcryptCost, bcrypt.DefaultCost)
	redisOptions, err := redis.ParseURL(options.Config.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	redisOptions.DialerRetries = 1 // go-redis would multiply each command's 4 attempts by 5 dials.
	if err := os.MkdirAll(options.Config.UploadDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create UPLOAD_DIRECTORY: %w", err)
	}
	database, err := postgres.Connect(ctx, options.Config.DatabaseURL)
	if err != nil {
		return nil, err
	}
	redisClient := redis.NewClient(redisOptions)

	// Instances share a queue and a channel exactly when they share a database.
	namespace := "wanza:" + database.Pool.Config().ConnConfig.Database
	scheduler := jobs.NewScheduler(redisClient, namespace)
	services := newServices(options, database, realtime.NewHub(redisClient, namespace, options.Clock), scheduler)
	instance := &App{Services: services, Jobs: listJobs(services), config: options.Config, scheduler: scheduler, redisClient: redisClient}
	if instance.Router, err = httpapi.NewRouter(services); err != nil {
		instance.Close()
		return nil, err
	}
	return instance, nil
}

// CheckRedis returns an error that names the setting to correct when Redis does not answer.
func (a *App) CheckRedis(ctx context.Context) error {
	if err := a.redisClient.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot connect to Redis; start it or set REDIS_URL: %w", err)
	}
	return nil
}

// Close waits for background emails and releases the connections to PostgreSQL and Redis.
func (a *App) Close() {
	a.Services.Accounts.WaitForEmails()
	_ = a.redisClient.Close()
	a.Services.DB.Pool.Close()
}
