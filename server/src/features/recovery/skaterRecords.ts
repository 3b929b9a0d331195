import type { PoolClient } from 'pg';

import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { lockEventExclusive } from '../../database/locks.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { listActiveEntriesOfSkaters } from '../entries/queries.js';
import { insertNotifications, type NotificationDraft } from '../notifications/outboxQueries.js';
import { assertNoIneligibleEntries, lockIneligibleEntries } from '../skaterManagement/corrections.js';
import { softDeleteSkaters } from '../skaterManagement/deletion.js';
import { assertBelowSkaterLimit } from '../skaterManagement/service.js';
import { recordIdentityChanges } from '../skaters/identity.js';
import { getSkater, lockSkaters, type SkaterRow } from '../skaters/queries.js';
import { lockActiveUsers } from '../users/queries.js';
import {
  isMergedInto,
  listEnteredEventIds,
  listMergeCandidates,
  updateMergedRecords,
  updateOwner,
} from './queries.js';
import type { Merge, MergeCandidate } from './schemas.js';

export async function readMergeCandidates(
  { pool }: Dependencies,
  user: SessionUser,
  skaterId: string,
): Promise<Page<MergeCandidate>> {
  assertStateAdmin(user);
  await getSkater(pool, skaterId);
  return { items: await listMergeCandidates(pool, skaterId), nextCursor: null };
}

/** A repeated request changes nothing. */
export function moveSkater(
  { pool, clock }: Dependencies,
  user: SessionUser,
  skaterId: string,
  ownerUserId: string,
): Promise<void> {
  assertStateAdmin(user);
  return runInTransaction(pool, async (client) => {
    await lockOwnership(client, [skaterId], ownerUserId);
    const skater = await getSkater(client, skaterId);
    if (skater.ownerUserId === ownerUserId) return;
    await assertBelowSkaterLimit(client, ownerUserId);

    const now = clock.getCurrentTime();
    await updateOwner(client, skater, ownerUserId);
    await insertNotifications(
      client,
      buildOwnerNotifications('skater_moved_in', skaterId, ownerUserId, [skater]),
      now,
    );
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'skater_moved',
      targetIds: [skaterId],
      details: { fromUserId: skater.ownerUserId, toUserId: ownerUserId },
      createdAt: now,
    });
  });
}

/** `skaterId` is the record that remains, with its details and club. A repeated request changes nothing. */
export function mergeSkaters(
  { pool, clock }: Dependencies,
  user: SessionUser,
  skaterId: string,
  { duplicateId, ownerUserId }: Merge,
): Promise<void> {
  assertStateAdmin(user);
  if (duplicateId === skaterId) throw new RequestError('field_invalid', { field: 'duplicateId' });

  return runInTransaction(pool, async (client) => {
    if (await isMergedInto(client, duplicateId, skaterId)) return;
    await lockOwnership(client, [skaterId, duplicateId], ownerUserId);
    const skater = await getSkater(client, skaterId);
    const duplicate = await getSkater(client, duplicateId);
    const records = [skater, duplicate];
    const ownerIds = listOwnerIds(records);
    if (ownerUserId ? !ownerIds.includes(ownerUserId) : ownerIds.length > 0)
      throw new RequestError('identity_changed');
    await assertNoCommonEvent(client, skaterId, duplicateId);

    const now = clock.getCurrentTime();
    if (ownerUserId) for (const record of records) await updateOwner(client, record, ownerUserId);
    await updateMergedRecords(client, skater, duplicate);
    assertNoIneligibleEntries(await lockIneligibleEntries(client, skater, now));
    // The duplicate's entries now show the remaining record's values.
    await recordIdentityChanges(client, { ...duplicate, id: skaterId }, skater, {
      actorId: user.id,
      reason: null,
      createdAt: now,
    });
    await softDeleteSkaters(client, [duplicateId], { actorId: user.id, deletedAt: now });
    await insertNotifications(
      client,
      buildOwnerNotifications('skater_merged', skaterId, ownerUserId, records),
      now,
    );
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'skater_merged',
      targetIds: [skaterId],
      details: { duplicateId, toUserId: ownerUserId },
      createdAt: now,
    });
  });
}

/**
 * Locks the old and new owners, the skaters and their events. An entry write reads the owner after taking its event's
 * shared lock, so the exclusive one makes it see either the old owner throughout or the new one.
 */
async function lockOwnership(
  client: PoolClient,
  skaterIds: string[],
  newOwnerId: string | null,
): Promise<void> {
  const ownerIds = [newOwnerId];
  for (const skaterId of skaterIds) ownerIds.push((await getSkater(client, skaterId)).ownerUserId);
  await lockActiveUsers(
    client,
    ownerIds.filter((ownerId) => ownerId !== null),
  );
  await lockSkaters(client, skaterIds);
  for (const skaterId of skaterIds) {
    const { ownerUserId } = await getSkater(client, skaterId);
    if (!ownerIds.includes(ownerUserId)) throw new RequestError('identity_changed');
  }
  for (const eventId of await listEnteredEventIds(client, skaterIds))
    await lockEventExclusive(client, eventId);
}

async function assertNoCommonEvent(client: PoolClient, skaterId: string, duplicateId: string): Promise<void> {
  const eventIds = (await listActiveEntriesOfSkaters(client, [skaterId])).map((entry) => entry.eventId);
  const eventTitles = (await listActiveEntriesOfSkaters(client, [duplicateId]))
    .filter((entry) => eventIds.includes(entry.eventId))
    .map((entry) => entry.event.title)
    .join(', ');
  if (eventTitles) throw new RequestError('merge_entries_overlap', { parameters: { eventTitles } });
}

function listOwnerIds(records: SkaterRow[]): string[] {
  return records.flatMap((record) => record.ownerUserId ?? []);
}

/** `records` hold the owners before the change. */
function buildOwnerNotifications(
  type: NotificationDraft['type'],
  skaterId: string,
  ownerUserId: string | null,
  records: SkaterRow[],
): NotificationDraft[] {
  const content = { skaterId, parameters: {} };
  return [
    { ...content, type, recipient: { userId: ownerUserId }, targetId: skaterId },
    ...listOwnerIds(records)
      .filter((userId) => userId !== ownerUserId)
      .map((userId): NotificationDraft => ({
        ...content,
        type: 'skater_moved_out',
        recipient: { userId },
        targetId: userId,
      })),
  ];
}
