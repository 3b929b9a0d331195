/** An entry that expired unpaid becomes active again when its fee turns out to be paid. */
import type { PoolClient } from 'pg';

import { lockEventsShared } from '../../database/locks.js';
import { RequestError } from '../../http/RequestError.js';
import { getAssociationDate } from '../../time/calendar.js';
import { matchesCategory } from '../events/categoryRules.js';
import type { EventRow } from '../events/queries.js';
import { lockSkaters } from '../skaters/queries.js';
import { expireOverdueEntries } from './expiry.js';
import { type LockedEntry, lockEntriesOfSkaters } from './lockQueries.js';
import { getReinstatementFacts, listEntriesById } from './queries.js';
import type { Entry } from './schemas.js';

/**
 * Locks entries of one event for a payment that may reinstate them, and applies their timeouts. Their skaters and
 * those skaters' other entries are locked too, so that no second entry becomes active meanwhile.
 */
export async function lockEntriesForPayment(
  client: PoolClient,
  eventId: string,
  entries: Pick<Entry, 'id' | 'skaterId' | 'ownerUserId'>[],
  now: Date,
): Promise<(Entry & LockedEntry)[]> {
  const skaterIds = entries.map((entry) => entry.skaterId);
  await lockSkaters(client, skaterIds);
  await lockEventsShared(client, [eventId]);
  await expireOverdueEntries(client, await lockEntriesOfSkaters(client, skaterIds, eventId), now);

  const currentEntries = await listEntriesById(
    client,
    entries.map((entry) => entry.id),
  );
  return currentEntries.map((entry) => {
    // The caller read `entries` without a lock, so a move or merge can have followed.
    const isUnchanged = entries.some(
      ({ id, skaterId, ownerUserId }) =>
        id === entry.id && skaterId === entry.skaterId && ownerUserId === entry.ownerUserId,
    );
    if (!isUnchanged) throw new RequestError('identity_changed');
    const { title: eventTitle, regDeadline, endDate } = entry.event;
    return { ...entry, eventTitle, regDeadline, endDate };
  });
}

export function hasExpiredUnpaid({ statusCause }: Pick<Entry, 'statusCause'>): boolean {
  return statusCause === 'payment_expired';
}

/** Throws unless `entry` awaits its fee, or expired unpaid and can be reinstated. */
export async function assertPayable(
  client: PoolClient,
  entry: Entry,
  event: EventRow,
  now: Date,
): Promise<void> {
  if (entry.status === 'pending_payment') return;
  if (entry.status === 'pending_club' || entry.status === 'confirmed')
    throw new RequestError('payment_not_due');
  if (event.status === 'cancelled') throw new RequestError('event_cancelled');
  if (!hasExpiredUnpaid(entry)) throw new RequestError('entry_not_active');
  if (event.endDate < getAssociationDate(now)) throw new RequestError('reinstatement_event_ended');

  const { hasActiveEntry, isMember, ...skater } = await getReinstatementFacts(client, entry.id);
  if (hasActiveEntry) throw new RequestError('reinstatement_superseded');
  // An expired entry blocks no edit of its skater or event, so either can have changed since.
  const fitsCategory = (code: string): boolean =>
    event.categories.some((category) => category.code === code && matchesCategory(skater, category, event));
  const isWithinLimit = entry.categoryCodes.length <= (event.maxCategoriesPerEntry ?? Infinity);
  if (!isMember || !isWithinLimit || !entry.categoryCodes.every(fitsCategory)) {
    throw new RequestError('reinstatement_ineligible');
  }
}
