import { randomUUID } from 'node:crypto';

import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { executeStatement, prepareStatement } from '../../database/query.js';
import type { TemplateParameters } from '../../locales/language.js';
import { NOTIFICATION_CATALOG, type NotificationType } from '../../locales/notifications/index.js';

export type NotificationContent = {
  type: NotificationType;
  targetId: string;
  /** Values for the catalog text. A person's name does not belong here; see `skaterId`. */
  parameters: TemplateParameters;
};

export type NotificationDraft = NotificationContent & {
  /** `userId` is `null` for the owner of an unclaimed skater, and then nobody is notified. */
  recipient: { userId: string | null } | { approversOfClubId: string };
  /** Supplies `{skaterName}` when the notification is read. */
  skaterId?: string;
};

/** Writes inbox rows and queues their delivery, in the transaction of the change that they report. */
export async function insertNotifications(
  client: PoolClient,
  drafts: NotificationDraft[],
  createdAt: Date,
): Promise<void> {
  const records = drafts.map(({ recipient, ...draft }) => ({
    ...draft,
    ...recipient,
    id: randomUUID(),
    targetType: NOTIFICATION_CATALOG[draft.type].targetType,
  }));
  const rowsQuery = sql`
    SELECT drafts.id, recipients.user_id, type, "targetType", "targetId", "skaterId", parameters
    FROM json_to_recordset(${JSON.stringify(records)}) AS drafts (
      id uuid, "userId" uuid, "approversOfClubId" uuid, type text, "targetType" text, "targetId" uuid,
      "skaterId" uuid, parameters jsonb
    )
    CROSS JOIN LATERAL (
      SELECT drafts."userId" AS user_id
      UNION ALL
      SELECT user_id FROM club_approvers WHERE club_id = drafts."approversOfClubId"
    ) AS recipients
    JOIN users ON users.id = recipients.user_id AND users.deleted_at IS NULL`;
  await insertNotificationRows(client, rowsQuery, { isBroadcast: false, createdAt });
}

/** `rowsQuery` selects `id, user_id, type, target_type, target_id, skater_id, parameters`. */
export async function insertNotificationRows(
  client: PoolClient,
  rowsQuery: Sql,
  { isBroadcast, createdAt }: { isBroadcast: boolean; createdAt: Date },
): Promise<void> {
  const signalColumns = isBroadcast ? sql`'everyone', NULL::uuid` : sql`'user', user_id`;
  await executeStatement(
    client,
    prepareStatement(sql`
      WITH inserted_notifications AS (
        INSERT INTO notifications (id, user_id, type, target_type, target_id, skater_id, parameters, created_at)
        SELECT *, ${createdAt}::timestamptz FROM (${rowsQuery}) AS notification_rows
        RETURNING id, user_id
      ), inserted_signals AS (
        INSERT INTO change_signals (audience, scope_id, notification_id)
        SELECT DISTINCT ${signalColumns}, id FROM inserted_notifications
      )
      INSERT INTO notification_outbox (notification_id, user_id, is_broadcast, available_at)
      SELECT id, user_id, ${isBroadcast}, ${createdAt} FROM inserted_notifications`),
  );
}
