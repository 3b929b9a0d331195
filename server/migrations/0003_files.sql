CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('attachment', 'photo')),
  name text NOT NULL,
  content_type text NOT NULL CHECK (content_type IN ('application/pdf', 'image/jpeg', 'image/png')),
  content bytea NOT NULL,
  thumbnail bytea,
  created_at timestamptz(3) NOT NULL,
  CHECK ((purpose = 'photo') = (thumbnail IS NOT NULL))
);
