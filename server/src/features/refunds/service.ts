import { assertAllowed, assertOrganizer } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { getPaymentProvider } from '../../integrations/providerCalls.js';
import { submitRefund } from './providerRefunds.js';
import { getRefund, isTransferReference } from './queries.js';
import {
  assertUnfinished,
  canProcessRefund,
  convertRefundRow,
  findMethodRefusal,
  isRepeatedRequest,
} from './rules.js';
import type { Refund, RefundRequest } from './schemas.js';
import { completeRefund, lockRefund } from './transitions.js';
import { markRefundProcessing, type RefundResult } from './writeQueries.js';

/** The same user's repeat changes nothing. */
export async function processRefund(
  dependencies: Dependencies,
  user: SessionUser,
  refundId: string,
  request: RefundRequest,
): Promise<Refund> {
  const { pool, clock } = dependencies;
  assertOrganizer(user);
  const recordedResult = getRecordedResult(request);

  const startedRefund = await runInTransaction(pool, async (client) => {
    const { entry, refund } = await lockRefund(client, refundId);
    assertAllowed(canProcessRefund(user, refund));
    if (isRepeatedRequest(user, refund, recordedResult)) return undefined;
    assertUnfinished(refund);
    const errorCode = findMethodRefusal(dependencies, refund, recordedResult?.method ?? 'provider');
    if (errorCode) throw new RequestError(errorCode);
    if (request.bankReference && (await isTransferReference(client, request.bankReference))) {
      throw new RequestError('refund_reference_of_payment', { field: 'bankReference' });
    }

    const change = { entry, refund, actorId: user.id, changedAt: clock.getCurrentTime() };
    if (recordedResult) await completeRefund(client, change, recordedResult);
    else await markRefundProcessing(client, refundId, user.id, change.changedAt);
    return refund;
  });

  if (startedRefund && !recordedResult) {
    await submitRefund(dependencies, getPaymentProvider(dependencies), startedRefund);
  }
  const processedRefund = await getRefund(pool, refundId);
  if (processedRefund.status === 'pending') throw new RequestError('refund_refused');
  return convertRefundRow(dependencies, user, processedRefund);
}

/** Returns `undefined` when the provider is to return the money. */
function getRecordedResult({ bankReference, isCash }: RefundRequest): RefundResult | undefined {
  if (bankReference) return { method: 'bank_transfer', bankReference };
  return isCash && { method: 'cash' };
}
