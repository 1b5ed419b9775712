-- name: IsRecordPatientOwned :one
SELECT EXISTS (SELECT FROM family_members WHERE id = @id AND user_id = @user_id);

-- name: ListPatientRecords :many
-- A booking can give both a visit and a prescription, so the prescription's id is derived from the booking's.
-- type_rank orders simultaneous records as care does: prescription, visit, result.
WITH patient_bookings AS (
    SELECT bookings.id, bookings.provider_id, bookings.kind, bookings.state, bookings.attachment_ids, bookings.created_at,
           bookings.is_removed_by_client,
           coalesce(bookings.slot_start, bookings.updated_at)::timestamptz AS visited_at,
           coalesce(bookings.service_name, bookings.tourism ->> 'treatment', '')::text AS title
    FROM bookings
    WHERE bookings.client_id = @client_id AND bookings.patient_id IS NOT DISTINCT FROM sqlc.narg(patient_id)::uuid
      AND bookings.provider_id IS NOT NULL
), records AS (
    SELECT id, 'visit'::text AS type, 2::smallint AS type_rank, id AS booking_id, '{}'::uuid[] AS attachment_ids, visited_at AS occurred_at
    FROM patient_bookings WHERE state = 'completed' AND kind IN ('appointment', 'tourism') AND NOT is_removed_by_client
    UNION ALL
    SELECT md5(id::text)::uuid, 'prescription', 1::smallint, id, attachment_ids, created_at
    FROM patient_bookings WHERE attachment_ids <> '{}'
    UNION ALL
    SELECT messages.id, 'result', 3::smallint, messages.booking_id, messages.attachment_ids, messages.created_at
    FROM patient_bookings JOIN messages ON messages.booking_id = patient_bookings.id
    WHERE messages.sender = 'provider' AND cardinality(messages.attachment_ids) > 0
)
SELECT page.id, page.type, page.type_rank, page.booking_id, page.attachment_ids, page.occurred_at,
       patient_bookings.title, providers.name AS provider_name, providers.category
FROM (
    SELECT * FROM records
    WHERE sqlc.narg(before_occurred_at)::timestamptz IS NULL
       OR (records.occurred_at, records.type_rank, records.id)
          < (sqlc.narg(before_occurred_at)::timestamptz, @before_type_rank::smallint, @before_id::uuid)
    ORDER BY records.occurred_at DESC, records.type_rank DESC, records.id DESC
    LIMIT @row_limit::int
) AS page
JOIN patient_bookings ON patient_bookings.id = page.booking_id
JOIN providers ON providers.id = patient_bookings.provider_id
ORDER BY page.occurred_at DESC, page.type_rank DESC, page.id DESC;
