import type { PoolClient } from 'pg';

import { assertDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { lockEventExclusive } from '../../database/locks.js';
import { type EventRow, getEvent } from './queries.js';

export async function lockManagedEvent(
  client: PoolClient,
  user: SessionUser,
  eventId: string,
): Promise<EventRow> {
  // Checked before the lock too, so that a request without scope cannot block the event's entries.
  assertDistrictScope(user, (await getEvent(client, eventId)).districtId);
  await lockEventExclusive(client, eventId);
  const event = await getEvent(client, eventId);
  assertDistrictScope(user, event.districtId);
  return event;
}
