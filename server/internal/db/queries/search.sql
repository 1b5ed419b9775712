-- name: ListSearchCompletions :many
-- Returns one row per query word, in order: the first vocabulary words that start with it, and the uses of all of them.
SELECT coalesce(matches.words[1:sqlc.arg(word_limit)::integer], '{}')::text[] AS operands, matches.provider_count::integer AS provider_count
FROM (SELECT unnest(@words::text[]) AS query_word) AS input
CROSS JOIN LATERAL (
    SELECT array_agg(word) AS words, coalesce(sum(provider_count), 0) AS provider_count FROM search_vocabulary
    WHERE word >= input.query_word AND word < input.query_word || @max_character::text
) AS matches;

-- name: ListSearchSimilarWords :many
-- Returns one row per query word, in order: the vocabulary words within its max_edit_count. Candidates share
-- trigrams or all consonants with it, since transliterations differ in their vowels (Menelik, Minilik).
SELECT coalesce(matches.words, '{}')::text[] AS operands, matches.provider_count::integer AS provider_count
FROM (SELECT unnest(@words::text[]) AS query_word, unnest(@max_edit_counts::integer[]) AS max_edit_count) AS input
CROSS JOIN LATERAL (
    SELECT array_agg(word) AS words, coalesce(sum(provider_count), 0) AS provider_count FROM (
        SELECT word, provider_count FROM search_vocabulary
        WHERE input.max_edit_count > 0 AND NOT starts_with(word, input.query_word)
            AND (word % input.query_word OR translate(word, 'aeiou', '') = translate(input.query_word, 'aeiou', ''))
            AND levenshtein(word, input.query_word) <= input.max_edit_count
        ORDER BY similarity(word, input.query_word) DESC, word LIMIT @word_limit::integer
    ) AS closest
) AS matches;

-- name: MatchSearchItemNames :one
-- direct_ids match all patterns. alternative_ids match strength_patterns and share their generic name with a brand:
-- a direct match whose name, and no word of whose generic name, starts with one of brand_prefixes.
-- The patterns cannot use an index, so indexed_word repeats one of their words as a tsquery.
WITH direct_matches AS (
    SELECT id, normalized_name, normalized_generic_name FROM item_names
    WHERE array_to_tsvector(array_remove(string_to_array(search_text, ' '), '')) @@ (sqlc.arg(indexed_word)::text)::tsquery
        AND search_text LIKE ALL (@patterns::text[])
)
SELECT ARRAY(SELECT id FROM direct_matches)::bigint[] AS direct_ids, ARRAY(
    SELECT id FROM item_names
    WHERE normalized_generic_name = ANY (ARRAY(
        SELECT brand.normalized_generic_name
        FROM direct_matches AS brand, (SELECT unnest(@brand_prefixes::text[]) AS prefix) AS input
        WHERE starts_with(brand.normalized_name, input.prefix) AND brand.normalized_generic_name <> ''
            AND strpos(' ' || brand.normalized_generic_name, ' ' || input.prefix) = 0
    )) AND search_text LIKE ALL (@strength_patterns::text[]) AND NOT search_text LIKE ALL (@patterns::text[])
)::bigint[] AS alternative_ids;

-- name: HasSearchListedItem :one
SELECT EXISTS (
    SELECT FROM catalog_items JOIN providers ON providers.id = catalog_items.provider_id
    WHERE name_id = ANY (@name_ids::bigint[]) AND seller_category = @category AND active AND kind <> 'service'
        AND status = 'verified'
);

-- name: ListSearchSimilarItems :many
-- Returns one listed item for each dictionary name that has a word, or the start of one, within max_edit_count
-- of keyword. A start has at least five letters, since four resemble too many words (Tana, Panadol).
-- The fewest edits come first, then the names most like the whole text.
SELECT item.name, item.generic_name,
    (word_similarity(@text::text, candidate.normalized_generic_name) >= candidate.score)::boolean AS matches_generic_name
FROM (
    SELECT id, normalized_generic_name, closest_word.edit_count, word_similarity(@text::text, search_text) AS score,
        length(search_text) AS text_length
    FROM item_names CROSS JOIN LATERAL (
        SELECT min(least(
            levenshtein(@keyword::text, left(word, 255)),
            levenshtein(@keyword::text, left(word, greatest(length(@keyword::text), 5)))
        )) AS edit_count
        FROM string_to_table(search_text, ' ') AS word
    ) AS closest_word
    WHERE @keyword::text <% search_text AND closest_word.edit_count <= @max_edit_count::integer
    ORDER BY closest_word.edit_count, score DESC, text_length, id
) AS candidate
CROSS JOIN LATERAL (
    SELECT catalog_items.name, catalog_items.generic_name
    FROM catalog_items JOIN providers ON providers.id = catalog_items.provider_id
    WHERE name_id = candidate.id AND seller_category = @category AND active AND kind <> 'service' AND status = 'verified'
    LIMIT 1
) AS item
ORDER BY candidate.edit_count, candidate.score DESC, candidate.text_length, candidate.id
LIMIT 100;

-- name: GetSearchVerifiedProvider :one
SELECT id, name, category, specialties, description, city, address_text, lat, lng, phone, photo_upload_id,
    home_service, rating_avg, rating_count
FROM providers WHERE id = @id AND status = 'verified';
