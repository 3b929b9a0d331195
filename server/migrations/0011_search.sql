-- A trusted extension: the database's owner can create it without superuser rights.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- PostgreSQL uses an expression index only for a query that repeats the expression exactly.

-- features/people/queries.ts
CREATE INDEX users_search ON users USING gin ((coalesce(name, '') || ' ' || coalesce(email, '')) gin_trgm_ops);
CREATE INDEX users_phone_search ON users USING gin (phone gin_trgm_ops);
CREATE INDEX ON users (coalesce(name, ''), id) WHERE deleted_at IS NULL;

-- features/records/queries.ts
CREATE INDEX skaters_search ON skaters
  USING gin ((coalesce(full_name, '') || ' ' || coalesce(registration_no, '')) gin_trgm_ops);
CREATE INDEX payments_search ON payments USING gin ((order_id || ' ' || coalesce(provider_txn_id, '')) gin_trgm_ops);
CREATE INDEX ON skaters (full_name, id) WHERE deleted_at IS NULL;
CREATE INDEX ON entries (created_at, id);
CREATE INDEX ON payments (created_at, id);

-- features/audit/queries.ts
CREATE INDEX users_name_search ON users USING gin (name gin_trgm_ops);

-- features/circulars/queries.ts
CREATE INDEX circulars_search ON circulars USING gin ((title || ' ' || body) gin_trgm_ops);
