import type { Entry, Skater } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import { getAssociationDate } from '@/shared/formatting/dates';
import { getLastResponseTime } from '@/shared/state/serverTime';

export function isActiveEntry({ status }: Entry): boolean {
  return status === 'pending_payment' || status === 'pending_club' || status === 'confirmed';
}

export function isPaymentDue({ paymentState }: Entry): boolean {
  return paymentState === 'due' || paymentState === 'not_received';
}

/** True when money may have been paid for the expired entry, so that a new entry could charge the fee twice. */
export function hasUnsettledPayment({ paymentState, statusCause, refundStatus }: Entry): boolean {
  if (statusCause !== 'payment_expired') return false;
  return paymentState === 'checking' || paymentState === 'verifying' || refundStatus === 'due';
}

/** Ignores the phone's clock, so that a wrong one cannot hide a pass offline. */
export function hasEventEnded({ event }: Entry): boolean {
  return event.endDate < getAssociationDate(getLastResponseTime());
}

export function hasPass(entry: Entry): boolean {
  return entry.status === 'confirmed' && !hasEventEnded(entry);
}

/** True when the entry's skater is one of `ownSkaters` and has no active entry in its event. */
export function isEntryReplaceable(entry: Entry, ownSkaters: Skater[], upcomingEntries: Entry[]): boolean {
  const isEntered = [entry, ...upcomingEntries].some(
    (other) => other.eventId === entry.eventId && other.skaterId === entry.skaterId && isActiveEntry(other),
  );
  return !isEntered && ownSkaters.some(({ id }) => id === entry.skaterId);
}

export function getSkaterName({ skaterName }: Entry): string {
  return skaterName ?? i18n.t('common.removedSkater');
}

/** Returns the active entries before the others, and each of the two by its event's date. */
export function sortUpcomingEntries(entries: Entry[]): Entry[] {
  return [...entries].sort(
    (left, right) =>
      Number(isActiveEntry(right)) - Number(isActiveEntry(left)) ||
      left.event.startDate.localeCompare(right.event.startDate),
  );
}
