-- Identifies the SECRET_KEY of this database. The first server to start inserts the only row.
CREATE TABLE secret_key_fingerprints (fingerprint text NOT NULL);
CREATE UNIQUE INDEX secret_key_fingerprints_singleton_key ON secret_key_fingerprints ((true));

-- Written after a restore, for the events whose lower chest numbers may have been issued since the dump.
CREATE TABLE chest_number_minimums (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  min_number integer NOT NULL CHECK (min_number > 0)
);

-- Downloads read content in chunks, and PostgreSQL reads a chunk directly only from an uncompressed value.
ALTER TABLE files ALTER content SET STORAGE EXTERNAL;
UPDATE files SET content = content || ''::bytea WHERE pg_column_compression(content) IS NOT NULL;
