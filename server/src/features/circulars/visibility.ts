import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';

export function buildCircularManageability(user: SessionUser): Sql {
  if (user.isStateAdmin) return sql`true`;
  return sql`coalesce(circulars.district_id = ANY(${user.officialDistrictIds}), false)`;
}

/** An entry of any status counts, so that a circular stays readable after its event is cancelled. */
export function buildCircularVisibility(user: SessionUser): Sql {
  return sql`(
    ${buildCircularManageability(user)}
    OR CASE
      WHEN circulars.event_id IS NOT NULL
        THEN circulars.event_id IN (SELECT event_id FROM entries WHERE created_by = ${user.id})
      WHEN circulars.district_id IS NOT NULL
        THEN circulars.district_id IN (
          SELECT district_id FROM skaters WHERE owner_user_id = ${user.id} AND deleted_at IS NULL
          UNION ALL
          SELECT clubs.district_id FROM role_grants JOIN clubs ON clubs.id = role_grants.club_id
          WHERE role_grants.user_id = ${user.id}
        )
      ELSE true
    END
  )`;
}
