CREATE TYPE booking_kind AS ENUM ('appointment', 'order', 'ambulance', 'tourism');
CREATE TYPE booking_state AS ENUM (
    'requested', 'accepted', 'rejected', 'in_progress', 'completed', 'cancelled', 'no_show'
);
CREATE TYPE fulfilment AS ENUM ('visit', 'pickup', 'delivery', 'home');
CREATE TYPE actor AS ENUM ('client', 'provider', 'driver', 'system');

-- There are 31^6 references. The sequence fails rather than repeat one.
CREATE SEQUENCE booking_numbers MAXVALUE 887503680;

-- A client gives the reference to collect an order, so one reference must reveal neither the next nor the number of
-- bookings. With another secret, new references could repeat old ones.
CREATE TABLE booking_reference_key (secret uuid NOT NULL);
INSERT INTO booking_reference_key VALUES (gen_random_uuid());

-- Permutes booking_number with a Feistel network, so distinct numbers get distinct references, and writes the result
-- as six base-31 digits. The digits leave out 0, O, 1, I and L, which are misread.
CREATE FUNCTION format_booking_reference(booking_number bigint) RETURNS text LANGUAGE plpgsql STABLE AS $$
DECLARE
    half_range CONSTANT integer := 31 * 31 * 31;
    hash_key CONSTANT text := (SELECT secret FROM booking_reference_key);
    permuted integer := booking_number;
    round_hash integer;
    reference text := 'W-';
BEGIN
    FOR round_index IN 1..8 LOOP
        round_hash := ('x' || md5(concat_ws(' ', hash_key, round_index, permuted % half_range)))::bit(28)::integer;
        permuted := (permuted % half_range) * half_range + (permuted / half_range + round_hash) % half_range;
    END LOOP;
    FOR digit_index IN 1..6 LOOP
        reference := reference || substr('23456789ABCDEFGHJKMNPQRSTUVWXYZ', permuted % 31 + 1, 1);
        permuted := permuted / 31;
    END LOOP;
    RETURN reference;
END
$$;

-- patient_id, address_id, schedule_id and service_id have no foreign key: the booking holds snapshots and
-- outlives those records.
CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    reference text NOT NULL DEFAULT format_booking_reference(nextval('booking_numbers')),
    client_id uuid NOT NULL REFERENCES users,
    provider_id uuid REFERENCES providers,
    kind booking_kind NOT NULL,
    state booking_state NOT NULL,
    fulfilment fulfilment NOT NULL,
    patient_id uuid,
    patient jsonb,
    address_id uuid,
    address jsonb,
    notes text NOT NULL DEFAULT '',
    attachment_ids uuid[] NOT NULL DEFAULT '{}',
    reject_reason text,
    total numeric(12, 2) NOT NULL,
    expires_at timestamptz, -- applies while state is requested
    is_removed_by_client boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,

    -- Appointments
    schedule_id uuid,
    schedule_name text,
    service_id uuid,
    service_name text,
    slot_start timestamptz,
    slot_end timestamptz,
    has_earlier_slot_alert boolean NOT NULL DEFAULT false,

    -- Delivery orders
    delivery_fare numeric(12, 2),
    distance_km double precision,

    -- Ambulance requests
    ambulance jsonb,
    is_provider_fixed boolean NOT NULL DEFAULT true, -- false when the accepting driver decides provider_id

    -- Tourism requests, with the latest quote
    tourism jsonb,

    CONSTRAINT bookings_slot_free EXCLUDE USING gist (schedule_id WITH =, tstzrange(slot_start, slot_end) WITH &&)
        WHERE (slot_start IS NOT NULL AND state NOT IN ('rejected', 'cancelled'))
);
CREATE INDEX bookings_client ON bookings (client_id, state);
CREATE INDEX bookings_provider ON bookings (provider_id, state);
CREATE INDEX bookings_client_history ON bookings (client_id, updated_at, id);
CREATE INDEX bookings_provider_history ON bookings (provider_id, updated_at, id);
CREATE INDEX bookings_provider_upcoming ON bookings (provider_id, coalesce(slot_start, created_at), id)
    WHERE state IN ('requested', 'accepted');
CREATE INDEX bookings_provider_slots ON bookings (provider_id, slot_start) WHERE slot_start IS NOT NULL;
CREATE INDEX bookings_expiry ON bookings (expires_at) WHERE state = 'requested';
CREATE INDEX bookings_busy_slots ON bookings (schedule_id, slot_end) INCLUDE (slot_start)
    WHERE slot_start IS NOT NULL AND state NOT IN ('rejected', 'cancelled');
CREATE INDEX bookings_attachments ON bookings USING gin (attachment_ids) WHERE attachment_ids <> '{}';

CREATE TABLE booking_events (
    id bigint GENERATED ALWAYS AS IDENTITY,
    booking_id uuid NOT NULL REFERENCES bookings,
    state booking_state NOT NULL,
    actor actor NOT NULL,
    reason_code text,
    reason text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (booking_id, id)
);

CREATE TABLE order_lines (
    booking_id uuid NOT NULL REFERENCES bookings,
    line_index integer NOT NULL,
    item_id uuid NOT NULL,
    name text NOT NULL,
    unit text NOT NULL,
    qty integer NOT NULL CHECK (qty > 0),
    unit_price numeric(12, 2) NOT NULL,
    prescription_only boolean NOT NULL,
    deducted_qty integer NOT NULL DEFAULT 0, -- what a cancellation returns to stock
    PRIMARY KEY (booking_id, line_index)
);

CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    booking_id uuid NOT NULL CONSTRAINT reviews_one_per_booking UNIQUE REFERENCES bookings,
    client_id uuid NOT NULL REFERENCES users,
    provider_id uuid NOT NULL REFERENCES providers,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX reviews_provider ON reviews (provider_id, created_at, id) INCLUDE (stars);
CREATE INDEX reviews_client ON reviews (client_id, created_at, id);
