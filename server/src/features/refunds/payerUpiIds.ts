import { assertAllowed } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { lockActiveUser } from '../users/queries.js';
import { getRefund } from './queries.js';
import { lockRefund } from './transitions.js';
import { updatePayerUpiId } from './writeQueries.js';

/** Not part of the entry, which the club's admins read too. */
export async function readPayerUpiId(
  { pool }: Dependencies,
  user: SessionUser,
  refundId: string,
): Promise<{ upiId: string | null }> {
  const refund = await getRefund(pool, refundId);
  assertAllowed(refund.payerUserId === user.id);
  return { upiId: refund.payerUpiId };
}

export function setPayerUpiId(
  { pool }: Dependencies,
  user: SessionUser,
  refundId: string,
  upiId: string,
): Promise<{ upiId: string }> {
  return runInTransaction(pool, async (client) => {
    await lockActiveUser(client, user.id);
    const { refund } = await lockRefund(client, refundId);
    assertAllowed(refund.payerUserId === user.id);
    if (refund.status === 'refunded') throw new RequestError('refund_finished');
    if (refund.paymentMethod === 'gateway' && !refund.isRefusedByProvider) {
      throw new RequestError('refund_upi_id_not_needed');
    }
    await updatePayerUpiId(client, refundId, upiId);
    return { upiId };
  });
}
