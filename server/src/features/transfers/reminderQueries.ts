import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { queryRows } from '../../database/query.js';
import { TRANSFER_QUEUE_SELECTION } from './queries.js';
import type { TransferQueue } from './schemas.js';

type Reminder = TransferQueue & { userId: string };

/**
 * Records a reminder for each event that has reported transfers and none for `today`, and returns one row per
 * organizer of those events. Rows are written in ID order, so that concurrent calls cannot deadlock.
 */
export function claimTransferReminders(client: PoolClient, today: string): Promise<Reminder[]> {
  return queryRows<Reminder>(
    client,
    sql`
      WITH queues AS (${TRANSFER_QUEUE_SELECTION} GROUP BY events.id), claimed_events AS (
        INSERT INTO transfer_reminders (event_id, reminded_on)
        SELECT "eventId", ${today} FROM queues ORDER BY "eventId"
        ON CONFLICT (event_id) DO UPDATE SET reminded_on = excluded.reminded_on
        WHERE transfer_reminders.reminded_on < excluded.reminded_on
        RETURNING event_id
      )
      SELECT DISTINCT queues.*, role_grants.user_id AS "userId"
      FROM claimed_events
      JOIN queues ON queues."eventId" = claimed_events.event_id
      JOIN events ON events.id = claimed_events.event_id
      JOIN role_grants ON role_grants.role = 'state_admin' OR role_grants.district_id = events.district_id`,
  );
}
