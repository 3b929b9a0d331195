/** Each function writes a refund's status, with its notification and audit record, under its entry's lock. */
import type { PoolClient } from 'pg';

import type { AuditAction } from '../audit/actions.js';
import { insertAuditRecords } from '../audit/queries.js';
import { type LockedEntry, lockEntry } from '../entries/lockQueries.js';
import { insertPaymentRefund } from '../entries/transitionQueries.js';
import { insertNotifications, type NotificationDraft } from '../notifications/outboxQueries.js';
import { getRefund, type RefundRow } from './queries.js';
import type { RefundMethod } from './schemas.js';
import { lockRefundRow, markRefunded, markRefundRefused, type RefundResult } from './writeQueries.js';

type LockedRefund = { entry: LockedEntry; refund: RefundRow };

/** `actorId` is `null` for a refund whose request has its own audit record, as in the first release. */
type RefundChange = LockedRefund & { actorId: string | null; changedAt: Date };

const rupeeFormat = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: 'INR',
  trailingZeroDisplay: 'stripIfInteger',
});

/** For a successful `payment` that funds nothing, because `entry` is already paid or is no longer active. */
export async function flagPaymentForRefund(
  client: PoolClient,
  entry: LockedEntry,
  payment: { id: string; amountPaise: number },
  createdAt: Date,
): Promise<void> {
  await insertPaymentRefund(client, payment.id, createdAt);
  await insertNotifications(client, [buildNotification('refund_due', entry, payment.amountPaise)], createdAt);
}

export async function lockRefund(client: PoolClient, refundId: string): Promise<LockedRefund> {
  const { entryId } = await getRefund(client, refundId);
  const entry = await lockEntry(client, entryId);
  await lockRefundRow(client, refundId);
  return { entry, refund: await getRefund(client, refundId) };
}

export async function completeRefund(
  client: PoolClient,
  change: RefundChange,
  result: RefundResult,
): Promise<void> {
  const { entry, refund, actorId, changedAt } = change;
  await markRefunded(client, refund, result, actorId, changedAt);
  await insertNotifications(
    client,
    [buildNotification('refund_completed', entry, refund.amountPaise)],
    changedAt,
  );
  await auditRefund(client, change, 'refund_processed', result.method);
}

/** For a refund that the provider has not made and will not make. */
export async function returnRefundToQueue(
  client: PoolClient,
  change: RefundChange,
  action: 'refund_refused' | 'refund_stopped',
): Promise<void> {
  await markRefundRefused(client, change.refund.id, change.changedAt);
  await auditRefund(client, change, action, 'provider');
}

async function auditRefund(
  client: PoolClient,
  { refund, actorId, changedAt }: RefundChange,
  action: AuditAction,
  method: RefundMethod,
): Promise<void> {
  if (!actorId) return;
  const details = { method, amountPaise: refund.amountPaise };
  await insertAuditRecords(client, {
    actorId,
    action,
    targetIds: [refund.id],
    details,
    createdAt: changedAt,
  });
}

function buildNotification(
  type: 'refund_due' | 'refund_completed',
  entry: LockedEntry,
  amountPaise: number,
): NotificationDraft {
  return {
    recipient: { userId: entry.ownerUserId },
    type,
    targetId: entry.id,
    skaterId: entry.skaterId,
    parameters: { eventTitle: entry.eventTitle, amount: rupeeFormat.format(amountPaise / 100) },
  };
}
