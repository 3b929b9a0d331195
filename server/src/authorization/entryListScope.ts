import sql, { type Sql } from 'sql-template-tag';

import { assertAllowed, hasDistrictScope } from './scopes.js';
import type { SessionUser } from './sessionUser.js';

/** `condition` selects the rows of `entries` that the user's list, totals and exports may hold. */
export type EntryListScope = { isOrganizer: boolean; condition: Sql };

/** The event's organizers read every entry, and a club admin those of their own clubs. */
export function getEntryListScope(
  user: SessionUser,
  event: { id: string; districtId: string | null },
): EntryListScope {
  const isOrganizer = hasDistrictScope(user, event.districtId);
  assertAllowed(isOrganizer || user.adminClubIds.length > 0);
  const clubCondition = isOrganizer ? sql`true` : sql`entries.club_id = ANY(${user.adminClubIds})`;
  return { isOrganizer, condition: sql`entries.event_id = ${event.id} AND ${clubCondition}` };
}
