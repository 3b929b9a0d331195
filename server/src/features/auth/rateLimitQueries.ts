import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { executeStatement, type Queryable, queryOptionalRow, queryRows } from '../../database/query.js';

export type RateLimitRow = { name: string; subject: string; maxHitCount: number; windowSeconds: number };
export type RateLimitHit = { id: string; name: string };

function buildLimitTable(limits: RateLimitRow[]): Sql {
  return sql`
    json_to_recordset(${JSON.stringify(limits)})
    AS limits (name text, subject text, "maxHitCount" integer, "windowSeconds" integer)`;
}

export async function lockRateLimits(client: PoolClient, limits: RateLimitRow[]): Promise<void> {
  await executeStatement(
    client,
    sql`
      SELECT pg_advisory_xact_lock(hashtextextended('rate_limit:' || subject, 0))
      FROM (SELECT DISTINCT subject FROM ${buildLimitTable(limits)} ORDER BY subject) AS subjects`,
  );
}

/** Returns the unexpired hit whose expiry brings the last of `limits` below its `maxHitCount`, unless all are below. */
export function findBlockingHit(
  database: Queryable,
  limits: RateLimitRow[],
  now: Date,
): Promise<{ name: string; expiresAt: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT name, expires_at AS "expiresAt" FROM ${buildLimitTable(limits)}
      CROSS JOIN LATERAL (
        SELECT expires_at FROM rate_limit_hits
        WHERE subject_hash = subject AND limit_name = name AND expires_at > ${now}
        ORDER BY expires_at DESC OFFSET "maxHitCount" - 1 LIMIT 1
      ) AS hits
      ORDER BY expires_at DESC LIMIT 1`,
  );
}

export function insertRateLimitHits(
  database: Queryable,
  limits: RateLimitRow[],
  now: Date,
): Promise<RateLimitHit[]> {
  return queryRows<RateLimitHit>(
    database,
    sql`
      INSERT INTO rate_limit_hits (limit_name, subject_hash, expires_at)
      SELECT name, subject, ${now}::timestamptz + make_interval(secs => "windowSeconds") FROM ${buildLimitTable(limits)}
      RETURNING id, limit_name AS name`,
  );
}

export async function deleteRateLimitHits(database: Queryable, hits: RateLimitHit[]): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM rate_limit_hits WHERE id = ANY(${hits.map((hit) => hit.id)})`,
  );
}

export async function deleteExpiredRateLimitHits(database: Queryable, now: Date): Promise<void> {
  await executeStatement(database, sql`DELETE FROM rate_limit_hits WHERE expires_at <= ${now}`);
}
