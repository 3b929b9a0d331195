import sql, { empty, join, type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildEventManageability } from '../../authorization/visibility.js';
import { buildNormalizedSearchFilter, buildOptionalFilter } from '../../database/filters.js';
import { prepareStatement, type Queryable, queryExists, queryRow, queryRows } from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { PAYMENT_REFERENCE_EXPRESSION, REFUND_REFERENCE_EXPRESSION } from '../entries/rowQueries.js';
import type { EventRefundQueue, Refund, RefundListQuery, RefundQueue } from './schemas.js';

export type RefundRow = Omit<Refund, 'allowedMethods' | 'canStop'> & {
  districtId: string | null;
  payerUserId: string | null;
  /** Who sent the refund to the provider, or recorded it. */
  requestedBy: string | null;
  /** When the lease of the open provider call ends, or `null` without such a call. */
  callLeaseEndsAt: string | null;
};

/** Without `eventId`, the refunds of every event. */
export type RefundFilters = Pick<RefundListQuery, 'status'> & { eventId?: string };

export const REFUND_COLUMNS = sql`
  refunds.id, entries.id AS "entryId", events.id AS "eventId", events.district_id AS "districtId",
  payments.id AS "paymentId", payments.method AS "paymentMethod", ${PAYMENT_REFERENCE_EXPRESSION} AS "paymentReference",
  payments.order_id AS "orderId", payments.provider_txn_id AS "providerTxnId", payments.amount_paise AS "amountPaise",
  refunds.status, refunds.refused_at IS NOT NULL AS "isRefusedByProvider", refunds.reason,
  events.title AS "eventTitle", skaters.full_name AS "skaterName", payers.id AS "payerUserId",
  CASE WHEN payers.id IS NULL THEN skaters.parent_name ELSE payers.name END AS "ownerName",
  CASE WHEN payers.id IS NULL THEN skaters.claim_contact ELSE coalesce(payers.phone, payers.email) END AS "ownerContact",
  refunds.payer_upi_id AS "payerUpiId", refunds.requested_by AS "requestedBy",
  (SELECT name FROM users WHERE id = refunds.requested_by) AS "processorName",
  refunds.failed_call_count AS "failedCallCount", refunds.last_failure_at AS "lastFailureAt",
  refunds.last_failure_http_status AS "lastFailureHttpStatus",
  CASE WHEN refunds.is_call_open THEN refunds.reconcile_at END AS "callLeaseEndsAt",
  refunds.method, refunds.provider_refund_id AS "providerRefundId", refunds.bank_reference AS "bankReference",
  refunds.bank_reference IS NOT NULL AND EXISTS (
    SELECT FROM refunds AS other_refunds
    WHERE other_refunds.bank_reference IS NOT NULL AND other_refunds.id <> refunds.id
      AND normalize_reference(other_refunds.bank_reference) = normalize_reference(refunds.bank_reference)
  ) AS "isReferenceRepeated",
  refunds.created_at AS "createdAt", refunds.refunded_at AS "refundedAt"`;

/** Follows `payments` in a FROM clause. The payer of a gateway or cash payment is the skater's owner, if it has one. */
export const PAYMENT_JOINS = sql`
  JOIN entries ON entries.id = payments.entry_id
  JOIN events ON events.id = entries.event_id
  JOIN skaters ON skaters.id = entries.skater_id
  LEFT JOIN transfers ON transfers.id = payments.transfer_id
  LEFT JOIN users AS payers ON payers.id = coalesce(transfers.payer_user_id, skaters.owner_user_id)`;

export const REFUND_TABLES = sql`refunds JOIN payments ON payments.id = refunds.payment_id ${PAYMENT_JOINS}`;

const UNFINISHED_REFUND_CONDITION = sql`refunds.status <> 'refunded'`;

function buildRefundCondition({ status, eventId }: RefundFilters): Sql {
  const eventCondition = sql`payments.entry_id IN (SELECT id FROM entries WHERE event_id = ${eventId})`;
  return sql`
    ${status === 'due' ? UNFINISHED_REFUND_CONDITION : sql`refunds.refunded_at IS NOT NULL`}
    ${buildOptionalFilter(eventId, eventCondition)}`;
}

