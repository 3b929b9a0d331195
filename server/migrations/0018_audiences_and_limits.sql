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
