import { randomBytes } from 'node:crypto';

import { addSeconds } from 'date-fns';
import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import {
  executeStatement,
  type Queryable,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../database/query.js';
import type { OrderResult } from '../../integrations/paymentProvider.js';
import { PROVIDER_LEASE_SECONDS, RECONCILIATION_BATCH_SIZE } from '../../integrations/providerCalls.js';
import type { Payment } from './schemas.js';

const PAYMENT_COLUMNS = sql`
  payments.id, payments.entry_id AS "entryId", payments.order_id AS "orderId",
  payments.amount_paise AS "amountPaise", payments.status, payments.provider_txn_id AS "providerTxnId",
  payments.checkout_url AS "checkoutUrl", payments.created_at AS "createdAt"`;

export function createOrderId(): string {
  return `order_${randomBytes(12).toString('hex')}`;
}

export function getPaymentByOrderId(database: Queryable, orderId: string): Promise<Payment> {
  return queryRow<Payment>(
    database,
    sql`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE order_id = ${orderId} AND method = 'gateway'`,
  );
}

/** Prefers the payment that funded the entry, then any other successful one, then the latest gateway order. */
export function findCurrentPayment(database: Queryable, entryId: string): Promise<Payment | undefined> {
  return queryOptionalRow<Payment>(
    database,
    sql`
      SELECT ${PAYMENT_COLUMNS} FROM payments JOIN entries ON entries.id = payments.entry_id
      WHERE entries.id = ${entryId} AND (payments.method = 'gateway' OR payments.paid_at IS NOT NULL)
      ORDER BY payments.id = entries.payment_id DESC, payments.paid_at NULLS LAST, payments.attempt_number DESC
      LIMIT 1`,
  );
}

/** The caller holds the entry's lock. */
export function insertPayment(
  client: PoolClient,
  { id, entryId, amountPaise }: Pick<Payment, 'id' | 'entryId' | 'amountPaise'>,
  createdAt: Date,
): Promise<Payment> {
  return queryRow<Payment>(
    client,
    sql`
      INSERT INTO payments (id, entry_id, attempt_number, order_id, amount_paise, status, reconcile_at, created_at)
      VALUES (
        ${id}, ${entryId}, (SELECT count(*) + 1 FROM payments WHERE entry_id = ${entryId}), ${createOrderId()},
        ${amountPaise}, 'created', ${addSeconds(createdAt, PROVIDER_LEASE_SECONDS)}, ${createdAt}
      )
      RETURNING ${PAYMENT_COLUMNS}`,
  );
}

export async function updateCheckoutUrl(
  database: Queryable,
  paymentId: string,
  checkoutUrl: string,
): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE payments SET checkout_url = ${checkoutUrl} WHERE id = ${paymentId} AND status = 'created'`,
  );
}

export async function updatePaymentResult(
  client: PoolClient,
  paymentId: string,
  { status, providerTxnId }: OrderResult,
  settledAt: Date,
): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE payments
      SET status = ${status}, provider_txn_id = nullif(${providerTxnId}, ''), checkout_url = NULL, reconcile_at = NULL,
        paid_at = ${status === 'success' ? settledAt : null}
      WHERE id = ${paymentId}`,
  );
}

/**
 * Leases the open orders that are due. Past the entry's payment deadline the lease grows by half each time, so
 * an abandoned order costs few provider calls and a late success is still found.
 */
export function claimOpenOrders(database: Queryable, now: Date): Promise<Payment[]> {
  return queryRows<Payment>(
    database,
    sql`
      WITH due_payments AS (
        SELECT id FROM payments WHERE reconcile_at <= ${now}
        ORDER BY reconcile_at LIMIT ${RECONCILIATION_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
      )
      UPDATE payments
      SET reconcile_at = greatest(
        ${addSeconds(now, PROVIDER_LEASE_SECONDS)},
        ${now}::timestamptz + (${now}::timestamptz - entries.payment_deadline) / 2
      )
      FROM due_payments, entries
      WHERE payments.id = due_payments.id AND entries.id = payments.entry_id
      RETURNING ${PAYMENT_COLUMNS}`,
  );
}
