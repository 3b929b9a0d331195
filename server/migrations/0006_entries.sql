CREATE TABLE entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  skater_id uuid NOT NULL REFERENCES skaters,
  club_id uuid NOT NULL REFERENCES clubs,
  category_codes text[] NOT NULL CHECK (cardinality(category_codes) > 0),
  status text NOT NULL
    CHECK (status IN ('pending_payment', 'pending_club', 'confirmed', 'rejected', 'withdrawn', 'cancelled')),
  -- Set when a timeout, not a user, caused the current status.
  status_cause text CHECK (status_cause IN ('payment_expired', 'approval_expired')),
  reject_reason text,
  fee_paise integer NOT NULL CHECK (fee_paise >= 0),
  payment_deadline timestamptz(3),
  -- The payment that funded the entry.
  payment_id uuid UNIQUE,
  chest_number integer CHECK (chest_number > 0),
  checked_in_at timestamptz(3),
  checked_in_by uuid REFERENCES users,
  created_by uuid NOT NULL REFERENCES users,
  decided_by uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (event_id, chest_number),
  CHECK ((checked_in_at IS NULL) = (checked_in_by IS NULL)),
  CHECK ((fee_paise > 0) = (payment_deadline IS NOT NULL)),
  CHECK (fee_paise = 0 OR payment_id IS NOT NULL OR status NOT IN ('pending_club', 'confirmed'))
);
CREATE UNIQUE INDEX entries_active_key ON entries (event_id, skater_id)
  WHERE status IN ('pending_payment', 'pending_club', 'confirmed');
CREATE INDEX ON entries (skater_id);
CREATE INDEX ON entries (created_by, created_at, id);
CREATE INDEX ON entries (club_id, event_id) WHERE status = 'pending_club';
CREATE INDEX ON entries (payment_deadline) WHERE status = 'pending_payment';

CREATE TABLE entry_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  entry_id uuid NOT NULL REFERENCES entries,
  status text NOT NULL,
  status_cause text,
  actor_id uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON entry_history (entry_id);
