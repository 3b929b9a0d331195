import { addSeconds, differenceInSeconds } from 'date-fns';

import type { Queryable } from '../../database/query.js';
import { RequestError } from '../../http/RequestError.js';
import { findBlockingHit, insertRateLimitHit } from './rateLimitQueries.js';

export const RATE_LIMITS = {
  resend: { maxHitCount: 1, windowSeconds: 30 },
  sendPerContact: { maxHitCount: 6, windowSeconds: 3600 },
  // Loose, because everyone at a venue shares one address.
  sendPerAddress: { maxHitCount: 1000, windowSeconds: 3600 },
  wrongCode: { maxHitCount: 5, windowSeconds: 600 },
};

export type RateLimit = { name: keyof typeof RATE_LIMITS; subjectHash: string };

/** Throws a 429 that says when to retry, if the sliding window of `limit` is full. */
export async function assertWithinRateLimit(database: Queryable, limit: RateLimit, now: Date): Promise<void> {
  const blockingHit = await findBlockingHit(database, limit, RATE_LIMITS[limit.name].maxHitCount, now);
  if (!blockingHit) return;

  const retryAfterSeconds = differenceInSeconds(blockingHit.expiresAt, now, { roundingMethod: 'ceil' });
  throw new RequestError(retryAfterSeconds > 60 ? 'retry_in_minutes' : 'retry_in_seconds', {
    parameters: { secondCount: retryAfterSeconds, minuteCount: Math.ceil(retryAfterSeconds / 60) },
    retryAfterSeconds,
  });
}

/** Returns the ID of the hit. */
export function recordRateLimitHit(database: Queryable, limit: RateLimit, now: Date): Promise<string> {
  return insertRateLimitHit(database, limit, addSeconds(now, RATE_LIMITS[limit.name].windowSeconds));
}
