import { subYears } from 'date-fns';

import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../job.js';
import { deliverEmails } from './emailDelivery.js';
import { deliverBroadcastPushes, deliverDirectPushes } from './pushDelivery.js';
import { deleteReadNotifications } from './queries.js';

// Keeps each statement short, also when a state circular's rows all reach their age at once.
const PURGE_BATCH_SIZE = 5000;

async function purgeReadNotifications({ pool, clock }: Dependencies): Promise<void> {
  const threshold = subYears(clock.getCurrentTime(), 1);
  let deletedCount = PURGE_BATCH_SIZE;
  while (deletedCount === PURGE_BATCH_SIZE) {
    deletedCount = await deleteReadNotifications(pool, threshold, PURGE_BATCH_SIZE);
  }
}

export const notificationJobs: Job[] = [
  { pattern: '* * * * * *', run: deliverDirectPushes },
  { pattern: '* * * * * *', run: deliverBroadcastPushes },
  { pattern: '* * * * * *', run: deliverEmails },
  { pattern: '0 35 * * * *', run: purgeReadNotifications },
];
