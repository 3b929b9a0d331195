import type { Job } from '../../jobs/job.js';
import { expandBroadcasts } from './broadcasts.js';

export const notificationJobs: Job[] = [{ pattern: '* * * * * *', run: expandBroadcasts }];
