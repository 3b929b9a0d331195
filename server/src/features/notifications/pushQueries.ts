import sql from 'sql-template-tag';

import { executeStatement, type Queryable, queryRows } from '../../database/query.js';
import type { PushToken } from '../../integrations/pushSender.js';
import type { Language } from '../../locales/language.js';
import { getSessionExpiryThreshold } from '../auth/sessionQueries.js';
import { buildKeyQuery, type NotificationKey } from './queries.js';

// Longer than the gateway timeout, so that no second instance sends a row that is still being sent.
const INITIAL_LEASE_SECONDS = 30;

// An e-mail is retried without a limit, so its backoff stops growing at about an hour.
const BACKOFF_EXPONENT = sql`CASE WHEN is_email THEN least(attempt_count, 7) ELSE attempt_count END`;

const QUEUE_CONDITIONS = {
  direct: sql`NOT is_broadcast AND NOT is_email`,
  broadcast: sql`is_broadcast AND NOT is_email`,
  email: sql`is_email`,
};

export type SessionPushToken = PushToken & { language: Language };
export type OutboxPartition = { queue: keyof typeof QUEUE_CONDITIONS; batchSize: number };
export type OutboxRow = NotificationKey & { attemptCount: number };

/**
 * Leases the oldest available rows. A row that is not deleted becomes available again when its lease ends,
 * whether the send failed or the process died. The lease doubles with each attempt, and so is the backoff too.
 */
export function claimOutboxRows(
  database: Queryable,
  { queue, batchSize }: OutboxPartition,
  now: Date,
): Promise<OutboxRow[]> {
  return queryRows<OutboxRow>(
    database,
    sql`
      WITH available_rows AS MATERIALIZED (
        SELECT notification_id, user_id FROM notification_outbox
        WHERE ${QUEUE_CONDITIONS[queue]} AND available_at <= ${now}
        ORDER BY available_at LIMIT ${batchSize} FOR UPDATE SKIP LOCKED
      )
      UPDATE notification_outbox SET attempt_count = attempt_count + 1,
        available_at = ${now}::timestamptz + make_interval(secs => ${INITIAL_LEASE_SECONDS} * 2 ^ ${BACKOFF_EXPONENT})
      WHERE (notification_id, user_id) IN (SELECT * FROM available_rows)
      RETURNING notification_id AS id, user_id AS "userId", attempt_count AS "attemptCount"`,
  );
}

export async function deleteOutboxRows(database: Queryable, keys: NotificationKey[]): Promise<void> {
  await executeStatement(
    database,
    sql`DELETE FROM notification_outbox WHERE (notification_id, user_id) IN (${buildKeyQuery(keys)})`,
  );
}

/** Moves the rows of `types` whose user has an e-mail address to the e-mail queue, and returns their keys. */
export function updateRowsAsEmail(
  database: Queryable,
  keys: NotificationKey[],
  types: string[],
  now: Date,
): Promise<NotificationKey[]> {
  return queryRows<NotificationKey>(
    database,
    sql`
      UPDATE notification_outbox AS outbox SET is_email = true, attempt_count = 0, available_at = ${now}
      FROM notifications JOIN users ON users.id = notifications.user_id
      WHERE (notifications.id, notifications.user_id) IN (${buildKeyQuery(keys)})
        AND (outbox.notification_id, outbox.user_id) = (notifications.id, notifications.user_id)
        AND type = ANY(${types}) AND users.email IS NOT NULL
      RETURNING notifications.id, notifications.user_id AS "userId"`,
  );
}

/** Returns the tokens of each user's unexpired sessions. */
export async function getPushTokensByUserId(
  database: Queryable,
  userIds: string[],
  now: Date,
): Promise<Map<string, SessionPushToken[]>> {
  const rows = await queryRows<{ userId: string; tokens: SessionPushToken[] }>(
    database,
    sql`
      SELECT user_id AS "userId",
        json_agg(json_build_object('token', push_token, 'platform', push_platform, 'language', language)) AS tokens
      FROM sessions
      WHERE user_id = ANY(${userIds}) AND push_token IS NOT NULL AND last_used_at > ${getSessionExpiryThreshold(now)}
      GROUP BY user_id`,
  );
  return new Map(rows.map((row) => [row.userId, row.tokens]));
}

export async function updatePushToken(
  database: Queryable,
  sessionId: string,
  { token, platform }: PushToken,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE sessions SET push_token = ${token}, push_platform = ${platform} WHERE id = ${sessionId}`,
  );
}

export async function clearPushTokens(database: Queryable, tokens: string[]): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ANY(${tokens})`,
  );
}
