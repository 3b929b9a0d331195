/** Changes of one active entry by staff. The caller authorizes them, and holds the skater's and the entry's locks. */
import type { PoolClient } from 'pg';

import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { getEvent } from '../events/queries.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { getSkater } from '../skaters/queries.js';
import { assertValidCategories, evaluateEligibility } from './eligibility.js';
import type { LockedEntry } from './lockQueries.js';
import { isActiveStatus } from './statuses.js';
import { updateCategoryCodes } from './transitionQueries.js';
import { transitionEntries } from './transitions.js';

type StaffAction = { actorId: string; changedAt: Date };

/** The entry keeps its status, payment and chest number. */
export async function changeEntryCategories(
  client: PoolClient,
  entry: LockedEntry,
  { categoryCodes, actorId, changedAt }: StaffAction & { categoryCodes: string[] },
): Promise<void> {
  const { id, skaterId, ownerUserId, eventTitle } = entry;
  if (!isActiveStatus(entry.status)) throw new RequestError('entry_not_active');
  const event = await getEvent(client, entry.eventId);
  const skater = await getSkater(client, skaterId);
  const { categories } = evaluateEligibility({ event, skater, hasActiveEntry: true, now: changedAt });
  assertValidCategories(categoryCodes, event, categories);

  await updateCategoryCodes(client, id, categoryCodes, { actorId, changedAt });
  await insertNotifications(
    client,
    [
      {
        recipient: { userId: ownerUserId },
        type: 'entry_categories_changed',
        targetId: id,
        skaterId,
        parameters: { eventTitle },
      },
    ],
    changedAt,
  );
  await insertAuditRecords(client, {
    actorId,
    action: 'entry_categories_changed',
    targetIds: [id],
    createdAt: changedAt,
  });
}

/** A paid entry is flagged for refund. */
export async function cancelEntry(
  client: PoolClient,
  entry: LockedEntry,
  { reason, actorId, changedAt }: StaffAction & { reason: string },
): Promise<void> {
  if (!isActiveStatus(entry.status)) throw new RequestError('entry_not_active');
  await transitionEntries(client, [entry], {
    status: 'cancelled',
    isEntryOnly: true,
    notificationType: 'entry_cancelled_by_staff',
    reason,
    actorId,
    changedAt,
  });
  await insertAuditRecords(client, {
    actorId,
    action: 'entry_cancelled',
    reason,
    targetIds: [entry.id],
    createdAt: changedAt,
  });
}
