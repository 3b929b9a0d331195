-- What changed: a value of changeSubjectSchema in features/notifications/schemas.ts. record_id narrows it to one row.
ALTER TABLE change_signals ADD COLUMN subject text NOT NULL DEFAULT 'all', ADD COLUMN record_id uuid;

-- Trigger arguments: the audience and, optionally, the column that holds its scope_id, the subject, and the column
-- that holds record_id. An empty column name selects no column.
CREATE OR REPLACE FUNCTION insert_change_signal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id, subject, record_id)
  SELECT DISTINCT TG_ARGV[0], (row_version ->> TG_ARGV[1])::uuid, coalesce(TG_ARGV[2], 'all'),
    (row_version ->> TG_ARGV[3])::uuid
  FROM (VALUES (to_jsonb(OLD)), (to_jsonb(NEW))) AS row_versions (row_version)
  WHERE row_version IS NOT NULL;
  RETURN NULL;
END
$$;

CREATE OR REPLACE FUNCTION insert_organizer_signals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id, subject)
  SELECT DISTINCT 'staff', events.district_id, 'entries'
  FROM changed_entries JOIN events ON events.id = changed_entries.event_id;
  RETURN NULL;
END
$$;

CREATE OR REPLACE FUNCTION insert_club_signals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id, subject)
  SELECT DISTINCT 'staff', club_id, 'entries' FROM changed_entries;
  RETURN NULL;
END
$$;

CREATE OR REPLACE TRIGGER signal_user AFTER UPDATE OF read ON notifications
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('user', 'user_id', 'inbox');
CREATE OR REPLACE TRIGGER signal_club_staff AFTER UPDATE ON clubs
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'id', 'clubs');
CREATE OR REPLACE TRIGGER signal_district_staff AFTER INSERT OR UPDATE ON clubs
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'district_id', 'clubs');
CREATE OR REPLACE TRIGGER signal_owner AFTER INSERT OR UPDATE ON skaters
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('user', 'owner_user_id', 'skaters');
CREATE OR REPLACE TRIGGER signal_club_staff AFTER UPDATE ON skaters
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'club_id', 'skaters');
CREATE OR REPLACE TRIGGER signal_club_staff AFTER INSERT OR UPDATE ON membership_requests
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'club_id', 'skaters');
CREATE OR REPLACE TRIGGER signal_everyone AFTER UPDATE ON circulars
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('everyone', '', 'circulars', 'id');
CREATE OR REPLACE TRIGGER signal_everyone AFTER UPDATE ON events
  FOR EACH ROW WHEN (NEW.status <> 'draft') EXECUTE FUNCTION insert_change_signal('everyone', '', 'events', 'id');
-- No list holds a newly published event yet, so this signal has no record_id.
CREATE TRIGGER signal_everyone_of_publication AFTER UPDATE OF status ON events
  FOR EACH ROW WHEN (OLD.status = 'draft' AND NEW.status <> 'draft')
  EXECUTE FUNCTION insert_change_signal('everyone', '', 'events');

-- An entry's owner is the owner of its skater. entries.created_by is the user who made the entry.
DROP INDEX entries_created_by_created_at_id_idx;

CREATE FUNCTION insert_entry_owner_signal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id, subject)
  SELECT 'user', owner_user_id, 'entries' FROM skaters WHERE id = NEW.skater_id;
  RETURN NULL;
END
$$;

CREATE OR REPLACE TRIGGER signal_owner AFTER UPDATE OF chest_number, checked_in_at ON entries
  FOR EACH ROW EXECUTE FUNCTION insert_entry_owner_signal();

-- Each maps a file ID or link of the record to its title. One without a title shows its file name or host name.
ALTER TABLE events ADD COLUMN document_titles jsonb NOT NULL DEFAULT '{}';
ALTER TABLE circulars ADD COLUMN attachment_titles jsonb NOT NULL DEFAULT '{}';

-- Counts the corrections, so that one based on an older text is refused.
ALTER TABLE circulars ADD COLUMN version integer NOT NULL DEFAULT 1;

-- The language of a phone's pushes and live banners. users.language is the latest choice on any phone.
ALTER TABLE sessions ADD COLUMN language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'kn'));

UPDATE sessions SET language = users.language
FROM users WHERE users.id = sessions.user_id AND users.language <> 'en';

-- NULL unless the entry is cancelled.
ALTER TABLE entries ADD COLUMN status_before_cancellation text;

UPDATE entries SET status_before_cancellation = (
  SELECT status FROM entry_history WHERE entry_id = entries.id AND status <> 'cancelled' ORDER BY id DESC LIMIT 1
)
WHERE status = 'cancelled';

-- Each skater of a cancelled event keeps one notification: that of the active entry, or else event_cancelled.
WITH cancelled_entries AS (
  SELECT id, event_id, has_ended_earlier,
    row_number() OVER (PARTITION BY event_id, skater_id ORDER BY has_ended_earlier, id) > 1 AS is_duplicate
  FROM entries, coalesce(status_before_cancellation IN ('rejected', 'withdrawn'), false) AS has_ended_earlier
  WHERE status = 'cancelled'
), deleted_notifications AS (
  DELETE FROM notifications USING cancelled_entries
  WHERE type = 'entry_cancelled' AND target_id = cancelled_entries.id AND is_duplicate
)
UPDATE notifications SET type = 'event_cancelled', target_type = 'event', target_id = event_id
FROM cancelled_entries
WHERE type = 'entry_cancelled' AND target_id = cancelled_entries.id AND has_ended_earlier AND NOT is_duplicate;

-- The entries of event_id that were rejected or withdrawn before publication. They give no access to the circular.
ALTER TABLE circulars ADD COLUMN excluded_entry_ids uuid[] NOT NULL DEFAULT '{}';

UPDATE circulars SET excluded_entry_ids = ARRAY(
  SELECT entries.id FROM entries JOIN entry_history ON entry_history.entry_id = entries.id
  WHERE entries.event_id = circulars.event_id AND entry_history.status IN ('rejected', 'withdrawn')
    AND entry_history.created_at <= circulars.published_at
)
WHERE event_id IS NOT NULL;

-- For hiding the notifications of retracted circulars.
CREATE INDEX ON circulars (id) WHERE retracted_at IS NOT NULL;

-- For purging old notifications.
CREATE INDEX ON notifications (created_at) WHERE read;

-- A retraction changes the unread counts, which hold no circular ID.
CREATE TRIGGER signal_everyone_of_retraction AFTER UPDATE OF retracted_at ON circulars
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('everyone', '', 'inbox');

-- Identifies the SECRET_KEY of this database. The first server to start inserts the only row.
CREATE TABLE secret_key_fingerprints (fingerprint text NOT NULL);
CREATE UNIQUE INDEX secret_key_fingerprints_singleton_key ON secret_key_fingerprints ((true));

-- Written after a restore, for the events whose lower chest numbers may have been issued since the dump.
CREATE TABLE chest_number_minimums (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  min_number integer NOT NULL CHECK (min_number > 0)
);

-- Downloads read content in chunks, and PostgreSQL reads a chunk directly only from an uncompressed value.
ALTER TABLE files ALTER content SET STORAGE EXTERNAL;
UPDATE files SET content = content || ''::bytea WHERE pg_column_compression(content) IS NOT NULL;
