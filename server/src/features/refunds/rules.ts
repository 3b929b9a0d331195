import { hasDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import type { ErrorCode } from '../../locales/errors/index.js';
import { refundMethodSchema } from '../entries/schemas.js';
import type { RefundRow } from './queries.js';
import type { Refund, RefundMethod } from './schemas.js';
import type { RefundResult } from './writeQueries.js';

/** After this many provider calls without a result, the calls slow down and a state admin can stop them. */
export const STALLED_CALL_COUNT = 3;

/** Gateway payments reach the association's account, so an event's officials refund only UPI and cash. */
export function canProcessRefund(user: SessionUser, refund: RefundRow): boolean {
  return refund.paymentMethod === 'gateway' ? user.isStateAdmin : hasDistrictScope(user, refund.districtId);
}

/** True when `user` has already made this request. Without `result`, the request is for a provider refund. */
export function isRepeatedRequest(user: SessionUser, refund: RefundRow, result?: RefundResult): boolean {
  if (refund.requestedBy !== user.id) return false;
  if (!result) return refund.status === 'processing' || refund.method === 'provider';
  return (
    refund.method === result.method &&
    refund.bankReference === (result.bankReference ?? null) &&
    refund.providerRefundId === (result.providerRefundId ?? null)
  );
}

export function assertUnfinished({ status, processorName: name }: RefundRow): void {
  if (status !== 'refunded') return;
  throw name
    ? new RequestError('refund_already_processed', { parameters: { name } })
    : new RequestError('refund_finished');
}

export function findMethodRefusal(
  { paymentProvider }: Dependencies,
  refund: RefundRow,
  method: RefundMethod,
): ErrorCode | undefined {
  if (refund.status === 'processing') return 'refund_in_progress';
  if (refund.status === 'refunded') return 'refund_finished';
  if (refund.paymentMethod !== 'gateway') return method === 'provider' ? 'refund_needs_record' : undefined;

  if (method === 'cash') return 'refund_cash_unavailable';
  if (method === 'provider') {
    if (refund.isRefusedByProvider) return 'refund_refused';
    return paymentProvider ? undefined : 'payments_unavailable';
  }
  // A deleted account's money goes back to the original payment method, unless the provider cannot return it.
  const needsProvider = !refund.ownerContact && paymentProvider && !refund.isRefusedByProvider;
  return needsProvider ? 'refund_needs_provider' : undefined;
}

/** Without a provider no further call is made, so nothing else could finish the refund. */
export function isStalled({ paymentProvider }: Dependencies, refund: RefundRow): boolean {
  return refund.status === 'processing' && (refund.failedCallCount >= STALLED_CALL_COUNT || !paymentProvider);
}

export function convertRefundRow(dependencies: Dependencies, user: SessionUser, row: RefundRow): Refund {
  const { districtId, payerUserId, requestedBy, callLeaseEndsAt, ...refund } = row;
  const isAuthorized = canProcessRefund(user, row);
  return {
    ...refund,
    allowedMethods: refundMethodSchema.options.filter(
      (method) => isAuthorized && !findMethodRefusal(dependencies, row, method),
    ),
    canStop: isAuthorized && isStalled(dependencies, row),
  };
}
