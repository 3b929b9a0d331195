import type { Checkout } from '@/core/api/types';

export type PaymentStep =
  | 'due'
  | 'transfer'
  | 'verifying'
  | 'checkout'
  | 'checking'
  | 'failed'
  | 'unavailable'
  | 'paid'
  | 'expired'
  | 'inactive';

type Conditions = { isPaymentEnabled: boolean; isPastPaymentDeadline: boolean; isInReportWindow: boolean };

export function getPaymentStep(
  { entry, payment }: Checkout,
  { isPaymentEnabled, isPastPaymentDeadline, isInReportWindow }: Conditions,
): PaymentStep {
  if (entry.status === 'pending_club' || entry.status === 'confirmed') return 'paid';
  if (entry.paymentState === 'verifying') return 'verifying';
  if (isInReportWindow) return 'transfer';
  if (entry.statusCause === 'payment_expired') return 'expired';
  if (entry.status !== 'pending_payment') return 'inactive';
  // An order that was opened before the event got its payee is finished at the gateway.
  if (entry.event.payee && payment?.status !== 'created') return 'transfer';
  // An open order may have succeeded in time, so only the server can determine that its entry expired.
  if (isPastPaymentDeadline) return payment?.status === 'created' ? 'checking' : 'expired';
  if (entry.paymentState === 'checking') return 'checking';
  if (!isPaymentEnabled) return 'unavailable';
  if (!payment) return 'due';
  if (payment.status === 'failed') return 'failed';
  return payment.checkoutUrl ? 'checkout' : 'checking';
}
