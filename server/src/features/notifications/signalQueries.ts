import type { PoolClient } from 'pg';
import sql, { raw } from 'sql-template-tag';

import { executeStatement, type Queryable, queryRows } from '../../database/query.js';
import type { Language } from '../../locales/language.js';
import { getSessionExpiryThreshold } from '../auth/sessionQueries.js';
import type { Change } from './schemas.js';

const SIGNAL_CHANNEL = 'change_signals';

/** `userId` is `null` for every user. With a `notificationId`, the notification's target determines the subject. */
export type Signal = Change & { userId: string | null; notificationId: string | null };

export const FULL_REFETCH_SIGNAL: Signal = {
  userId: null,
  notificationId: null,
  subject: 'all',
  recordId: null,
};

export async function listenForSignals(
  client: PoolClient,
  onSignal: (signal: Signal) => void,
): Promise<void> {
  client.on('notification', ({ payload }) => {
    if (payload) onSignal(JSON.parse(payload) as Signal);
  });
  // Instances wait for each other in publishSignals. Below the silence timeout, so that a lock does not trigger it.
  await executeStatement(client, sql`SET lock_timeout = '5s'`);
  await executeStatement(client, sql`LISTEN ${raw(SIGNAL_CHANNEL)}`);
}

/** Moves the committed rows of `change_signals` to every listening instance, resolving staff by current roles. */
export async function publishSignals(database: Queryable): Promise<void> {
  await executeStatement(
    database,
    sql`
      WITH deleted_signals AS (DELETE FROM change_signals RETURNING *),
      staff_scopes AS (
        SELECT subject, record_id, array_agg(DISTINCT scope_id) AS ids FROM deleted_signals
        WHERE audience = 'staff' GROUP BY subject, record_id
      ),
      signals AS (
        SELECT scope_id AS "userId", notification_id AS "notificationId", subject, record_id AS "recordId"
        FROM deleted_signals
        -- An unclaimed skater's owner is NULL, which in a published signal means every user.
        WHERE audience = 'everyone' OR (audience = 'user' AND scope_id IS NOT NULL)
        UNION
        SELECT user_id, NULL, subject, record_id FROM staff_scopes, role_grants
        WHERE role = 'state_admin' OR club_id = ANY(ids) OR district_id = ANY(ids)
      )
      SELECT pg_notify(${SIGNAL_CHANNEL}, to_json(signals)::text) FROM signals`,
  );
}

/** Returns the language of each of `sessionIds` that is neither deleted nor expired. */
export async function getActiveSessionLanguages(
  database: Queryable,
  sessionIds: string[],
  now: Date,
): Promise<Map<string, Language>> {
  const rows = await queryRows<{ id: string; language: Language }>(
    database,
    sql`
      SELECT id, language FROM sessions
      WHERE id = ANY(${sessionIds}) AND last_used_at > ${getSessionExpiryThreshold(now)}`,
  );
  return new Map(rows.map((row) => [row.id, row.language]));
}
