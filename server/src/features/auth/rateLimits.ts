import { addSeconds, differenceInSeconds } from 'date-fns';
import sql from 'sql-template-tag';

import { executeStatement, type Queryable, queryOptionalRow, queryRow } from '../../database/query.js';
import { RequestError } from '../../http/RequestError.js';

export const RATE_LIMITS = {
  resend: { maxHitCount: 1, windowSeconds: 30 },
  sendPerContact: { maxHitCount: 6, windowSeconds: 3600 },
  // Loose, because everyone at a venue shares one address.
  sendPerAddress: { maxHitCount: 1000, windowSeconds: 3600 },
  wrongCode: { maxHitCount: 5, windowSeconds: 600 },
};

export type RateLimit = { name: keyof typeof RATE_LIMITS; subjectHash: string };

/** Throws a 429 that says when to retry, if the sliding window of `limit` is full. */
export async function assertWithinRateLimit(
  database: Queryable,
  { name, subjectHash }: RateLimit,
  now: Date,
): Promise<void> {
  const blockingHit = await queryOptionalRow<{ expiresAt: string }>(
    database,
    sql`
      SELECT expires_at AS "expiresAt" FROM rate_limit_hits
      WHERE subject_hash = ${subjectHash} AND limit_name = ${name} AND expires_at > ${now}
      ORDER BY expires_at DESC OFFSET ${RATE_LIMITS[name].maxHitCount - 1} LIMIT 1`,
  );
  if (!blockingHit) return;

  const retryAfterSeconds = differenceInSeconds(blockingHit.expiresAt, now, { roundingMethod: 'ceil' });
  throw new RequestError(retryAfterSeconds > 60 ? 'retry_in_minutes' : 'retry_in_seconds', {
    parameters: { secondCount: retryAfterSeconds, minuteCount: Math.ceil(retryAfterSeconds / 60) },
    retryAfterSeconds,
  });
}

/** Returns the ID of the hit. */
export async function insertRateLimitHit(
  database: Queryable,
  { name, subjectHash }: RateLimit,
  now: Date,
): Promise<string> {
  const expiresAt = addSeconds(now, RATE_LIMITS[name].windowSeconds);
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
