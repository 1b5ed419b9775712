package booking

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/localtime"
	"wanza.et/server/internal/pagination"
)

// A scheduled ride is not running until its search starts.
const selectRunningRides = `SELECT booking_id FROM rides
	WHERE rides.state IN ('searching', 'assigned', 'arrived', 'picked_up') AND search_starts_at <= @now`

const hasNoRunningRide = `NOT EXISTS (` + selectRunningRides + ` AND booking_id = bookings.id)`

var conditionByViewer = map[api.Party]string{
	api.PartyClient:   `client_id = @user_id AND NOT is_removed_by_client`,
	api.PartyProvider: `provider_id = @provider_id`,
}

var rideConditionByViewer = map[api.Party]string{
	api.PartyClient:   `rides.client_id = @user_id`,
	api.PartyProvider: `rides.provider_id = @provider_id`,
}

// listOrder is a sort order in SQL, with the function that reads its key from a row.
type listOrder struct {
	orderBy     string
	afterCursor string
	getKey      func(row db.Booking) pagination.TimeKey
}

var (
	soonestFirst = listOrder{
		orderBy:     `coalesce(slot_start, created_at), id`,
		afterCursor: `(coalesce(slot_start, created_at), id) > (@after_time, @after_id)`,
		getKey: func(row db.Booking) pagination.TimeKey {
			return pagination.TimeKey{Time: lo.FromPtrOr(row.SlotStart, row.CreatedAt), ID: row.ID}
		},
	}
	newestFirst = listOrder{
		orderBy:     `updated_at DESC, id DESC`,
		afterCursor: `(updated_at, id) < (@after_time, @after_id)`,
		getKey:      func(row db.Booking) pagination.TimeKey { return pagination.TimeKey{Time: row.UpdatedAt, ID: row.ID} },
	}
)

// List returns a page of caller's bookings: soonest first for the Upcoming and Active tabs and for
// a date, and otherwise the most recently changed first.
func (s *Service) List(ctx context.Context, caller auth.Principal, params api.ListBookingsParams) (api.BookingPage, error) {
	viewer := lo.FromPtrOr(params.As, api.Party(caller.Role))
	if viewer == api.PartyProvider && caller.Role != api.RoleProvider {
		return api.BookingPage{}, apperror.Forbidden("forbidden", "as=provider requires the provider role")
	}
	page, err := pagination.ParseRequest[pagination.TimeKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.BookingPage{}, err
	}
	order := selectListOrder(params)
	args := pgx.NamedArgs{"user_id": caller.UserID, "provider_id": caller.ProviderID, "now": s.Clock.Now(), "limit": page.RowLimit()}
	conditions := buildListConditions(viewer, params, args)
	if page.After != nil {
		conditions = append(conditions, order.afterCursor)
		args["after_time"], args["after_id"] = page.After.Time, page.After.ID
	}

	// The statement is composed here because sqlc would need a copy for each viewer, tab and order.
	statement := fmt.Sprintf(`SELECT * FROM bookings WHERE %s ORDER BY %s LIMIT @limit`, strings.Join(conditions, " AND "), order.orderBy)
	result, _ := s.DB.Pool.Query(ctx, statement, args) // CollectRows returns the error.
	rows, err := pgx.CollectRows(result, pgx.RowToStructByPos[db.Booking])
	if err != nil {
		return api.BookingPage{}, err
	}
	rows, nextCursor := pagination.Trim(page, rows, order.getKey)
	bookings, err := s.loadBookings(ctx, rows, viewer)
	return api.BookingPage{Items: bookings, NextCursor: nextCursor}, err
}

func selectListOrder(params api.ListBookingsParams) listOrder {
	tab := lo.FromPtr(params.Tab)
	if params.Date != nil || tab == api.BookingTabUpcoming || tab == api.BookingTabActive {
		return soonestFirst
	}
	return newestFirst
}

// buildListConditions returns the SQL conditions of the filters in params, and adds their values to args.
func buildListConditions(viewer api.Party, params api.ListBookingsParams, args pgx.NamedArgs) []string {
	isVisible := conditionByViewer[viewer]
	conditions := []string{isVisible}
	switch lo.FromPtr(params.Tab) {
	case api.BookingTabUpcoming:
		conditions = append(conditions, `state IN ('requested', 'accepted')`, hasNoRunningRide)
	case api.BookingTabActive:
		// With OR in place of the union, PostgreSQL would read a provider's whole history.
		conditions = append(conditions, `id = ANY (ARRAY(SELECT id FROM bookings WHERE `+isVisible+` AND state = 'in_progress'
			UNION ALL `+selectRunningRides+` AND `+rideConditionByViewer[viewer]+`))`)
	case api.BookingTabPast:
		conditions = append(conditions, `state NOT IN ('requested', 'accepted', 'in_progress')`, hasNoRunningRide)
	}
	if params.State != nil {
		conditions = append(conditions, `state = @state`)
		args["state"] = *params.State
	}
	if params.Date != nil {
		dayStart := localtime.StartOfDate(params.Date.Time)
		conditions = append(conditions, `slot_start >= @day_start AND slot_start < @day_end`)
		args["day_start"], args["day_end"] = dayStart, dayStart.AddDate(0, 0, 1)
	}
	return conditions
}
