CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Package searchindex writes every column here except location.
ALTER TABLE providers
    ADD COLUMN location cube GENERATED ALWAYS AS (earth_point(lat, lng)) STORED,
    ADD COLUMN search_words tsvector NOT NULL DEFAULT '',
    ADD COLUMN sort_name text COLLATE "C" NOT NULL DEFAULT '',
    ADD COLUMN city_key text COLLATE "C" NOT NULL DEFAULT '',
    ADD COLUMN min_service_price numeric(12, 2);

CREATE INDEX providers_nearest ON providers USING gist (location, category, home_service) WHERE status = 'verified';
CREATE INDEX providers_search_words ON providers USING gin (search_words, category) WITH (fastupdate = off)
    WHERE status = 'verified';
CREATE INDEX providers_by_name ON providers (sort_name, id) WHERE status = 'verified';
CREATE INDEX providers_by_city ON providers (city_key, sort_name, id) WHERE status = 'verified';
CREATE INDEX providers_by_category ON providers (category, sort_name, id) WHERE status = 'verified';
CREATE INDEX providers_by_latitude ON providers (category, lat) INCLUDE (id, location, home_service)
    WHERE status = 'verified';
CREATE INDEX providers_by_city_and_category ON providers (city_key, category, sort_name, id) WHERE status = 'verified';

-- Every word of providers.search_words. Prefixes and typos are resolved here, once per word and not per provider.
CREATE TABLE search_vocabulary (
    word text COLLATE "C" PRIMARY KEY
);
CREATE INDEX search_vocabulary_trigrams ON search_vocabulary USING gin (word gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX search_vocabulary_consonants ON search_vocabulary (translate(word, 'aeiou', ''));

-- Spaces surround every word, so that a LIKE pattern can anchor at the start or the end of one.
ALTER TABLE item_names ADD COLUMN search_text text NOT NULL
    GENERATED ALWAYS AS (' ' || normalized_name || ' ' || normalized_generic_name || ' ') STORED;
CREATE INDEX item_names_trigrams ON item_names USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 64);
CREATE INDEX item_names_generic_name ON item_names (normalized_generic_name);
CREATE INDEX catalog_items_cheapest ON catalog_items (name_id, price) INCLUDE (provider_id, id)
    WHERE active AND kind <> 'service' AND (stock IS NULL OR stock > 0);
CREATE INDEX catalog_items_by_seller ON catalog_items (provider_id) INCLUDE (name_id, price, id)
    WHERE active AND kind <> 'service' AND (stock IS NULL OR stock > 0);

CREATE TABLE favorites (
    user_id uuid NOT NULL REFERENCES users,
    provider_id uuid NOT NULL REFERENCES providers,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, provider_id)
);
