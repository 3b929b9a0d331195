/** The organizer's side of a transfer. */
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Decision } from '../../http/fields.js';
import { RequestError } from '../../http/RequestError.js';
import { expireOverdueEntries } from '../entries/expiry.js';
import { readManagedEvent } from '../events/managedEvents.js';
import { findReversalRefusal, getTransfer, getTransferTotals, listTransfers } from './queries.js';
import type {
  Transfer,
  TransferDecision,
  TransferDecisionResult,
  TransferListQuery,
  TransferPage,
  TransferStatus,
} from './schemas.js';
import { markTransfersNotReceived, markTransfersReceived } from './transitions.js';
import { type LockedTransfer, lockTransfer, lockTransfers } from './writeQueries.js';

type CheckedTransfer = { id: string; expectedReference?: string };

export async function readTransfers(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
  query: TransferListQuery,
): Promise<TransferPage> {
  await readManagedEvent(pool, user, eventId);
  const [page, totals] = await Promise.all([
    listTransfers(pool, eventId, query),
    getTransferTotals(pool, eventId, query.status),
  ]);
  return { ...page, ...totals };
}

export function decideTransfers(
  { pool, clock }: Dependencies,
  user: SessionUser,
  eventId: string,
  { transfers: checkedTransfers, ...decision }: { transfers: CheckedTransfer[] } & Decision,
): Promise<TransferDecisionResult[]> {
  return runInTransaction(pool, async (client) => {
    await readManagedEvent(client, user, eventId);
    const transferIds = checkedTransfers.map(({ id }) => id);
    const { transfers, entries: lockedEntries } = await lockTransfers(client, eventId, transferIds);
    const decidedAt = clock.getCurrentTime();
    const expiredEntries = new Set(await expireOverdueEntries(client, lockedEntries, decidedAt));
    const entries = lockedEntries.map((entry) =>
      expiredEntries.has(entry) ? { ...entry, status: 'withdrawn' as const } : entry,
    );

    const status = decision.decision === 'approve' ? 'received' : 'not_received';
    const transfersById = new Map(transfers.map((transfer) => [transfer.id, transfer]));
    const results = checkedTransfers.map(({ id, expectedReference }) => ({
      id,
      outcome: getOutcome(user, transfersById.get(id), status, expectedReference),
    }));
    const decidedIds = new Set(results.filter(({ outcome }) => outcome === 'decided').map(({ id }) => id));
    const change = { transfers: transfers.filter(({ id }) => decidedIds.has(id)), entries, user, decidedAt };

    if (decision.decision === 'approve') await markTransfersReceived(client, change);
    else await markTransfersNotReceived(client, change, decision.reason, 'entry_transfer_not_received');
    return results;
  });
}

export async function decideTransfer(
  dependencies: Dependencies,
  user: SessionUser,
  transferId: string,
  { expectedReference, ...decision }: TransferDecision,
): Promise<Transfer> {
  const { eventId } = await getTransfer(dependencies.pool, transferId);
  const transfers = [{ id: transferId, expectedReference }];
  for (const { outcome } of await decideTransfers(dependencies, user, eventId, { ...decision, transfers })) {
    if (outcome !== 'decided' && outcome !== 'unchanged') throw new RequestError(outcome);
  }
  return getTransfer(dependencies.pool, transferId);
}

/** Takes back "received". The same organizer's repeat changes nothing. */
export function reverseTransfer(
  { pool, clock }: Dependencies,
  user: SessionUser,
  transferId: string,
  reason: string,
): Promise<Transfer> {
  return runInTransaction(pool, async (client) => {
    const storedTransfer = await getTransfer(client, transferId);
    await readManagedEvent(client, user, storedTransfer.eventId);
    const { transfer, entries } = await lockTransfer(client, storedTransfer);
    if (transfer.status === 'not_received') {
      if (transfer.decidedBy !== user.id) throw new RequestError('transfer_already_decided');
      return getTransfer(client, transferId);
    }
    const errorCode = await findReversalRefusal(client, transferId);
    if (errorCode) throw new RequestError(errorCode);

    const change = { transfers: [transfer], entries, user, decidedAt: clock.getCurrentTime() };
    await markTransfersNotReceived(client, change, reason, 'entry_transfer_reversed');
    return getTransfer(client, transferId);
  });
}

/** A transfer's amount never changes, so its reference identifies what the organizer checked. */
function getOutcome(
  user: SessionUser,
  transfer: LockedTransfer | undefined,
  decidedStatus: TransferStatus,
  expectedReference: string | undefined,
): TransferDecisionResult['outcome'] {
  if (!transfer) return 'not_found';
  if (transfer.status === decidedStatus && transfer.decidedBy === user.id) return 'unchanged';
  if (transfer.status !== 'reported') return 'transfer_already_decided';
  return expectedReference && expectedReference !== transfer.reference ? 'transfer_changed' : 'decided';
}
