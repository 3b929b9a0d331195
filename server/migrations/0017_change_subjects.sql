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

CREATE OR REPLACE FUNCTION insert_entry_owner_signal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id, subject)
  SELECT 'user', owner_user_id, 'entries' FROM skaters WHERE id = NEW.skater_id;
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
