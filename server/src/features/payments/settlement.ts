import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { OrderResult, PaymentProvider } from '../../integrations/paymentProvider.js';
import { RECONCILIATION_BATCH_SIZE } from '../../integrations/providerCalls.js';
import { expireOverdueEntries } from '../entries/expiry.js';
import { lockEntry } from '../entries/lockQueries.js';
import { transitionEntries } from '../entries/transitions.js';
import { flagPaymentForRefund } from '../refunds/transitions.js';
import { claimOpenOrders, getPaymentByOrderId, updateCheckoutUrl, updatePaymentResult } from './queries.js';
import type { Payment } from './schemas.js';

// Bounds the time for which a shutdown waits; the next run continues.
const MAX_BATCHES_PER_RUN = 10;

/** Sends the open order to the provider and records the answer. Without an answer the order stays open. */
export async function submitOrder(
  dependencies: Dependencies,
  paymentProvider: PaymentProvider,
  payment: Payment,
): Promise<void> {
  const { orderId, amountPaise, entryId } = payment;
  const result = await paymentProvider
    .submitOrder({ orderId, amountPaise, returnUrl: `rollbook://entries/${entryId}/payment` })
    .catch((error: unknown) => dependencies.logger.warn({ err: error, orderId }, 'Order result is unknown'));
  if (result) await recordOrderResult(dependencies, payment, result);
}

export async function reconcileOpenOrders(dependencies: Dependencies): Promise<void> {
  const { pool, clock, paymentProvider } = dependencies;
  if (!paymentProvider) return;
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex += 1) {
    const payments = await claimOpenOrders(pool, clock.getCurrentTime());
    await Promise.all(payments.map((payment) => submitOrder(dependencies, paymentProvider, payment)));
    if (payments.length < RECONCILIATION_BATCH_SIZE) return;
  }
}

/** Results can arrive more than once and in any order: from the request, the callback and the job. */
export async function recordOrderResult(
  dependencies: Dependencies,
  payment: Payment,
  result: OrderResult,
): Promise<void> {
  if (result.status !== 'created') await settlePayment(dependencies, payment, result);
  else if (result.checkoutUrl) await updateCheckoutUrl(dependencies.pool, payment.id, result.checkoutUrl);
}

function settlePayment(
  { pool, clock }: Dependencies,
  { entryId, orderId }: Payment,
  result: OrderResult,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    // The entry's lock also guards the status of its payments and refunds.
    const entry = await lockEntry(client, entryId);
    const payment = await getPaymentByOrderId(client, orderId);
    if (payment.status === 'success' || payment.status === 'refunded') return;

    const changedAt = clock.getCurrentTime();
    const expiredEntries = await expireOverdueEntries(client, [entry], changedAt);
    await updatePaymentResult(client, payment.id, result, changedAt);
    if (result.status !== 'success') return;

    if (entry.status === 'pending_payment' && expiredEntries.length === 0) {
      await transitionEntries(client, [entry], {
        status: 'pending_club',
        actorId: null,
        paymentIds: [payment.id],
        changedAt,
      });
    } else {
      await flagPaymentForRefund(client, entry, payment, changedAt);
    }
  });
}
