CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  description text,
  level text NOT NULL CHECK (level IN ('district', 'state')),
  district_id uuid REFERENCES districts,
  venue text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  reg_deadline timestamptz(3) NOT NULL,
  fee_paise integer NOT NULL CHECK (fee_paise >= 0),
  max_categories_per_entry integer CHECK (max_categories_per_entry > 0),
  schedule jsonb NOT NULL,
  -- Each element is a file ID or an https URL.
  documents text[] NOT NULL,
  -- Summaries of event_categories, written with them, so that the event list reads one table.
  disciplines text[] NOT NULL DEFAULT '{}',
  age_groups jsonb NOT NULL DEFAULT '[]',
  status text NOT NULL CHECK (status IN ('draft', 'published', 'closed', 'cancelled')),
  cancel_reason text,
  version integer NOT NULL DEFAULT 1,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  CHECK ((level = 'district') = (district_id IS NOT NULL))
);
-- With end_date, the list of upcoming events skips the past ones without reading their rows.
CREATE INDEX ON events (start_date, id, end_date);
CREATE INDEX ON events (end_date);
CREATE INDEX ON events (district_id, start_date, id);

CREATE TABLE event_categories (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  code text NOT NULL,
  sort_index integer NOT NULL,
  name text,
  discipline text NOT NULL CHECK (discipline IN ('speed', 'artistic', 'inline_hockey', 'freestyle')),
  min_age integer NOT NULL CHECK (min_age >= 0),
  max_age integer NOT NULL CHECK (max_age >= min_age),
  gender text NOT NULL CHECK (gender IN ('any', 'male', 'female')),
  -- The event no longer offers the category. The row stays to describe the entries that hold its code.
  is_removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (event_id, code)
);
