import type { PoolClient } from 'pg';

import { insertNotifications, type NotificationDraft } from '../notifications/outboxQueries.js';
import { updatePaymentRemindersAsRead } from '../notifications/queries.js';
import { assignNextChestNumbers } from './chestNumberQueries.js';
import type { LockedEntry } from './lockQueries.js';
import { ALLOWED_TRANSITIONS, isActiveStatus } from './statuses.js';
import {
  insertEntryRefunds,
  insertHistoryRows,
  type StatusChange,
  updateEntryStatuses,
} from './transitionQueries.js';

type EntryReference = Pick<LockedEntry, 'id' | 'skaterId' | 'clubId' | 'ownerUserId' | 'eventTitle'>;

/**
 * The only function that changes an entry's status. It also writes the history, notifications, refunds and chest
 * numbers.
 */
export async function transitionEntries(
  client: PoolClient,
  entries: LockedEntry[],
  change: StatusChange,
): Promise<void> {
  if (entries.length === 0) return;
  for (const entry of entries) {
    if (!ALLOWED_TRANSITIONS[entry.status].includes(change.status)) {
      throw new Error(
        `Invalid entry transition: entryId=${entry.id} from=${entry.status} to=${change.status}`,
      );
    }
  }

  const entryIds = entries.map((entry) => entry.id);
  await updateEntryStatuses(client, entryIds, change);
  if (!isActiveStatus(change.status)) await insertEntryRefunds(client, entryIds, change.changedAt);
  if (change.status === 'confirmed') {
    const eventIds = entries.map((entry) => entry.eventId);
    await assignNextChestNumbers(client, eventIds);
  }
  if (change.status === 'cancelled' && !change.isEntryOnly) await recordCancellation(client, entries, change);
  else await recordStatusChange(client, entries, change);
  if (change.status === 'withdrawn') await notifyClubsOfWithdrawals(client, entries, change.changedAt);

  // An unread request to pay would read as a second fee once the entry is paid or has ended.
  const unpaidEntries = entries.filter((entry) => entry.status === 'pending_payment');
  if (unpaidEntries.length > 0) await updatePaymentRemindersAsRead(client, unpaidEntries);
}

/** Writes the history rows and notifications of a transition, or of a new entry's first status. */
export async function recordStatusChange(
  client: PoolClient,
  entries: EntryReference[],
  change: StatusChange,
): Promise<void> {
  const entryIds = entries.map((entry) => entry.id);
  const notifications = entries.flatMap((entry) => buildNotifications(entry, change));
  await insertHistoryRows(client, entryIds, change);
  await insertNotifications(client, notifications, change.changedAt);
}

/** A club has counted on a confirmed entry; an undecided one only leaves its queue. */
function notifyClubsOfWithdrawals(
  client: PoolClient,
  entries: LockedEntry[],
  createdAt: Date,
): Promise<void> {
  const notifications = entries
    .filter((entry) => entry.status === 'confirmed')
    .map(({ clubId, skaterId, eventTitle }): NotificationDraft => ({
      recipient: { approversOfClubId: clubId },
      type: 'confirmed_entry_withdrawn',
      targetId: clubId,
      skaterId,
      parameters: { eventTitle },
    }));
  return insertNotifications(client, notifications, createdAt);
}

/** Notifies once per skater: of the active entry's cancellation or, without such an entry, of the event's. */
async function recordCancellation(
  client: PoolClient,
  entries: LockedEntry[],
  change: StatusChange,
): Promise<void> {
  const notificationsBySkaterId = new Map<string, NotificationDraft>();
  for (const { id, eventId, skaterId, ownerUserId, eventTitle, status } of entries) {
    const content = {
      recipient: { userId: ownerUserId },
      skaterId,
      parameters: { eventTitle, reason: change.reason ?? '' },
    };
    if (isActiveStatus(status)) {
      notificationsBySkaterId.set(skaterId, { ...content, type: 'entry_cancelled', targetId: id });
    } else if (!notificationsBySkaterId.has(skaterId)) {
      notificationsBySkaterId.set(skaterId, { ...content, type: 'event_cancelled', targetId: eventId });
    }
  }
  const entryIds = entries.map((entry) => entry.id);
  await insertHistoryRows(client, entryIds, change);
  await insertNotifications(client, [...notificationsBySkaterId.values()], change.changedAt);
}

function buildNotifications(
  entry: EntryReference,
  { status, cause, reason = '', notificationType }: StatusChange,
): NotificationDraft[] {
  const content = { skaterId: entry.skaterId, parameters: { eventTitle: entry.eventTitle, reason } };
  const notifications: NotificationDraft[] = [
    {
      ...content,
      recipient: { userId: entry.ownerUserId },
      type: notificationType ?? `entry_${cause ?? status}`,
      targetId: entry.id,
    },
  ];
  if (status === 'pending_club') {
    notifications.push({
      ...content,
      recipient: { approversOfClubId: entry.clubId },
      type: 'entry_requested',
      targetId: entry.clubId,
    });
  }
  return notifications;
}
