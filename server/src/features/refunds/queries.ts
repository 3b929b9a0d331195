import { addSeconds } from 'date-fns';
import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { buildOptionalFilter, buildSearchFilter } from '../../database/filters.js';
import {
  executeStatement,
  prepareStatement,
  type Queryable,
  queryRow,
  queryRows,
} from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { PROVIDER_LEASE_SECONDS, RECONCILIATION_BATCH_SIZE } from '../../integrations/providerCalls.js';
import { ENDED_BEFORE_CANCELLATION_CONDITION } from '../entries/rowQueries.js';
import type { Refund, RefundQueue } from './schemas.js';

/** The proof that the money was returned. */
export type RefundReference =
  { providerRefundId: string; bankReference?: never } | { providerRefundId?: never; bankReference: string };

const REFUND_COLUMNS = sql`
  refunds.id, entries.id AS "entryId", payments.id AS "paymentId", payments.order_id AS "orderId",
  payments.provider_txn_id AS "providerTxnId", payments.amount_paise AS "amountPaise", refunds.status,
  refunds.refused_at IS NOT NULL AS "isRefusedByProvider",
  CASE
    WHEN entries.payment_id IS NULL THEN 'late_payment'
    WHEN entries.payment_id <> payments.id THEN 'duplicate_payment'
    WHEN ${ENDED_BEFORE_CANCELLATION_CONDITION} THEN entries.status_before_cancellation
    ELSE entries.status
  END AS reason,
  events.title AS "eventTitle", skaters.full_name AS "skaterName", users.name AS "ownerName",
  coalesce(users.phone, users.email) AS "ownerContact", refunds.provider_refund_id AS "providerRefundId",
  refunds.bank_reference AS "bankReference", refunds.created_at AS "createdAt", refunds.refunded_at AS "refundedAt"`;

const REFUND_TABLES = sql`
  refunds
  JOIN payments ON payments.id = refunds.payment_id
  JOIN entries ON entries.id = payments.entry_id
  JOIN events ON events.id = entries.event_id
  JOIN skaters ON skaters.id = entries.skater_id
  JOIN users ON users.id = skaters.owner_user_id`;

const UNFINISHED_REFUND_CONDITION = sql`refunds.status <> 'refunded'`;

export async function listUnfinishedRefunds(
  database: Queryable,
  { search, cursor, limit }: PageQuery,
): Promise<Page<Refund>> {
  const rows = await queryRows<Refund>(
    database,
    sql`
      SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES}
      WHERE ${UNFINISHED_REFUND_CONDITION}
        ${buildSearchFilter(search, sql`concat_ws(' ', skaters.full_name, users.name, events.title)`)}
        ${buildOptionalFilter(cursor, sql`(refunds.created_at, refunds.id) > (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY refunds.created_at, refunds.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (refund) => refund.createdAt);
}

export function listAllUnfinishedRefunds(database: Queryable): Promise<Refund[]> {
  return queryRows<Refund>(
    database,
    sql`
      SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES} WHERE ${UNFINISHED_REFUND_CONDITION}
      ORDER BY refunds.created_at, refunds.id`,
  );
}

export async function countUnfinishedRefunds(database: Queryable): Promise<number> {
  const { refundCount } = await queryRow<{ refundCount: number }>(
    database,
    sql`SELECT count(*) AS "refundCount" FROM refunds WHERE ${UNFINISHED_REFUND_CONDITION}`,
  );
  return refundCount;
}

export function getRefundQueueSummary(
  database: Queryable,
): Promise<Pick<RefundQueue, 'refundCount' | 'totalPaise'>> {
  return queryRow(
    database,
    sql`
      SELECT count(*) AS "refundCount", coalesce(sum(payments.amount_paise), 0) AS "totalPaise"
      FROM refunds JOIN payments ON payments.id = refunds.payment_id WHERE ${UNFINISHED_REFUND_CONDITION}`,
  );
}

export function getRefund(database: Queryable, refundId: string): Promise<Refund> {
  return queryRow<Refund>(
    database,
    prepareStatement(sql`SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES} WHERE refunds.id = ${refundId}`),
  );
}

export async function insertRefund(client: PoolClient, paymentId: string, createdAt: Date): Promise<void> {
  await executeStatement(
    client,
    sql`INSERT INTO refunds (payment_id, created_at) VALUES (${paymentId}, ${createdAt})`,
  );
}

export async function markRefundProcessing(client: PoolClient, refundId: string, now: Date): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE refunds SET status = 'processing', reconcile_at = ${addSeconds(now, PROVIDER_LEASE_SECONDS)}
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
    sql`UPDATE refunds SET status = 'pending', reconcile_at = NULL, refused_at = ${refusedAt} WHERE id = ${refundId}`,
  );
}

export async function markRefunded(
  client: PoolClient,
  { id, paymentId }: Refund,
  { providerRefundId, bankReference }: RefundReference,
  refundedAt: Date,
): Promise<void> {
  await executeStatement(client, sql`UPDATE payments SET status = 'refunded' WHERE id = ${paymentId}`);
  await executeStatement(
    client,
    sql`
      UPDATE refunds SET status = 'refunded', provider_refund_id = ${providerRefundId},
        bank_reference = ${bankReference}, reconcile_at = NULL, refunded_at = ${refundedAt}
      WHERE id = ${id}`,
  );
}

/** Leases the processing refunds whose previous lease has ended. */
export function claimProcessingRefunds(database: Queryable, now: Date): Promise<Refund[]> {
  return queryRows<Refund>(
    database,
    sql`
      WITH due_refunds AS (
        SELECT id FROM refunds WHERE reconcile_at <= ${now}
        ORDER BY reconcile_at LIMIT ${RECONCILIATION_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
      ), claimed_refunds AS (
        UPDATE refunds SET reconcile_at = ${addSeconds(now, PROVIDER_LEASE_SECONDS)}
        FROM due_refunds WHERE refunds.id = due_refunds.id RETURNING refunds.id
      )
      SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES} JOIN claimed_refunds ON claimed_refunds.id = refunds.id`,
  );
}
