import sql from 'sql-template-tag';

import type { EntryListScope } from '../../authorization/entryListScope.js';
import { buildOptionalFilter, buildNormalizedSearchFilter } from '../../database/filters.js';
import { type Queryable, queryRow, queryRows } from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { LISTED_ENTRY_CONDITION } from './queries.js';
import type { EnteredEvent, EntrySummary } from './schemas.js';

const STATUS_COUNT_COLUMNS = sql`
  count(*) FILTER (WHERE status = 'pending_payment') AS pending_payment,
  count(*) FILTER (WHERE status = 'pending_club') AS pending_club,
  count(*) FILTER (WHERE status = 'confirmed') AS confirmed,
  count(*) FILTER (WHERE status = 'rejected') AS rejected,
  count(*) FILTER (WHERE status = 'withdrawn') AS withdrawn,
  count(*) FILTER (WHERE status = 'cancelled' AND ${LISTED_ENTRY_CONDITION}) AS cancelled`;

const ENTRY_COUNT_COLUMNS = sql`
  count(*) FILTER (WHERE entries.status = 'confirmed') AS "confirmedCount",
  count(*) FILTER (WHERE entries.status = 'pending_club') AS "undecidedCount"`;

export function countEntries(
  database: Queryable,
  scope: EntryListScope,
): Promise<EntrySummary['countsByStatus'] & { checkedInCount: number }> {
  return queryRow(
    database,
    sql`
      SELECT ${STATUS_COUNT_COLUMNS},
        count(checked_in_at) FILTER (WHERE status = 'confirmed') AS "checkedInCount"
      FROM entries WHERE ${scope.condition}`,
  );
}

export function sumPayments(
  database: Queryable,
  scope: EntryListScope,
): Promise<Pick<EntrySummary, 'collectedPaise' | 'refundDuePaise' | 'refundedPaise'>> {
  return queryRow(
    database,
    sql`
      SELECT coalesce(sum(amount_paise) FILTER (WHERE refunds.id IS NULL), 0) AS "collectedPaise",
        coalesce(sum(amount_paise) FILTER (WHERE refunds.status <> 'refunded'), 0) AS "refundDuePaise",
        coalesce(sum(amount_paise) FILTER (WHERE refunds.status = 'refunded'), 0) AS "refundedPaise"
      FROM entries
      JOIN payments ON payments.entry_id = entries.id AND payments.paid_at IS NOT NULL
      LEFT JOIN refunds ON refunds.payment_id = payments.id
      WHERE ${scope.condition}`,
  );
}

/** Lists every category that the event offers, in the organizer's order. */
export function countEntriesByCategory(
  database: Queryable,
  scope: EntryListScope,
  eventId: string,
): Promise<EntrySummary['categories']> {
  return queryRows(
    database,
    sql`
      SELECT code, name, ${ENTRY_COUNT_COLUMNS} FROM event_categories
      LEFT JOIN (
        SELECT unnest(category_codes) AS code, status FROM entries WHERE ${scope.condition}
      ) AS entries USING (code)
      WHERE event_id = ${eventId} AND NOT is_removed
      GROUP BY code, name, sort_index ORDER BY sort_index`,
  );
}

export function countEntriesByClub(
  database: Queryable,
  scope: EntryListScope,
): Promise<EntrySummary['clubs']> {
  return queryRows(
    database,
    sql`
      SELECT clubs.id, clubs.name, ${ENTRY_COUNT_COLUMNS} FROM entries JOIN clubs ON clubs.id = entries.club_id
      WHERE ${scope.condition} AND ${LISTED_ENTRY_CONDITION}
      GROUP BY clubs.id ORDER BY clubs.normalized_name, clubs.id`,
  );
}

export async function listEnteredEvents(
  database: Queryable,
  clubId: string,
  { search, cursor, limit }: PageQuery,
): Promise<Page<EnteredEvent>> {
  const rows = await queryRows<EnteredEvent>(
    database,
    sql`
      SELECT events.id, events.title, events.start_date AS "startDate", events.end_date AS "endDate", events.status,
        ${ENTRY_COUNT_COLUMNS}
      FROM entries JOIN events ON events.id = entries.event_id
      WHERE entries.club_id = ${clubId}
        ${buildNormalizedSearchFilter(search, sql`events.normalized_title`)}
        ${buildOptionalFilter(cursor, sql`(events.start_date, events.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      GROUP BY events.id ORDER BY events.start_date DESC, events.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (event) => event.startDate);
}

/** Returns the paise of the event's successful payments that have no refund row yet. */
export async function sumRefundablePayments(database: Queryable, eventId: string): Promise<number> {
  const { amountPaise } = await queryRow<{ amountPaise: number }>(
    database,
    sql`
      SELECT coalesce(sum(payments.amount_paise), 0) AS "amountPaise"
      FROM entries JOIN payments ON payments.entry_id = entries.id AND payments.status = 'success'
      WHERE entries.event_id = ${eventId} AND NOT EXISTS (SELECT FROM refunds WHERE payment_id = payments.id)`,
  );
  return amountPaise;
}
