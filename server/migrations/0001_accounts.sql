CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL until Role Setup is complete, and after account deletion.
  name text,
  phone text UNIQUE,
  email text UNIQUE,
  language text NOT NULL CHECK (language IN ('en', 'kn')),
  muted_topics text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  CHECK ((deleted_at IS NULL) = (phone IS NOT NULL OR email IS NOT NULL))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  push_token text UNIQUE,
  push_platform text CHECK (push_platform IN ('android', 'ios')),
  last_used_at timestamptz(3) NOT NULL,
  CHECK ((push_token IS NULL) = (push_platform IS NULL))
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE verification_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  contact_hash text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON verification_codes (contact_hash);

-- A row counts against its limit until expires_at.
CREATE TABLE rate_limit_hits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  limit_name text NOT NULL,
  subject_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON rate_limit_hits (subject_hash, limit_name, expires_at);
