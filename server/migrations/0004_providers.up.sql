CREATE TYPE verification_status AS ENUM ('pending', 'verified', 'rejected', 'suspended');
CREATE TYPE category AS ENUM (
    'pharmacy', 'lab', 'imaging', 'clinic', 'hospital', 'doctor', 'nursing', 'physio', 'dental', 'homecare',
    'tourism', 'ambulance', 'med_wholesaler', 'pharma_wholesaler', 'oxygen_plant', 'taxi'
);

CREATE TABLE providers (
    id uuid PRIMARY KEY,
    owner_user_id uuid NOT NULL UNIQUE REFERENCES users,
    category category NOT NULL,
    name text NOT NULL,
    license_no text NOT NULL,
    license_upload_id uuid REFERENCES uploads ON DELETE SET NULL,
    photo_upload_id uuid REFERENCES uploads ON DELETE SET NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    city text NOT NULL,
    address_text text NOT NULL,
    phone text NOT NULL,
    home_service boolean NOT NULL,
    description text NOT NULL DEFAULT '',
    specialties text[] NOT NULL DEFAULT '{}',
    status verification_status NOT NULL,
    status_reason text,
    rating_avg double precision NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    submitted_at timestamptz NOT NULL
);
CREATE INDEX providers_status ON providers (status, submitted_at, id);
CREATE INDEX providers_license_upload ON providers (license_upload_id) WHERE license_upload_id IS NOT NULL;
CREATE INDEX providers_photo_upload ON providers (photo_upload_id) WHERE photo_upload_id IS NOT NULL;
