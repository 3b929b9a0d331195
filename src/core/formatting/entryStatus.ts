import type { Entry } from '../api/types';

export type EntryStatusFields = Pick<Entry, 'status'> & Partial<Pick<Entry, 'statusCause' | 'paymentState'>>;

type PaymentLabelKey = 'checking' | 'verifying' | 'not_received';

/** The key in `common.entryStatus` of an entry's label, which for an unpaid entry is the state of its payment. */
export function getEntryStatusKey({
  status,
  statusCause,
  paymentState,
}: EntryStatusFields): Entry['status'] | NonNullable<Entry['statusCause']> | PaymentLabelKey {
  const hasPaymentLabel =
    paymentState === 'checking' || paymentState === 'verifying' || paymentState === 'not_received';
  return status === 'pending_payment' && hasPaymentLabel ? paymentState : (statusCause ?? status);
}
