import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/records.js';
import { isBeforeDeadline } from '../entries/eligibility.js';
import { lockEntriesOfEvent } from '../entries/locking.js';
import { transitionEntries } from '../entries/transitions.js';
import { insertBroadcast } from '../notifications/broadcasts.js';
import { assertFeeCollectable, assertHasCategory } from './contentRules.js';
import { lockManagedEvent } from './managedEvents.js';
import { updateEventStatus } from './queries.js';
import { readEvent } from './reads.js';
import type { Event } from './schemas.js';

/** Publishes a draft and notifies the event's scope, or reopens a closed event. */
export async function publishEvent(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<Event> {
  await runInTransaction(dependencies.pool, async (client) => {
    const event = await lockManagedEvent(client, user, eventId);
    if (event.status === 'published') return;
    if (event.status === 'cancelled') throw new RequestError('event_cancelled');
    const createdAt = dependencies.clock.getCurrentTime();
    assertHasCategory(event);
    assertFeeCollectable(dependencies, event);
    if (!isBeforeDeadline(event, createdAt))
      throw new RequestError('event_needs_future_deadline', { field: 'regDeadline' });

    const action = event.status === 'draft' ? 'event_published' : 'event_reopened';
    await updateEventStatus(client, eventId, 'published');
    await insertAuditRecords(client, { actorId: user.id, action, targetIds: [eventId], createdAt });
    if (event.status === 'draft') {
      await insertBroadcast(
        client,
        { districtId: event.districtId, eventId: null },
        {
          type: 'event_published',
          targetId: eventId,
          parameters: { eventTitle: event.title, venue: event.venue },
        },
        createdAt,
      );
    }
  });
  return readEvent(dependencies, user, eventId);
}

export async function closeEvent(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<Event> {
  await runInTransaction(dependencies.pool, async (client) => {
    const event = await lockManagedEvent(client, user, eventId);
    if (event.status === 'closed') return;
    if (event.status === 'cancelled') throw new RequestError('event_cancelled');
    if (event.status === 'draft') throw new RequestError('event_not_published');

    await updateEventStatus(client, eventId, 'closed');
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'event_closed',
      targetIds: [eventId],
      createdAt: dependencies.clock.getCurrentTime(),
    });
  });
  return readEvent(dependencies, user, eventId);
}

export async function cancelEvent(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
  reason: string,
): Promise<Event> {
  await runInTransaction(dependencies.pool, async (client) => {
    const event = await lockManagedEvent(client, user, eventId);
    if (event.status === 'cancelled') return;
    // A cancelled event is public, so cancelling a draft would disclose it.
    if (event.status === 'draft') throw new RequestError('event_not_published');

    const changedAt = dependencies.clock.getCurrentTime();
    await updateEventStatus(client, eventId, 'cancelled', reason);
    await transitionEntries(client, await lockEntriesOfEvent(client, eventId), {
      status: 'cancelled',
      actorId: user.id,
      reason,
      changedAt,
    });
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'event_cancelled',
      targetIds: [eventId],
      createdAt: changedAt,
    });
  });
  return readEvent(dependencies, user, eventId);
}
