CREATE SEQUENCE registration_numbers;

CREATE TABLE skaters (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_user_id uuid NOT NULL REFERENCES users,
  -- full_name, dob and gender are NULL only after the owner's account is deleted.
  full_name text,
  dob date,
  gender text CHECK (gender IN ('male', 'female', 'other')),
  disciplines text[] NOT NULL CHECK (disciplines <@ '{speed,artistic,inline_hockey,freestyle}'),
  district_id uuid NOT NULL REFERENCES districts,
  club_id uuid REFERENCES clubs,
  membership_status text NOT NULL DEFAULT 'none'
    CHECK (membership_status IN ('none', 'pending', 'approved', 'rejected')),
  membership_reason text,
  registration_no text UNIQUE,
  photo_file_id uuid REFERENCES files ON DELETE SET NULL,
  encrypted_id_number bytea,
  guardian_consent_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  CHECK ((membership_status = 'none') = (club_id IS NULL)),
  CHECK (deleted_at IS NOT NULL OR num_nulls(full_name, dob, gender) = 0)
);
CREATE INDEX ON skaters (owner_user_id);
CREATE INDEX ON skaters (club_id, full_name, id);
CREATE INDEX ON skaters (district_id);
-- Repeats the name normalization of features/approvals/skaterSummaries.ts.
CREATE INDEX ON skaters (dob, translate(lower(full_name), ' .''’-', ''));
CREATE INDEX ON skaters (photo_file_id) WHERE photo_file_id IS NOT NULL;

CREATE TABLE membership_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  skater_id uuid NOT NULL REFERENCES skaters,
  club_id uuid NOT NULL REFERENCES clubs,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  decided_by uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON membership_requests (skater_id) WHERE status = 'pending';
CREATE INDEX ON membership_requests (club_id, created_at, id) WHERE status = 'pending';
