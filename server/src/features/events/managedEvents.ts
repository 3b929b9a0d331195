import type { PoolClient } from 'pg';

import { assertDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { lockEventExclusive } from '../../database/locks.js';
import type { Queryable } from '../../database/query.js';
import { type EventRow, getEvent } from './queries.js';

export async function readManagedEvent(
  database: Queryable,
  user: SessionUser,
  eventId: string,
): Promise<EventRow> {
  const event = await getEvent(database, eventId);
  assertDistrictScope(user, event.districtId);
  return event;
}

export async function lockManagedEvent(
  client: PoolClient,
  user: SessionUser,
  eventId: string,
): Promise<EventRow> {
  // Checked before the lock too, so that a request without scope cannot block the event's entries.
  await readManagedEvent(client, user, eventId);
  await lockEventExclusive(client, eventId);
  return readManagedEvent(client, user, eventId);
}
