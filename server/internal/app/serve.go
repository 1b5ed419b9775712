package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"wanza.et/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout covers a JSON body. An authorized upload extends it to httpapi.FileTransferTimeout.
	readTimeout     = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Serve runs the HTTP server and the workers until ctx ends, and then lets running requests finish.
func (a *App) Serve(ctx context.Context) error {
	// The workers outlive ctx, so that the last requests still publish their events.
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunWorkers(workerContext) })
	group.Go(func() error {
		defer stopWorkers()
		return serveHTTP(ctx, "HTTP_ADDR", a.config.HTTPAddr, a.Router)
	})
	if a.config.MetricsAddr != "" {
		group.Go(func() error {
			return serveHTTP(ctx, "METRICS_ADDR", a.config.MetricsAddr, a.Services.Metrics.NewHandler())
		})
	}
	if err := a.CheckRedis(ctx); err != nil && ctx.Err() == nil {
		slog.Warn("running without Redis", "error", err)
	}
	return group.Wait()
}

// RunWorkers relays events and processes deadlines until ctx ends.
func (a *App) RunWorkers(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.scheduler.Run(ctx, a.Jobs) })
	a.Services.Events.Run(ctx)
	return group.Wait()
}

func serveHTTP(ctx context.Context, settingName, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", settingName, err)
	}
	slog.Info("listening", "address", listener.Addr().String(), "setting", settingName)
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      httpapi.FileTransferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	})
	return group.Wait()
}
