/** A refund from its first provider call until the provider or a state admin gives it a result. */
import { addSeconds, isAfter } from 'date-fns';

import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { GatewayStatusError } from '../../integrations/gateway.js';
import type { PaymentProvider } from '../../integrations/paymentProvider.js';
import { PROVIDER_LEASE_SECONDS } from '../../integrations/providerCalls.js';
import { getRefund, type RefundRow } from './queries.js';
import {
  assertUnfinished,
  convertRefundRow,
  isRepeatedRequest,
  isStalled,
  STALLED_CALL_COUNT,
} from './rules.js';
import type { Refund, RefundStop } from './schemas.js';
import { completeRefund, lockRefund, returnRefundToQueue } from './transitions.js';
import { claimProcessingRefunds, markCallFailed } from './writeQueries.js';

const STALLED_RETRY_SECONDS = 300;

export async function reconcileProcessingRefunds(dependencies: Dependencies): Promise<void> {
  const { pool, clock, paymentProvider } = dependencies;
  if (!paymentProvider) return;
  const refunds = await claimProcessingRefunds(pool, clock.getCurrentTime());
  await Promise.all(refunds.map((refund) => submitRefund(dependencies, paymentProvider, refund)));
}

/** Sends the processing refund to the provider. Without a result the refund stays `processing`. */
export async function submitRefund(
  { pool, clock, logger }: Dependencies,
  paymentProvider: PaymentProvider,
  { id, orderId, amountPaise }: RefundRow,
): Promise<void> {
  const result = await paymentProvider.refundOrder({ orderId, amountPaise }).catch((error: unknown) => {
    logger.warn({ err: error, orderId }, 'Refund result is unknown');
    return { httpStatus: error instanceof GatewayStatusError ? error.status : null };
  });

  await runInTransaction(pool, async (client) => {
    const { entry, refund } = await lockRefund(client, id);
    const change = { entry, refund, actorId: refund.requestedBy, changedAt: clock.getCurrentTime() };
    if ('providerRefundId' in result && refund.status !== 'refunded') {
      await completeRefund(client, change, { method: 'provider', ...result });
    }
    if (refund.status !== 'processing') return;

    if ('status' in result) await returnRefundToQueue(client, change, 'refund_refused');
    if ('httpStatus' in result) {
      const isStalling = refund.failedCallCount + 1 >= STALLED_CALL_COUNT;
      const retryAt = addSeconds(
        change.changedAt,
        isStalling ? STALLED_RETRY_SECONDS : PROVIDER_LEASE_SECONDS,
      );
      await markCallFailed(client, id, { ...result, failedAt: change.changedAt, retryAt });
    }
  });
}

/**
 * Ends the provider calls with what a state admin found in the provider's own records. An error status alone does
 * not prove that no money was returned, because an earlier call can have succeeded unanswered.
 */
export function stopRefund(
  dependencies: Dependencies,
  user: SessionUser,
  refundId: string,
  { providerRefundId }: RefundStop,
): Promise<Refund> {
  assertStateAdmin(user);
  return runInTransaction(dependencies.pool, async (client) => {
    const { entry, refund } = await lockRefund(client, refundId);
    const changedAt = dependencies.clock.getCurrentTime();
    const result = providerRefundId ? { method: 'provider' as const, providerRefundId } : undefined;
    if (result && isRepeatedRequest(user, refund, result))
      return convertRefundRow(dependencies, user, refund);
    assertUnfinished(refund);
    if (refund.status === 'pending') throw new RequestError('refund_not_processing');
    const hasOpenCall = refund.callLeaseEndsAt !== null && isAfter(refund.callLeaseEndsAt, changedAt);
    if (hasOpenCall || !isStalled(dependencies, refund)) throw new RequestError('refund_awaiting_answer');

    const change = { entry, refund, actorId: user.id, changedAt };
    if (result) await completeRefund(client, change, result);
    else await returnRefundToQueue(client, change, 'refund_stopped');
    return convertRefundRow(dependencies, user, await getRefund(client, refundId));
  });
}
