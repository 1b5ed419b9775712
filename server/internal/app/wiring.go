package app

import (
	"wanza.et/server/internal/account"
	"wanza.et/server/internal/accountlifecycle"
	"wanza.et/server/internal/admin"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/booking"
	"wanza.et/server/internal/catalog"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/httpapi"
	"wanza.et/server/internal/jobs"
	"wanza.et/server/internal/message"
	"wanza.et/server/internal/metrics"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/ratelimit"
	"wanza.et/server/internal/realtime"
	"wanza.et/server/internal/record"
	"wanza.et/server/internal/report"
	"wanza.et/server/internal/review"
	"wanza.et/server/internal/schedule"
	"wanza.et/server/internal/search"
	"wanza.et/server/internal/upload"
)

func newServices(options Options, database *postgres.DB, events *realtime.Hub, scheduler *jobs.Scheduler) *httpapi.Handler {
	clock, secret := options.Clock, []byte(options.Config.JWTSecret)
	cursors := pagination.Signer{Secret: secret}
	limiter := ratelimit.Limiter{Clock: clock, Secret: secret}
	s := &httpapi.Handler{DB: database, Events: events, Metrics: metrics.New(database.Pool, events)}
	s.Authenticator = &auth.Authenticator{DB: database, Clock: clock, Secret: secret}
	s.Accounts = &account.Service{
		DB: database, Clock: clock, Limiter: limiter, Events: events,
		Mailer: options.Mailer, Authenticator: s.Authenticator, BcryptCost: options.BcryptCost,
	}
	s.Notifications = &notification.Service{
		DB: database, Cursors: cursors, Clock: clock, Events: events,
		Jobs: scheduler, Mailer: options.Mailer,
	}
	s.Uploads = &upload.Service{DB: database, Clock: clock, Limiter: limiter, Directory: options.Config.UploadDirectory}
	s.Catalog = &catalog.Service{DB: database, Cursors: cursors, Clock: clock, Limiter: limiter}
	s.Messages = &message.Service{DB: database, Cursors: cursors, Clock: clock, Events: events, Notifications: s.Notifications}
	s.Providers = &provider.Service{DB: database, Clock: clock, Notifications: s.Notifications}
	s.Records = &record.Service{DB: database, Cursors: cursors}
	s.Reports = &report.Service{DB: database, Cursors: cursors, Clock: clock, Notifications: s.Notifications}
	s.Reviews = &review.Service{DB: database, Cursors: cursors, Clock: clock}
	s.Schedules = &schedule.Service{DB: database, Clock: clock}
	s.Search = &search.Service{DB: database, Cursors: cursors, Clock: clock, Catalog: s.Catalog, Reviews: s.Reviews}
	s.Dispatch = &dispatch.Service{
		DB: database, Cursors: cursors, Clock: clock, Events: events,
		Jobs: scheduler, Notifications: s.Notifications,
	}
	s.Bookings = &booking.Service{
		DB: database, Cursors: cursors, Clock: clock, Events: events,
		Jobs: scheduler, Dispatch: s.Dispatch, Notifications: s.Notifications,
	}
	s.Lifecycle = &accountlifecycle.Service{
		DB: database, Clock: clock, Events: events,
		Accounts: s.Accounts, Bookings: s.Bookings, Dispatch: s.Dispatch, Uploads: s.Uploads,
	}
	s.Admin = &admin.Service{
		DB: database, Cursors: cursors, Clock: clock, Events: events,
		Notifications: s.Notifications, Dispatch: s.Dispatch, Lifecycle: s.Lifecycle,
	}
	return s
}