/** Matches the normalized `names` like any search, and `references` however their digits are grouped. */
export function buildNameOrReferenceFilter(search: string | undefined, names: Sql, references: Sql[]): Sql {
  if (!search) return empty;
  const referenceConditions = references.map(
    (reference) => sql`OR strpos(normalize_reference(${reference}), normalize_reference(${search})) > 0`,
  );
  return sql`AND (true ${buildNormalizedSearchFilter(search, names)} ${join(referenceConditions, ' ')})`;
}

/** Unfinished refunds are a queue, oldest first. Finished ones are listed latest first. */
export async function listRefunds(
  database: Queryable,
  query: RefundFilters & RefundListQuery,
): Promise<Page<RefundRow>> {
  const { status, search, cursor, limit } = query;
  const [sortKey, direction, comparison] =
    status === 'due'
      ? [sql`refunds.created_at`, sql`ASC`, sql`>`]
      : [sql`refunds.refunded_at`, sql`DESC`, sql`<`];
  const names = sql`concat_ws(' ', skaters.search_text, payers.normalized_name, events.normalized_title)`;
  const rows = await queryRows<RefundRow>(
    database,
    sql`
      SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES}
      WHERE ${buildRefundCondition(query)}
        ${buildNameOrReferenceFilter(search, names, [REFUND_REFERENCE_EXPRESSION, sql`payments.provider_txn_id`])}
        ${buildOptionalFilter(cursor, sql`(${sortKey}, refunds.id) ${comparison} (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY ${sortKey} ${direction}, refunds.id ${direction} LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (refund) => refund.refundedAt ?? refund.createdAt);
}

export function listAllUnfinishedRefunds(database: Queryable): Promise<RefundRow[]> {
  return queryRows<RefundRow>(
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
  filters: RefundFilters = { status: 'due' },
): Promise<Pick<RefundQueue, 'refundCount' | 'totalPaise'>> {
  return queryRow(
    database,
    sql`
      SELECT count(*) AS "refundCount", coalesce(sum(payments.amount_paise), 0) AS "totalPaise"
      FROM refunds JOIN payments ON payments.id = refunds.payment_id WHERE ${buildRefundCondition(filters)}`,
  );
}

/** Lists the queues of a district official, soonest event first. A state admin has one queue for all events. */
export async function listEventRefundQueues(
  database: Queryable,
  user: SessionUser,
): Promise<EventRefundQueue[]> {
  if (user.isStateAdmin || user.officialDistrictIds.length === 0) return [];
  return queryRows<EventRefundQueue>(
    database,
    sql`
      SELECT events.id AS "eventId", events.title AS "eventTitle", count(*) AS "refundCount",
        sum(payments.amount_paise) AS "totalPaise"
      FROM ${REFUND_TABLES}
      WHERE ${UNFINISHED_REFUND_CONDITION} AND payments.method <> 'gateway' AND ${buildEventManageability(user)}
      GROUP BY events.id ORDER BY events.start_date, events.id`,
  );
}

export function getRefund(database: Queryable, refundId: string): Promise<RefundRow> {
  return queryRow<RefundRow>(
    database,
    prepareStatement(sql`SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES} WHERE refunds.id = ${refundId}`),
  );
}

/** Counts the refunds other than `refundId`. */
export function getReferenceUsage(
  database: Queryable,
  refundId: string,
  bankReference: string,
): Promise<{ refundCount: number }> {
  return queryRow(
    database,
    sql`
      SELECT count(*) AS "refundCount" FROM refunds
      WHERE id <> ${refundId} AND bank_reference IS NOT NULL
        AND normalize_reference(bank_reference) = normalize_reference(${bankReference})`,
  );
}

export function isTransferReference(database: Queryable, bankReference: string): Promise<boolean> {
  return queryExists(
    database,
    sql`SELECT FROM transfers WHERE status <> 'not_received' AND reference = normalize_reference(${bankReference})`,
  );
}
