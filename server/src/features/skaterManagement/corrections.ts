import type { PoolClient } from 'pg';

import { assertAllowed } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { listCurrentEntries } from '../entries/currentEntries.js';
import { evaluateEligibility } from '../entries/eligibility.js';
import { type LockedEntry, lockEntries } from '../entries/lockQueries.js';
import { listActiveEntriesOfSkaters } from '../entries/queries.js';
import type { Entry } from '../entries/schemas.js';
import { cancelEntry, changeEntryCategories } from '../entries/staffChanges.js';
import { addDobRange, matchesCategory } from '../events/categoryRules.js';
import { getEvent } from '../events/queries.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { assertAgeInRange } from '../skaters/ageRules.js';
import { assertAgeVerifier, listChangedFields, recordIdentityChanges } from '../skaters/identity.js';
import { getSkater, type SkaterRow, updateSkater } from '../skaters/queries.js';
import { identitySchema, type SkaterChanges } from '../skaters/schemas.js';
import type { AffectedEntriesQuery, AffectedEntry } from './schemas.js';

export async function readAffectedEntries(
  { pool, clock }: Dependencies,
  user: SessionUser,
  skaterId: string,
  changes: AffectedEntriesQuery,
): Promise<Page<AffectedEntry>> {
  await assertAgeVerifier(pool, user, skaterId);
  const skater = { ...(await getSkater(pool, skaterId)), ...changes };
  const now = clock.getCurrentTime();

  const items: AffectedEntry[] = [];
  for (const entry of await listIneligibleEntries(pool, skater, now)) {
    const event = await getEvent(pool, entry.eventId);
    const { categories } = evaluateEligibility({ event, skater, hasActiveEntry: true, now });
    items.push({
      id: entry.id,
      eventTitle: event.title,
      currentCategories: entry.categories,
      eligibleCategories: categories.map((category) => addDobRange(category, event)),
      maxCategoriesPerEntry: event.maxCategoriesPerEntry,
    });
  }
  return { items, nextCursor: null };
}

/** A staff member's edit. The caller holds the skater's lock. A repeated request changes nothing. */
export async function correctSkater(
  client: PoolClient,
  user: SessionUser,
  storedSkater: SkaterRow,
  { reason, entryChanges = [], ...changes }: SkaterChanges,
  now: Date,
): Promise<void> {
  const { id: skaterId, ownerUserId } = storedSkater;
  await assertAgeVerifier(client, user, skaterId);
  assertAllowed(Object.keys(changes).every((field) => field in identitySchema.shape));
  if (!reason) throw new RequestError('correction_reason_required', { field: 'reason' });
  if (listChangedFields(storedSkater, changes).length === 0) return;
  const skater = { ...storedSkater, ...changes };
  if (skater.dob !== storedSkater.dob) assertAgeInRange(skater.dob, now);

  const entries = await lockIneligibleEntries(client, skater, now);
  const codesByEntryId = new Map(entryChanges.map(({ entryId, categoryCodes }) => [entryId, categoryCodes]));
  assertNoIneligibleEntries(entries.filter((entry) => !codesByEntryId.has(entry.id)));

  await updateSkater(client, skater, now);
  await recordIdentityChanges(client, storedSkater, skater, { actorId: user.id, reason, createdAt: now });
  for (const entry of entries) {
    const categoryCodes = codesByEntryId.get(entry.id);
    const action = { actorId: user.id, changedAt: now };
    if (categoryCodes) await changeEntryCategories(client, entry, { ...action, categoryCodes });
    else await cancelEntry(client, entry, { ...action, reason });
  }
  await insertNotifications(
    client,
    [
      {
        recipient: { userId: ownerUserId },
        type: 'skater_corrected',
        targetId: skaterId,
        skaterId,
        parameters: { reason },
      },
    ],
    now,
  );
  await insertAuditRecords(client, {
    actorId: user.id,
    action: 'skater_corrected',
    reason,
    targetIds: [skaterId],
    createdAt: now,
  });
}

/** Locks the active entries of `skater`, and returns those whose categories do not fit its values. */
export async function lockIneligibleEntries(
  client: PoolClient,
  skater: SkaterRow,
  now: Date,
): Promise<LockedEntry[]> {
  const entryIds = (await listActiveEntriesOfSkaters(client, [skater.id])).map((entry) => entry.id);
  const entries = await lockEntries(client, entryIds);

  // Read again, because an event can change until its lock is held.
  const ineligibleEntries = await listIneligibleEntries(client, skater, now);
  return entries.filter((entry) => ineligibleEntries.some(({ id }) => id === entry.id));
}

export function assertNoIneligibleEntries(entries: Pick<LockedEntry, 'eventTitle'>[]): void {
  if (entries.length === 0) return;
  const eventTitles = entries.map((entry) => entry.eventTitle).join(', ');
  throw new RequestError('skater_edit_breaks_entries', { parameters: { eventTitles } });
}

async function listIneligibleEntries(database: Queryable, skater: SkaterRow, now: Date): Promise<Entry[]> {
  return (await listCurrentEntries(database, skater.id, now)).filter(
    ({ event, categories }) => !categories.every((category) => matchesCategory(skater, category, event)),
  );
}
