import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../job.js';
import { deleteExpiredCodes } from './codeQueries.js';
import { deleteExpiredRateLimitHits } from './rateLimitQueries.js';
import { deleteExpiredSessions } from './sessionQueries.js';

async function purgeExpiredCredentials({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  await deleteExpiredCodes(pool, now);
  await deleteExpiredRateLimitHits(pool, now);
  await deleteExpiredSessions(pool, now);
}

export const authJobs: Job[] = [{ pattern: '0 15 * * * *', run: purgeExpiredCredentials }];
