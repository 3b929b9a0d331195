import sql, { join, type Sql } from 'sql-template-tag';

import {
  buildOptionalFilter,
  buildNormalizedSearchFilter,
  buildSubstringCondition,
} from '../../database/filters.js';
import { queryRowsByName } from '../../database/nameSearch.js';
import { type Queryable, queryRows } from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { upiReferenceSchema } from '../../http/upiFields.js';
import { ENTRY_TABLES, PAYMENT_REFERENCE_EXPRESSION } from '../entries/rowQueries.js';
import { SKATER_COLUMNS, SKATER_TABLES, type SkaterRow } from '../skaters/queries.js';
import type { EntryRecord, PaymentRecord } from './schemas.js';

const PAYMENT_SEARCH_TEXT = sql`(payments.order_id || ' ' || coalesce(payments.provider_txn_id, ''))`;

/**
 * Selects the IDs of the newest rows of `table` that meet any of `searchConditions`. Each condition gets its
 * own limited subquery, so that PostgreSQL can read the trigram index for a rare text and the date index for a
 * common one. An OR across two tables would allow neither.
 */
function buildNewestIdsQuery(table: Sql, searchConditions: Sql[], { search, cursor, limit }: PageQuery): Sql {
  const subqueries = (search ? searchConditions : [sql`true`]).map(
    (condition) => sql`(
      SELECT id FROM ${table}
      WHERE ${condition} ${buildOptionalFilter(cursor, sql`(created_at, id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}
    )`,
  );
  return join(subqueries, ' UNION ');
}

function buildSkaterCondition(search: string | undefined): Sql {
  return sql`skater_id IN (SELECT id FROM skaters WHERE true ${buildNormalizedSearchFilter(search, sql`skaters.search_text`)})`;
}

function buildPaymentCondition(search = ''): Sql {
  // A UPI reference is searched as it is shown or pasted: in groups of four, or after a label such as "UTR:".
  return buildSubstringCondition(upiReferenceSchema.safeParse(search).data ?? search, PAYMENT_SEARCH_TEXT);
}

export async function listSkaterRecords(database: Queryable, query: PageQuery): Promise<Page<SkaterRow>> {
  const rows = await queryRowsByName<SkaterRow>(
    database,
    {
      selection: sql`SELECT ${SKATER_COLUMNS} FROM ${SKATER_TABLES} WHERE skaters.deleted_at IS NULL`,
      sortKey: sql`skaters.normalized_name`,
      idColumn: sql`skaters.id`,
      searchFilter: buildNormalizedSearchFilter(query.search, sql`skaters.search_text`),
    },
    query,
  );
  return buildPage(rows, query.limit, (skater) => skater.fullName);
}

export async function listEntryRecords(database: Queryable, query: PageQuery): Promise<Page<EntryRecord>> {
  const { search, limit } = query;
  const searchConditions = [
    buildSkaterCondition(search),
    sql`id IN (SELECT entry_id FROM payments WHERE ${buildPaymentCondition(search)})`,
  ];
  const rows = await queryRows<EntryRecord>(
    database,
    sql`
      SELECT entries.id, skaters.full_name AS "skaterName", skaters.registration_no AS "registrationNo",
        clubs.name AS "clubName", events.title AS "eventTitle", entries.status,
        entries.status_cause AS "statusCause", entries.created_at AS "createdAt"
      FROM ${ENTRY_TABLES}
      WHERE entries.id IN (${buildNewestIdsQuery(sql`entries`, searchConditions, query)})
      ORDER BY entries.created_at DESC, entries.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (entry) => entry.createdAt);
}

export async function listPaymentRecords(
  database: Queryable,
  query: PageQuery,
): Promise<Page<PaymentRecord>> {
  const { search, limit } = query;
  const searchConditions = [
    sql`entry_id IN (SELECT id FROM entries WHERE ${buildSkaterCondition(search)})`,
    buildPaymentCondition(search),
  ];
  const rows = await queryRows<PaymentRecord>(
    database,
    sql`
      SELECT payments.id, payments.entry_id AS "entryId", payments.order_id AS "orderId",
        payments.method, ${PAYMENT_REFERENCE_EXPRESSION} AS reference, payments.receipt_number AS "receiptNumber",
        payments.provider_txn_id AS "providerTxnId", payments.amount_paise AS "amountPaise", payments.status,
        EXISTS (SELECT FROM refunds WHERE payment_id = payments.id AND status <> 'refunded') AS "isRefundDue",
        payments.created_at AS "createdAt", skaters.full_name AS "skaterName", events.title AS "eventTitle"
      FROM ${ENTRY_TABLES} JOIN payments ON payments.entry_id = entries.id
      WHERE payments.id IN (${buildNewestIdsQuery(sql`payments`, searchConditions, query)})
      ORDER BY payments.created_at DESC, payments.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (payment) => payment.createdAt);
}
