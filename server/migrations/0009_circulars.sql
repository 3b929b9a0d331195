CREATE TABLE circulars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  circular_type text NOT NULL CHECK (circular_type IN ('circular', 'announcement')),
  title text NOT NULL,
  body text NOT NULL,
  level text NOT NULL CHECK (level IN ('district', 'state')),
  district_id uuid REFERENCES districts,
  -- Narrows the audience to the entrants of this event.
  event_id uuid REFERENCES events,
  -- Each element is a file ID or an https URL.
  attachments text[] NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  published_at timestamptz(3) NOT NULL,
  corrected_at timestamptz(3),
  retracted_at timestamptz(3),
  CHECK ((level = 'district') = (district_id IS NOT NULL))
);
CREATE INDEX ON circulars (published_at, id);

-- A new circular reaches its audience as a notification.
CREATE TRIGGER signal_everyone AFTER UPDATE ON circulars
  FOR EACH ROW EXECUTE FUNCTION insert_change_signal('everyone');
