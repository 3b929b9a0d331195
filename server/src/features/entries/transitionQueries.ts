import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { executeStatement, prepareStatement, type Queryable, queryRows } from '../../database/query.js';
import type { EntryStatus, StatusCause } from './statuses.js';

export type StatusChange = {
  status: EntryStatus;
  /** `null` when a job or the payment provider caused the change. */
  actorId: string | null;
  changedAt: Date;
  cause?: StatusCause;
  /** Why the club rejected the entry, or why the event was cancelled. */
  reason?: string;
  /** The payment that funds the entry, for the change from `pending_payment` to `pending_club`. */
  paymentId?: string;
};

export async function updateEntryStatuses(
  client: PoolClient,
  entryIds: string[],
  change: StatusChange,
): Promise<void> {
  const { status, actorId, changedAt, cause, reason, paymentId } = change;
  const isDecision = status === 'confirmed' || status === 'rejected';
  await executeStatement(
    client,
    sql`
      UPDATE entries SET status = ${status}, status_cause = ${cause}, updated_at = ${changedAt},
        status_before_cancellation = CASE WHEN ${status === 'cancelled'} THEN status END,
        reject_reason = coalesce(${status === 'rejected' ? reason : null}, reject_reason),
        decided_by = coalesce(${isDecision ? actorId : null}, decided_by),
        payment_id = coalesce(${paymentId}, payment_id)
      WHERE id = ANY(${entryIds})`,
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

/** Flags each successful payment of the entries for refund, unless it is flagged already. */
export async function insertEntryRefunds(
  client: PoolClient,
  entryIds: string[],
  createdAt: Date,
): Promise<void> {
  await executeStatement(
    client,
    sql`
      INSERT INTO refunds (payment_id, created_at)
      SELECT id, ${createdAt} FROM payments WHERE entry_id = ANY(${entryIds}) AND status = 'success'
      ON CONFLICT (payment_id) DO NOTHING`,
  );
}

export async function listUnpaidEntryIds(database: Queryable, now: Date): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`SELECT id FROM entries WHERE status = 'pending_payment' AND payment_deadline <= ${now}`,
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
