-- name: InsertProvider :one
INSERT INTO providers (
    id, owner_user_id, category, name, license_no, license_upload_id, photo_upload_id, lat, lng, city,
    address_text, phone, home_service, description, specialties, status, submitted_at
) VALUES (
    @id, @owner_user_id, @category, @name, @license_no, @license_upload_id, @photo_upload_id, @lat, @lng, @city,
    @address_text, @phone, @home_service, @description, coalesce(@specialties::text[], '{}'), @status, @submitted_at
)
RETURNING *;

-- name: GetProviderByOwner :one
SELECT * FROM providers WHERE owner_user_id = @owner_user_id;

-- name: LockProviderByOwner :one
SELECT * FROM providers WHERE owner_user_id = @owner_user_id FOR NO KEY UPDATE;

-- name: UpdateProviderProfile :one
UPDATE providers
SET category = @category, name = @name, license_no = @license_no, license_upload_id = @license_upload_id,
    photo_upload_id = @photo_upload_id, lat = @lat, lng = @lng, city = @city, address_text = @address_text,
    phone = @phone, home_service = @home_service, description = @description, specialties = @specialties
WHERE id = @id
RETURNING *;

-- name: ResubmitProvider :one
UPDATE providers SET status = 'pending', status_reason = NULL, submitted_at = @submitted_at WHERE id = @id
RETURNING *;
