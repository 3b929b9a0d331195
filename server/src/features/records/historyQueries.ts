import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import {
  buildCircularManageability,
  buildClubStaffCondition,
  buildEventManageability,
  buildOfficialCondition,
  buildSkaterStaffCondition,
} from '../../authorization/visibility.js';
import { type Queryable, queryExists } from '../../database/query.js';
import { buildRefundIdsQuery } from '../audit/conditionQueries.js';

/** True when `user`, who is no state admin, is staff of the record. An ID is unique across the tables. */
export function isRecordStaff(database: Queryable, user: SessionUser, recordId: string): Promise<boolean> {
  return queryExists(
    database,
    sql`
      SELECT FROM entries JOIN events ON events.id = entries.event_id
      WHERE entries.id = ${recordId}
        AND (${buildClubStaffCondition(user, sql`entries.club_id`)} OR ${buildEventManageability(user)})
      UNION ALL
      SELECT FROM skaters WHERE id = ${recordId} AND deleted_at IS NULL AND ${buildSkaterStaffCondition(user)}
      UNION ALL
      SELECT FROM clubs WHERE id = ${recordId} AND ${buildClubStaffCondition(user, sql`clubs.id`)}
      UNION ALL
      SELECT FROM districts WHERE id = ${recordId} AND ${buildOfficialCondition(user, sql`districts.id`)}
      UNION ALL
      SELECT FROM events WHERE id = ${recordId} AND ${buildEventManageability(user)}
      UNION ALL
      SELECT FROM circulars WHERE id = ${recordId} AND ${buildCircularManageability(user)}`,
  );
}

/** The conditions for `listAuditRecords`. Of a skater, club and district staff read their own clubs' decisions only. */
export function buildHistoryConditions(user: SessionUser, recordId: string): Sql[] {
  const isInScope = user.isStateAdmin
    ? sql`true`
    : sql`(
        subject NOT IN ('membership', 'skater')
        OR (subject = 'membership' AND ${buildClubStaffCondition(user, sql`(details ->> 'clubId')::uuid`)})
      )`;
  return [
    sql`target_id = ${recordId} AND ${isInScope}`,
    sql`target_id = ANY(ARRAY(${buildRefundIdsQuery(sql`${recordId}`)}))`,
  ];
}
