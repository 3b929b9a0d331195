/** Each function writes the status of transfers, and its effect on their payments, entries and refunds. */
import type { PoolClient } from 'pg';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { insertAuditRecords } from '../audit/queries.js';
import type { LockedEntry } from '../entries/lockQueries.js';
import { calculateReportDeadline } from '../entries/paymentState.js';
import { isActiveStatus } from '../entries/statuses.js';
import { transitionEntries } from '../entries/transitions.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { deletePendingRefunds } from '../payments/organizerQueries.js';
import { flagPaymentForRefund } from '../refunds/transitions.js';
import {
  clearFundingPayments,
  type LockedTransfer,
  updatePaymentDeadlines,
  updateTransferResults,
} from './writeQueries.js';

type TransferChange = {
  transfers: LockedTransfer[];
  /** Holds every entry of `transfers`. */
  entries: LockedEntry[];
  user: SessionUser;
  decidedAt: Date;
};

type TransferPayment = LockedTransfer['payments'][number] & { entry: LockedEntry; payerUserId: string };

/** A payment funds its entry if that still awaits its fee, and is flagged for refund otherwise. */
export async function markTransfersReceived(client: PoolClient, change: TransferChange): Promise<void> {
  const { transfers, user, decidedAt } = change;
  const payments = listPayments(change);
  const fundingPayments = payments.filter(({ entry }) => entry.status === 'pending_payment');
  const surplusPayments = payments.filter(({ entry }) => entry.status !== 'pending_payment');

  await updateTransferResults(client, listIds(transfers), {
    status: 'received',
    decidedBy: user.id,
    decidedAt,
  });
  await transitionEntries(
    client,
    fundingPayments.map(({ entry }) => entry),
    { status: 'pending_club', actorId: user.id, paymentIds: listIds(fundingPayments), changedAt: decidedAt },
  );
  for (const payment of surplusPayments)
    await flagPaymentForRefund(client, payment.entry, payment, decidedAt);
  await insertAuditRecords(client, {
    actorId: user.id,
    action: 'entry_transfer_received',
    targetIds: payments.map(({ entryId }) => entryId),
    createdAt: decidedAt,
  });
}

/** For reported and for received transfers. An active entry that no other payment funds awaits its fee again. */
export async function markTransfersNotReceived(
  client: PoolClient,
  change: TransferChange,
  reason: string,
  auditAction: 'entry_transfer_not_received' | 'entry_transfer_reversed',
): Promise<void> {
  const { transfers, user, decidedAt } = change;
  const payments = listPayments(change);
  const isFundingActiveEntry = ({ entry, isFunding }: TransferPayment): boolean =>
    isFunding && isActiveStatus(entry.status);
  const fundedEntries = payments.filter(isFundingActiveEntry).map(({ entry }) => entry);
  const otherPayments = payments.filter((payment) => !isFundingActiveEntry(payment));
  const waitingEntries = otherPayments
    .map(({ entry }) => entry)
    .filter(({ status }) => status === 'pending_payment');

  await deletePendingRefunds(client, listIds(payments));
  await updateTransferResults(client, listIds(transfers), {
    status: 'not_received',
    reason,
    decidedBy: user.id,
    decidedAt,
  });
  await transitionEntries(client, fundedEntries, {
    status: 'pending_payment',
    actorId: user.id,
    reason,
    notificationType: 'entry_payment_reversed',
    changedAt: decidedAt,
  });
  await clearFundingPayments(client, listIds(payments));
  await updatePaymentDeadlines(
    client,
    listIds([...fundedEntries, ...waitingEntries]),
    calculateReportDeadline(decidedAt),
  );
  await insertNotifications(
    client,
    otherPayments.map(({ entry, payerUserId }) => ({
      recipient: { userId: payerUserId },
      type: entry.status === 'pending_payment' ? 'transfer_due_again' : 'transfer_not_received',
      targetId: entry.id,
      skaterId: entry.skaterId,
      parameters: { eventTitle: entry.eventTitle, reason },
    })),
    decidedAt,
  );
  await insertAuditRecords(client, {
    actorId: user.id,
    action: auditAction,
    targetIds: payments.map(({ entryId }) => entryId),
    reason,
    createdAt: decidedAt,
  });
}

function listPayments({ transfers, entries }: TransferChange): TransferPayment[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return transfers.flatMap(({ payments, payerUserId }) =>
    payments.map((payment) => {
      const entry = entriesById.get(payment.entryId);
      if (!entry) throw new Error(`Entry is not locked: entryId=${payment.entryId} paymentId=${payment.id}`);
      return { ...payment, entry, payerUserId };
    }),
  );
}

function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
