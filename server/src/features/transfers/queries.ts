import sql, { empty, type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildEventManageability } from '../../authorization/visibility.js';
import { buildNormalizedSearchFilter, buildOptionalFilter } from '../../database/filters.js';
import { buildJsonArray } from '../../database/json.js';
import { type Queryable, queryExists, queryRow, queryRows } from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { removeDigitGrouping } from '../../http/upiFields.js';
import type { ErrorCode } from '../../locales/errors/index.js';
import type { Transfer, TransferListQuery, TransferPage, TransferQueue, TransferStatus } from './schemas.js';

const TRANSFER_ENTRIES = sql`
  payments JOIN entries ON entries.id = payments.entry_id JOIN skaters ON skaters.id = entries.skater_id
  WHERE payments.transfer_id = transfers.id`;

/** The error code that refuses a reversal, or NULL. */
const REVERSAL_REFUSAL = sql`
  CASE
    WHEN transfers.status <> 'received' THEN 'transfer_not_received'
    WHEN EXISTS (
      SELECT FROM payments JOIN refunds ON refunds.payment_id = payments.id
      WHERE payments.transfer_id = transfers.id AND refunds.status <> 'pending'
    ) THEN 'transfer_refunded'
    WHEN EXISTS (SELECT FROM ${TRANSFER_ENTRIES} AND entries.checked_in_at IS NOT NULL) THEN 'transfer_checked_in'
  END`;

const ENTRIES_EXPRESSION = buildJsonArray(sql`
  SELECT entries.id, skaters.full_name AS "skaterName", entries.status, payments.amount_paise AS "feePaise"
  FROM ${TRANSFER_ENTRIES} ORDER BY skaters.normalized_name, entries.id`);

const TRANSFER_SELECTION = sql`
  SELECT transfers.id, transfers.event_id AS "eventId", transfers.status, transfers.reference,
    transfers.amount_paise AS "amountPaise", transfers.reject_reason AS "rejectReason",
    users.name AS "payerName", coalesce(users.phone, users.email) AS "payerContact",
    ${ENTRIES_EXPRESSION} AS entries, ${REVERSAL_REFUSAL} IS NULL AS "isReversible",
    transfers.created_at AS "createdAt", transfers.decided_at AS "decidedAt"
  FROM transfers JOIN users ON users.id = transfers.payer_user_id`;

export const TRANSFER_QUEUE_SELECTION = sql`
  SELECT events.id AS "eventId", events.title AS "eventTitle", count(*) AS "transferCount",
    sum(transfers.amount_paise) AS "totalPaise"
  FROM transfers JOIN events ON events.id = transfers.event_id WHERE transfers.status = 'reported'`;

function buildTransferSearchFilter(search: string | undefined): Sql {
  if (!search) return empty;
  // A reference is searched as it is shown or pasted: in groups of four, or after a label such as "UTR:".
  const digits = /^(?!rb)\D*(\d{4,})$/i.exec(removeDigitGrouping(search))?.[1];
  const names = sql`concat_ws(' ', users.normalized_name, (SELECT string_agg(skaters.search_text, ' ') FROM ${TRANSFER_ENTRIES}))`;
  return digits
    ? sql`AND strpos(transfers.reference, ${digits}) > 0`
    : buildNormalizedSearchFilter(search, names);
}

/** Reported transfers are a queue, oldest first. Any other list has the newest first. */
export async function listTransfers(
  database: Queryable,
  eventId: string,
  { status, search, cursor, limit }: TransferListQuery,
): Promise<Page<Transfer>> {
  const [direction, comparison] = status === 'reported' ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
  const rows = await queryRows<Transfer>(
    database,
    sql`
      ${TRANSFER_SELECTION}
      WHERE transfers.event_id = ${eventId} ${buildOptionalFilter(status, sql`transfers.status = ${status}`)}
        ${buildTransferSearchFilter(search)}
        ${buildOptionalFilter(cursor, sql`(transfers.created_at, transfers.id) ${comparison} (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY transfers.created_at ${direction}, transfers.id ${direction} LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (transfer) => transfer.createdAt);
}

export function getTransferTotals(
  database: Queryable,
  eventId: string,
  status: TransferStatus | undefined,
): Promise<Pick<TransferPage, 'transferCount' | 'totalPaise'>> {
  return queryRow(
    database,
    sql`
      SELECT count(*) AS "transferCount", coalesce(sum(amount_paise), 0) AS "totalPaise" FROM transfers
      WHERE event_id = ${eventId} ${buildOptionalFilter(status, sql`status = ${status}`)}`,
  );
}

/** Lists the events that `user` organizes and that have reported transfers, soonest first. */
export function listTransferQueues(database: Queryable, user: SessionUser): Promise<TransferQueue[]> {
  return queryRows<TransferQueue>(
    database,
    sql`
      ${TRANSFER_QUEUE_SELECTION} AND ${buildEventManageability(user)}
      GROUP BY events.id ORDER BY events.start_date, events.id`,
  );
}

export function getTransfer(database: Queryable, transferId: string): Promise<Transfer> {
  return queryRow<Transfer>(database, sql`${TRANSFER_SELECTION} WHERE transfers.id = ${transferId}`);
}

export async function findReversalRefusal(
  database: Queryable,
  transferId: string,
): Promise<ErrorCode | undefined> {
  const { errorCode } = await queryRow<{ errorCode: ErrorCode | null }>(
    database,
    sql`SELECT ${REVERSAL_REFUSAL} AS "errorCode" FROM transfers WHERE id = ${transferId}`,
  );
  return errorCode ?? undefined;
}

/** A refund's reference is free text, so only its digits are compared. */
export function isReferenceRecorded(database: Queryable, reference: string): Promise<boolean> {
  return queryExists(
    database,
    sql`
      SELECT FROM transfers WHERE reference = ${reference} AND status <> 'not_received'
      UNION ALL
      SELECT FROM refunds WHERE regexp_replace(bank_reference, '[^0-9]', '', 'g') ~ ${`^0*${reference}$`}`,
  );
}
