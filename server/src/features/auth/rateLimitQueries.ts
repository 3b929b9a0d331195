import sql from 'sql-template-tag';

import { executeStatement, type Queryable, queryOptionalRow, queryRow } from '../../database/query.js';

type RateLimitKey = { name: string; subjectHash: string };

/** Returns the unexpired hit whose expiry brings the count below `maxHitCount`, unless it is below already. */
export function findBlockingHit(
  database: Queryable,
  { name, subjectHash }: RateLimitKey,
  maxHitCount: number,
  now: Date,
): Promise<{ expiresAt: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT expires_at AS "expiresAt" FROM rate_limit_hits
      WHERE subject_hash = ${subjectHash} AND limit_name = ${name} AND expires_at > ${now}
      ORDER BY expires_at DESC OFFSET ${maxHitCount - 1} LIMIT 1`,
  );
}

export async function insertRateLimitHit(
  database: Queryable,
  { name, subjectHash }: RateLimitKey,
  expiresAt: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    sql`
      INSERT INTO rate_limit_hits (limit_name, subject_hash, expires_at)
      VALUES (${name}, ${subjectHash}, ${expiresAt}) RETURNING id`,
  );
  return id;
}

export async function deleteRateLimitHit(database: Queryable, hitId: string): Promise<void> {
  await executeStatement(database, sql`DELETE FROM rate_limit_hits WHERE id = ${hitId}`);
}

export async function deleteExpiredRateLimitHits(database: Queryable, now: Date): Promise<void> {
  await executeStatement(database, sql`DELETE FROM rate_limit_hits WHERE expires_at <= ${now}`);
}
