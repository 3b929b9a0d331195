/** The SQL of the payments that an organizer records: cash, and a late gateway payment. */
import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { buildNormalizedSearchFilter, buildOptionalFilter } from '../../database/filters.js';
import { executeStatement, type Queryable, queryOptionalRow, queryRows } from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import {
  convertEntryRow,
  ENTRY_COLUMNS,
  ENTRY_TABLES,
  type EntryRow,
  REINSTATABLE_ENTRY_CONDITION,
} from '../entries/rowQueries.js';
import type { Entry } from '../entries/schemas.js';
import { createOrderId } from './queries.js';

function buildLatePaymentsQuery(entryId: Sql): Sql {
  return sql`
    SELECT payments.id FROM payments JOIN refunds ON refunds.payment_id = payments.id
    WHERE payments.entry_id = ${entryId} AND payments.method = 'gateway' AND refunds.status = 'pending'
    ORDER BY payments.attempt_number`;
}

const HAS_LATE_PAYMENT_CONDITION = sql`EXISTS (${buildLatePaymentsQuery(sql`entries.id`)})`;

/** Finds a successful gateway payment of the entry whose refund has not started. */
export async function findLatePaymentId(database: Queryable, entryId: string): Promise<string | undefined> {
  return (await queryOptionalRow<{ id: string }>(database, buildLatePaymentsQuery(sql`${entryId}`)))?.id;
}

/** The caller holds the entry's lock. */
export async function insertCashPayment(
  client: PoolClient,
  { id, entryId, amountPaise }: { id: string; entryId: string; amountPaise: number },
  paidAt: Date,
): Promise<void> {
  await executeStatement(
    client,
    sql`
      INSERT INTO payments (id, entry_id, attempt_number, order_id, amount_paise, method, status, created_at, paid_at)
      VALUES (
        ${id}, ${entryId}, (SELECT count(*) + 1 FROM payments WHERE entry_id = ${entryId}), ${createOrderId()},
        ${amountPaise}, 'cash', 'success', ${paidAt}, ${paidAt}
      )`,
  );
}

/** The caller holds the locks of the payments' entries. */
export async function deletePendingRefunds(client: PoolClient, paymentIds: string[]): Promise<void> {
  await executeStatement(
    client,
    sql`DELETE FROM refunds WHERE payment_id = ANY(${paymentIds}) AND status = 'pending'`,
  );
}

/** Of a skater's expired entries it lists only the last, so that a skater who tried twice is one row. */
export function listUnpaidEntries(
  database: Queryable,
  eventId: string,
  query: PageQuery,
  today: string,
): Promise<Page<Entry>> {
  const condition = sql`
    entries.status = 'pending_payment' OR (
      ${REINSTATABLE_ENTRY_CONDITION} AND events.end_date >= ${today} AND NOT ${HAS_LATE_PAYMENT_CONDITION}
      AND NOT EXISTS (
        SELECT FROM entries AS later_entries
        WHERE later_entries.skater_id = entries.skater_id AND later_entries.event_id = entries.event_id
          AND later_entries.created_at > entries.created_at
      )
    )`;
  return listEntriesByName(database, eventId, condition, query);
}

export function listReinstatableEntries(
  database: Queryable,
  eventId: string,
  query: PageQuery,
  today: string,
): Promise<Page<Entry>> {
  const condition = sql`${REINSTATABLE_ENTRY_CONDITION} AND events.end_date >= ${today} AND ${HAS_LATE_PAYMENT_CONDITION}`;
  return listEntriesByName(database, eventId, condition, query);
}

async function listEntriesByName(
  database: Queryable,
  eventId: string,
  condition: Sql,
  { search, cursor, limit }: PageQuery,
): Promise<Page<Entry>> {
  const sortKey = sql`skaters.normalized_name`;
  const rows = await queryRows<EntryRow>(
    database,
    sql`
      SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}
      WHERE entries.event_id = ${eventId} AND (${condition})
        ${buildNormalizedSearchFilter(search, sql`(skaters.search_text || ' ' || clubs.normalized_name)`)}
        ${buildOptionalFilter(cursor, sql`(${sortKey}, entries.id) > (normalize_text(${cursor?.sortKey}), ${cursor?.id})`)}
      ORDER BY ${sortKey}, entries.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows.map(convertEntryRow), limit, (entry) => entry.skaterName ?? '');
}
