-- name: GetReviewedBooking :one
SELECT state, provider_id FROM bookings WHERE id = @booking_id AND client_id = @client_id;

-- name: LockReviewedProvider :one
SELECT name FROM providers WHERE id = @provider_id FOR NO KEY UPDATE;

-- name: InsertReview :exec
INSERT INTO reviews (id, booking_id, client_id, provider_id, stars, text, created_at)
VALUES (@id, @booking_id, @client_id, @provider_id, @stars, @text, @created_at)
ON CONFLICT DO NOTHING;

-- name: GetReviewOfBooking :one
SELECT * FROM reviews WHERE id = @id AND booking_id = @booking_id;

-- name: UpdateReview :one
UPDATE reviews SET stars = @stars, text = coalesce(sqlc.narg(text), text) WHERE booking_id = @booking_id RETURNING *;

-- name: DeleteReview :one
DELETE FROM reviews WHERE booking_id = @booking_id RETURNING *;

-- name: LockProvidersReviewedByClient :many
SELECT id FROM providers
WHERE id IN (SELECT provider_id FROM reviews WHERE client_id = @client_id)
ORDER BY id FOR NO KEY UPDATE;

-- name: DeleteReviewsOfClient :exec
DELETE FROM reviews WHERE client_id = @client_id;

-- name: RecalculateRatings :exec
UPDATE providers
SET (rating_avg, rating_count) = (
    SELECT coalesce(round(avg(stars), 2), 0), count(*) FROM reviews WHERE reviews.provider_id = providers.id
)
WHERE providers.id = ANY(@provider_ids::uuid[]);

-- name: ListReviewsOfClient :many
SELECT sqlc.embed(reviews), providers.name AS provider_name
FROM reviews
JOIN providers ON providers.id = reviews.provider_id
WHERE reviews.client_id = @client_id
  AND (NOT @has_cursor::boolean OR (reviews.created_at, reviews.id) < (@after_time::timestamptz, @after_id::uuid))
ORDER BY reviews.created_at DESC, reviews.id DESC
LIMIT @row_limit::integer;

-- name: ListPublicReviews :many
-- When the cursor's review has been deleted, the page starts at the end of its month and so skips no review.
SELECT id, stars, text, created_at FROM reviews
WHERE reviews.provider_id = @provider_id
  AND (NOT @has_cursor::boolean OR (reviews.created_at, reviews.id) < (
      coalesce((SELECT previous.created_at FROM reviews AS previous WHERE previous.id = @after_id::uuid), @month_end::timestamptz),
      @after_id::uuid))
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: CountReviewsByStars :many
SELECT stars, count(*)::integer AS review_count FROM reviews WHERE provider_id = @provider_id GROUP BY stars;
