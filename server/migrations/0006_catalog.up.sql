CREATE TYPE item_kind AS ENUM ('service', 'drug', 'product', 'oxygen');

-- The dictionary that item search matches, so that a name is scanned once however many providers stock it.
CREATE TABLE item_names (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    normalized_name text NOT NULL,
    normalized_generic_name text NOT NULL,
    UNIQUE (normalized_name, normalized_generic_name)
);

CREATE TABLE catalog_items (
    id uuid PRIMARY KEY,
    provider_id uuid NOT NULL REFERENCES providers,
    name_id bigint NOT NULL REFERENCES item_names,
    name text NOT NULL,
    generic_name text NOT NULL DEFAULT '',
    pack_size text NOT NULL DEFAULT '',
    kind item_kind NOT NULL,
    price numeric(12, 2) NOT NULL CHECK (price >= 0),
    unit text NOT NULL DEFAULT '',
    stock integer CONSTRAINT catalog_items_stock_not_negative CHECK (stock >= 0), -- null is untracked
    stock_updated_at timestamptz NOT NULL,
    prescription_only boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true
);
CREATE INDEX catalog_items_provider ON catalog_items (provider_id, lower(name), id);
