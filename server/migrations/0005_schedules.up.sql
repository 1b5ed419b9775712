CREATE TABLE schedules (
    id uuid PRIMARY KEY,
    provider_id uuid NOT NULL REFERENCES providers,
    name text NOT NULL DEFAULT '',
    is_default boolean NOT NULL,
    instant_confirmation boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX schedules_provider ON schedules (provider_id);
CREATE UNIQUE INDEX schedules_one_default ON schedules (provider_id) WHERE is_default;

-- Minutes count from midnight in Africa/Addis_Ababa. closes_minute <= opens_minute ends on the next day.
CREATE TABLE opening_hours (
    schedule_id uuid NOT NULL REFERENCES schedules ON DELETE CASCADE,
    provider_id uuid NOT NULL REFERENCES providers,
    weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6), -- 0 is Sunday
    opens_minute integer NOT NULL CHECK (opens_minute BETWEEN 0 AND 1439),
    closes_minute integer NOT NULL CHECK (closes_minute BETWEEN 0 AND 1439),
    slot_minutes integer NOT NULL CHECK (slot_minutes BETWEEN 10 AND 120),
    PRIMARY KEY (schedule_id, weekday, opens_minute) INCLUDE (closes_minute, slot_minutes)
);
CREATE INDEX opening_hours_provider ON opening_hours (provider_id);

-- open_minutes is calculate_open_minutes(id), stored so that a search for open providers reads no hours.
ALTER TABLE providers ADD COLUMN open_minutes int4multirange NOT NULL DEFAULT '{}';

-- Returns the minutes of the week, from Sunday at 00:00, in which any of the provider's schedules is open.
-- The copy from the previous week carries Saturday's overnight hours into Sunday.
CREATE FUNCTION calculate_open_minutes(id uuid) RETURNS int4multirange
LANGUAGE sql STABLE
RETURN (
    SELECT coalesce(range_agg(int4range(
        day_start + opens_minute,
        day_start + closes_minute + CASE WHEN closes_minute <= opens_minute THEN 1440 ELSE 0 END
    )), '{}') * '{[0,10080)}'
    FROM opening_hours, unnest(ARRAY[weekday * 1440, (weekday - 7) * 1440]) AS day_start
    WHERE provider_id = id
);

-- hours has four integers per interval, so that a search page reads one row per schedule.
CREATE VIEW weekly_schedules AS
SELECT id, provider_id, name, is_default, instant_confirmation, created_at,
       ARRAY(
           SELECT ARRAY[weekday, opens_minute, closes_minute, slot_minutes]
           FROM opening_hours WHERE schedule_id = schedules.id
       )::int4[] AS hours
FROM schedules;

CREATE TABLE blocked_times (
    id uuid PRIMARY KEY,
    schedule_id uuid NOT NULL REFERENCES schedules ON DELETE CASCADE,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    reason text NOT NULL
);
CREATE INDEX blocked_times_schedule ON blocked_times (schedule_id, ends_at);
