import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildInCondition } from '../../database/filters.js';
import { type Queryable, queryRow, queryRows } from '../../database/query.js';
import { CLUB_QUEUE_COLUMNS } from '../clubs/queueQueries.js';
import type { ClubQueue } from './schemas.js';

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
