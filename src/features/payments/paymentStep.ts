import type { Checkout } from '@/core/api/types';

export type PaymentStep =
  'due' | 'checkout' | 'checking' | 'failed' | 'unavailable' | 'paid' | 'expired' | 'inactive';

type Conditions = { isPaymentEnabled: boolean; isPastPaymentDeadline: boolean };

export function getPaymentStep(
  { entry, payment }: Checkout,
  { isPaymentEnabled, isPastPaymentDeadline }: Conditions,
): PaymentStep {
  if (entry.status === 'pending_club' || entry.status === 'confirmed') return 'paid';
  if (entry.statusCause === 'payment_expired') return 'expired';
  if (entry.status !== 'pending_payment') return 'inactive';
  // An open order may have succeeded in time, so only the server can determine that its entry expired.
  if (isPastPaymentDeadline) return payment?.status === 'created' ? 'checking' : 'expired';
  if (!isPaymentEnabled) return 'unavailable';
  if (!payment) return 'due';
  if (payment.status === 'failed') return 'failed';
  return payment.checkoutUrl ? 'checkout' : 'checking';
}
