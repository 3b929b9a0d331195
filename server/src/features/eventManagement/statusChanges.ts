import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { findLatestActorId, insertAuditRecords } from '../audit/queries.js';
import { cancelBroadcast, insertBroadcast } from '../broadcasts/queries.js';
import { lockEntriesOfEvent } from '../entries/lockQueries.js';
import { transitionEntries } from '../entries/transitions.js';
import { hasEventEnded, isBeforeDeadline } from '../events/deadline.js';
import { updateEventStatus } from '../events/queries.js';
import type { Event } from '../events/schemas.js';
import { assertFeeCollectable, assertHasCategory } from './contentRules.js';
import type { Cancellation } from './schemas.js';
import { changeManagedEvent } from './service.js';

/** Publishes a draft and notifies the event's scope, or reopens a closed event. */
export function publishEvent(dependencies: Dependencies, user: SessionUser, eventId: string): Promise<Event> {
  return changeManagedEvent(dependencies, user, eventId, async (client, event) => {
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
}

export function closeEvent(dependencies: Dependencies, user: SessionUser, eventId: string): Promise<Event> {
  return changeManagedEvent(dependencies, user, eventId, async (client, event) => {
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
}

export function cancelEvent(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
  { reason, isEndedEventConfirmed }: Cancellation,
): Promise<Event> {
  return changeManagedEvent(dependencies, user, eventId, async (client, event) => {
    if (event.status === 'cancelled') {
      if ((await findLatestActorId(client, 'event_cancelled', eventId)) === user.id) return;
      throw new RequestError('event_cancelled');
    }
    // A cancelled event is public, so cancelling a draft would disclose it.
    if (event.status === 'draft') throw new RequestError('event_not_published');
    const changedAt = dependencies.clock.getCurrentTime();
    if (hasEventEnded(event, changedAt)) {
      if (!user.isStateAdmin) throw new RequestError('event_ended');
      if (!isEndedEventConfirmed) throw new RequestError('event_ended_unconfirmed');
    }

    await updateEventStatus(client, eventId, 'cancelled', reason);
    await cancelBroadcast(client, eventId);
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
      reason,
      createdAt: changedAt,
    });
  });
}
