-- name: CreateSchedule :exec
INSERT INTO schedules (id, provider_id, name, is_default, instant_confirmation, created_at)
VALUES (@id, @provider_id, @name, @is_default, @instant_confirmation, @created_at)
ON CONFLICT DO NOTHING;

-- name: LockProviderSchedules :execrows
-- Serializes the changes to a provider's schedules, hours, blocked times and appointment slots.
SELECT 1 FROM providers WHERE id = @provider_id FOR NO KEY UPDATE;

-- name: ListWeeklySchedules :many
SELECT * FROM weekly_schedules WHERE provider_id = @provider_id ORDER BY is_default DESC, created_at, name;

-- name: ListScheduleHours :many
SELECT provider_id, hours FROM weekly_schedules WHERE provider_id = ANY(@provider_ids::uuid[]);

-- name: ListScheduleCalendars :many
-- booked and blocked hold the start and end of each range that can overlap a slot in the window.
SELECT sqlc.embed(weekly_schedules),
       ARRAY(
           SELECT ARRAY[slot_start, slot_end] FROM bookings
           WHERE schedule_id = weekly_schedules.id
             AND slot_end > @window_start::timestamptz AND slot_end < @latest_booking_end::timestamptz
             AND slot_start IS NOT NULL AND state NOT IN ('rejected', 'cancelled')
       )::timestamptz[] AS booked,
       ARRAY(
           SELECT ARRAY[starts_at, ends_at] FROM blocked_times
           WHERE schedule_id = weekly_schedules.id AND ends_at > @window_start::timestamptz
       )::timestamptz[] AS blocked
FROM weekly_schedules
WHERE weekly_schedules.provider_id = ANY(@provider_ids::uuid[])
  AND (sqlc.narg(schedule_id)::uuid IS NULL OR weekly_schedules.id = sqlc.narg(schedule_id));

-- name: UpdateSchedule :exec
UPDATE schedules
SET name = coalesce(sqlc.narg(name), name),
    instant_confirmation = coalesce(sqlc.narg(instant_confirmation), instant_confirmation)
WHERE id = @id AND provider_id = @provider_id;

-- name: DeleteUnusedSchedule :execrows
DELETE FROM schedules
WHERE schedules.id = @id AND NOT EXISTS (
    SELECT FROM bookings
    WHERE schedule_id = schedules.id AND slot_start IS NOT NULL AND state IN ('requested', 'accepted', 'in_progress')
);

-- name: DeleteScheduleHours :exec
DELETE FROM opening_hours WHERE schedule_id = @schedule_id;

-- name: CreateScheduleHours :exec
INSERT INTO opening_hours (schedule_id, provider_id, weekday, opens_minute, closes_minute, slot_minutes)
SELECT @schedule_id::uuid, @provider_id::uuid, unnest(@weekdays::integer[]), unnest(@opens_minutes::integer[]),
       unnest(@closes_minutes::integer[]), unnest(@slot_minutes::integer[]);

-- name: RefreshOpenMinutes :exec
UPDATE providers SET open_minutes = calculate_open_minutes(id) WHERE id = @provider_id;

-- name: ListScheduleAppointments :many
-- Lists the requested and accepted appointments that end after ends_after.
SELECT bookings.id, reference, slot_start::timestamptz AS slot_start, slot_end::timestamptz AS slot_end,
       coalesce(patient ->> 'name', users.full_name)::text AS patient_name
FROM bookings
JOIN users ON users.id = bookings.client_id
WHERE schedule_id = @schedule_id::uuid AND slot_end > @ends_after::timestamptz
  AND slot_start IS NOT NULL AND state IN ('requested', 'accepted')
ORDER BY bookings.slot_end;
