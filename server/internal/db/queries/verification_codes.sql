-- name: ReplaceVerificationCode :execrows
-- No row changes while the previous code is newer than resend_cutoff.
INSERT INTO verification_codes (key_hash, code_hash, user_id, email, sent_at)
VALUES (@key_hash, @code_hash, @user_id, @email, @sent_at)
ON CONFLICT (key_hash) DO UPDATE
SET code_hash = excluded.code_hash, user_id = excluded.user_id, email = excluded.email,
    sent_at = excluded.sent_at, wrong_attempt_count = 0
WHERE verification_codes.sent_at <= @resend_cutoff;

-- name: LockVerificationCode :one
SELECT * FROM verification_codes WHERE key_hash = @key_hash FOR UPDATE;

-- name: RecordWrongVerificationCode :exec
UPDATE verification_codes SET wrong_attempt_count = wrong_attempt_count + 1 WHERE key_hash = @key_hash;

-- name: DeleteVerificationCode :exec
DELETE FROM verification_codes WHERE key_hash = @key_hash;

-- name: DeleteUserVerificationCodes :exec
DELETE FROM verification_codes WHERE user_id = @user_id::uuid;
