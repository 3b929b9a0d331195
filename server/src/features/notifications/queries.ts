import sql, { type Sql } from 'sql-template-tag';

import { buildOptionalFilter } from '../../database/filters.js';
import {
  executeStatement,
  prepareStatement,
  type Queryable,
  queryRow,
  queryRows,
} from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import type { Language, TemplateParameters } from '../../locales/language.js';
import type { NotificationType } from '../../locales/notifications/index.js';
import type { Notification, NotificationListQuery } from './schemas.js';

/** Identifies one recipient's row of a notification. */
export type NotificationKey = { id: string; userId: string };

export type NotificationRow = NotificationKey &
  Pick<Notification, 'targetType' | 'targetId' | 'read' | 'createdAt'> & {
    type: NotificationType;
    parameters: TemplateParameters;
    /** `null` also after the owner's account is deleted. */
    skaterName: string | null;
    userLanguage: Language;
    userEmail: string | null;
    mutedTopics: string[];
  };

/** The target's current title replaces the stored one, so that a correction reaches every inbox. */
const PARAMETERS_EXPRESSION = sql`
  parameters || coalesce(
    CASE target_type
      WHEN 'circular' THEN (SELECT jsonb_build_object('circularTitle', title) FROM circulars WHERE id = target_id)
      WHEN 'event' THEN (SELECT jsonb_build_object('eventTitle', title, 'venue', venue) FROM events WHERE id = target_id)
      WHEN 'entry' THEN (
        SELECT jsonb_build_object('eventTitle', title) FROM entries JOIN events ON events.id = entries.event_id
        WHERE entries.id = target_id
      )
    END,
    '{}'
  )`;

const UNRETRACTED_CONDITION = sql`
  NOT EXISTS (SELECT FROM circulars WHERE circulars.id = target_id AND retracted_at IS NOT NULL)`;

const NOTIFICATION_SELECTION = sql`
  SELECT notifications.id, user_id AS "userId", type, target_type AS "targetType", target_id AS "targetId",
    ${PARAMETERS_EXPRESSION} AS parameters, read, notifications.created_at AS "createdAt",
    skaters.full_name AS "skaterName",
    users.language AS "userLanguage", users.email AS "userEmail", users.muted_topics AS "mutedTopics"
  FROM notifications
  JOIN users ON users.id = notifications.user_id
  LEFT JOIN skaters ON skaters.id = notifications.skater_id`;

/** Selects `keys` as rows of notification ID and user ID. */
export function buildKeyQuery(keys: NotificationKey[]): Sql {
  return sql`SELECT * FROM unnest(${keys.map((key) => key.id)}::uuid[], ${keys.map((key) => key.userId)}::uuid[])`;
}

export async function listNotifications(
  database: Queryable,
  userId: string,
  { cursor, limit }: NotificationListQuery,
): Promise<Page<NotificationRow>> {
  const rows = await queryRows<NotificationRow>(
    database,
    prepareStatement(sql`
      ${NOTIFICATION_SELECTION}
      WHERE user_id = ${userId} AND ${UNRETRACTED_CONDITION}
        ${buildOptionalFilter(cursor, sql`(notifications.created_at, notifications.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT ${limit + 1}`),
  );
  return buildPage(rows, limit, (row) => row.createdAt);
}

/** Returns the rows that exist, oldest first. */
export function listNotificationsByKey(
  database: Queryable,
  keys: NotificationKey[],
): Promise<NotificationRow[]> {
  return queryRows<NotificationRow>(
    database,
    sql`
      ${NOTIFICATION_SELECTION}
      WHERE (notifications.id, user_id) IN (${buildKeyQuery(keys)}) AND ${UNRETRACTED_CONDITION}
      ORDER BY notifications.created_at`,
  );
}

export async function countUnreadNotifications(database: Queryable, userId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    prepareStatement(sql`
      SELECT count(*) FROM notifications WHERE user_id = ${userId} AND NOT read AND ${UNRETRACTED_CONDITION}`),
  );
  return count;
}

/** Throws `not_found` when the user has no such notification. */
export async function updateNotificationAsRead(
  database: Queryable,
  { id, userId }: NotificationKey,
): Promise<void> {
  await queryRow(
    database,
    sql`UPDATE notifications SET read = true WHERE id = ${id} AND user_id = ${userId} RETURNING id`,
  );
}

export async function updateNotificationsAsRead(database: Queryable, userId: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE notifications SET read = true WHERE user_id = ${userId} AND NOT read`,
  );
}

/** Skips locked rows, because their owner's request is already marking them as read or deleting them. */
export async function updatePaymentRemindersAsRead(
  database: Queryable,
  entries: { id: string; ownerUserId: string | null }[],
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE notifications SET read = true WHERE (id, user_id) IN (
        SELECT id, user_id FROM notifications
        WHERE user_id = ANY(${entries.map((entry) => entry.ownerUserId)}) AND NOT read
          AND type = 'entry_pending_payment' AND target_id = ANY(${entries.map((entry) => entry.id)})
        FOR NO KEY UPDATE SKIP LOCKED
      )`,
  );
}

/** Deletes the user's notifications about the requests of clubs that they cannot manage, which name skaters. */
export async function deleteOutOfScopeNotifications(database: Queryable, userId: string): Promise<void> {
  await executeStatement(
    database,
    sql`
      DELETE FROM notifications
      WHERE user_id = ${userId} AND target_type IN ('club_memberships', 'club_entries') AND NOT EXISTS (
        SELECT FROM role_grants LEFT JOIN clubs ON clubs.id = role_grants.club_id
        WHERE role_grants.user_id = ${userId}
          AND (role = 'state_admin' OR (clubs.id = notifications.target_id AND clubs.status = 'approved'))
      )`,
  );
}

/** Deletes up to `limit` read notifications that were created before `threshold`, and returns their number. */
export function deleteReadNotifications(
  database: Queryable,
  threshold: Date,
  limit: number,
): Promise<number> {
  return executeStatement(
    database,
    sql`
      DELETE FROM notifications WHERE (id, user_id) IN (
        SELECT id, user_id FROM notifications WHERE read AND created_at < ${threshold}
        LIMIT ${limit} FOR UPDATE SKIP LOCKED
      )`,
  );
}
