import type { PoolClient } from 'pg';

import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { PageQuery } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import type { PaymentProvider } from '../../integrations/paymentProvider.js';
import { getPaymentProvider } from '../../integrations/providerCalls.js';
import { insertAuditRecords } from '../audit/queries.js';
import { type LockedEntry, lockEntry } from '../entries/lockQueries.js';
import {
  claimProcessingRefunds,
  getRefund,
  getRefundQueueSummary,
  listUnfinishedRefunds,
  markRefundProcessing,
  markRefundRefused,
} from './queries.js';
import type { Refund, RefundQueue, RefundRequest } from './schemas.js';
import { completeRefund } from './transitions.js';

export async function readRefundQueue(
  { pool }: Dependencies,
  user: SessionUser,
  query: PageQuery,
): Promise<RefundQueue> {
  assertStateAdmin(user);
  const [page, summary] = await Promise.all([
    listUnfinishedRefunds(pool, query),
    getRefundQueueSummary(pool),
  ]);
  return { ...page, ...summary };
}

export async function processRefund(
  dependencies: Dependencies,
  user: SessionUser,
  refundId: string,
  { bankReference }: RefundRequest,
): Promise<Refund> {
  const { pool, clock } = dependencies;
  assertStateAdmin(user);
  const paymentProvider = bankReference ? null : getPaymentProvider(dependencies);

  const refund = await runInTransaction(pool, async (client) => {
    const { entry, refund } = await lockRefund(client, refundId);
    if (refund.status === 'processing') throw new RequestError('refund_in_progress');
    if (refund.status === 'refunded') throw new RequestError('refund_already_processed');
    if (bankReference) assertBankTransferAllowed(dependencies, refund);
    else assertNotRefused(refund);

    const now = clock.getCurrentTime();
    if (bankReference) await completeRefund(client, { entry, refund }, { bankReference }, now);
    else await markRefundProcessing(client, refundId, now);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'refund_processed',
      targetIds: [refundId],
      details: { method: bankReference ? 'bank_transfer' : 'provider', amountPaise: refund.amountPaise },
      createdAt: now,
    });
    return refund;
  });

  if (paymentProvider) await submitRefund(dependencies, paymentProvider, refund);
  const processedRefund = await getRefund(pool, refundId);
  if (processedRefund.status === 'pending') assertNotRefused(processedRefund);
  return processedRefund;
}

/** A deleted account's money goes back to the original payment method, unless the provider cannot return it. */
function assertBankTransferAllowed({ paymentProvider }: Dependencies, refund: Refund): void {
  if (!refund.ownerContact && paymentProvider && !refund.isRefusedByProvider) {
    throw new RequestError('refund_needs_provider', { field: 'bankReference' });
  }
}

function assertNotRefused(refund: Refund): void {
  if (refund.isRefusedByProvider) throw new RequestError('refund_refused');
}

export async function reconcileProcessingRefunds(dependencies: Dependencies): Promise<void> {
  const { pool, clock, paymentProvider } = dependencies;
  if (!paymentProvider) return;
  const refunds = await claimProcessingRefunds(pool, clock.getCurrentTime());
  await Promise.all(refunds.map((refund) => submitRefund(dependencies, paymentProvider, refund)));
}

/** Sends the processing refund to the provider. Without an answer the refund stays `processing`. */
async function submitRefund(
  { pool, clock, logger }: Dependencies,
  paymentProvider: PaymentProvider,
  { id, orderId, amountPaise }: Refund,
): Promise<void> {
  const result = await paymentProvider
    .refundOrder({ orderId, amountPaise })
    .catch((error: unknown) => logger.warn({ err: error, orderId }, 'Refund result is unknown'));
  if (!result) return;

  await runInTransaction(pool, async (client) => {
    const { entry, refund } = await lockRefund(client, id);
    if (refund.status === 'refunded') return;
    const now = clock.getCurrentTime();
    if ('providerRefundId' in result) await completeRefund(client, { entry, refund }, result, now);
    else await markRefundRefused(client, id, now);
  });
}

/** Takes the lock of the refund's entry, which guards the refund's status. */
async function lockRefund(
  client: PoolClient,
  refundId: string,
): Promise<{ entry: LockedEntry; refund: Refund }> {
  const { entryId } = await getRefund(client, refundId);
  const entry = await lockEntry(client, entryId);
  return { entry, refund: await getRefund(client, refundId) };
}
