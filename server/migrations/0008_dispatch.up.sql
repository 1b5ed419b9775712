CREATE TYPE vehicle_type AS ENUM ('taxi', 'ambulance');
CREATE TYPE ride_purpose AS ENUM ('ambulance', 'delivery', 'outbound', 'return');
CREATE TYPE ride_state AS ENUM ('searching', 'assigned', 'arrived', 'picked_up', 'delivered', 'cancelled', 'failed');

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
    submitted_at timestamptz NOT NULL
);
CREATE INDEX drivers_status ON drivers (status, submitted_at, id);
CREATE INDEX drivers_license_upload ON drivers (license_upload_id);

CREATE TABLE rides (
    id uuid PRIMARY KEY,
    booking_id uuid NOT NULL REFERENCES bookings,
    driver_id uuid REFERENCES drivers,
    type vehicle_type NOT NULL,
    purpose ride_purpose NOT NULL,
    state ride_state NOT NULL,
    search_starts_at timestamptz NOT NULL, -- in the future for a scheduled ride
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX rides_booking ON rides (booking_id, created_at);
