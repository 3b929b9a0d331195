-- features/people/nameSearch.ts. These replace the indexes for the case-sensitive order.
CREATE INDEX users_name_order ON users ((lower(coalesce(name, '')) COLLATE "C"), id) WHERE deleted_at IS NULL;
CREATE INDEX skaters_name_order ON skaters ((lower(coalesce(full_name, '')) COLLATE "C"), id)
  WHERE deleted_at IS NULL;
DROP INDEX users_coalesce_id_idx, skaters_full_name_id_idx;

-- Member counts read this index alone.
CREATE INDEX skaters_members ON skaters (club_id) WHERE membership_status = 'approved';

-- features/entryLists/summaryQueries.ts and features/approvals/rosterQueries.ts
CREATE INDEX events_title_search ON events USING gin (title gin_trgm_ops);

-- Set by the provider's final refusal, which returns the refund to pending for a bank transfer.
ALTER TABLE refunds ADD COLUMN refused_at timestamptz(3);
