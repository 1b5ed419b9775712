-- name: LockBookingClient :one
SELECT full_name, status FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: LockBookableProvider :one
SELECT id, owner_user_id, category, name, phone, lat, lng, city, address_text, home_service
FROM providers
WHERE id = @id AND status = 'verified'
FOR NO KEY UPDATE;

-- name: GetBookingPatient :one
SELECT name, birth_date, sex FROM family_members WHERE id = @id AND user_id = @user_id;

-- name: GetBookingAddress :one
SELECT text, lat, lng, area, is_approximate FROM addresses WHERE id = @id AND user_id = @user_id;

-- name: InsertBooking :one
-- Returns no row when the slot is taken.
INSERT INTO bookings (
    id, client_id, provider_id, kind, state, fulfilment, patient_id, patient, address_id, address,
    notes, attachment_ids, total, expires_at, created_at, updated_at,
    schedule_id, schedule_name, service_id, service_name, slot_start, slot_end,
    delivery_fare, distance_km, ambulance, is_provider_fixed, tourism
) VALUES (
    @id, @client_id, @provider_id, @kind, 'requested', @fulfilment, @patient_id, @patient, @address_id, @address,
    @notes, @attachment_ids, @total, @expires_at, @created_at, @created_at,
    @schedule_id, @schedule_name, @service_id, @service_name, @slot_start, @slot_end,
    @delivery_fare, @distance_km, @ambulance, @is_provider_fixed, @tourism
)
ON CONFLICT DO NOTHING
RETURNING *;

-- name: GetBooking :one
SELECT * FROM bookings WHERE id = @id;

-- name: LockProviderOfBooking :exec
-- Stock and slots change under the provider's row lock.
SELECT FROM providers
WHERE providers.id = (SELECT provider_id FROM bookings WHERE bookings.id = @booking_id AND kind IN ('appointment', 'order'))
FOR NO KEY UPDATE;

-- name: LockBooking :one
SELECT * FROM bookings WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateBooking :exec
UPDATE bookings
SET provider_id = @provider_id, state = @state, fulfilment = @fulfilment, address_id = @address_id, address = @address,
    notes = @notes, attachment_ids = @attachment_ids, reject_reason = @reject_reason, total = @total,
    expires_at = @expires_at, updated_at = @updated_at, slot_start = @slot_start, slot_end = @slot_end,
    has_earlier_slot_alert = @has_earlier_slot_alert, delivery_fare = @delivery_fare, distance_km = @distance_km,
    ambulance = @ambulance, tourism = @tourism
WHERE id = @id;

-- name: RemoveBookingForClient :exec
UPDATE bookings SET is_removed_by_client = true WHERE id = @id;

-- name: InsertBookingEvent :exec
INSERT INTO booking_events (booking_id, state, actor, reason_code, reason, created_at)
VALUES (@booking_id, @state, @actor, @reason_code, @reason, @created_at);

-- name: ListExpiredBookingIDs :many
SELECT id FROM bookings WHERE state = 'requested' AND expires_at <= @now::timestamptz ORDER BY expires_at;

-- name: ListOpenBookingIDs :many
-- The order makes concurrent callers lock providers in the same sequence.
SELECT bookings.id FROM bookings
WHERE state IN ('requested', 'accepted', 'in_progress')
  AND (client_id = @user_id OR provider_id = (SELECT providers.id FROM providers WHERE owner_user_id = @user_id))
ORDER BY provider_id, bookings.id;
