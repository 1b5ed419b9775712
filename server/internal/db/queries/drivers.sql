-- name: ListDriverProfiles :many
SELECT sqlc.embed(drivers), users.full_name, users.phone, providers.name AS fleet_name, providers.status AS fleet_status
FROM drivers
JOIN users ON users.id = drivers.user_id
LEFT JOIN providers ON providers.id = drivers.fleet_provider_id
WHERE drivers.id = ANY(@driver_ids::uuid[])
ORDER BY array_position(@driver_ids::uuid[], drivers.id);

-- name: LockDriverByID :one
SELECT * FROM drivers WHERE id = @id FOR NO KEY UPDATE;

-- name: LockDriverByUser :one
SELECT * FROM drivers WHERE user_id = @user_id FOR NO KEY UPDATE;

-- name: UpsertDriver :exec
INSERT INTO drivers (
    id, user_id, type, license_no, license_upload_id, vehicle_description, plate_number, city, base_lat, base_lng,
    status, submitted_at
) VALUES (
    @id, @user_id, @type, @license_no, @license_upload_id, @vehicle_description, @plate_number, @city, @base_lat,
    @base_lng, @status, @submitted_at
)
ON CONFLICT (user_id) DO UPDATE SET
    type = excluded.type, license_no = excluded.license_no, license_upload_id = excluded.license_upload_id,
    vehicle_description = excluded.vehicle_description, plate_number = excluded.plate_number, city = excluded.city,
    base_lat = excluded.base_lat, base_lng = excluded.base_lng, status = excluded.status, status_reason = NULL,
    submitted_at = excluded.submitted_at;

-- name: SetDriverFleetLink :exec
UPDATE drivers
SET fleet_provider_id = @fleet_provider_id, fleet_user_id = @fleet_user_id, fleet_link_status = @fleet_link_status
WHERE id = @id;

-- name: SetDriverOperator :exec
UPDATE drivers SET operator_id = @operator_id WHERE id = @id;

-- name: GetDriverOperator :one
SELECT providers.id, providers.owner_user_id, (providers.owner_user_id = drivers.user_id)::boolean AS is_independent
FROM drivers
JOIN providers ON providers.id = drivers.operator_id
WHERE drivers.id = @driver_id AND providers.status = 'verified';

-- name: GetDriverCurrentRideID :one
SELECT current_ride_id FROM drivers WHERE id = @id;

-- name: UpdateDriverOwnProvider :one
UPDATE providers
SET name = @name, license_no = @license_no, license_upload_id = @license_upload_id, lat = @lat, lng = @lng,
    city = @city, address_text = @city, phone = @phone, status = @status, status_reason = NULL
WHERE owner_user_id = @user_id
RETURNING id;

-- name: RenameDriverOwnProvider :one
UPDATE providers SET name = users.full_name FROM users
WHERE users.id = @user_id AND users.role = 'driver' AND providers.owner_user_id = users.id
RETURNING providers.id;

-- name: GetFleetOwner :one
SELECT owner_user_id FROM providers
JOIN users ON users.id = providers.owner_user_id
WHERE providers.id = @provider_id AND providers.status = 'verified' AND users.role = 'provider';

-- name: ListFleetDrivers :many
SELECT sqlc.embed(drivers), users.full_name, users.phone,
       positions.is_online, positions.lat, positions.lng, positions.reported_at,
       rides.id AS ride_id, rides.booking_id, rides.provider_id AS ride_provider_id, rides.purpose, rides.state,
       rides.pickup_area, rides.drop_area, ranking.status_rank::int AS status_rank
FROM drivers
JOIN users ON users.id = drivers.user_id
LEFT JOIN driver_positions AS positions ON positions.driver_id = drivers.id
LEFT JOIN rides ON rides.id = drivers.current_ride_id AND rides.driver_id = drivers.id
CROSS JOIN LATERAL (
    SELECT CASE
        WHEN drivers.fleet_link_status = 'requested' THEN 1
        WHEN rides.id IS NOT NULL THEN 2
        WHEN positions.is_online AND positions.reported_at > @reported_after::timestamptz THEN 3
        ELSE 4
    END AS status_rank
) AS ranking
WHERE drivers.fleet_provider_id = @provider_id::uuid
  AND (sqlc.narg(ride_id)::uuid IS NULL OR rides.id = sqlc.narg(ride_id))
  AND (ranking.status_rank, users.full_name, drivers.id) > (@after_status_rank::int, @after_full_name::text, @after_id::uuid)
