CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('clubs', 'skaters')),
  actor_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON imports (actor_id, created_at, id);

-- A club that staff registered has no applicant.
ALTER TABLE clubs ALTER COLUMN applicant_user_id DROP NOT NULL;

-- A skater that staff added has no owner until the holder of claim_contact claims it.
ALTER TABLE skaters
  ALTER COLUMN owner_user_id DROP NOT NULL,
  -- Unverified, so nothing is ever sent to it. NULL once it is detached.
  ADD COLUMN claim_contact text,
  ADD COLUMN parent_name text,
  -- The wrong dates of birth that were given for the current claim_contact.
  ADD COLUMN wrong_dob_count integer NOT NULL DEFAULT 0,
  ADD COLUMN old_registration_no text,
  ADD COLUMN import_id uuid REFERENCES imports,
  ADD CONSTRAINT skaters_claim_check CHECK (owner_user_id IS NULL OR num_nonnulls(claim_contact, parent_name) = 0),
  DROP COLUMN search_text;
ALTER TABLE skaters ADD COLUMN search_text text COLLATE "C" GENERATED ALWAYS AS (
  normalize_text(full_name) || ' ' || normalize_text(coalesce(registration_no, '') || coalesce(' ' || old_registration_no, ''))
) STORED;

CREATE INDEX skaters_search ON skaters USING gin (search_text gin_trgm_ops);
CREATE INDEX ON skaters (claim_contact) WHERE claim_contact IS NOT NULL;
CREATE INDEX ON skaters (import_id) WHERE import_id IS NOT NULL;

CREATE OR REPLACE TRIGGER signal_owner AFTER INSERT OR UPDATE ON skaters
  FOR EACH ROW WHEN (NEW.owner_user_id IS NOT NULL)
  EXECUTE FUNCTION insert_change_signal('user', 'owner_user_id', 'skaters');

-- An owned skater is inserted without a club, and reaches it through a membership request.
CREATE FUNCTION insert_member_signals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id, subject)
  SELECT DISTINCT 'staff', club_id, 'skaters' FROM inserted_skaters WHERE club_id IS NOT NULL;
  RETURN NULL;
END
$$;

CREATE TRIGGER signal_club_staff_of_insert AFTER INSERT ON skaters REFERENCING NEW TABLE AS inserted_skaters
  FOR EACH STATEMENT EXECUTE FUNCTION insert_member_signals();
