-- Continues firstRelease.sql as the release would. In the championship, Tejas withdrew on 29 January at 04:15, and Om,
-- who had withdrawn too, enters again. Two announcements surround Tejas's withdrawal. Then the event is cancelled.
--
-- Session tokens: withdrawn-token (Tejas's parent), reentered-token (Om's parent).

INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES
  ('00000000-0000-4000-8000-000000000008', sha256('withdrawn-token'), '2027-02-02 04:01:00+00'),
  ('00000000-0000-4000-8000-000000000009', sha256('reentered-token'), '2027-02-02 04:01:00+00');

INSERT INTO circulars (circular_type, title, body, level, event_id, attachments, author_id, published_at)
SELECT 'announcement', title, 'For entrants', 'state', '00000000-0000-4000-8000-000000000034', '{}',
  '00000000-0000-4000-8000-000000000001', published_at::timestamptz
FROM (VALUES ('Before', '2027-01-29 04:14:30+00'), ('After', '2027-01-30 04:00:00+00')) AS rows (title, published_at);

WITH new_entry AS (
  INSERT INTO entries (event_id, skater_id, club_id, category_codes, status, fee_paise, payment_deadline, created_by, created_at, updated_at)
  SELECT event_id, skater_id, club_id, category_codes, 'pending_payment', fee_paise, '2027-02-02 04:31:00+00', created_by,
    '2027-02-02 04:01:00+00', '2027-02-02 04:01:00+00'
  FROM entries WHERE id = '00000000-0000-4000-8000-000000000059' RETURNING *
)
INSERT INTO entry_history (entry_id, status, created_at) SELECT id, status, created_at FROM new_entry;

UPDATE events SET status = 'cancelled', cancel_reason = 'Heavy rain' WHERE id = '00000000-0000-4000-8000-000000000034';

WITH cancelled_entries AS (
  UPDATE entries SET status = 'cancelled', updated_at = '2027-02-02 04:01:30+00'
  WHERE event_id = '00000000-0000-4000-8000-000000000034' RETURNING *
), history_rows AS (
  INSERT INTO entry_history (entry_id, status, created_at) SELECT id, status, updated_at FROM cancelled_entries
)
INSERT INTO notifications (user_id, type, target_type, target_id, skater_id, parameters, created_at)
SELECT created_by, 'entry_cancelled', 'entry', id, skater_id,
  '{"reason": "Heavy rain", "eventTitle": "State Speed Championship"}', updated_at
FROM cancelled_entries;
