import type { Refund } from '@/core/api/types';

export type RefundMethod = 'provider' | 'bankTransfer';

export function canSendToProvider({ status, isRefusedByProvider }: Refund): boolean {
  return status === 'pending' && !isRefusedByProvider;
}

/** A deleted account is refunded to the original payment method, unless the provider cannot refund it. */
export function listRefundMethods(
  refund: Refund,
  isPaymentEnabled: boolean,
): [RefundMethod, ...RefundMethod[]] {
  if (!isPaymentEnabled || refund.isRefusedByProvider) return ['bankTransfer'];
  return refund.ownerContact ? ['provider', 'bankTransfer'] : ['provider'];
}
