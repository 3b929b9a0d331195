import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { queryRows } from '../../database/query.js';
import {
  CLUB_QUEUE_COLUMNS,
  PENDING_ENTRY_CONDITION,
  PENDING_REQUEST_CONDITION,
} from '../clubs/queueQueries.js';
import type { ClubQueue } from './schemas.js';

/**
 * Records a reminder for each club that has none for `today` and has a request waiting since `waitingSince` or
 * earlier, and returns those clubs. Rows are written in ID order, so that concurrent calls cannot deadlock.
 */
export function claimApproverReminders(
  client: PoolClient,
  today: string,
  waitingSince: Date,
): Promise<ClubQueue[]> {
  return queryRows<ClubQueue>(
    client,
    sql`
      WITH waiting_clubs AS (
        SELECT club_id FROM membership_requests AS requests
        WHERE ${PENDING_REQUEST_CONDITION} AND requests.created_at <= ${waitingSince}
        UNION
        SELECT club_id FROM entries WHERE ${PENDING_ENTRY_CONDITION} AND entries.updated_at <= ${waitingSince}
      ), claimed_clubs AS (
        INSERT INTO approver_reminders (club_id, reminded_on)
        SELECT club_id, ${today} FROM waiting_clubs ORDER BY club_id
        ON CONFLICT (club_id) DO UPDATE SET reminded_on = excluded.reminded_on
        WHERE approver_reminders.reminded_on < excluded.reminded_on
        RETURNING club_id
      )
      SELECT ${CLUB_QUEUE_COLUMNS} FROM claimed_clubs JOIN clubs ON clubs.id = claimed_clubs.club_id`,
  );
}
