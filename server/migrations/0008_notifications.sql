-- The text is rendered when read, from type and parameters. The skater's name is joined through skater_id,
-- so that account deletion leaves no name in a staff member's inbox.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  skater_id uuid,
  parameters jsonb NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at, id);

-- Notifications that await delivery to devices.
CREATE TABLE notification_outbox (
  notification_id uuid PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
  is_broadcast boolean NOT NULL,
  available_at timestamptz(3) NOT NULL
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
