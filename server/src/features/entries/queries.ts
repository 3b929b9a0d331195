import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildEntryVisibility } from '../../authorization/visibility.js';
import { buildOptionalFilter, buildSearchFilter } from '../../database/filters.js';
import {
  executeStatement,
  prepareStatement,
  type Queryable,
  queryRow,
  queryRows,
} from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { buildCategoriesExpression } from '../events/queries.js';
import type { Skater } from '../skaters/schemas.js';
import type { Entry, EntryHistoryRow, EntryListQuery } from './schemas.js';
import { ACTIVE_ENTRY_CONDITION } from './statuses.js';

type Entrant = Pick<Skater, 'fullName' | 'dob' | 'gender'> & Pick<Entry, 'categoryCodes'>;
type NewEntryRow = Pick<
  Entry,
  'id' | 'eventId' | 'skaterId' | 'clubId' | 'categoryCodes' | 'status' | 'feePaise' | 'createdBy'
> & {
  paymentDeadline: Date | null;
  createdAt: Date;
};

export const ENTRY_CATEGORIES_EXPRESSION = buildCategoriesExpression(
  sql`event_id = entries.event_id AND code = ANY(entries.category_codes)`,
);

/** Inside JSON, a timestamp bypasses the pool's type parser, so it needs the API's format here. */
function buildInstantExpression(column: Sql): Sql {
  return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const ENTRY_PAYMENTS_EXPRESSION = sql`(
  SELECT coalesce(
    json_agg(
      json_build_object(
        'id', payments.id, 'reference', coalesce(payments.provider_txn_id, payments.order_id),
        'amountPaise', payments.amount_paise, 'paidAt', ${buildInstantExpression(sql`payments.paid_at`)},
        'refund', CASE WHEN refunds.id IS NOT NULL THEN json_build_object(
          'status', CASE refunds.status WHEN 'refunded' THEN 'refunded' ELSE 'due' END,
          'createdAt', ${buildInstantExpression(sql`refunds.created_at`)},
          'refundedAt', ${buildInstantExpression(sql`refunds.refunded_at`)}
        ) END
      )
      ORDER BY payments.attempt_number
    ),
    '[]'
  )
  FROM payments LEFT JOIN refunds ON refunds.payment_id = payments.id
  WHERE payments.entry_id = entries.id AND payments.status IN ('success', 'refunded')
)`;

export const ENTRY_COLUMNS = sql`
  entries.id, entries.event_id AS "eventId", entries.skater_id AS "skaterId", skaters.full_name AS "skaterName",
  skaters.registration_no AS "registrationNo", entries.club_id AS "clubId", clubs.name AS "clubName",
  entries.category_codes AS "categoryCodes", ${ENTRY_CATEGORIES_EXPRESSION} AS categories, entries.status,
  entries.status_cause AS "statusCause", entries.reject_reason AS "rejectReason", entries.fee_paise AS "feePaise",
  entries.payment_deadline AS "paymentDeadline", entries.payment_id AS "paymentId",
  entries.created_by AS "createdBy", entries.decided_by AS "decidedBy", entries.created_at AS "createdAt",
  entries.updated_at AS "updatedAt", entries.chest_number AS "chestNumber", entries.checked_in_at AS "checkedInAt",
  json_build_object(
    'title', events.title, 'venue', events.venue, 'startDate', events.start_date, 'endDate', events.end_date,
    'regDeadline', ${buildInstantExpression(sql`events.reg_deadline`)}, 'status', events.status,
    'cancelReason', events.cancel_reason
  ) AS event,
  ${ENTRY_PAYMENTS_EXPRESSION} AS payments,
  (
    SELECT CASE bool_and(refunds.status = 'refunded') WHEN true THEN 'refunded' WHEN false THEN 'due' END
    FROM payments JOIN refunds ON refunds.payment_id = payments.id WHERE payments.entry_id = entries.id
  ) AS "refundStatus"`;

export const ENTRY_TABLES = sql`
  entries
  JOIN events ON events.id = entries.event_id
  JOIN skaters ON skaters.id = entries.skater_id
  JOIN clubs ON clubs.id = entries.club_id`;

export async function listEntries(
  database: Queryable,
  user: SessionUser,
  query: EntryListQuery,
  today: string,
): Promise<Page<Entry>> {
  const { skaterId, period, search, cursor, limit } = query;
  const scopeCondition = skaterId
    ? sql`entries.skater_id = ${skaterId} AND ${buildEntryVisibility(user)}`
    : sql`entries.created_by = ${user.id}`;
  const rows = await queryRows<Entry>(
    database,
    prepareStatement(sql`
      SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}
      WHERE ${scopeCondition}
        ${buildOptionalFilter(period, period === 'past' ? sql`events.end_date < ${today}` : sql`events.end_date >= ${today}`)}
        ${buildSearchFilter(search, sql`concat_ws(' ', events.title, skaters.full_name)`)}
        ${buildOptionalFilter(cursor, sql`(entries.created_at, entries.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY entries.created_at DESC, entries.id DESC LIMIT ${limit + 1}`),
  );
  return buildPage(rows, limit, (entry) => entry.createdAt);
}

export function getEntry(database: Queryable, entryId: string): Promise<Entry> {
  return queryRow<Entry>(
    database,
    prepareStatement(sql`SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES} WHERE entries.id = ${entryId}`),
  );
}

export function getEntryWithVisibility(
  database: Queryable,
  user: SessionUser,
  entryId: string,
): Promise<Entry & { isVisible: boolean }> {
  return queryRow(
    database,
    sql`
      SELECT ${ENTRY_COLUMNS}, ${buildEntryVisibility(user)} AS "isVisible" FROM ${ENTRY_TABLES}
      WHERE entries.id = ${entryId}`,
  );
}

export function listEntryHistory(database: Queryable, entryId: string): Promise<EntryHistoryRow[]> {
  return queryRows<EntryHistoryRow>(
    database,
    sql`
      SELECT status, status_cause AS "statusCause", created_at AS "createdAt" FROM entry_history
      WHERE entry_id = ${entryId} ORDER BY id`,
  );
}

export function listActiveEntriesOfSkaters(
  database: Queryable,
  skaterIds: string[],
  eventId?: string,
): Promise<Entry[]> {
  return queryRows<Entry>(
    database,
    sql`
      SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}
      WHERE entries.skater_id = ANY(${skaterIds}) AND ${ACTIVE_ENTRY_CONDITION}
        ${buildOptionalFilter(eventId, sql`entries.event_id = ${eventId}`)}`,
  );
}

/** Leaves out anonymized skaters, whose eligibility can no longer be evaluated. */
export function listActiveEntrants(database: Queryable, eventId: string): Promise<Entrant[]> {
  return queryRows<Entrant>(
    database,
    sql`
      SELECT skaters.full_name AS "fullName", skaters.dob, skaters.gender, entries.category_codes AS "categoryCodes"
      FROM entries JOIN skaters ON skaters.id = entries.skater_id
      WHERE entries.event_id = ${eventId} AND ${ACTIVE_ENTRY_CONDITION} AND skaters.dob IS NOT NULL
      ORDER BY skaters.full_name`,
  );
}

export async function insertEntry(client: PoolClient, entry: NewEntryRow): Promise<void> {
  await executeStatement(
    client,
    prepareStatement(sql`
      INSERT INTO entries (
        id, event_id, skater_id, club_id, category_codes, status, fee_paise, payment_deadline, created_by,
        created_at, updated_at
      )
      VALUES (
        ${entry.id}, ${entry.eventId}, ${entry.skaterId}, ${entry.clubId}, ${entry.categoryCodes}, ${entry.status},
        ${entry.feePaise}, ${entry.paymentDeadline}, ${entry.createdBy}, ${entry.createdAt}, ${entry.createdAt}
      )`),
  );
}
