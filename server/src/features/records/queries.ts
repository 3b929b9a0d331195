import sql, { empty, type Sql } from 'sql-template-tag';

import { buildOptionalFilter, buildSearchFilter } from '../../database/filters.js';
import { type Queryable, queryRows } from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { ENTRY_TABLES } from '../entries/queries.js';
import { SKATER_COLUMNS, SKATER_TABLES, type SkaterRow } from '../skaters/queries.js';
import type { EntryRecord, PaymentRecord } from './schemas.js';

const SKATER_SEARCH_TEXT = sql`(coalesce(skaters.full_name, '') || ' ' || coalesce(skaters.registration_no, ''))`;
const PAYMENT_SEARCH_TEXT = sql`(payments.order_id || ' ' || coalesce(payments.provider_txn_id, ''))`;

/**
 * Keeps the rows whose `idColumn`, of `entries` or `payments`, belongs to a matching skater or payment. A UNION
 * lets each branch use its trigram index, which an OR across two tables would not.
 */
function buildRecordSearchFilter(search: string | undefined, idColumn: Sql): Sql {
  if (!search) return empty;
  return sql`AND ${idColumn} IN (
    SELECT ${idColumn} FROM skaters
    JOIN entries ON entries.skater_id = skaters.id LEFT JOIN payments ON payments.entry_id = entries.id
    WHERE true ${buildSearchFilter(search, SKATER_SEARCH_TEXT)}
    UNION
    SELECT ${idColumn} FROM payments JOIN entries ON entries.id = payments.entry_id
    WHERE true ${buildSearchFilter(search, PAYMENT_SEARCH_TEXT)}
  )`;
}

export async function listSkaterRecords(
  database: Queryable,
  { search, cursor, limit }: PageQuery,
): Promise<Page<SkaterRow>> {
  const rows = await queryRows<SkaterRow>(
    database,
    sql`
      SELECT ${SKATER_COLUMNS} FROM ${SKATER_TABLES}
      WHERE skaters.deleted_at IS NULL ${buildSearchFilter(search, SKATER_SEARCH_TEXT)}
        ${buildOptionalFilter(cursor, sql`(skaters.full_name, skaters.id) > (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY skaters.full_name, skaters.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (skater) => skater.fullName);
}

export async function listEntryRecords(
  database: Queryable,
  { search, cursor, limit }: PageQuery,
): Promise<Page<EntryRecord>> {
  const rows = await queryRows<EntryRecord>(
    database,
    sql`
      SELECT entries.id, skaters.full_name AS "skaterName", skaters.registration_no AS "registrationNo",
        clubs.name AS "clubName", events.title AS "eventTitle", entries.status,
        entries.status_cause AS "statusCause", entries.created_at AS "createdAt"
      FROM ${ENTRY_TABLES}
      WHERE true ${buildRecordSearchFilter(search, sql`entries.id`)}
        ${buildOptionalFilter(cursor, sql`(entries.created_at, entries.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY entries.created_at DESC, entries.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (entry) => entry.createdAt);
}

export async function listPaymentRecords(
  database: Queryable,
  { search, cursor, limit }: PageQuery,
): Promise<Page<PaymentRecord>> {
  const rows = await queryRows<PaymentRecord>(
    database,
    sql`
      SELECT payments.id, payments.entry_id AS "entryId", payments.order_id AS "orderId",
        payments.provider_txn_id AS "providerTxnId", payments.amount_paise AS "amountPaise", payments.status,
        EXISTS (SELECT FROM refunds WHERE payment_id = payments.id AND status <> 'refunded') AS "isRefundDue",
        payments.created_at AS "createdAt", skaters.full_name AS "skaterName", events.title AS "eventTitle"
      FROM ${ENTRY_TABLES} JOIN payments ON payments.entry_id = entries.id
      WHERE true ${buildRecordSearchFilter(search, sql`payments.id`)}
        ${buildOptionalFilter(cursor, sql`(payments.created_at, payments.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY payments.created_at DESC, payments.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (payment) => payment.createdAt);
}
