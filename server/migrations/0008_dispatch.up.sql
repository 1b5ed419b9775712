CREATE TYPE vehicle_type AS ENUM ('taxi', 'ambulance');
CREATE TYPE ride_purpose AS ENUM ('ambulance', 'delivery', 'outbound', 'return');
CREATE TYPE ride_state AS ENUM ('searching', 'assigned', 'arrived', 'picked_up', 'delivered', 'cancelled', 'failed');
CREATE TYPE ride_failure AS ENUM ('no_driver', 'expired', 'driver_reported', 'driver_unavailable');
CREATE TYPE fleet_link_status AS ENUM ('requested', 'confirmed');

CREATE TABLE fare_settings (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    base_fare numeric(12, 2) NOT NULL,
    per_km_rate numeric(12, 2) NOT NULL
);
INSERT INTO fare_settings (base_fare, per_km_rate) VALUES (50, 15);

CREATE TABLE drivers (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users,
    type vehicle_type NOT NULL,
    license_no text NOT NULL,
    license_upload_id uuid REFERENCES uploads ON DELETE SET NULL,
    vehicle_description text NOT NULL,
    plate_number text NOT NULL,
    city text NOT NULL,
    base_lat double precision NOT NULL,
    base_lng double precision NOT NULL,
    status verification_status NOT NULL,
    status_reason text,
    submitted_at timestamptz NOT NULL,

    fleet_provider_id uuid REFERENCES providers,
    fleet_user_id uuid, -- owner of fleet_provider_id, copied so that a position update joins no provider
    fleet_link_status fleet_link_status,
    -- The provider that the driver works for: the confirmed fleet, or an independent ambulance's own provider.
    operator_id uuid REFERENCES providers,
    -- The ride that has claimed the driver, from its offer to its end.
    current_ride_id uuid,

    CONSTRAINT drivers_fleet_link_complete CHECK (num_nulls(fleet_provider_id, fleet_user_id, fleet_link_status) IN (0, 3))
);
CREATE INDEX drivers_status ON drivers (status, submitted_at, id);
CREATE INDEX drivers_license_upload ON drivers (license_upload_id);
CREATE INDEX drivers_fleet ON drivers (fleet_provider_id) WHERE fleet_provider_id IS NOT NULL;
CREATE INDEX drivers_operator ON drivers (operator_id) WHERE operator_id IS NOT NULL;
CREATE UNIQUE INDEX drivers_one_per_ride ON drivers (current_ride_id) WHERE current_ride_id IS NOT NULL;

-- A band is 0.2 degrees (22 km) high, so three bands cover the 20 km matching radius.
CREATE FUNCTION get_lat_band(lat double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(lat * 5)::integer;

-- Separate from drivers, because matching skips locked driver rows and a position update locks its row.
-- Only the latitude band is indexed, so nearly every update is heap-only and needs no vacuum.
CREATE TABLE driver_positions (
    driver_id uuid PRIMARY KEY REFERENCES drivers,
    is_online boolean NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    reported_at timestamptz NOT NULL,
    location cube NOT NULL GENERATED ALWAYS AS (earth_point(lat, lng)) STORED,
    lat_band integer NOT NULL GENERATED ALWAYS AS (get_lat_band(lat)) STORED
) WITH (fillfactor = 50);
CREATE INDEX driver_positions_online ON driver_positions (lat_band) WHERE is_online;

CREATE VIEW free_drivers AS
SELECT drivers.id, drivers.type, drivers.operator_id,
       positions.lat, positions.lng, positions.reported_at, positions.location, positions.lat_band
FROM driver_positions AS positions
JOIN drivers ON drivers.id = positions.driver_id
WHERE positions.is_online AND drivers.status = 'verified' AND drivers.current_ride_id IS NULL;

CREATE TABLE rides (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    booking_id uuid NOT NULL REFERENCES bookings,
    driver_id uuid REFERENCES drivers,
    type vehicle_type NOT NULL,
    purpose ride_purpose NOT NULL,
    state ride_state NOT NULL,
    search_starts_at timestamptz NOT NULL, -- in the future for a scheduled ride
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,

    -- The booking's parties, copied so that a position update finds its recipients in this row.
    client_id uuid NOT NULL,
    provider_id uuid,
    provider_user_id uuid, -- null for an independent ambulance, whose owner is its driver
    is_provider_fixed boolean NOT NULL DEFAULT true,

    pickup_lat double precision NOT NULL,
    pickup_lng double precision NOT NULL,
    pickup_text text NOT NULL DEFAULT '',
    pickup_area text NOT NULL DEFAULT '',
    is_pickup_approximate boolean NOT NULL DEFAULT false,
    drop_lat double precision, -- null, as are distance_km and fare, until an ambulance without a pin delivers
    drop_lng double precision,
    drop_text text NOT NULL DEFAULT '',
    drop_area text NOT NULL DEFAULT '',
    is_drop_approximate boolean NOT NULL DEFAULT false,
    distance_km double precision,
    fare numeric(12, 2),
    goods_amount numeric(12, 2) NOT NULL DEFAULT 0, -- what a delivery's driver collects for the seller

    scheduled_at timestamptz,
    search_ends_at timestamptz NOT NULL,
    -- While searching: the end of the open offer, or else the time of the next attempt.
    deadline_at timestamptz,
    offered_driver_id uuid REFERENCES drivers,
    offered_driver_ids uuid[] NOT NULL DEFAULT '{}', -- every driver that the current search has asked
    withdrawn_driver_ids uuid[] NOT NULL DEFAULT '{}',

    failure ride_failure,
    failure_reason text,
    fallback_provider_id uuid, -- the operator to call after an ambulance ride failed

    CONSTRAINT rides_search_has_deadline CHECK ((state = 'searching') = (deadline_at IS NOT NULL))
);
CREATE INDEX rides_booking ON rides (booking_id, sequence_number);
CREATE INDEX rides_deadline ON rides (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX rides_driver_history ON rides (driver_id, updated_at, sequence_number) WHERE driver_id IS NOT NULL;
CREATE INDEX rides_client_open ON rides (client_id) WHERE state IN ('searching', 'assigned', 'arrived', 'picked_up');
CREATE INDEX rides_provider_open ON rides (provider_id) WHERE state IN ('searching', 'assigned', 'arrived', 'picked_up');
CREATE UNIQUE INDEX rides_one_open_per_booking ON rides (booking_id)
    WHERE state IN ('searching', 'assigned', 'arrived', 'picked_up');
CREATE UNIQUE INDEX rides_one_job_per_driver ON rides (driver_id) WHERE state IN ('assigned', 'arrived', 'picked_up');
CREATE UNIQUE INDEX rides_one_offer_per_driver ON rides (offered_driver_id) WHERE offered_driver_id IS NOT NULL;
