import type { Job } from '../../job.js';
import { deliverBroadcastPushes, deliverDirectPushes } from './pushDelivery.js';

export const notificationJobs: Job[] = [
  { pattern: '* * * * * *', run: deliverDirectPushes },
  { pattern: '* * * * * *', run: deliverBroadcastPushes },
];
