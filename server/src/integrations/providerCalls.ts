import type { Dependencies } from '../dependencies.js';
import { RequestError } from '../http/RequestError.js';
import type { PaymentProvider } from './paymentProvider.js';

/** Longer than the gateway's timeout, so that a job does not repeat a call that is still in progress. */
export const PROVIDER_LEASE_SECONDS = 15;

/** The number of provider calls that a reconciliation job makes in parallel. */
export const RECONCILIATION_BATCH_SIZE = 100;

export function getPaymentProvider({ paymentProvider }: Dependencies): PaymentProvider {
  if (!paymentProvider) throw new RequestError('payments_unavailable');
  return paymentProvider;
}
