import type { PoolClient } from 'pg';

import { assertDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import { getAssociationDate } from '../../time/calendar.js';
import { insertAuditRecords } from '../audit/queries.js';
import type { LockedEntry } from '../entries/lockQueries.js';
import { getEntry } from '../entries/queries.js';
import { assertPayable, hasExpiredUnpaid, lockEntriesForPayment } from '../entries/reinstatement.js';
import type { Entry } from '../entries/schemas.js';
import { transitionEntries } from '../entries/transitions.js';
import { readManagedEvent } from '../events/managedEvents.js';
import { type EventRow, getEvent } from '../events/queries.js';
import {
  deletePendingRefunds,
  findLatePaymentId,
  insertCashPayment,
  listReinstatableEntries,
  listUnpaidEntries,
} from './organizerQueries.js';
import type { NewCashPayment } from './schemas.js';

export async function readUnpaidEntries(
  { pool, clock }: Dependencies,
  user: SessionUser,
  eventId: string,
  query: PageQuery,
): Promise<Page<Entry>> {
  await readManagedEvent(pool, user, eventId);
  return listUnpaidEntries(pool, eventId, query, getAssociationDate(clock.getCurrentTime()));
}

export async function readReinstatableEntries(
  { pool, clock }: Dependencies,
  user: SessionUser,
  eventId: string,
  query: PageQuery,
): Promise<Page<Entry>> {
  await readManagedEvent(pool, user, eventId);
  return listReinstatableEntries(pool, eventId, query, getAssociationDate(clock.getCurrentTime()));
}

/** Also reinstates an entry that expired unpaid, because cash rarely reaches an organizer within 30 minutes. */
export function recordCashPayment(
  { pool, clock }: Dependencies,
  user: SessionUser,
  entryId: string,
  { id }: NewCashPayment,
): Promise<Entry> {
  return runInTransaction(pool, async (client) => {
    const now = clock.getCurrentTime();
    const { entry, event } = await lockManagedEntry(client, user, entryId, now);
    await assertNotCreated(client, 'payments', id);
    await assertPayable(client, entry, event, now);
    if (hasExpiredUnpaid(entry) && (await findLatePaymentId(client, entryId))) {
      throw new RequestError('cash_after_late_payment');
    }

    await insertCashPayment(client, { id, entryId, amountPaise: entry.feePaise }, now);
    await transitionEntries(client, [entry], {
      status: 'pending_club',
      actorId: user.id,
      paymentIds: [id],
      changedAt: now,
    });
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'entry_cash_recorded',
      targetIds: [entryId],
      details: { amountPaise: entry.feePaise },
      createdAt: now,
    });
    return getEntry(client, entryId);
  });
}

/** Funds an expired entry with its late gateway payment. A repeat changes nothing. */
export function reinstateEntry(
  { pool, clock }: Dependencies,
  user: SessionUser,
  entryId: string,
): Promise<Entry> {
  return runInTransaction(pool, async (client) => {
    const now = clock.getCurrentTime();
    const { entry, event } = await lockManagedEntry(client, user, entryId, now);
    if (entry.status === 'pending_club' || entry.status === 'confirmed') return getEntry(client, entryId);
    await assertPayable(client, entry, event, now);
    const paymentId = await findLatePaymentId(client, entryId);
    if (!paymentId) throw new RequestError('reinstatement_needs_payment');

    await deletePendingRefunds(client, [paymentId]);
    await transitionEntries(client, [entry], {
      status: 'pending_club',
      actorId: user.id,
      paymentIds: [paymentId],
      changedAt: now,
    });
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'entry_reinstated',
      targetIds: [entryId],
      createdAt: now,
    });
    return getEntry(client, entryId);
  });
}

async function lockManagedEntry(
  client: PoolClient,
  user: SessionUser,
  entryId: string,
  now: Date,
): Promise<{ entry: Entry & LockedEntry; event: EventRow }> {
  const storedEntry = await getEntry(client, entryId);
  const [entry] = await lockEntriesForPayment(client, storedEntry.eventId, [storedEntry], now);
  if (!entry) throw new RequestError('not_found');
  const event = await getEvent(client, entry.eventId);
  assertDistrictScope(user, event.districtId);
  return { entry, event };
}
