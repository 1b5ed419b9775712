-- name: GetAppointmentProviderCategory :one
SELECT category FROM providers WHERE id = @id AND status = 'verified';

-- name: GetAppointmentService :one
SELECT name, price FROM catalog_items WHERE id = @id AND provider_id = @provider_id AND kind = 'service' AND active;

-- name: CountUnansweredAppointments :one
SELECT count(*) FROM bookings
WHERE client_id = @client_id AND state = 'requested' AND provider_id = @provider_id::uuid AND expires_at > @now::timestamptz;

-- name: ListAppointmentAlerts :many
-- Lists the upcoming appointments that end after ends_after and whose clients asked for an earlier slot.
SELECT bookings.id, client_id, state, slot_start, expires_at, providers.name AS provider_name
FROM bookings
JOIN providers ON providers.id = bookings.provider_id AND providers.status = 'verified'
WHERE schedule_id = @schedule_id::uuid AND slot_end > @ends_after::timestamptz
  AND slot_start IS NOT NULL AND state IN ('requested', 'accepted') AND has_earlier_slot_alert;
