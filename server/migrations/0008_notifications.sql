-- The text is rendered when read, from type and parameters. The skater's name is joined through skater_id,
-- so that account deletion leaves no name in a staff member's inbox.
CREATE TABLE notifications (
  -- Shared by all recipients of one notification, so that one push payload identifies it for each of them.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  skater_id uuid,
  parameters jsonb NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (id, user_id)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT read;

-- Notifications that await delivery to devices. Delivery discards a row whose notification is gone; a foreign
-- key would add one check per recipient to every broadcast.
CREATE TABLE notification_outbox (
  notification_id uuid NOT NULL,
  user_id uuid NOT NULL,
  is_broadcast boolean NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  available_at timestamptz(3) NOT NULL,
  PRIMARY KEY (notification_id, user_id)
);
CREATE INDEX ON notification_outbox (is_broadcast, available_at);

-- A notification for a whole audience, awaiting expansion into one row per user. With neither district_id
-- nor event_id, the audience is every user.
CREATE TABLE broadcasts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  district_id uuid REFERENCES districts,
  event_id uuid REFERENCES events,
  type text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  parameters jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);

-- Committed changes that open event streams have yet to hear of. The server drains this table into NOTIFY in
-- batches, because NOTIFY inside each writing transaction serializes their commits. It is unlogged because
-- every stream refetches after a database restart.
CREATE UNLOGGED TABLE change_signals (
  -- 'staff' is the state admins, plus the admins of the club or the officials of the district in scope_id.
  audience text NOT NULL CHECK (audience IN ('user', 'staff', 'everyone')),
  scope_id uuid,
  notification_id uuid
);

-- Trigger arguments: the audience and, optionally, the column that holds its scope_id.
CREATE FUNCTION insert_change_signal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id)
  SELECT DISTINCT TG_ARGV[0], (row_version ->> TG_ARGV[1])::uuid
  FROM (VALUES (to_jsonb(OLD)), (to_jsonb(NEW))) AS row_versions (row_version)
  WHERE row_version IS NOT NULL;
  RETURN NULL;
END
$$;

-- Signals the organizers of the events of the changed entries, with one row per district and statement.
CREATE FUNCTION insert_organizer_signals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id)
  SELECT DISTINCT 'staff', events.district_id FROM changed_entries JOIN events ON events.id = changed_entries.event_id;
  RETURN NULL;
END
$$;

-- Like insert_change_signal('staff', 'club_id'), with one row per club and statement.
CREATE FUNCTION insert_club_signals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id) SELECT DISTINCT 'staff', club_id FROM changed_entries;
  RETURN NULL;
END
$$;

CREATE TRIGGER signal_user AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('user', 'user_id');
CREATE TRIGGER signal_user AFTER UPDATE OF read ON notifications
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('user', 'user_id');
CREATE TRIGGER signal_user AFTER INSERT OR DELETE ON role_grants
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('user', 'user_id');
CREATE TRIGGER signal_club_staff AFTER INSERT OR DELETE ON role_grants
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'club_id');
CREATE TRIGGER signal_club_staff AFTER UPDATE ON clubs
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'id');
CREATE TRIGGER signal_district_staff AFTER INSERT OR UPDATE ON clubs
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'district_id');
CREATE TRIGGER signal_owner AFTER INSERT OR UPDATE ON skaters
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('user', 'owner_user_id');
CREATE TRIGGER signal_club_staff AFTER UPDATE ON skaters
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'club_id');
CREATE TRIGGER signal_club_staff AFTER INSERT OR UPDATE ON membership_requests
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff', 'club_id');
-- A new entry reaches its approvers as a notification.
CREATE TRIGGER signal_club_staff AFTER UPDATE ON entries REFERENCING NEW TABLE AS changed_entries
  FOR EACH STATEMENT EXECUTE FUNCTION insert_club_signals();
-- A trigger with a transition table can have only one event.
CREATE TRIGGER signal_organizers_of_insert AFTER INSERT ON entries REFERENCING NEW TABLE AS changed_entries
  FOR EACH STATEMENT EXECUTE FUNCTION insert_organizer_signals();
CREATE TRIGGER signal_organizers_of_update AFTER UPDATE ON entries REFERENCING NEW TABLE AS changed_entries
  FOR EACH STATEMENT EXECUTE FUNCTION insert_organizer_signals();
-- A status change reaches the owner as a notification; these columns have none.
CREATE TRIGGER signal_owner AFTER UPDATE OF chest_number, checked_in_at ON entries
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('user', 'created_by');
CREATE TRIGGER signal_state_admins AFTER INSERT OR UPDATE ON refunds
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('staff');
CREATE TRIGGER signal_everyone AFTER UPDATE ON events
  FOR EACH ROW WHEN (NEW.status <> 'draft') EXECUTE FUNCTION insert_change_signal('everyone');
