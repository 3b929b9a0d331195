import sql from 'sql-template-tag';

import { executeStatement } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../jobs/job.js';
import { getSessionExpiryThreshold } from './sessions.js';

async function purgeExpiredCredentials({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  await executeStatement(pool, sql`DELETE FROM verification_codes WHERE expires_at <= ${now}`);
  await executeStatement(pool, sql`DELETE FROM rate_limit_hits WHERE expires_at <= ${now}`);
  await executeStatement(
    pool,
    sql`DELETE FROM sessions WHERE last_used_at <= ${getSessionExpiryThreshold(now)}`,
  );
}

export const authJobs: Job[] = [{ pattern: '0 15 * * * *', run: purgeExpiredCredentials }];
