-- name: InsertAccount :exec
INSERT INTO users (id, phone, email, full_name, password_hash, role, language, created_at)
VALUES (@id, @phone::text, @email, @full_name, @password_hash, @role, @language, @created_at);

-- name: GetAccount :one
SELECT * FROM users WHERE id = @id;

-- name: GetAccountByPhone :one
SELECT * FROM users WHERE phone = @phone::text;

-- name: LockAccountRow :one
SELECT * FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: GetAccountProfile :one
-- The role condition leaves out the one-vehicle provider of an independent ambulance driver.
SELECT sqlc.embed(users),
       providers.id AS provider_id, providers.name AS provider_name, providers.category AS provider_category,
       providers.status AS provider_status, providers.status_reason AS provider_status_reason,
       drivers.id AS driver_id, drivers.type AS driver_type,
       drivers.status AS driver_status, drivers.status_reason AS driver_status_reason
FROM users
LEFT JOIN providers ON providers.owner_user_id = users.id AND users.role = 'provider'
LEFT JOIN drivers ON drivers.user_id = users.id
WHERE users.id = @id;

-- name: UpdateAccount :exec
UPDATE users
SET full_name = coalesce(sqlc.narg(full_name), full_name),
    language = coalesce(sqlc.narg(language), language),
    email = coalesce(sqlc.narg(email), email),
    password_hash = coalesce(sqlc.narg(password_hash), password_hash)
WHERE id = @id AND status <> 'deleted';

-- name: EraseAccount :exec
WITH deleted_family_members AS (DELETE FROM family_members WHERE family_members.user_id = @id),
     deleted_addresses AS (DELETE FROM addresses WHERE addresses.user_id = @id),
     deleted_registrations AS (
         DELETE FROM registrations USING users AS erased WHERE erased.id = @id AND registrations.phone = erased.phone
     )
UPDATE users
SET status = 'deleted', status_reason = NULL, phone = NULL, email = '', full_name = '', password_hash = ''
WHERE users.id = @id;

-- name: InsertRegistration :exec
INSERT INTO registrations (id, phone, email, full_name, password_hash, role, language, expires_at)
VALUES (@id, @phone, @email, @full_name, @password_hash, @role, @language, @expires_at);

-- name: GetRegistration :one
SELECT * FROM registrations WHERE id = @id AND expires_at > @now;

-- name: DeleteRegistration :exec
DELETE FROM registrations WHERE id = @id;

-- name: DeleteExpiredAccountRows :exec
WITH deleted_registrations AS (DELETE FROM registrations WHERE registrations.expires_at <= @now),
     deleted_codes AS (DELETE FROM verification_codes WHERE sent_at <= @code_cutoff),
     deleted_counters AS (DELETE FROM attempt_counters WHERE attempt_counters.expires_at <= @now)
DELETE FROM sessions WHERE sessions.expires_at <= @now;
