-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at)
VALUES (@id, @user_id, @refresh_token_hash, @expires_at);

-- name: RotateSession :one
UPDATE sessions
SET refresh_token_hash = @next_token_hash, rotated_at = @now::timestamptz, rotation_key = @rotation_key, expires_at = @expires_at
WHERE refresh_token_hash = @token_hash AND expires_at > @now
RETURNING *;

-- name: GetRotatedSession :one
SELECT * FROM sessions
WHERE refresh_token_hash = @next_token_hash AND expires_at > @now
  AND (rotated_at >= @grace_start::timestamptz OR rotation_key = @rotation_key);

-- name: DeleteSessionByToken :one
DELETE FROM sessions WHERE refresh_token_hash = ANY(@token_hashes::bytea[]) RETURNING id, user_id;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @except_session_id;
