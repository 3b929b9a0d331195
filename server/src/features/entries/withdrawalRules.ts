import type { ErrorCode } from '../../locales/errors/index.js';
import { isBeforeDeadline } from '../events/deadline.js';
import type { LockedEntry } from './lockQueries.js';
import { isActiveStatus } from './statuses.js';

/** Returns why the owner cannot withdraw `entry`, whether directly or by deleting the skater or the account. */
export function findWithdrawalRefusal(entry: LockedEntry, now: Date): ErrorCode | undefined {
  if (!isActiveStatus(entry.status)) return 'entry_not_active';
  if (!isBeforeDeadline(entry, now)) return 'withdrawal_closed';
  return entry.checkedInAt ? 'entry_checked_in' : undefined;
}
