CREATE TYPE user_role AS ENUM ('client', 'provider', 'driver', 'admin');
CREATE TYPE user_status AS ENUM ('active', 'suspended', 'deleted');
CREATE TYPE user_language AS ENUM ('en', 'am', 'om');
CREATE TYPE sex AS ENUM ('female', 'male');

-- A deleted account keeps its row, without personal data, because the other party's bookings refer to it.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    phone text CONSTRAINT users_phone_unique UNIQUE, -- E.164; null when released or deleted
    email text NOT NULL,
    full_name text NOT NULL,
    password_hash text NOT NULL,
    role user_role NOT NULL,
    language user_language NOT NULL,
    status user_status NOT NULL DEFAULT 'active',
    status_reason text,
    created_at timestamptz NOT NULL
);

-- One row per signed-in device. Deleting it revokes the device's access and refresh tokens.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    refresh_token_hash bytea NOT NULL UNIQUE,
    rotated_at timestamptz,
    rotation_key text, -- Idempotency-Key of the request that last rotated the refresh token
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

-- phone is not unique: an unverified registration does not reserve it.
CREATE TABLE registrations (
    id uuid PRIMARY KEY,
    phone text NOT NULL,
    email text NOT NULL,
    full_name text NOT NULL,
    password_hash text NOT NULL,
    role user_role NOT NULL CHECK (role <> 'admin'),
    language user_language NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX registrations_phone ON registrations (phone);
CREATE INDEX registrations_expiry ON registrations (expires_at);

CREATE TABLE verification_codes (
    key_hash bytea PRIMARY KEY, -- HMAC of the code's purpose and subject
    code_hash bytea NOT NULL,
    user_id uuid REFERENCES users, -- null for a registration, and for the reset of an unknown phone
    email text NOT NULL, -- the address that the code proves
    wrong_attempt_count integer NOT NULL DEFAULT 0,
    sent_at timestamptz NOT NULL
);
CREATE INDEX verification_codes_user ON verification_codes (user_id);
CREATE INDEX verification_codes_sent ON verification_codes (sent_at);

-- Counters are in PostgreSQL so that they hold across instances, restarts and Redis outages.
CREATE TABLE attempt_counters (
    key_hash bytea PRIMARY KEY, -- HMAC of the limit's name and subject
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX attempt_counters_expiry ON attempt_counters (expires_at);

CREATE TABLE family_members (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    birth_date date NOT NULL,
    sex sex NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX family_members_user ON family_members (user_id);

CREATE TABLE addresses (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    label text NOT NULL,
    text text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    area text NOT NULL DEFAULT '',
    is_approximate boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX addresses_user ON addresses (user_id);
