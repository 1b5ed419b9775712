CREATE TYPE party AS ENUM ('client', 'provider');

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
    booking_id uuid NOT NULL REFERENCES bookings,
    sender party NOT NULL,
    text text NOT NULL,
    attachment_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);
CREATE INDEX messages_booking ON messages (booking_id, sequence_number);
CREATE INDEX messages_attachments ON messages USING gin (attachment_ids) WHERE attachment_ids <> '{}';
CREATE INDEX messages_unread ON messages (booking_id, sender) WHERE read_at IS NULL;
