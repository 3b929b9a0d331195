import sql from 'sql-template-tag';

import { type Queryable, queryRows } from '../../database/query.js';

type QueueCounts = { clubId: string; clubName: string; membershipCount: number; entryCount: number };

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

/** Lists the queues of those of `clubIds` that are suspended or have no admin. */
export function listUnstaffedQueues(database: Queryable, clubIds: string[]): Promise<QueueCounts[]> {
  return queryRows<QueueCounts>(
    database,
    sql`
      SELECT ${CLUB_QUEUE_COLUMNS} FROM clubs
      WHERE id = ANY(${clubIds})
        AND (status = 'suspended' OR NOT EXISTS (SELECT FROM role_grants WHERE club_id = clubs.id))`,
  );
}
