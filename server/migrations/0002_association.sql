CREATE TABLE districts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  kannada_name text,
  contact_phone text,
  contact_email text,
  active boolean NOT NULL DEFAULT true
);
CREATE UNIQUE INDEX districts_name_key ON districts (lower(name));

CREATE TABLE clubs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  district_id uuid NOT NULL REFERENCES districts,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'suspended')),
  status_reason text,
  address text,
  contact_phone text,
  contact_email text,
  applicant_user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX clubs_name_key ON clubs (district_id, lower(name)) WHERE status <> 'rejected';
CREATE INDEX ON clubs (name, id);
CREATE INDEX ON clubs (applicant_user_id);

CREATE TABLE role_grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('skater', 'parent', 'club_admin', 'district_official', 'state_admin')),
  club_id uuid REFERENCES clubs,
  district_id uuid REFERENCES districts,
  CHECK ((role = 'club_admin') = (club_id IS NOT NULL)),
  CHECK ((role = 'district_official') = (district_id IS NOT NULL)),
  UNIQUE NULLS NOT DISTINCT (user_id, role, club_id, district_id)
);
CREATE INDEX ON role_grants (club_id) WHERE club_id IS NOT NULL;
CREATE INDEX ON role_grants (district_id) WHERE district_id IS NOT NULL;
CREATE INDEX ON role_grants (user_id) WHERE role = 'state_admin';

-- Who decides a club's membership and entry requests: its admins, or the state admins while the club is
-- suspended or has no admin.
CREATE VIEW club_approvers AS
  SELECT clubs.id AS club_id, role_grants.user_id
  FROM clubs
  JOIN role_grants ON role_grants.club_id = clubs.id
  WHERE clubs.status = 'approved'
  UNION ALL
  SELECT clubs.id, role_grants.user_id
  FROM clubs
  JOIN role_grants ON role_grants.role = 'state_admin'
  WHERE clubs.status = 'suspended'
    OR (clubs.status = 'approved' AND NOT EXISTS (
      -- IS NOT NULL selects the partial index also when PostgreSQL hashes this subquery.
      SELECT FROM role_grants AS admins WHERE admins.club_id = clubs.id AND admins.club_id IS NOT NULL
    ));

-- Rows hold no names, so that account deletion leaves no personal field here.
CREATE TABLE audit_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  actor_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  subject text GENERATED ALWAYS AS (split_part(action, '_', 1)) STORED,
  target_id uuid NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_records (created_at, id);
CREATE INDEX ON audit_records (subject, created_at, id);
CREATE INDEX ON audit_records (actor_id, created_at, id);
