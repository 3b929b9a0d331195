import { subDays } from 'date-fns';
import sql from 'sql-template-tag';

import { executeStatement } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../jobs/job.js';

// An attachment is uploaded while its form is still open, so a new file is unreferenced for a while.
const GRACE_PERIOD_DAYS = 7;

async function purgeUnreferencedFiles({ pool, clock }: Dependencies): Promise<void> {
  await executeStatement(
    pool,
    sql`
      DELETE FROM files
      WHERE created_at <= ${subDays(clock.getCurrentTime(), GRACE_PERIOD_DAYS)}
        AND NOT EXISTS (SELECT FROM skaters WHERE photo_file_id = files.id)
        AND id::text NOT IN (SELECT unnest(documents) FROM events UNION SELECT unnest(attachments) FROM circulars)`,
  );
}

export const fileJobs: Job[] = [{ pattern: '0 30 3 * * *', run: purgeUnreferencedFiles }];
