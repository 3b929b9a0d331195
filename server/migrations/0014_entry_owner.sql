-- An entry's owner is the owner of its skater. entries.created_by is the user who made the entry.
DROP INDEX entries_created_by_created_at_id_idx;

CREATE FUNCTION insert_entry_owner_signal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_signals (audience, scope_id) SELECT 'user', owner_user_id FROM skaters WHERE id = NEW.skater_id;
  RETURN NULL;
END
$$;

CREATE OR REPLACE TRIGGER signal_owner AFTER UPDATE OF chest_number, checked_in_at ON entries
  FOR EACH ROW EXECUTE FUNCTION insert_entry_owner_signal();
