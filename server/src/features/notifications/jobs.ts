import type { Job } from '../../jobs/job.js';
import { expandBroadcasts } from './broadcasts.js';
import { deliverBroadcastPushes, deliverDirectPushes } from './pushDelivery.js';

export const notificationJobs: Job[] = [
  { pattern: '* * * * * *', run: expandBroadcasts },
  { pattern: '* * * * * *', run: deliverDirectPushes },
  { pattern: '* * * * * *', run: deliverBroadcastPushes },
];
