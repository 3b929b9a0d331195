import { addHours } from 'date-fns';
import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildEventManageability } from '../../authorization/visibility.js';
import { buildOptionalFilter } from '../../database/filters.js';
import { type Queryable, queryRows } from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { getAssociationMidnight } from '../../time/calendar.js';
import { PAYMENT_REFERENCE_EXPRESSION, REFUND_REFERENCE_EXPRESSION } from '../entries/rowQueries.js';
import { buildNameOrReferenceFilter, PAYMENT_JOINS } from '../refunds/queries.js';
import type { Refund, RefundMethod } from '../refunds/schemas.js';
import type { DateRange, ReceivedPayment } from './schemas.js';

/** One event, or every event that the user organizes within a date range. */
export type LedgerScope = { eventId: string } | DateRange;

/** A `reversed_payment` moves no money; its line accounts for its receipt number. */
type LineKey =
  | { type: 'payment' | 'reversed_payment'; method: ReceivedPayment['method'] }
  | { type: 'refund'; method: RefundMethod }
  | { type: 'refund_due'; method: null };

export type LedgerTotal = LineKey & { count: number; amountPaise: number };

export type LedgerLine = LineKey &
  Pick<ReceivedPayment, 'skaterName' | 'payerName' | 'reference' | 'receiptNumber' | 'amountPaise'> & {
    occurredAt: string;
    eventTitle: string;
    registrationNo: string | null;
    clubName: string;
    reason: Refund['reason'] | null;
  };

/** The totals and the export both select from this, so their sums are equal. A line is dated when its money moved. */
function buildLineSource(user: SessionUser, scope: LedgerScope): Sql {
  const scopeCondition =
    'eventId' in scope
      ? sql`events.id = ${scope.eventId}`
      : sql`
          lines.occurred_at >= ${getAssociationMidnight(scope.startDate)}
          AND lines.occurred_at < ${addHours(getAssociationMidnight(scope.endDate), 24)}`;
  return sql`
    payments ${PAYMENT_JOINS}
    JOIN clubs ON clubs.id = entries.club_id
    LEFT JOIN refunds ON refunds.payment_id = payments.id,
    LATERAL (
      VALUES
        (
          CASE WHEN payments.paid_at IS NULL THEN 'reversed_payment' ELSE 'payment' END,
          coalesce(payments.paid_at, transfers.decided_at), payments.method, ${PAYMENT_REFERENCE_EXPRESSION}, NULL
        ),
        (
          CASE WHEN refunds.status = 'refunded' THEN 'refund' ELSE 'refund_due' END,
          coalesce(refunds.refunded_at, refunds.created_at), refunds.method, ${REFUND_REFERENCE_EXPRESSION},
          refunds.reason
        )
    ) AS lines (type, occurred_at, method, reference, reason)
    WHERE payments.receipt_number IS NOT NULL AND lines.occurred_at IS NOT NULL AND ${scopeCondition}
      AND ${buildEventManageability(user)}`;
}

export function listLedgerTotals(
  database: Queryable,
  user: SessionUser,
  scope: LedgerScope,
): Promise<LedgerTotal[]> {
  return queryRows<LedgerTotal>(
    database,
    sql`
      SELECT lines.type, lines.method, count(*), sum(payments.amount_paise) AS "amountPaise"
      FROM ${buildLineSource(user, scope)} GROUP BY lines.type, lines.method ORDER BY "amountPaise" DESC, lines.method`,
  );
}

export function listLedgerLines(
  database: Queryable,
  user: SessionUser,
  scope: LedgerScope,
): Promise<LedgerLine[]> {
  return queryRows<LedgerLine>(
    database,
    sql`
      SELECT lines.type, lines.occurred_at AS "occurredAt", lines.method, lines.reference, lines.reason,
        payments.receipt_number AS "receiptNumber", payments.amount_paise AS "amountPaise",
        events.title AS "eventTitle", skaters.full_name AS "skaterName", skaters.registration_no AS "registrationNo",
        clubs.name AS "clubName", payers.name AS "payerName"
      FROM ${buildLineSource(user, scope)} ORDER BY lines.occurred_at, payments.receipt_number, lines.type`,
  );
}

export async function listReceivedPayments(
  database: Queryable,
  eventId: string,
  { search, cursor, limit }: PageQuery,
): Promise<Page<ReceivedPayment>> {
  const names = sql`concat_ws(' ', skaters.search_text, payers.normalized_name)`;
  const rows = await queryRows<ReceivedPayment>(
    database,
    sql`
      SELECT payments.id, entries.id AS "entryId", skaters.full_name AS "skaterName", payers.name AS "payerName",
        payments.method, ${PAYMENT_REFERENCE_EXPRESSION} AS reference, payments.receipt_number AS "receiptNumber",
        payments.amount_paise AS "amountPaise", payments.paid_at AS "paidAt",
        CASE WHEN refunds.status = 'refunded' THEN 'refunded' WHEN refunds.id IS NOT NULL THEN 'due' END AS "refundStatus"
      FROM payments ${PAYMENT_JOINS} LEFT JOIN refunds ON refunds.payment_id = payments.id
      WHERE events.id = ${eventId} AND payments.paid_at IS NOT NULL
        ${buildNameOrReferenceFilter(search, names, [sql`payments.provider_txn_id`, sql`payments.receipt_number::text`])}
        ${buildOptionalFilter(cursor, sql`(payments.paid_at, payments.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY payments.paid_at DESC, payments.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (payment) => payment.paidAt);
}
