import type { EntryDetail, EntryHistoryRow, EntryPayment } from '@/core/api/types';
import { getEntryStatusKey } from '@/core/formatting/entryStatus';
import { i18n } from '@/core/i18n/i18n';
import { formatDateTime, formatShortDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

import { hasEventEnded, isActiveEntry } from './entryState';

export type ProgressStep = {
  type: 'completed' | 'payment' | 'approval' | 'check_in' | 'refund' | 'rejected' | 'withdrawn' | 'cancelled';
  label: string;
  /** When the step happened or will happen, as text. */
  detail?: string;
};

type PastStep = Omit<ProgressStep, 'detail'> & { time: string; actorName?: string | null };

/** Returns the entry's completed steps in chronological order, then its remaining steps. */
export function buildProgressSteps(entry: EntryDetail): ProgressStep[] {
  const pastSteps: PastStep[] = [
    {
      type: 'completed',
      label: i18n.t('entries.progress.entered'),
      time: entry.createdAt,
      actorName: entry.history[0]?.actorName,
    },
    ...entry.payments.map(buildPaymentStep),
    ...entry.history.flatMap((row, index) => buildStatusSteps(row, entry.history[index - 1]?.status)),
    ...buildCheckInSteps(entry),
    ...entry.payments.flatMap(buildRefundedSteps),
  ];
  return [
    ...pastSteps
      .sort((left, right) => left.time.localeCompare(right.time))
      .map(({ time, actorName, ...step }) => ({
        ...step,
        detail: joinDetails([formatDateTime(time), actorName]),
      })),
    ...buildFutureSteps(entry),
  ];
}

function buildPaymentStep({ amountPaise, paidAt }: EntryPayment): PastStep {
  const label = i18n.t('entries.progress.paid', { amount: formatRupees(amountPaise) });
  return { type: 'completed', label, time: paidAt };
}

function buildStatusSteps(
  { status, statusCause, actorName, previousCategoryCodes, createdAt: time }: EntryHistoryRow,
  previousStatus: EntryHistoryRow['status'] | undefined,
): PastStep[] {
  if (previousCategoryCodes)
    return [{ type: 'completed', label: i18n.t('entries.progress.categoriesChanged'), time, actorName }];
  if (previousStatus === 'withdrawn' && (status === 'pending_payment' || status === 'pending_club'))
    return [{ type: 'completed', label: i18n.t('entries.progress.reinstated'), time, actorName }];
  if ((previousStatus === 'pending_club' || previousStatus === 'confirmed') && status === 'pending_payment')
    return [{ type: 'rejected', label: i18n.t('entries.progress.reversed'), time, actorName }];
  // The steps of the entry's creation and payment already represent these two statuses.
  if (status === 'pending_payment' || status === 'pending_club') return [];
  if (status === 'confirmed')
    return [{ type: 'completed', label: i18n.t('entries.progress.confirmed'), time, actorName }];
  return [{ type: status, label: i18n.t(`common.entryStatus.${statusCause ?? status}`), time, actorName }];
}

function buildCheckInSteps({ checkedInAt: time }: EntryDetail): PastStep[] {
  return time ? [{ type: 'completed', label: i18n.t('entries.progress.checkedIn'), time }] : [];
}

function buildRefundedSteps({ amountPaise, refund }: EntryPayment): PastStep[] {
  if (!refund?.refundedAt) return [];
  const label = i18n.t('entries.progress.refunded', { amount: formatRupees(amountPaise) });
  return [{ type: 'completed', label, time: refund.refundedAt }];
}

function buildFutureSteps(entry: EntryDetail): ProgressStep[] {
  const { status, feePaise, payments, event } = entry;
  const steps: ProgressStep[] = [];
  const waitingText = i18n.t('entries.progress.pending');

  for (const { amountPaise, refund } of payments) {
    const label = i18n.t('entries.progress.refundDue', { amount: formatRupees(amountPaise) });
    if (refund?.status === 'due') steps.push({ type: 'refund', label, detail: waitingText });
  }
  if (status === 'pending_payment') {
    const label = i18n.t('entries.progress.payment', { amount: formatRupees(feePaise) });
    const detail =
      entry.paymentState === 'due' ? waitingText : i18n.t(`common.entryStatus.${getEntryStatusKey(entry)}`);
    steps.push({ type: 'payment', label, detail });
    steps.push({ type: 'approval', label: i18n.t('entries.progress.approval') });
  }
  if (status === 'pending_club') {
    steps.push({ type: 'approval', label: i18n.t('entries.progress.approval'), detail: waitingText });
  }
  if (isActiveEntry(entry) && !entry.checkedInAt && !hasEventEnded(entry)) {
    steps.push({
      type: 'check_in',
      label: i18n.t('entries.progress.checkIn'),
      detail: formatShortDate(event.startDate),
    });
  }
  return steps;
}
