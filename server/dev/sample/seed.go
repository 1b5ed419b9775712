// Package sample fills an empty development database with invented accounts, through the server's own services.
//
// Its data is fixed, so a failed step is a programming error and panics.
package sample

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"wanza.et/server/internal/app"
	"wanza.et/server/internal/httpapi"
)

// historyLength is how far in the past the seed starts, so that it can complete and review visits.
const historyLength = 14 * 24 * time.Hour

type seeder struct {
	*httpapi.Handler
	clock        *clockwork.FakeClock
	passwordHash string
	adminID      uuid.UUID
}

// SeedIfEmpty creates the sample data unless the database has an account.
func SeedIfEmpty(ctx context.Context, options app.Options) error {
	clock := clockwork.NewFakeClockAt(time.Now().Add(-historyLength))
	options.Clock = clock
	instance, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	defer instance.Close()

	var hasAccounts bool
	err = instance.Services.DB.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasAccounts)
	if err != nil || hasAccounts {
		return err
	}
	slog.Info("seeding sample data")
	ctx = context.WithoutCancel(ctx) // An interrupt must not leave half of the data.
	s := &seeder{
		Handler:      instance.Services,
		clock:        clock,
		passwordHash: string(lo.Must(bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost))),
	}
	s.createAdmin(ctx)
	providers := s.createProviders(ctx)
	s.createDrivers(ctx, providers)
	clients := s.createClients(ctx)
	s.createPastVisits(ctx, clients, providers)
	clock.Advance(time.Since(clock.Now()))
	s.createOpenBookings(ctx, clients, providers)
	return nil
}
