/** Each function writes a refund's status and notifies the owner. The caller holds the lock of `entry`. */
import type { PoolClient } from 'pg';

import type { LockedEntry } from '../entries/lockQueries.js';
import { insertNotifications, type NotificationDraft } from '../notifications/outboxQueries.js';
import { insertRefund, markRefunded, type RefundReference } from './queries.js';
import type { Refund } from './schemas.js';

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
  await insertRefund(client, payment.id, createdAt);
  await insertNotifications(client, [buildNotification('refund_due', entry, payment.amountPaise)], createdAt);
}

export async function completeRefund(
  client: PoolClient,
  { entry, refund }: { entry: LockedEntry; refund: Refund },
  reference: RefundReference,
  refundedAt: Date,
): Promise<void> {
  await markRefunded(client, refund, reference, refundedAt);
  await insertNotifications(
    client,
    [buildNotification('refund_completed', entry, refund.amountPaise)],
    refundedAt,
  );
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
