-- name: LockActiveAdmins :many
SELECT id FROM users WHERE role = 'admin' AND status = 'active' ORDER BY id FOR NO KEY UPDATE;

-- name: LockAccount :one
-- FOR UPDATE also waits for the transactions that are inserting a row that refers to the account.
SELECT users.status, users.phone, providers.id AS provider_id, drivers.id AS driver_id
FROM users
LEFT JOIN providers ON providers.owner_user_id = users.id
LEFT JOIN drivers ON drivers.user_id = users.id
WHERE users.id = @user_id AND users.status <> 'deleted'
FOR UPDATE OF users;

-- name: LockAccountProvider :exec
SELECT id FROM providers WHERE owner_user_id = @user_id FOR UPDATE;

-- name: SetAccountStatus :exec
UPDATE users SET status = @status, status_reason = @reason WHERE id = @user_id;

-- name: ReplaceAccountProviderStatus :exec
UPDATE providers SET status = @new_status WHERE owner_user_id = @user_id AND status = @old_status;

-- name: ReplaceAccountDriverStatus :exec
UPDATE drivers SET status = @new_status WHERE user_id = @user_id AND status = @old_status;

-- name: ReleaseAccountPhone :execrows
UPDATE users SET phone = NULL WHERE id = @user_id AND phone IS NOT NULL;
