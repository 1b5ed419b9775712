-- name: InsertUpload :one
INSERT INTO uploads (id, owner_user_id, purpose, content_type, file_name, size_bytes, created_at, purge_at)
VALUES (@id, @owner_user_id, @purpose, @content_type, @file_name, @size_bytes, @created_at, @purge_at)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: GetUpload :one
SELECT * FROM uploads WHERE id = @id;

-- name: ListUploadsByID :many
SELECT * FROM uploads WHERE id = ANY(@ids::uuid[]);

-- name: LockOwnedUploads :many
-- The lock keeps the purge away until the caller's transaction has stored its reference.
SELECT id, purpose FROM uploads WHERE id = ANY(@ids::uuid[]) AND owner_user_id = @owner_user_id FOR KEY SHARE;

-- name: GetVisibleUpload :one
-- attachment_ids <> '{}' selects the partial GIN indexes.
SELECT uploads.* FROM uploads
WHERE uploads.id = @id AND (
    uploads.owner_user_id = @user_id
    OR (uploads.purpose = 'license' AND @is_admin::boolean)
    OR (uploads.purpose = 'profile' AND EXISTS (SELECT FROM providers WHERE providers.photo_upload_id = @id))
    OR EXISTS (
        SELECT FROM bookings
        WHERE bookings.attachment_ids <> '{}' AND bookings.attachment_ids @> ARRAY[@id::uuid]
          AND (bookings.client_id = @user_id OR bookings.provider_id = @provider_id::uuid)
    )
    OR EXISTS (
        SELECT FROM messages JOIN bookings ON bookings.id = messages.booking_id
        WHERE messages.attachment_ids <> '{}' AND messages.attachment_ids @> ARRAY[@id::uuid]
          AND (bookings.client_id = @user_id OR bookings.provider_id = @provider_id::uuid)
    )
);

-- name: DeleteUploadsOfUser :many
DELETE FROM uploads
WHERE owner_user_id = @owner_user_id AND (
    SELECT count(*) FROM messages
    WHERE messages.attachment_ids <> '{}' AND messages.attachment_ids @> ARRAY[uploads.id] AND messages.sender = 'provider'
) = 0
RETURNING id;

-- name: PostponeUploadPurge :many
UPDATE uploads SET purge_at = @next_purge_at
WHERE id IN (
    SELECT due.id FROM uploads AS due WHERE due.purge_at <= @now
    ORDER BY due.purge_at LIMIT @row_limit::int FOR UPDATE SKIP LOCKED
)
RETURNING id;

-- name: DeleteUnattachedUploads :many
-- count(*) probes the GIN index for each upload, where NOT EXISTS can be planned as a scan of the table.
DELETE FROM uploads
WHERE uploads.id = ANY(@ids::uuid[])
  AND NOT EXISTS (SELECT FROM providers WHERE providers.license_upload_id = uploads.id)
  AND NOT EXISTS (SELECT FROM providers WHERE providers.photo_upload_id = uploads.id)
  AND NOT EXISTS (SELECT FROM drivers WHERE drivers.license_upload_id = uploads.id)
  AND (SELECT count(*) FROM bookings WHERE bookings.attachment_ids <> '{}' AND bookings.attachment_ids @> ARRAY[uploads.id]) = 0
  AND (SELECT count(*) FROM messages WHERE messages.attachment_ids <> '{}' AND messages.attachment_ids @> ARRAY[uploads.id]) = 0
RETURNING id;

-- name: ScheduleUploadFileChecks :exec
INSERT INTO upload_file_checks (upload_id, check_at)
SELECT unnest(@upload_ids::uuid[]), @check_at::timestamptz
ON CONFLICT (upload_id) DO UPDATE SET check_at = excluded.check_at;

-- name: CancelUploadFileCheck :exec
DELETE FROM upload_file_checks WHERE upload_id = @upload_id;

-- name: CompleteUploadFileChecks :many
-- Deletes due checks, and returns those of their ids that have no upload. An upload that is being stored has locked its check.
WITH completed AS (
    DELETE FROM upload_file_checks
    WHERE upload_id IN (
        SELECT due.upload_id FROM upload_file_checks AS due WHERE due.check_at <= @now
        ORDER BY due.check_at LIMIT @row_limit::int FOR UPDATE SKIP LOCKED
    )
    RETURNING upload_id
)
SELECT upload_id FROM completed WHERE NOT EXISTS (SELECT FROM uploads WHERE uploads.id = completed.upload_id);
