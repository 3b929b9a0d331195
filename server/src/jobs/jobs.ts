import type { Dependencies } from '../dependencies.js';
import { expireUnapprovedEntries, expireUnpaidEntries } from '../features/entries/expiry.js';
import { expandBroadcasts } from '../features/notifications/broadcasts.js';

export type Job = {
  /** A cron pattern with a seconds field, in the association's time zone. */
  pattern: string;
  /** Idempotent, and safe to run on several instances at once. */
  run: (dependencies: Dependencies) => Promise<void>;
};

export const JOBS: Job[] = [
  { pattern: '*/5 * * * * *', run: expireUnpaidEntries },
  { pattern: '0 */10 * * * *', run: expireUnapprovedEntries },
  { pattern: '* * * * * *', run: expandBroadcasts },
];
