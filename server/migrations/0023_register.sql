ALTER TABLE skaters
  ADD COLUMN rsfi_id text,
  -- While it is set, the owner cannot change full_name, dob or gender.
  ADD COLUMN age_verified_at timestamptz(3),
  -- Whether one of those three changed after the first club approval. Stored, because entry lists show it.
  ADD COLUMN has_identity_change boolean NOT NULL DEFAULT false;

-- One row per changed field. Account deletion deletes the rows.
CREATE TABLE skater_changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the rows, whose created_at values can be equal.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  skater_id uuid NOT NULL REFERENCES skaters,
  field text NOT NULL CHECK (field IN ('fullName', 'dob', 'gender')),
  old_value text NOT NULL,
  new_value text NOT NULL,
  is_after_approval boolean NOT NULL,
  actor_id uuid NOT NULL REFERENCES users,
  reason text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON skater_changes (skater_id, sequence_number);

-- Why this entry alone was cancelled. Such an entry has no status_before_cancellation until its event is cancelled.
ALTER TABLE entries ADD COLUMN cancel_reason text;

-- Set in a row that records a change of categories, which repeats the entry's status.
ALTER TABLE entry_history ADD COLUMN previous_category_codes text[];

-- A merged record stays, deleted, with the owner of the remaining one, so that account deletion erases both.
ALTER TABLE skaters ADD COLUMN merged_into_id uuid REFERENCES skaters;
CREATE INDEX ON skaters (merged_into_id) WHERE merged_into_id IS NOT NULL;

-- A number for staff to call while SMS is off. It is not unique, and signs nobody in.
ALTER TABLE users ADD COLUMN unverified_phone text;

-- Set by the push job for a notification that goes out by e-mail instead.
ALTER TABLE notification_outbox ADD COLUMN is_email boolean NOT NULL DEFAULT false;
CREATE INDEX ON notification_outbox (available_at) WHERE is_email;
