-- An event has a row from the moment its organizer assigns chest numbers.
CREATE TABLE chest_number_sequences (
  event_id uuid PRIMARY KEY REFERENCES events,
  next_number integer NOT NULL CHECK (next_number > 0)
);

CREATE INDEX ON entries (club_id, event_id);
