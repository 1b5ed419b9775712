-- name: GetFareSettings :one
SELECT base_fare, per_km_rate FROM fare_settings;

-- name: InsertRide :one
INSERT INTO rides (
    id, booking_id, type, purpose, state, created_at, updated_at, client_id, provider_id, provider_user_id,
    is_provider_fixed, pickup_lat, pickup_lng, pickup_text, pickup_area, is_pickup_approximate,
    drop_lat, drop_lng, drop_text, drop_area, is_drop_approximate, distance_km, fare, goods_amount,
    scheduled_at, search_starts_at, search_ends_at, deadline_at
) VALUES (
    @id, @booking_id, @type, @purpose, 'searching', @created_at, @created_at, @client_id, sqlc.narg(provider_id),
    (SELECT users.id FROM providers JOIN users ON users.id = providers.owner_user_id
     WHERE providers.id = sqlc.narg(provider_id) AND users.role = 'provider'),
    @is_provider_fixed, @pickup_lat, @pickup_lng, @pickup_text, @pickup_area, @is_pickup_approximate,
    @drop_lat, @drop_lng, @drop_text, @drop_area, @is_drop_approximate, @distance_km, @fare, @goods_amount,
    @scheduled_at, @search_starts_at, @search_ends_at, @search_starts_at
)
RETURNING *;

-- name: UpdateRide :exec
UPDATE rides SET
    state = @state, driver_id = @driver_id, provider_id = @provider_id, provider_user_id = @provider_user_id,
    drop_lat = @drop_lat, drop_lng = @drop_lng, distance_km = @distance_km, fare = @fare,
    search_ends_at = @search_ends_at, deadline_at = @deadline_at, offered_driver_id = @offered_driver_id,
    offered_driver_ids = @offered_driver_ids, withdrawn_driver_ids = @withdrawn_driver_ids,
    failure = @failure, failure_reason = @failure_reason, fallback_provider_id = @fallback_provider_id,
    updated_at = @updated_at
WHERE id = @id;

-- name: GetRideBookingID :one
SELECT booking_id FROM rides WHERE id = @id;

-- name: LockRide :one
SELECT * FROM rides WHERE id = @id FOR NO KEY UPDATE;

-- name: LockLatestRide :one
SELECT * FROM rides WHERE booking_id = @booking_id ORDER BY sequence_number DESC LIMIT 1 FOR NO KEY UPDATE;

-- name: ListOverdueRideIDs :many
-- Ambulances come first.
SELECT id FROM rides WHERE deadline_at <= @now::timestamptz ORDER BY type DESC, deadline_at;

-- name: ListLatestRides :many
SELECT sqlc.embed(rides), users.full_name AS driver_name, users.phone AS driver_phone,
       drivers.vehicle_description, drivers.plate_number,
       positions.lat AS driver_lat, positions.lng AS driver_lng, positions.reported_at,
       providers.name AS provider_name, providers.phone AS provider_phone
FROM rides
LEFT JOIN drivers ON drivers.id = rides.driver_id
LEFT JOIN users ON users.id = drivers.user_id
LEFT JOIN driver_positions AS positions ON positions.driver_id = rides.driver_id
LEFT JOIN providers ON providers.id = coalesce(rides.fallback_provider_id, rides.provider_id)
WHERE rides.booking_id = ANY(@booking_ids::uuid[])
  AND rides.sequence_number = (SELECT max(other.sequence_number) FROM rides AS other WHERE other.booking_id = rides.booking_id);

-- name: ListRideOffers :many
SELECT sqlc.embed(rides), positions.lat AS driver_lat, positions.lng AS driver_lng
FROM rides
JOIN driver_positions AS positions ON positions.driver_id = rides.offered_driver_id
WHERE rides.offered_driver_id = @driver_id::uuid AND rides.deadline_at > @now::timestamptz;

-- name: ListActiveRideJobs :many
SELECT sqlc.embed(rides), bookings.reference, bookings.ambulance, users.full_name AS client_name,
       users.phone AS client_phone, providers.name AS provider_name, providers.phone AS provider_phone
FROM rides
JOIN bookings ON bookings.id = rides.booking_id
JOIN users ON users.id = rides.client_id
LEFT JOIN providers ON providers.id = rides.provider_id
WHERE rides.driver_id = @driver_id::uuid AND rides.state IN ('assigned', 'arrived', 'picked_up');

-- name: ListPastRideJobs :many
SELECT sqlc.embed(rides), bookings.reference
FROM rides
JOIN bookings ON bookings.id = rides.booking_id
WHERE rides.driver_id = @driver_id::uuid AND rides.state IN ('delivered', 'cancelled', 'failed')
  AND (sqlc.narg(after_updated_at)::timestamptz IS NULL
       OR (rides.updated_at, rides.sequence_number) < (sqlc.narg(after_updated_at), @after_sequence_number::bigint))
ORDER BY rides.updated_at DESC, rides.sequence_number DESC
LIMIT @row_limit::integer;

-- name: ListRideProvidersByDistance :many
SELECT id, name, lat, lng FROM providers
WHERE status = 'verified' AND category = @category
ORDER BY location <-> earth_point(@lat::float8, @lng::float8)
LIMIT @row_limit::integer;

-- name: GetRideProviderStatus :one
SELECT status FROM providers WHERE id = @id;

-- name: ListClientOpenRideIDs :many
SELECT rides.id FROM bookings
JOIN rides ON rides.booking_id = bookings.id
WHERE bookings.client_id = @client_id AND rides.state IN ('searching', 'assigned', 'arrived', 'picked_up');

-- name: EraseClientRidePlaces :exec
UPDATE rides
SET pickup_lat = 0, pickup_lng = 0, pickup_text = '', drop_lat = NULL, drop_lng = NULL, drop_text = '', failure_reason = NULL
WHERE booking_id IN (SELECT bookings.id FROM bookings WHERE bookings.client_id = @client_id);
