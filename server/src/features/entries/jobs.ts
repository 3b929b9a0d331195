import type { Job } from '../../job.js';
import { expireUnapprovedEntries, expireUnpaidEntries } from './expiry.js';

export const entryJobs: Job[] = [
  { pattern: '*/5 * * * * *', run: expireUnpaidEntries },
  { pattern: '0 */10 * * * *', run: expireUnapprovedEntries },
];
