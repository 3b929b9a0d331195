import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { executeStatement, type Queryable, queryOptionalRow, queryRow } from '../../database/query.js';
import { NOTIFICATION_CATALOG } from '../../locales/notifications/index.js';
import { ENTRANT_CONDITION } from '../entries/rowQueries.js';
import { insertNotificationRows, type NotificationContent } from '../notifications/outboxQueries.js';

/** An event's entrants, or else a district's users, or every user when both IDs are `null`. */
export type Audience = { districtId: string | null; eventId: string | null };

type Broadcast = Audience & { id: string };

/** Selects each `user_id` of `audience` once. */
function buildAudienceQuery({ districtId, eventId }: Audience): Sql {
  if (eventId) {
    return sql`
      SELECT DISTINCT users.id AS user_id
      FROM entries JOIN skaters ON skaters.id = entries.skater_id
      JOIN users ON users.id = skaters.owner_user_id AND users.deleted_at IS NULL
      WHERE entries.event_id = ${eventId} AND ${ENTRANT_CONDITION}`;
  }
  if (districtId) {
    return sql`
      SELECT owner_user_id AS user_id FROM skaters
      WHERE district_id = ${districtId} AND deleted_at IS NULL AND owner_user_id IS NOT NULL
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

/** Stops the remaining pushes of the broadcasts about `targetId`. It deletes no inbox row. */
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

export async function countAudience(database: Queryable, audience: Audience): Promise<number> {
  const { userCount } = await queryRow<{ userCount: number }>(
    database,
    sql`SELECT count(*) AS "userCount" FROM (${buildAudienceQuery(audience)}) AS audience`,
  );
  return userCount;
}

/** Skips the broadcasts that another instance is expanding. */
export function lockOldestBroadcast(client: PoolClient): Promise<Broadcast | undefined> {
  return queryOptionalRow<Broadcast>(
    client,
    sql`
      SELECT id, district_id AS "districtId", event_id AS "eventId" FROM broadcasts
      ORDER BY created_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
  );
}

export async function insertBroadcastNotifications(
  client: PoolClient,
  broadcast: Broadcast,
  createdAt: Date,
): Promise<void> {
  // In the order of user_id, every index on notifications is written sequentially.
  const rowsQuery = sql`
    SELECT broadcasts.id, audience.user_id, type, target_type, target_id, NULL::uuid, parameters
    FROM (${buildAudienceQuery(broadcast)}) AS audience, broadcasts
    WHERE broadcasts.id = ${broadcast.id} ORDER BY audience.user_id`;
  await insertNotificationRows(client, rowsQuery, { isBroadcast: true, createdAt });
}

export async function deleteBroadcast(client: PoolClient, broadcastId: string): Promise<void> {
  await executeStatement(client, sql`DELETE FROM broadcasts WHERE id = ${broadcastId}`);
}
