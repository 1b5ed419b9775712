-- The files that a kill or a failed commit may have left without a row in uploads. At check_at such a file is deleted.
-- A scan of the upload directory would need no table, but with a wrong DATABASE_URL it would delete every file.
CREATE TABLE upload_file_checks (
    upload_id uuid PRIMARY KEY,
    check_at timestamptz NOT NULL
);
CREATE INDEX upload_file_checks_due ON upload_file_checks (check_at);
