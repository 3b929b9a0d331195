-- The form in which names are searched, sorted and compared: "K.S. Renée D’Costa" becomes "ks renee dcosta".
-- src/shared/formatting/search.ts in the app repeats it. The C collation and the explicit ranges make the result
-- the same in every database locale. A RETURN body is resolved now, so a restore needs no search_path.
CREATE FUNCTION normalize_text(input text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
  btrim(regexp_replace(
    -- NFC recomposes the Kannada vowel signs, so that none is a substring of another.
    normalize(translate(
      -- Removes Latin accents, apostrophes, hyphens and invisible characters.
      lower(regexp_replace(
        normalize(translate(coalesce(input, ''), '´', ''), NFKD) COLLATE "C",
        '[-''`\u00ad\u02bc\u0300-\u036f\u200b-\u2019\u2060\ufe00-\ufe0f]', '', 'g'
      )),
      '೦೧೨೩೪೫೬೭೮೯ØøŁłĐđı', '0123456789oollddi'
    ), NFC),
    '[^a-z0-9\u00c0-\u0963\u0966-\u1fff\u3040-\ud7ff]+', ' ', 'g'
  )),
  -- Joins consecutive initials. In Kannada an initial is the Latin letter's name, such as ಕೆ or ಎಸ್.
  '(?<=(?:^| )(?:[a-z]|[ಅ-ಹ][ಂಾ-ೌ]?|(?:[ಆಎ]|ಹೆ)[ಕ-ಹ]್)) (?=(?:[a-z]|[ಅ-ಹ][ಂಾ-ೌ]?|(?:[ಆಎ]|ಹೆ)[ಕ-ಹ]್)(?: |$))', '', 'g'
);

-- The normalized words in sorted order: equal for "Ananya K" and "K. Ananya".
CREATE FUNCTION build_name_key(name text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT coalesce(string_agg(word, ' ' ORDER BY word COLLATE "C"), '')
  FROM string_to_table(normalize_text(replace(name, '-', ' ')), ' ') AS word
);

-- Stored, because a list of thousands of entries is searched and sorted by them. Only the C collation makes
-- a prefix an index range.
ALTER TABLE users
  ADD COLUMN normalized_name text COLLATE "C" GENERATED ALWAYS AS (normalize_text(name)) STORED,
  ADD COLUMN search_text text COLLATE "C"
    GENERATED ALWAYS AS (normalize_text(name) || ' ' || normalize_text(email)) STORED;
ALTER TABLE skaters
  ADD COLUMN normalized_name text COLLATE "C" GENERATED ALWAYS AS (normalize_text(full_name)) STORED,
  ADD COLUMN name_key text COLLATE "C" GENERATED ALWAYS AS (build_name_key(full_name)) STORED,
  ADD COLUMN search_text text COLLATE "C"
    GENERATED ALWAYS AS (normalize_text(full_name) || ' ' || normalize_text(registration_no)) STORED;
ALTER TABLE districts
  ADD COLUMN normalized_name text COLLATE "C" GENERATED ALWAYS AS (normalize_text(name)) STORED,
  ADD COLUMN search_text text COLLATE "C"
    GENERATED ALWAYS AS (normalize_text(name) || ' ' || normalize_text(kannada_name)) STORED;
ALTER TABLE clubs
  ADD COLUMN normalized_name text COLLATE "C" GENERATED ALWAYS AS (normalize_text(name)) STORED;
ALTER TABLE events
  ADD COLUMN normalized_title text COLLATE "C" GENERATED ALWAYS AS (normalize_text(title)) STORED,
  ADD COLUMN normalized_venue text COLLATE "C" GENERATED ALWAYS AS (normalize_text(venue)) STORED;
ALTER TABLE circulars
  ADD COLUMN search_text text COLLATE "C" GENERATED ALWAYS AS (normalize_text(title || ' ' || body)) STORED;

DROP INDEX users_search, users_name_search, users_name_order, skaters_search, skaters_name_order,
  skaters_club_id_full_name_id_idx, skaters_dob_translate_idx, clubs_name_id_idx, events_title_search,
  circulars_search;

CREATE INDEX users_search ON users USING gin (search_text gin_trgm_ops);
CREATE INDEX skaters_search ON skaters USING gin (search_text gin_trgm_ops);
CREATE INDEX events_title_search ON events USING gin (normalized_title gin_trgm_ops);
CREATE INDEX circulars_search ON circulars USING gin (search_text gin_trgm_ops);

CREATE INDEX users_name_order ON users (normalized_name, id) WHERE deleted_at IS NULL;
CREATE INDEX skaters_name_order ON skaters (normalized_name, id) WHERE deleted_at IS NULL;
CREATE INDEX skaters_roster_order ON skaters (club_id, normalized_name, id);
CREATE INDEX clubs_name_order ON clubs (normalized_name, id);

-- The two comparisons of buildSameNameCondition.
CREATE INDEX skaters_name_key ON skaters (dob, name_key);
CREATE INDEX skaters_unspaced_name ON skaters (dob, replace(normalized_name, ' ', ''));

-- Free text, which can name a person: account deletion erases both. old_name is that of a renamed club, district,
-- event or circular.
ALTER TABLE audit_records ADD COLUMN reason text, ADD COLUMN old_name text;
CREATE INDEX audit_records_target ON audit_records (target_id, created_at, id);
CREATE INDEX audit_records_renames ON audit_records (created_at, id) WHERE old_name IS NOT NULL;
CREATE INDEX audit_records_reasons ON audit_records (subject) WHERE reason IS NOT NULL;

-- A club's staff read the membership decisions of their own club only.
UPDATE audit_records SET details = details || jsonb_build_object('clubId', decisions.club_id)
FROM (
  SELECT DISTINCT ON (records.id) records.id, requests.club_id
  FROM audit_records AS records JOIN membership_requests AS requests
    ON requests.skater_id = records.target_id AND requests.decided_by = records.actor_id
  WHERE records.action = 'membership_' || requests.status AND requests.created_at <= records.created_at
  ORDER BY records.id, requests.created_at DESC
) AS decisions
WHERE audit_records.id = decisions.id;

UPDATE clubs SET status = 'rejected'
WHERE status = 'pending' AND applicant_user_id IN (SELECT id FROM users WHERE deleted_at IS NOT NULL);

DELETE FROM notifications
WHERE target_type IN ('club_memberships', 'club_entries')
  AND target_id IN (SELECT id FROM clubs WHERE status = 'suspended')
  AND user_id NOT IN (SELECT user_id FROM role_grants WHERE role = 'state_admin');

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

CREATE INDEX ON users (unverified_phone) WHERE unverified_phone IS NOT NULL;
