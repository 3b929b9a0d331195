/** A job applies each timeout. The writes that depend on one apply it too, so no result depends on a job's timing. */
import type { PoolClient } from 'pg';

import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getAssociationDate } from '../../time/calendar.js';
import { type LockedEntry, lockEntries } from './lockQueries.js';
import type { Entry } from './schemas.js';
import { listUnapprovedEntryIds, listUnpaidEntryIds } from './transitionQueries.js';
import { transitionEntries } from './transitions.js';

export function isPaymentOverdue(
  { status, paymentDeadline }: Pick<Entry, 'status' | 'paymentDeadline'>,
  now: Date,
): boolean {
  return status === 'pending_payment' && paymentDeadline !== null && new Date(paymentDeadline) <= now;
}

/**
 * Withdraws those of the locked `entries` whose payment window has ended, and returns them. An entry with a
 * reported transfer has no deadline, and waits until its event ends.
 */
export async function expireOverdueEntries(
  client: PoolClient,
  entries: LockedEntry[],
  now: Date,
): Promise<LockedEntry[]> {
  const today = getAssociationDate(now);
  const isUnverifiedAfterEvent = ({ status, paymentDeadline, endDate }: LockedEntry): boolean =>
    status === 'pending_payment' && paymentDeadline === null && endDate < today;
  const overdueEntries = entries.filter(
    (entry) => isPaymentOverdue(entry, now) || isUnverifiedAfterEvent(entry),
  );
  await transitionEntries(client, overdueEntries, {
    status: 'withdrawn',
    cause: 'payment_expired',
    actorId: null,
    changedAt: now,
  });
  return overdueEntries;
}

/**
 * Rejects those of the locked `entries` that their club had not decided when the event ended, which flags
 * their refunds. Returns all of `entries`, each with its resulting status.
 */
export async function rejectUndecidedEntries(
  client: PoolClient,
  entries: LockedEntry[],
  now: Date,
): Promise<LockedEntry[]> {
  const today = getAssociationDate(now);
  const isOverdue = (entry: LockedEntry): boolean => entry.status === 'pending_club' && entry.endDate < today;
  await transitionEntries(client, entries.filter(isOverdue), {
    status: 'rejected',
    cause: 'approval_expired',
    actorId: null,
    reason: 'Not approved before the event',
    changedAt: now,
  });
  return entries.map((entry) => (isOverdue(entry) ? { ...entry, status: 'rejected' } : entry));
}

export async function expireUnpaidEntries({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const entryIds = await listUnpaidEntryIds(pool, now, getAssociationDate(now));
  if (entryIds.length === 0) return;

  await runInTransaction(pool, async (client) =>
    expireOverdueEntries(client, await lockEntries(client, entryIds), now),
  );
}

export async function expireUnapprovedEntries({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const entryIds = await listUnapprovedEntryIds(pool, getAssociationDate(now));
  if (entryIds.length === 0) return;

  await runInTransaction(pool, async (client) =>
    rejectUndecidedEntries(client, await lockEntries(client, entryIds), now),
  );
}
