-- name: GetReportSubjectUserID :one
SELECT owner_user_id AS user_id FROM providers WHERE providers.id = sqlc.narg(provider_id)
UNION ALL
SELECT drivers.user_id FROM drivers WHERE drivers.id = sqlc.narg(driver_id);

-- name: InsertReport :execrows
INSERT INTO reports (id, reporter_id, subject_user_id, provider_id, driver_id, reason, created_at)
VALUES (@id, @reporter_id, @subject_user_id, @provider_id, @driver_id, @reason, @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: CountOpenReportsOfReporter :one
SELECT count(*)::integer FROM reports WHERE reporter_id = @reporter_id AND status = 'open';

-- name: GetReport :one
SELECT * FROM named_reports WHERE id = @id;

-- name: UpdateReportReason :one
UPDATE reports SET reason = @reason, status = CASE WHEN reason = @reason THEN status ELSE 'open' END
WHERE id = @id AND reporter_id = @reporter_id
RETURNING id;

-- name: SetReportStatus :execrows
UPDATE reports SET status = @status WHERE id = @id AND status <> @status;

-- name: DeleteReport :one
DELETE FROM reports WHERE id = @id AND reporter_id = @reporter_id RETURNING id;

-- name: ListReportsOfReporter :many
SELECT * FROM named_reports
WHERE reporter_id = @reporter_id
  AND (NOT @has_cursor::boolean OR (created_at, id) < (@after_time::timestamptz, @after_id::uuid))
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListReportsByStatus :many
SELECT * FROM named_reports
WHERE status = @status
  AND (NOT @has_cursor::boolean OR (created_at, id) < (@after_time::timestamptz, @after_id::uuid))
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;
