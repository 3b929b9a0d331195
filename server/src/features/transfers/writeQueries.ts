/** The locks of a transfer's entries guard the transfer. Every write here needs all of them. */
import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { executeStatement, queryRows } from '../../database/query.js';
import { RequestError } from '../../http/RequestError.js';
import { type LockedEntry, lockEntries } from '../entries/lockQueries.js';
import { createOrderId } from '../payments/queries.js';
import type { Transfer } from './schemas.js';

export type LockedTransfer = Pick<Transfer, 'id' | 'eventId' | 'status' | 'reference'> & {
  payerUserId: string;
  decidedBy: string | null;
  payments: { id: string; amountPaise: number; entryId: string; isFunding: boolean }[];
};

type NewTransferRow = Pick<LockedTransfer, 'id' | 'eventId' | 'payerUserId' | 'reference'> & {
  entries: Pick<LockedEntry, 'id' | 'feePaise'>[];
};

type TransferResult = {
  status: 'received' | 'not_received';
  reason?: string;
  decidedBy: string;
  decidedAt: Date;
};

/** Locks the entries of the event's transfers. IDs of other events, and unknown ones, are left out. */
export async function lockTransfers(
  client: PoolClient,
  eventId: string,
  transferIds: string[],
): Promise<{ transfers: LockedTransfer[]; entries: LockedEntry[] }> {
  const condition = sql`transfers.event_id = ${eventId} AND transfers.id = ANY(${transferIds})`;
  const tables = sql`transfers JOIN payments ON payments.transfer_id = transfers.id`;
  const rows = await queryRows<{ entryId: string }>(
    client,
    sql`SELECT payments.entry_id AS "entryId" FROM ${tables} WHERE ${condition}`,
  );
  const entries = await lockEntries(
    client,
    rows.map((row) => row.entryId),
  );
  const entryIds = entries.map((entry) => entry.id);
  // The entries' condition leaves out a transfer that was committed after the first statement, and is not locked.
  const transfers = await queryRows<LockedTransfer>(
    client,
    sql`
      SELECT transfers.id, transfers.event_id AS "eventId", transfers.status, transfers.reference,
        transfers.payer_user_id AS "payerUserId", transfers.decided_by AS "decidedBy",
        json_agg(json_build_object(
          'id', payments.id, 'amountPaise', payments.amount_paise, 'entryId', payments.entry_id,
          'isFunding', entries.payment_id IS NOT DISTINCT FROM payments.id
        )) AS payments
      FROM ${tables} JOIN entries ON entries.id = payments.entry_id
      WHERE ${condition} GROUP BY transfers.id HAVING bool_and(entries.id = ANY(${entryIds}))`,
  );
  return { transfers, entries };
}

export async function lockTransfer(
  client: PoolClient,
  { id, eventId }: Pick<Transfer, 'id' | 'eventId'>,
): Promise<{ transfer: LockedTransfer; entries: LockedEntry[] }> {
  const { transfers, entries } = await lockTransfers(client, eventId, [id]);
  if (!transfers[0]) throw new RequestError('not_found');
  return { transfer: transfers[0], entries };
}

export async function insertTransfer(
  client: PoolClient,
  { id, eventId, payerUserId, reference, entries }: NewTransferRow,
  createdAt: Date,
): Promise<void> {
  const amountPaise = entries.reduce((sum, entry) => sum + entry.feePaise, 0);
  await executeStatement(
    client,
    sql`
      INSERT INTO transfers (id, event_id, payer_user_id, reference, amount_paise, status, created_at)
      VALUES (${id}, ${eventId}, ${payerUserId}, ${reference}, ${amountPaise}, 'reported', ${createdAt})`,
  );
  await executeStatement(
    client,
    sql`
      INSERT INTO payments (
        entry_id, attempt_number, order_id, amount_paise, method, transfer_id, provider_txn_id, status, created_at
      )
      SELECT entries.id, (SELECT count(*) + 1 FROM payments WHERE entry_id = entries.id), orders.order_id,
        entries.fee_paise, 'upi', ${id}, ${reference}, 'created', ${createdAt}
      FROM unnest(${entries.map((entry) => entry.id)}::uuid[], ${entries.map(createOrderId)}::text[])
        AS orders (entry_id, order_id)
      JOIN entries ON entries.id = orders.entry_id`,
  );
}

export async function updateTransferReference(
  client: PoolClient,
  transferId: string,
  reference: string,
): Promise<void> {
  await executeStatement(client, sql`UPDATE transfers SET reference = ${reference} WHERE id = ${transferId}`);
  await executeStatement(
    client,
    sql`UPDATE payments SET provider_txn_id = ${reference} WHERE transfer_id = ${transferId}`,
  );
}

/** Writes the result to the transfers and to their payments. */
export async function updateTransferResults(
  client: PoolClient,
  transferIds: string[],
  { status, reason, decidedBy, decidedAt }: TransferResult,
): Promise<void> {
  const isReceived = status === 'received';
  await executeStatement(
    client,
    sql`
      UPDATE transfers
      SET status = ${status}, reject_reason = ${reason}, decided_by = ${decidedBy}, decided_at = ${decidedAt}
      WHERE id = ANY(${transferIds})`,
  );
  await executeStatement(
    client,
    sql`
      UPDATE payments SET status = ${isReceived ? 'success' : 'failed'}, paid_at = ${isReceived ? decidedAt : null}
      WHERE transfer_id = ANY(${transferIds})`,
  );
}

/** `null` stops the entries' clock. */
export async function updatePaymentDeadlines(
  client: PoolClient,
  entryIds: string[],
  paymentDeadline: Date | null,
): Promise<void> {
  await executeStatement(
    client,
    sql`UPDATE entries SET payment_deadline = ${paymentDeadline} WHERE id = ANY(${entryIds})`,
  );
}

export async function clearFundingPayments(client: PoolClient, paymentIds: string[]): Promise<void> {
  await executeStatement(
    client,
    sql`UPDATE entries SET payment_id = NULL WHERE payment_id = ANY(${paymentIds})`,
  );
}
