-- name: LockSearchIndexProvider :one
SELECT name, category, specialties, city FROM providers WHERE id = @id FOR NO KEY UPDATE;

-- name: ListSearchIndexServiceNames :many
SELECT name FROM catalog_items WHERE provider_id = @provider_id AND kind = 'service' AND active ORDER BY name;

-- name: UpdateSearchIndexProvider :exec
-- Words are counted in one order, so that concurrent refreshes do not deadlock.
WITH counted_words AS (
    INSERT INTO search_vocabulary (word, provider_count)
    SELECT word, sum(count_change) FROM (
        SELECT unnest(@words::text[]) AS word, 1 AS count_change
        UNION ALL
        SELECT unnest(tsvector_to_array(previous.search_words)), -1 FROM providers AS previous WHERE previous.id = @id
    ) AS changes
    GROUP BY word HAVING sum(count_change) <> 0 ORDER BY word
    ON CONFLICT (word) DO UPDATE SET provider_count = search_vocabulary.provider_count + excluded.provider_count
)
UPDATE providers SET
    search_words = array_to_tsvector(@words::text[]),
    sort_name = @sort_name,
    city_key = @city_key,
    min_service_price = (
        SELECT min(price) FROM catalog_items WHERE provider_id = providers.id AND kind = 'service' AND active
    )
WHERE providers.id = @id;

-- name: DeleteSearchIndexUnusedWords :exec
DELETE FROM search_vocabulary WHERE provider_count = 0;

-- name: InsertSearchIndexItemNames :exec
-- Names are inserted in one order, so that concurrent imports do not deadlock.
INSERT INTO item_names (normalized_name, normalized_generic_name)
SELECT DISTINCT unnest(@names::text[]), unnest(@generic_names::text[]) ORDER BY 1, 2
ON CONFLICT DO NOTHING;

-- name: ListSearchIndexItemNameIDs :many
SELECT item_names.id
FROM (
    SELECT unnest(@names::text[]) AS name, unnest(@generic_names::text[]) AS generic_name,
        generate_subscripts(@names::text[], 1) AS name_index
) AS input
JOIN item_names ON item_names.normalized_name = input.name AND item_names.normalized_generic_name = input.generic_name
ORDER BY input.name_index;
