-- name: InsertFavorite :exec
INSERT INTO favorites (user_id, provider_id, created_at) VALUES (@user_id, @provider_id, @created_at)
ON CONFLICT DO NOTHING;

-- name: CountOtherFavorites :one
SELECT count(*) FROM favorites JOIN providers ON providers.id = favorites.provider_id
WHERE user_id = @user_id AND provider_id <> @provider_id AND status = 'verified';

-- name: DeleteFavorite :exec
DELETE FROM favorites WHERE user_id = @user_id AND provider_id = @provider_id;
