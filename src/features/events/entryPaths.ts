import type { Entry } from '@/core/api/types';

export function buildEntryFormPath({ eventId, skaterId }: Pick<Entry, 'eventId' | 'skaterId'>): string {
  return `/events/${eventId}/enter?skaterId=${skaterId}`;
}

export function buildPaymentPath(entryId: string): string {
  return `/entries/${entryId}/payment`;
}
