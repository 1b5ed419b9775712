-- name: InsertNotification :exec
INSERT INTO notifications (
    id, user_id, type, booking_id, subject_name, subject_user_id, slot_start, created_at, email_due_at, last_booking_event_id
) VALUES (
    @id, @user_id, @type, sqlc.narg(booking_id), @subject_name, @subject_user_id, @slot_start, @created_at, @email_due_at,
    (SELECT coalesce(max(booking_events.id), 0) FROM booking_events WHERE booking_events.booking_id = sqlc.narg(booking_id))
);

-- name: ListNotifiedAdminIDs :many
SELECT id FROM users WHERE role = 'admin' AND status = 'active';

-- name: ListNotifications :many
SELECT sqlc.embed(notifications), bookings.reference AS booking_reference, bookings.kind AS booking_kind
FROM notifications
LEFT JOIN bookings ON bookings.id = notifications.booking_id
WHERE notifications.user_id = @user_id AND notifications.sequence_number < @before_sequence_number
ORDER BY notifications.sequence_number DESC
LIMIT @row_limit::int;

-- name: CountUnreadNotifications :one
SELECT count(*)::int FROM notifications WHERE user_id = @user_id AND read_at IS NULL;

-- name: MarkNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz, email_due_at = NULL
WHERE user_id = @user_id AND read_at IS NULL
  AND (sqlc.narg(id)::uuid IS NULL OR id = sqlc.narg(id))
  AND (sqlc.narg(booking_id)::uuid IS NULL OR (booking_id = sqlc.narg(booking_id) AND type <> 'earlier_slot'));

-- name: MarkMessageNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz
WHERE user_id = @user_id AND booking_id = @booking_id::uuid AND read_at IS NULL AND type = 'message_received';

-- name: DeleteSupersededNotifications :one
-- Returns true when a deleted entry was unread and had no email pending any more.
WITH deleted AS (
    DELETE FROM notifications WHERE user_id = @user_id AND booking_id = @booking_id AND type = @type
    RETURNING read_at, email_due_at
)
SELECT EXISTS (SELECT FROM deleted WHERE read_at IS NULL AND email_due_at IS NULL);

-- name: CancelBookingNotificationEmails :exec
UPDATE notifications SET email_due_at = NULL
WHERE user_id = @user_id AND booking_id = @booking_id::uuid AND email_due_at IS NOT NULL;

-- name: ClaimNotificationEmails :many
-- Claims one user's due entries by moving their deadline to the next attempt. The delay is a fifth of the
-- entry's age: 1 min at first, and then growing exponentially.
UPDATE notifications
SET email_due_at = sqlc.arg(now)::timestamptz + (sqlc.arg(now)::timestamptz - notifications.created_at) / 5
FROM users
WHERE users.id = notifications.user_id AND notifications.email_due_at <= @due_by::timestamptz
  AND notifications.user_id = (
      SELECT due.user_id FROM notifications AS due
      WHERE due.email_due_at <= @due_by::timestamptz ORDER BY due.email_due_at LIMIT 1
  )
RETURNING notifications.id, notifications.user_id, notifications.type, notifications.created_at,
    users.email, users.language, users.status AS user_status,
    EXISTS (
        SELECT FROM booking_events JOIN bookings ON bookings.id = booking_events.booking_id
        WHERE booking_events.booking_id = notifications.booking_id
          AND booking_events.id > notifications.last_booking_event_id
          AND (
              booking_events.actor = (CASE WHEN bookings.client_id = notifications.user_id THEN 'client' ELSE 'provider' END)::actor
              OR (notifications.type = 'booking_requested' AND bookings.state <> 'requested')
          )
    ) AS is_handled;

-- name: CancelNotificationEmails :exec
UPDATE notifications SET email_due_at = NULL WHERE id = ANY(@ids::uuid[]);

-- name: CompleteNotificationEmails :exec
UPDATE notifications SET email_due_at = NULL
WHERE user_id = @user_id AND read_at IS NULL AND email_due_at IS NOT NULL AND created_at <= @sent_at;

-- name: DeleteNotificationsOfUser :exec
DELETE FROM notifications WHERE user_id = @user_id;

-- name: EraseNotificationSubject :exec
UPDATE notifications SET subject_name = NULL, subject_user_id = NULL WHERE subject_user_id = @user_id::uuid;
