-- name: GetDashboardProvider :one
SELECT category, rating_avg, rating_count,
       EXISTS (SELECT FROM opening_hours WHERE opening_hours.provider_id = @id) AS has_hours,
       EXISTS (SELECT FROM catalog_items WHERE catalog_items.provider_id = @id AND active) AS has_catalog
FROM providers
WHERE providers.id = @id;

-- name: ListDashboardRequests :many
SELECT sqlc.embed(bookings), count(*) OVER ()::integer AS total_count
FROM bookings
WHERE provider_id = @provider_id::uuid AND state = 'requested'
ORDER BY expires_at, id
LIMIT @row_limit::integer;

-- name: ListDashboardAppointments :many
-- Finished visits come last, so that the limit never hides the next patient.
SELECT sqlc.embed(bookings), count(*) OVER ()::integer AS total_count
FROM bookings
WHERE provider_id = @provider_id::uuid AND slot_start >= @day_start::timestamptz AND slot_start < @day_end::timestamptz
  AND state IN ('accepted', 'in_progress', 'completed', 'no_show')
ORDER BY state IN ('completed', 'no_show'), slot_start, id
LIMIT @row_limit::integer;

-- name: ListDashboardOpenBookings :many
SELECT sqlc.embed(bookings), count(*) OVER ()::integer AS total_count
FROM bookings
WHERE provider_id = @provider_id::uuid AND state IN ('accepted', 'in_progress')
ORDER BY created_at, id
LIMIT @row_limit::integer;

-- name: ListDashboardOverdueAppointments :many
-- The sort key differs from slot_start, whose index would be read through the provider's whole history
-- when nothing is overdue.
SELECT * FROM bookings
WHERE provider_id = @provider_id::uuid AND state IN ('accepted', 'in_progress') AND slot_start < @day_start::timestamptz
ORDER BY slot_end DESC, id
LIMIT @row_limit::integer;
