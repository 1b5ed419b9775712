package admin

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/provider"
)

// ListProviders returns a page of the providers that have one status, oldest submission first.
func (s *Service) ListProviders(ctx context.Context, params api.ListProviderApplicationsParams) (api.ProviderPage, error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.ProviderPage{}, err
	}
	status, userStatus := getQueueStatuses(params.Status)
	after := lo.FromPtr(page.After)
	rows, err := s.DB.AdminListProviders(ctx, db.AdminListProvidersParams{
		Status: status, UserStatus: userStatus, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.ProviderPage{}, fmt.Errorf("list providers: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.Provider) pagination.TimeKey {
		return pagination.TimeKey{Time: row.SubmittedAt, ID: row.ID}
	})
	items := lo.Map(rows, func(row db.Provider, _ int) api.Provider { return provider.ToAPIProvider(row) })
	totalCount, err := s.DB.AdminCountProviders(ctx, db.AdminCountProvidersParams{Status: status, UserStatus: userStatus})
	return api.ProviderPage{Items: items, NextCursor: nextCursor, TotalCount: totalCount}, err
}

// ListDrivers returns a page of the drivers that have one status, oldest submission first.
func (s *Service) ListDrivers(ctx context.Context, params api.ListDriverApplicationsParams) (api.DriverPage, error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.DriverPage{}, err
	}
	status, userStatus := getQueueStatuses(params.Status)
	after := lo.FromPtr(page.After)
	rows, err := s.DB.AdminListDrivers(ctx, db.AdminListDriversParams{
		Status: status, UserStatus: userStatus, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.DriverPage{}, fmt.Errorf("list drivers: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.AdminListDriversRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.SubmittedAt, ID: row.ID}
	})
	ids := lo.Map(rows, func(row db.AdminListDriversRow, _ int) uuid.UUID { return row.ID })
	drivers, err := dispatch.ListDrivers(ctx, s.DB.Queries, ids)
	if err != nil {
		return api.DriverPage{}, err
	}
	totalCount, err := s.DB.AdminCountDrivers(ctx, db.AdminCountDriversParams{Status: status, UserStatus: userStatus})
	return api.DriverPage{Items: drivers, NextCursor: nextCursor, TotalCount: totalCount}, err
}

// getQueueStatuses returns the status to list, pending by default, and the account status that goes with it.
func getQueueStatuses(requested *api.VerificationStatus) (api.VerificationStatus, api.UserStatus) {
	status := lo.FromPtrOr(requested, api.VerificationStatusPending)
	if status == api.VerificationStatusSuspended {
		return status, api.UserStatusSuspended
	}
	return status, api.UserStatusActive
}
