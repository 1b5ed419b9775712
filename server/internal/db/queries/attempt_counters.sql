-- name: IncrementAttemptCounter :one
-- An expired counter starts a new window.
INSERT INTO attempt_counters AS counter (key_hash, attempt_count, expires_at)
VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE
SET attempt_count = CASE WHEN counter.expires_at <= @now::timestamptz THEN 1 ELSE counter.attempt_count + 1 END,
    expires_at = CASE WHEN counter.expires_at <= @now::timestamptz THEN excluded.expires_at ELSE counter.expires_at END
RETURNING attempt_count, expires_at;

-- name: DecrementAttemptCounter :exec
UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key_hash = @key_hash;

-- name: DeleteAttemptCounter :exec
DELETE FROM attempt_counters WHERE key_hash = @key_hash;