ORDER BY ranking.status_rank, users.full_name, drivers.id
LIMIT @row_limit::integer;

-- name: CountFleetDrivers :one
SELECT count(*)::int AS total, count(rides.id)::int AS on_job,
       (count(*) FILTER (WHERE rides.id IS NULL AND positions.is_online AND positions.reported_at > @reported_after::timestamptz))::int AS online
FROM drivers
LEFT JOIN driver_positions AS positions ON positions.driver_id = drivers.id
LEFT JOIN rides ON rides.id = drivers.current_ride_id AND rides.driver_id = drivers.id
WHERE drivers.fleet_provider_id = @provider_id::uuid AND drivers.fleet_link_status = 'confirmed';

-- name: ClaimNearestDriver :one
-- The outer check of current_ride_id and status is the one that PostgreSQL repeats on the locked row.
-- An ambulance's operator becomes the booking's provider, so it must be verified and not be the client.
UPDATE drivers SET current_ride_id = @ride_id::uuid
WHERE drivers.id = (
    SELECT candidate.id
    FROM (
        SELECT free_drivers.id, free_drivers.location <-> (SELECT earth_point(@lat::float8, @lng::float8)) AS distance_metres
        FROM free_drivers
        WHERE free_drivers.type = @type AND free_drivers.reported_at > @reported_after
          AND free_drivers.lat_band BETWEEN get_lat_band(@lat::float8) - 1 AND get_lat_band(@lat::float8) + 1
          AND free_drivers.id <> ALL(@excluded_driver_ids::uuid[])
          AND (sqlc.narg(operator_id)::uuid IS NULL OR free_drivers.operator_id = sqlc.narg(operator_id))
        ORDER BY 2
    ) AS nearby
    JOIN drivers AS candidate ON candidate.id = nearby.id
    WHERE nearby.distance_metres <= @radius_metres::float8
      AND candidate.current_ride_id IS NULL AND candidate.status = 'verified'
      AND (candidate.type = 'taxi' OR (
          SELECT providers.status = 'verified' AND providers.owner_user_id <> @client_id
          FROM providers WHERE providers.id = candidate.operator_id
      ))
    ORDER BY nearby.distance_metres
    LIMIT 1
    FOR NO KEY UPDATE OF candidate SKIP LOCKED
)
RETURNING drivers.id, drivers.user_id;

-- name: ReleaseDriverClaim :one
UPDATE drivers SET current_ride_id = NULL WHERE current_ride_id = @ride_id::uuid RETURNING user_id;

-- name: ListFreeAmbulanceOperators :many
SELECT providers.id, providers.name, nearest.lat, nearest.lng
FROM (
    SELECT DISTINCT ON (free_drivers.operator_id) free_drivers.operator_id, free_drivers.lat, free_drivers.lng,
           free_drivers.location <-> (SELECT earth_point(@lat::float8, @lng::float8)) AS distance_metres
    FROM free_drivers
    WHERE free_drivers.type = 'ambulance' AND free_drivers.reported_at > @reported_after
      AND free_drivers.lat_band BETWEEN get_lat_band(@lat::float8) - 1 AND get_lat_band(@lat::float8) + 1
      AND (sqlc.narg(operator_id)::uuid IS NULL OR free_drivers.operator_id = sqlc.narg(operator_id))
    ORDER BY free_drivers.operator_id, 4
) AS nearest
JOIN providers ON providers.id = nearest.operator_id
WHERE nearest.distance_metres <= @radius_metres::float8 AND providers.status = 'verified'
ORDER BY nearest.distance_metres
LIMIT @row_limit::integer;

-- name: ListDriverIDsLinkedToUser :many
-- The user's own driver profile when it has a fleet link, or the drivers of the user's fleet.
SELECT drivers.id FROM drivers WHERE drivers.user_id = @user_id AND drivers.fleet_provider_id IS NOT NULL
UNION
SELECT drivers.id FROM drivers
JOIN providers ON providers.id = drivers.fleet_provider_id
WHERE providers.owner_user_id = @user_id;

-- name: EraseDriverDetails :exec
WITH erased AS (
    UPDATE drivers
    SET license_no = '', license_upload_id = NULL, vehicle_description = '', plate_number = '', city = '',
        base_lat = 0, base_lng = 0
    WHERE drivers.user_id = @user_id
    RETURNING drivers.id
)
DELETE FROM driver_positions WHERE driver_id IN (SELECT erased.id FROM erased);
