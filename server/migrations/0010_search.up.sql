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
CREATE INDEX providers_by_city_and_category ON providers (city_key, category, sort_name, id) WHERE status = 'verified';

-- Every word of providers.search_words. Prefixes and typos are resolved here, once per word and not per provider.
CREATE TABLE search_vocabulary (
    word text COLLATE "C" PRIMARY KEY,
    provider_count integer NOT NULL
);
CREATE INDEX search_vocabulary_unused ON search_vocabulary (word) WHERE provider_count = 0;
CREATE INDEX search_vocabulary_trigrams ON search_vocabulary USING gin (word gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX search_vocabulary_consonants ON search_vocabulary (translate(word, 'aeiou', ''));

-- Spaces surround every word, so that a LIKE pattern can anchor at the start or the end of one.
ALTER TABLE item_names ADD COLUMN search_text text NOT NULL
    GENERATED ALWAYS AS (' ' || normalized_name || ' ' || normalized_generic_name || ' ') STORED;
CREATE INDEX item_names_trigrams ON item_names USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 64);
CREATE INDEX item_names_words ON item_names USING gin (array_to_tsvector(array_remove(string_to_array(search_text, ' '), '')))
    WITH (gin_pending_list_limit = 64);
CREATE INDEX item_names_generic_name ON item_names (normalized_generic_name);

-- Each item has a copy of its seller's category, city and location, so that an index alone finds the offers in an area.
-- The two triggers cannot race, because an insert holds the lock of the provider's row (LockCatalog).
ALTER TABLE catalog_items
    ADD COLUMN seller_category category NOT NULL,
    ADD COLUMN seller_city_key text COLLATE "C" NOT NULL,
    ADD COLUMN seller_lat double precision NOT NULL,
    ADD COLUMN seller_location cube NOT NULL;

CREATE FUNCTION copy_seller_to_new_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT category, city_key, lat, location
    INTO NEW.seller_category, NEW.seller_city_key, NEW.seller_lat, NEW.seller_location
    FROM providers WHERE id = NEW.provider_id;
    RETURN NEW;
END $$;
CREATE TRIGGER copy_seller BEFORE INSERT ON catalog_items FOR EACH ROW EXECUTE FUNCTION copy_seller_to_new_item();

CREATE FUNCTION copy_seller_to_catalog() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE catalog_items
    SET seller_category = NEW.category, seller_city_key = NEW.city_key, seller_lat = NEW.lat, seller_location = NEW.location
    WHERE provider_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER copy_seller AFTER UPDATE ON providers FOR EACH ROW
WHEN ((OLD.category, OLD.city_key, OLD.lat, OLD.lng) <> (NEW.category, NEW.city_key, NEW.lat, NEW.lng))
EXECUTE FUNCTION copy_seller_to_catalog();

CREATE INDEX catalog_items_by_name ON catalog_items (name_id, seller_category);
CREATE INDEX catalog_items_by_latitude ON catalog_items (name_id, seller_category, seller_lat)
    INCLUDE (provider_id, id, price, seller_location)
    WHERE active AND kind <> 'service' AND (stock IS NULL OR stock > 0);
CREATE INDEX catalog_items_by_city ON catalog_items (name_id, seller_category, seller_city_key)
    INCLUDE (provider_id, id, price)
    WHERE active AND kind <> 'service' AND (stock IS NULL OR stock > 0);
CREATE INDEX catalog_items_by_price ON catalog_items (seller_category, price)
    INCLUDE (provider_id, id, name_id, seller_location, seller_city_key)
    WHERE active AND kind <> 'service' AND (stock IS NULL OR stock > 0);
CREATE INDEX catalog_items_by_seller ON catalog_items (provider_id) INCLUDE (name_id, price, id)
    WHERE active AND kind <> 'service' AND (stock IS NULL OR stock > 0);

CREATE TABLE favorites (
    user_id uuid NOT NULL REFERENCES users,
    provider_id uuid NOT NULL REFERENCES providers,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, provider_id)
);
