-- name: ListFamilyMembers :many
SELECT * FROM family_members WHERE user_id = @user_id ORDER BY created_at, id;

-- name: CountFamilyMembers :one
SELECT count(*) FROM family_members WHERE user_id = @user_id;

-- name: InsertFamilyMember :one
-- The no-op update makes a retry return the first row.
INSERT INTO family_members (id, user_id, name, birth_date, sex, created_at)
VALUES (@id, @user_id, @name, @birth_date, @sex, @created_at)
ON CONFLICT (id) DO UPDATE SET name = family_members.name
RETURNING *;

-- name: UpdateFamilyMember :one
UPDATE family_members
SET name = coalesce(sqlc.narg(name), name),
    birth_date = coalesce(sqlc.narg(birth_date), birth_date),
    sex = coalesce(sqlc.narg(sex), sex)
WHERE id = @id AND user_id = @user_id
RETURNING *;

-- name: DeleteFamilyMember :one
DELETE FROM family_members WHERE id = @id AND user_id = @user_id RETURNING id;
