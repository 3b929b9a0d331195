-- Counts the corrections, so that one based on an older text is refused.
ALTER TABLE circulars ADD COLUMN version integer NOT NULL DEFAULT 1;
