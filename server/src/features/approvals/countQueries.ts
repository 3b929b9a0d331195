import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildInCondition } from '../../database/filters.js';
import { type Queryable, queryRow, queryRows } from '../../database/query.js';
import type { ClubQueue } from './schemas.js';

// Counts and lists share these conditions, so that a badge equals its queue. The statuses are literals, not
// parameters, so that PostgreSQL can use the partial indexes.
export const PENDING_REQUEST_CONDITION = sql`requests.status = 'pending'`;
export const PENDING_ENTRY_CONDITION = sql`entries.status = 'pending_club'`;

export const CLUB_QUEUE_COLUMNS = sql`
  clubs.id AS "clubId", clubs.name AS "clubName",
  (
    SELECT count(*) FROM membership_requests AS requests
    WHERE requests.club_id = clubs.id AND ${PENDING_REQUEST_CONDITION}
  ) AS "membershipCount",
  (SELECT count(*) FROM entries WHERE entries.club_id = clubs.id AND ${PENDING_ENTRY_CONDITION}) AS "entryCount"`;

/** True when the user decides the requests of the club in `clubIdColumn`. */
export function buildApproverCondition(clubIdColumn: Sql, user: SessionUser): Sql {
  if (!user.isStateAdmin) return buildInCondition(clubIdColumn, user.adminClubIds);
  // With IN, the planner expects half of all clubs and reads every pending request.
  return sql`${clubIdColumn} = ANY(ARRAY(SELECT club_id FROM club_approvers WHERE user_id = ${user.id}))`;
}

/** Lists the clubs whose requests the user decides, by name, including those with empty queues. */
export function listClubQueues(database: Queryable, user: SessionUser): Promise<ClubQueue[]> {
  return queryRows<ClubQueue>(
    database,
    sql`
      SELECT ${CLUB_QUEUE_COLUMNS} FROM clubs WHERE ${buildApproverCondition(sql`clubs.id`, user)}
      ORDER BY clubs.normalized_name, clubs.id`,
  );
}

export function getClubQueue(database: Queryable, clubId: string): Promise<ClubQueue> {
  return queryRow<ClubQueue>(
    database,
    sql`SELECT ${CLUB_QUEUE_COLUMNS} FROM clubs WHERE clubs.id = ${clubId}`,
  );
}
