import type { Job } from '../../job.js';
import { expandBroadcasts } from './expansion.js';

export const broadcastJobs: Job[] = [{ pattern: '* * * * * *', run: expandBroadcasts }];
