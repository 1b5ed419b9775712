-- name: ListSearchCompletions :many
-- Returns one row per query word, in order: the vocabulary words that start with it.
SELECT ARRAY(
    SELECT word FROM search_vocabulary
    WHERE word >= input.query_word AND word < input.query_word || @max_character::text
    ORDER BY word LIMIT @word_limit::integer
)::text[]
FROM (SELECT unnest(@words::text[]) AS query_word) AS input;

-- name: ListSearchSimilarWords :many
-- Returns one row per query word, in order: the vocabulary words within its max_edit_count. Candidates share
-- trigrams or all consonants with it, since transliterations differ in their vowels (Menelik, Minilik).
SELECT ARRAY(
    SELECT word FROM search_vocabulary
    WHERE input.max_edit_count > 0 AND NOT starts_with(word, input.query_word)
        AND (word % input.query_word OR translate(word, 'aeiou', '') = translate(input.query_word, 'aeiou', ''))
        AND levenshtein(word, input.query_word) <= input.max_edit_count
    ORDER BY similarity(word, input.query_word) DESC, word LIMIT @word_limit::integer
)::text[]
FROM (SELECT unnest(@words::text[]) AS query_word, unnest(@max_edit_counts::integer[]) AS max_edit_count) AS input;

-- name: ListSearchItemNames :many
-- LIKE ALL cannot use the trigram index, so indexed_pattern repeats one of patterns.
SELECT id, normalized_name, normalized_generic_name FROM item_names
WHERE search_text LIKE @indexed_pattern::text AND search_text LIKE ALL (@patterns::text[]);

-- name: ListSearchAlternativeNameIDs :many
SELECT id FROM item_names
WHERE normalized_generic_name = ANY (@generic_names::text[]) AND search_text LIKE ALL (@patterns::text[]);

-- name: HasSearchListedItem :one
SELECT EXISTS (
    SELECT FROM catalog_items JOIN providers ON providers.id = catalog_items.provider_id
    WHERE name_id = ANY (@name_ids::bigint[]) AND active AND kind <> 'service'
        AND status = 'verified' AND category = @category
);

-- name: ListSearchSimilarItems :many
-- Returns one listed item for each dictionary name that has a word, or the start of one, within max_edit_count
-- of keyword. The fewest edits come first, then the names most like the whole text.
SELECT item.name, item.generic_name,
    (word_similarity(@text::text, candidate.normalized_generic_name) >= candidate.score)::boolean AS matches_generic_name
FROM (
    SELECT id, normalized_generic_name, closest_word.edit_count, word_similarity(@text::text, search_text) AS score,
        length(search_text) AS text_length
    FROM item_names CROSS JOIN LATERAL (
        SELECT min(least(
            levenshtein(@keyword::text, left(word, 255)), levenshtein(@keyword::text, left(word, length(@keyword::text)))
        )) AS edit_count
        FROM string_to_table(search_text, ' ') AS word
    ) AS closest_word
    WHERE @keyword::text <% search_text AND closest_word.edit_count <= @max_edit_count::integer
    ORDER BY closest_word.edit_count, score DESC, text_length, id
) AS candidate
CROSS JOIN LATERAL (
    SELECT catalog_items.name, catalog_items.generic_name
    FROM catalog_items JOIN providers ON providers.id = catalog_items.provider_id
    WHERE name_id = candidate.id AND active AND kind <> 'service' AND status = 'verified' AND category = @category
    LIMIT 1
) AS item
ORDER BY candidate.edit_count, candidate.score DESC, candidate.text_length, candidate.id
LIMIT 100;

-- name: GetSearchVerifiedProvider :one
SELECT id, name, category, specialties, description, city, address_text, lat, lng, phone, photo_upload_id,
    home_service, rating_avg, rating_count
FROM providers WHERE id = @id AND status = 'verified';
