-- name: EraseClientBookings :exec
WITH erased_bookings AS (
    UPDATE bookings
    SET patient_id = NULL, patient = NULL, address_id = NULL, address = NULL, notes = '', attachment_ids = '{}',
        reject_reason = NULL, ambulance = NULL, tourism = NULL
    WHERE client_id = @client_id
    RETURNING bookings.id
)
UPDATE booking_events SET reason = NULL
WHERE booking_id IN (SELECT erased_bookings.id FROM erased_bookings) AND reason IS NOT NULL;

-- name: EraseClientMessages :exec
-- The results that providers sent belong to them, so the purge deletes those that nothing else refers to.
WITH deleted_messages AS (
    DELETE FROM messages
    WHERE booking_id IN (SELECT bookings.id FROM bookings WHERE client_id = @client_id)
    RETURNING messages.attachment_ids
)
UPDATE uploads SET purge_at = @now WHERE uploads.id IN (SELECT unnest(attachment_ids) FROM deleted_messages);

-- name: EraseFavorites :exec
DELETE FROM favorites WHERE user_id = @user_id;

-- name: EraseModerationRecords :exec
WITH deleted_reports AS (DELETE FROM reports WHERE reporter_id = @user_id::uuid)
UPDATE audit_entries SET reason = NULL WHERE audit_entries.subject_user_id = @user_id::uuid;

-- name: EraseProvider :exec
-- A business keeps its name, which its patients' records need.
WITH deleted_items AS (DELETE FROM catalog_items WHERE catalog_items.provider_id = @provider_id),
     deleted_schedules AS (DELETE FROM schedules WHERE schedules.provider_id = @provider_id)
UPDATE providers
SET license_no = '', license_upload_id = NULL, photo_upload_id = NULL, lat = 0, lng = 0, address_text = '', phone = '',
    description = '', specialties = '{}', status = 'suspended', status_reason = NULL
WHERE providers.id = @provider_id;

-- name: EraseProviderName :exec
UPDATE providers SET name = '' WHERE providers.id = @provider_id;
