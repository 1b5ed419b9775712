CREATE TYPE upload_purpose AS ENUM ('license', 'prescription', 'attachment', 'profile');

-- The content is the file named id in the upload directory.
CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    owner_user_id uuid NOT NULL REFERENCES users,
    purpose upload_purpose NOT NULL,
    content_type text NOT NULL,
    file_name text NOT NULL,
    size_bytes integer NOT NULL,
    created_at timestamptz NOT NULL,
    purge_at timestamptz NOT NULL -- the upload is deleted then, unless a record refers to it
);
CREATE INDEX uploads_owner ON uploads (owner_user_id, created_at);
CREATE INDEX uploads_purge ON uploads (purge_at);
