CREATE TYPE notification_type AS ENUM (
    'booking_requested', 'booking_confirmed', 'booking_accepted', 'booking_rejected', 'booking_started',
    'booking_completed', 'booking_cancelled', 'booking_expired', 'booking_no_show', 'booking_rescheduled',
    'earlier_slot', 'quote_sent', 'quote_confirmed', 'message_received',
    'ride_assigned', 'ride_arrived', 'ride_failed', 'job_cancelled',
    'application_submitted', 'application_approved', 'application_rejected', 'report_submitted',
    'fleet_requested', 'fleet_confirmed', 'fleet_removed'
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY NOT NULL, -- orders entries that share created_at
    user_id uuid NOT NULL REFERENCES users,
    type notification_type NOT NULL,
    booking_id uuid REFERENCES bookings,
    last_booking_event_id bigint NOT NULL DEFAULT 0, -- the end of the booking's timeline at created_at
    subject_name text,
    subject_user_id uuid REFERENCES users, -- the account whose deletion erases subject_name
    slot_start timestamptz,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    email_due_at timestamptz -- null when no email is pending
);
CREATE INDEX notifications_user ON notifications (user_id, sequence_number);
CREATE INDEX notifications_unread ON notifications (user_id, booking_id) WHERE read_at IS NULL;
CREATE INDEX notifications_email_due ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;
-- A new message or earlier-slot alert finds the entry that it supersedes.
CREATE INDEX notifications_booking ON notifications (booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX notifications_subject ON notifications (subject_user_id) WHERE subject_user_id IS NOT NULL;

CREATE INDEX users_notified_admins ON users (id) WHERE role = 'admin';
