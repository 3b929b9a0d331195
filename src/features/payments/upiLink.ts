import type { Payee } from '@/core/api/types';

/** The link that a UPI app opens, and the content of its QR code. A UPI ID holds no character that needs escaping. */
export function buildUpiLink({ name, upiId }: Payee, amountPaise: number): string {
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(name)}&am=${(amountPaise / 100).toFixed(2)}&cu=INR`;
}
