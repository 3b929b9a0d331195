import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { executeStatement, prepareStatement, type Queryable, queryRows } from '../../database/query.js';
import type { NotificationType } from '../../locales/notifications/index.js';
import type { EntryStatus, StatusCause } from './statuses.js';

export type StatusChange = {
  status: EntryStatus;
  /** `null` when a job or the payment provider caused the change. */
  actorId: string | null;
  changedAt: Date;
  cause?: StatusCause;
  /** Why the club rejected the entry, or why it or its event was cancelled. */
  reason?: string;
  /** For a change to `cancelled` that leaves the event open. */
  isEntryOnly?: boolean;
  /** The payment that funds each entry, in the order of the entries, for a change to `pending_club`. */
  paymentIds?: string[];
  /** Replaces the owner's usual notification of `status`. */
  notificationType?: NotificationType;
};

export async function updateEntryStatuses(
  client: PoolClient,
  entryIds: string[],
  change: StatusChange,
): Promise<void> {
  const { status, actorId, changedAt, cause, reason, isEntryOnly, paymentIds = [] } = change;
  const isDecision = status === 'confirmed' || status === 'rejected';
  await executeStatement(
    client,
    sql`
      UPDATE entries SET status = ${status}, status_cause = ${cause}, updated_at = ${changedAt},
        status_before_cancellation = CASE WHEN ${status === 'cancelled' && !isEntryOnly} THEN status END,
        cancel_reason = coalesce(${isEntryOnly ? reason : null}, cancel_reason),
        reject_reason = coalesce(${status === 'rejected' ? reason : null}, reject_reason),
        decided_by = coalesce(${isDecision ? actorId : null}, decided_by),
        payment_id = coalesce(changes.payment_id, entries.payment_id)
      FROM unnest(${entryIds}::uuid[], ${paymentIds}::uuid[]) AS changes (entry_id, payment_id)
      WHERE entries.id = changes.entry_id`,
  );
}

export async function insertHistoryRows(
  client: PoolClient,
  entryIds: string[],
  change: StatusChange,
): Promise<void> {
  await executeStatement(
    client,
    prepareStatement(sql`
      INSERT INTO entry_history (entry_id, status, status_cause, actor_id, created_at)
      SELECT unnest(${entryIds}::uuid[]), ${change.status}, ${change.cause}, ${change.actorId}, ${change.changedAt}`),
  );
}

/** Also writes the history row, which keeps the replaced codes. */
export async function updateCategoryCodes(
  client: PoolClient,
  entryId: string,
  categoryCodes: string[],
  { actorId, changedAt }: Pick<StatusChange, 'actorId' | 'changedAt'>,
): Promise<void> {
  await executeStatement(
    client,
    sql`
      WITH history_rows AS (
        INSERT INTO entry_history (entry_id, status, previous_category_codes, actor_id, created_at)
        SELECT id, status, category_codes, ${actorId}, ${changedAt} FROM entries WHERE id = ${entryId}
      )
      UPDATE entries SET category_codes = ${categoryCodes}, updated_at = ${changedAt} WHERE id = ${entryId}`,
  );
}

/** Flags each successful payment of the entries for refund, unless it is flagged already. */
export function insertEntryRefunds(client: PoolClient, entryIds: string[], createdAt: Date): Promise<void> {
  return insertRefunds(client, sql`payments.entry_id = ANY(${entryIds})`, createdAt);
}

export function insertPaymentRefund(client: PoolClient, paymentId: string, createdAt: Date): Promise<void> {
  return insertRefunds(client, sql`payments.id = ${paymentId}`, createdAt);
}

/** Derives each reason from the entry's current status. A transfer was paid in time, whenever it is verified. */
async function insertRefunds(client: PoolClient, paymentCondition: Sql, createdAt: Date): Promise<void> {
  await executeStatement(
    client,
    sql`
      INSERT INTO refunds (payment_id, reason, created_at)
      SELECT payments.id,
        CASE
          WHEN entries.payment_id <> payments.id THEN 'duplicate_payment'
          WHEN entries.payment_id IS NULL AND payments.method = 'gateway' THEN 'late_payment'
          WHEN entries.status_cause = 'payment_expired' THEN 'expired'
          ELSE entries.status
        END,
        ${createdAt}
      FROM payments JOIN entries ON entries.id = payments.entry_id
      WHERE ${paymentCondition} AND payments.status = 'success'
        AND NOT EXISTS (SELECT FROM refunds WHERE payment_id = payments.id)`,
  );
}

export async function listUnpaidEntryIds(database: Queryable, now: Date, today: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`
      SELECT id FROM entries WHERE status = 'pending_payment' AND payment_deadline <= ${now}
      UNION ALL
      SELECT entries.id FROM entries JOIN events ON events.id = entries.event_id
      WHERE entries.status = 'pending_payment' AND payment_deadline IS NULL AND events.end_date < ${today}`,
  );
  return rows.map((row) => row.id);
}

export async function listUnapprovedEntryIds(database: Queryable, today: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`
      SELECT entries.id FROM entries JOIN events ON events.id = entries.event_id
      WHERE entries.status = 'pending_club' AND events.end_date < ${today}`,
  );
  return rows.map((row) => row.id);
}
