-- name: SaveDriverPosition :one
-- previous is the row as it was before the statement.
WITH saved AS (
    INSERT INTO driver_positions (driver_id, is_online, lat, lng, reported_at)
    VALUES (@driver_id, @turns_on::boolean, @lat, @lng, @reported_at)
    ON CONFLICT (driver_id) DO UPDATE SET
        is_online = driver_positions.is_online OR excluded.is_online,
        lat = excluded.lat, lng = excluded.lng, reported_at = excluded.reported_at
    RETURNING driver_positions.is_online
)
SELECT (SELECT saved.is_online FROM saved)::boolean AS is_online,
       previous.is_online AS was_online, previous.reported_at AS previous_reported_at,
       drivers.fleet_user_id, drivers.fleet_link_status,
       rides.id AS ride_id, rides.booking_id, rides.state, rides.client_id, rides.provider_user_id,
       rides.pickup_lat, rides.pickup_lng, rides.drop_lat, rides.drop_lng
FROM drivers
LEFT JOIN driver_positions AS previous ON previous.driver_id = drivers.id
LEFT JOIN rides ON rides.id = drivers.current_ride_id AND rides.state <> 'searching'
WHERE drivers.id = @driver_id;

-- name: SetDriverOffline :execrows
UPDATE driver_positions SET is_online = false WHERE driver_id = @driver_id AND is_online;

-- name: GetDriverPresence :one
SELECT drivers.user_id, drivers.fleet_user_id, drivers.fleet_link_status,
       positions.is_online, positions.lat, positions.lng, positions.reported_at
FROM drivers
LEFT JOIN driver_positions AS positions ON positions.driver_id = drivers.id
WHERE drivers.id = @driver_id;
