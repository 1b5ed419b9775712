-- name: CreateBlockedTime :one
-- The no-op update makes a retry return the row of the first attempt.
INSERT INTO blocked_times (id, schedule_id, starts_at, ends_at, reason)
VALUES (@id, @schedule_id, @starts_at, @ends_at, @reason)
ON CONFLICT (id) DO UPDATE SET reason = blocked_times.reason
RETURNING *;

-- name: ListBlockedTimes :many
SELECT blocked_times.* FROM blocked_times
JOIN schedules ON schedules.id = blocked_times.schedule_id
WHERE schedules.provider_id = @provider_id AND ends_at > @ends_after
ORDER BY starts_at, blocked_times.id;

-- name: DeleteBlockedTime :one
DELETE FROM blocked_times USING schedules
WHERE blocked_times.id = @id AND schedules.id = blocked_times.schedule_id AND schedules.provider_id = @provider_id
RETURNING blocked_times.*;
