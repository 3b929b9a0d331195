import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { executeStatement, queryOptionalRow } from '../../database/query.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { NOTIFICATION_CATALOG } from '../../locales/notifications/index.js';
import { ACTIVE_ENTRY_CONDITION } from '../entries/statuses.js';
import { insertNotificationRows, type NotificationContent } from './outbox.js';

/** An event's entrants, or else a district's users, or every user when both IDs are `null`. */
export type Audience = { districtId: string | null; eventId: string | null };

/** Selects each `user_id` of `audience` once. */
export function buildAudienceQuery({ districtId, eventId }: Audience): Sql {
  if (eventId) {
    return sql`
      SELECT DISTINCT users.id AS user_id
      FROM entries JOIN users ON users.id = entries.created_by AND users.deleted_at IS NULL
      WHERE entries.event_id = ${eventId} AND ${ACTIVE_ENTRY_CONDITION}`;
  }
  if (districtId) {
    return sql`
      SELECT owner_user_id AS user_id FROM skaters WHERE district_id = ${districtId} AND deleted_at IS NULL
      UNION
      SELECT user_id FROM role_grants LEFT JOIN clubs ON clubs.id = role_grants.club_id
      WHERE ${districtId} IN (role_grants.district_id, clubs.district_id)`;
  }
  return sql`SELECT id AS user_id FROM users WHERE deleted_at IS NULL`;
}

/** Queues a notification for `audience`, so that the request does not wait for one row per user. */
export async function insertBroadcast(
  client: PoolClient,
  { districtId, eventId }: Audience,
  { type, targetId, parameters }: NotificationContent,
  createdAt: Date,
): Promise<void> {
  const { targetType } = NOTIFICATION_CATALOG[type];
  await executeStatement(
    client,
    sql`
      INSERT INTO broadcasts (district_id, event_id, type, target_type, target_id, parameters, created_at)
      VALUES (${districtId}, ${eventId}, ${type}, ${targetType}, ${targetId}, ${parameters}, ${createdAt})`,
  );
}

/** Stops the remaining pushes of the broadcasts about `targetId`. Inbox rows that exist already stay. */
export async function cancelBroadcast(client: PoolClient, targetId: string): Promise<void> {
  // This waits for an expansion in progress, so that the next statement sees its outbox rows.
  await executeStatement(client, sql`DELETE FROM broadcasts WHERE target_id = ${targetId}`);
  await executeStatement(
    client,
    sql`
      DELETE FROM notification_outbox WHERE (notification_id, user_id) IN (
        SELECT notification_id, outbox.user_id FROM notification_outbox AS outbox
        JOIN notifications ON notifications.id = notification_id AND notifications.user_id = outbox.user_id
        WHERE is_broadcast AND target_id = ${targetId} FOR UPDATE OF outbox SKIP LOCKED
      )`,
  );
}

export async function expandBroadcasts({ pool, clock }: Dependencies): Promise<void> {
  let hasExpanded = true;
  while (hasExpanded) {
    hasExpanded = await runInTransaction(pool, (client) =>
      expandOldestBroadcast(client, clock.getCurrentTime()),
    );
  }
}

/** Returns false when no broadcast is queued. */
async function expandOldestBroadcast(client: PoolClient, createdAt: Date): Promise<boolean> {
  const broadcast = await queryOptionalRow<Audience & { id: string }>(
    client,
    sql`
      SELECT id, district_id AS "districtId", event_id AS "eventId" FROM broadcasts
      ORDER BY created_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
  );
  if (!broadcast) return false;

  // Every index on notifications is then written sequentially.
  const rowsQuery = sql`
    SELECT broadcasts.id, audience.user_id, type, target_type, target_id, NULL::uuid, parameters
    FROM (${buildAudienceQuery(broadcast)}) AS audience, broadcasts
    WHERE broadcasts.id = ${broadcast.id} ORDER BY audience.user_id`;
  await insertNotificationRows(client, rowsQuery, { isBroadcast: true, createdAt });
  await executeStatement(client, sql`DELETE FROM broadcasts WHERE id = ${broadcast.id}`);
  return true;
}
