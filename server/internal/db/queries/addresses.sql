-- name: ListAddresses :many
SELECT * FROM addresses WHERE user_id = @user_id ORDER BY created_at, id;

-- name: CountAddresses :one
SELECT count(*) FROM addresses WHERE user_id = @user_id;

-- name: InsertAddress :one
-- The no-op update makes a retry return the first row.
INSERT INTO addresses (id, user_id, label, text, lat, lng, area, is_approximate, created_at)
VALUES (@id, @user_id, @label, @text, @lat, @lng, @area, @is_approximate, @created_at)
ON CONFLICT (id) DO UPDATE SET label = addresses.label
RETURNING *;

-- name: UpdateAddress :one
UPDATE addresses
SET label = coalesce(sqlc.narg(label), label),
    text = coalesce(sqlc.narg(text), text),
    lat = coalesce(sqlc.narg(lat), lat),
    lng = coalesce(sqlc.narg(lng), lng),
    area = coalesce(sqlc.narg(area), area),
    is_approximate = coalesce(sqlc.narg(is_approximate), is_approximate)
WHERE id = @id AND user_id = @user_id
RETURNING *;

-- name: DeleteAddress :one
DELETE FROM addresses WHERE id = @id AND user_id = @user_id RETURNING id;
