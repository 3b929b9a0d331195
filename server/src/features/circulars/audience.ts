import { assertDistrictScope, assertOrganizer } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { type Audience, countAudience } from '../broadcasts/queries.js';
import { assertDistrictActive } from '../districts/service.js';
import { readManagedEvent } from '../events/managedEvents.js';
import type { AudienceSelection, RecipientCount } from './schemas.js';

/** Returns the audience that `selection` describes, and refuses one that `user` may not address. */
export async function resolveAudience(
  database: Queryable,
  user: SessionUser,
  { level, districtId, eventId }: AudienceSelection,
): Promise<Audience> {
  assertOrganizer(user);

  if (eventId) {
    const event = await readManagedEvent(database, user, eventId);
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

export async function readRecipientCount(
  { pool }: Dependencies,
  user: SessionUser,
  selection: AudienceSelection,
): Promise<RecipientCount> {
  const audience = await resolveAudience(pool, user, selection);
  return { recipientCount: await countAudience(pool, audience) };
}
