/** The payer's side of a transfer. */
import type { PoolClient } from 'pg';

import { assertAllowed, assertSkaterOwner } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { isReportable } from '../entries/paymentState.js';
import { listEntriesById } from '../entries/queries.js';
import { assertPayable, hasExpiredUnpaid, lockEntriesForPayment } from '../entries/reinstatement.js';
import type { Entry } from '../entries/schemas.js';
import { transitionEntries } from '../entries/transitions.js';
import { type EventRow, getEvent } from '../events/queries.js';
import { updatePaymentRemindersAsRead } from '../notifications/queries.js';
import { getTransfer, isReferenceRecorded } from './queries.js';
import type { NewTransfer, Transfer } from './schemas.js';
import {
  insertTransfer,
  lockTransfer,
  updatePaymentDeadlines,
  updateTransferReference,
} from './writeQueries.js';

/** Stops the clock of the entries, and reinstates those that expired within the report window. */
export function reportTransfer(
  { pool, clock }: Dependencies,
  user: SessionUser,
  { id, entryIds, reference }: NewTransfer,
): Promise<Transfer> {
  return runInTransaction(pool, async (client) => {
    const storedEntries = await listEntriesById(client, entryIds);
    const eventId = storedEntries[0]?.eventId;
    if (!eventId || storedEntries.length < entryIds.length) throw new RequestError('not_found');
    for (const entry of storedEntries) assertSkaterOwner(user, entry.ownerUserId);
    if (storedEntries.some((entry) => entry.eventId !== eventId))
      throw new RequestError('transfer_spans_events');

    const now = clock.getCurrentTime();
    const entries = await lockEntriesForPayment(client, eventId, storedEntries, now);
    await assertNotCreated(client, 'transfers', id);
    await assertReportable(client, entries, await getEvent(client, eventId), now);
    await assertReferenceUnused(client, reference);

    await insertTransfer(client, { id, eventId, payerUserId: user.id, reference, entries }, now);
    await updatePaymentDeadlines(client, entryIds, null);
    await transitionEntries(client, entries.filter(hasExpiredUnpaid), {
      status: 'pending_payment',
      actorId: user.id,
      notificationType: 'entry_payment_reported',
      changedAt: now,
    });
    await updatePaymentRemindersAsRead(client, entries);
    return getTransfer(client, id);
  });
}

export function correctTransferReference(
  { pool }: Dependencies,
  user: SessionUser,
  transferId: string,
  reference: string,
): Promise<Transfer> {
  return runInTransaction(pool, async (client) => {
    const { transfer } = await lockTransfer(client, await getTransfer(client, transferId));
    assertAllowed(transfer.payerUserId === user.id);
    if (transfer.status !== 'reported') throw new RequestError('transfer_already_decided');

    if (reference !== transfer.reference) {
      await assertReferenceUnused(client, reference);
      await updateTransferReference(client, transferId, reference);
    }
    return getTransfer(client, transferId);
  });
}

async function assertReportable(
  client: PoolClient,
  entries: Entry[],
  event: EventRow,
  now: Date,
): Promise<void> {
  if (!event.payee) throw new RequestError('transfer_not_accepted');
  for (const entry of entries) {
    await assertPayable(client, entry, event, now);
    if (entry.paymentState === 'verifying') throw new RequestError('transfer_already_reported');
    if (!isReportable(entry, now)) throw new RequestError('transfer_report_closed');
  }
  const skaterCount = new Set(entries.map((entry) => entry.skaterId)).size;
  if (skaterCount < entries.length) throw new RequestError('reinstatement_superseded');
}

async function assertReferenceUnused(client: PoolClient, reference: string): Promise<void> {
  if (await isReferenceRecorded(client, reference)) {
    throw new RequestError('reference_taken', { field: 'reference' });
  }
}
