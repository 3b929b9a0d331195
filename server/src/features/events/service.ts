import { isDeepStrictEqual } from 'node:util';

import type { PoolClient } from 'pg';

import { assertDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { getAssociationDate } from '../../time/calendar.js';
import { insertAuditRecords } from '../audit/records.js';
import { assertDistrictActive } from '../districts/service.js';
import { fitsCategory } from '../entries/eligibility.js';
import { listActiveEntrants } from '../entries/queries.js';
import { assertAttachable } from '../files/attachments.js';
import { insertBroadcast } from '../notifications/broadcasts.js';
import { type EventContent, insertEvent, updateEvent } from './queries.js';
import { readEvent } from './reads.js';
import type { Event, EventChanges, NewEvent } from './schemas.js';
import { assertCanTakeEntries, lockManagedEvent } from './statusChanges.js';

const MAX_LISTED_SKATER_COUNT = 10;
const ENTRANT_NOTIFICATION_FIELDS = ['startDate', 'endDate', 'venue', 'schedule', 'regDeadline'] as const;

export async function createEvent(
  dependencies: Dependencies,
  user: SessionUser,
  newEvent: NewEvent,
): Promise<Event> {
  const event = buildEventContent(newEvent);

  await runInTransaction(dependencies.pool, async (client) => {
    assertDistrictScope(user, event.districtId);
    await assertNotCreated(client, 'events', event.id);
    await assertValidContent(client, user, event);

    const createdAt = dependencies.clock.getCurrentTime();
    await insertEvent(client, event, user.id, createdAt);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'event_created',
      targetIds: [event.id],
      createdAt,
    });
  });
  return readEvent(dependencies, user, event.id);
}

export async function editEvent(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
  changes: EventChanges,
): Promise<Event> {
  await runInTransaction(dependencies.pool, async (client) => {
    const storedEvent = await lockManagedEvent(client, user, eventId);
    if (storedEvent.status === 'cancelled') throw new RequestError('event_cancelled');
    if ((changes.version ?? storedEvent.version) !== storedEvent.version)
      throw new RequestError('event_version_stale');

    const event = buildEventContent({ ...storedEvent, ...changes });
    assertDistrictScope(user, event.districtId);
    await assertValidContent(client, user, event, storedEvent);
    if (storedEvent.status !== 'draft') assertCanTakeEntries(dependencies, event);
    if (
      event.startDate !== storedEvent.startDate ||
      !isDeepStrictEqual(event.categories, storedEvent.categories)
    ) {
      await assertEntrantsStayEligible(client, event);
    }

    const createdAt = dependencies.clock.getCurrentTime();
    await updateEvent(client, event);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'event_updated',
      targetIds: [eventId],
      createdAt,
    });
    if (ENTRANT_NOTIFICATION_FIELDS.some((field) => !isDeepStrictEqual(event[field], storedEvent[field]))) {
      await insertBroadcast(
        client,
        { districtId: null, eventId },
        { type: 'event_changed', targetId: eventId, parameters: { eventTitle: event.title } },
        createdAt,
      );
    }
  });
  return readEvent(dependencies, user, eventId);
}

function buildEventContent(input: NewEvent): EventContent {
  const { level, feeInr = 0, categories = [], schedule = [], documents = [] } = input;
  const districtId = level === 'district' ? input.districtId : null;
  if (level === 'district' && !districtId)
    throw new RequestError('district_unavailable', { field: 'districtId' });

  return {
    ...input,
    description: input.description || null,
    districtId: districtId ?? null,
    feeInr,
    maxCategoriesPerEntry: input.maxCategoriesPerEntry ?? null,
    categories: categories.map((category) => ({ ...category, name: category.name ?? null })),
    schedule: schedule.toSorted((left, right) => left.startsAt.localeCompare(right.startsAt)),
    documents,
  };
}

async function assertValidContent(
  client: PoolClient,
  user: SessionUser,
  event: EventContent,
  storedEvent?: EventContent,
): Promise<void> {
  if (event.endDate < event.startDate) throw new RequestError('end_before_start', { field: 'endDate' });
  if (getAssociationDate(new Date(event.regDeadline)) > event.endDate) {
    throw new RequestError('deadline_after_event', { field: 'regDeadline' });
  }
  if (event.districtId && event.districtId !== storedEvent?.districtId)
    await assertDistrictActive(client, event.districtId);
  await assertAttachable(client, user, {
    sources: event.documents,
    storedSources: storedEvent?.documents ?? [],
    field: 'documents',
  });
}

async function assertEntrantsStayEligible(client: PoolClient, event: EventContent): Promise<void> {
  const categoriesByCode = new Map(event.categories.map((category) => [category.code, category]));
  const ineligibleEntrants = (await listActiveEntrants(client, event.id)).filter((entrant) =>
    entrant.categoryCodes.some((code) => {
      const category = categoriesByCode.get(code);
      return !category || !fitsCategory(entrant, category, event);
    }),
  );
  if (ineligibleEntrants.length === 0) return;

  const listedNames = ineligibleEntrants.slice(0, MAX_LISTED_SKATER_COUNT).map((entrant) => entrant.fullName);
  const unlistedCount = ineligibleEntrants.length - listedNames.length;
  const skaterNames = listedNames.join(', ') + (unlistedCount > 0 ? ` (+${unlistedCount})` : '');
  throw new RequestError('event_edit_breaks_entries', { parameters: { skaterNames } });
}
