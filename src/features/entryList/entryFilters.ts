import type { EntryListStatus, EntryStatus, EntrySummary } from '@/core/api/types';

export type EntryFilters = { categoryCode?: string; clubId?: string; status?: EntryListStatus };

const OPEN_EVENT_STATUSES: EntryStatus[] = [
  'confirmed',
  'pending_club',
  'pending_payment',
  'rejected',
  'withdrawn',
];

export function hasFilters(filters: EntryFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Cancelling an event cancels every entry, and nothing else does. */
export function listShownStatuses({ event }: EntrySummary): EntryStatus[] {
  return event.status === 'cancelled' ? ['cancelled'] : OPEN_EVENT_STATUSES;
}
