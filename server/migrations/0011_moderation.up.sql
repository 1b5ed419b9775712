CREATE TYPE report_status AS ENUM ('open', 'closed');
CREATE TYPE audit_action AS ENUM (
    'provider_approved', 'provider_rejected', 'driver_approved', 'driver_rejected', 'account_suspended',
    'account_reinstated', 'phone_released', 'report_closed', 'report_reopened', 'fare_changed'
);

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users,
    subject_user_id uuid NOT NULL REFERENCES users, -- the account behind provider_id or driver_id
    provider_id uuid REFERENCES providers,
    driver_id uuid REFERENCES drivers,
    reason text NOT NULL,
    status report_status NOT NULL DEFAULT 'open',
    created_at timestamptz NOT NULL,
    CHECK (num_nonnulls(provider_id, driver_id) = 1)
);
CREATE INDEX reports_reporter ON reports (reporter_id, created_at, id);
CREATE INDEX reports_status ON reports (status, created_at, id);

CREATE VIEW named_reports AS
SELECT reports.id, reports.reporter_id, reports.subject_user_id, reports.provider_id, reports.driver_id,
       reports.reason, reports.status, reports.created_at,
       coalesce(providers.name, users.full_name)::text AS subject_name
FROM reports
JOIN users ON users.id = reports.subject_user_id
LEFT JOIN providers ON providers.id = reports.provider_id;

-- Names are joined on reading, so that an account's deletion also removes its name from the log.
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL UNIQUE,
    action audit_action NOT NULL,
    admin_id uuid NOT NULL REFERENCES users,
    subject_user_id uuid REFERENCES users,
    reason text,
    base_fare numeric(12, 2), -- the new values of fare_changed
    per_km_rate numeric(12, 2),
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_entries_subject ON audit_entries (subject_user_id);

-- The account search of admins. Its query must repeat these expressions exactly.
CREATE INDEX users_account_search ON users
    USING gin ((' ' || full_name || ' ' || email || ' ' || coalesce(phone, '')) gin_trgm_ops);
CREATE INDEX providers_account_search ON providers USING gin ((' ' || name || ' ' || phone) gin_trgm_ops);
ALTER INDEX users_account_search ALTER COLUMN 1 SET STATISTICS 1000;
ALTER INDEX providers_account_search ALTER COLUMN 1 SET STATISTICS 1000;
CREATE INDEX users_newest ON users (created_at, id);
CREATE INDEX users_newest_businesses ON users (created_at, id) WHERE role <> 'client';

-- The application queues are counted by merging these two.
CREATE INDEX users_businesses ON users (role, status, id) WHERE role <> 'client';
CREATE INDEX providers_owners ON providers (status, owner_user_id);
