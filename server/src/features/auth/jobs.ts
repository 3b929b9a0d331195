import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../jobs/job.js';
import { deleteExpiredCodes } from './queries.js';
import { deleteExpiredRateLimitHits } from './rateLimits.js';
import { deleteExpiredSessions } from './sessions.js';

async function purgeExpiredCredentials({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  await deleteExpiredCodes(pool, now);
  await deleteExpiredRateLimitHits(pool, now);
  await deleteExpiredSessions(pool, now);
}

export const authJobs: Job[] = [{ pattern: '0 15 * * * *', run: purgeExpiredCredentials }];
