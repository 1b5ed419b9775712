-- name: GetMessageThread :one
-- The role condition leaves out the driver who owns an independent ambulance.
SELECT bookings.state, bookings.client_id, clients.full_name AS client_name, clients.status AS client_status,
       owners.id AS provider_user_id, providers.name AS provider_name, owners.status AS provider_user_status
FROM bookings
JOIN users AS clients ON clients.id = bookings.client_id
LEFT JOIN providers ON providers.id = bookings.provider_id
LEFT JOIN users AS owners ON owners.id = providers.owner_user_id AND owners.role = 'provider'
WHERE bookings.id = @booking_id AND (bookings.client_id = @user_id OR owners.id = @user_id);

-- name: LockMessageThread :exec
SELECT FROM bookings WHERE id = @booking_id FOR NO KEY UPDATE;

-- name: GetMessage :one
SELECT * FROM messages WHERE id = @id;

-- name: CountRecentMessages :one
SELECT count(*) FROM messages WHERE booking_id = @booking_id AND sender = @sender AND created_at > @since;

-- name: InsertMessage :one
INSERT INTO messages (id, booking_id, sender, text, attachment_ids, created_at)
VALUES (@id, @booking_id, @sender, @text, @attachment_ids, @created_at)
RETURNING *;

-- name: RestoreMessageBooking :exec
UPDATE bookings SET is_removed_by_client = false WHERE id = @booking_id AND is_removed_by_client;

-- name: ListMessages :many
SELECT * FROM messages
WHERE booking_id = @booking_id AND sequence_number < @before_sequence_number
ORDER BY sequence_number DESC
LIMIT @row_limit::int;

-- name: MarkMessagesRead :execrows
UPDATE messages SET read_at = @now::timestamptz WHERE booking_id = @booking_id AND sender <> @reader AND read_at IS NULL;
