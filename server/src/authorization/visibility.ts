/** SQL conditions for the rows that a user may read. Each refers to its table by the table's own name. */
import sql, { type Sql } from 'sql-template-tag';

import { buildInCondition } from '../database/filters.js';
import type { SessionUser } from './sessionUser.js';

export function buildClubVisibility(user: SessionUser): Sql {
  if (user.isStateAdmin) return sql`true`;
  return sql`(
    clubs.status IN ('approved', 'suspended')
    OR clubs.applicant_user_id = ${user.id}
    OR ${buildOfficialCondition(user, sql`clubs.district_id`)}
  )`;
}

export function buildEventManageability(user: SessionUser): Sql {
  if (user.isStateAdmin) return sql`true`;
  return sql`coalesce(${buildOfficialCondition(user, sql`events.district_id`)}, false)`;
}

export function buildSkaterVisibility(user: SessionUser): Sql {
  if (user.isStateAdmin) return sql`true`;
  return sql`(skaters.owner_user_id = ${user.id} OR ${buildSkaterStaffCondition(user)})`;
}

/** True when `user` reads the skater as a club admin or a district official. */
export function buildSkaterStaffCondition(user: SessionUser): Sql {
  return sql`(
    (skaters.membership_status IN ('pending', 'approved') AND ${buildClubStaffCondition(user, sql`skaters.club_id`)})
    OR EXISTS (
      SELECT FROM entries AS skater_entries
      JOIN events AS entered_events ON entered_events.id = skater_entries.event_id
      WHERE skater_entries.skater_id = skaters.id AND ${buildOfficialCondition(user, sql`entered_events.district_id`)}
    )
  )`;
}

/** The skaters whose age `user` may verify and whose identity they may correct. No role covers the user's own. */
export function buildSkaterVerifiability(user: SessionUser): Sql {
  return sql`coalesce(
    skaters.deleted_at IS NULL AND skaters.owner_user_id IS DISTINCT FROM ${user.id}
      AND ${buildSkaterVisibility({ ...user, adminClubIds: [] })},
    false
  )`;
}

export function buildClaimManageability(user: SessionUser): Sql {
  const isClubStaff = user.isStateAdmin ? sql`true` : buildClubStaffCondition(user, sql`skaters.club_id`);
  return sql`(skaters.owner_user_id IS NULL AND ${isClubStaff})`;
}

/** Needs `events` and `skaters` joined to `entries`. */
export function buildEntryVisibility(user: SessionUser): Sql {
  if (user.isStateAdmin) return sql`true`;
  return sql`(
    skaters.owner_user_id = ${user.id}
    OR ${buildClubStaffCondition(user, sql`entries.club_id`)}
    OR ${buildEventManageability(user)}
  )`;
}

export function buildCircularManageability(user: SessionUser): Sql {
  if (user.isStateAdmin) return sql`true`;
  return sql`coalesce(${buildOfficialCondition(user, sql`circulars.district_id`)}, false)`;
}

/** For an entry that had ended at publication: only its reinstatement or cancellation adds to its history. */
const REINSTATED_AFTER_PUBLICATION_CONDITION = sql`
  EXISTS (
    SELECT FROM entry_history
    WHERE entry_id = entries.id AND status <> 'cancelled' AND entry_history.created_at > circulars.published_at
  )`;

/** An event's circular is readable by its recipients and by later entrants, whatever becomes of their entries. */
export function buildCircularVisibility(user: SessionUser): Sql {
  return sql`(
    ${buildCircularManageability(user)}
    OR CASE
      WHEN circulars.event_id IS NOT NULL
        THEN EXISTS (
          SELECT FROM entries JOIN skaters ON skaters.id = entries.skater_id
          WHERE owner_user_id = ${user.id} AND entries.event_id = circulars.event_id
            AND (entries.id <> ALL(circulars.excluded_entry_ids) OR ${REINSTATED_AFTER_PUBLICATION_CONDITION})
        )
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

/** True when `user` administers the club in `clubIdColumn`, or is an official of its district. */
export function buildClubStaffCondition(user: SessionUser, clubIdColumn: Sql): Sql {
  return sql`(
    ${buildInCondition(clubIdColumn, user.adminClubIds)}
    OR ${clubIdColumn} IN (SELECT id FROM clubs WHERE ${buildOfficialCondition(user, sql`district_id`)})
  )`;
}

export function buildOfficialCondition(user: SessionUser, districtIdColumn: Sql): Sql {
  return buildInCondition(districtIdColumn, user.officialDistrictIds);
}
