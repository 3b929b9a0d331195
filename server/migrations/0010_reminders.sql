-- reminded_on is a date in the association's time zone. A reminder is sent by the transaction that advances it.

-- The last reminder that a club sent to its members who have not entered the event.
CREATE TABLE member_reminders (
  club_id uuid NOT NULL REFERENCES clubs,
  event_id uuid NOT NULL REFERENCES events,
  reminded_on date NOT NULL,
  PRIMARY KEY (club_id, event_id)
);

-- The last reminder that a club's approvers got about its waiting requests.
CREATE TABLE approver_reminders (
  club_id uuid PRIMARY KEY REFERENCES clubs,
  reminded_on date NOT NULL
);
