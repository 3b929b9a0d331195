import type { Entry } from '@/core/api/types';

/** With `eventId`, the screen can request the event's eligibility in parallel, to offer the next skater. */
export function buildPaymentPath({ id, eventId }: Pick<Entry, 'id' | 'eventId'>): string {
  return `/entries/${id}/payment?eventId=${eventId}`;
}

export function buildEntryFormPath({ eventId, skaterId }: Pick<Entry, 'eventId' | 'skaterId'>): string {
  return `/events/${eventId}/enter?skaterId=${skaterId}`;
}
