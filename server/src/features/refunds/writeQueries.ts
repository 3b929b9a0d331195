/** Except for `claimProcessingRefunds`, the caller holds the lock of the refund's entry. */
import { addSeconds } from 'date-fns';
import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { executeStatement, type Queryable, queryRows } from '../../database/query.js';
import { PROVIDER_LEASE_SECONDS, RECONCILIATION_BATCH_SIZE } from '../../integrations/providerCalls.js';
import { REFUND_COLUMNS, REFUND_TABLES, type RefundRow } from './queries.js';

/** How the money was returned, with its proof. */
export type RefundResult =
  | { method: 'provider'; providerRefundId: string; bankReference?: never }
  | { method: 'bank_transfer'; providerRefundId?: never; bankReference: string }
  | { method: 'cash'; providerRefundId?: never; bankReference?: never };

export async function markRefundProcessing(
  client: PoolClient,
  refundId: string,
  requestedBy: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE refunds SET status = 'processing', requested_by = ${requestedBy}, is_call_open = true,
        reconcile_at = ${addSeconds(now, PROVIDER_LEASE_SECONDS)}
      WHERE id = ${refundId}`,
  );
}

export async function markCallFailed(
  client: PoolClient,
  refundId: string,
  { httpStatus, failedAt, retryAt }: { httpStatus: number | null; failedAt: Date; retryAt: Date },
): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE refunds SET is_call_open = false, failed_call_count = failed_call_count + 1,
        last_failure_at = ${failedAt}, last_failure_http_status = ${httpStatus}, reconcile_at = ${retryAt}
      WHERE id = ${refundId}`,
  );
}

export async function markRefundRefused(
  client: PoolClient,
  refundId: string,
  refusedAt: Date,
): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE refunds SET status = 'pending', is_call_open = false, reconcile_at = NULL, refused_at = ${refusedAt}
      WHERE id = ${refundId}`,
  );
}

export async function markRefunded(
  client: PoolClient,
  { id, paymentId }: RefundRow,
  { method, providerRefundId, bankReference }: RefundResult,
  actorId: string | null,
  refundedAt: Date,
): Promise<void> {
  await executeStatement(client, sql`UPDATE payments SET status = 'refunded' WHERE id = ${paymentId}`);
  await executeStatement(
    client,
    sql`
      UPDATE refunds SET status = 'refunded', method = ${method}, provider_refund_id = ${providerRefundId},
        bank_reference = ${bankReference}, payer_upi_id = NULL, is_call_open = false, reconcile_at = NULL,
        requested_by = ${actorId}, refunded_at = ${refundedAt}
      WHERE id = ${id}`,
  );
}

export async function updatePayerUpiId(client: PoolClient, refundId: string, upiId: string): Promise<void> {
  await executeStatement(client, sql`UPDATE refunds SET payer_upi_id = ${upiId} WHERE id = ${refundId}`);
}

export async function clearPayerUpiIds(client: PoolClient, payerUserId: string): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE refunds SET payer_upi_id = NULL
      WHERE id IN (
        SELECT refunds.id FROM ${REFUND_TABLES} WHERE refunds.payer_upi_id IS NOT NULL AND payers.id = ${payerUserId}
      )`,
  );
}

/** Excludes `claimProcessingRefunds`, which takes no entry lock, until the transaction ends. */
export async function lockRefundRow(client: PoolClient, refundId: string): Promise<void> {
  await executeStatement(client, sql`SELECT FROM refunds WHERE id = ${refundId} FOR NO KEY UPDATE`);
}

/** Leases the processing refunds whose previous lease has ended. */
export function claimProcessingRefunds(database: Queryable, now: Date): Promise<RefundRow[]> {
  return queryRows<RefundRow>(
    database,
    sql`
      WITH due_refunds AS (
        SELECT id FROM refunds WHERE reconcile_at <= ${now}
        ORDER BY reconcile_at LIMIT ${RECONCILIATION_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
      ), claimed_refunds AS (
        UPDATE refunds SET is_call_open = true, reconcile_at = ${addSeconds(now, PROVIDER_LEASE_SECONDS)}
        FROM due_refunds WHERE refunds.id = due_refunds.id RETURNING refunds.id
      )
      SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES} JOIN claimed_refunds ON claimed_refunds.id = refunds.id`,
  );
}
