import { isDeepStrictEqual } from 'node:util';

import type { PoolClient } from 'pg';

import { assertDistrictScope, assertOrganizer } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { insertBroadcast } from '../broadcasts/queries.js';
import { hasEventEnded } from '../events/deadline.js';
import { lockManagedEvent } from '../events/managedEvents.js';
import {
  deleteEvent,
  type EventContent,
  type EventRow,
  insertEvent,
  updateEvent,
} from '../events/queries.js';
import { readEvent } from '../events/reads.js';
import type { Event, EventChanges, NewEvent } from '../events/schemas.js';
import { type AttachmentTitles, splitAttachmentInputs } from '../files/attachmentTitles.js';
import {
  assertEntriesStayValid,
  assertFeeCollectable,
  assertHasCategory,
  assertValidContent,
  hasChangedField,
} from './contentRules.js';
import { reportPayeeChange } from './payees.js';

const ENTRANT_NOTIFICATION_FIELDS = ['startDate', 'endDate', 'venue', 'schedule', 'regDeadline'] as const;

export async function createEvent(
  dependencies: Dependencies,
  user: SessionUser,
  { feeInr: feePaise = 0, ...newEvent }: NewEvent,
): Promise<Event> {
  assertOrganizer(user);
  const event = buildEventContent({ ...newEvent, feePaise });
  assertDistrictScope(user, event.districtId);

  await runInTransaction(dependencies.pool, async (client) => {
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

/** Runs `applyChange` in a transaction that holds the event's lock, and returns the resulting event. */
export async function changeManagedEvent(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
  applyChange: (client: PoolClient, event: EventRow) => Promise<void>,
): Promise<Event> {
  await runInTransaction(dependencies.pool, async (client) =>
    applyChange(client, await lockManagedEvent(client, user, eventId)),
  );
  return readEvent(dependencies, user, eventId);
}

export function editEvent(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
  { feeInr: feePaise, version, ...changes }: EventChanges,
): Promise<Event> {
  return changeManagedEvent(dependencies, user, eventId, async (client, storedEvent) => {
    if (storedEvent.status === 'cancelled') throw new RequestError('event_cancelled');

    const event = buildEventContent({
      ...storedEvent,
      ...changes,
      feePaise: feePaise ?? storedEvent.feePaise,
    });
    if (version !== undefined && version !== storedEvent.version) {
      // The repeat of an edit that was stored has a stale version too.
      if (isDeepStrictEqual(event, storedEvent)) return;
      throw new RequestError('event_version_stale');
    }

    const isPublic = storedEvent.status !== 'draft';
    assertDistrictScope(user, event.districtId);
    await assertValidContent(client, user, event, storedEvent);
    const createdAt = dependencies.clock.getCurrentTime();
    if (isPublic) {
      // With a later endDate, an official could cancel the event, or let its entrants withdraw with a refund.
      if (!user.isStateAdmin && hasEventEnded(storedEvent, createdAt) && !hasEventEnded(event, createdAt)) {
        throw new RequestError('event_ended', { field: 'endDate' });
      }
      assertHasCategory(event);
      // An event that was published before payments were turned off must stay editable.
      if (hasChangedField(event, storedEvent, ['feePaise', 'payee']))
        assertFeeCollectable(dependencies, event);
      await assertEntriesStayValid(client, event, storedEvent);
    }

    await updateEvent(client, event);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'event_updated',
      targetIds: [eventId],
      names: { old: storedEvent.title, new: event.title },
      createdAt,
    });
    if (isPublic && hasChangedField(event, storedEvent, ['payee'])) {
      await reportPayeeChange(client, user, { event, storedEvent }, createdAt);
    }
    if (isPublic && hasChangedField(event, storedEvent, ENTRANT_NOTIFICATION_FIELDS)) {
      await insertBroadcast(
        client,
        { districtId: null, eventId },
        { type: 'event_changed', targetId: eventId, parameters: { eventTitle: event.title } },
        createdAt,
      );
    }
  });
}

export function deleteDraftEvent(
  { pool, clock }: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const event = await lockManagedEvent(client, user, eventId);
    if (event.status !== 'draft') throw new RequestError('event_not_draft');

    await deleteEvent(client, eventId);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'event_deleted',
      targetIds: [eventId],
      details: { title: event.title },
      createdAt: clock.getCurrentTime(),
    });
  });
}

function buildEventContent(
  input: Omit<NewEvent, 'feeInr'> & { feePaise: number; documentTitles?: AttachmentTitles },
): EventContent {
  const { level, districtId = null, categories = [], schedule = [], documents = [] } = input;
  if (level === 'district' && !districtId)
    throw new RequestError('district_unavailable', { field: 'districtId' });
  const { sources, titles } = splitAttachmentInputs(documents, input.documentTitles);

  return {
    ...input,
    description: input.description || null,
    districtId: level === 'district' ? districtId : null,
    payee: input.payee ?? null,
    maxCategoriesPerEntry: input.maxCategoriesPerEntry ?? null,
    categories: categories.map((category) => ({ ...category, name: category.name ?? null })),
    schedule: schedule.toSorted((left, right) => left.startsAt.localeCompare(right.startsAt)),
    documents: sources,
    documentTitles: titles,
  };
}
