import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { type Queryable, queryRows } from '../../database/query.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getAssociationDate } from '../../time/calendar.js';
import { type LockedEntry, lockEntries } from './locking.js';
import { transitionEntries } from './transitions.js';

/** Withdraws those of the locked `entries` whose payment window has ended, and returns them. */
export async function expireOverdueEntries(
  client: PoolClient,
  entries: LockedEntry[],
  now: Date,
): Promise<LockedEntry[]> {
  const overdueEntries = entries.filter(
    ({ status, paymentDeadline }) =>
      status === 'pending_payment' && paymentDeadline && new Date(paymentDeadline) <= now,
  );
  await transitionEntries(client, overdueEntries, {
    status: 'withdrawn',
    cause: 'payment_expired',
    actorId: null,
    changedAt: now,
  });
  return overdueEntries;
}

export async function expireUnpaidEntries({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const entryIds = await listEntryIds(
    pool,
    sql`entries.status = 'pending_payment' AND entries.payment_deadline <= ${now}`,
  );
  if (entryIds.length === 0) return;

  await runInTransaction(pool, async (client) =>
    expireOverdueEntries(client, await lockEntries(client, entryIds), now),
  );
}

/** Rejects the entries that their club had not decided when the event ended, which flags their refunds. */
export async function expireUnapprovedEntries({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const today = getAssociationDate(now);
  const entryIds = await listEntryIds(
    pool,
    sql`entries.status = 'pending_club' AND events.end_date < ${today}`,
  );
  if (entryIds.length === 0) return;

  await runInTransaction(pool, async (client) => {
    const entries = await lockEntries(client, entryIds);
    await transitionEntries(
      client,
      entries.filter((entry) => entry.status === 'pending_club' && entry.endDate < today),
      {
        status: 'rejected',
        cause: 'approval_expired',
        actorId: null,
        reason: 'Not approved before the event',
        changedAt: now,
      },
    );
  });
}

async function listEntryIds(database: Queryable, condition: Sql): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`SELECT entries.id FROM entries JOIN events ON events.id = entries.event_id WHERE ${condition}`,
  );
  return rows.map((row) => row.id);
}
