import { subDays } from 'date-fns';

import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../job.js';
import { deleteUnreferencedFiles } from './queries.js';

// An attachment is uploaded while its form is still open, so a new file is unreferenced for a while.
const GRACE_PERIOD_DAYS = 7;

async function purgeUnreferencedFiles({ pool, clock }: Dependencies): Promise<void> {
  await deleteUnreferencedFiles(pool, subDays(clock.getCurrentTime(), GRACE_PERIOD_DAYS));
}

export const fileJobs: Job[] = [{ pattern: '0 30 3 * * *', run: purgeUnreferencedFiles }];
