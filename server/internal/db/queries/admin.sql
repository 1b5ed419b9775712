-- name: AdminListProviders :many
SELECT providers.* FROM providers
JOIN users ON users.id = providers.owner_user_id AND users.role = 'provider' AND users.status = @user_status
WHERE providers.status = @status
  AND (providers.submitted_at, providers.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY providers.submitted_at, providers.id
LIMIT @row_limit::integer;

-- name: AdminCountProviders :one
SELECT count(*)::integer FROM providers
JOIN users ON users.id = providers.owner_user_id AND users.role = 'provider' AND users.status = @user_status
WHERE providers.status = @status;

-- name: AdminListDrivers :many
SELECT drivers.id, drivers.submitted_at FROM drivers
JOIN users ON users.id = drivers.user_id AND users.status = @user_status
WHERE drivers.status = @status
  AND (drivers.submitted_at, drivers.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY drivers.submitted_at, drivers.id
LIMIT @row_limit::integer;

-- name: AdminCountDrivers :one
SELECT count(*)::integer FROM drivers
JOIN users ON users.id = drivers.user_id AND users.role = 'driver' AND users.status = @user_status
WHERE drivers.status = @status;

-- name: AdminGetProvider :one
SELECT * FROM providers WHERE id = @id;

-- name: AdminGetDriverApplication :one
SELECT user_id, status, submitted_at FROM drivers WHERE id = @id;

-- name: AdminDecideProvider :execrows
UPDATE providers SET status = @status, status_reason = @reason
WHERE id = @id AND status = 'pending' AND submitted_at = @submitted_at;

-- name: AdminDecideDriver :execrows
UPDATE drivers SET status = @status, status_reason = @reason
WHERE id = @id AND status = 'pending' AND submitted_at = @submitted_at;

-- name: AdminListUsers :many
SELECT users.id, users.full_name, users.phone, users.email, users.role, users.status, users.status_reason,
       users.created_at, providers.name AS provider_name
FROM users
LEFT JOIN providers ON providers.owner_user_id = users.id
WHERE users.id = ANY(@ids::uuid[])
ORDER BY users.created_at DESC, users.id DESC;

-- name: AdminSearchUsers :many
-- Each branch has its own limit, so that a common text walks users_newest and a rare one uses a trigram index.
(
    SELECT users.id, users.created_at FROM users
    WHERE (' ' || users.full_name || ' ' || users.email || ' ' || coalesce(users.phone, '')) ILIKE @pattern::text
      AND users.status <> 'deleted'
      AND (NOT @has_cursor::boolean OR (users.created_at, users.id) < (@after_time::timestamptz, @after_id::uuid))
    ORDER BY users.created_at DESC, users.id DESC
    LIMIT @row_limit::integer
) UNION (
    SELECT owners.id, owners.created_at FROM providers
    JOIN users AS owners ON owners.id = providers.owner_user_id
    WHERE (' ' || providers.name || ' ' || providers.phone) ILIKE @pattern::text
      AND owners.status <> 'deleted' AND owners.role <> 'client'
      AND (NOT @has_cursor::boolean OR (owners.created_at, owners.id) < (@after_time::timestamptz, @after_id::uuid))
    ORDER BY owners.created_at DESC, owners.id DESC
    LIMIT @row_limit::integer
)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: AdminSaveFareSettings :execrows
UPDATE fare_settings SET base_fare = @base_fare, per_km_rate = @per_km_rate
WHERE base_fare <> @base_fare OR per_km_rate <> @per_km_rate;

-- name: InsertAuditEntry :exec
INSERT INTO audit_entries (action, admin_id, subject_user_id, reason, base_fare, per_km_rate, created_at)
VALUES (@action, @admin_id, @subject_user_id, @reason, @base_fare, @per_km_rate, @created_at);

-- name: ListAuditEntries :many
SELECT audit_entries.*, admins.full_name AS admin_name,
       subjects.full_name AS subject_name, providers.name AS provider_name
FROM audit_entries
JOIN users AS admins ON admins.id = audit_entries.admin_id
LEFT JOIN users AS subjects ON subjects.id = audit_entries.subject_user_id
LEFT JOIN providers ON providers.owner_user_id = subjects.id AND subjects.role = 'provider'
WHERE audit_entries.sequence_number < @before_sequence_number
ORDER BY audit_entries.sequence_number DESC
LIMIT @row_limit::integer;
