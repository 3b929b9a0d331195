import { assertDistrictScope, assertOrganizer } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { assertDistrictActive } from '../districts/service.js';
import { getManagedEvent } from '../events/managedEvents.js';
import type { Audience } from '../notifications/broadcasts.js';
import { countAudience } from './queries.js';
import type { AudienceSelection, RecipientCount } from './schemas.js';

/** Returns the audience that `selection` describes, and refuses one that `user` may not address. */
export async function resolveAudience(
  database: Queryable,
  user: SessionUser,
  { level, districtId, eventId }: AudienceSelection,
): Promise<Audience> {
  assertOrganizer(user);

  if (eventId) {
    const event = await getManagedEvent(database, user, eventId);
    if (event.status === 'draft') throw new RequestError('event_not_published', { field: 'eventId' });
    return { districtId: event.districtId, eventId };
  }
  if (level === 'state') {
    assertDistrictScope(user, null);
    return { districtId: null, eventId: null };
  }
  if (!districtId) throw new RequestError('district_unavailable', { field: 'districtId' });
  assertDistrictScope(user, districtId);
  await assertDistrictActive(database, districtId);
  return { districtId, eventId: null };
}

export async function countRecipients(
  { pool }: Dependencies,
  user: SessionUser,
  selection: AudienceSelection,
): Promise<RecipientCount> {
  const audience = await resolveAudience(pool, user, selection);
  return { recipientCount: await countAudience(pool, audience) };
}
