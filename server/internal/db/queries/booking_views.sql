-- name: ListBookingParties :many
-- has_ride and has_message let a page skip the queries that would return nothing.
-- A pending or rejected provider keeps that status while its owner's account is suspended.
SELECT bookings.id AS booking_id,
       users.full_name AS client_name, users.phone AS client_phone, users.status AS client_status,
       providers.owner_user_id, providers.name, providers.category, providers.phone, providers.city,
       providers.address_text, providers.lat, providers.lng, providers.photo_upload_id,
       coalesce(
           providers.status = 'suspended' OR (
               providers.status <> 'verified'
               AND (SELECT owners.status FROM users AS owners WHERE owners.id = providers.owner_user_id) = 'suspended'
           ), false
       )::boolean AS is_provider_suspended,
       EXISTS (
           SELECT FROM users AS owners
           WHERE owners.id = providers.owner_user_id AND owners.role = 'provider' AND owners.status <> 'deleted'
       ) AS has_provider_account,
       EXISTS (SELECT FROM rides WHERE rides.booking_id = bookings.id) AS has_ride,
       EXISTS (SELECT FROM messages WHERE messages.booking_id = bookings.id) AS has_message
FROM bookings
JOIN users ON users.id = bookings.client_id
LEFT JOIN providers ON providers.id = bookings.provider_id
WHERE bookings.id = ANY(@booking_ids::uuid[]);

-- name: ListBookingEvents :many
SELECT booking_id, state, actor, reason_code, reason, created_at
FROM booking_events
WHERE booking_id = ANY(@booking_ids::uuid[])
ORDER BY booking_id, id;

-- name: ListBookingLines :many
SELECT * FROM order_lines WHERE booking_id = ANY(@booking_ids::uuid[]) ORDER BY booking_id, line_index;

-- name: ListBookingReviews :many
SELECT * FROM reviews WHERE booking_id = ANY(@booking_ids::uuid[]);

-- name: ListBookingMessageSummaries :many
SELECT booking_id,
       count(*) FILTER (WHERE read_at IS NULL AND sender <> @viewer)::integer AS unread_count,
       (array_agg(text ORDER BY sequence_number DESC))[1]::text AS last_text
FROM messages
WHERE booking_id = ANY(@booking_ids::uuid[])
GROUP BY booking_id;
