import { addHours } from 'date-fns';

import type { Entry, PaymentState } from './schemas.js';

/** How long a payer has to report a transfer after the entry expired, or after a transfer was not received. */
const REPORT_WINDOW_HOURS = 24;

export type PaymentFacts = Pick<Entry, 'status' | 'statusCause' | 'feePaise' | 'transfer'> & {
  /** The successful payments. */
  payments: unknown[];
  hasOpenOrder: boolean;
};

/** The one answer to "is there something to pay?", which every screen shows. */
export function getPaymentState(facts: PaymentFacts): PaymentState {
  const { status, statusCause, feePaise, payments, transfer, hasOpenOrder } = facts;
  if (feePaise === 0) return 'none';
  if (status === 'pending_club' || status === 'confirmed') return 'paid';
  if (transfer?.status === 'reported') return 'verifying';
  if (status === 'pending_payment') {
    if (hasOpenOrder) return 'checking';
    return transfer?.status === 'not_received' ? 'not_received' : 'due';
  }
  if (payments.length > 0) return 'paid';
  if (statusCause !== 'payment_expired') return 'none';
  return hasOpenOrder ? 'checking' : 'expired';
}

/** Replaces the `PAYMENT_FACT_COLUMNS` of a list's row with their result. */
export function convertPaymentFacts<Row extends PaymentFacts>(
  row: Row,
): Omit<Row, 'feePaise' | 'payments' | 'transfer' | 'hasOpenOrder'> & Pick<Entry, 'paymentState'> {
  const { feePaise, payments, transfer, hasOpenOrder, ...otherFields } = row;
  return { ...otherFields, paymentState: getPaymentState(row) };
}

/** True when the entry awaits its fee with no transfer reported, or expired less than the report window ago. */
export function isReportable({ status, paymentState, reportDeadline }: Entry, now: Date): boolean {
  if (status === 'pending_payment') return paymentState !== 'verifying';
  return reportDeadline !== null && now < new Date(reportDeadline);
}

export function calculateReportDeadline(startTime: Date | string): Date {
  return addHours(startTime, REPORT_WINDOW_HOURS);
}
