import { differenceInSeconds } from 'date-fns';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { PoolClient } from 'pg';

import { RequestError } from '../../http/RequestError.js';
import type { ErrorCode } from '../../locales/errors/index.js';
import {
  findBlockingHit,
  insertRateLimitHits,
  lockRateLimits,
  type RateLimitHit,
  type RateLimitRow,
} from './rateLimitQueries.js';

/**
 * A requester is one contact at one address. Its limits are well below the contact's, so that one address cannot lock
 * the owner out elsewhere. An address's limits are loose, because everyone at a venue shares one.
 */
export const RATE_LIMITS = {
  resend: { maxHitCount: 1, windowSeconds: 30 },
  sendPerRequester: { maxHitCount: 6, windowSeconds: secondsInHour },
  sendPerContact: { maxHitCount: 20, windowSeconds: secondsInHour },
  sendPerAddress: { maxHitCount: 1000, windowSeconds: secondsInHour },
  smsPerAddress: { maxHitCount: 600, windowSeconds: secondsInDay, errorCode: 'sms_limit_reached' },
  wrongCodeBurst: { maxHitCount: 5, windowSeconds: 10 * secondsInMinute },
  wrongCodePerRequester: { maxHitCount: 20, windowSeconds: secondsInDay },
  wrongCodePerContact: { maxHitCount: 100, windowSeconds: secondsInDay },
  wrongCodePerAddress: { maxHitCount: 600, windowSeconds: secondsInHour },
  // Each of these actions notifies staff.
  clubApplicationPerUser: { maxHitCount: 5, windowSeconds: secondsInDay },
  membershipRequestPerUser: { maxHitCount: 30, windowSeconds: secondsInDay },
  identityChangePerSkater: { maxHitCount: 10, windowSeconds: secondsInDay },
  reentryPerSkaterAndEvent: { maxHitCount: 5, windowSeconds: secondsInDay },
  reentryPerUser: { maxHitCount: 20, windowSeconds: secondsInDay },
} as const;

export type RateLimit = RateLimitRow & { errorCode?: ErrorCode };

/** `subject` is stored, so it is an ID or a hash, never a contact or an address. */
export function buildRateLimit(name: keyof typeof RATE_LIMITS, subject: string): RateLimit {
  return { ...RATE_LIMITS[name], name, subject };
}

/** Locks `limits`, and throws a 429 that says when to retry if the sliding window of one is full. */
export async function assertWithinRateLimits(
  client: PoolClient,
  limits: RateLimit[],
  now: Date,
): Promise<void> {
  await lockRateLimits(client, limits);
  const blockingHit = await findBlockingHit(client, limits, now);
  if (!blockingHit) return;

  const retryAfterSeconds = differenceInSeconds(blockingHit.expiresAt, now, { roundingMethod: 'ceil' });
  const errorCode = limits.find((limit) => limit.name === blockingHit.name)?.errorCode;
  throw new RequestError(errorCode ?? getRetryErrorCode(retryAfterSeconds), {
    parameters: {
      secondCount: retryAfterSeconds,
      minuteCount: Math.ceil(retryAfterSeconds / secondsInMinute),
      hourCount: Math.ceil(retryAfterSeconds / secondsInHour),
    },
    retryAfterSeconds,
  });
}

/** Counts one hit against each of `limits`, or throws a 429. A rollback takes the hits back. */
export async function consumeRateLimits(
  client: PoolClient,
  limits: RateLimit[],
  now: Date,
): Promise<RateLimitHit[]> {
  await assertWithinRateLimits(client, limits, now);
  return insertRateLimitHits(client, limits, now);
}

function getRetryErrorCode(retryAfterSeconds: number): ErrorCode {
  if (retryAfterSeconds > secondsInHour) return 'retry_in_hours';
  return retryAfterSeconds > secondsInMinute ? 'retry_in_minutes' : 'retry_in_seconds';
}
