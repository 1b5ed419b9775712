package booking

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/localtime"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/schedule"
)

const (
	dashboardListSize = 20
	overdueListSize   = 5
)

// dashboardRow is a booking with the size of its whole list. The three dashboard queries share this shape.
type dashboardRow = db.ListDashboardRequestsRow

// GetDashboard returns a provider's counts, unanswered requests and current work.
func (s *Service) GetDashboard(ctx context.Context, providerID uuid.UUID) (api.ProviderDashboard, error) {
	summary, err := s.DB.GetDashboardProvider(ctx, providerID)
	if err != nil {
		return api.ProviderDashboard{}, err
	}
	openStates, err := schedule.LoadOpenStates(ctx, s.DB.Queries, []uuid.UUID{providerID}, s.Clock.Now())
	if err != nil {
		return api.ProviderDashboard{}, err
	}
	requests, err := s.DB.ListDashboardRequests(ctx, db.ListDashboardRequestsParams{ProviderID: providerID, RowLimit: dashboardListSize})
	if err != nil {
		return api.ProviderDashboard{}, err
	}
	today, err := s.listCurrentWork(ctx, providerID, summary.Category)
	if err != nil {
		return api.ProviderDashboard{}, err
	}
	rows := lo.Map(slices.Concat(requests, today), func(row dashboardRow, _ int) db.Booking { return row.Booking })
	bookings, err := s.loadBookings(ctx, rows, api.PartyProvider)
	if err != nil {
		return api.ProviderDashboard{}, err
	}
	overdue, err := s.listOverdueAppointments(ctx, providerID)
	if err != nil {
		return api.ProviderDashboard{}, err
	}
	return api.ProviderDashboard{
		OpenState: openStates[providerID], HasHours: summary.HasHours, HasCatalog: summary.HasCatalog,
		RatingAvg: summary.RatingAvg, RatingCount: summary.RatingCount,
		Requests: bookings[:len(requests)], RequestCount: lo.FirstOrEmpty(requests).TotalCount,
		Today: bookings[len(requests):], TodayCount: lo.FirstOrEmpty(today).TotalCount,
		Overdue: &overdue,
	}, nil
}

// listCurrentWork returns today's appointments or, for the kinds without slots, the open accepted bookings.
func (s *Service) listCurrentWork(ctx context.Context, providerID uuid.UUID, category api.Category) ([]dashboardRow, error) {
	if kind, _ := provider.GetBookingKind(category); kind != api.BookingKindAppointment {
		rows, err := s.DB.ListDashboardOpenBookings(ctx, db.ListDashboardOpenBookingsParams{ProviderID: providerID, RowLimit: dashboardListSize})
		return lo.Map(rows, func(row db.ListDashboardOpenBookingsRow, _ int) dashboardRow { return dashboardRow(row) }), err
	}
	dayStart := localtime.StartOfDay(s.Clock.Now())
	rows, err := s.DB.ListDashboardAppointments(ctx, db.ListDashboardAppointmentsParams{
		ProviderID: providerID, DayStart: dayStart, DayEnd: dayStart.AddDate(0, 0, 1), RowLimit: dashboardListSize,
	})
	return lo.Map(rows, func(row db.ListDashboardAppointmentsRow, _ int) dashboardRow { return dashboardRow(row) }), err
}

// listOverdueAppointments returns the latest appointments of earlier days that are still accepted or in progress.
func (s *Service) listOverdueAppointments(ctx context.Context, providerID uuid.UUID) ([]api.Booking, error) {
	rows, err := s.DB.ListDashboardOverdueAppointments(ctx, db.ListDashboardOverdueAppointmentsParams{
		ProviderID: providerID, DayStart: localtime.StartOfDay(s.Clock.Now()), RowLimit: overdueListSize,
	})
	if err != nil {
		return nil, err
	}
	return s.loadBookings(ctx, rows, api.PartyProvider)
}
